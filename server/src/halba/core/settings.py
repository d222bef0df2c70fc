"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated

from pydantic import AnyHttpUrl, AnyUrl, Field, NameEmail, PostgresDsn, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """All that the administrative commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    smtp_url: SmtpUrl
    mail_from: NameEmail
    upload_directory: Path
    broker_url: str | None = None
    public_url: AnyHttpUrl | None = None
