import pytest

from halba.cards.schemas import CardResponse
from tests.cards.helpers import adjust, list_transactions, load


async def get_card(client, card):
    return (await client.get(f"/cards/{card.id}")).json()


async def test_new_account_has_no_cards(other_customer_client):
    response = await other_customer_client.get("/me/cards")

    assert response.json() == {"items": [], "nextCursor": None, "totals": []}


async def test_totals_cover_all_pages_with_one_per_currency(bar, factory):
    await factory.create_card(bar.venue, bar.customer, 700)
    await factory.create_card(await factory.create_venue(currency="EUR"), bar.customer, 300)

    response = await bar.customer_client.get("/me/cards?limit=1")

    assert response.json()["totals"] == [
        {"currency": "RON", "balanceMinor": 5700, "cardCount": 2},
        {"currency": "EUR", "balanceMinor": 300, "cardCount": 1},
    ]


async def test_staff_see_available_reserved_and_refundable_amounts(bar):
    await load(bar.operator_client, bar.card, 2000, "complimentary")
    await bar.authorise(requestedMl=100)

    card = await get_card(bar.operator_client, bar.card)

    assert (card["availableMinor"], card["reservedMinor"], card["refundableMinor"]) == (
        5800,
        1200,
        5000,
    )


async def test_staff_see_the_open_session(bar):
    await bar.pour(300)

    assert (await get_card(bar.operator_client, bar.card))["openSession"]["totalMl"] == 300


async def test_staff_see_the_age_status(bar):
    card = await get_card(bar.operator_client, bar.card)

    assert card["ageVerification"]["status"] == "verified"


async def test_owner_gets_no_staff_fields(bar):
    card = await get_card(bar.customer_client, bar.card)

    assert card.keys() == {field.alias for field in CardResponse.model_fields.values()}


async def test_staff_see_who_made_a_transaction_and_why(bar):
    await adjust(bar.operator_client, bar.card, 300, "Foamy pour")

    latest, _ = await list_transactions(bar.manager_client, bar.card)

    assert (latest["byUserName"], latest["reason"]) == ("Radu Stan", "Foamy pour")


async def test_owner_sees_neither_staff_names_nor_reasons(bar):
    await adjust(bar.operator_client, bar.card, 300, "Foamy pour")

    latest, _ = await list_transactions(bar.customer_client, bar.card)

    assert (latest["byUserId"], latest["byUserName"], latest["reason"]) == (None, None, None)


async def test_pour_transaction_names_its_product_and_tap(bar):
    await bar.pour(300)

    latest, _ = await list_transactions(bar.customer_client, bar.card)

    assert (latest["pour"]["product"]["name"], latest["pour"]["tapNumber"]) == ("Someș Pils", 1)


async def test_transactions_are_paged_newest_first(bar):
    await load(bar.operator_client, bar.card, 700)
    path = f"/cards/{bar.card.id}/transactions"
    first_page = (await bar.customer_client.get(path, params={"limit": 1})).json()

    response = await bar.customer_client.get(path, params={"cursor": first_page["nextCursor"]})

    assert [item["amountMinor"] for item in response.json()["items"]] == [5000]


@pytest.mark.parametrize("suffix", ["", "/transactions"])
async def test_outsiders_cannot_read_a_card(bar, other_bar, suffix):
    path = f"/cards/{bar.card.id}{suffix}"

    assert (await other_bar.customer_client.get(path)).status_code == 404
    assert (await other_bar.manager_client.get(path)).status_code == 404


async def test_reads_never_contain_the_number(bar):
    responses = [
        await bar.customer_client.get("/me/cards"),
        await bar.manager_client.get(f"/cards/{bar.card.id}"),
        await bar.manager_client.get(f"/venues/{bar.venue.id}/cards"),
    ]

    assert not any(bar.card.number in response.text for response in responses)


async def test_operator_without_a_name_is_shown_by_email(bar, factory):
    await factory.update(bar.operator, display_name="")
    await load(bar.operator_client, bar.card, 100)

    transactions = await list_transactions(bar.manager_client, bar.card)

    assert transactions[0]["byUserName"] == bar.operator.email
