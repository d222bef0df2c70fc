"""A range of one venue's business days, and the conditions that select its records."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_

from halba.core.business_day import get_business_date
from halba.core.clock import get_current_time
from halba.core.errors import FieldError
from halba.core.localization import Message
from halba.models.ledger import CardTransaction
from halba.models.pour import Pour
from halba.models.venue import Venue

MAX_DAY_COUNT = 366
# From midnight UTC to the earliest start and the latest end of that business date, under any
# time zone and start hour that a venue may have had.
EARLIEST_START = timedelta(hours=-14)
LATEST_END = timedelta(hours=24 + 23 + 12)

ENDS_BEFORE_START = Message(
    en="The last day can't be before the first.", ro="Ultima zi nu poate fi înaintea primei zile."
)
TOO_MANY_DAYS = Message(
    en="A report covers at most {day_count} days.",
    ro="Un raport acoperă cel mult {day_count} de zile.",
).format(day_count=MAX_DAY_COUNT)


@dataclass(frozen=True)
class Period:
    """Both dates are inclusive."""

    venue_id: UUID
    first_date: date
    last_date: date

    def list_dates(self) -> list[date]:
        day_count = (self.last_date - self.first_date).days + 1
        return [self.first_date + timedelta(days=index) for index in range(day_count)]

    def build_contains_transaction(self) -> ColumnElement[bool]:
        return and_(
            CardTransaction.venue_id == self.venue_id,
            CardTransaction.business_date.between(self.first_date, self.last_date),
        )

    def build_contains_pour(self) -> ColumnElement[bool]:
        # The bounds on `at` only let the query use the index of that column.
        return and_(
            Pour.venue_id == self.venue_id,
            Pour.business_date.between(self.first_date, self.last_date),
            Pour.at >= datetime.combine(self.first_date, time(), UTC) + EARLIEST_START,
            Pour.at < datetime.combine(self.last_date, time(), UTC) + LATEST_END,
        )


def resolve_period(venue: Venue, first_date: date | None, last_date: date | None) -> Period:
    """One date alone means that day, and no date means the current business day."""
    first_date = first_date or last_date or get_business_date(venue, get_current_time())
    last_date = last_date or first_date
    if last_date < first_date:
        raise FieldError("to", ENDS_BEFORE_START)
    if (last_date - first_date).days >= MAX_DAY_COUNT:
        raise FieldError("to", TOO_MANY_DAYS)
    return Period(venue.id, first_date, last_date)
