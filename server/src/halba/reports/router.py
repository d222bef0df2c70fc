from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import StreamingResponse

from halba.core.http.dependencies import Database, RequestLanguage
from halba.core.localization import Language
from halba.core.schemas import BoundedDate
from halba.reports import service
from halba.reports.csv_export import stream_transactions
from halba.reports.period import Period, resolve_period
from halba.reports.schemas import ReportSummary
from halba.venues.dependencies import VenueManager

router = APIRouter(tags=["reports"])


async def _get_period(
    manager: VenueManager,
    first_date: Annotated[BoundedDate | None, Query(alias="from")] = None,
    last_date: Annotated[BoundedDate | None, Query(alias="to")] = None,
) -> Period:
    return resolve_period(manager.venue, first_date, last_date)


RequestedPeriod = Annotated[Period, Depends(_get_period)]


@router.get("/venues/{venue_id}/reports/summary")
async def get_report_summary(
    db: Database, manager: VenueManager, period: RequestedPeriod
) -> ReportSummary:
    return await service.build_summary(db, manager.venue, period)


@router.get(
    "/venues/{venue_id}/reports/transactions.csv",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_transactions(
    request: Request,
    manager: VenueManager,
    period: RequestedPeriod,
    language: RequestLanguage,
    locale: Annotated[
        Language | None,
        Query(description="The spreadsheet's regional settings. Defaults to `Accept-Language`."),
    ] = None,
) -> StreamingResponse:
    session_factory = request.app.state.session_factory
    file_name = f"halba-{period.first_date}-{period.last_date}.csv"
    return StreamingResponse(
        stream_transactions(session_factory, manager.venue, period, locale or language),
        media_type="text/csv",
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
