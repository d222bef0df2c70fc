"""The terms of a report that come from the ledger alone."""

from collections import Counter

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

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
    """Work back from the current balances, which reads no ledger row up to the period's end."""
    balances = select(func.coalesce(func.sum(Card.balance_minor), 0)).where(
        Card.venue_id == period.venue_id
    )
    later_amounts = select(func.coalesce(func.sum(CardTransaction.amount_minor), 0)).where(
        CardTransaction.venue_id == period.venue_id,
        CardTransaction.business_date > period.last_date,
    )
    result = await db.execute(select(balances.scalar_subquery() - later_amounts.scalar_subquery()))
    return int(result.scalar_one())
