"""Which of a holder's records a history request selects."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlalchemy.orm import QueryableAttribute

from halba.models.pour import Pour
from halba.models.pour_session import PourSession


@dataclass(frozen=True)
class HistorySource:
    """The columns of one kind of record. `is_counted` selects those that add to a day's totals."""

    model: type[Pour | PourSession]
    at: QueryableAttribute[datetime]
    volume_ml: QueryableAttribute[int]
    cost_minor: QueryableAttribute[int]
    is_counted: ColumnElement[bool]


@dataclass(frozen=True)
class HistoryFilter:
    """Both dates are inclusive calendar days in `timezone`."""

    holder_id: UUID
    venue_id: UUID | None
    first_date: date | None
    last_date: date | None
    timezone: ZoneInfo

    def get_date(self, moment: datetime) -> date:
        return moment.astimezone(self.timezone).date()

    def get_day_start(self, day: date) -> datetime:
        return datetime.combine(day, time(), self.timezone).astimezone(UTC)

    def build_conditions(self, source: HistorySource) -> list[ColumnElement[bool]]:
        # A record keeps its holder when the card changes hands, so the card's owner is irrelevant.
        conditions = [source.model.holder_id == self.holder_id]
        if self.venue_id is not None:
            conditions.append(source.model.venue_id == self.venue_id)
        if self.first_date is not None:
            conditions.append(source.at >= self.get_day_start(self.first_date))
        if self.last_date is not None:
            conditions.append(source.at < self.get_day_start(self.last_date + timedelta(days=1)))
        return conditions
