from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from halba.core.text import build_search_key
from halba.models.base import CreationTime, Entity


class Venue(Entity):
    __tablename__ = "venues"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", "position"),
        CheckConstraint("business_day_start_hour BETWEEN 0 AND 23", "business_day_start_hour"),
        CheckConstraint("max_pour_ml > 0", "max_pour_ml"),
        CheckConstraint("drink_limit > 0", "drink_limit"),
    )

    name: Mapped[str]
    city: Mapped[str]
    city_search_key: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    currency: Mapped[str]
    timezone: Mapped[str]
    business_day_start_hour: Mapped[int] = mapped_column(default=5)
    age_check_required: Mapped[bool] = mapped_column(default=True)
    min_age: Mapped[int] = mapped_column(default=18)
    has_digital_menu: Mapped[bool] = mapped_column(default=True)
    max_pour_ml: Mapped[int] = mapped_column(default=1000)
    # Standard drinks per holder and business day; None is unlimited.
    drink_limit: Mapped[int | None]
    created_at: Mapped[CreationTime]
    closed_at: Mapped[datetime | None]

    @validates("city")
    def _update_search_key(self, _key: str, city: str) -> str:
        self.city_search_key = build_search_key(city)
        return city
