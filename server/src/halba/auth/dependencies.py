"""The caller of a request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from halba.auth.auth_sessions import authenticate_user, read_auth_session_id
from halba.core.errors import DomainError, ErrorCode
from halba.core.http.dependencies import AppSettings, Database
from halba.models.user import User

_access_token_scheme = HTTPBearer(scheme_name="AccessToken", auto_error=False)


async def _get_auth_session_id(
    settings: AppSettings,
    header: Annotated[HTTPAuthorizationCredentials | None, Depends(_access_token_scheme)],
) -> UUID:
    if header is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED)
    return read_auth_session_id(settings, header.credentials)


AuthSessionId = Annotated[UUID, Depends(_get_auth_session_id)]


async def _get_current_user(db: Database, auth_session_id: AuthSessionId) -> User:
    return await authenticate_user(db, auth_session_id)


CurrentUser = Annotated[User, Depends(_get_current_user)]


async def _get_ip_address(request: Request) -> str:
    return request.client.host if request.client else ""


# Behind a trusted proxy, uvicorn takes it from `X-Forwarded-For`.
ClientIpAddress = Annotated[str, Depends(_get_ip_address)]
