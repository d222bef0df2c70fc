"""What was sold, by product and by day. A void counts against the day of the void."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, func, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from halba.models.ledger import CardTransaction, TransactionType
from halba.models.pour import Pour
from halba.models.product import Product
from halba.products.schemas import ProductSummary
from halba.reports.period import Period
from halba.reports.schemas import DayTotals, ProductTotals


class SalesRow(NamedTuple):
    """The totals of either a day or a product. The other key is None."""

    business_date: date | None
    product_id: UUID | None
    pour_count: int
    volume_ml: int
    revenue_minor: int


async def fetch_sales_rows(db: AsyncSession, period: Period) -> list[SalesRow]:
    totals = [func.count(), func.sum(Pour.volume_ml), func.sum(Pour.cost_minor)]
    pours = (
        select(Pour.business_date, Pour.product_id, *totals)
        .where(
            period.build_contains_pour(),
            Pour.service_purpose.is_(None),
            Pour.volume_ml > 0,
            # Voiding a pour that cost 0 posts no ledger row that could cancel it here.
            or_(Pour.voided_at.is_(None), Pour.cost_minor > 0),
        )
        .group_by(Pour.business_date, Pour.product_id)
    )
    voids = (
        select(CardTransaction.business_date, Pour.product_id, *(-total for total in totals))
        .join(Pour, Pour.id == CardTransaction.pour_id)
        .where(period.build_contains_transaction(), CardTransaction.type == TransactionType.VOID)
        .group_by(CardTransaction.business_date, Pour.product_id)
    )
    business_date, product_id, *amounts = union_all(pours, voids).subquery().columns
    rows = await db.execute(
        select(
            business_date, product_id, *(func.sum(amount).cast(BigInteger) for amount in amounts)
        ).group_by(func.grouping_sets(business_date, product_id))
    )
    return [SalesRow._make(row) for row in rows]


async def list_product_totals(db: AsyncSession, rows: Sequence[SalesRow]) -> list[ProductTotals]:
    rows_by_product_id = {row.product_id: row for row in rows if row.product_id}
    products = await db.scalars(select(Product).where(Product.id.in_(rows_by_product_id)))
    totals = [
        ProductTotals.from_record(
            rows_by_product_id[product.id], product=ProductSummary.from_record(product)
        )
        for product in products
    ]
    return sorted(totals, key=lambda total: (-total.revenue_minor, total.product.name))


def list_day_totals(rows: Sequence[SalesRow], period: Period) -> list[DayTotals]:
    rows_by_date = {row.business_date: row for row in rows if row.business_date}
    return [
        DayTotals.from_record(rows_by_date.get(day) or SalesRow(day, None, 0, 0, 0))
        for day in period.list_dates()
    ]
