from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from halba.auth.dependencies import CurrentUser
from halba.core.errors import FieldError
from halba.core.http.dependencies import Database, Paging
from halba.core.http.validation import REQUIRED
from halba.core.pagination import Page
from halba.core.schemas import SearchText
from halba.discovery import menu, service
from halba.discovery.distance import Position
from halba.discovery.schemas import MenuItem, VenueDetail, VenueListItem
from halba.discovery.service import VenueFilter
from halba.venues.access import get_open_venue

router = APIRouter(tags=["discovery"])


async def _get_position(
    lat: Annotated[float | None, Query(ge=-90, le=90, allow_inf_nan=False)] = None,
    lng: Annotated[float | None, Query(ge=-180, le=180, allow_inf_nan=False)] = None,
) -> Position | None:
    if lat is None and lng is None:
        return None
    if lat is None or lng is None:
        raise FieldError("lat" if lat is None else "lng", REQUIRED)
    return Position(lat, lng)


async def _get_filter(
    city: SearchText = "",
    has_taps: Annotated[bool | None, Query(alias="hasTaps")] = None,
    has_digital_menu: Annotated[bool | None, Query(alias="hasDigitalMenu")] = None,
) -> VenueFilter:
    return VenueFilter(city, has_taps, has_digital_menu)


CallerPosition = Annotated[Position | None, Depends(_get_position)]


@router.get("/venues")
async def list_venues(
    db: Database,
    _user: CurrentUser,
    filters: Annotated[VenueFilter, Depends(_get_filter)],
    position: CallerPosition,
    page: Paging,
) -> Page[VenueListItem]:
    return await service.list_venues(db, filters, position, page)


@router.get("/venues/{venue_id}")
async def get_venue_detail(
    db: Database, user: CurrentUser, venue_id: UUID, position: CallerPosition
) -> VenueDetail:
    return await service.get_venue_detail(db, user, venue_id, position)


@router.get("/venues/{venue_id}/menu")
async def list_venue_menu(
    db: Database, _user: CurrentUser, venue_id: UUID, page: Paging
) -> Page[MenuItem]:
    return await menu.list_menu(db, await get_open_venue(db, venue_id), page)
