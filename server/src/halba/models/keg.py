from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import CreationTime, Entity, VenueEntity


class KegStatus(StrEnum):
    FULL = auto()
    IN_USE = auto()
    EMPTY = auto()


class Keg(VenueEntity):
    """`remaining_ml` is `size_ml` plus corrections less metered pours, and at least 0."""

    __tablename__ = "kegs"
    __table_args__ = (
        CheckConstraint("size_ml BETWEEN 1000 AND 60000", "size_ml"),
        CheckConstraint("remaining_ml BETWEEN 0 AND size_ml", "remaining_ml"),
        CheckConstraint("(status = 'empty') = (remaining_ml = 0)", "status"),
        Index(None, "venue_id", "status", "id"),
        Index(None, "product_id", "status"),
        Index(None, "venue_id", "emptied_at", "id"),
        # Under a partial index `tap_id` is not a key column, so moving a keg does not block the
        # foreign key checks of concurrent pours.
        Index("uq_kegs_tap_id", "tap_id", unique=True, postgresql_where=text("tap_id IS NOT NULL")),
    )

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    tap_id: Mapped[UUID | None] = mapped_column(ForeignKey("taps.id"))
    size_ml: Mapped[int]
    remaining_ml: Mapped[int]
    status: Mapped[KegStatus] = mapped_column(default=KegStatus.FULL)
    created_at: Mapped[CreationTime]
    emptied_at: Mapped[datetime | None]


class KegCorrection(Entity):
    """A manual change of a keg's level. Marking a keg empty is one without a reason."""

    __tablename__ = "keg_corrections"

    keg_id: Mapped[UUID] = mapped_column(ForeignKey("kegs.id"), index=True)
    previous_ml: Mapped[int]
    remaining_ml: Mapped[int]
    # The change of the level, plus any volume that was metered after the level reached 0.
    delta_ml: Mapped[int]
    reason: Mapped[str | None]
    by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    at: Mapped[CreationTime]
