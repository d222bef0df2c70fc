"""Routes that move money. Each takes an `Idempotency-Key`, and returns the card of its path."""

from uuid import UUID

from fastapi import APIRouter

from halba.cards import balance, handover
from halba.cards.dependencies import CardStaff, IdempotencyKeyHeader
from halba.cards.idempotency import apply_idempotent_operation
from halba.cards.schemas import (
    CardAdjustRequest,
    CardLoadRequest,
    CardRefundRequest,
    CardReplaceRequest,
    CardReturnRequest,
    CardTransferRequest,
    StaffCard,
)
from halba.core.http.dependencies import Database

router = APIRouter()


@router.post("/cards/{card_id}/load")
async def load_card(
    db: Database, staff: CardStaff, card_id: UUID, body: CardLoadRequest, key: IdempotencyKeyHeader
) -> StaffCard:
    return await apply_idempotent_operation(balance.load_card, db, staff, card_id, body, key)


@router.post("/cards/{card_id}/adjust")
async def adjust_card(
    db: Database,
    staff: CardStaff,
    card_id: UUID,
    body: CardAdjustRequest,
    key: IdempotencyKeyHeader,
) -> StaffCard:
    return await apply_idempotent_operation(balance.adjust_card, db, staff, card_id, body, key)


@router.post("/cards/{card_id}/refund")
async def refund_card(
    db: Database,
    staff: CardStaff,
    card_id: UUID,
    body: CardRefundRequest,
    key: IdempotencyKeyHeader,
) -> StaffCard:
    return await apply_idempotent_operation(balance.refund_card, db, staff, card_id, body, key)


@router.post("/cards/{card_id}/transfer")
async def transfer_balance(
    db: Database,
    staff: CardStaff,
    card_id: UUID,
    body: CardTransferRequest,
    key: IdempotencyKeyHeader,
) -> StaffCard:
    return await apply_idempotent_operation(balance.transfer_balance, db, staff, card_id, body, key)


@router.post("/cards/{card_id}/replace")
async def replace_card(
    db: Database,
    staff: CardStaff,
    card_id: UUID,
    body: CardReplaceRequest,
    key: IdempotencyKeyHeader,
) -> StaffCard:
    return await apply_idempotent_operation(handover.replace_card, db, staff, card_id, body, key)


@router.post("/cards/{card_id}/return")
async def return_card(
    db: Database,
    staff: CardStaff,
    card_id: UUID,
    body: CardReturnRequest,
    key: IdempotencyKeyHeader,
) -> StaffCard:
    return await apply_idempotent_operation(handover.return_card, db, staff, card_id, body, key)
