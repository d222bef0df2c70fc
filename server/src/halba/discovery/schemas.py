from datetime import datetime

from pydantic import Field

from halba.age_verifications.schemas import AgeVerificationResponse
from halba.core.schemas import Response
from halba.drink_limits.schemas import DrinkAllowance
from halba.products.schemas import ProductSummary
from halba.venues.summary import VenueSummary


class PublicVenue(VenueSummary):
    """What every signed-in user may know about a venue."""

    lat: float
    lng: float
    has_taps: bool
    tap_count: int = Field(description="Enabled taps.")
    has_digital_menu: bool
    age_check_required: bool
    min_age: int
    distance_metres: int | None = Field(description="Null unless `lat` and `lng` were sent.")


class VenueListItem(PublicVenue):
    has_happy_hour_now: bool = Field(description="Always false without a digital menu.")


class VenueDetail(PublicVenue):
    """A venue with the caller's standing there."""

    card_count: int
    balance_minor: int = Field(description="The sum of the caller's cards at this venue.")
    blocked_balance_minor: int = Field(description="The part of the balance on blocked cards.")
    age_verification: AgeVerificationResponse | None
    drink_limit: int | None
    drink_allowance: DrinkAllowance | None = Field(description="Null without a limit or a card.")


class HappyHourPrice(Response):
    price_per_100ml_minor: int
    discount_percent: int
    ends_at: datetime


class MenuItem(ProductSummary):
    alcoholic: bool
    tap_numbers: list[int]
    price_per_100ml_minor: int = Field(description="The regular price.")
    happy_hour: HappyHourPrice | None
