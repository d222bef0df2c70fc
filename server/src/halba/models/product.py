from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import VenueEntity


class ProductColor(StrEnum):
    PALE = auto()
    GOLD = auto()
    AMBER = auto()
    RED = auto()
    BROWN = auto()
    BLACK = auto()


class Product(VenueEntity):
    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("abv BETWEEN 0 AND 20", "abv"),
        CheckConstraint("alcoholic OR abv <= 0.5", "alcoholic"),
        CheckConstraint("price_per_100ml_minor BETWEEN 1 AND 100000", "price"),
        Index(None, "venue_id", "name", "id"),
    )

    name: Mapped[str]
    style: Mapped[str]
    abv: Mapped[float]
    price_per_100ml_minor: Mapped[int]
    alcoholic: Mapped[bool]
    color: Mapped[ProductColor | None]
    archived: Mapped[bool] = mapped_column(default=False)
