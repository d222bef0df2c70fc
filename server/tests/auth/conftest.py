import re

import pytest

EMAIL = "ana@example.com"


class EmailSignIn:
    def __init__(self, client, mailbox):
        self.client = client
        self.mailbox = mailbox

    async def request(self, email=EMAIL, **options):
        return await self.client.post("/auth/email/request", json={"email": email}, **options)

    async def receive_code(self, email=EMAIL):
        (await self.request(email)).raise_for_status()
        return re.search(r"\d{6}", self.mailbox.messages[-1].get_content()).group()

    async def verify(self, code, email=EMAIL, **options):
        body = {"email": email, "code": code}
        return await self.client.post("/auth/email/verify", json=body, **options)

    async def complete(self, email=EMAIL, **options):
        """Sign in, and return the response's JSON."""
        response = await self.verify(await self.receive_code(email), email, **options)
        return response.raise_for_status().json()


@pytest.fixture
def email_sign_in(client, mailbox):
    return EmailSignIn(client, mailbox)


@pytest.fixture
def fetch_profile(client):
    async def fetch(tokens):
        return await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})

    return fetch


@pytest.fixture
def override_settings(app, monkeypatch):
    def override(**values):
        settings = app.state.settings
        monkeypatch.setattr(app.state, "settings", type(settings)(**dict(settings) | values))

    return override
