import asyncio
import re
import socket

import pytest
import uvicorn
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from joserfc.jwk import ECKey

from dev.oidc_issuer import AuthorizationRequest, create_oidc_issuer
from halba.auth.social import oidc
from halba.core.settings import DISCOVERY_PATH, Settings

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
def override_settings(app, settings):
    def override(**values):
        app.state.settings = Settings(**dict(app.state.settings) | values)

    yield override
    app.state.settings = settings


@pytest.fixture(scope="session")
async def issuer_app():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        issuer_app = create_oidc_issuer(f"http://127.0.0.1:{listener.getsockname()[1]}")
        server = uvicorn.Server(uvicorn.Config(issuer_app, log_config=None, lifespan="off"))
        serving = asyncio.create_task(server.serve([listener]))
        yield issuer_app
        server.should_exit = True
        await serving


@pytest.fixture
def apple_key():
    return ECKey.generate_key("P-256")


@pytest.fixture
def issuer(issuer_app, override_settings, apple_key, monkeypatch):
    """The local issuer, configured as both Google and Apple."""
    issuer = issuer_app.state.issuer
    issuer.refresh_tokens.clear()
    monkeypatch.setattr(oidc, "_metadata_cache", {})
    override_settings(
        public_url="https://api.example.com",
        google_client_id="google-client",
        google_client_secret="google-secret",
        google_discovery_url=issuer.url + DISCOVERY_PATH,
        apple_client_id="apple-client",
        apple_team_id="TEAM123456",
        apple_key_id="KEY1234567",
        apple_private_key=apple_key.as_pem(private=True).decode(),
        apple_discovery_url=issuer.url + DISCOVERY_PATH,
    )
    return issuer


@pytest.fixture
def authorize(issuer):
    """Return what the app posts after the provider's prompt. `claims` go into the ID token."""

    def build_credential(provider="google", **claims):
        request = AuthorizationRequest(client_id=f"{provider}-client", nonce="nonce")
        credential = {"provider": provider, "nonce": "nonce"}
        if provider == "google":
            credential["codeVerifier"] = "v" * 43
            request.code_challenge = create_s256_code_challenge(credential["codeVerifier"])
            request.redirect_uri = "https://api.example.com/auth/social/callback"
        defaults = {"sub": "subject-1", "email": "ana@gmail.com", "email_verified": True}
        return credential | {"code": issuer.issue_code(request, defaults | claims)}

    return build_credential


@pytest.fixture
def social_sign_in(client, authorize):
    async def sign_in(provider="google", **claims):
        return await client.post("/auth/social", json=authorize(provider, **claims))

    return sign_in
