"""Compares each stored total with the records that it summarises."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from halba.kegs.usage import build_unclamped_level
from halba.models.card import Card
from halba.models.keg import Keg
from halba.models.ledger import CardTransaction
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
    return discrepancies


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
