from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from halba.core.schemas import Reason, Request, Response
from halba.models.keg import KegStatus
from halba.products.schemas import ProductSummary

MAX_SIZE_ML = 60_000


class KegGroup(StrEnum):
    """A keg that ran empty and has not been replaced is both `ON_TAP` and `FINISHED`."""

    ON_TAP = auto()
    IN_STOCK = auto()
    FINISHED = auto()


class KegCreate(Request):
    product_id: UUID
    size_ml: Annotated[int, Field(strict=True, ge=1000, le=MAX_SIZE_ML)]


class KegCorrectionCreate(Request):
    remaining_ml: Annotated[int, Field(strict=True, ge=0, le=MAX_SIZE_ML)]
    reason: Reason


class KegTap(Response):
    id: UUID
    number: int
    enabled: bool
    station_id: UUID
    station_name: str


class KegResponse(Response):
    id: UUID
    venue_id: UUID
    product_id: UUID
    product: ProductSummary
    size_ml: int
    remaining_ml: int
    status: KegStatus
    low: bool
    tap_id: UUID | None
    tap: KegTap | None
    created_at: datetime
    emptied_at: datetime | None


class KegUsage(Response):
    """The five volumes and the keg's `remainingMl` add up to its `sizeMl`."""

    sold_ml: int
    service_ml: int
    unbilled_ml: int
    voided_ml: int
    unaccounted_ml: int = Field(description="Negative when more was metered than the keg held.")
    revenue_minor: int
    yield_percent: float | None = Field(description="The share that was sold, once it is empty.")


class KegDetailResponse(KegResponse):
    usage: KegUsage


class KegCorrectionResponse(Response):
    id: UUID
    previous_ml: int
    remaining_ml: int
    reason: str | None
    by_user_name: str | None
    at: datetime
