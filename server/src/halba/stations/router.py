from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database, Paging
from halba.core.pagination import Page
from halba.models.membership import Role
from halba.models.station import Station
from halba.stations import listing, service, taps
from halba.stations.schemas import (
    KegReplacement,
    NextTapNumberResponse,
    StationCreate,
    StationResponse,
    StationUpdate,
    StationWithKeyResponse,
    TapResponse,
    TapsCreate,
    TapUpdate,
)
from halba.venues.access import Staff, require_record_staff
from halba.venues.dependencies import VenueManager

router = APIRouter(tags=["stations"])


async def _require_station_manager(db: Database, user: CurrentUser, station_id: UUID) -> Staff:
    return await require_record_staff(db, user, Station, station_id, Role.MANAGER)


async def _require_tap_manager(db: Database, user: CurrentUser, tap_id: UUID) -> Staff:
    return await taps.require_tap_manager(db, user, tap_id)


StationManager = Annotated[Staff, Depends(_require_station_manager)]
TapManager = Annotated[Staff, Depends(_require_tap_manager)]


@router.get("/venues/{venue_id}/stations")
async def list_stations(db: Database, manager: VenueManager, page: Paging) -> Page[StationResponse]:
    """Retired stations are left out."""
    return await listing.list_stations(db, manager, page)


@router.post("/venues/{venue_id}/stations", status_code=201)
async def create_station(
    db: Database, manager: VenueManager, body: StationCreate
) -> StationWithKeyResponse:
    return await service.create_station(db, manager, body)


@router.get("/venues/{venue_id}/next-tap-number")
async def get_next_tap_number(db: Database, manager: VenueManager) -> NextTapNumberResponse:
    """The `firstTapNumber` that continues the venue's numbering across its stations."""
    return NextTapNumberResponse(number=await listing.get_next_tap_number(db, manager))


@router.get("/stations/{station_id}")
async def get_station(db: Database, _manager: StationManager, station_id: UUID) -> StationResponse:
    return await listing.get_station(db, station_id)


@router.patch("/stations/{station_id}")
async def update_station(
    db: Database, manager: StationManager, station_id: UUID, body: StationUpdate
) -> StationResponse:
    await service.update_station(db, manager, station_id, body)
    return await listing.get_station(db, station_id)


@router.post("/stations/{station_id}/taps", status_code=201)
async def add_taps(
    db: Database, manager: StationManager, station_id: UUID, body: TapsCreate
) -> StationResponse:
    await service.add_taps(db, manager, station_id, body)
    return await listing.get_station(db, station_id)


@router.post("/stations/{station_id}/api-key")
async def rotate_station_key(
    db: Database, manager: StationManager, station_id: UUID
) -> StationWithKeyResponse:
    """The previous key stops working at once."""
    return await service.rotate_api_key(db, manager, station_id)


@router.post("/stations/{station_id}/retire")
async def retire_station(
    db: Database, manager: StationManager, station_id: UUID
) -> StationResponse:
    await service.retire_station(db, manager, station_id)
    return await listing.get_station(db, station_id)


@router.patch("/taps/{tap_id}")
async def update_tap(
    db: Database, manager: TapManager, tap_id: UUID, body: TapUpdate
) -> TapResponse:
    """A `kegId` of null takes the keg off. A keg that is on another tap moves to this one."""
    await taps.update_tap(db, manager, tap_id, body)
    return await listing.get_tap(db, tap_id)


@router.post("/taps/{tap_id}/replace-keg")
async def replace_tap_keg(
    db: Database, manager: TapManager, tap_id: UUID, body: KegReplacement
) -> TapResponse:
    await taps.replace_keg(db, manager, tap_id, body)
    return await listing.get_tap(db, tap_id)


@router.post("/taps/{tap_id}/mark-cleaned")
async def mark_tap_cleaned(db: Database, manager: TapManager, tap_id: UUID) -> TapResponse:
    await taps.mark_tap_cleaned(db, manager, tap_id)
    return await listing.get_tap(db, tap_id)
