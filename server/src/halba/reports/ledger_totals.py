"""The terms of a report that come from the ledger alone."""

from collections import Counter

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.models.ledger import LedgerSubtotal, TransactionType
from halba.reports.period import Period


async def sum_amounts_by_type(db: AsyncSession, period: Period) -> Counter[TransactionType]:
    """The sums have the ledger's signs, so pours and refunds are negative."""
    rows = await db.execute(
        select(LedgerSubtotal.type, func.sum(LedgerSubtotal.amount_minor))
        .where(
            LedgerSubtotal.venue_id == period.venue_id,
            LedgerSubtotal.business_date.between(period.first_date, period.last_date),
        )
        .group_by(LedgerSubtotal.type)
    )
    return Counter({transaction_type: int(amount_minor) for transaction_type, amount_minor in rows})


def get_revenue(amounts_by_type: Counter[TransactionType]) -> int:
    return -amounts_by_type[TransactionType.POUR] - amounts_by_type[TransactionType.VOID]


async def get_closing_liability(db: AsyncSession, period: Period) -> int:
    total_minor = await db.scalar(
        select(func.sum(LedgerSubtotal.amount_minor)).where(
            LedgerSubtotal.venue_id == period.venue_id,
            LedgerSubtotal.business_date <= period.last_date,
        )
    )
    return int(total_minor or 0)
