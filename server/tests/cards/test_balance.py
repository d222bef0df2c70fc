import asyncio
from datetime import timedelta

import pytest

from halba.models.card import CardStatus
from halba.models.ledger import CardTransaction
from halba.reports.ledger_check import find_discrepancies
from tests.cards.helpers import (
    adjust,
    get_balance,
    issue_service_card,
    load,
    refund,
    transfer,
)


async def test_load_adds_to_the_balance(bar):
    response = await load(bar.operator_client, bar.card, 100_000)

    assert response.json()["balanceMinor"] == 105_000


@pytest.mark.parametrize("amount_minor", [0, -1, 100_001, 10**30, 1.5, "100"])
async def test_load_outside_the_limits_is_refused(bar, amount_minor):
    response = await load(bar.operator_client, bar.card, amount_minor)

    assert list(response.json()["fieldErrors"]) == ["amountMinor"]


async def test_load_after_midnight_has_the_previous_business_date(bar, factory, clock):
    clock.shift(timedelta(hours=6))

    await load(bar.operator_client, bar.card, 700)

    [row] = await factory.fetch_all(CardTransaction, CardTransaction.amount_minor == 700)
    assert row.business_date.isoformat() == "2027-01-08"


async def test_blocked_card_cannot_be_loaded(bar, factory):
    await factory.update(bar.card, status=CardStatus.BLOCKED)

    response = await load(bar.operator_client, bar.card, 100)

    assert response.json()["code"] == "card_blocked"


async def test_service_card_cannot_be_loaded(bar, factory):
    response = await load(bar.manager_client, await issue_service_card(bar, factory), 100)

    assert response.json()["code"] == "invalid_state"


async def test_owner_cannot_load_their_card(bar):
    response = await load(bar.customer_client, bar.card, 100)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("amount_minor", "reason", "field_name"),
    [
        (0, "Foamy pour", "amountMinor"),
        (100_001, "Foamy pour", "amountMinor"),
        (-100_001, "Foamy pour", "amountMinor"),
        (100, " ab ", "reason"),
    ],
)
async def test_invalid_adjustment_names_its_field(bar, amount_minor, reason, field_name):
    response = await adjust(bar.operator_client, bar.card, amount_minor, reason)

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_positive_adjustment_is_complimentary(bar):
    response = await adjust(bar.operator_client, bar.card, 300)

    assert response.json()["complimentaryMinor"] == 300


async def test_negative_adjustment_takes_complimentary_credit_first(bar):
    await load(bar.operator_client, bar.card, 300, "complimentary")

    card = (await adjust(bar.operator_client, bar.card, -400)).json()

    assert (card["balanceMinor"], card["complimentaryMinor"]) == (4900, 0)


async def test_debit_above_the_balance_is_refused(bar):
    response = await adjust(bar.operator_client, bar.card, -5001)

    assert response.json()["code"] == "insufficient_balance"


async def test_concurrent_debits_never_overdraw(bar, factory):
    await asyncio.gather(*(refund(bar.operator_client, bar.card, 2000) for _ in range(10)))

    assert await get_balance(factory, bar.card) == 1000


async def test_reserved_cost_cannot_be_debited_after_the_authorisation_expires(bar, clock):
    await bar.authorise(requestedMl=300)
    clock.shift(timedelta(seconds=121))

    response = await adjust(bar.operator_client, bar.card, -5000)

    assert response.json()["code"] == "insufficient_balance"


async def test_released_reservation_can_be_debited(bar):
    await bar.authorise(requestedMl=300)
    await bar.operator_client.post(f"/cards/{bar.card.id}/release-reservations")

    response = await refund(bar.operator_client, bar.card, 5000)

    assert response.json()["balanceMinor"] == 0


async def test_refund_never_pays_out_complimentary_credit(bar):
    await load(bar.operator_client, bar.card, 300, "complimentary")

    response = await refund(bar.operator_client, bar.card, 5001)

    assert response.json()["message"] == "Credit that was on the house can't be refunded."


async def test_refund_leaves_complimentary_credit_on_the_card(bar):
    await load(bar.operator_client, bar.card, 300, "complimentary")

    card = (await refund(bar.operator_client, bar.card, 5000)).json()

    assert (card["balanceMinor"], card["complimentaryMinor"]) == (300, 300)


async def test_refund_needs_a_real_payment_method(bar):
    response = await refund(bar.operator_client, bar.card, 100, "complimentary")

    assert list(response.json()["fieldErrors"]) == ["paymentMethod"]


async def test_refund_can_exceed_the_largest_load(bar):
    await load(bar.operator_client, bar.card, 100_000)

    response = await refund(bar.operator_client, bar.card, 105_000)

    assert response.json()["balanceMinor"] == 0


async def test_transfer_carries_complimentary_credit(bar, factory, blank_card):
    await load(bar.operator_client, bar.card, 300, "complimentary")

    await transfer(bar.operator_client, bar.card, blank_card, 1000)

    target = await factory.reload(blank_card)
    assert (target.balance_minor, target.complimentary_minor) == (1000, 300)


async def test_transfer_to_the_same_card_is_refused(bar):
    response = await transfer(bar.operator_client, bar.card, bar.card, 100)

    assert list(response.json()["fieldErrors"]) == ["targetCardId"]


async def test_transfer_to_another_venue_is_not_found(bar, other_bar):
    response = await transfer(bar.operator_client, bar.card, other_bar.card, 100)

    assert response.status_code == 404


async def test_opposite_transfers_at_once_all_succeed(bar, factory, guest_card):
    pairs = [(bar.card, guest_card), (guest_card, bar.card)] * 8

    responses = await asyncio.gather(*(transfer(bar.operator_client, *pair, 100) for pair in pairs))

    assert {response.status_code for response in responses} == {200}
    async with factory.open_session() as db:
        assert await find_discrepancies(db) == []
