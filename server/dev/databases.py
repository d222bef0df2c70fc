"""Creating and dropping databases on a development PostgreSQL server."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        existing = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if existing.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("database_url must end with a database name")
    return name


def _connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(server_url, autocommit=True, connect_timeout=5)
