"""New physical and service cards, their tags, and the export of their numbers for printing."""

import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from stdnum import luhn

from halba.audit.recording import Change, record_audit_entry
from halba.cards import messages
from halba.cards.access import lock_card
from halba.cards.audit import record_staff_action
from halba.cards.schemas import (
    CardBatchResponse,
    CardIssueRequest,
    IssuedCard,
    IssuedCardBatch,
    ServiceCardIssueRequest,
)
from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.models.audit import AuditAction
from halba.models.card import Card, CardBatch, CardKind
from halba.models.membership import Membership
from halba.venues.access import Staff, get_venue_record

# The 15 digits before the check digit never start with 0, which other software would drop.
SMALLEST_PAYLOAD = 10**14


async def issue_cards(db: AsyncSession, staff: Staff, body: CardIssueRequest) -> IssuedCardBatch:
    if body.tag_uid is not None and body.card_count > 1:
        raise FieldError("tagUid", messages.TAG_NEEDS_SINGLE_CARD)
    batch, cards = await _create_batch(db, staff, body.card_count, kind=CardKind.PHYSICAL)
    if body.tag_uid is not None:
        await _store_tag(db, cards[0], body.tag_uid)
    return _build_issued_batch(batch, cards)


async def issue_service_card(
    db: AsyncSession, staff: Staff, body: ServiceCardIssueRequest
) -> IssuedCardBatch:
    membership = await get_venue_record(db, staff, Membership, body.membership_id, lock=True)
    batch, [card] = await _create_batch(
        db,
        staff,
        1,
        kind=CardKind.SERVICE,
        service_purpose=body.purpose,
        service_user_id=membership.user_id,
        service_membership_id=membership.id,
    )
    purpose = Change("service_purpose", None, body.purpose)
    record_staff_action(db, staff, AuditAction.SERVICE_CARD_ISSUED, card, purpose)
    return _build_issued_batch(batch, [card])


async def attach_tag(db: AsyncSession, staff: Staff, card_id: UUID, tag_uid: str) -> None:
    card = await lock_card(db, staff, card_id)
    if card.tag_uid == tag_uid:
        return
    if card.kind == CardKind.VIRTUAL:
        raise DomainError(ErrorCode.INVALID_STATE, messages.PHYSICAL_CARD_REQUIRED)
    if card.tag_uid is not None:
        raise DomainError(ErrorCode.INVALID_STATE, messages.CARD_HAS_TAG)
    await _store_tag(db, card, tag_uid)
    record_staff_action(db, staff, AuditAction.CARD_TAG_ATTACHED, card)


async def list_batches(
    db: AsyncSession, staff: Staff, page: PageRequest
) -> Page[CardBatchResponse]:
    first_card_last4 = (
        select(Card.number_last4)
        .where(Card.batch_id == CardBatch.id)
        .order_by(Card.id)
        .limit(1)
        .scalar_subquery()
    )
    return await fetch_page(
        db,
        select(CardBatch, first_card_last4).where(CardBatch.venue_id == staff.venue.id),
        page,
        sort_keys=[CardBatch.id],
        build_item=lambda batch, last4: CardBatchResponse.from_record(
            batch, first_card_last4=last4
        ),
    )


async def export_batch(db: AsyncSession, staff: Staff, batch_id: UUID) -> IssuedCardBatch:
    batch = await get_venue_record(db, staff, CardBatch, batch_id)
    cards = await db.scalars(select(Card).where(Card.batch_id == batch.id).order_by(Card.id))
    card_count = Change("card_count", None, batch.card_count)
    record_audit_entry(db, staff, AuditAction.CARDS_EXPORTED, changes=[card_count])
    return _build_issued_batch(batch, cards.all())


def _generate_card_number() -> str:
    payload = str(SMALLEST_PAYLOAD + secrets.randbelow(9 * SMALLEST_PAYLOAD))
    return f"{payload}{luhn.calc_check_digit(payload)}"


async def _create_batch(
    db: AsyncSession, staff: Staff, card_count: int, **card_values: object
) -> tuple[CardBatch, list[Card]]:
    batch = CardBatch(venue_id=staff.venue.id, card_count=card_count)
    db.add(batch)
    await db.flush()
    numbers = [_generate_card_number() for _ in range(card_count)]
    cards = [
        Card(
            venue_id=batch.venue_id,
            batch_id=batch.id,
            number=number,
            number_last4=number[-4:],
            **card_values,
        )
        for number in numbers
    ]
    db.add_all(cards)
    await db.flush()
    return batch, cards


async def _store_tag(db: AsyncSession, card: Card, tag_uid: str) -> None:
    card.tag_uid = tag_uid
    try:
        await db.flush()
    except IntegrityError as error:
        raise FieldError("tagUid", messages.TAG_IN_USE, ErrorCode.INVALID_STATE) from error


def _build_issued_batch(batch: CardBatch, cards: Sequence[Card]) -> IssuedCardBatch:
    return IssuedCardBatch(id=batch.id, items=[IssuedCard.from_record(card) for card in cards])
