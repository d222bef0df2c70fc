from fastapi import APIRouter

from halba.auth import auth_sessions, email_codes
from halba.auth.dependencies import AuthSessionId, ClientIpAddress
from halba.auth.schemas import (
    EmailCodeRequest,
    EmailCodeVerification,
    RefreshRequest,
    SignInResult,
    TokenPair,
)
from halba.core.http.dependencies import AppSettings, Database, RequestLanguage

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


@router.post("/auth/refresh")
async def refresh_tokens(db: Database, settings: AppSettings, body: RefreshRequest) -> TokenPair:
    return await auth_sessions.refresh_auth_session(db, settings, body.refresh_token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(db: Database, auth_session_id: AuthSessionId) -> None:
    await auth_sessions.end_auth_session(db, auth_session_id)
