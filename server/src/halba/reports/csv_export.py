"""The ledger rows of a period as CSV, produced one batch at a time."""

from collections.abc import AsyncIterator
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from halba.core.localization import Language
from halba.models.card import Card
from halba.models.ledger import CardTransaction, PaymentMethod, TransactionType
from halba.models.pour import Pour
from halba.models.product import Product
from halba.models.venue import Venue
from halba.reports import csv_format
from halba.reports.period import Period
from halba.venues.person_names import build_person_name

# Formatting a batch blocks the event loop, and with it the station routes.
BATCH_SIZE = 500


class ExportRow(NamedTuple):
    id: UUID
    business_date: date
    at: datetime
    type: TransactionType
    amount_minor: int
    complimentary_minor: int
    payment_method: PaymentMethod | None
    reason: str | None
    operator_name: str | None
    number_last4: str
    product_name: str | None
    volume_ml: int | None


async def stream_transactions(
    session_factory: async_sessionmaker[AsyncSession],
    venue: Venue,
    period: Period,
    language: Language,
) -> AsyncIterator[str]:
    """Each batch has its own session, so a slow download holds no database connection."""
    yield csv_format.format_header(language)
    last_row = None
    while True:
        async with session_factory() as db:
            rows = await _fetch_batch(db, period, last_row)
        yield csv_format.format_rows((_build_cells(row, venue, language) for row in rows), language)
        if len(rows) < BATCH_SIZE:
            return
        last_row = rows[-1]


async def _fetch_batch(
    db: AsyncSession, period: Period, after: ExportRow | None
) -> list[ExportRow]:
    sort_keys = (CardTransaction.business_date, CardTransaction.id)
    statement = (
        select(
            CardTransaction.id,
            CardTransaction.business_date,
            CardTransaction.at,
            CardTransaction.type,
            CardTransaction.amount_minor,
            CardTransaction.complimentary_minor,
            CardTransaction.payment_method,
            CardTransaction.reason,
            build_person_name(CardTransaction.by_user_id, period.venue_id),
            Card.number_last4,
            Product.name,
            Pour.volume_ml,
        )
        .join(Card, Card.id == CardTransaction.card_id)
        .outerjoin(Pour, Pour.id == CardTransaction.pour_id)
        .outerjoin(Product, Product.id == Pour.product_id)
        .order_by(*sort_keys)
        .limit(BATCH_SIZE)
    )
    if after is not None:
        # PostgreSQL starts the index scan at the lower bound of the date, not at the tuple.
        period = Period(period.venue_id, after.business_date, period.last_date)
        statement = statement.where(tuple_(*sort_keys) > (after.business_date, after.id))
    rows = await db.execute(statement.where(period.build_contains_transaction()))
    return [ExportRow._make(row) for row in rows]


def _build_cells(row: ExportRow, venue: Venue, language: Language) -> list[object]:
    """Return the cells in the order of `csv_format.HEADERS`."""
    method_label = row.payment_method and csv_format.PAYMENT_METHOD_LABELS[row.payment_method]
    volume_sign = -1 if row.type == TransactionType.VOID else 1
    return [
        row.business_date.isoformat(),
        f"{row.at.astimezone(ZoneInfo(venue.timezone)):%Y-%m-%d %H:%M:%S}",
        csv_format.TYPE_LABELS[row.type].translate(language),
        csv_format.format_amount(row.amount_minor, language),
        csv_format.format_amount(row.complimentary_minor, language),
        venue.currency,
        method_label and method_label.translate(language),
        csv_format.format_card_number(row.number_last4),
        csv_format.format_user_text(row.product_name),
        row.volume_ml and volume_sign * row.volume_ml,
        csv_format.format_user_text(row.operator_name),
        csv_format.format_user_text(row.reason),
        row.id,
    ]
