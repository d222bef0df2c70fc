"""Finding the card behind a credential that staff scan."""

import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from halba.card_tokens.redemption import redeem_token
from halba.cards import messages
from halba.cards.credentials import (
    Credential,
    IdentifierKind,
    build_is_identified_card,
    parse_credential,
)
from halba.core.errors import DomainError, ErrorCode
from halba.models.card import Card, CardKind
from halba.venues.access import Staff


async def identify_card(db: AsyncSession, staff: Staff, credential: Credential) -> UUID:
    """Return the card's id. Another venue's card is refused exactly like an unknown one."""
    identifier = parse_credential(credential)
    if identifier.kind == IdentifierKind.TOKEN:
        token = await redeem_token(db, identifier)
        token.card_id = await _ensure_virtual_card(db, staff.venue.id, token.user_id)
        return token.card_id

    card_id = await db.scalar(
        select(Card.id).where(build_is_identified_card(identifier), Card.venue_id == staff.venue.id)
    )
    if card_id is None:
        is_tag = identifier.kind == IdentifierKind.TAG_UID
        message = messages.UNKNOWN_TAG if is_tag else messages.UNKNOWN_CARD
        raise DomainError(ErrorCode.CARD_NOT_FOUND, message)
    return card_id


async def _ensure_virtual_card(db: AsyncSession, venue_id: UUID, owner_id: UUID) -> UUID:
    values = {"venue_id": venue_id, "owner_id": owner_id, "kind": CardKind.VIRTUAL}
    await db.execute(
        insert(Card)
        .values(number_last4=f"{secrets.randbelow(10_000):04}", **values)
        .on_conflict_do_nothing()
    )
    return (await db.scalars(select(Card.id).filter_by(**values))).one()
