from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.card_tokens.schemas import (
    CardTokenResponse,
    CardTokenStatus,
    CardTokenStatusResponse,
    TokenAuthorisation,
    TokenPour,
    TokenRefusal,
)
from halba.cards.credentials import generate_token
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.hashing import hash_secret
from halba.models.card import Card
from halba.models.card_token import CardToken
from halba.models.pour import Pour, PourAuthorisation
from halba.models.product import Product
from halba.models.station import Tap
from halba.models.user import User
from halba.models.venue import Venue
from halba.rate_limits.service import RateLimit, count_attempt
from halba.venues.summary import VenueSummary

TOKEN_LIFETIME = timedelta(seconds=60)
ISSUE_LIMIT = RateLimit("card_token", max_attempt_count=30, window=timedelta(minutes=1))


async def issue_token(db: AsyncSession, user: User) -> CardTokenResponse:
    """Earlier tokens stay valid, because a reader may be scanning one."""
    await count_attempt(db, ISSUE_LIMIT, str(user.id))
    secret = generate_token()
    token = CardToken(
        user_id=user.id,
        token_hash=hash_secret(secret),
        expires_at=get_current_time() + TOKEN_LIFETIME,
    )
    db.add(token)
    await db.flush()
    return CardTokenResponse.from_record(
        token, token=secret, expires_in_seconds=int(TOKEN_LIFETIME.total_seconds())
    )


async def get_token_status(db: AsyncSession, user: User, token_id: UUID) -> CardTokenStatusResponse:
    token = await db.get(CardToken, token_id)
    if token is None or token.user_id != user.id:
        raise DomainError(ErrorCode.NOT_FOUND)
    now = get_current_time()
    if token.authorisation_id is not None:
        return await _fetch_pour_status(db, token, now)
    if token.used_at is not None:
        venue = await db.scalar(select(Venue).join(Card).where(Card.id == token.card_id))
        return CardTokenStatusResponse(
            id=token.id,
            status=CardTokenStatus.SCANNED,
            venue=VenueSummary.from_record(venue) if venue else None,
        )
    return CardTokenStatusResponse(
        id=token.id,
        status=CardTokenStatus.VALID if now < token.expires_at else CardTokenStatus.EXPIRED,
        refusal=_build_refusal(token),
    )


def _build_refusal(token: CardToken) -> TokenRefusal | None:
    if token.refusal_code is None or token.refused_at is None:
        return None
    return TokenRefusal(code=token.refusal_code, at=token.refused_at)


async def _fetch_pour_status(
    db: AsyncSession, token: CardToken, now: datetime
) -> CardTokenStatusResponse:
    result = await db.execute(
        select(PourAuthorisation, Venue, Product, Tap.number, Pour)
        .join(Venue, Venue.id == PourAuthorisation.venue_id)
        .join(Product, Product.id == PourAuthorisation.product_id)
        .join(Tap, Tap.id == PourAuthorisation.tap_id)
        .outerjoin(Pour, Pour.authorisation_id == PourAuthorisation.id)
        .where(PourAuthorisation.id == token.authorisation_id)
    )
    authorisation, venue, product, tap_number, pour = result.one()
    balance_minor = authorisation.closing_balance_minor
    return CardTokenStatusResponse(
        id=token.id,
        status=_get_pour_status(authorisation, pour, now),
        venue=VenueSummary.from_record(venue),
        authorisation=TokenAuthorisation.from_record(
            authorisation, product=product, tap_number=tap_number
        ),
        pour=TokenPour.from_record(pour, balance_minor=balance_minor) if pour else None,
    )


def _get_pour_status(
    authorisation: PourAuthorisation, pour: Pour | None, now: datetime
) -> CardTokenStatus:
    if authorisation.settled_at is not None:
        return CardTokenStatus.CANCELLED if pour is None else CardTokenStatus.SETTLED
    if authorisation.released_at is None and now < authorisation.expires_at:
        return CardTokenStatus.POURING
    return CardTokenStatus.UNREPORTED
