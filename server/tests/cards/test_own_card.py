import pytest

from tests.cards.helpers import (
    adjust,
    build_credential,
    create_token,
    link,
    load,
    replace,
    transfer,
)


@pytest.fixture
async def operator_card(bar, factory):
    return await factory.create_card(bar.venue, bar.operator, balance_minor=1000)


async def link_by_token(staff_client, card, owner_client):
    body = build_credential(await create_token(owner_client))
    return await staff_client.post(f"/cards/{card.id}/link", json=body)


async def test_operator_cannot_load_their_own_card(bar, operator_card):
    assert (await load(bar.operator_client, operator_card, 100)).status_code == 403


async def test_operator_cannot_adjust_their_own_card_upwards(bar, operator_card):
    assert (await adjust(bar.operator_client, operator_card, 100)).status_code == 403


async def test_operator_cannot_transfer_to_their_own_card(bar, operator_card):
    assert (await transfer(bar.operator_client, bar.card, operator_card, 100)).status_code == 403


async def test_operator_cannot_replace_their_own_card(bar, operator_card, blank_card):
    assert (await replace(bar.operator_client, operator_card, blank_card)).status_code == 403


async def test_operator_cannot_link_a_card_that_they_credited(bar, blank_card):
    await load(bar.operator_client, blank_card, 100)

    assert (await link(bar.operator_client, blank_card)).status_code == 403


async def test_operator_cannot_link_a_credited_card_with_their_own_code(bar, blank_card):
    await load(bar.operator_client, blank_card, 100)

    response = await link_by_token(bar.operator_client, blank_card, bar.operator_client)

    assert response.status_code == 403


async def test_unlinking_does_not_hide_an_operators_credit(bar):
    await load(bar.operator_client, bar.card, 100)
    await bar.operator_client.post(f"/cards/{bar.card.id}/unlink")

    assert (await link(bar.operator_client, bar.card)).status_code == 403


async def test_colleague_can_link_a_card_that_the_operator_credited(bar, blank_card):
    await load(bar.operator_client, blank_card, 100)

    response = await link_by_token(bar.manager_client, blank_card, bar.operator_client)

    assert response.json()["ownerId"] == str(bar.operator.id)


async def test_manager_can_load_their_own_card(bar, factory):
    card = await factory.create_card(bar.venue, bar.manager)

    assert (await load(bar.manager_client, card, 100)).json()["balanceMinor"] == 100
