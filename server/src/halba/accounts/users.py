"""Lookup of an account by its email address."""

from datetime import timedelta

from sqlalchemy import ColumnElement, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.core.localization import Language
from halba.models.user import User

# How long after a deletion request a sign-in still cancels it.
DELETION_GRACE_PERIOD = timedelta(days=14)


def build_is_deletion_final() -> ColumnElement[bool]:
    """True for an account past its grace period, whether or not the worker has erased it yet."""
    return (User.deletion_requested_at <= get_current_time() - DELETION_GRACE_PERIOD).is_(True)


async def get_or_create_user(db: AsyncSession, email: str, locale: Language) -> User:
    """Return the locked account of the normalised `email`. `locale` applies to a new one.

    An account whose deletion is final loses its address, and a new account gets it.
    """
    await db.execute(
        update(User).where(User.email == email, build_is_deletion_final()).values(email=None)
    )
    # The no-op update locks and returns an existing row, which DO NOTHING would not.
    users = await db.scalars(
        insert(User)
        .values(email=email, locale=locale)
        .on_conflict_do_update(index_elements=[User.email], set_={"locale": User.locale})
        .returning(User)
    )
    return users.one()
