from fastapi import APIRouter

from halba.audit import service
from halba.audit.schemas import AuditCategory, AuditEntryResponse
from halba.core.http.dependencies import Database, Paging
from halba.core.pagination import Page
from halba.venues.dependencies import VenueManager

router = APIRouter(tags=["audit"])


@router.get("/venues/{venue_id}/audit-entries")
async def list_audit_entries(
    db: Database, manager: VenueManager, page: Paging, category: AuditCategory | None = None
) -> Page[AuditEntryResponse]:
    return await service.list_entries(db, manager, page, category)
