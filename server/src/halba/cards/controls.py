"""Blocking a card, unblocking it, and releasing its reservations."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from halba.cards import messages
from halba.cards.access import get_visible_card, lock_card
from halba.cards.audit import record_owner_action, record_staff_action
from halba.cards.ownership import release_reservations
from halba.core.errors import DomainError, ErrorCode
from halba.models.audit import AuditAction
from halba.models.card import CardKind, CardStatus
from halba.models.user import User
from halba.venues.access import Staff


async def block_card(db: AsyncSession, user: User, card_id: UUID) -> None:
    card, staff = await get_visible_card(db, user, card_id, lock=True)
    if card.status == CardStatus.BLOCKED:
        return
    card.status = CardStatus.BLOCKED
    if staff is None:
        record_owner_action(db, user, AuditAction.CARD_BLOCKED, card)
    else:
        record_staff_action(db, staff, AuditAction.CARD_BLOCKED, card)


async def unblock_card(db: AsyncSession, staff: Staff, card_id: UUID) -> None:
    card = await lock_card(db, staff, card_id)
    if card.status == CardStatus.ACTIVE:
        return
    if card.kind == CardKind.VIRTUAL and card.owner_id is None:
        raise DomainError(ErrorCode.INVALID_STATE, messages.VIRTUAL_CARD_HAS_NO_ACCOUNT)
    card.status = CardStatus.ACTIVE
    record_staff_action(db, staff, AuditAction.CARD_UNBLOCKED, card)


async def release_card_reservations(db: AsyncSession, staff: Staff, card_id: UUID) -> None:
    card = await lock_card(db, staff, card_id)
    if await release_reservations(db, card) > 0:
        record_staff_action(db, staff, AuditAction.RESERVATIONS_RELEASED, card)
