"""The only code that changes a card's balance."""

from dataclasses import dataclass, fields
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Insert, bindparam, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from halba.models.base import create_id
from halba.models.card import Card
from halba.models.ledger import CardTransaction, PaymentMethod, TransactionType


@dataclass(frozen=True, kw_only=True)
class LedgerEntry:
    card_id: UUID
    type: TransactionType
    amount_minor: int
    complimentary_minor: int
    business_date: date
    at: datetime
    payment_method: PaymentMethod | None = None
    reason: str | None = None
    by_user_id: UUID | None = None
    pour_id: UUID | None = None
    counterpart_card_id: UUID | None = None

    def build_parameters(self) -> dict[str, object]:
        """Return the bind parameters of `POST_ENTRY`."""
        values = {"id": create_id(), **vars(self)}
        return {f"entry_{name}": value for name, value in values.items()}


def _build_posting_statement() -> Insert:
    columns = CardTransaction.__table__.columns
    names = ["id", *(field.name for field in fields(LedgerEntry))]
    entry = {name: bindparam(f"entry_{name}", type_=columns[name].type) for name in names}
    card = (
        update(Card)
        .where(Card.id == entry["card_id"], entry["amount_minor"] != 0)
        .values(
            balance_minor=Card.balance_minor + entry["amount_minor"],
            complimentary_minor=Card.complimentary_minor + entry["complimentary_minor"],
        )
        .returning(Card.venue_id, Card.generation)
        .cte("posted_card")
    )
    return insert(CardTransaction).from_select(
        [*names, "venue_id", "card_generation"],
        select(*entry.values(), card.c.venue_id, card.c.generation),
    )


# Appends a ledger row and moves the balance by its amount; an amount of 0 does neither. The caller
# holds the card's row lock. Settling a pour embeds it as a CTE, which saves a round trip.
POST_ENTRY = _build_posting_statement()


async def post_entry(db: AsyncSession, card: Card, entry: LedgerEntry) -> None:
    """Post `entry` to the locked `card`, and reload the card's amounts."""
    await db.flush()
    connection = await db.connection()
    await connection.execute(POST_ENTRY, entry.build_parameters())
    await db.refresh(card, ["balance_minor", "complimentary_minor"])


def get_complimentary_share(debit_minor: int, complimentary_minor: int) -> int:
    """Return how much of the positive `debit_minor` is complimentary credit, which goes first."""
    return min(debit_minor, complimentary_minor)
