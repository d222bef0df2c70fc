"""Who may see a card, and the checks that several card operations share."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.cards import messages
from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.models.card import Card, CardKind, CardStatus
from halba.models.user import User
from halba.venues.access import Staff, find_staff, get_venue_record


async def get_visible_card(
    db: AsyncSession, user: User, card_id: UUID, *, lock: bool = False
) -> tuple[Card, Staff | None]:
    """Return the card if `user` owns it or works at its venue, and their staff role if any."""
    statement = select(Card).where(Card.id == card_id)
    card = await db.scalar(statement.with_for_update(key_share=True) if lock else statement)
    if card is None:
        raise DomainError(ErrorCode.NOT_FOUND)
    staff = await find_staff(db, user, card.venue_id)
    if staff is None and card.owner_id != user.id:
        raise DomainError(ErrorCode.NOT_FOUND)
    return card, staff


async def lock_card(db: AsyncSession, staff: Staff, card_id: UUID) -> Card:
    return await get_venue_record(db, staff, Card, card_id, lock=True)


async def lock_card_pair(
    db: AsyncSession, staff: Staff, source_id: UUID, target_id: UUID
) -> tuple[Card, Card]:
    """Lock both cards in id order, so that opposite transfers cannot deadlock."""
    if source_id == target_id:
        raise FieldError("targetCardId", messages.SAME_CARD)
    cards = {
        card_id: await lock_card(db, staff, card_id) for card_id in sorted([source_id, target_id])
    }
    return cards[source_id], cards[target_id]


def check_is_active(card: Card) -> None:
    if card.status == CardStatus.BLOCKED:
        raise DomainError(ErrorCode.CARD_BLOCKED)


def check_is_physical(card: Card) -> None:
    if card.kind != CardKind.PHYSICAL:
        raise DomainError(ErrorCode.INVALID_STATE, messages.PHYSICAL_CARD_REQUIRED)
