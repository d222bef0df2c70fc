import secrets

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import MetaData, create_engine, select
from sqlalchemy.exc import DBAPIError

from dev.databases import create_database_if_missing, drop_database, replace_database_name
from halba.core.database import get_synchronous_url, open_transaction
from halba.core.settings import DatabaseSettings
from halba.migrations import build_alembic_config, upgrade_database
from halba.models.base import Base
from halba.models.ledger import CardTransaction
from halba.reports.ledger_check import find_discrepancies
from tests.api.records import create_records


@pytest.fixture
def empty_database(database_url):
    url = replace_database_name(database_url, f"halba_test_{secrets.token_hex(6)}")
    create_database_if_missing(url)
    yield DatabaseSettings(database_url=url)
    drop_database(url)


def reflect_tables(engine):
    metadata = MetaData()
    metadata.reflect(engine, only=lambda name, _: name != "alembic_version")
    return metadata.sorted_tables


def read_tables(settings, tables):
    with create_engine(get_synchronous_url(settings)).connect() as connection:
        return {
            table: connection.execute(select(table).order_by(*table.primary_key)).mappings().all()
            for table in tables
        }


def test_models_match_the_migrations(empty_database):
    upgrade_database(empty_database)

    with create_engine(get_synchronous_url(empty_database)).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


@pytest.fixture
async def rows_before_upgrade(empty_database, settings, factory, bar):
    """Populate `empty_database` at the first revision, and then upgrade it one by one."""
    await create_records(factory, bar)
    scripts = ScriptDirectory.from_config(build_alembic_config(empty_database))
    first_revision, *later_revisions = [s.revision for s in scripts.walk_revisions()][::-1]
    upgrade_database(empty_database, first_revision)
    engine = create_engine(get_synchronous_url(empty_database))
    rows_by_table = read_tables(settings, reflect_tables(engine))
    with engine.begin() as connection:
        for table, rows in rows_by_table.items():
            for row in rows:
                connection.execute(table.insert().values(row))
    for revision in later_revisions:
        upgrade_database(empty_database, revision)
    return rows_by_table


def test_populated_database_keeps_its_rows_through_every_migration(
    empty_database, rows_before_upgrade
):
    assert read_tables(empty_database, rows_before_upgrade) == rows_before_upgrade


@pytest.mark.usefixtures("rows_before_upgrade")
async def test_upgraded_database_has_the_totals_of_its_earlier_rows(empty_database):
    async with open_transaction(empty_database) as db:
        assert await find_discrepancies(db) == []


async def test_database_refuses_to_change_the_amount_of_a_ledger_row(factory, bar):
    [transaction] = await factory.fetch_all(CardTransaction)

    with pytest.raises(DBAPIError, match="append-only"):
        await factory.update(transaction, amount_minor=1)
