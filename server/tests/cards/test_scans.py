import asyncio
from datetime import timedelta

import pytest

from halba.models.card import Card, CardKind, CardStatus
from tests.cards.helpers import create_token, load, scan


async def test_first_scan_of_a_code_creates_the_virtual_card(bar):
    card = (await scan(bar, await create_token(bar.customer_client))).json()

    assert (card["kind"], card["holder"]["displayName"]) == ("virtual", "Ana Pop")


async def test_concurrent_first_scans_create_one_virtual_card(bar, factory):
    tokens = [await create_token(bar.customer_client) for _ in range(4)]

    responses = await asyncio.gather(*(scan(bar, token) for token in tokens))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await factory.count_rows(Card, Card.kind == CardKind.VIRTUAL) == 1


async def test_acceptance_check_8_expired_token_is_refused(bar, clock):
    token = await create_token(bar.customer_client)
    clock.shift(timedelta(seconds=61))

    response = await scan(bar, token)

    assert response.json() == {
        "code": "token_expired",
        "message": "Code expired – ask the guest to refresh",
    }


async def test_token_scans_once(bar):
    token = await create_token(bar.customer_client)
    await scan(bar, token)

    assert (await scan(bar, token)).json()["code"] == "token_used"


async def test_token_at_a_station_and_a_scan_at_once_succeeds_once(bar, factory):
    card = await factory.create_card(bar.venue, bar.customer, kind=CardKind.VIRTUAL)
    await load(bar.operator_client, card, 5000)
    token = await create_token(bar.customer_client)

    responses = await asyncio.gather(
        scan(bar, token), bar.authorise(credential={"type": "qr", "value": token})
    )

    assert sorted(response.is_success for response in responses) == [False, True]


@pytest.mark.parametrize("separator", ["", " ", "-"])
async def test_typed_number_opens_the_card(bar, separator):
    number = separator.join(bar.card.number[index : index + 4] for index in range(0, 16, 4))

    assert (await scan(bar, number, "number")).json()["id"] == str(bar.card.id)


async def test_tag_opens_the_card(bar, factory):
    await factory.update(bar.card, tag_uid="04A22B1A6F5C80")

    assert (await scan(bar, "04:a2:2b:1a:6f:5c:80", "nfc")).json()["id"] == str(bar.card.id)


async def test_blocked_card_opens_so_that_staff_can_unblock_it(bar, factory):
    await factory.update(bar.card, status=CardStatus.BLOCKED)

    assert (await scan(bar, bar.card.number)).json()["status"] == "blocked"


async def test_another_venues_card_looks_like_an_unknown_one(bar, other_bar):
    foreign = await scan(bar, other_bar.card.number)
    unknown = await scan(bar, "4242424242424242")

    assert foreign.json()["code"] == "card_not_found"
    assert foreign.json() == unknown.json()


async def test_unrelated_qr_code_is_not_reported_as_expired(bar):
    response = await scan(bar, "https://example.com/menu")

    assert response.json()["code"] == "card_not_found"
