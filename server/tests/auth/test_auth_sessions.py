import asyncio
from datetime import timedelta

import pytest

from halba.auth.tasks import JOBS
from halba.models.auth import AuthSession, SignInCode


@pytest.fixture
async def tokens(email_sign_in):
    return await email_sign_in.complete()


@pytest.fixture
def refresh(client):
    async def post_refresh(tokens):
        return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    return post_refresh


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_access_token_lasts_15_minutes(
    tokens, fetch_profile, clock, age_seconds, expected_status
):
    clock.shift(timedelta(seconds=age_seconds))

    assert (await fetch_profile(tokens)).status_code == expected_status


async def test_refresh_replaces_an_expired_access_token(tokens, refresh, fetch_profile, clock):
    clock.shift(timedelta(days=89))

    new_tokens = (await refresh(tokens)).json()

    assert (await fetch_profile(new_tokens)).status_code == 200


async def test_refresh_token_expires_after_90_days(tokens, refresh, clock):
    clock.shift(timedelta(days=90))

    assert (await refresh(tokens)).status_code == 401


async def test_retry_within_the_grace_period_gets_a_current_token(tokens, refresh, clock):
    await refresh(tokens)
    clock.shift(timedelta(seconds=60))
    retried_tokens = (await refresh(tokens)).json()
    clock.shift(timedelta(hours=1))

    assert (await refresh(retried_tokens)).status_code == 200


async def test_concurrent_refreshes_all_succeed(tokens, refresh):
    responses = await asyncio.gather(*(refresh(tokens) for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5


async def test_reuse_after_the_grace_period_revokes_the_sign_in(
    tokens, refresh, fetch_profile, clock
):
    new_tokens = (await refresh(tokens)).json()
    clock.shift(timedelta(seconds=61))

    assert (await refresh(tokens)).status_code == 401
    assert (await fetch_profile(new_tokens)).status_code == 401


async def test_token_from_two_rotations_ago_has_no_grace_period(tokens, refresh):
    await refresh((await refresh(tokens)).json())

    assert (await refresh(tokens)).status_code == 401


async def test_token_kinds_are_not_interchangeable(tokens, refresh, fetch_profile):
    swapped = {"accessToken": tokens["refreshToken"], "refreshToken": tokens["accessToken"]}

    assert (await fetch_profile(swapped)).status_code == 401
    assert (await refresh(swapped)).status_code == 401


@pytest.mark.parametrize("refresh_token", ["", "a.b.c", "ș"])
async def test_malformed_refresh_token_is_unauthenticated(refresh, refresh_token):
    assert (await refresh({"refreshToken": refresh_token})).status_code == 401


async def test_token_of_another_secret_key_is_refused(tokens, fetch_profile, override_settings):
    override_settings(secret_key="x" * 32)

    assert (await fetch_profile(tokens)).status_code == 401


async def test_sign_out_ends_only_that_sign_in_at_once(
    tokens, email_sign_in, client, refresh, fetch_profile
):
    other_device_tokens = await email_sign_in.complete()

    await client.post(
        "/auth/sign-out", headers={"Authorization": f"Bearer {tokens['accessToken']}"}
    )

    assert (await fetch_profile(tokens)).status_code == 401
    assert (await refresh(tokens)).status_code == 401
    assert (await fetch_profile(other_device_tokens)).status_code == 200


async def test_jobs_purge_only_expired_codes(email_sign_in, factory, clock):
    await email_sign_in.request("old@example.com")
    clock.shift(timedelta(minutes=10))
    await email_sign_in.request("new@example.com")

    await factory.run_jobs(JOBS)

    assert [code.email for code in await factory.fetch_all(SignInCode)] == ["new@example.com"]


async def test_jobs_purge_only_expired_sign_ins(tokens, email_sign_in, refresh, factory, clock):
    await email_sign_in.complete()
    clock.shift(timedelta(days=50))
    await refresh(tokens)
    clock.shift(timedelta(days=50))

    await factory.run_jobs(JOBS)

    assert [session.refresh_count for session in await factory.fetch_all(AuthSession)] == [1]
