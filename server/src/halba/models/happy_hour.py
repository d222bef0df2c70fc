from datetime import time
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Integer, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import VenueEntity


class HappyHour(VenueEntity):
    """A weekly discount in the venue's local time."""

    __tablename__ = "happy_hours"
    __table_args__ = (
        CheckConstraint("discount_percent BETWEEN 1 AND 99", "discount_percent"),
        Index(None, "venue_id"),
    )

    name: Mapped[str]
    discount_percent: Mapped[int]
    # ISO weekdays on which it starts; Monday is 1.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    start_time: Mapped[time]
    # At or before `start_time`, it falls on the next day.
    end_time: Mapped[time]
    # None means every product.
    product_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
