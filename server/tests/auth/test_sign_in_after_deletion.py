from datetime import timedelta

import pytest

from halba.accounts.tasks import JOBS as ACCOUNT_JOBS
from halba.auth.tasks import JOBS as AUTH_JOBS
from halba.models.user import SocialIdentity, TokenRevocation, User
from tests.support.ports import find_free_port

JOBS = [*ACCOUNT_JOBS, *AUTH_JOBS]


@pytest.fixture(params=["email", "apple"])
def sign_in(request, email_sign_in, social_sign_in):
    async def sign_in_with_apple():
        return (await social_sign_in("apple")).json()

    return email_sign_in.complete if request.param == "email" else sign_in_with_apple


@pytest.fixture
def delete_account(client, fetch_profile):
    """Request the deletion, and return the account's id."""

    async def post_deletion(tokens):
        user_id = (await fetch_profile(tokens)).json()["id"]
        headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
        (await client.post("/me/deletion", headers=headers)).raise_for_status()
        return user_id

    return post_deletion


@pytest.fixture
async def due_apple_account(social_sign_in, delete_account, clock):
    await delete_account((await social_sign_in("apple")).json())
    clock.shift(timedelta(days=14))


@pytest.fixture
def stop_apple(override_settings):
    return lambda: override_settings(apple_discovery_url=f"http://127.0.0.1:{find_free_port()}")


async def test_ordinary_sign_in_reports_no_cancellation(sign_in):
    assert (await sign_in())["deletionCancelled"] is False


async def test_sign_in_within_14_days_cancels_the_deletion(sign_in, delete_account, factory, clock):
    await delete_account(await sign_in())
    clock.shift(timedelta(days=14, seconds=-1))

    result = await sign_in()

    clock.shift(timedelta(days=30))
    await factory.run_jobs(JOBS)
    assert result["deletionCancelled"] is True
    assert [user.erased_at for user in await factory.fetch_all(User)] == [None]


@pytest.mark.parametrize("earlier_jobs", [JOBS, []], ids=["worker running", "worker stopped"])
async def test_sign_in_after_14_days_starts_a_new_account(
    sign_in, delete_account, fetch_profile, factory, clock, earlier_jobs
):
    deleted_id = await delete_account(await sign_in())
    clock.shift(timedelta(days=14))
    await factory.run_jobs(earlier_jobs)

    result = await sign_in()

    await factory.run_jobs(JOBS)
    assert result["deletionCancelled"] is False
    assert (await fetch_profile(result)).json()["id"] != deleted_id
    assert await factory.count_rows(User, User.erased_at.is_not(None)) == 1


@pytest.mark.usefixtures("due_apple_account")
async def test_erasure_revokes_the_apple_token(issuer, factory):
    await factory.run_jobs(JOBS)

    assert issuer.refresh_tokens == set()
    assert await factory.count_rows(TokenRevocation) == 0


@pytest.mark.usefixtures("due_apple_account")
async def test_apple_outage_does_not_delay_erasure(stop_apple, factory):
    stop_apple()

    await factory.run_jobs(JOBS)

    assert [user.email for user in await factory.fetch_all(User)] == [None]
    assert await factory.count_rows(SocialIdentity) == 0


@pytest.mark.usefixtures("due_apple_account")
async def test_revocation_is_retried_after_an_outage(
    stop_apple, override_settings, issuer, factory
):
    stop_apple()
    await factory.run_jobs(JOBS)
    override_settings(apple_discovery_url=f"{issuer.url}/.well-known/openid-configuration")

    await factory.run_jobs(JOBS)

    assert issuer.refresh_tokens == set()


@pytest.mark.usefixtures("due_apple_account")
async def test_unrevoked_token_is_dropped_within_30_days_of_the_request(stop_apple, factory, clock):
    stop_apple()
    await factory.run_jobs(JOBS)
    clock.shift(timedelta(days=15))

    await factory.run_jobs(JOBS)

    assert await factory.count_rows(TokenRevocation) == 0
