import asyncio
import socket
from urllib.parse import parse_qsl, urlsplit

import httpx
import pytest
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from halba.auth.social import oidc
from halba.models.user import SocialIdentity, User
from tests.support.ports import find_free_port


async def test_no_provider_is_listed_without_settings(client):
    assert (await client.get("/auth/providers")).json() == {"items": []}


async def test_configured_provider_is_listed_without_its_secret(client, issuer):
    response = await client.get("/auth/providers")

    assert response.json()["items"][1] == {
        "provider": "google",
        "clientId": "google-client",
        "authorizationEndpoint": f"{issuer.url}/authorize",
        "redirectUri": "https://api.example.com/auth/social/callback",
    }


async def test_unconfigured_provider_is_refused(client):
    body = {"provider": "google", "code": "code", "nonce": "nonce"}

    assert (await client.post("/auth/social", json=body)).json()["code"] == "social_sign_in_failed"


async def test_callback_forwards_only_code_state_and_error(client):
    query = {
        "code": "4/a&b\r\n",
        "state": "s",
        "scope": "email",
        "redirect_uri": "https://example.com",
    }

    response = await client.get("/auth/social/callback", params=query)

    assert response.status_code == 302
    assert response.headers["location"] == "halba://auth/callback?code=4%2Fa%26b%0D%0A&state=s"


async def test_cancelled_prompt_reaches_the_app_as_access_denied(client, issuer):
    [_, google] = (await client.get("/auth/providers")).json()["items"]
    query = {
        "client_id": google["clientId"],
        "redirect_uri": google["redirectUri"],
        "nonce": "n",
        "state": "s",
    }
    async with httpx.AsyncClient() as browser:
        answer = await browser.post(
            google["authorizationEndpoint"], params=query, data={"decision": "deny"}
        )

    response = await client.get(answer.headers["location"])

    app_query = dict(parse_qsl(urlsplit(response.headers["location"]).query))
    assert app_query == {"error": "access_denied", "state": "s"}


async def test_new_identity_creates_an_account_with_a_suggested_name(social_sign_in, fetch_profile):
    response = await social_sign_in(email="Ana@Gmail.com", name="Ana Pop")

    profile = (await fetch_profile(response.json())).json()
    expected = {"email": "ana@gmail.com", "displayName": "Ana Pop", "namePromptPending": True}
    assert profile.items() >= expected.items()


@pytest.mark.parametrize(
    ("name", "expected_name"), [(" Ana  Pop ", "Ana Pop"), ("a" * 61, ""), ("a\x00", "")]
)
async def test_apple_name_comes_from_the_app_and_never_fails_the_sign_in(
    client, authorize, fetch_profile, name, expected_name
):
    response = await client.post("/auth/social", json=authorize("apple") | {"displayName": name})

    assert (await fetch_profile(response.json())).json()["displayName"] == expected_name


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"email": "ana@gmail.com"}),
        ("google", {"email": "ana@example.com", "hd": "example.com"}),
        ("apple", {"email": "ana@example.com"}),
        ("apple", {"email": "ana@example.com", "email_verified": "true"}),
    ],
)
async def test_authoritative_provider_joins_the_account_unchanged(
    social_sign_in, fetch_profile, factory, provider, claims
):
    user = await factory.create_user(email=claims["email"], display_name="Ana")

    response = await social_sign_in(provider, name="Other Name", **claims)

    profile = (await fetch_profile(response.json())).json()
    assert (profile["id"], profile["displayName"]) == (str(user.id), "Ana")


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"email": "ana@example.com"}),
        ("google", {"email": "ana@notgmail.com"}),
        ("google", {"email": "ana@example.com", "hd": "example.com", "email_verified": False}),
        ("google", {"email_verified": False}),
        ("apple", {"email_verified": False}),
        ("apple", {"email_verified": "false"}),
        ("apple", {"email": None}),
    ],
)
async def test_unverified_email_requires_email_sign_in(social_sign_in, factory, provider, claims):
    response = await social_sign_in(provider, **claims)

    assert response.json()["code"] == "email_sign_in_required"
    assert await factory.count_rows(User) == 0


async def test_known_identity_keeps_its_account_when_its_email_changes(
    social_sign_in, fetch_profile
):
    await social_sign_in()

    response = await social_sign_in(email="new@example.com")

    assert (await fetch_profile(response.json())).json()["email"] == "ana@gmail.com"


async def test_equal_subjects_of_two_providers_are_different_identities(social_sign_in, factory):
    await social_sign_in("google", email="ana@gmail.com")
    await social_sign_in("apple", email="radu@example.com")

    assert await factory.count_rows(User) == 2


async def test_concurrent_first_sign_ins_create_one_account(social_sign_in, factory):
    responses = await asyncio.gather(*(social_sign_in() for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert await factory.count_rows(User) == 1


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"aud": "another-client"}, id="wrong audience"),
        pytest.param({"aud": ["google-client", "other"], "azp": "other"}, id="wrong party"),
        pytest.param({"iss": "https://example.com"}, id="wrong issuer"),
        pytest.param({"iss": "accounts.google.com"}, id="alias of another issuer"),
        pytest.param({"nonce": "another-nonce"}, id="wrong nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"exp": 1_700_000_000}, id="expired"),
        pytest.param({"sub": ""}, id="empty subject"),
    ],
)
async def test_invalid_id_token_is_refused(social_sign_in, factory, claims):
    response = await social_sign_in(**claims)

    assert response.json()["code"] == "social_sign_in_failed"
    assert await factory.count_rows(User) == 0


@pytest.mark.parametrize(
    ("discovered_issuer", "token_issuer"),
    [
        ("https://accounts.google.com", "accounts.google.com"),
        ("https://appleid.apple.com", "https://account.apple.com"),
        ("https://account.apple.com", "https://appleid.apple.com"),
    ],
)
async def test_other_spelling_of_the_issuer_is_accepted(
    social_sign_in, issuer, monkeypatch, discovered_issuer, token_issuer
):
    monkeypatch.setattr(issuer, "url", discovered_issuer)

    assert (await social_sign_in(iss=token_issuer)).status_code == 200


async def test_wrong_signature_is_refused(social_sign_in, issuer, monkeypatch):
    other_key = RSAKey.generate_key(2048, {"kid": issuer.signing_key.kid})
    monkeypatch.setattr(issuer, "key_set", KeySet([other_key]))

    assert (await social_sign_in()).json()["code"] == "social_sign_in_failed"


async def test_rotated_key_is_accepted_at_once(social_sign_in, issuer):
    await social_sign_in()
    issuer.rotate_key()

    assert (await social_sign_in()).status_code == 200


async def test_empty_nonce_cannot_turn_the_check_off(client, authorize):
    response = await client.post("/auth/social", json=authorize() | {"nonce": ""})

    assert list(response.json()["fieldErrors"]) == ["nonce"]


async def test_wrong_code_verifier_is_refused(client, authorize):
    response = await client.post("/auth/social", json=authorize() | {"codeVerifier": "x" * 43})

    assert response.json()["code"] == "social_sign_in_failed"


async def test_used_code_is_refused(client, authorize):
    credential = authorize()
    await client.post("/auth/social", json=credential)

    assert (await client.post("/auth/social", json=credential)).status_code == 400


async def test_provider_that_is_down_is_named_in_a_503(social_sign_in, override_settings):
    override_settings(google_discovery_url=f"http://127.0.0.1:{find_free_port()}")

    response = await social_sign_in()

    assert response.status_code == 503
    assert "Google" in response.json()["message"]


async def test_stalled_provider_times_out_with_503(social_sign_in, override_settings, monkeypatch):
    monkeypatch.setattr(oidc, "TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        override_settings(google_discovery_url=f"http://127.0.0.1:{listener.getsockname()[1]}")

        assert (await social_sign_in()).status_code == 503


@pytest.mark.usefixtures("issuer")
async def test_provider_that_is_down_does_not_hide_the_other(client, override_settings):
    override_settings(google_discovery_url=f"http://127.0.0.1:{find_free_port()}")

    response = await client.get("/auth/providers")

    assert [item["provider"] for item in response.json()["items"]] == ["apple"]


async def test_apple_client_secret_is_signed_with_the_team_key(social_sign_in, issuer, apple_key):
    await social_sign_in("apple")

    secret = jwt.decode(issuer.client_secrets[-1], apple_key, ["ES256"])
    assert secret.header["kid"] == "KEY1234567"
    expected = {"iss": "TEAM123456", "sub": "apple-client", "aud": "https://appleid.apple.com"}
    assert secret.claims.items() >= expected.items()


async def test_apple_refresh_token_is_stored_encrypted(social_sign_in, issuer, factory):
    await social_sign_in("apple")

    [identity] = await factory.fetch_all(SocialIdentity)
    [refresh_token] = issuer.refresh_tokens
    assert refresh_token.encode() not in identity.encrypted_refresh_token


async def test_google_refresh_token_is_not_stored(social_sign_in, factory):
    await social_sign_in("google")

    [identity] = await factory.fetch_all(SocialIdentity)
    assert identity.encrypted_refresh_token is None
