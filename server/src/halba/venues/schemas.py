from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from babel.numbers import get_currency_precision, is_currency
from pydantic import AfterValidator, Field

from halba.core.schemas import Email, Name, Request, Text


@cache
def _get_timezones_by_lowercase_name() -> dict[str, str]:
    return {name.lower(): name for name in available_timezones() if "/" in name or name == "UTC"}


def _parse_timezone(name: str) -> str:
    timezone = _get_timezones_by_lowercase_name().get(name.strip().lower())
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
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]


class VenueCreate(Request, validate_by_name=True):
    name: Name
    city: Name
    lat: Latitude
    lng: Longitude
    currency: Currency
    timezone: Timezone
    manager_email: Email
