import asyncio
from datetime import timedelta

import pytest

from halba.cards.ledger import post_entry
from halba.models.card import Card
from halba.models.ledger import LedgerSubtotal, TransactionType
from halba.reports.tasks import JOBS
from tests.pours.helpers import build_adjustment
from tests.reports.operations import apply_operation, get_summary, post_to_card

FRIDAY = "2027-01-08"


@pytest.fixture
async def concurrent_loads(bar, factory):
    """Eight loads of 100 on Friday, through several database connections."""
    cards = [await factory.create_card(bar.venue) for _ in range(8)]
    await asyncio.gather(
        *(
            apply_operation(
                bar.operator_client, card, "load", amountMinor=100, paymentMethod="cash"
            )
            for card in cards
        )
    )


@pytest.mark.usefixtures("concurrent_loads")
async def test_merge_leaves_one_row_for_a_past_day_and_type(factory, clock):
    assert await factory.count_rows(LedgerSubtotal) > 1
    clock.shift(timedelta(days=3))

    await factory.run_jobs(JOBS)

    [subtotal] = await factory.fetch_all(LedgerSubtotal)
    assert (subtotal.type, subtotal.amount_minor) == (TransactionType.LOAD, 5800)


@pytest.mark.usefixtures("concurrent_loads")
async def test_merge_changes_no_figure_of_a_report(bar, factory, clock):
    await bar.pour(300)
    clock.shift(timedelta(days=3))
    expected_summary = await get_summary(bar, FRIDAY)

    await factory.run_jobs(JOBS)

    assert await get_summary(bar, FRIDAY) == expected_summary


async def test_late_report_adds_to_a_day_that_is_already_merged(bar, factory, clock):
    await bar.pour(100)
    authorisation = await bar.authorise()
    clock.shift(timedelta(days=3))
    await factory.run_jobs(JOBS)

    await bar.report(authorisation, 200)
    await factory.run_jobs(JOBS)

    summary = await get_summary(bar, FRIDAY)
    assert (summary["revenueMinor"], summary["closingLiabilityMinor"]) == (3600, 1400)


async def test_uncommitted_posting_does_not_block_another_cards_posting(bar, factory):
    other_card = await factory.create_card(bar.venue)
    async with factory.open_session() as db:
        await post_entry(db, await db.get(Card, bar.card.id), build_adjustment(bar.card, 100))

        response = await post_to_card(
            bar.operator_client, other_card, "adjust", amountMinor=100, reason="Spilled glass"
        )

    assert response.status_code == 200
