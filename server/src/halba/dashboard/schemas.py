from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from halba.core.schemas import Response
from halba.models.ledger import PaymentMethod, TransactionType
from halba.products.schemas import ProductSummary


class HourlyVolume(Response):
    starts_at: datetime
    hour: int = Field(description="In the venue's time zone. One repeats when summer time ends.")
    volume_ml: int


class KegLevel(Response):
    id: UUID
    product: ProductSummary
    tap_id: UUID
    tap_number: int
    station_id: UUID
    size_ml: int
    remaining_ml: int
    low: bool
    minutes_until_empty: int | None = Field(description="Null if it is empty or not being poured.")


class StationStatus(Response):
    id: UUID
    name: str
    tap_count: int
    online: bool
    offline_since: datetime | None = Field(description="Null if online or never seen.")


class TapDueForCleaning(Response):
    id: UUID
    station_id: UUID
    number: int


class Activity(Response):
    """A ledger row. A transfer appears once, as its debit."""

    id: UUID
    type: TransactionType
    amount_minor: int
    payment_method: PaymentMethod | None
    card_id: UUID
    card_last4: str
    holder_name: str | None
    by_user_name: str | None
    product: ProductSummary | None
    volume_ml: int | None
    tap_number: int | None
    at: datetime


class DashboardAlerts(Response):
    low_kegs: list[KegLevel]
    offline_stations: list[StationStatus]
    taps_due_for_cleaning: list[TapDueForCleaning]
    pending_age_check_count: int
    unbilled_ml: int


class SetupProgress(Response):
    has_product: bool
    has_keg: bool
    has_station: bool
    has_keg_on_tap: bool
    has_card: bool


class DashboardResponse(Response):
    """Holds no value that follows the clock, so it is equal between polls if nothing happened."""

    business_date: date
    currency: str
    volume_ml: int = Field(description="Billed volume of the day's pours that are not voided.")
    revenue_minor: int = Field(description="As in the day's report.")
    active_session_count: int
    hourly_volumes: list[HourlyVolume]
    current_hour_index: int
    kegs: list[KegLevel] = Field(description="The kegs on tap, lowest share first.")
    stations: list[StationStatus]
    activity: list[Activity] = Field(description="The day's latest, newest first.")
    alerts: DashboardAlerts
    setup: SetupProgress | None = Field(description="Null after the venue's first pour.")
