"""Alembic migrations."""

from alembic import command
from alembic.config import Config

from halba.core.settings import DatabaseSettings


def build_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "halba:migrations")
    return config


def upgrade_database(settings: DatabaseSettings, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(settings), revision)
