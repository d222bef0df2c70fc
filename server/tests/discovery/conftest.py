import pytest


@pytest.fixture
async def visitor_client(factory):
    """A signed-in user without any record."""
    return await factory.sign_in(await factory.create_user())
