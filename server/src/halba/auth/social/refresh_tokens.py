"""Apple's refresh tokens, which are kept encrypted only so that erasure can revoke them."""

import hmac
from datetime import datetime

import structlog
from joserfc import jwe
from joserfc.errors import JoseError
from joserfc.jwk import OctKey
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.auth.social.oidc import revoke_refresh_token
from halba.auth.social.providers import build_provider_clients
from halba.core.clock import get_current_time
from halba.core.errors import DomainError
from halba.core.settings import Settings
from halba.models.user import SocialIdentity, TokenRevocation, User

logger = structlog.get_logger()


def encrypt_token(settings: Settings, token: str) -> bytes:
    return jwe.encrypt_compact(
        {"alg": "dir", "enc": "A256GCM"}, token, _derive_key(settings)
    ).encode()


async def delete_identities(db: AsyncSession, user: User, revocation_deadline: datetime) -> None:
    """Delete `user`'s identities and queue their tokens, so a provider outage delays no erasure."""
    identities = await db.execute(
        delete(SocialIdentity)
        .where(SocialIdentity.user_id == user.id)
        .returning(SocialIdentity.provider, SocialIdentity.encrypted_refresh_token)
    )
    db.add_all(
        TokenRevocation(
            provider=provider, encrypted_refresh_token=token, expires_at=revocation_deadline
        )
        for provider, token in identities
        if token is not None
    )


async def revoke_queued_tokens(db: AsyncSession, settings: Settings) -> None:
    """Try each queued token once. A failed one waits for the next run, until its deadline."""
    for revocation in (await db.scalars(select(TokenRevocation))).all():
        is_revoked = await _try_revocation(settings, revocation)
        if is_revoked or revocation.expires_at <= get_current_time():
            logger.info("token_revocation_finished", is_revoked=is_revoked)
            await db.execute(delete(TokenRevocation).where(TokenRevocation.id == revocation.id))
            await db.commit()


async def _try_revocation(settings: Settings, revocation: TokenRevocation) -> bool:
    client = build_provider_clients(settings).get(revocation.provider)
    if client is None:
        return False
    try:
        # Decryption fails after a change of `SECRET_KEY`.
        token = jwe.decrypt_compact(revocation.encrypted_refresh_token, _derive_key(settings))
        await revoke_refresh_token(client, (token.plaintext or b"").decode())
    except (DomainError, JoseError):
        return False
    return True


def _derive_key(settings: Settings) -> OctKey:
    secret_key = settings.secret_key.get_secret_value().encode()
    return OctKey.import_key(hmac.digest(secret_key, b"provider-refresh-token", "sha256"))
