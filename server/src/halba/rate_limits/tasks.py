from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.core.jobs import Job
from halba.core.settings import Settings
from halba.models.rate_limit import RateLimitCounter


async def purge_rate_limit_counters(db: AsyncSession, _settings: Settings) -> None:
    # Waiting for a counter could deadlock with a request that locks two of them.
    expired_keys = (
        select(RateLimitCounter.key_hash)
        .where(RateLimitCounter.expires_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    await db.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash.in_(expired_keys)))


JOBS = [Job(purge_rate_limit_counters, timedelta(minutes=10))]
