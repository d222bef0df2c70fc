from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from halba.auth.social.refresh_tokens import revoke_queued_tokens
from halba.auth.tokens import REFRESH_TOKEN
from halba.core.clock import get_current_time
from halba.core.jobs import Job
from halba.core.settings import Settings
from halba.models.auth import AuthSession, SignInCode


async def purge_sign_in_codes(db: AsyncSession, _settings: Settings) -> None:
    await db.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))


async def purge_auth_sessions(db: AsyncSession, _settings: Settings) -> None:
    oldest_valid_refresh = get_current_time() - REFRESH_TOKEN.lifetime
    await db.execute(delete(AuthSession).where(AuthSession.refreshed_at < oldest_valid_refresh))


JOBS = [
    Job(purge_sign_in_codes, timedelta(minutes=10)),
    Job(purge_auth_sessions, timedelta(hours=1)),
    Job(revoke_queued_tokens, timedelta(hours=1)),
]
