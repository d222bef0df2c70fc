"""Compares each stored total with the records that it summarises."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from halba.kegs.usage import build_unclamped_level
from halba.models.card import Card
from halba.models.keg import Keg
from halba.models.ledger import CardTransaction, LedgerSubtotal, TransactionType
from halba.models.pour import Pour
from halba.models.pour_session import PourSession

Amount = ColumnElement[int] | QueryableAttribute[int]
Comparison = Select[UUID, int, int]


async def find_discrepancies(db: AsyncSession) -> list[str]:
    """Return one line for each disagreement. Each comparison reads one consistent snapshot."""
    discrepancies = []
    for label, comparison in _build_comparisons().items():
        _, stored, expected = comparison.selected_columns
        rows = await db.execute(comparison.where(stored != expected))
        discrepancies += [
            f"{label} of {record_id} is {stored_value}, expected {expected_value}"
            for record_id, stored_value, expected_value in rows
        ]
    return discrepancies + await _find_subtotal_discrepancies(db)


async def _find_subtotal_discrepancies(db: AsyncSession) -> list[str]:
    amounts = union_all(
        _select_amounts(LedgerSubtotal, stored=LedgerSubtotal.amount_minor, expected=literal(0)),
        _select_amounts(CardTransaction, stored=literal(0), expected=CardTransaction.amount_minor),
    ).subquery()
    keys = amounts.c.venue_id, amounts.c.business_date, amounts.c.type
    stored, expected = func.sum(amounts.c.stored), func.sum(amounts.c.expected)
    rows = await db.execute(
        select(*keys, stored, expected).group_by(*keys).having(stored != expected)
    )
    return [
        f"{transaction_type} subtotal of venue {venue_id} on {business_date} "
        f"is {stored_value}, expected {expected_value}"
        for venue_id, business_date, transaction_type, stored_value, expected_value in rows
    ]


def _select_amounts(
    model: type[LedgerSubtotal | CardTransaction], *, stored: Amount, expected: Amount
) -> Select[UUID, date, TransactionType, int, int]:
    return select(
        model.venue_id,
        model.business_date,
        model.type,
        stored.label("stored"),
        expected.label("expected"),
    )


def _build_comparisons() -> dict[str, Comparison]:
    of_card = CardTransaction.card_id == Card.id
    of_session = (Pour.session_id == PourSession.id, Pour.voided_at.is_(None))
    return {
        "card balance_minor": select(
            Card.id, Card.balance_minor, _build_sum(CardTransaction.amount_minor, of_card)
        ),
        "card complimentary_minor": select(
            Card.id,
            Card.complimentary_minor,
            _build_sum(CardTransaction.complimentary_minor, of_card),
        ),
        "pour net cost_minor": select(
            Pour.id,
            case((Pour.voided_at.is_(None), Pour.cost_minor), else_=0),
            -_build_sum(CardTransaction.amount_minor, CardTransaction.pour_id == Pour.id),
        ),
        "session total_ml": select(
            PourSession.id, PourSession.total_ml, _build_sum(Pour.volume_ml, *of_session)
        ),
        "session total_minor": select(
            PourSession.id, PourSession.total_minor, _build_sum(Pour.cost_minor, *of_session)
        ),
        "keg remaining_ml": select(
            Keg.id, Keg.remaining_ml, func.greatest(build_unclamped_level(), 0)
        ),
    }


def _build_sum(amount: Amount, *conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return select(func.coalesce(func.sum(amount), 0)).where(*conditions).scalar_subquery()
