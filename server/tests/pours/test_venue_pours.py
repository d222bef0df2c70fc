from tests.support.bar import create_bar


async def test_unbilled_filter_lists_only_overruns_with_their_card(bar):
    await bar.pour(100)
    await bar.pour(130, requestedMl=100)

    response = await bar.operator_client.get(f"/venues/{bar.venue.id}/pours?kind=unbilled")

    [pour] = response.json()["items"]
    assert (pour["unbilledMl"], pour["unbilledMinor"]) == (30, 360)
    assert (pour["holderName"], pour["cardLast4"]) == ("Ana Pop", bar.card.number_last4)


async def test_pours_of_another_venue_are_not_listed(bar, factory):
    other_bar = await create_bar(factory)
    await other_bar.pour(100)

    response = await bar.operator_client.get(f"/venues/{bar.venue.id}/pours")

    assert response.json()["items"] == []


async def test_pour_says_when_its_card_has_changed_holder(bar, factory):
    await bar.pour(100)
    await factory.update(bar.card, owner_id=None, generation=1)

    response = await bar.operator_client.get(f"/venues/{bar.venue.id}/pours")

    assert response.json()["items"][0]["hasHolderChanged"] is True
