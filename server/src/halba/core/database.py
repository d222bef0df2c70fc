"""Database engines and sessions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import asyncpg
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from halba.core.settings import DatabaseSettings

POOL_SIZE = 20
POOL_TIMEOUT_SECONDS = 2
CONNECT_TIMEOUT_SECONDS = 2


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    # asyncpg parses the address itself, so libpq options such as `sslmode` work.
    connect = partial(asyncpg.connect, str(settings.database_url), timeout=CONNECT_TIMEOUT_SECONDS)
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> async_sessionmaker[AsyncSession]:
    return async_sessionmaker(engine, expire_on_commit=False)


def get_synchronous_url(settings: DatabaseSettings) -> URL:
    """Return the address for Alembic and Celery, which need a blocking driver."""
    return make_url(str(settings.database_url)).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def open_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Yield a session for one command or job, and commit it unless the block raises."""
    engine = create_engine(settings)
    try:
        async with create_session_factory(engine)() as db:
            yield db
            await db.commit()
    finally:
        await engine.dispose()
