from uuid import UUID

from fastapi import APIRouter

from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database, Paging
from halba.core.pagination import Page
from halba.models.membership import Role
from halba.models.pour_session import PourSession
from halba.pours.schemas import PourResponse
from halba.sessions import service
from halba.sessions.schemas import (
    OpenSessionResponse,
    SessionCreate,
    SessionResponse,
    SessionStatus,
)
from halba.venues.access import require_record_staff
from halba.venues.dependencies import VenueStaff

router = APIRouter(tags=["sessions"])


@router.get("/venues/{venue_id}/sessions")
async def list_sessions(
    db: Database, staff: VenueStaff, page: Paging, status: SessionStatus | None = None
) -> Page[SessionResponse]:
    return await service.list_sessions(db, staff, page, status)


@router.post("/venues/{venue_id}/sessions", status_code=201)
async def open_session(db: Database, staff: VenueStaff, body: SessionCreate) -> SessionResponse:
    return await service.open_session(db, staff, body.card_id)


@router.get("/sessions/{session_id}")
async def get_session(db: Database, user: CurrentUser, session_id: UUID) -> SessionResponse:
    await require_record_staff(db, user, PourSession, session_id, Role.OPERATOR)
    return await service.get_session(db, session_id)


@router.get("/sessions/{session_id}/pours")
async def list_session_pours(
    db: Database, user: CurrentUser, session_id: UUID, page: Paging
) -> Page[PourResponse]:
    await require_record_staff(db, user, PourSession, session_id, Role.OPERATOR)
    return await service.list_session_pours(db, session_id, page)


@router.post("/sessions/{session_id}/close")
async def close_session(db: Database, user: CurrentUser, session_id: UUID) -> SessionResponse:
    await require_record_staff(db, user, PourSession, session_id, Role.OPERATOR)
    return await service.close_session(db, session_id)


@router.get("/me/open-sessions")
async def list_my_open_sessions(
    db: Database, user: CurrentUser, page: Paging
) -> Page[OpenSessionResponse]:
    return await service.list_open_sessions(db, user, page)
