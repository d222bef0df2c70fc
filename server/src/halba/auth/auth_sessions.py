"""The life cycle of a sign-in: start, authenticate, refresh, end."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.auth.schemas import SignInResult, TokenPair
from halba.auth.tokens import ACCESS_TOKEN, REFRESH_TOKEN, decode_token, encode_token_pair
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.settings import Settings
from halba.models.auth import AuthSession
from halba.models.user import User

# How long the previous refresh token still works, in case its response was lost.
REFRESH_GRACE_PERIOD = timedelta(seconds=60)


async def start_auth_session(db: AsyncSession, settings: Settings, user: User) -> SignInResult:
    """Sign the locked `user` in, which cancels a pending deletion of the account."""
    deletion_cancelled = user.deletion_requested_at is not None
    user.deletion_requested_at = None
    auth_session = AuthSession(user_id=user.id)
    db.add(auth_session)
    await db.flush()
    tokens = encode_token_pair(settings, auth_session)
    return SignInResult.from_record(tokens, deletion_cancelled=deletion_cancelled)


async def authenticate_user(db: AsyncSession, auth_session_id: UUID) -> User:
    user = await db.scalar(select(User).join(AuthSession).where(AuthSession.id == auth_session_id))
    if user is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED)
    return user


def read_auth_session_id(settings: Settings, access_token: str) -> UUID:
    return decode_token(settings, ACCESS_TOKEN, access_token).auth_session_id


async def refresh_auth_session(
    db: AsyncSession, settings: Settings, refresh_token: str
) -> TokenPair:
    """Rotate `refresh_token`. Reuse after the grace period revokes the sign-in."""
    claims = decode_token(settings, REFRESH_TOKEN, refresh_token)
    auth_session = await db.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED)

    now = get_current_time()
    is_previous_token = claims.refresh_count == auth_session.refresh_count - 1
    is_in_grace_period = now <= auth_session.refreshed_at + REFRESH_GRACE_PERIOD
    if claims.refresh_count == auth_session.refresh_count:
        auth_session.refresh_count += 1
        auth_session.refreshed_at = now
    elif not (is_previous_token and is_in_grace_period):
        await end_auth_session(db, auth_session.id)
        await db.commit()
        raise DomainError(ErrorCode.UNAUTHENTICATED)
    return encode_token_pair(settings, auth_session)


async def end_auth_session(db: AsyncSession, auth_session_id: UUID) -> None:
    await db.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
