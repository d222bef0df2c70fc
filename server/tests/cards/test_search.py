import pytest

from halba.models.card import CardStatus


async def search(bar, query="", **filters):
    response = await bar.operator_client.get(
        f"/venues/{bar.venue.id}/cards", params={"query": query, **filters}
    )
    return [item["id"] for item in response.raise_for_status().json()["items"]]


@pytest.fixture
async def card(bar, factory):
    owner = await factory.create_user(display_name="Ștefan Brașoveanu", email="stef@example.com")
    await factory.update(bar.card, number_last4="9999")
    return await factory.create_card(
        bar.venue, owner, number="5555555555554444", number_last4="4444"
    )


@pytest.mark.parametrize(
    "query",
    [
        "5555555555554444",
        " 5555 5555-5555 4444 ",
        "4444",
        "44",
        "brasov",
        "BRAȘOV",
        "Braşov",
        "brasoveanu stefan",
        "Stef@Example.com",
    ],
)
async def test_search_finds_the_card(bar, card, query):
    assert await search(bar, query) == [str(card.id)]


@pytest.mark.parametrize("query", ["%", "_"])
async def test_symbols_match_nothing(bar, card, query):
    assert await search(bar, query) == []


async def test_number_prefix_matches_nothing(bar, card):
    assert await search(bar, card.number[:15]) == []


async def test_acceptance_check_12_another_venues_card_is_not_found(bar, factory):
    owner = await factory.create_user(display_name="Vlad Dinu")
    card = await factory.create_card(await factory.create_venue(), owner)

    assert await search(bar, card.number) + await search(bar, "Vlad Dinu") == []


async def test_linked_filter_separates_unowned_cards(bar, blank_card):
    assert await search(bar, linked=False) == [str(blank_card.id)]


async def test_status_filter_lists_blocked_cards(bar, factory, blank_card):
    await factory.update(blank_card, status=CardStatus.BLOCKED)

    assert await search(bar, status="blocked") == [str(blank_card.id)]
