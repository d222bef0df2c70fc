from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database, Paging
from halba.core.pagination import Page
from halba.kegs import listing, service
from halba.kegs.schemas import (
    KegCorrectionCreate,
    KegCorrectionResponse,
    KegCreate,
    KegDetailResponse,
    KegGroup,
    KegResponse,
)
from halba.models.keg import Keg, KegStatus
from halba.models.membership import Role
from halba.venues.access import Staff, require_record_staff
from halba.venues.dependencies import VenueManager

router = APIRouter(tags=["kegs"])


async def _require_keg_manager(db: Database, user: CurrentUser, keg_id: UUID) -> Staff:
    return await require_record_staff(db, user, Keg, keg_id, Role.MANAGER)


KegManager = Annotated[Staff, Depends(_require_keg_manager)]


@router.get("/venues/{venue_id}/kegs")
async def list_kegs(
    db: Database,
    manager: VenueManager,
    page: Paging,
    status: KegStatus | None = None,
    group: KegGroup | None = None,
) -> Page[KegResponse]:
    """Kegs on tap are ordered by tap number, those in stock by product, others newest first."""
    return await listing.list_kegs(db, manager, page, status=status, group=group)


@router.post("/venues/{venue_id}/kegs", status_code=201)
async def create_keg(db: Database, manager: VenueManager, body: KegCreate) -> KegDetailResponse:
    keg = await service.create_keg(db, manager, body)
    return await listing.get_keg_detail(db, keg.id)


@router.get("/kegs/{keg_id}")
async def get_keg(db: Database, _manager: KegManager, keg_id: UUID) -> KegDetailResponse:
    return await listing.get_keg_detail(db, keg_id)


@router.post("/kegs/{keg_id}/empty")
async def mark_keg_empty(db: Database, manager: KegManager, keg_id: UUID) -> KegDetailResponse:
    await service.mark_keg_empty(db, manager, keg_id)
    return await listing.get_keg_detail(db, keg_id)


@router.get("/kegs/{keg_id}/corrections")
async def list_keg_corrections(
    db: Database, manager: KegManager, keg_id: UUID, page: Paging
) -> Page[KegCorrectionResponse]:
    return await listing.list_corrections(db, manager, keg_id, page)


@router.post("/kegs/{keg_id}/corrections")
async def correct_keg_level(
    db: Database, manager: KegManager, keg_id: UUID, body: KegCorrectionCreate
) -> KegDetailResponse:
    await service.correct_keg_level(db, manager, keg_id, body)
    return await listing.get_keg_detail(db, keg_id)
