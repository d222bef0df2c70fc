from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.core.jobs import Job
from halba.core.settings import Settings
from halba.models.rate_limit import RateLimitCounter


async def purge_rate_limit_counters(db: AsyncSession, _settings: Settings) -> None:
    await db.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )


JOBS = [Job(purge_rate_limit_counters, timedelta(minutes=10))]
