from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.core.jobs import Job
from halba.core.settings import Settings
from halba.models.card_token import CardToken

# The app still reads the status of an expired token while it waits for the pour's receipt.
RETENTION_PERIOD = timedelta(minutes=15)


async def purge_card_tokens(db: AsyncSession, _settings: Settings) -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    await db.execute(delete(CardToken).where(CardToken.expires_at <= cutoff))


JOBS = [Job(purge_card_tokens, timedelta(minutes=5))]
