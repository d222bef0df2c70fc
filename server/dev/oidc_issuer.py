"""A local OpenID Connect issuer that stands in for Google and Apple. It signs in any address."""

import base64
import hashlib
import html
import json
import secrets
import time
from dataclasses import dataclass
from typing import Annotated, Literal
from urllib.parse import urlencode

from fastapi import FastAPI, Form, Query
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse, Response
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey
from pydantic import BaseModel

ID_TOKEN_LIFETIME_SECONDS = 600

PROMPT_PAGE = """<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Local identity provider</title>
<body style="font: 16px system-ui; max-width: 22rem; margin: 2rem auto; padding: 1rem">
<h1>Local identity provider</h1>
<p>Sign in to <b>{client_id}</b>. Only a Gmail address can create or join an account.</p>
<form method="post" style="display: grid; gap: 1rem">
  <label>Email <input name="email" type="email" value="mihai.ionescu@gmail.com"></label>
  <label>Name <input name="name" value="Mihai Ionescu"></label>
  <button name="decision" value="allow">Continue</button>
  <button name="decision" value="deny">Cancel</button>
</form>
"""


class AuthorizationRequest(BaseModel):
    client_id: str
    nonce: str
    state: str = ""
    redirect_uri: str | None = None
    code_challenge: str | None = None
    response_mode: Literal["query", "web_message"] = "query"


class PromptAnswer(BaseModel):
    decision: Literal["allow", "deny"]
    email: str = ""
    name: str = ""


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code"]
    code: str
    client_id: str
    client_secret: str
    redirect_uri: str | None = None
    code_verifier: str | None = None


@dataclass(frozen=True)
class Grant:
    request: AuthorizationRequest
    claims: dict[str, object]


class OidcIssuer:
    def __init__(self, url: str) -> None:
        self.url = url
        self.grants: dict[str, Grant] = {}
        self.client_secrets: list[str] = []
        self.refresh_tokens: set[str] = set()
        self.rotate_key()

    def rotate_key(self) -> None:
        self.signing_key = RSAKey.generate_key(2048, auto_kid=True)
        self.key_set = KeySet([self.signing_key])

    def issue_code(self, request: AuthorizationRequest, claims: dict[str, object]) -> str:
        """Return a single-use code for an ID token. `claims` override the standard ones."""
        code = secrets.token_urlsafe()
        self.grants[code] = Grant(request, claims)
        return code

    def exchange_code(self, request: TokenRequest) -> dict[str, str] | None:
        self.client_secrets.append(request.client_secret)
        grant = self.grants.pop(request.code, None)
        challenge = request.code_verifier and _compute_code_challenge(request.code_verifier)
        if (
            grant is None
            or grant.request.client_id != request.client_id
            or grant.request.redirect_uri != request.redirect_uri
            or grant.request.code_challenge != challenge
        ):
            return None
        refresh_token = secrets.token_urlsafe()
        self.refresh_tokens.add(refresh_token)
        return {
            "token_type": "Bearer",
            "access_token": secrets.token_urlsafe(),
            "refresh_token": refresh_token,
            "id_token": self._sign_id_token(grant),
        }

    def _sign_id_token(self, grant: Grant) -> str:
        now = int(time.time())
        claims = {
            "iss": self.url,
            "aud": grant.request.client_id,
            "nonce": grant.request.nonce,
            "iat": now,
            "exp": now + ID_TOKEN_LIFETIME_SECONDS,
            **grant.claims,
        }
        return jwt.encode({"alg": "RS256", "kid": self.signing_key.kid}, claims, self.signing_key)


def create_oidc_issuer(issuer_url: str) -> FastAPI:
    """Build the application that is served at `issuer_url`. Its `state.issuer` holds the data."""
    app = FastAPI(openapi_url=None)
    issuer = app.state.issuer = OidcIssuer(issuer_url)

    @app.get("/.well-known/openid-configuration")
    async def get_metadata() -> dict[str, str]:
        return {
            "issuer": issuer.url,
            "authorization_endpoint": f"{issuer_url}/authorize",
            "token_endpoint": f"{issuer_url}/token",
            "revocation_endpoint": f"{issuer_url}/revoke",
            "jwks_uri": f"{issuer_url}/keys",
        }

    @app.get("/keys")
    async def get_keys() -> Response:
        return JSONResponse(issuer.key_set.as_dict(private=False))

    @app.get("/authorize")
    async def show_prompt(request: Annotated[AuthorizationRequest, Query()]) -> Response:
        return HTMLResponse(PROMPT_PAGE.format(client_id=html.escape(request.client_id)))

    @app.post("/authorize")
    async def answer_prompt(
        request: Annotated[AuthorizationRequest, Query()], answer: Annotated[PromptAnswer, Form()]
    ) -> Response:
        if answer.decision == "deny":
            return _build_authorization_response(request, error="access_denied")
        claims = {
            "sub": answer.email,
            "email": answer.email,
            "email_verified": True,
            "name": answer.name,
        }
        return _build_authorization_response(request, code=issuer.issue_code(request, claims))

    @app.post("/token")
    async def exchange_code(request: Annotated[TokenRequest, Form()]) -> Response:
        tokens = issuer.exchange_code(request)
        return JSONResponse(tokens) if tokens else JSONResponse({"error": "invalid_grant"}, 400)

    @app.post("/revoke")
    async def revoke_token(token: Annotated[str, Form()]) -> None:
        issuer.refresh_tokens.discard(token)

    return app


def _build_authorization_response(request: AuthorizationRequest, **result: str) -> Response:
    parameters = {**result, "state": request.state}
    if request.response_mode == "query":
        return RedirectResponse(f"{request.redirect_uri}?{urlencode(parameters)}", 303)
    # The browser preview cannot follow the server's redirect to the app's URL scheme.
    message = json.dumps(parameters).replace("<", "\\u003c")
    return HTMLResponse(f"<script>window.opener.postMessage({message}, '*')</script>")


def _compute_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).rstrip(b"=").decode()
