"""A physical card leaves its holder: it is replaced after a loss, or returned at the bar."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import Change
from halba.cards import messages
from halba.cards.access import check_is_active, check_is_physical, lock_card, lock_card_pair
from halba.cards.audit import record_staff_action
from halba.cards.balance import check_can_credit, fetch_reserved_minor, get_paid_minor
from halba.cards.ownership import has_verified_guest, move_holder_records, release_card
from halba.cards.postings import post_adjustment, post_refund, post_transfer
from halba.cards.schemas import CardReplaceRequest, CardReturnRequest
from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.models.audit import AuditAction
from halba.models.card import Card, CardStatus
from halba.venues.access import Staff


async def replace_card(
    db: AsyncSession, staff: Staff, card_id: UUID, body: CardReplaceRequest
) -> None:
    """Block the card, and move its balance, owner and records to an unused one."""
    old_card, new_card = await lock_card_pair(db, staff, card_id, body.target_card_id)
    check_is_physical(old_card)
    check_is_physical(new_card)
    await _check_nothing_is_reserved(db, old_card)
    if new_card.owner_id or new_card.balance_minor or await has_verified_guest(db, new_card):
        raise FieldError("targetCardId", messages.REPLACEMENT_IN_USE, ErrorCode.INVALID_STATE)

    # An earlier guest may have spent the new card's balance and left without returning it.
    await release_card(db, new_card)
    new_card.owner_id = old_card.owner_id
    check_can_credit(staff, new_card)
    await post_transfer(db, staff, old_card, new_card, old_card.balance_minor)
    await move_holder_records(db, old_card, new_card)

    number_change = Change("number_last4", old_card.number_last4, new_card.number_last4)
    record_staff_action(db, staff, AuditAction.CARD_REPLACED, old_card, number_change)
    await release_card(db, old_card)
    old_card.status = CardStatus.BLOCKED


async def return_card(
    db: AsyncSession, staff: Staff, card_id: UUID, body: CardReturnRequest
) -> None:
    """Refund the paid balance, write off the rest, and reset the card for the next guest."""
    card = await lock_card(db, staff, card_id)
    check_is_physical(card)
    check_is_active(card)
    await _check_nothing_is_reserved(db, card)
    if get_paid_minor(card) != body.expected_refund_minor:
        raise DomainError(ErrorCode.INVALID_STATE, messages.REFUND_CHANGED)

    await post_refund(db, staff, card, body.expected_refund_minor, body.payment_method)
    reason = messages.WRITE_OFF_REASON.translate(staff.user.locale)
    await post_adjustment(db, staff, card, -card.complimentary_minor, reason)
    record_staff_action(db, staff, AuditAction.CARD_RETURNED, card)
    await release_card(db, card)


async def _check_nothing_is_reserved(db: AsyncSession, card: Card) -> None:
    if await fetch_reserved_minor(db, card) > 0:
        raise DomainError(ErrorCode.CARD_IN_USE, messages.BALANCE_RESERVED)
