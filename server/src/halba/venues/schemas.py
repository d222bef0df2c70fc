from typing import Annotated

from babel.numbers import get_currency_precision, is_currency
from pydantic import MISSING, AfterValidator, Field, StrictBool

from halba.core.schemas import Email, Name, Request, Response, Text
from halba.venues.summary import VenueSummary
from halba.venues.timezones import find_timezone_name


def _parse_timezone(name: str) -> str:
    timezone = find_timezone_name(name)
    if timezone is None:
        raise ValueError("timezone must be an IANA name such as Europe/Bucharest")
    return timezone


def _parse_currency(code: str) -> str:
    currency = code.strip().upper()
    if not is_currency(currency) or get_currency_precision(currency) != 2:
        raise ValueError("currency must be the ISO 4217 code of a currency with two decimals")
    return currency


Timezone = Annotated[Text, Field(max_length=64), AfterValidator(_parse_timezone)]
Currency = Annotated[Text, Field(max_length=8), AfterValidator(_parse_currency)]
Latitude = Annotated[float, Field(strict=True, ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(strict=True, ge=-180, le=180, allow_inf_nan=False)]
StartHour = Annotated[int, Field(strict=True, ge=0, le=23)]
MinimumAge = Annotated[int, Field(strict=True, ge=16, le=25)]
MaxPourVolume = Annotated[int, Field(strict=True, ge=50, le=5000)]
DrinkLimit = Annotated[int, Field(strict=True, ge=1, le=50)]


class VenueCreate(Request, validate_by_name=True):
    name: Name
    city: Name
    lat: Latitude
    lng: Longitude
    currency: Currency
    timezone: Timezone
    manager_email: Email


class VenueUpdate(Request):
    name: Name | MISSING = MISSING
    city: Name | MISSING = MISSING
    lat: Latitude | MISSING = MISSING
    lng: Longitude | MISSING = MISSING
    currency: Currency | MISSING = MISSING
    timezone: Timezone | MISSING = MISSING
    business_day_start_hour: StartHour | MISSING = MISSING
    age_check_required: StrictBool | MISSING = MISSING
    min_age: MinimumAge | MISSING = MISSING
    has_digital_menu: StrictBool | MISSING = MISSING
    max_pour_ml: MaxPourVolume | MISSING = MISSING
    drink_limit: DrinkLimit | MISSING | None = MISSING


class VenueSettingsResponse(VenueSummary):
    lat: float
    lng: float
    age_check_required: bool
    min_age: int
    has_digital_menu: bool
    max_pour_ml: int
    drink_limit: int | None = Field(description="Drinks per holder and business day, if limited.")
    currency_locked: bool = Field(description="True once the venue has a transaction.")


class TimezoneOption(Response):
    name: str
    city: str
    country: str


class TimezoneList(Response):
    items: list[TimezoneOption]
