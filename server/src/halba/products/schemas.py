from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field, StrictBool

from halba.core.schemas import Name, OptionalName, Request, Response
from halba.models.product import ProductColor

Abv = Annotated[float, Field(strict=True, ge=0, le=20)]
Price = Annotated[int, Field(strict=True, ge=1, le=100_000)]


class ProductCreate(Request):
    name: Name
    style: OptionalName
    abv: Abv
    price_per_100ml_minor: Price
    alcoholic: StrictBool
    color: ProductColor | None = None


class ProductUpdate(Request):
    name: Name | MISSING = MISSING
    style: OptionalName | MISSING = MISSING
    abv: Abv | MISSING = MISSING
    price_per_100ml_minor: Price | MISSING = MISSING
    alcoholic: StrictBool | MISSING = MISSING
    color: ProductColor | MISSING | None = MISSING
    archived: StrictBool | MISSING = MISSING


class ProductSummary(Response):
    """The part of a product that other features' responses embed."""

    id: UUID
    name: str
    style: str
    abv: float
    color: ProductColor | None


class ProductResponse(ProductSummary):
    venue_id: UUID
    price_per_100ml_minor: int
    alcoholic: bool
    archived: bool
    on_tap: bool
