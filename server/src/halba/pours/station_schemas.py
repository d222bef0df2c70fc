"""The station protocol. Unknown request fields are ignored, so none can refuse a stored report."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from halba.cards.credentials import Credential
from halba.core.schemas import Request, Response, Text

MAX_VOLUME_ML = 60_000


class StationCredential(Credential, extra="ignore"):
    pass


class AuthorisationRequest(Request, extra="ignore"):
    request_id: Annotated[Text, Field(min_length=1, max_length=100)]
    tap_number: Annotated[int, Field(strict=True, ge=1, le=10_000)]
    credential: StationCredential
    requested_ml: Annotated[int, Field(strict=True, ge=1, le=MAX_VOLUME_ML)] | None = None


class AuthorisationResponse(Response):
    authorisation_id: UUID
    max_volume_ml: int
    price_per_100ml_minor: int
    product_name: str
    balance_minor: int
    expires_in_seconds: int


class PourReport(Request, extra="ignore"):
    authorisation_id: UUID
    volume_ml: Annotated[int, Field(strict=True, ge=0, le=MAX_VOLUME_ML)]


class PourReportResponse(Response):
    volume_ml: int
    unbilled_ml: int
    cost_minor: int
    balance_minor: int


class HeartbeatProduct(Response):
    name: str
    style: str
    abv: float
    price_per_100ml_minor: int
    regular_price_per_100ml_minor: int
    happy_hour_ends_at: datetime | None


class HeartbeatTap(Response):
    number: int
    enabled: bool
    # None without a keg, or with an empty one.
    product: HeartbeatProduct | None


class HeartbeatResponse(Response):
    station_name: str
    venue_name: str
    currency: str
    taps: list[HeartbeatTap]
