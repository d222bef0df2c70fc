from fastapi import APIRouter

from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database, RequestLanguage
from halba.venues import service
from halba.venues.dependencies import VenueManager
from halba.venues.schemas import TimezoneList, VenueSettingsResponse, VenueUpdate
from halba.venues.timezones import list_timezone_locations

router = APIRouter(tags=["venues"])


@router.get("/venues/{venue_id}/settings")
async def get_venue_settings(db: Database, manager: VenueManager) -> VenueSettingsResponse:
    return await service.get_settings(db, manager.venue)


@router.patch("/venues/{venue_id}")
async def update_venue(
    db: Database, manager: VenueManager, body: VenueUpdate
) -> VenueSettingsResponse:
    return await service.update_settings(db, manager, body)


@router.get("/timezones")
async def list_timezones(_user: CurrentUser, language: RequestLanguage) -> TimezoneList:
    return TimezoneList.model_validate({"items": list_timezone_locations(language)})
