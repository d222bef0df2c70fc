from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.errors import DomainError, ErrorCode
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.history.day_totals import fetch_days
from halba.history.filters import HistoryFilter, HistorySource
from halba.history.schemas import HistoryPage, HistoryPour, HistorySession, HistorySessionPage
from halba.models.pour import Pour
from halba.models.pour_session import PourSession
from halba.models.user import User
from halba.models.venue import Venue
from halba.pours.listing import POUR_SORT_KEYS, build_pour_response, select_pours
from halba.sessions.listing import SESSION_SORT_KEYS, build_session_response, select_sessions
from halba.sessions.service import list_session_pours
from halba.venues.summary import VenueSummary

POURS = HistorySource(Pour, Pour.at, Pour.volume_ml, Pour.cost_minor, Pour.voided_at.is_(None))
SESSIONS = HistorySource(
    PourSession, PourSession.opened_at, PourSession.total_ml, PourSession.total_minor, true()
)


async def list_pours(db: AsyncSession, filters: HistoryFilter, page: PageRequest) -> HistoryPage:
    pours = await fetch_page(
        db,
        select_pours().where(*filters.build_conditions(POURS)),
        page,
        sort_keys=POUR_SORT_KEYS,
        build_item=build_pour_response,
    )
    days = await fetch_days(db, POURS, filters, [pour.at for pour in pours.items])
    items = [
        HistoryPour.from_record(pour, day=day) for pour, day in zip(pours.items, days, strict=True)
    ]
    return HistoryPage.from_record(pours, items=items)


async def list_sessions(db: AsyncSession, filters: HistoryFilter, page: PageRequest) -> HistoryPage:
    sessions = await fetch_page(
        db,
        select_sessions().where(*filters.build_conditions(SESSIONS)),
        page,
        sort_keys=SESSION_SORT_KEYS,
        build_item=build_session_response,
    )
    days = await fetch_days(
        db, SESSIONS, filters, [session.opened_at for session in sessions.items]
    )
    items = [
        HistorySession.from_record(session, day=day)
        for session, day in zip(sessions.items, days, strict=True)
    ]
    return HistoryPage.from_record(sessions, items=items)


async def get_session(
    db: AsyncSession, holder: User, session_id: UUID, page: PageRequest
) -> HistorySessionPage:
    result = await db.execute(
        select_sessions().where(PourSession.id == session_id, PourSession.holder_id == holder.id)
    )
    row = result.one_or_none()
    if row is None:
        raise DomainError(ErrorCode.NOT_FOUND)
    pours = await list_session_pours(db, session_id, page)
    return HistorySessionPage.from_record(pours, session=build_session_response(*row))


async def list_venues(db: AsyncSession, holder: User, page: PageRequest) -> Page[VenueSummary]:
    """List the venues where `holder` has had a session, closed ones included."""
    # A subquery per venue is planned as a table scan when most sessions are at one venue.
    venue_ids = select(PourSession.venue_id).where(PourSession.holder_id == holder.id).distinct()
    return await fetch_page(
        db,
        select(Venue).where(Venue.id.in_(venue_ids)),
        page,
        sort_keys=[Venue.name, Venue.id],
        build_item=VenueSummary.from_record,
        descending=False,
    )
