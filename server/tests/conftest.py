"""Fixtures of every test: a migrated database, the application and a stopped clock."""

import os
import secrets
from datetime import UTC, datetime

import httpx
import pytest
import time_machine
from sqlalchemy import text

from dev.databases import create_database_if_missing, drop_database, replace_database_name
from halba.app import create_app
from halba.core.settings import Settings
from halba.migrations import upgrade_database
from halba.models.base import Base
from tests.support.bar import create_bar
from tests.support.factory import Factory
from tests.support.mailbox import run_mailbox

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/postgres")
# Friday, 20:00 in Europe/Bucharest.
START_TIME = datetime(2027, 1, 8, 18, tzinfo=UTC)


@pytest.fixture(scope="session")
def database_url():
    url = replace_database_name(SERVER_URL, f"halba_test_{secrets.token_hex(6)}")
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def smtp_server():
    with run_mailbox() as mailbox:
        yield mailbox


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.messages.clear()
    return smtp_server


@pytest.fixture(scope="session")
def settings(database_url, smtp_server, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key=secrets.token_hex(32),
        smtp_url=smtp_server.url,
        mail_from="Halba <halba@example.com>",
        upload_directory=tmp_path_factory.mktemp("uploads"),
    )


@pytest.fixture(scope="session")
async def running_app(settings):
    upgrade_database(settings)
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def clock():
    """Stopped at `START_TIME`. Move it with `clock.shift(timedelta)` or `clock.move_to(time)`."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
async def app(running_app, clock):
    """The application on an empty database."""
    async with running_app.state.engine.begin() as connection:
        # The ledger's trigger refuses DELETE, which is much faster than TRUNCATE on small tables.
        await connection.execute(text("TRUNCATE card_transactions"))
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    return running_app


@pytest.fixture
async def client(app):
    """An anonymous client."""
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://halba.test"
    ) as anonymous_client:
        yield anonymous_client


@pytest.fixture
def factory(app):
    return Factory(app)


@pytest.fixture
async def bar(factory):
    return await create_bar(factory)
