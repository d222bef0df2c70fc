from fastapi import APIRouter

from halba.auth import auth_sessions
from halba.auth.dependencies import AuthSessionId
from halba.auth.schemas import RefreshRequest, TokenPair
from halba.core.http.dependencies import AppSettings, Database

router = APIRouter(tags=["auth"])


@router.post("/auth/refresh")
async def refresh_tokens(db: Database, settings: AppSettings, body: RefreshRequest) -> TokenPair:
    return await auth_sessions.refresh_auth_session(db, settings, body.refresh_token)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(db: Database, auth_session_id: AuthSessionId) -> None:
    await auth_sessions.end_auth_session(db, auth_session_id)
