from datetime import timedelta

from halba.dashboard.activity import ACTIVITY_COUNT
from tests.reports.operations import apply_operation


async def test_pour_names_its_holder_product_and_tap(bar, get_dashboard):
    await bar.pour(300)

    pour = (await get_dashboard())["activity"][0]

    assert (pour["holderName"], pour["product"]["name"]) == ("Ana Pop", "Someș Pils")
    assert (pour["tapNumber"], pour["volumeMl"], pour["amountMinor"]) == (1, 300, -3600)


async def test_load_names_its_operator(bar, get_dashboard):
    await apply_operation(
        bar.operator_client, bar.card, "load", amountMinor=100, paymentMethod="cash"
    )

    load = (await get_dashboard())["activity"][0]

    assert (load["type"], load["byUserName"]) == ("load", "Radu Stan")


async def test_transfer_appears_once(bar, factory, get_dashboard):
    target = await factory.create_card(bar.venue)
    await apply_operation(
        bar.operator_client, bar.card, "transfer", targetCardId=str(target.id), amountMinor=700
    )

    activity = (await get_dashboard())["activity"]

    assert [item["type"] for item in activity] == ["transfer", "load"]


async def test_earlier_rows_are_not_attributed_to_the_next_owner(bar, factory, get_dashboard):
    next_owner = await factory.create_user(display_name="Mihai Dan")
    await factory.update(bar.card, owner_id=next_owner.id, generation=1)

    [load] = (await get_dashboard())["activity"]

    assert load["holderName"] is None


async def test_feed_holds_only_the_latest_rows(bar, factory, clock, get_dashboard):
    for balance_minor in range(1, ACTIVITY_COUNT + 1):
        clock.shift(timedelta(seconds=1))
        await factory.create_card(bar.venue, balance_minor=balance_minor)

    activity = (await get_dashboard())["activity"]

    assert [item["amountMinor"] for item in activity] == list(range(ACTIVITY_COUNT, 0, -1))
