from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database, Paging
from halba.core.pagination import Page
from halba.models.membership import Role
from halba.models.pour import Pour
from halba.pours import authorisation, heartbeat, service, settlement, voiding
from halba.pours.dependencies import CurrentStationCaller, StationRoute
from halba.pours.schemas import PourKind, PourVoid, ServicePourTotals, VenuePourResponse
from halba.pours.station_schemas import (
    AuthorisationRequest,
    AuthorisationResponse,
    HeartbeatResponse,
    PourReport,
    PourReportResponse,
)
from halba.venues.access import require_record_staff
from halba.venues.dependencies import VenueManager, VenueStaff

DAY_COUNT_QUERY = Query(
    alias="dayCount", ge=1, le=92, description="The last business days, the current one included."
)

router = APIRouter(tags=["pours"])
station_router = APIRouter(prefix="/station", tags=["pours"], route_class=StationRoute)


@station_router.post("/authorise")
async def authorise_pour(
    caller: CurrentStationCaller, body: AuthorisationRequest
) -> AuthorisationResponse:
    return await caller.run(authorisation.authorise_pour, body)


@station_router.post("/pours")
async def report_pour(caller: CurrentStationCaller, body: PourReport) -> PourReportResponse:
    return await caller.run(settlement.settle_pour, body)


@station_router.post("/heartbeat")
async def record_heartbeat(caller: CurrentStationCaller) -> HeartbeatResponse:
    return await caller.run(heartbeat.record_heartbeat)


@router.get("/venues/{venue_id}/pours")
async def list_venue_pours(
    db: Database,
    staff: VenueStaff,
    page: Paging,
    kind: PourKind | None = None,
    service_user_id: Annotated[UUID | None, Query(alias="serviceUserId")] = None,
    day_count: Annotated[int | None, DAY_COUNT_QUERY] = None,
) -> Page[VenuePourResponse]:
    return await service.list_venue_pours(
        db, staff, page, kind=kind, service_user_id=service_user_id, day_count=day_count
    )


@router.get("/venues/{venue_id}/service-pour-totals")
async def list_service_pour_totals(
    db: Database,
    manager: VenueManager,
    page: Paging,
    day_count: Annotated[int, DAY_COUNT_QUERY] = 1,
) -> Page[ServicePourTotals]:
    return await service.list_service_pour_totals(db, manager, page, day_count)


@router.post("/pours/{pour_id}/void")
async def void_pour(
    db: Database, user: CurrentUser, pour_id: UUID, body: PourVoid
) -> VenuePourResponse:
    manager = await require_record_staff(db, user, Pour, pour_id, Role.MANAGER)
    return await voiding.void_pour(db, manager, pour_id, body.reason)
