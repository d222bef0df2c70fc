from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.business_day import get_business_date
from halba.core.clock import get_current_time
from halba.dashboard.activity import fetch_activity
from halba.dashboard.hourly import fetch_hourly_volumes
from halba.dashboard.keg_levels import fetch_keg_levels
from halba.dashboard.schemas import (
    DashboardAlerts,
    DashboardResponse,
    SetupProgress,
    StationStatus,
    TapDueForCleaning,
)
from halba.models.age_verification import AgeVerification, VerificationStatus
from halba.models.card import Card, CardKind
from halba.models.keg import Keg
from halba.models.pour import Pour
from halba.models.pour_session import PourSession
from halba.models.product import Product
from halba.models.station import Station
from halba.models.venue import Venue
from halba.reports.ledger_totals import get_revenue, sum_amounts_by_type
from halba.reports.period import Period
from halba.sessions.status import build_is_open
from halba.stations.listing import fetch_taps
from halba.stations.schemas import TapResponse
from halba.stations.status import is_station_online


async def build_dashboard(db: AsyncSession, venue: Venue) -> DashboardResponse:
    now = get_current_time()
    business_date = get_business_date(venue, now)
    today = Period(venue.id, business_date, business_date)
    hourly_volumes = await fetch_hourly_volumes(db, venue, business_date)
    taps = await fetch_taps(db, Station.venue_id == venue.id, Station.retired_at.is_(None))
    kegs = await fetch_keg_levels(db, venue.id, taps, now)
    stations = await _fetch_stations(db, venue.id, taps, now)
    session_count, age_check_count, unbilled_ml, has_pour = await _fetch_counts(db, today, now)
    return DashboardResponse(
        business_date=business_date,
        currency=venue.currency,
        volume_ml=sum(hour.volume_ml for hour in hourly_volumes),
        revenue_minor=get_revenue(await sum_amounts_by_type(db, today)),
        active_session_count=session_count,
        hourly_volumes=hourly_volumes,
        current_hour_index=sum(hour.starts_at <= now for hour in hourly_volumes[1:]),
        kegs=kegs,
        stations=stations,
        activity=await fetch_activity(db, today),
        alerts=DashboardAlerts(
            low_kegs=[keg for keg in kegs if keg.low],
            offline_stations=[station for station in stations if not station.online],
            taps_due_for_cleaning=[
                TapDueForCleaning.from_record(tap) for tap in taps if tap.cleaning_due
            ],
            pending_age_check_count=age_check_count,
            unbilled_ml=unbilled_ml,
        ),
        setup=None if has_pour else await _fetch_setup_progress(db, venue.id),
    )


async def _fetch_counts(
    db: AsyncSession, today: Period, now: datetime
) -> tuple[int, int, int, bool]:
    """Return the open sessions, pending age checks, unbilled volume and whether a pour exists."""
    open_sessions = select(func.count()).where(
        PourSession.venue_id == today.venue_id, build_is_open(now)
    )
    pending_age_checks = select(func.count()).where(
        AgeVerification.venue_id == today.venue_id,
        AgeVerification.status == VerificationStatus.PENDING,
    )
    unbilled_volume = select(func.coalesce(func.sum(Pour.unbilled_ml), 0)).where(
        today.build_contains_pour(), Pour.unbilled_ml > 0
    )
    result = await db.execute(
        select(
            open_sessions.scalar_subquery(),
            pending_age_checks.scalar_subquery(),
            unbilled_volume.scalar_subquery(),
            exists().where(Pour.venue_id == today.venue_id),
        )
    )
    return result.one()


async def _fetch_stations(
    db: AsyncSession, venue_id: UUID, taps: Sequence[TapResponse], now: datetime
) -> list[StationStatus]:
    stations = await db.scalars(
        select(Station)
        .where(Station.venue_id == venue_id, Station.retired_at.is_(None))
        .order_by(Station.id)
    )
    tap_counts = Counter(tap.station_id for tap in taps)
    return [_build_station_status(station, tap_counts[station.id], now) for station in stations]


def _build_station_status(station: Station, tap_count: int, now: datetime) -> StationStatus:
    online = is_station_online(station.last_seen_at, now)
    # An online station's `last_seen_at` changes with every heartbeat.
    offline_since = None if online else station.last_seen_at
    return StationStatus.from_record(
        station, tap_count=tap_count, online=online, offline_since=offline_since
    )


async def _fetch_setup_progress(db: AsyncSession, venue_id: UUID) -> SetupProgress:
    steps = {
        "has_product": exists().where(Product.venue_id == venue_id, Product.archived.is_(False)),
        "has_keg": exists().where(Keg.venue_id == venue_id),
        "has_station": exists().where(Station.venue_id == venue_id, Station.retired_at.is_(None)),
        "has_keg_on_tap": exists().where(Keg.venue_id == venue_id, Keg.tap_id.is_not(None)),
        "has_card": exists().where(Card.venue_id == venue_id, Card.kind != CardKind.SERVICE),
    }
    result = await db.execute(select(*(step.label(name) for name, step in steps.items())))
    return SetupProgress.from_record(result.one())
