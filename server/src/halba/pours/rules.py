"""The arithmetic of a pour."""

from dataclasses import dataclass
from datetime import timedelta

from halba.core.errors import DomainError, ErrorCode

AUTHORISATION_LIFETIME = timedelta(seconds=120)


@dataclass(frozen=True)
class Charge:
    volume_ml: int
    unbilled_ml: int
    cost_minor: int


def get_cost_minor(volume_ml: int, price_per_100ml_minor: int) -> int:
    """Round half up, which `round` does not."""
    return (volume_ml * price_per_100ml_minor + 50) // 100


def get_balance_limit_ml(available_minor: int, price_per_100ml_minor: int) -> int:
    return max(available_minor, 0) * 100 // price_per_100ml_minor


def cap_volume(volume_ml: int, limit_ml: int, refusal_code: ErrorCode) -> int:
    """Return `volume_ml`, at most `limit_ml`, or raise `refusal_code` if that is 0."""
    if limit_ml == 0:
        raise DomainError(refusal_code)
    return min(volume_ml, limit_ml)


def get_charge(
    metered_ml: int, max_volume_ml: int, price_per_100ml_minor: int, balance_minor: int
) -> Charge:
    """Bill the least of `metered_ml`, `max_volume_ml` and what `balance_minor` covers."""
    volume_ml = min(metered_ml, max_volume_ml)
    # A reserved cost that was rounded down still covers its whole volume.
    if get_cost_minor(volume_ml, price_per_100ml_minor) > balance_minor:
        volume_ml = get_balance_limit_ml(balance_minor, price_per_100ml_minor)
    return Charge(
        volume_ml, metered_ml - volume_ml, get_cost_minor(volume_ml, price_per_100ml_minor)
    )
