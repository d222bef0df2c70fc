"""The QR codes and NFC tags that the preview's fake scanner offers."""

from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import LOGIN_EMAILS
from halba.core.clock import get_current_time
from halba.core.hashing import hash_secret
from halba.core.schemas import Response
from halba.models.card import Card
from halba.models.card_token import CardToken
from halba.models.user import User
from halba.models.venue import Venue

MAX_CARD_COUNT = 20
MAX_TOKEN_COUNT = 200
# An expired token stays on offer for this long, so that its refusal can be tried too.
EXPIRED_TOKEN_RETENTION = timedelta(minutes=5)


class Code(Response):
    label: str
    type: Literal["qr", "nfc"]
    value: str


class CodeRegistry:
    """The database holds only the hashes of card tokens, so each preview reports its own here."""

    def __init__(self) -> None:
        self._tokens: list[str] = []

    def add_token(self, token: str) -> None:
        self._tokens = [*self._tokens[-MAX_TOKEN_COUNT:], token]

    async def list_codes(self, db: AsyncSession) -> list[Code]:
        return [*await self._list_token_codes(db, get_current_time()), *await _list_card_codes(db)]

    async def _list_token_codes(self, db: AsyncSession, now: datetime) -> list[Code]:
        tokens_by_hash = {hash_secret(token): token for token in self._tokens}
        rows = await db.execute(
            select(User, CardToken)
            .join(CardToken)
            .where(
                CardToken.token_hash.in_(tokens_by_hash),
                CardToken.used_at.is_(None),
                CardToken.expires_at > now - EXPIRED_TOKEN_RETENTION,
            )
            .order_by(CardToken.expires_at)
        )
        latest_tokens = {
            user.display_name or user.email: tokens_by_hash[token.token_hash]
            for user, token in rows
        }
        return [
            Code(label=f"{name} · phone", type="qr", value=token)
            for name, token in latest_tokens.items()
        ]


async def _list_card_codes(db: AsyncSession) -> list[Code]:
    """Return the newest printed cards that have no owner or belong to a test login."""
    rows = await db.execute(
        select(Card, Venue.name, User.display_name)
        .join(Venue)
        .outerjoin(User, User.id == Card.owner_id)
        .where(or_(Card.owner_id.is_(None), User.email.in_(LOGIN_EMAILS)))
        .where(Card.number.is_not(None))
        .order_by(Card.id.desc())
        .limit(MAX_CARD_COUNT)
    )
    codes = []
    for card, venue_name, owner_name in rows:
        label = f"{owner_name or card.kind.capitalize()} ·· {card.number_last4} · {venue_name}"
        codes.append(Code(label=label, type="qr", value=card.number or ""))
        if card.tag_uid:
            codes.append(Code(label=f"{label} · NFC", type="nfc", value=card.tag_uid))
    return codes
