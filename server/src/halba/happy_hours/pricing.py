"""The price of a product at a moment, after happy-hour discounts."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from typing import Protocol
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.models.happy_hour import HappyHour


@dataclass(frozen=True)
class HappyHourTerms:
    """The columns of `HappyHour` that decide a price, for a query that loads no model."""

    discount_percent: int
    weekdays: list[int]
    start_time: time
    end_time: time
    product_ids: list[UUID] | None


class PricedProduct(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def price_per_100ml_minor(self) -> int: ...


@dataclass(frozen=True)
class CurrentPrice:
    """Outside a happy hour, `discount_percent` and `ends_at` are None."""

    price_per_100ml_minor: int
    discount_percent: int | None = None
    ends_at: datetime | None = None


def select_happy_hours(venue_id: UUID) -> Select[HappyHour]:
    return select(HappyHour).where(HappyHour.venue_id == venue_id)


async def fetch_happy_hours(db: AsyncSession, venue_id: UUID) -> list[HappyHour]:
    return list(await db.scalars(select_happy_hours(venue_id)))


def get_current_price(
    product: PricedProduct,
    happy_hours: Iterable[HappyHour | HappyHourTerms],
    timezone: str,
    now: datetime,
) -> CurrentPrice:
    """Apply the largest running discount; of equal ones, the one that ends last."""
    discounts = [
        (happy_hour.discount_percent, ends_at)
        for happy_hour in happy_hours
        if happy_hour.product_ids is None or product.id in happy_hour.product_ids
        if (ends_at := get_running_end_time(happy_hour, timezone, now))
    ]
    if not discounts:
        return CurrentPrice(product.price_per_100ml_minor)
    discount_percent, ends_at = max(discounts)
    discounted_price = (product.price_per_100ml_minor * (100 - discount_percent) + 50) // 100
    return CurrentPrice(max(discounted_price, 1), discount_percent, ends_at)


def get_running_end_time(
    happy_hour: HappyHour | HappyHourTerms, timezone: str, now: datetime
) -> datetime | None:
    """Return when `happy_hour` ends if it is running at `now`, and otherwise None."""
    zone = ZoneInfo(timezone)
    today = now.astimezone(zone).date()
    passes_midnight = happy_hour.end_time <= happy_hour.start_time
    for start_date in (today, today - timedelta(days=1)):
        if start_date.isoweekday() not in happy_hour.weekdays:
            continue
        end_date = start_date + timedelta(days=1) if passes_midnight else start_date
        starts_at = datetime.combine(start_date, happy_hour.start_time, zone).astimezone(UTC)
        ends_at = datetime.combine(end_date, happy_hour.end_time, zone).astimezone(UTC)
        if starts_at <= now < ends_at:
            return ends_at
    return None
