"""This server's client registration with each configured provider."""

from dataclasses import dataclass, field
from datetime import timedelta

import jwt
from pydantic import SecretStr

from halba.core.clock import get_current_time
from halba.core.settings import Settings
from halba.models.user import SocialProvider

CALLBACK_PATH = "/auth/social/callback"
APPLE_CLIENT_SECRET_AUDIENCE = "https://appleid.apple.com"
APPLE_CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class ProviderClient:
    provider: SocialProvider
    discovery_url: str
    redirect_uri: str
    client_id: str
    client_secret: str = field(repr=False)


def build_provider_clients(settings: Settings) -> dict[SocialProvider, ProviderClient]:
    redirect_uri = str(settings.public_url).rstrip("/") + CALLBACK_PATH
    clients = {}
    if settings.apple_client_id and settings.apple_private_key:
        clients[SocialProvider.APPLE] = ProviderClient(
            provider=SocialProvider.APPLE,
            discovery_url=str(settings.apple_discovery_url),
            redirect_uri=redirect_uri,
            client_id=settings.apple_client_id,
            client_secret=_sign_apple_client_secret(settings, settings.apple_private_key),
        )
    if settings.google_client_id and settings.google_client_secret:
        clients[SocialProvider.GOOGLE] = ProviderClient(
            provider=SocialProvider.GOOGLE,
            discovery_url=str(settings.google_discovery_url),
            redirect_uri=redirect_uri,
            client_id=settings.google_client_id,
            client_secret=settings.google_client_secret.get_secret_value(),
        )
    return clients


def _sign_apple_client_secret(settings: Settings, private_key: SecretStr) -> str:
    now = get_current_time()
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": APPLE_CLIENT_SECRET_AUDIENCE,
        "iat": now,
        "exp": now + APPLE_CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(private_key.get_secret_value(), "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": settings.apple_key_id})
