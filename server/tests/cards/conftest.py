import pytest

from tests.cards.helpers import verify_guest
from tests.support.bar import create_bar


@pytest.fixture
async def blank_card(bar, factory):
    return await factory.create_card(bar.venue)


@pytest.fixture
async def guest_card(bar, factory):
    """An unowned card with 5,000, held by a verified walk-in guest."""
    card = await factory.create_card(bar.venue, balance_minor=5000)
    await verify_guest(factory, bar.venue, card)
    return card


@pytest.fixture
async def other_bar(factory):
    return await create_bar(factory, name="Curtea Berii")


@pytest.fixture
async def other_customer_client(factory):
    return await factory.sign_in(await factory.create_user(display_name="Mihai Albu"))
