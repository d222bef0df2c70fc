from uuid import UUID

from fastapi import APIRouter

from halba.cards.dependencies import CardStaff, IdempotencyKeyHeader
from halba.cards.idempotency import apply_idempotent_operation
from halba.cards.schemas import StaffCard
from halba.core.http.dependencies import Database
from halba.drink_limits import service
from halba.drink_limits.schemas import DrinkLimitExtensionCreate

router = APIRouter(tags=["drink_limits"])


@router.post("/cards/{card_id}/drink-limit-extensions", status_code=201)
async def extend_drink_limit(
    db: Database,
    staff: CardStaff,
    card_id: UUID,
    body: DrinkLimitExtensionCreate,
    key: IdempotencyKeyHeader,
) -> StaffCard:
    return await apply_idempotent_operation(
        service.extend_drink_limit, db, staff, card_id, body, key
    )
