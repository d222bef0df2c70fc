"""Reading stations with their taps and kegs."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.kegs.listing import build_keg_response
from halba.models.keg import Keg
from halba.models.product import Product
from halba.models.station import Station, Tap
from halba.stations.cleaning import is_cleaning_due
from halba.stations.schemas import MAX_TAP_NUMBER, StationResponse, TapResponse
from halba.stations.status import is_station_online
from halba.venues.access import Staff


async def list_stations(db: AsyncSession, staff: Staff, page: PageRequest) -> Page[StationResponse]:
    stations = await fetch_page(
        db,
        select(Station).where(Station.venue_id == staff.venue.id, Station.retired_at.is_(None)),
        page,
        sort_keys=[Station.id],
        build_item=lambda station: _build_station_response(station, []),
        descending=False,
    )
    taps_by_station_id = defaultdict(list)
    for tap in await fetch_taps(db, Station.id.in_([station.id for station in stations.items])):
        taps_by_station_id[tap.station_id].append(tap)
    for station in stations.items:
        station.taps = taps_by_station_id[station.id]
    return stations


async def get_station(db: AsyncSession, station_id: UUID) -> StationResponse:
    station = await db.get_one(Station, station_id)
    return _build_station_response(station, await fetch_taps(db, Station.id == station_id))


async def get_tap(db: AsyncSession, tap_id: UUID) -> TapResponse:
    [tap] = await fetch_taps(db, Tap.id == tap_id)
    return tap


async def fetch_taps(db: AsyncSession, *conditions: ColumnElement[bool]) -> list[TapResponse]:
    """Return the taps that meet `conditions` on `Tap` and `Station`, ordered by number."""
    rows = await db.execute(
        select(Tap, Station, Keg, Product)
        .join_from(Tap, Station)
        .outerjoin(Keg, Keg.tap_id == Tap.id)
        .outerjoin(Product, Product.id == Keg.product_id)
        .where(*conditions)
        .order_by(Tap.number, Tap.id)
    )
    now = get_current_time()
    return [
        TapResponse.from_record(
            tap,
            keg_id=keg.id if keg else None,
            keg=build_keg_response(keg, product, tap, station) if keg else None,
            cleaning_due=is_cleaning_due(tap, now),
        )
        for tap, station, keg, product in rows
    ]


async def get_next_tap_number(db: AsyncSession, staff: Staff) -> int:
    highest_number = await db.scalar(
        select(func.max(Tap.number))
        .join(Station)
        .where(Station.venue_id == staff.venue.id, Station.retired_at.is_(None))
    )
    return min((highest_number or 0) + 1, MAX_TAP_NUMBER)


def _build_station_response(station: Station, taps: list[TapResponse]) -> StationResponse:
    online = is_station_online(station.last_seen_at, get_current_time())
    return StationResponse.from_record(station, online=online, taps=taps)
