"""A venue's business day, which runs from its start hour to the same local hour a day later."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo


class BusinessCalendar(Protocol):
    """A venue, or any row with these two of its columns."""

    @property
    def timezone(self) -> str: ...

    @property
    def business_day_start_hour(self) -> int: ...


def get_business_date(calendar: BusinessCalendar, moment: datetime) -> date:
    local_time = moment.astimezone(ZoneInfo(calendar.timezone))
    if local_time.hour < calendar.business_day_start_hour:
        return local_time.date() - timedelta(days=1)
    return local_time.date()


def get_business_day_start(calendar: BusinessCalendar, business_date: date) -> datetime:
    start_time = time(calendar.business_day_start_hour)
    return datetime.combine(business_date, start_time, ZoneInfo(calendar.timezone)).astimezone(UTC)


def get_business_day_end(calendar: BusinessCalendar, business_date: date) -> datetime:
    """Return the exclusive end, which is 23 to 25 hours after the start."""
    return get_business_day_start(calendar, business_date + timedelta(days=1))
