from itertools import chain
from uuid import UUID, uuid4

import pytest

from halba.models.ledger import CardTransaction
from halba.models.membership import Membership, Role
from halba.models.user import User
from halba.models.venue import Venue
from tests.support.bar import create_bar

OPTIONS = {
    "--name": "Hala 9",
    "--city": "Cluj-Napoca",
    "--lat": "46.77",
    "--lng": "-23.59",
    "--currency": "ron",
    "--timezone": "Europe/Bucharest",
    "--manager-email": " Ioana@Example.COM ",
}


def build_arguments(overrides=None):
    return ["create-venue", *chain.from_iterable((OPTIONS | (overrides or {})).items())]


async def test_create_venue_prints_the_id_on_its_last_line(run_command, factory):
    result = await run_command(*build_arguments())

    [venue] = await factory.fetch_all(Venue)
    assert UUID(result.stdout.splitlines()[-1]) == venue.id


async def test_created_venue_has_the_default_settings(run_command, factory):
    await run_command(*build_arguments())

    [venue] = await factory.fetch_all(Venue)
    assert (venue.currency, venue.business_day_start_hour, venue.max_pour_ml) == ("RON", 5, 1000)
    assert (venue.age_check_required, venue.min_age, venue.drink_limit) == (True, 18, None)


async def test_create_venue_makes_the_existing_account_its_manager(run_command, factory):
    user = await factory.create_user(email="ioana@example.com")

    await run_command(*build_arguments())

    [membership] = await factory.fetch_all(Membership)
    assert (membership.user_id, membership.role) == (user.id, Role.MANAGER)


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--name", " "),
        ("--lat", "91"),
        ("--lng", "nan"),
        ("--currency", "LEI"),
        ("--timezone", "Bucharest"),
        ("--manager-email", "ioana"),
    ],
)
async def test_create_venue_names_an_invalid_option(run_command, factory, option, value):
    result = await run_command(*build_arguments({option: value}))

    assert (result.exit_code, result.stderr.split(":")[0]) == (1, option)
    assert await factory.count_rows(Venue) == await factory.count_rows(User) == 0


async def test_closed_venue_is_hidden_from_customers(run_command, bar):
    await run_command("close-venue", str(bar.venue.id))

    assert (await bar.customer_client.get("/venues")).json()["items"] == []


async def test_closed_venue_refuses_its_manager(run_command, bar):
    await run_command("close-venue", str(bar.venue.id))

    response = await bar.manager_client.get(f"/venues/{bar.venue.id}/dashboard")

    assert response.status_code == 404


async def test_closed_venue_authorises_no_pour(run_command, bar):
    await run_command("close-venue", str(bar.venue.id))

    assert (await bar.authorise()).is_client_error


async def test_closed_venue_keeps_its_records(run_command, bar, factory):
    await run_command("close-venue", str(bar.venue.id))

    assert await factory.count_rows(CardTransaction) == 1


async def test_close_venue_leaves_other_venues_open(run_command, bar, factory):
    other_bar = await create_bar(factory)

    await run_command("close-venue", str(bar.venue.id))

    assert (await other_bar.authorise()).is_success
    assert await factory.count_rows(Membership) == 2


async def test_close_venue_names_an_unknown_id(run_command):
    venue_id = str(uuid4())

    result = await run_command("close-venue", venue_id)

    assert (result.exit_code, venue_id in result.stderr) == (1, True)
