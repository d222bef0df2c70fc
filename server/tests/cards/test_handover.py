import asyncio

import pytest

from halba.models.card import CardKind, CardStatus
from halba.models.ledger import CardTransaction, TransactionType
from halba.models.pour import Pour
from halba.reports.ledger_check import find_discrepancies
from tests.cards.helpers import (
    get_balance,
    list_transactions,
    load,
    post_operation,
    refund,
    replace,
    return_card,
)


async def test_replacement_gets_the_balance_and_the_owner(bar, factory, blank_card):
    await load(bar.operator_client, bar.card, 300, "complimentary")

    await replace(bar.operator_client, bar.card, blank_card)

    card = await factory.reload(blank_card)
    assert (card.owner_id, card.balance_minor, card.complimentary_minor) == (
        bar.customer.id,
        5300,
        300,
    )


async def test_replaced_card_is_blocked_and_empty(bar, blank_card):
    card = (await replace(bar.operator_client, bar.card, blank_card)).json()

    assert (card["status"], card["ownerId"], card["balanceMinor"]) == ("blocked", None, 0)


async def test_card_that_its_owner_blocked_can_be_replaced(bar, factory, blank_card):
    await bar.customer_client.post(f"/cards/{bar.card.id}/block")

    await replace(bar.operator_client, bar.card, blank_card)

    assert await get_balance(factory, blank_card) == 5000


async def test_replacement_can_be_retried(bar, blank_card):
    await replace(bar.operator_client, bar.card, blank_card, key="first")

    response = await replace(bar.operator_client, bar.card, blank_card, key="first")

    assert response.status_code == 200


async def test_card_in_use_cannot_be_the_replacement(bar, guest_card):
    response = await replace(bar.operator_client, bar.card, guest_card)

    assert list(response.json()["fieldErrors"]) == ["targetCardId"]


async def test_replacement_shows_nothing_of_its_earlier_guest(bar, blank_card):
    await load(bar.operator_client, blank_card, 700)
    await refund(bar.operator_client, blank_card, 700)

    await replace(bar.operator_client, bar.card, blank_card)

    transactions = await list_transactions(bar.customer_client, blank_card)
    assert [transaction["type"] for transaction in transactions] == ["transfer"]


async def test_replacement_keeps_a_guests_drink_allowance(bar, factory, guest_card, blank_card):
    await factory.update(bar.venue, drink_limit=1)
    await bar.pour(304, guest_card)
    await post_operation(bar.operator_client, guest_card, "drink-limit-extensions", drinkCount=2)

    await replace(bar.operator_client, guest_card, blank_card)

    allowance = (await bar.operator_client.get(f"/cards/{blank_card.id}")).json()["drinkAllowance"]
    assert (allowance["usedDrinkCount"], allowance["limitDrinkCount"]) == (1, 3)


async def test_replacement_needs_a_new_age_check_of_a_guest(bar, guest_card, blank_card):
    await replace(bar.operator_client, guest_card, blank_card)

    assert (await bar.authorise(blank_card)).json()["code"] == "age_verification_required"


async def test_replacement_continues_the_session(bar, blank_card):
    await bar.pour(100)

    await replace(bar.operator_client, bar.card, blank_card)
    await bar.pour(200, blank_card)

    card = (await bar.operator_client.get(f"/cards/{blank_card.id}")).json()
    assert card["openSession"]["totalMl"] == 300


async def test_void_after_a_replacement_credits_the_new_card(bar, factory, blank_card):
    await bar.pour(300)
    [pour] = await factory.fetch_all(Pour)
    await replace(bar.operator_client, bar.card, blank_card)

    await bar.manager_client.post(f"/pours/{pour.id}/void", json={"reason": "All foam"})

    assert await get_balance(factory, blank_card) == 5000
    async with factory.open_session() as db:
        assert await find_discrepancies(db) == []


async def test_voids_during_a_replacement_never_credit_the_old_card(bar, factory, blank_card):
    for _ in range(8):
        await bar.pour(10)
    voids = [
        bar.manager_client.post(f"/pours/{pour.id}/void", json={"reason": "All foam"})
        for pour in await factory.fetch_all(Pour)
    ]

    await asyncio.gather(replace(bar.operator_client, bar.card, blank_card), *voids)

    assert await get_balance(factory, bar.card) == 0


async def test_card_with_a_reservation_cannot_be_replaced(bar, blank_card):
    await bar.authorise()

    response = await replace(bar.operator_client, bar.card, blank_card)

    assert response.json()["code"] == "card_in_use"


async def test_return_refunds_the_paid_part_and_writes_off_the_rest(bar, factory, guest_card):
    await load(bar.operator_client, guest_card, 300, "complimentary")

    await return_card(bar.operator_client, guest_card, 5000)

    rows = await factory.fetch_all(CardTransaction, CardTransaction.amount_minor < 0)
    assert {row.type: row.amount_minor for row in rows} == {
        TransactionType.REFUND: -5000,
        TransactionType.ADJUST: -300,
    }


async def test_returned_card_shows_nothing_of_the_last_guest(bar, factory, guest_card):
    await factory.update(bar.venue, drink_limit=4)
    await bar.pour(300, guest_card)

    card = (await return_card(bar.operator_client, guest_card, 1400)).json()

    assert (card["balanceMinor"], card["openSession"], card["ageVerification"]) == (0, None, None)
    assert card["drinkAllowance"]["leftDrinkCount"] == 4
    assert await list_transactions(bar.operator_client, guest_card) == []


async def test_next_guest_needs_their_own_age_check(bar, guest_card):
    await return_card(bar.operator_client, guest_card, 5000)
    await load(bar.operator_client, guest_card, 2000)

    response = await bar.authorise(guest_card)

    assert response.json()["code"] == "age_verification_required"


@pytest.mark.parametrize("seen_minor", [5000, 1000])
async def test_return_pays_out_only_the_amount_that_staff_saw(bar, factory, guest_card, seen_minor):
    await bar.pour(300, guest_card)

    response = await return_card(bar.operator_client, guest_card, seen_minor)

    assert response.json()["code"] == "invalid_state"
    assert await get_balance(factory, guest_card) == 1400


async def test_retried_return_leaves_the_next_guest_alone(bar, guest_card):
    await return_card(bar.operator_client, guest_card, 5000, key="first")
    await load(bar.operator_client, guest_card, 5000)

    response = await return_card(bar.operator_client, guest_card, 5000, key="first")

    assert response.json()["balanceMinor"] == 5000


async def test_card_with_a_reservation_cannot_be_returned(bar, guest_card):
    await bar.authorise(guest_card)

    response = await return_card(bar.operator_client, guest_card, 5000)

    assert response.json()["code"] == "card_in_use"


async def test_blocked_card_cannot_be_returned_for_its_balance(bar, factory):
    await factory.update(bar.card, status=CardStatus.BLOCKED)

    response = await return_card(bar.operator_client, bar.card, 5000)

    assert response.json()["code"] == "card_blocked"


async def test_virtual_card_cannot_be_returned(bar, factory):
    card = await factory.create_card(bar.venue, bar.customer, kind=CardKind.VIRTUAL)

    response = await return_card(bar.operator_client, card, 0)

    assert response.json()["code"] == "invalid_state"
