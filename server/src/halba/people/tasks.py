from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.core.jobs import Job
from halba.core.settings import Settings
from halba.models.membership import Invitation

# How long an expired invitation stays listed, so that a manager can resend it.
EXPIRED_INVITATION_RETENTION = timedelta(days=7)


async def purge_expired_invitations(db: AsyncSession, _settings: Settings) -> None:
    cutoff_time = get_current_time() - EXPIRED_INVITATION_RETENTION
    await db.execute(delete(Invitation).where(Invitation.expires_at <= cutoff_time))


JOBS = [Job(purge_expired_invitations, timedelta(hours=1))]
