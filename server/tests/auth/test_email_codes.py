import asyncio
import re
from collections import Counter
from datetime import timedelta

import httpx
import pytest

from halba.auth.email_codes import CODES_PER_IP_ADDRESS
from halba.core import mail
from halba.models.auth import SignInCode
from halba.models.user import User
from halba.rate_limits.service import count_attempt
from tests.support.ports import find_free_port


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


@pytest.fixture
async def stalled_smtp_connections(override_settings):
    """A queue of the connections to an SMTP server that accepts and never answers."""
    connections = asyncio.Queue()
    writers = []

    def accept_connection(_reader, writer):
        writers.append(writer)
        connections.put_nowait(writer)

    server = await asyncio.start_server(accept_connection, "127.0.0.1", 0)
    override_settings(smtp_url=f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}")
    yield connections
    for writer in writers:
        writer.close()
    server.close()


async def test_first_sign_in_creates_an_empty_profile(email_sign_in, fetch_profile):
    tokens = await email_sign_in.complete(headers={"Accept-Language": "ro"})

    profile = (await fetch_profile(tokens)).json()
    expected = {
        "email": "ana@example.com",
        "displayName": "",
        "locale": "ro",
        "namePromptPending": True,
    }
    assert profile.items() >= expected.items()


async def test_email_is_trimmed_and_case_insensitive(email_sign_in, fetch_profile, factory):
    user = await factory.create_user(email="ana@example.com")

    tokens = await email_sign_in.complete(" Ana@Example.COM ")

    assert (await fetch_profile(tokens)).json()["id"] == str(user.id)


@pytest.mark.parametrize("typed_code", ["012345", "012 345", " 012-345\n", "012\u00a0345"])
async def test_pasted_code_is_accepted_with_its_leading_zero(
    email_sign_in, monkeypatch, typed_code
):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 12345)
    await email_sign_in.request()

    assert (await email_sign_in.verify(typed_code)).status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "abcdef", 123456])
async def test_malformed_code_is_a_field_error(email_sign_in, code):
    response = await email_sign_in.verify(code)

    assert list(response.json()["fieldErrors"]) == ["code"]


@pytest.mark.parametrize("email", ["ana", "ana@example", "ana@example.com\nBcc: x@example.com"])
async def test_malformed_email_is_a_field_error(email_sign_in, email):
    response = await email_sign_in.request(email)

    assert response.json()["fieldErrors"] == {"email": "Enter a valid email address."}


@pytest.mark.parametrize(
    ("language", "subject"),
    [("en", "Your Halba sign-in code"), ("ro-RO", "Codul tău de autentificare Halba")],
)
async def test_email_is_localised_and_has_one_six_digit_number(
    email_sign_in, mailbox, language, subject
):
    await email_sign_in.request(headers={"Accept-Language": language})

    [message] = mailbox.messages
    assert message["Subject"] == subject
    assert len(re.findall(r"\d{6}", message.get_content())) == 1


async def test_response_does_not_reveal_whether_an_account_exists(email_sign_in, factory):
    await factory.create_user(email="known@example.com")

    known = await email_sign_in.request("known@example.com")
    unknown = await email_sign_in.request("unknown@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_request_creates_no_account(email_sign_in, factory):
    await email_sign_in.request()

    assert await factory.count_rows(User) == 0


async def test_stored_code_depends_on_the_secret_key(email_sign_in, override_settings):
    code = await email_sign_in.receive_code()
    override_settings(secret_key="x" * 32)

    assert (await email_sign_in.verify(code)).json()["code"] == "sign_in_code_invalid"


async def test_code_works_once_under_concurrent_requests(email_sign_in):
    code = await email_sign_in.receive_code()

    responses = await asyncio.gather(*(email_sign_in.verify(code) for _ in range(8)))

    assert count_statuses(responses) == {200: 1, 400: 7}


async def test_code_does_not_work_for_another_address(email_sign_in):
    code = await email_sign_in.receive_code()

    assert (await email_sign_in.verify(code, "radu@example.com")).status_code == 400


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_expires_after_10_minutes(email_sign_in, clock, age_seconds, expected_status):
    code = await email_sign_in.receive_code()
    clock.shift(timedelta(seconds=age_seconds))

    assert (await email_sign_in.verify(code)).status_code == expected_status


async def test_new_code_invalidates_the_previous_one(email_sign_in, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    await email_sign_in.request()
    await email_sign_in.request()

    assert (await email_sign_in.verify("111111")).status_code == 400
    assert (await email_sign_in.verify("222222")).status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_5_attempts(email_sign_in, failure_count, expected_status):
    code = await email_sign_in.receive_code()
    await asyncio.gather(
        *(email_sign_in.verify(build_wrong_code(code)) for _ in range(failure_count))
    )

    assert (await email_sign_in.verify(code)).status_code == expected_status


async def test_address_gets_10_codes_an_hour_under_concurrent_requests(email_sign_in, mailbox):
    responses = await asyncio.gather(*(email_sign_in.request() for _ in range(14)))

    assert count_statuses(responses) == {204: 10, 429: 4}
    assert len(mailbox.messages) == 10


async def test_address_gets_20_failures_under_concurrent_requests(email_sign_in):
    wrong_code = build_wrong_code(await email_sign_in.receive_code())

    responses = await asyncio.gather(*(email_sign_in.verify(wrong_code) for _ in range(24)))

    assert count_statuses(responses) == {400: 20, 429: 4}


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 429), (24, 200)])
async def test_20_failures_block_a_correct_code_for_a_day(
    email_sign_in, clock, elapsed_hours, expected_status
):
    for _ in range(20):
        await email_sign_in.verify("000000")
    clock.shift(timedelta(hours=elapsed_hours))

    response = await email_sign_in.verify(await email_sign_in.receive_code())

    assert response.status_code == expected_status


async def test_successful_sign_in_is_not_counted_as_a_failure(email_sign_in):
    for _ in range(19):
        await email_sign_in.verify("000000")
    await email_sign_in.complete()

    assert (await email_sign_in.verify(await email_sign_in.receive_code())).status_code == 200


async def test_ip_address_gets_1000_codes_an_hour_independently_of_others(
    email_sign_in, factory, app
):
    async with factory.open_session.begin() as db:
        for _ in range(998):
            await count_attempt(db, CODES_PER_IP_ADDRESS, "127.0.0.1")
    other_client = httpx.AsyncClient(
        transport=httpx.ASGITransport(app, client=("192.0.2.1", 1)), base_url="http://halba.test"
    )

    responses = await asyncio.gather(
        *(email_sign_in.request(f"guest{index}@example.com") for index in range(5))
    )
    other_response = await other_client.post("/auth/email/request", json={"email": "a@example.com"})

    assert count_statuses(responses) == {204: 2, 429: 3}
    assert other_response.status_code == 204


async def test_smtp_outage_does_not_use_up_the_limit(email_sign_in, override_settings, mailbox):
    override_settings(smtp_url=f"smtp://127.0.0.1:{find_free_port()}")
    responses = [await email_sign_in.request() for _ in range(11)]
    override_settings(smtp_url=mailbox.url)

    assert count_statuses(responses) == {503: 11}
    assert (await email_sign_in.request()).status_code == 204


async def test_smtp_outage_leaves_the_previous_code_valid(email_sign_in, override_settings):
    code = await email_sign_in.receive_code()
    override_settings(smtp_url=f"smtp://127.0.0.1:{find_free_port()}")
    await email_sign_in.request()

    assert (await email_sign_in.verify(code)).status_code == 200


@pytest.mark.usefixtures("stalled_smtp_connections")
async def test_stalled_smtp_server_times_out_with_503(email_sign_in, factory, monkeypatch):
    monkeypatch.setattr(mail, "SEND_TIMEOUT_SECONDS", 0.05)

    response = await email_sign_in.request()

    assert response.json()["code"] == "service_unavailable"
    assert await factory.count_rows(SignInCode) == 0


async def test_stalled_smtp_server_holds_no_database_connection(
    email_sign_in, stalled_smtp_connections, app
):
    requests = asyncio.gather(
        *(email_sign_in.request(f"guest{index}@example.com") for index in range(3))
    )
    writers = [await stalled_smtp_connections.get() for _ in range(3)]

    checked_out_count = app.state.engine.pool.checkedout()

    for writer in writers:
        writer.close()
    await requests
    assert checked_out_count == 0
