import asyncio

from tests.cards.helpers import get_balance, load, post_operation


async def test_repeated_request_moves_money_once(bar):
    await load(bar.operator_client, bar.card, 1000, key="first")

    response = await load(bar.operator_client, bar.card, 1000, key="first")

    assert response.json()["balanceMinor"] == 6000


async def test_concurrent_duplicates_move_money_once(bar):
    responses = await asyncio.gather(
        *(load(bar.operator_client, bar.card, 1000, key="first") for _ in range(15))
    )

    assert {response.json()["balanceMinor"] for response in responses} == {6000}


async def test_key_with_another_amount_conflicts(bar):
    await load(bar.operator_client, bar.card, 1000, key="first")

    response = await load(bar.operator_client, bar.card, 2000, key="first")

    assert response.json()["code"] == "idempotency_conflict"


async def test_key_with_another_card_conflicts(bar, blank_card):
    await load(bar.operator_client, bar.card, 1000, key="first")

    response = await load(bar.operator_client, blank_card, 1000, key="first")

    assert response.json()["code"] == "idempotency_conflict"


async def test_key_with_another_operation_conflicts(bar):
    await load(bar.operator_client, bar.card, 1000, key="first")

    response = await post_operation(
        bar.operator_client, bar.card, "refund", "first", amountMinor=1000, paymentMethod="cash"
    )

    assert response.json()["code"] == "idempotency_conflict"


async def test_refused_request_does_not_use_up_its_key(bar):
    await bar.operator_client.post(f"/cards/{bar.card.id}/block")
    await load(bar.operator_client, bar.card, 1000, key="first")
    await bar.operator_client.post(f"/cards/{bar.card.id}/unblock")

    response = await load(bar.operator_client, bar.card, 1000, key="first")

    assert response.json()["balanceMinor"] == 6000


async def test_keys_of_two_users_are_independent(bar, factory):
    await load(bar.operator_client, bar.card, 1000, key="first")
    await load(bar.manager_client, bar.card, 1000, key="first")

    assert await get_balance(factory, bar.card) == 7000


async def test_request_without_a_key_is_refused(bar):
    response = await bar.operator_client.post(
        f"/cards/{bar.card.id}/load", json={"amountMinor": 1000, "paymentMethod": "cash"}
    )

    assert response.json()["code"] == "validation_failed"
