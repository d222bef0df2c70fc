"""Lookup of an account by its email address."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.localization import Language
from halba.models.user import User


async def get_or_create_user(db: AsyncSession, email: str, locale: Language) -> User:
    """Return the locked account of the normalised `email`. `locale` applies to a new one."""
    await db.execute(insert(User).values(email=email, locale=locale).on_conflict_do_nothing())
    users = await db.scalars(
        select(User).where(User.email == email).with_for_update(key_share=True)
    )
    return users.one()
