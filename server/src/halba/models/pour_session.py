from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import CreationTime, VenueEntity


class PourSession(VenueEntity):
    """A visit. Its totals are the sums of `volume_ml` and `cost_minor` of its unvoided pours."""

    __tablename__ = "pour_sessions"
    __table_args__ = (
        CheckConstraint("total_ml >= 0 AND total_minor >= 0", "totals"),
        Index(
            "uq_pour_sessions_unclosed_card",
            "card_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index(
            "ix_pour_sessions_unclosed",
            "venue_id",
            "opened_at",
            "id",
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index(None, "card_id", "card_generation"),
        Index(None, "venue_id", "opened_at", "id"),
        Index(None, "holder_id", "opened_at", "id"),
        Index(
            None,
            "holder_id",
            "venue_id",
            "opened_at",
            "id",
            postgresql_where=text("holder_id IS NOT NULL"),
        ),
    )

    card_id: Mapped[UUID] = mapped_column(ForeignKey("cards.id"))
    card_generation: Mapped[int]
    holder_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    opened_at: Mapped[CreationTime]
    last_activity_at: Mapped[CreationTime]
    # NULL also for an idle session that the worker has not closed yet; see `sessions.status`.
    closed_at: Mapped[datetime | None]
    total_ml: Mapped[int] = mapped_column(default=0)
    total_minor: Mapped[int] = mapped_column(BigInteger, default=0)
