"""Alembic's entry point, for `halba migrate` and for the `alembic` command."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from halba.core.database import get_synchronous_url
from halba.core.settings import DatabaseSettings
from halba.models.base import Base


def is_own_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL broker creates."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


settings = context.config.attributes.get("settings") or DatabaseSettings()
with create_engine(get_synchronous_url(settings), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_own_object)
    with context.begin_transaction():
        context.run_migrations()
