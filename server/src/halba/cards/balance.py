"""Balance changes that staff make: load, adjust, refund and transfer."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.cards import messages
from halba.cards.access import check_is_active, lock_card, lock_card_pair
from halba.cards.postings import post_adjustment, post_load, post_refund, post_transfer
from halba.cards.reservations import build_reserved_minor
from halba.cards.schemas import (
    CardAdjustRequest,
    CardLoadRequest,
    CardRefundRequest,
    CardTransferRequest,
)
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.core.localization import Message
from halba.core.messages import DEFAULT_MESSAGES
from halba.models.card import Card, CardKind
from halba.models.membership import Role
from halba.venues.access import Staff


async def load_card(db: AsyncSession, staff: Staff, card_id: UUID, body: CardLoadRequest) -> None:
    card = await lock_card(db, staff, card_id)
    check_can_credit(staff, card)
    await post_load(db, staff, card, body.amount_minor, body.payment_method)


async def adjust_card(
    db: AsyncSession, staff: Staff, card_id: UUID, body: CardAdjustRequest
) -> None:
    if body.amount_minor == 0:
        raise FieldError("amountMinor", messages.ZERO_ADJUSTMENT)
    card = await lock_card(db, staff, card_id)
    if body.amount_minor > 0:
        check_can_credit(staff, card)
    else:
        await _check_can_debit(db, card, -body.amount_minor)
    await post_adjustment(db, staff, card, body.amount_minor, body.reason)


async def refund_card(
    db: AsyncSession, staff: Staff, card_id: UUID, body: CardRefundRequest
) -> None:
    card = await lock_card(db, staff, card_id)
    await _check_can_debit(db, card, body.amount_minor)
    if body.amount_minor > get_paid_minor(card):
        raise _build_amount_error(messages.COMPLIMENTARY_NOT_REFUNDABLE)
    await post_refund(db, staff, card, body.amount_minor, body.payment_method)


async def transfer_balance(
    db: AsyncSession, staff: Staff, card_id: UUID, body: CardTransferRequest
) -> None:
    source, target = await lock_card_pair(db, staff, card_id, body.target_card_id)
    check_can_credit(staff, target)
    await _check_can_debit(db, source, body.amount_minor)
    await post_transfer(db, staff, source, target, body.amount_minor)


def get_paid_minor(card: Card) -> int:
    return card.balance_minor - card.complimentary_minor


async def fetch_reserved_minor(db: AsyncSession, card: Card) -> int:
    result = await db.execute(
        select(build_reserved_minor(get_current_time())).select_from(Card).where(Card.id == card.id)
    )
    return result.scalar_one()


def check_can_credit(staff: Staff, card: Card) -> None:
    if card.kind == CardKind.SERVICE:
        raise DomainError(ErrorCode.INVALID_STATE, messages.SERVICE_CARD_HAS_NO_BALANCE)
    if staff.role == Role.OPERATOR and card.owner_id == staff.user.id:
        raise DomainError(ErrorCode.FORBIDDEN, messages.OWN_CARD)
    check_is_active(card)


async def _check_can_debit(db: AsyncSession, card: Card, debit_minor: int) -> None:
    if debit_minor > card.balance_minor:
        raise _build_amount_error(DEFAULT_MESSAGES[ErrorCode.INSUFFICIENT_BALANCE])
    if debit_minor > card.balance_minor - await fetch_reserved_minor(db, card):
        raise _build_amount_error(messages.BALANCE_RESERVED)


def _build_amount_error(message: Message) -> FieldError:
    return FieldError("amountMinor", message, ErrorCode.INSUFFICIENT_BALANCE)
