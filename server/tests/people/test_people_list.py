from datetime import timedelta

import pytest

from halba.accounts.users import get_or_create_user
from halba.core.clock import get_current_time
from halba.core.localization import Language
from halba.people import listing


async def get_page(bar, **params):
    response = await bar.manager_client.get(f"/venues/{bar.venue.id}/people", params=params)
    return response.json()


async def list_names(bar, **params):
    return [person["displayName"] for person in (await get_page(bar, **params))["items"]]


async def test_staff_are_listed_by_name_with_their_roles(bar):
    people = (await get_page(bar, kind="staff"))["items"]

    assert [(person["displayName"], person["role"]) for person in people] == [
        ("Ioana Marin", "manager"),
        ("Radu Stan", "operator"),
    ]


async def test_users_are_those_with_a_card_or_a_verification_here(bar, factory):
    await factory.create_card(bar.venue, await factory.create_user(display_name="Card"))
    await factory.verify_age(bar.venue, await factory.create_user(display_name="Verification"))
    await factory.create_card(await factory.create_venue(), await factory.create_user())
    await factory.create_card(bar.venue)

    assert await list_names(bar, kind="users") == ["Verification", "Card", "Ana Pop"]


async def test_user_has_only_this_venues_cards_and_verification(bar, factory):
    other_venue = await factory.create_venue()
    await factory.create_card(other_venue, bar.customer)
    await factory.verify_age(other_venue, bar.customer)

    [person] = (await get_page(bar, kind="users"))["items"]

    assert [card["id"] for card in person["cards"]] == [str(bar.card.id)]
    assert person["ageVerification"]["venueId"] == str(bar.venue.id)


async def test_erased_user_is_not_listed(bar, factory):
    await factory.update(bar.customer, email=None, erased_at=get_current_time())

    assert await list_names(bar, kind="users") == []


async def test_account_that_lost_its_address_before_erasure_is_not_listed(bar, factory, clock):
    await bar.customer_client.post("/me/deletion")
    clock.shift(timedelta(days=14))
    async with factory.open_session.begin() as db:
        await get_or_create_user(db, bar.customer.email, Language.ENGLISH)

    assert await list_names(bar, kind="users") == []


@pytest.mark.parametrize("query", ["stefan", " ȘTEFAN ", "Ştefan", "D. Ștefan", "dinu@exa"])
async def test_search_matches_name_or_email_as_typed(bar, factory, query):
    user = await factory.create_user(display_name="Ștefan D.", email="dinu@example.com")
    await factory.create_card(bar.venue, user)

    assert await list_names(bar, kind="users", query=query) == ["Ștefan D."]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("m", ["Ana-Maria Dinu", "Mihai Rusu"]),
        ("di", ["Ana-Maria Dinu"]),
        ("rusu m", ["Mihai Rusu"]),
        ("us", []),
    ],
)
async def test_one_or_two_letters_match_the_start_of_a_word(bar, factory, query, expected_names):
    for index, name in enumerate(["Mihai Rusu", "Toma Albu", "Ana-Maria Dinu"]):
        user = await factory.create_user(display_name=name, email=f"guest{index}@example.com")
        await factory.create_card(bar.venue, user)
    await factory.update(bar.customer, display_name="Vlad", email="vlad@example.com")

    assert await list_names(bar, kind="users", query=query) == expected_names


@pytest.mark.parametrize("rare_match_count", [1, 1000], ids=["common", "rare"])
async def test_search_for_a_symbol_finds_only_the_venues_customers(
    bar, factory, monkeypatch, rare_match_count
):
    monkeypatch.setattr(listing, "RARE_MATCH_COUNT", rare_match_count)
    for venue, name in [(await factory.create_venue(), "50% Bere"), (bar.venue, "100% Bere")]:
        await factory.create_card(venue, await factory.create_user(display_name=name))

    assert await list_names(bar, kind="users", query="%") == ["100% Bere"]


@pytest.mark.parametrize("query", ["%", "_"])
async def test_search_wildcards_are_literal(bar, query):
    assert await list_names(bar, kind="users", query=query) == []


async def test_pages_list_each_user_once(bar, factory):
    for name in ["B", "C"]:
        user = await factory.create_user(display_name=name)
        await factory.create_card(bar.venue, user)
        await factory.create_card(bar.venue, user)

    first_page = await get_page(bar, kind="users", limit=2)

    assert [person["displayName"] for person in first_page["items"]] == ["C", "B"]
    assert await list_names(bar, kind="users", cursor=first_page["nextCursor"]) == ["Ana Pop"]


async def test_operator_cannot_list_people(bar):
    assert (await bar.operator_client.get(f"/venues/{bar.venue.id}/people")).status_code == 403
