"""The totals of the days that a page of history touches."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime

from sqlalchemy import Integer, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from halba.history.filters import HistoryFilter, HistorySource
from halba.history.schemas import HistoryDay, HistoryDayCost
from halba.models.venue import Venue


async def fetch_days(
    db: AsyncSession, source: HistorySource, filters: HistoryFilter, times: Sequence[datetime]
) -> list[HistoryDay]:
    """Return the day of each of `times`, which must be those of consecutive records."""
    dates = sorted({filters.get_date(moment) for moment in times})
    if not dates:
        return []
    # Python supplies the boundaries, because PostgreSQL may not know the phone's time zone name.
    day_starts = literal([filters.get_day_start(day) for day in dates], ARRAY(source.at.type))
    day_index = (func.width_bucket(source.at, day_starts, type_=Integer) - 1).label("day_index")
    page_filters = replace(filters, first_date=dates[0], last_date=dates[-1])
    rows = await db.execute(
        select(day_index, Venue.currency, func.sum(source.volume_ml), func.sum(source.cost_minor))
        .join_from(source.model, Venue)
        .where(*page_filters.build_conditions(source), source.is_counted)
        .group_by(day_index, Venue.currency)
        .order_by(Venue.currency)
    )

    days_by_date = {day: HistoryDay(date=day, volume_ml=0, costs=[]) for day in dates}
    for index, currency, volume_ml, cost_minor in rows:
        day = days_by_date[dates[index]]
        day.volume_ml += volume_ml
        day.costs.append(HistoryDayCost(currency=currency, cost_minor=cost_minor))
    return [days_by_date[filters.get_date(moment)] for moment in times]
