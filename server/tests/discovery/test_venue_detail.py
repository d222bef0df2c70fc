from datetime import timedelta

import pytest

from halba.core.clock import get_current_time
from halba.models.card import CardStatus
from halba.models.keg import KegStatus
from tests.discovery.helpers import create_happy_hour


async def get_detail(client, venue):
    return (await client.get(f"/venues/{venue.id}")).raise_for_status().json()


async def list_menu(bar):
    response = await bar.customer_client.get(f"/venues/{bar.venue.id}/menu")
    return response.raise_for_status().json()["items"]


async def test_balance_sums_only_the_callers_cards_at_that_venue(bar, factory):
    await factory.create_card(bar.venue, bar.customer, balance_minor=700)
    await factory.create_card(bar.venue, bar.operator, balance_minor=10)
    await factory.create_card(await factory.create_venue(), bar.customer, balance_minor=20)

    detail = await get_detail(bar.customer_client, bar.venue)

    assert (detail["cardCount"], detail["balanceMinor"]) == (2, 5700)


async def test_balance_of_a_blocked_card_is_reported_separately(bar, factory):
    card = await factory.create_card(bar.venue, bar.customer, balance_minor=700)
    await factory.update(card, status=CardStatus.BLOCKED)

    detail = await get_detail(bar.customer_client, bar.venue)

    assert detail["blockedBalanceMinor"] == 700


async def test_age_verification_of_another_venue_does_not_apply(bar, factory):
    detail = await get_detail(bar.customer_client, await factory.create_venue())

    assert detail["ageVerification"] is None


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(0, "verified"), (366, "expired")])
async def test_age_status_is_evaluated_on_read(bar, factory, clock, elapsed_days, expected_status):
    clock.shift(timedelta(days=elapsed_days))

    detail = await get_detail(await factory.sign_in(bar.customer), bar.venue)

    assert detail["ageVerification"]["status"] == expected_status


async def test_drinks_left_drop_with_a_pour(bar, factory):
    await factory.update(bar.venue, drink_limit=3)
    await bar.pour(304)

    detail = await get_detail(bar.customer_client, bar.venue)

    assert detail["drinkAllowance"]["leftDrinkCount"] == 2


@pytest.mark.parametrize("path_suffix", ["", "/menu"])
async def test_closed_venue_is_not_found(bar, factory, path_suffix):
    await factory.update(bar.venue, closed_at=get_current_time())

    response = await bar.customer_client.get(f"/venues/{bar.venue.id}{path_suffix}")

    assert response.status_code == 404


async def test_product_on_two_taps_is_listed_once(bar, factory):
    await factory.create_keg(bar.product, await factory.create_tap(bar.station, 7))

    [item] = await list_menu(bar)

    assert item["tapNumbers"] == [1, 7]


async def test_menu_is_paged_in_tap_order(bar, factory):
    for name, tap_number in [("Ale", 10), ("Bock", 2)]:
        product = await factory.create_product(bar.venue, name=name)
        await factory.create_keg(product, await factory.create_tap(bar.station, tap_number))
    path = f"/venues/{bar.venue.id}/menu"

    first_page = (await bar.customer_client.get(path, params={"limit": 2})).json()
    params = {"cursor": first_page["nextCursor"]}
    second_page = (await bar.customer_client.get(path, params=params)).json()

    items = first_page["items"] + second_page["items"]
    assert [item["name"] for item in items] == ["Someș Pils", "Bock", "Ale"]


async def test_menu_omits_a_disabled_tap(bar, factory):
    await factory.update(bar.tap, enabled=False)

    assert await list_menu(bar) == []


async def test_menu_omits_an_empty_keg(bar, factory):
    await factory.update(bar.keg, status=KegStatus.EMPTY, remaining_ml=0)

    assert await list_menu(bar) == []


async def test_menu_omits_a_keg_that_is_off_tap(bar, factory):
    await factory.update(bar.keg, tap_id=None)

    assert await list_menu(bar) == []


async def test_venue_without_a_digital_menu_lists_nothing(bar, factory):
    await factory.update(bar.venue, has_digital_menu=False)

    assert await list_menu(bar) == []


async def test_happy_hour_shows_both_prices_and_the_end_time(bar, factory):
    await create_happy_hour(factory, bar.venue)

    [item] = await list_menu(bar)

    assert item["pricePer100mlMinor"] == 1200
    assert item["happyHour"] == {
        "pricePer100mlMinor": 900,
        "discountPercent": 25,
        "endsAt": "2027-01-08T19:00:00Z",
    }


async def test_happy_hour_price_is_gone_at_its_end_time(bar, factory, clock):
    await create_happy_hour(factory, bar.venue)
    clock.shift(timedelta(hours=1))

    [item] = await list_menu(bar)

    assert item["happyHour"] is None
