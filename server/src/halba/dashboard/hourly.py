"""The volume sold in each elapsed hour of a business day."""

import math
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Integer, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.business_day import get_business_day_end, get_business_day_start
from halba.dashboard.schemas import HourlyVolume
from halba.models.pour import Pour
from halba.models.venue import Venue
from halba.reports.period import Period

HOUR = timedelta(hours=1)


async def fetch_hourly_volumes(
    db: AsyncSession, venue: Venue, business_date: date
) -> list[HourlyVolume]:
    day_start = get_business_day_start(venue, business_date)
    hour_count = math.ceil((get_business_day_end(venue, business_date) - day_start) / HOUR)
    elapsed_hours = func.floor(func.extract("epoch", Pour.at - day_start) / HOUR.seconds)
    # After a change of the time zone or start hour, a pour of the day can lie outside its bounds.
    hour_index = func.least(func.greatest(elapsed_hours, 0), hour_count - 1).cast(Integer)
    rows = await db.execute(
        select(hour_index.label("hour_index"), func.sum(Pour.volume_ml))
        .where(
            Period(venue.id, business_date, business_date).build_contains_pour(),
            Pour.service_purpose.is_(None),
            Pour.voided_at.is_(None),
        )
        .group_by("hour_index")
    )
    volumes_ml = dict(rows.all())
    start_times = [day_start + index * HOUR for index in range(hour_count)]
    return [
        HourlyVolume(
            starts_at=start_time,
            hour=start_time.astimezone(ZoneInfo(venue.timezone)).hour,
            volume_ml=volumes_ml.get(index, 0),
        )
        for index, start_time in enumerate(start_times)
    ]
