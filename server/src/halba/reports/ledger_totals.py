"""The terms of a report that come from the ledger alone."""

from collections import Counter

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from halba.models.card import Card
from halba.models.ledger import CardTransaction, TransactionType
from halba.reports.period import Period


async def sum_amounts_by_type(db: AsyncSession, period: Period) -> Counter[TransactionType]:
    """The sums have the ledger's signs, so pours and refunds are negative."""
    rows = await db.execute(
        select(CardTransaction.type, func.sum(CardTransaction.amount_minor))
        .where(period.build_contains_transaction())
        .group_by(CardTransaction.type)
    )
    return Counter({transaction_type: int(amount_minor) for transaction_type, amount_minor in rows})


def get_revenue(amounts_by_type: Counter[TransactionType]) -> int:
    return -amounts_by_type[TransactionType.POUR] - amounts_by_type[TransactionType.VOID]


async def get_closing_liability(db: AsyncSession, period: Period) -> int:
    """Sum the ledger from its nearer end, so that a recent day reads only the rows after it."""
    of_venue = CardTransaction.venue_id == period.venue_id
    business_date = CardTransaction.business_date
    bounds = select(func.min(business_date), func.max(business_date)).where(of_venue)
    earliest_date, latest_date = (await db.execute(bounds)).one()
    if earliest_date is None:
        return 0
    if period.last_date - earliest_date < latest_date - period.last_date:
        return await _sum_column(
            db, CardTransaction.amount_minor, of_venue & (business_date <= period.last_date)
        )
    balances_minor = await _sum_column(db, Card.balance_minor, Card.venue_id == period.venue_id)
    return balances_minor - await _sum_column(
        db, CardTransaction.amount_minor, of_venue & (business_date > period.last_date)
    )


async def _sum_column(
    db: AsyncSession, column: QueryableAttribute[int], condition: ColumnElement[bool]
) -> int:
    return int(await db.scalar(select(func.sum(column)).where(condition)) or 0)
