"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Self

import jwt
from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    AnyUrl,
    Field,
    NameEmail,
    PostgresDsn,
    SecretStr,
    UrlConstraints,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

DISCOVERY_PATH = "/.well-known/openid-configuration"
# A social sign-in provider is off without its settings, and needs all of them to be on.
PROVIDER_SETTING_GROUPS = [
    ["google_client_id", "google_client_secret"],
    ["apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key"],
]


def _parse_es256_private_key(value: SecretStr) -> SecretStr:
    # Many environments can hold the PEM's line breaks only as `\n`.
    pem = value.get_secret_value().replace("\\n", "\n")
    try:
        jwt.encode({}, jwt.Key.load(pem, "ES256"), "ES256")
    # PyJWT loads a public key, and then raises AttributeError when it signs.
    except (jwt.PyJWTError, ValueError, AttributeError) as error:
        raise ValueError(
            "must be the content of a .p8 file (a P-256 private key in PEM)"
        ) from error
    return SecretStr(pem)


SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]
Es256PrivateKey = Annotated[SecretStr, AfterValidator(_parse_es256_private_key)]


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

    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    google_discovery_url: AnyHttpUrl = AnyHttpUrl(f"https://accounts.google.com{DISCOVERY_PATH}")

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: Es256PrivateKey | None = None
    apple_discovery_url: AnyHttpUrl = AnyHttpUrl(f"https://appleid.apple.com{DISCOVERY_PATH}")

    @model_validator(mode="after")
    def _require_complete_providers(self) -> Self:
        for group in PROVIDER_SETTING_GROUPS:
            present = [name.upper() for name in group if getattr(self, name)]
            missing = [name.upper() for name in [*group, "public_url"] if not getattr(self, name)]
            if present and missing:
                raise ValueError(f"{present[0]} also requires {', '.join(missing)}")
        return self
