from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import CreationTime, VenueEntity


class DrinkLimitExtension(VenueEntity):
    """Extra drinks that staff grant to a card's holder for one business day."""

    __tablename__ = "drink_limit_extensions"
    __table_args__ = (
        CheckConstraint("drink_count > 0", "drink_count"),
        Index(None, "venue_id", "at"),
    )

    card_id: Mapped[UUID] = mapped_column(ForeignKey("cards.id"))
    card_generation: Mapped[int]
    holder_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    business_date: Mapped[date]
    drink_count: Mapped[int]
    at: Mapped[CreationTime]
