"""The time zones that a venue can have. The app lists them from here, because Hermes cannot."""

from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from zoneinfo import available_timezones

from babel import Locale
from babel.dates import get_timezone_location

from halba.core.localization import Language


@dataclass(frozen=True)
class TimezoneLocation:
    name: str
    city: str
    country: str


def find_timezone_name(text: str) -> str | None:
    """Return the IANA name that equals `text` apart from case and surrounding spaces."""
    return _get_names_by_lowercase_name().get(text.strip().lower())


@cache
def list_timezone_locations(language: Language) -> list[TimezoneLocation]:
    """List the zones of each country, without the aliases that IANA keeps for compatibility."""
    locale = Locale(language)
    lines = files("tzdata").joinpath("zoneinfo/zone.tab").read_text("utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    return [
        TimezoneLocation(
            name=name,
            city=get_timezone_location(name, locale, return_city=True),
            country=locale.territories.get(country_code, country_code),
        )
        for country_code, _coordinates, name, *_comments in rows
    ]


@cache
def _get_names_by_lowercase_name() -> dict[str, str]:
    return {name.lower(): name for name in available_timezones() if "/" in name or name == "UTC"}
