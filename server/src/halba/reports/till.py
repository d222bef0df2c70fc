"""The money that staff handled, by payment method and by operator."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.models.ledger import CardTransaction, PaymentMethod, TransactionType
from halba.reports.period import Period
from halba.reports.schemas import OperatorTotals, PaymentMethodTotals
from halba.venues.person_names import build_person_name

TILL_TYPES = [TransactionType.LOAD, TransactionType.REFUND, TransactionType.ADJUST]


class TillRow(NamedTuple):
    user_id: UUID | None
    name: str | None
    type: TransactionType
    payment_method: PaymentMethod | None
    amount_minor: int


async def fetch_till_rows(db: AsyncSession, period: Period) -> list[TillRow]:
    rows = await db.execute(
        select(
            CardTransaction.by_user_id,
            build_person_name(CardTransaction.by_user_id, period.venue_id),
            CardTransaction.type,
            CardTransaction.payment_method,
            func.sum(CardTransaction.amount_minor).cast(BigInteger),
        )
        .where(period.build_contains_transaction(), CardTransaction.type.in_(TILL_TYPES))
        .group_by(CardTransaction.by_user_id, CardTransaction.type, CardTransaction.payment_method)
        .order_by(CardTransaction.by_user_id)
    )
    return [TillRow._make(row) for row in rows]


def group_by_payment_method(rows: Sequence[TillRow]) -> list[PaymentMethodTotals]:
    return [
        _build_method_totals(method, [row for row in rows if row.payment_method == method])
        for method in PaymentMethod
    ]


def group_by_operator(rows: Sequence[TillRow]) -> list[OperatorTotals]:
    rows_by_user_id = defaultdict(list)
    for row in rows:
        rows_by_user_id[row.user_id].append(row)
    operators = [_build_operator_totals(user_rows) for user_rows in rows_by_user_id.values()]
    return sorted(operators, key=lambda operator: -operator.loads_minor)


def _build_method_totals(method: PaymentMethod, rows: Sequence[TillRow]) -> PaymentMethodTotals:
    loads_minor = _sum_amounts(rows, TransactionType.LOAD)
    refunds_minor = -_sum_amounts(rows, TransactionType.REFUND)
    return PaymentMethodTotals(
        payment_method=method,
        loads_minor=loads_minor,
        refunds_minor=refunds_minor,
        net_minor=loads_minor - refunds_minor,
    )


def _build_operator_totals(rows: Sequence[TillRow]) -> OperatorTotals:
    return OperatorTotals(
        user_id=rows[0].user_id,
        name=rows[0].name,
        loads_minor=_sum_amounts(rows, TransactionType.LOAD),
        refunds_minor=-_sum_amounts(rows, TransactionType.REFUND),
        adjustments_minor=_sum_amounts(rows, TransactionType.ADJUST),
        by_payment_method=group_by_payment_method(rows),
    )


def _sum_amounts(rows: Sequence[TillRow], transaction_type: TransactionType) -> int:
    return sum(row.amount_minor for row in rows if row.type == transaction_type)
