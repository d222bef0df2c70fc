"""Encoding and decoding of access and refresh tokens."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from halba.auth.schemas import TokenPair
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.settings import Settings
from halba.models.auth import AuthSession

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenKind:
    audience: str
    lifetime: timedelta


ACCESS_TOKEN = TokenKind("halba:access", timedelta(minutes=15))
REFRESH_TOKEN = TokenKind("halba:refresh", timedelta(days=90))


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: UUID
    refresh_count: int


def encode_token_pair(settings: Settings, auth_session: AuthSession) -> TokenPair:
    return TokenPair(
        access_token=_encode_token(settings, ACCESS_TOKEN, auth_session),
        refresh_token=_encode_token(settings, REFRESH_TOKEN, auth_session),
    )


def decode_token(settings: Settings, kind: TokenKind, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(token, _load_key(settings), [ALGORITHM], audience=kind.audience)
    except jwt.InvalidTokenError as error:
        raise DomainError(ErrorCode.UNAUTHENTICATED) from error
    return TokenClaims(UUID(claims["sid"]), claims["refresh_count"])


def _encode_token(settings: Settings, kind: TokenKind, auth_session: AuthSession) -> str:
    claims = {
        "aud": kind.audience,
        "exp": get_current_time() + kind.lifetime,
        "sid": str(auth_session.id),
        "refresh_count": auth_session.refresh_count,
    }
    return jwt.encode(claims, _load_key(settings), ALGORITHM)


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
