"""What was sold, by product and by day. A void counts against the day of the void."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.models.ledger import CardTransaction, TransactionType
from halba.models.pour import Pour
from halba.models.product import Product
from halba.products.schemas import ProductSummary
from halba.reports.period import Period
from halba.reports.schemas import DayTotals, ProductTotals


class SalesRow(NamedTuple):
    business_date: date
    product_id: UUID
    pour_count: int
    volume_ml: int
    revenue_minor: int


async def fetch_sales_rows(db: AsyncSession, period: Period) -> list[SalesRow]:
    """Return the pours of each day and product, and the voids as rows with negative values."""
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
    return [
        SalesRow._make(row) for statement in (pours, voids) for row in await db.execute(statement)
    ]


async def group_by_product(db: AsyncSession, rows: Sequence[SalesRow]) -> list[ProductTotals]:
    rows_by_product_id = defaultdict(list)
    for row in rows:
        rows_by_product_id[row.product_id].append(row)
    products = await db.scalars(select(Product).where(Product.id.in_(rows_by_product_id)))
    totals = [
        ProductTotals(
            product=ProductSummary.from_record(product),
            pour_count=sum(row.pour_count for row in rows_by_product_id[product.id]),
            volume_ml=sum(row.volume_ml for row in rows_by_product_id[product.id]),
            revenue_minor=sum(row.revenue_minor for row in rows_by_product_id[product.id]),
        )
        for product in products
    ]
    return sorted(totals, key=lambda total: (-total.revenue_minor, total.product.name))


def group_by_day(rows: Sequence[SalesRow], period: Period) -> list[DayTotals]:
    volumes_ml: Counter[date] = Counter()
    revenues_minor: Counter[date] = Counter()
    for row in rows:
        volumes_ml[row.business_date] += row.volume_ml
        revenues_minor[row.business_date] += row.revenue_minor
    return [
        DayTotals(business_date=day, volume_ml=volumes_ml[day], revenue_minor=revenues_minor[day])
        for day in period.list_dates()
    ]
