import pytest

from halba.reports.ledger_check import find_discrepancies


@pytest.fixture
async def consistent_ledger(factory):
    """Fail the test if it leaves a total that disagrees with its records."""
    yield
    async with factory.open_session() as db:
        assert await find_discrepancies(db) == []
