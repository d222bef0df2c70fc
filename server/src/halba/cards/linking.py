"""Linking a physical card to an account, by the customer or by staff, and unlinking it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.card_tokens.redemption import redeem_token
from halba.cards import messages
from halba.cards.access import check_is_active, check_is_physical, lock_card
from halba.cards.audit import record_owner_action, record_staff_action
from halba.cards.credentials import (
    Credential,
    IdentifierKind,
    build_is_identified_card,
    parse_credential,
)
from halba.cards.listing import build_card_response
from halba.cards.ownership import assign_owner, has_verified_guest, release_card
from halba.cards.schemas import CardLinkPreview, CardResponse
from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.models.audit import AuditAction
from halba.models.card import Card, CardKind
from halba.models.ledger import CardTransaction
from halba.models.membership import Role
from halba.models.user import User
from halba.models.venue import Venue
from halba.rate_limits.service import RateLimit, count_attempt, discount_attempt
from halba.venues.access import Staff, find_staff

FAILED_LINK_LIMIT = RateLimit("failed_card_link", 10, timedelta(hours=1))


async def preview_link(db: AsyncSession, user: User, credential: Credential) -> CardLinkPreview:
    card, venue = await _attempt_link(db, user, credential)
    return CardLinkPreview.from_record(card, venue=venue)


async def link_own_card(db: AsyncSession, user: User, credential: Credential) -> CardResponse:
    card, venue = await _attempt_link(db, user, credential)
    await assign_owner(db, card, user.id)
    record_owner_action(db, user, AuditAction.CARD_LINKED, card)
    return build_card_response(card, venue)


async def link_customer(
    db: AsyncSession, staff: Staff, card_id: UUID, credential: Credential
) -> None:
    """Link the card to the user whose card token `credential` is."""
    identifier = parse_credential(credential)
    if identifier.kind != IdentifierKind.TOKEN:
        raise FieldError("credential", messages.CUSTOMER_CODE_REQUIRED)
    token = await redeem_token(db, identifier)
    card = await lock_card(db, staff, card_id)
    _check_is_linkable(card)
    if token.user_id == staff.user.id:
        await _check_not_credited_by(db, staff, card)
    token.card_id = card.id
    await assign_owner(db, card, token.user_id)
    record_staff_action(db, staff, AuditAction.CARD_LINKED, card)


async def unlink_card(db: AsyncSession, staff: Staff, card_id: UUID) -> None:
    """The balance stays on the card. A virtual card is refused: nobody could spend it after."""
    card = await lock_card(db, staff, card_id)
    if card.owner_id is None:
        return
    if card.kind == CardKind.VIRTUAL:
        raise DomainError(ErrorCode.INVALID_STATE, messages.VIRTUAL_CARD_STAYS_LINKED)
    record_staff_action(db, staff, AuditAction.CARD_UNLINKED, card)
    await release_card(db, card)


async def _attempt_link(db: AsyncSession, user: User, credential: Credential) -> tuple[Card, Venue]:
    """Return the locked card that `user` may link. A refusal counts against their rate limit."""
    await count_attempt(db, FAILED_LINK_LIMIT, str(user.id))
    try:
        card, venue = await _lock_linkable_card(db, user, credential)
    except DomainError:
        await db.commit()
        raise
    await discount_attempt(db, FAILED_LINK_LIMIT, str(user.id))
    return card, venue


async def _lock_linkable_card(
    db: AsyncSession, user: User, credential: Credential
) -> tuple[Card, Venue]:
    identifier = parse_credential(credential)
    if identifier.kind == IdentifierKind.TOKEN:
        raise DomainError(ErrorCode.CARD_NOT_FOUND, messages.PHYSICAL_CREDENTIAL_REQUIRED)
    result = await db.execute(
        select(Card, Venue)
        .join(Venue)
        .where(build_is_identified_card(identifier), Venue.closed_at.is_(None))
        .with_for_update(of=Card, key_share=True)
    )
    row = result.one_or_none()
    if row is None:
        raise DomainError(ErrorCode.CARD_NOT_FOUND)
    card, venue = row
    if card.owner_id == user.id:
        raise DomainError(ErrorCode.CARD_ALREADY_LINKED, messages.ALREADY_OWNED)
    _check_is_linkable(card)
    if await has_verified_guest(db, card):
        raise DomainError(ErrorCode.CARD_IN_USE, messages.STAFF_MUST_LINK)
    if staff := await find_staff(db, user, venue.id):
        await _check_not_credited_by(db, staff, card)
    return card, venue


def _check_is_linkable(card: Card) -> None:
    if card.kind == CardKind.SERVICE:
        raise DomainError(ErrorCode.INVALID_STATE, messages.SERVICE_CARD_NOT_LINKABLE)
    if card.owner_id is not None:
        raise DomainError(ErrorCode.CARD_ALREADY_LINKED)
    check_is_physical(card)
    check_is_active(card)


async def _check_not_credited_by(db: AsyncSession, staff: Staff, card: Card) -> None:
    """Stop an operator from crediting an unowned card and then linking it to themself."""
    if staff.role != Role.OPERATOR or card.balance_minor == 0:
        return
    # Every generation counts, because unlinking keeps the balance.
    has_credit = exists().where(
        CardTransaction.card_id == card.id,
        CardTransaction.by_user_id == staff.user.id,
        CardTransaction.amount_minor > 0,
    )
    if await db.scalar(select(has_credit)):
        raise DomainError(ErrorCode.FORBIDDEN, messages.CREDITED_BY_SELF)
