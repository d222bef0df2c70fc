"""The means of the seed: the real API in this process, a movable clock, and people who call it."""

import random
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

import httpx
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from time_machine import Traveller

from dev.logins import LOGINS
from halba.accounts.users import get_or_create_user
from halba.auth.tokens import encode_token_pair
from halba.core.localization import Language
from halba.core.settings import Settings
from halba.core.text import build_search_key
from halba.models.auth import AuthSession

Json = dict[str, Any]


@dataclass
class Person:
    id: UUID
    email: str
    auth_session: AuthSession
    world: "World"

    async def request(self, method: str, path: str, **body: object) -> Json:
        """Call the API, and raise on a refusal."""
        access_token = encode_token_pair(self.world.settings, self.auth_session).access_token
        response = await self.world.api.request(
            method,
            path,
            json=body or None,
            headers={"Authorization": f"Bearer {access_token}", "Idempotency-Key": str(uuid4())},
        )
        if response.is_error:
            raise RuntimeError(f"{method} {path} was refused: {response.text}")
        result: Json = response.json()
        return result

    async def get(self, path: str) -> Json:
        return await self.request("GET", path)

    async def post(self, path: str, **body: object) -> Json:
        return await self.request("POST", path, **body)

    async def patch(self, path: str, **body: object) -> Json:
        return await self.request("PATCH", path, **body)

    async def issue_token(self) -> str:
        return str((await self.post("/me/card-token"))["token"])


@dataclass
class World:
    settings: Settings
    api: httpx.AsyncClient
    open_session: async_sessionmaker[AsyncSession]
    clock: Traveller
    random: random.Random
    # The real time at which the seed started. Its history ends there.
    end_time: datetime

    async def create_person(self, display_name: str) -> Person:
        """A test login's name gets that login's address. Any other name gets one made from it."""
        login_emails = {login.display_name: login.email for login in LOGINS.values()}
        own_email = f"{build_search_key(display_name).replace(' ', '.')}@example.com"
        email = login_emails.get(display_name, own_email)
        async with self.open_session.begin() as db:
            user = await get_or_create_user(db, email, Language.ENGLISH)
            user.display_name = display_name
            user.name_prompt_pending = False
            auth_session = AuthSession(user_id=user.id)
            db.add(auth_session)
        return Person(user.id, email, auth_session, self)
