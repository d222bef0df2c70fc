import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from halba.models.card import CardStatus
from halba.models.pour_session import PourSession
from halba.sessions.tasks import JOBS
from tests.support.bar import create_bar


async def list_sessions(bar, **query):
    response = await bar.operator_client.get(f"/venues/{bar.venue.id}/sessions", params=query)
    return response.json()["items"]


async def open_session(bar, card=None):
    body = {"cardId": str((card or bar.card).id)}
    return await bar.operator_client.post(f"/venues/{bar.venue.id}/sessions", json=body)


async def test_pours_within_30_minutes_share_a_session(bar, clock):
    await bar.pour(100)
    clock.shift(timedelta(minutes=29))
    await bar.pour(50)
    clock.shift(timedelta(minutes=29))

    [session] = await list_sessions(bar, status="open")

    assert (session["pourCount"], session["totalMl"], session["totalMinor"]) == (2, 150, 1800)
    assert (session["holderName"], session["cardLast4"]) == ("Ana Pop", bar.card.number_last4)


async def test_idle_session_reads_as_closed_without_the_worker(bar, clock):
    await bar.pour(100)
    clock.shift(timedelta(minutes=30))

    [session] = await list_sessions(bar, status="closed")

    assert (session["status"], session["closedAt"]) == ("closed", "2027-01-08T18:30:00Z")
    assert await list_sessions(bar, status="open") == []


async def test_pour_after_the_idle_timeout_starts_a_new_session(bar, clock):
    await bar.pour(100)
    clock.shift(timedelta(minutes=45))

    await bar.pour(50)

    sessions = await list_sessions(bar)
    assert [(session["totalMl"], session["closedAt"]) for session in sessions] == [
        (50, None),
        (100, "2027-01-08T18:30:00Z"),
    ]


async def test_job_closes_only_idle_sessions_at_their_timeout(bar, factory, clock):
    await bar.pour(100)
    clock.shift(timedelta(minutes=45))
    await open_session(bar, await factory.create_card(bar.venue))

    await factory.run_jobs(JOBS)

    assert {session.closed_at for session in await factory.fetch_all(PourSession)} == {
        None,
        datetime(2027, 1, 8, 18, 30, tzinfo=UTC),
    }


async def test_pour_joins_a_session_that_staff_opened(bar):
    opened = await open_session(bar)

    await bar.pour(100)

    [session] = await list_sessions(bar)
    assert (session["id"], session["totalMl"]) == (opened.json()["id"], 100)


async def test_card_has_one_open_session(bar):
    responses = await asyncio.gather(open_session(bar), open_session(bar))

    assert {response.json().get("code") for response in responses} == {None, "session_already_open"}


async def test_session_can_be_opened_after_the_previous_one_timed_out(bar, clock):
    await open_session(bar)
    clock.shift(timedelta(minutes=30))

    assert (await open_session(bar)).status_code == 201


async def test_blocked_card_gets_no_session(bar, factory):
    await factory.update(bar.card, status=CardStatus.BLOCKED)

    assert (await open_session(bar)).json()["code"] == "card_blocked"


async def test_card_of_another_venue_gets_no_session(bar, factory):
    other_bar = await create_bar(factory)

    assert (await open_session(bar, other_bar.card)).status_code == 404


async def test_closing_twice_keeps_the_first_closing_time(bar, clock):
    path = f"/sessions/{(await open_session(bar)).json()['id']}/close"
    await bar.operator_client.post(path)
    clock.shift(timedelta(minutes=5))

    response = await bar.operator_client.post(path)

    assert response.json()["closedAt"] == "2027-01-08T18:00:00Z"


async def test_holder_cannot_close_their_session(bar):
    session_id = (await open_session(bar)).json()["id"]

    assert (await bar.customer_client.post(f"/sessions/{session_id}/close")).status_code == 404


async def test_session_lists_its_pours_newest_first(bar):
    await bar.pour(100)
    await bar.pour(50)
    [session] = await list_sessions(bar)

    response = await bar.operator_client.get(f"/sessions/{session['id']}/pours")

    assert [pour["volumeMl"] for pour in response.json()["items"]] == [50, 100]


@pytest.mark.parametrize("suffix", ["", "/pours"])
async def test_staff_of_another_venue_cannot_read_a_session(bar, factory, suffix):
    session_id = (await open_session(bar)).json()["id"]
    other_bar = await create_bar(factory)

    response = await other_bar.manager_client.get(f"/sessions/{session_id}{suffix}")

    assert response.status_code == 404


async def test_customer_sees_only_their_open_session_with_its_balance(bar, factory):
    await bar.pour(100)
    await open_session(bar, await factory.create_card(bar.venue))

    [session] = (await bar.customer_client.get("/me/open-sessions")).json()["items"]

    assert (session["totalMl"], session["balanceMinor"]) == (100, 3800)
    assert session["drinkAllowance"] is None
