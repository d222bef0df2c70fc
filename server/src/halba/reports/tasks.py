from datetime import timedelta

from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.core.jobs import Job
from halba.core.settings import Settings
from halba.models.ledger import LedgerSubtotal
from halba.reports.period import LATEST_END

# No database connection has this process id.
MERGED_PID = 0


async def merge_ledger_subtotals(db: AsyncSession, _settings: Settings) -> None:
    """Replace the rows of each past day and type with their sum, so that reports read fewer."""
    keys = [LedgerSubtotal.venue_id, LedgerSubtotal.business_date, LedgerSubtotal.type]
    removed = (
        delete(LedgerSubtotal)
        .where(
            LedgerSubtotal.backend_pid != MERGED_PID,
            LedgerSubtotal.business_date <= (get_current_time() - LATEST_END).date(),
        )
        .returning(*keys, LedgerSubtotal.amount_minor)
        .cte()
    )
    *removed_keys, amount_minor = removed.columns
    sums = insert(LedgerSubtotal).from_select(
        [*keys, LedgerSubtotal.backend_pid, LedgerSubtotal.amount_minor],
        select(*removed_keys, literal(MERGED_PID), func.sum(amount_minor)).group_by(*removed_keys),
    )
    await db.execute(
        sums.on_conflict_do_update(
            index_elements=[*keys, LedgerSubtotal.backend_pid],
            set_={"amount_minor": LedgerSubtotal.amount_minor + sums.excluded.amount_minor},
        )
    )


JOBS = [Job(merge_ledger_subtotals, timedelta(hours=1))]
