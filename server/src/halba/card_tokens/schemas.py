from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from halba.core.errors import ErrorCode
from halba.core.schemas import Response
from halba.products.schemas import ProductSummary
from halba.venues.summary import VenueSummary


class CardTokenStatus(StrEnum):
    VALID = auto()
    EXPIRED = auto()
    # Used by staff.
    SCANNED = auto()
    POURING = auto()
    # The authorisation has ended, and its report has not arrived yet.
    UNREPORTED = auto()
    SETTLED = auto()
    # The station reported 0 ml.
    CANCELLED = auto()


class CardTokenResponse(Response):
    id: UUID
    token: str
    expires_at: datetime
    expires_in_seconds: int


class TokenRefusal(Response):
    code: ErrorCode
    at: datetime


class TokenAuthorisation(Response):
    tap_number: int
    product: ProductSummary
    price_per_100ml_minor: int
    max_volume_ml: int


class TokenPour(Response):
    id: UUID
    volume_ml: int
    unbilled_ml: int
    cost_minor: int
    # The card's balance just after the pour.
    balance_minor: int


class CardTokenStatusResponse(Response):
    """`venue` is set once the token is used, and `authorisation` if a station used it."""

    id: UUID
    status: CardTokenStatus
    refusal: TokenRefusal | None = None
    venue: VenueSummary | None = None
    authorisation: TokenAuthorisation | None = None
    pour: TokenPour | None = None
