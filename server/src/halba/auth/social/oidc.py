"""Requests to an OpenID Connect provider."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cache

import httpx
import structlog
from joserfc.errors import JoseError
from joserfc.jwk import KeySet
from pydantic import BaseModel

from halba.auth.schemas import SocialSignInRequest
from halba.auth.social.id_tokens import IdentityClaims, verify_id_token
from halba.auth.social.providers import ProviderClient
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Message
from halba.models.user import SocialProvider

# For all requests of one operation together.
TIMEOUT_SECONDS = 4.5
METADATA_LIFETIME = timedelta(hours=1)

PROVIDER_UNAVAILABLE = Message(
    en="We can't reach {provider} right now. Try again, or use your email.",
    ro="Nu putem contacta {provider} acum. Încearcă din nou sau folosește e-mailul.",
)

logger = structlog.get_logger()


class ProviderMetadata(BaseModel):
    issuer: str
    authorization_endpoint: str
    token_endpoint: str
    jwks_uri: str
    revocation_endpoint: str


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str | None = None


@dataclass(frozen=True)
class VerifiedSignIn:
    claims: IdentityClaims
    refresh_token: str | None = field(repr=False)


# Discovery URL to metadata and its expiry.
_metadata_cache: dict[str, tuple[ProviderMetadata, datetime]] = {}
# Loading the certificates blocks the event loop, so it happens once.
_get_ssl_context = cache(httpx.create_ssl_context)


async def fetch_authorization_endpoint(client: ProviderClient) -> str:
    async with _connect(client) as (_, metadata):
        return metadata.authorization_endpoint


async def exchange_code(client: ProviderClient, request: SocialSignInRequest) -> VerifiedSignIn:
    form = {**_build_credentials(client), "grant_type": "authorization_code", "code": request.code}
    # Apple's native prompt has no redirect.
    if client.provider != SocialProvider.APPLE:
        form["redirect_uri"] = client.redirect_uri
    if request.code_verifier:
        form["code_verifier"] = request.code_verifier

    async with _connect(client) as (http, metadata):
        response = await http.post(metadata.token_endpoint, data=form)
        if response.status_code in (httpx.codes.BAD_REQUEST, httpx.codes.UNAUTHORIZED):
            raise _build_refusal(client, response.json().get("error"))
        tokens = TokenResponse.model_validate_json(response.raise_for_status().content)
        # Fetched for each valid code, so a rotated key takes effect at once.
        key_set = KeySet.import_key_set(
            (await http.get(metadata.jwks_uri)).raise_for_status().json()
        )

    try:
        claims = verify_id_token(
            tokens.id_token,
            key_set,
            issuer=metadata.issuer,
            client_id=client.client_id,
            nonce=request.nonce,
        )
    except (JoseError, ValueError) as error:
        raise _build_refusal(client, type(error).__name__) from error
    return VerifiedSignIn(claims, tokens.refresh_token)


async def revoke_refresh_token(client: ProviderClient, refresh_token: str) -> None:
    form = {
        **_build_credentials(client),
        "token": refresh_token,
        "token_type_hint": "refresh_token",
    }
    async with _connect(client) as (http, metadata):
        (await http.post(metadata.revocation_endpoint, data=form)).raise_for_status()


@asynccontextmanager
async def _connect(
    client: ProviderClient,
) -> AsyncIterator[tuple[httpx.AsyncClient, ProviderMetadata]]:
    """Turn a slow, failed or malformed response inside the block into `service_unavailable`."""
    try:
        async with (
            asyncio.timeout(TIMEOUT_SECONDS),
            httpx.AsyncClient(verify=_get_ssl_context()) as http,
        ):
            yield http, await _fetch_metadata(http, client.discovery_url)
    except (httpx.HTTPError, TimeoutError, JoseError, KeyError, ValueError) as error:
        logger.error("provider_failed", provider=client.provider, error_type=type(error).__name__)
        message = PROVIDER_UNAVAILABLE.format(provider=client.provider.title())
        raise DomainError(ErrorCode.SERVICE_UNAVAILABLE, message) from error


async def _fetch_metadata(http: httpx.AsyncClient, discovery_url: str) -> ProviderMetadata:
    now = get_current_time()
    metadata, expires_at = _metadata_cache.get(discovery_url, (None, now))
    if metadata is None or expires_at <= now:
        response = await http.get(discovery_url, follow_redirects=True)
        metadata = ProviderMetadata.model_validate_json(response.raise_for_status().content)
        _metadata_cache[discovery_url] = (metadata, now + METADATA_LIFETIME)
    return metadata


def _build_credentials(client: ProviderClient) -> dict[str, str]:
    return {"client_id": client.client_id, "client_secret": client.client_secret}


def _build_refusal(client: ProviderClient, cause: str | None) -> DomainError:
    logger.warning("social_sign_in_refused", provider=client.provider, cause=cause)
    return DomainError(ErrorCode.SOCIAL_SIGN_IN_FAILED)
