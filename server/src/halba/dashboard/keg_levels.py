"""The level of each keg on tap, and how long it will last."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.dashboard.schemas import KegLevel
from halba.kegs.schemas import KegResponse
from halba.models.card import ServicePurpose
from halba.models.pour import Pour
from halba.stations.schemas import TapResponse

RATE_WINDOW_MINUTES = 60
RATE_WINDOW = timedelta(minutes=RATE_WINDOW_MINUTES)


async def fetch_keg_levels(
    db: AsyncSession, venue_id: UUID, taps: Sequence[TapResponse], now: datetime
) -> list[KegLevel]:
    recent_volumes_ml = await _sum_recent_volumes(db, venue_id, now)
    levels = [
        KegLevel.from_record(
            tap.keg,
            tap_number=tap.number,
            station_id=tap.station_id,
            minutes_until_empty=_estimate_minutes(tap.keg, recent_volumes_ml.get(tap.keg.id, 0)),
        )
        for tap in taps
        if tap.keg is not None
    ]
    return sorted(levels, key=lambda level: level.remaining_ml / level.size_ml)


async def _sum_recent_volumes(db: AsyncSession, venue_id: UUID, now: datetime) -> dict[UUID, int]:
    """Return what each keg lost in the window that ends at the venue's latest pour.

    A window that ended at `now` would change the estimates while nothing is poured.
    """
    latest_pour_time = await db.scalar(select(func.max(Pour.at)).where(Pour.venue_id == venue_id))
    if latest_pour_time is None or now - latest_pour_time > RATE_WINDOW:
        return {}
    rows = await db.execute(
        select(Pour.keg_id, func.sum(Pour.volume_ml + Pour.unbilled_ml))
        .where(
            Pour.venue_id == venue_id,
            Pour.at > latest_pour_time - RATE_WINDOW,
            Pour.service_purpose.is_distinct_from(ServicePurpose.CLEANING),
        )
        .group_by(Pour.keg_id)
    )
    return dict(rows.all())


def _estimate_minutes(keg: KegResponse, recent_volume_ml: int) -> int | None:
    if keg.remaining_ml == 0 or recent_volume_ml == 0:
        return None
    return math.ceil(keg.remaining_ml * RATE_WINDOW_MINUTES / recent_volume_ml)
