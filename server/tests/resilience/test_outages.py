import asyncio

import aiosmtplib
import pytest
from sqlalchemy import make_url, select, text

from halba.app import create_app
from halba.core import database, mail
from halba.models.card import Card
from halba.models.membership import Invitation
from halba.models.pour import Pour
from tests.resilience.proxy import Proxy, run_proxy

SHORT_TIMEOUT_SECONDS = 1
UNAVAILABLE = (503, "service_unavailable")

each_outage = pytest.mark.parametrize("begin_outage", [Proxy.stop, Proxy.freeze])


@pytest.fixture
async def database_proxy(settings):
    url = make_url(str(settings.database_url))
    async with run_proxy(url.host, url.port or 5432) as proxy:
        yield proxy


@pytest.fixture
async def smtp_proxy(settings):
    async with run_proxy(settings.smtp_url.host, settings.smtp_url.port) as proxy:
        yield proxy


@pytest.fixture
async def app(app, settings, database_proxy, smtp_proxy, monkeypatch):
    """An application with short timeouts, which reaches both services through a proxy."""
    for name in ["POOL_TIMEOUT_SECONDS", "CONNECT_TIMEOUT_SECONDS", "RESPONSE_TIMEOUT_SECONDS"]:
        monkeypatch.setattr(database, name, SHORT_TIMEOUT_SECONDS)
    monkeypatch.setattr(mail, "SEND_TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)
    database_url = make_url(str(settings.database_url)).set(
        host="127.0.0.1", port=database_proxy.port
    )
    addresses = {
        "database_url": database_url.render_as_string(hide_password=False),
        "smtp_url": f"smtp://127.0.0.1:{smtp_proxy.port}",
    }
    proxied_app = create_app(type(settings)(**dict(settings) | addresses))
    async with proxied_app.router.lifespan_context(proxied_app):
        yield proxied_app


def get_outcome(response):
    return response.status_code, response.json()["code"]


@each_outage
async def test_database_outage_answers_503_to_more_requests_than_the_pool_holds(
    bar, database_proxy, begin_outage
):
    await begin_outage(database_proxy)

    responses = await asyncio.gather(
        *(bar.authorise() for _ in range(database.POOL_SIZE)),
        *(bar.customer_client.get("/me/cards") for _ in range(database.POOL_SIZE)),
    )

    assert set(map(get_outcome, responses)) == {UNAVAILABLE}


@each_outage
async def test_report_that_failed_in_a_database_outage_is_recorded_once_on_retry(
    bar, factory, database_proxy, begin_outage
):
    authorisation = await bar.authorise()
    await begin_outage(database_proxy)
    assert get_outcome(await bar.report(authorisation, 300)) == UNAVAILABLE

    await database_proxy.start()
    response = await bar.report(authorisation, 300)

    assert response.json()["balanceMinor"] == 1400
    assert await factory.count_rows(Pour) == 1


async def test_first_request_after_a_database_restart_succeeds(client, database_proxy):
    await client.get("/health")
    await database_proxy.stop()
    await database_proxy.start()

    response = await client.get("/health")

    assert response.status_code == 200


async def test_request_that_waits_for_a_held_lock_answers_503(bar, factory):
    async with factory.open_session() as db:
        await db.execute(select(Card).with_for_update())

        response = await bar.authorise()

    assert get_outcome(response) == UNAVAILABLE


async def test_statement_that_postgresql_cancels_answers_503(app, bar, factory, monkeypatch):
    monkeypatch.setitem(database.REQUEST_SERVER_SETTINGS, "statement_timeout", "200ms")
    await app.state.engine.dispose()
    async with factory.open_session() as db:
        await db.execute(select(Card).with_for_update())

        response = await bar.authorise()

    assert get_outcome(response) == UNAVAILABLE


async def test_commands_and_jobs_have_no_statement_timeout(settings):
    async with database.open_transaction(settings) as db:
        assert await db.scalar(text("SHOW statement_timeout")) == "0"


@each_outage
async def test_smtp_outage_answers_503_until_it_ends(client, mailbox, smtp_proxy, begin_outage):
    body = {"email": "ana@example.com"}
    await begin_outage(smtp_proxy)
    assert get_outcome(await client.post("/auth/email/request", json=body)) == UNAVAILABLE

    await smtp_proxy.start()
    response = await client.post("/auth/email/request", json=body)

    assert (response.status_code, len(mailbox.messages)) == (204, 1)


@each_outage
async def test_invitation_in_an_smtp_outage_is_not_stored(bar, factory, smtp_proxy, begin_outage):
    await begin_outage(smtp_proxy)

    response = await bar.manager_client.post(
        f"/venues/{bar.venue.id}/invitations", json={"email": "ana@example.com", "role": "operator"}
    )

    assert get_outcome(response) == UNAVAILABLE
    assert await factory.count_rows(Invitation) == 0


async def test_invitation_holds_no_database_connection_while_it_sends(app, bar, monkeypatch):
    connection_counts = []

    async def count_connections(*_arguments, **_options):
        connection_counts.append(app.state.engine.pool.checkedout())

    monkeypatch.setattr(aiosmtplib, "send", count_connections)

    await bar.manager_client.post(
        f"/venues/{bar.venue.id}/invitations", json={"email": "ana@example.com", "role": "operator"}
    )

    assert connection_counts == [0]
