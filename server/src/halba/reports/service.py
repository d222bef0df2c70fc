from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.database import force_custom_plans
from halba.models.ledger import TransactionType
from halba.models.venue import Venue
from halba.reports import ledger_totals, sales, till
from halba.reports.period import Period
from halba.reports.schemas import ReportSummary


async def build_summary(db: AsyncSession, venue: Venue, period: Period) -> ReportSummary:
    await _begin_snapshot(db)
    await force_custom_plans(db)
    amounts = await ledger_totals.sum_amounts_by_type(db, period)
    closing_liability_minor = await ledger_totals.get_closing_liability(db, period)
    till_rows = await till.fetch_till_rows(db, period)
    sales_rows = await sales.fetch_sales_rows(db, period)
    by_product = await sales.list_product_totals(db, sales_rows)
    return ReportSummary(
        first_date=period.first_date,
        last_date=period.last_date,
        currency=venue.currency,
        opening_liability_minor=closing_liability_minor - amounts.total(),
        loads_minor=amounts[TransactionType.LOAD],
        revenue_minor=ledger_totals.get_revenue(amounts),
        refunds_minor=-amounts[TransactionType.REFUND],
        adjustments_minor=amounts[TransactionType.ADJUST],
        closing_liability_minor=closing_liability_minor,
        voids_minor=amounts[TransactionType.VOID],
        pour_count=sum(totals.pour_count for totals in by_product),
        volume_ml=sum(totals.volume_ml for totals in by_product),
        by_payment_method=till.group_by_payment_method(till_rows),
        by_operator=till.group_by_operator(till_rows),
        by_product=by_product,
        by_day=sales.list_day_totals(sales_rows, period),
    )


async def _begin_snapshot(db: AsyncSession) -> None:
    """Make the following statements see the same rows, so that the terms agree during service."""
    # The isolation level is fixed by the first statement, which authenticated the request.
    await db.commit()
    await db.connection(execution_options={"isolation_level": "REPEATABLE READ"})
