from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Depends, Query

from halba.auth.dependencies import CurrentUser
from halba.core.errors import FieldError
from halba.core.http.dependencies import Database, Paging
from halba.core.pagination import Page
from halba.core.schemas import BoundedDate
from halba.history import service
from halba.history.filters import HistoryFilter
from halba.history.schemas import HistoryKind, HistoryPage, HistorySessionPage
from halba.reports.period import ENDS_BEFORE_START
from halba.venues.schemas import Timezone
from halba.venues.summary import VenueSummary

router = APIRouter(tags=["history"])


async def _get_filter(
    user: CurrentUser,
    venue_id: Annotated[UUID | None, Query(alias="venueId")] = None,
    first_date: Annotated[BoundedDate | None, Query(alias="from")] = None,
    last_date: Annotated[BoundedDate | None, Query(alias="to")] = None,
    timezone: Annotated[
        Timezone, Query(description="The IANA time zone of `from`, `to` and each item's `day`.")
    ] = "UTC",
) -> HistoryFilter:
    if first_date and last_date and last_date < first_date:
        raise FieldError("to", ENDS_BEFORE_START)
    return HistoryFilter(user.id, venue_id, first_date, last_date, ZoneInfo(timezone))


@router.get("/me/history")
async def list_my_history(
    db: Database,
    filters: Annotated[HistoryFilter, Depends(_get_filter)],
    page: Paging,
    kind: HistoryKind = HistoryKind.POURS,
) -> HistoryPage:
    if kind == HistoryKind.SESSIONS:
        return await service.list_sessions(db, filters, page)
    return await service.list_pours(db, filters, page)


@router.get("/me/history/venues")
async def list_my_history_venues(
    db: Database, user: CurrentUser, page: Paging
) -> Page[VenueSummary]:
    return await service.list_venues(db, user, page)


@router.get("/me/history/sessions/{session_id}")
async def get_my_history_session(
    db: Database, user: CurrentUser, session_id: UUID, page: Paging
) -> HistorySessionPage:
    return await service.get_session(db, user, session_id, page)
