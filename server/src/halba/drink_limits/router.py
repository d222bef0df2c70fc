from uuid import UUID

from fastapi import APIRouter

from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database
from halba.drink_limits import service
from halba.drink_limits.schemas import DrinkAllowance, DrinkLimitExtensionCreate
from halba.models.card import Card
from halba.models.membership import Role
from halba.venues.access import require_record_staff

router = APIRouter(tags=["drink limits"])


@router.post("/cards/{card_id}/drink-limit-extensions", status_code=201)
async def extend_drink_limit(
    db: Database, user: CurrentUser, card_id: UUID, body: DrinkLimitExtensionCreate
) -> DrinkAllowance:
    staff = await require_record_staff(db, user, Card, card_id, Role.OPERATOR)
    return await service.extend_drink_limit(db, staff, card_id, body.drink_count)
