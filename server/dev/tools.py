"""The development tools' server: inbox, test logins, scannable codes, simulator and OIDC issuer."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import httpx
from fastapi import FastAPI
from fastapi.responses import JSONResponse, PlainTextResponse
from pydantic_settings import BaseSettings
from sqlalchemy import delete
from starlette.middleware.cors import CORSMiddleware

from dev.codes import Code, CodeRegistry
from dev.inbox import Inbox, InboxMessage, run_inbox
from dev.oidc_issuer import create_oidc_issuer
from dev.simulator import SimulatedTap, list_simulated_taps, run_simulator
from dev.station_client import pour_at_tap
from halba.auth.schemas import TokenPair
from halba.core.database import create_engine, create_session_factory
from halba.core.schemas import Email, Request
from halba.core.settings import Settings
from halba.models.rate_limit import RateLimitCounter

POUR_ML_PER_SECOND = 100


class ToolSettings(BaseSettings):
    dev_api_url: str
    dev_tools_url: str


class SignInRequest(Request):
    email: Email


class TokenReport(Request):
    token: str


class PourRequest(Request):
    station_id: UUID
    tap_number: int
    code: str
    volume_ml: int


settings = Settings()
tool_settings = ToolSettings()
open_session = create_session_factory(create_engine(settings))
api = httpx.AsyncClient(base_url=tool_settings.dev_api_url, timeout=30)
inbox = Inbox()
code_registry = CodeRegistry()
# A new code invalidates the address's previous one, so sign-ins must not overlap.
sign_in_lock = asyncio.Lock()


@asynccontextmanager
async def run_services(_app: FastAPI) -> AsyncIterator[None]:
    with run_inbox(inbox, settings.smtp_url.port or 25):
        simulator = asyncio.create_task(run_simulator(api, open_session))
        yield
        simulator.cancel()


app = FastAPI(lifespan=run_services, docs=None)
app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
app.mount("/oidc", create_oidc_issuer(f"{tool_settings.dev_tools_url}/oidc"))


@app.get("/", response_class=PlainTextResponse)
async def show_inbox() -> str:
    pages = [f"To: {m.recipient}\nSubject: {m.subject}\n\n{m.body}" for m in inbox.list_messages()]
    return f"\n{'-' * 60}\n".join(pages) or "The inbox is empty."


@app.get("/messages")
async def list_messages(recipient: str) -> list[InboxMessage]:
    return inbox.list_messages(recipient)


@app.post("/sign-in")
async def sign_in(body: SignInRequest) -> TokenPair:
    """Run the real email flow, reading the code from the inbox."""
    async with sign_in_lock:
        # Switching between test logins would soon reach the hourly limit of codes.
        async with open_session.begin() as db:
            await db.execute(delete(RateLimitCounter))
        (await api.post("/auth/email/request", json={"email": body.email})).raise_for_status()
        code = re.findall(r"\d{6}", inbox.list_messages(body.email)[0].body)[0]
        response = await api.post("/auth/email/verify", json={"email": body.email, "code": code})
    return TokenPair.model_validate(response.raise_for_status().json())


@app.get("/codes")
async def list_codes() -> list[Code]:
    async with open_session() as db:
        return await code_registry.list_codes(db)


@app.post("/codes")
async def add_token(body: TokenReport) -> None:
    code_registry.add_token(body.token)


@app.get("/taps")
async def list_taps() -> list[SimulatedTap]:
    async with open_session() as db:
        return await list_simulated_taps(db)


@app.post("/pours")
async def simulate_pour(body: PourRequest) -> JSONResponse:
    response = await pour_at_tap(
        api, **body.model_dump(), duration_seconds=body.volume_ml / POUR_ML_PER_SECOND
    )
    return JSONResponse(response.json(), response.status_code)
