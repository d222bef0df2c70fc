from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database, Paging
from halba.core.pagination import Page
from halba.happy_hours import service
from halba.happy_hours.schemas import HappyHourCreate, HappyHourResponse, HappyHourUpdate
from halba.models.happy_hour import HappyHour
from halba.models.membership import Role
from halba.venues.access import Staff, require_record_staff
from halba.venues.dependencies import VenueManager

router = APIRouter(tags=["happy_hours"])


async def _require_happy_hour_manager(
    db: Database, user: CurrentUser, happy_hour_id: UUID
) -> Staff:
    return await require_record_staff(db, user, HappyHour, happy_hour_id, Role.MANAGER)


HappyHourManager = Annotated[Staff, Depends(_require_happy_hour_manager)]


@router.get("/venues/{venue_id}/happy-hours")
async def list_happy_hours(
    db: Database, manager: VenueManager, page: Paging
) -> Page[HappyHourResponse]:
    return await service.list_happy_hours(db, manager, page)


@router.post("/venues/{venue_id}/happy-hours", status_code=201)
async def create_happy_hour(
    db: Database, manager: VenueManager, body: HappyHourCreate
) -> HappyHourResponse:
    return await service.create_happy_hour(db, manager, body)


@router.get("/happy-hours/{happy_hour_id}")
async def get_happy_hour(
    db: Database, manager: HappyHourManager, happy_hour_id: UUID
) -> HappyHourResponse:
    return await service.get_happy_hour(db, manager, happy_hour_id)


@router.patch("/happy-hours/{happy_hour_id}")
async def update_happy_hour(
    db: Database, manager: HappyHourManager, happy_hour_id: UUID, body: HappyHourUpdate
) -> HappyHourResponse:
    return await service.update_happy_hour(db, manager, happy_hour_id, body)


@router.delete("/happy-hours/{happy_hour_id}", status_code=204)
async def delete_happy_hour(db: Database, manager: HappyHourManager, happy_hour_id: UUID) -> None:
    await service.delete_happy_hour(db, manager, happy_hour_id)
