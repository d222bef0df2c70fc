from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Query
from fastapi.responses import RedirectResponse

from halba.auth import auth_sessions, email_codes
from halba.auth.dependencies import AuthSessionId, ClientIpAddress
from halba.auth.schemas import (
    EmailCodeRequest,
    EmailCodeVerification,
    RefreshRequest,
    SignInProviders,
    SignInResult,
    SocialSignInRequest,
    TokenPair,
)
from halba.auth.social import service as social
from halba.auth.social.providers import CALLBACK_PATH
from halba.core.http.dependencies import AppSettings, Database, RequestLanguage

APP_CALLBACK_URL = "halba://auth/callback"
CallbackParameter = Annotated[str | None, Query(max_length=2048)]

router = APIRouter(tags=["auth"])


@router.post("/auth/email/request", status_code=204)
async def request_email_code(
    db: Database,
    settings: AppSettings,
    language: RequestLanguage,
    ip_address: ClientIpAddress,
    body: EmailCodeRequest,
) -> None:
    await email_codes.send_code(
        db, settings, email=body.email, ip_address=ip_address, language=language
    )


@router.post("/auth/email/verify")
async def verify_email_code(
    db: Database, settings: AppSettings, language: RequestLanguage, body: EmailCodeVerification
) -> SignInResult:
    return await email_codes.sign_in_with_code(
        db, settings, email=body.email, code=body.code, language=language
    )


@router.get("/auth/providers")
async def list_sign_in_providers(settings: AppSettings) -> SignInProviders:
    return await social.list_providers(settings)


@router.get(CALLBACK_PATH, status_code=302, response_class=RedirectResponse)
async def forward_social_callback(
    code: CallbackParameter = None, state: CallbackParameter = None, error: CallbackParameter = None
) -> str:
    """Hand the provider's answer to the app, because Google redirects only to HTTPS addresses."""
    parameters = {"code": code, "state": state, "error": error}
    query = urlencode({name: value for name, value in parameters.items() if value})
    return f"{APP_CALLBACK_URL}?{query}"


@router.post("/auth/social")
async def sign_in_with_provider(
    db: Database,
    settings: AppSettings,
    language: RequestLanguage,
    ip_address: ClientIpAddress,
    body: SocialSignInRequest,
) -> SignInResult:
    return await social.sign_in_with_provider(
        db, settings, body, ip_address=ip_address, language=language
    )


@router.post("/auth/refresh")
async def refresh_tokens(db: Database, settings: AppSettings, body: RefreshRequest) -> TokenPair:
    return await auth_sessions.refresh_auth_session(db, settings, body.refresh_token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(db: Database, auth_session_id: AuthSessionId) -> None:
    await auth_sessions.end_auth_session(db, auth_session_id)
