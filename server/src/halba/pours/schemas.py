from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from halba.core.schemas import Reason, Request, Response
from halba.models.card import ServicePurpose
from halba.products.schemas import ProductSummary
from halba.venues.summary import VenueSummary


class PourKind(StrEnum):
    UNBILLED = auto()
    SERVICE = auto()


class PourVoid(Request):
    reason: Reason


class PourResponse(Response):
    id: UUID
    venue: VenueSummary
    product: ProductSummary
    session_id: UUID
    card_id: UUID
    tap_number: int
    volume_ml: int
    unbilled_ml: int
    cost_minor: int
    price_per_100ml_minor: int
    service_purpose: ServicePurpose | None
    at: datetime
    business_date: date
    voided_at: datetime | None


class VenuePourResponse(PourResponse):
    """A pour as staff see it."""

    card_last4: str
    holder_name: str | None
    # What `unbilled_ml` would have cost.
    unbilled_minor: int
    # The card has been returned or unlinked since, so its balance is someone else's.
    has_holder_changed: bool


class ServicePourTotals(Response):
    """What one person poured with service cards. An erased account has no name."""

    user_id: UUID
    name: str | None
    pour_count: int
    tasting_ml: int
    waste_ml: int
    cleaning_ml: int
