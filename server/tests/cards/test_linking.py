import asyncio
from datetime import timedelta

import pytest

from halba.cards.linking import FAILED_LINK_LIMIT
from halba.core.clock import get_current_time
from halba.models.card import Card, CardKind, CardStatus, FormerCardOwner
from halba.models.drink_limit import DrinkLimitExtension
from halba.models.pour import Pour, PourAuthorisation
from halba.models.pour_session import PourSession
from tests.cards.helpers import (
    build_credential,
    create_token,
    issue_service_card,
    link,
    list_transactions,
    load,
    post_operation,
    scan,
)

UNKNOWN_NUMBER = "4242424242424242"


async def preview(client, number):
    return await client.post("/cards/link/preview", json=build_credential(number, "number"))


async def link_as_staff(bar, card, token):
    return await bar.operator_client.post(f"/cards/{card.id}/link", json=build_credential(token))


async def unlink(bar, card):
    return await bar.operator_client.post(f"/cards/{card.id}/unlink")


async def test_acceptance_check_2_linked_card_is_in_my_cards(bar, factory, other_customer_client):
    card = await factory.create_card(bar.venue, balance_minor=2500)

    await link(other_customer_client, card)

    [item] = (await other_customer_client.get("/me/cards")).json()["items"]
    assert (item["numberLast4"], item["balanceMinor"]) == (card.number[-4:], 2500)


async def test_preview_names_the_venue_without_linking(bar, factory, blank_card):
    response = await preview(bar.customer_client, blank_card.number)

    assert response.json()["venue"]["name"] == "Hala 9"
    assert (await factory.reload(blank_card)).owner_id is None


async def test_owned_card_cannot_be_linked(bar, other_customer_client):
    assert (await link(other_customer_client, bar.card)).json()["code"] == "card_already_linked"


async def test_blocked_card_cannot_be_linked(bar, factory, blank_card):
    await factory.update(blank_card, status=CardStatus.BLOCKED)

    assert (await link(bar.customer_client, blank_card)).json()["code"] == "card_blocked"


async def test_service_card_cannot_be_linked(bar, factory):
    card = await issue_service_card(bar, factory)

    assert (await link(bar.customer_client, card)).json()["code"] == "invalid_state"


async def test_card_of_a_closed_venue_cannot_be_linked(bar, factory, blank_card):
    await factory.update(bar.venue, closed_at=get_current_time())

    assert (await link(bar.customer_client, blank_card)).json()["code"] == "card_not_found"


async def test_card_token_cannot_be_linked(bar, other_customer_client):
    body = build_credential(await create_token(bar.customer_client))

    response = await other_customer_client.post("/cards/link", json=body)

    assert response.json()["code"] == "card_not_found"


async def test_two_customers_linking_at_once_give_one_owner(bar, other_customer_client, blank_card):
    responses = await asyncio.gather(
        link(bar.customer_client, blank_card), link(other_customer_client, blank_card)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_concurrent_failures_cannot_exceed_the_limit(bar):
    attempt_count = FAILED_LINK_LIMIT.max_attempt_count + 5

    responses = await asyncio.gather(
        *(preview(bar.customer_client, UNKNOWN_NUMBER) for _ in range(attempt_count))
    )

    assert [response.status_code for response in responses].count(429) == 5


@pytest.mark.parametrize(("delay", "status_code"), [(timedelta(), 429), (timedelta(hours=1), 200)])
async def test_failed_previews_stop_linking_for_an_hour(bar, blank_card, clock, delay, status_code):
    for _ in range(FAILED_LINK_LIMIT.max_attempt_count):
        await preview(bar.customer_client, UNKNOWN_NUMBER)
    clock.shift(delay)

    assert (await link(bar.customer_client, blank_card)).status_code == status_code


async def test_successful_previews_are_not_limited(bar, blank_card):
    for _ in range(FAILED_LINK_LIMIT.max_attempt_count):
        await preview(bar.customer_client, blank_card.number)

    assert (await link(bar.customer_client, blank_card)).status_code == 200


async def test_only_staff_link_the_card_of_a_verified_guest(bar, guest_card):
    assert (await link(bar.customer_client, guest_card)).json()["code"] == "card_in_use"


async def test_guest_can_link_their_card_the_next_day(bar, guest_card, clock):
    clock.shift(timedelta(days=1))

    assert (await link(bar.customer_client, guest_card)).status_code == 200


async def test_linking_ends_the_guest_verification(bar, guest_card, other_customer_client):
    await link_as_staff(bar, guest_card, await create_token(other_customer_client))

    response = await bar.authorise(guest_card)

    assert response.json()["code"] == "age_verification_required"


@pytest.mark.parametrize("model", [Pour, PourSession, PourAuthorisation, DrinkLimitExtension])
async def test_linking_gives_the_guests_records_to_the_owner(bar, factory, guest_card, model):
    await factory.update(bar.venue, drink_limit=4)
    await bar.pour(100, guest_card)
    await bar.authorise(guest_card)
    await post_operation(bar.operator_client, guest_card, "drink-limit-extensions", drinkCount=1)

    await link_as_staff(bar, guest_card, await create_token(bar.customer_client))

    assert {record.holder_id for record in await factory.fetch_all(model)} == {bar.customer.id}


async def test_linking_leaves_earlier_guests_pours_alone(bar, factory, guest_card):
    await bar.pour(100, guest_card)
    await factory.update(guest_card, generation=1)

    await link(bar.customer_client, guest_card)

    assert [pour.holder_id for pour in await factory.fetch_all(Pour)] == [None]


async def test_staff_link_needs_a_card_token(bar, blank_card):
    response = await link_as_staff(bar, blank_card, bar.card.number)

    assert list(response.json()["fieldErrors"]) == ["credential"]


async def test_staff_link_consumes_the_token(bar, blank_card):
    token = await create_token(bar.customer_client)
    await link_as_staff(bar, blank_card, token)

    assert (await scan(bar, token)).json()["code"] == "token_used"


async def test_refused_staff_link_leaves_the_token_usable(bar):
    token = await create_token(bar.customer_client)
    await link_as_staff(bar, bar.card, token)

    assert (await scan(bar, token)).status_code == 200


async def test_next_owner_sees_no_earlier_records(bar, other_customer_client):
    await bar.pour(100)
    await unlink(bar, bar.card)
    await link(other_customer_client, bar.card)
    await load(bar.operator_client, bar.card, 700)

    transactions = await list_transactions(other_customer_client, bar.card)

    assert [transaction["amountMinor"] for transaction in transactions] == [700]


async def test_former_owner_cannot_read_an_unlinked_card(bar):
    await unlink(bar, bar.card)

    assert (await bar.customer_client.get(f"/cards/{bar.card.id}")).status_code == 404


async def test_unlinking_keeps_the_balance_and_ends_the_session_and_reservation(bar):
    await bar.authorise()

    card = (await unlink(bar, bar.card)).json()

    assert (card["availableMinor"], card["openSession"]) == (5000, None)


async def test_repeated_unlink_does_not_reset_the_next_guest(bar, factory, guest_card):
    await unlink(bar, guest_card)

    assert (await factory.reload(guest_card)).generation == 0


async def test_virtual_card_cannot_be_unlinked(bar, factory):
    card = await factory.create_card(bar.venue, bar.customer, 900, kind=CardKind.VIRTUAL)

    response = await unlink(bar, card)

    assert response.json()["code"] == "invalid_state"
    assert await factory.count_rows(Card, Card.owner_id == bar.customer.id) == 2


async def test_unlinking_records_the_former_owner(bar, factory):
    await unlink(bar, bar.card)

    [former_owner] = await factory.fetch_all(FormerCardOwner)
    assert (former_owner.user_id, former_owner.card_generation) == (bar.customer.id, 0)
