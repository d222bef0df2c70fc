from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.core.jobs import Job
from halba.core.settings import Settings
from halba.models.pour_session import PourSession
from halba.sessions.closing import build_closing_statement
from halba.sessions.status import build_is_idle


async def close_idle_sessions(db: AsyncSession, _settings: Settings) -> None:
    """Skip locked sessions: waiting for one while holding others could deadlock."""
    now = get_current_time()
    idle_session_ids = (
        select(PourSession.id)
        .where(build_is_idle(now))
        .with_for_update(key_share=True, skip_locked=True)
    )
    await db.execute(build_closing_statement(now, PourSession.id.in_(idle_session_ids)))


JOBS = [Job(close_idle_sessions, timedelta(minutes=1))]
