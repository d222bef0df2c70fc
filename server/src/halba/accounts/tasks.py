from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.accounts.deletion import erase_account
from halba.accounts.users import build_is_deletion_final
from halba.core.jobs import Job
from halba.core.logging import log_exception
from halba.core.settings import Settings
from halba.models.user import User


async def erase_deleted_accounts(db: AsyncSession, settings: Settings) -> None:
    """Erase each due account in its own transaction, so that one failure holds up no other."""
    is_due = build_is_deletion_final() & User.erased_at.is_(None)
    for user_id in (await db.scalars(select(User.id).where(is_due).order_by(User.id))).all():
        try:
            user = await db.scalar(
                select(User).where(User.id == user_id, is_due).with_for_update(key_share=True)
            )
            if user is not None:
                await erase_account(db, settings, user)
            await db.commit()
        except Exception as error:
            await db.rollback()
            log_exception("account_erasure_failed", error)


JOBS = [Job(erase_deleted_accounts, timedelta(hours=1))]
