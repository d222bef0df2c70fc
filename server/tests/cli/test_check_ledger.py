import pytest
from sqlalchemy import update

from halba.core.clock import get_current_time
from halba.models.card import Card
from halba.models.keg import Keg
from halba.models.ledger import LedgerSubtotal
from halba.models.pour import Pour
from halba.models.pour_session import PourSession


async def test_consistent_records_pass(run_command, bar):
    await bar.pour(300)

    assert (await run_command("check-ledger")).exit_code == 0


async def test_keg_that_was_poured_past_empty_passes(run_command, bar):
    await bar.pour(60_000)

    assert (await run_command("check-ledger")).exit_code == 0


@pytest.mark.parametrize(
    ("model", "column_name", "expected_line"),
    [
        (Card, "balance_minor", "card balance_minor of {id} is 7, expected 1400"),
        (Card, "complimentary_minor", "card complimentary_minor of {id} is 7, expected 0"),
        (Pour, "cost_minor", "pour net cost_minor of {id} is 7, expected 3600"),
        (PourSession, "total_ml", "session total_ml of {id} is 7, expected 300"),
        (PourSession, "total_minor", "session total_minor of {id} is 7, expected 3600"),
        (Keg, "remaining_ml", "keg remaining_ml of {id} is 7, expected 49700"),
    ],
)
async def test_corrupted_row_fails_and_is_named(
    run_command, bar, factory, model, column_name, expected_line
):
    await bar.pour(300)
    [record] = await factory.fetch_all(model)
    await factory.update(record, **{column_name: 7})

    result = await run_command("check-ledger")

    assert result.exit_code == 1
    assert expected_line.format(id=record.id) in result.stderr.splitlines()


async def test_corrupted_subtotal_fails_and_is_named(run_command, bar, factory):
    async with factory.open_session.begin() as db:
        await db.execute(update(LedgerSubtotal).values(amount_minor=7))

    result = await run_command("check-ledger")

    assert (
        f"load subtotal of venue {bar.venue.id} on 2027-01-08 is 7, expected 5000" in result.stderr
    )


async def test_void_without_a_ledger_row_fails(run_command, bar, factory):
    await bar.pour(300)
    [pour] = await factory.fetch_all(Pour)
    await factory.update(pour, voided_at=get_current_time())

    result = await run_command("check-ledger")

    assert f"pour net cost_minor of {pour.id} is 0, expected 3600" in result.stderr
