"""Using up a card token, at a station or in a staff scan."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.cards.credentials import Identifier
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.models.card_token import CardToken


def check_token_usable(used_at: datetime | None, expires_at: datetime, now: datetime) -> None:
    if used_at is not None:
        raise DomainError(ErrorCode.TOKEN_USED)
    if expires_at <= now:
        raise DomainError(ErrorCode.TOKEN_EXPIRED)


async def redeem_token(db: AsyncSession, identifier: Identifier) -> CardToken:
    """Lock the token and mark it used. The caller sets its `card_id`.

    A refusal later in the transaction rolls this back. Lock a token before its user's virtual card.
    """
    token = await db.scalar(
        select(CardToken)
        .where(CardToken.token_hash == identifier.token_hash)
        .with_for_update(key_share=True)
    )
    # An unknown token is most likely one that has been purged.
    if token is None:
        raise DomainError(ErrorCode.TOKEN_EXPIRED)
    now = get_current_time()
    check_token_usable(token.used_at, token.expires_at, now)
    token.used_at = now
    return token
