import pytest

from halba.app import MAX_BODY_BYTES
from halba.core.errors import ErrorCode
from halba.core.messages import DEFAULT_MESSAGES


def test_every_error_code_has_a_default_message():
    assert set(DEFAULT_MESSAGES) == set(ErrorCode)


@pytest.mark.parametrize(
    ("header", "expected_message"),
    [
        ("ro-RO,ro;q=0.9,en;q=0.8", "Autentifică-te pentru a continua."),
        ("de, ro;q=0.5", "Autentifică-te pentru a continua."),
        ("en-GB,ro;q=0.5", "Sign in to continue."),
        ("fr", "Sign in to continue."),
    ],
)
async def test_message_follows_accept_language(client, header, expected_message):
    response = await client.get("/me", headers={"Accept-Language": header})

    assert response.json() == {"code": "unauthenticated", "message": expected_message}


async def test_unknown_path_has_the_error_format(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[" * 20_000])
async def test_malformed_json_is_refused(client, content):
    response = await client.post(
        "/auth/refresh", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] == "validation_failed"


async def test_body_over_the_limit_is_refused(client):
    response = await client.post("/auth/refresh", json={"refreshToken": "x" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_chunked_body_over_the_limit_is_refused(client):
    async def stream_body():
        for _ in range(3):
            yield b" " * MAX_BODY_BYTES

    response = await client.post("/auth/refresh", content=stream_body())

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
