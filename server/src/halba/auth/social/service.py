"""Sign-in with Google or Apple."""

import asyncio
from contextlib import suppress
from datetime import timedelta

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from halba.accounts.users import build_is_deletion_final, get_or_create_user
from halba.auth.auth_sessions import start_auth_session
from halba.auth.schemas import SignInProvider, SignInProviders, SignInResult, SocialSignInRequest
from halba.auth.social import oidc
from halba.auth.social.id_tokens import IdentityClaims
from halba.auth.social.providers import ProviderClient, build_provider_clients
from halba.auth.social.refresh_tokens import encrypt_token
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Language
from halba.core.schemas import OptionalName
from halba.core.settings import Settings
from halba.models.user import SocialIdentity, SocialProvider, User
from halba.rate_limits.service import RateLimit, count_attempt

EXCHANGES_PER_IP_ADDRESS = RateLimit("social_sign_ins_per_ip_address", 1000, timedelta(hours=1))
DISPLAY_NAME_ADAPTER = TypeAdapter[str](OptionalName)


async def list_providers(settings: Settings) -> SignInProviders:
    """List the configured providers, without any whose discovery document is unreachable."""
    clients = build_provider_clients(settings).values()
    providers = await asyncio.gather(*(_describe_provider(client) for client in clients))
    return SignInProviders(items=[provider for provider in providers if provider])


async def sign_in_with_provider(
    db: AsyncSession,
    settings: Settings,
    request: SocialSignInRequest,
    *,
    ip_address: str,
    language: Language,
) -> SignInResult:
    client = build_provider_clients(settings).get(request.provider)
    if client is None:
        raise DomainError(ErrorCode.SOCIAL_SIGN_IN_FAILED)
    await count_attempt(db, EXCHANGES_PER_IP_ADDRESS, ip_address)
    # Releases the counter's row lock and the connection for the duration of the exchange.
    await db.commit()

    sign_in = await oidc.exchange_code(client, request)
    user = await _resolve_user(db, request.provider, sign_in.claims, language)
    await _store_identity(db, settings, user, request.provider, sign_in)
    _suggest_display_name(user, request.display_name or sign_in.claims.name)
    return await start_auth_session(db, settings, user)


async def _describe_provider(client: ProviderClient) -> SignInProvider | None:
    try:
        authorization_endpoint = await oidc.fetch_authorization_endpoint(client)
    except DomainError:
        return None
    return SignInProvider.from_record(client, authorization_endpoint=authorization_endpoint)


async def _resolve_user(
    db: AsyncSession, provider: SocialProvider, claims: IdentityClaims, language: Language
) -> User:
    """Return the locked account of a known identity, or else that of its email address."""
    user = await db.scalar(
        select(User)
        .join(SocialIdentity)
        .where(
            SocialIdentity.provider == provider,
            SocialIdentity.subject == claims.subject,
            ~build_is_deletion_final(),
        )
        .with_for_update(key_share=True, of=User)
    )
    if user is not None:
        return user
    email = claims.get_authoritative_email(provider)
    if email is None:
        raise DomainError(ErrorCode.EMAIL_SIGN_IN_REQUIRED)
    return await get_or_create_user(db, email, language)


async def _store_identity(
    db: AsyncSession,
    settings: Settings,
    user: User,
    provider: SocialProvider,
    sign_in: oidc.VerifiedSignIn,
) -> None:
    token = sign_in.refresh_token if provider == SocialProvider.APPLE else None
    statement = insert(SocialIdentity).values(
        provider=provider,
        subject=sign_in.claims.subject,
        user_id=user.id,
        encrypted_refresh_token=encrypt_token(settings, token) if token else None,
    )
    newest_token = func.coalesce(
        statement.excluded.encrypted_refresh_token, SocialIdentity.encrypted_refresh_token
    )
    await db.execute(
        statement.on_conflict_do_update(
            index_elements=[SocialIdentity.provider, SocialIdentity.subject],
            set_={"user_id": user.id, "encrypted_refresh_token": newest_token},
        )
    )


def _suggest_display_name(user: User, name: str | None) -> None:
    """Fill in the name prompt. An invalid `name` is dropped, and never fails the sign-in."""
    if user.name_prompt_pending and name:
        with suppress(ValidationError):
            user.display_name = DISPLAY_NAME_ADAPTER.validate_python(name)
