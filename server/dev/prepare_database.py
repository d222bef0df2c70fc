"""Creates, migrates and seeds the development database. Refuses one that holds other data."""

import asyncio
import sys
from enum import Enum, auto

import psycopg
import typer
from psycopg import sql

from dev.databases import create_database_if_missing, drop_database
from dev.seed import seed_database
from halba.core.settings import Settings
from halba.migrations import upgrade_database


class DatabaseState(Enum):
    EMPTY = auto()
    PARTLY_SEEDED = auto()
    SEEDED = auto()
    FOREIGN = auto()


def prepare_database(reset: bool = False) -> None:
    """With `reset`, a database that this command prepared earlier is dropped first."""
    settings = Settings()
    database_url = str(settings.database_url)
    try:
        create_database_if_missing(database_url)
        state = get_database_state(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL, or set DATABASE_URL to a server that you can use ({cause}).")

    if state == DatabaseState.FOREIGN:
        sys.exit("DATABASE_URL holds data that the seed did not create. Set it to a new database.")
    if state == DatabaseState.SEEDED and not reset:
        upgrade_database(settings)
        return
    if state != DatabaseState.EMPTY:
        drop_database(database_url)
        create_database_if_missing(database_url)

    with psycopg.connect(database_url, autocommit=True) as connection:
        # The marker is outside the public schema, where Alembic would see it.
        connection.execute("CREATE SCHEMA dev CREATE TABLE seed (completed_at timestamptz)")
        upgrade_database(settings)
        print("Seeding the database...", flush=True)
        asyncio.run(seed_database(settings))
        connection.execute("INSERT INTO dev.seed VALUES (now())")


def get_database_state(database_url: str) -> DatabaseState:
    with psycopg.connect(database_url) as connection:
        tables = connection.execute(
            "SELECT schemaname, tablename FROM pg_tables"
            " WHERE schemaname NOT IN ('pg_catalog', 'information_schema')"
            " AND tablename <> 'alembic_version'"
        ).fetchall()
        filled_tables = [table for table in tables if _has_rows(connection, *table)]
    if ("dev", "seed") in filled_tables:
        return DatabaseState.SEEDED
    if ("dev", "seed") in tables:
        return DatabaseState.PARTLY_SEEDED
    return DatabaseState.FOREIGN if filled_tables else DatabaseState.EMPTY


def _has_rows(connection: psycopg.Connection, schema_name: str, table_name: str) -> bool:
    query = sql.SQL("SELECT 1 FROM {} LIMIT 1").format(sql.Identifier(schema_name, table_name))
    return connection.execute(query).fetchone() is not None


if __name__ == "__main__":
    typer.run(prepare_database)
