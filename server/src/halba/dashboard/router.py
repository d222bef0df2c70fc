from fastapi import APIRouter

from halba.core.http.dependencies import Database
from halba.dashboard import service
from halba.dashboard.schemas import DashboardResponse
from halba.venues.dependencies import VenueStaff

router = APIRouter(tags=["dashboard"])


@router.get("/venues/{venue_id}/dashboard")
async def get_dashboard(db: Database, staff: VenueStaff) -> DashboardResponse:
    return await service.build_dashboard(db, staff.venue)
