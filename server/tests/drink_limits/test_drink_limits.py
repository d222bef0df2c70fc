"""One standard drink is 304 ml of the bar's 5% beer."""

from datetime import UTC, datetime, timedelta

import pytest

from halba.models.audit import AuditEntry
from halba.models.pour import Pour
from tests.cards.helpers import post_operation
from tests.support.bar import create_bar


@pytest.fixture
async def bar(factory):
    bar = await create_bar(factory, drink_limit=1, age_check_required=False)
    await factory.update(bar.product, price_per_100ml_minor=100)
    return bar


async def fetch_max_volume(bar, card=None):
    return (await bar.authorise(card)).json()["maxVolumeMl"]


async def extend_limit(bar, card, drink_count=1, key=None):
    return await post_operation(
        bar.operator_client, card, "drink-limit-extensions", key, drinkCount=drink_count
    )


async def test_limit_caps_the_volume(bar):
    await bar.pour(200)

    assert await fetch_max_volume(bar) == 104


async def test_reached_limit_refuses(bar):
    await bar.pour(304)

    assert (await bar.authorise()).json()["code"] == "drink_limit_reached"


async def test_limit_counts_all_cards_of_the_owner(bar, factory):
    await bar.pour(200, await factory.create_card(bar.venue, bar.customer, 5000))

    assert await fetch_max_volume(bar) == 104


async def test_limit_counts_an_unreported_authorisation(bar, clock):
    await bar.authorise(requestedMl=200)
    clock.shift(timedelta(minutes=10))

    assert await fetch_max_volume(bar) == 104


async def test_limit_counts_unbilled_volume(bar):
    await bar.pour(200, requestedMl=100)

    assert await fetch_max_volume(bar) == 104


async def test_limit_counts_pours_from_before_a_card_was_linked(bar, factory):
    walk_in_card = await factory.create_card(bar.venue, balance_minor=5000)
    await bar.pour(200, walk_in_card)
    await factory.update(walk_in_card, owner_id=bar.customer.id)

    assert await fetch_max_volume(bar) == 104


async def test_limit_counts_pours_of_a_card_that_was_unlinked_since(bar, factory):
    await bar.pour(200)
    await factory.update(bar.card, owner_id=None, generation=1)

    assert (
        await fetch_max_volume(bar, await factory.create_card(bar.venue, bar.customer, 500)) == 104
    )


async def test_limit_ignores_other_venues(bar, factory):
    other_bar = await create_bar(factory, age_check_required=False)
    await other_bar.pour(300, await factory.create_card(other_bar.venue, bar.customer, 5000))

    assert await fetch_max_volume(bar) == 304


async def test_each_walk_in_card_has_its_own_limit(bar, factory):
    first_card = await factory.create_card(bar.venue, balance_minor=5000)
    second_card = await factory.create_card(bar.venue, balance_minor=5000)
    await bar.pour(200, first_card)

    assert await fetch_max_volume(bar, first_card) == 104
    assert await fetch_max_volume(bar, second_card) == 304


async def test_returned_card_starts_a_new_limit(bar, factory):
    card = await factory.create_card(bar.venue, balance_minor=5000)
    await bar.pour(304, card)
    await factory.update(card, generation=1)

    assert await fetch_max_volume(bar, card) == 304


@pytest.mark.parametrize(("utc_hour", "expected_ml"), [(2, 104), (3, 304)])
async def test_limit_restarts_with_the_business_day(bar, clock, utc_hour, expected_ml):
    await bar.pour(200)
    clock.move_to(datetime(2027, 1, 9, utc_hour, tzinfo=UTC))

    assert await fetch_max_volume(bar) == expected_ml


async def test_alcohol_free_product_is_never_limited(bar, factory):
    await bar.pour(304)
    await factory.update(bar.product, abv=0.5, alcoholic=False)

    assert await fetch_max_volume(bar) == 1000


async def test_void_lowers_the_drink_count(bar, factory):
    await bar.pour(304)
    [pour] = await factory.fetch_all(Pour)

    await bar.manager_client.post(f"/pours/{pour.id}/void", json={"reason": "All foam"})

    assert await fetch_max_volume(bar) == 304


async def test_extension_returns_the_allowance(bar):
    await bar.pour(152)

    response = await extend_limit(bar, bar.card, 2)

    assert response.json()["drinkAllowance"] == {
        "limitDrinkCount": 3,
        "extensionDrinkCount": 2,
        "usedDrinkCount": 0.5,
        "leftDrinkCount": 2.5,
    }


async def test_retried_extension_applies_once(bar):
    await extend_limit(bar, bar.card, key="first-attempt")

    await extend_limit(bar, bar.card, key="first-attempt")

    assert await fetch_max_volume(bar) == 608


async def test_extension_applies_to_all_cards_of_the_owner(bar, factory):
    await extend_limit(bar, await factory.create_card(bar.venue, bar.customer))

    assert await fetch_max_volume(bar) == 608


async def test_extension_applies_to_a_walk_in_guest(bar, factory):
    card = await factory.create_card(bar.venue, balance_minor=5000)

    await extend_limit(bar, card)

    assert await fetch_max_volume(bar, card) == 608


async def test_extension_ends_with_the_business_day(bar, clock):
    await extend_limit(bar, bar.card)
    clock.shift(timedelta(days=1))

    assert await fetch_max_volume(bar) == 304


async def test_extension_is_audited(bar, factory):
    await extend_limit(bar, bar.card, 2)

    [entry] = await factory.fetch_all(AuditEntry)
    assert entry.changes == [{"field": "drinkLimit", "oldValue": 1, "newValue": 3}]


async def test_audit_entry_of_an_extension_names_the_cards_owner(bar, factory):
    await extend_limit(bar, bar.card)

    [entry] = await factory.fetch_all(AuditEntry)
    assert entry.subject_user_id == bar.customer.id


async def test_staff_cannot_extend_their_own_limit(bar, factory):
    own_card = await factory.create_card(bar.venue, bar.operator)

    assert (await extend_limit(bar, own_card)).status_code == 403


async def test_extension_is_refused_without_a_limit(bar, factory):
    await factory.update(bar.venue, drink_limit=None)

    assert (await extend_limit(bar, bar.card)).json()["code"] == "invalid_state"


async def test_customer_sees_the_drinks_left(bar):
    await bar.pour(152)

    [session] = (await bar.customer_client.get("/me/open-sessions")).json()["items"]

    assert session["drinkAllowance"]["leftDrinkCount"] == 0.5
