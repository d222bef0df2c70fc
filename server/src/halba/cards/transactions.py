"""A card's ledger rows. Rows of earlier holders appear only in the venue's reports."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.cards.access import get_visible_card
from halba.cards.schemas import TransactionPour, TransactionResponse
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.models.card import Card
from halba.models.ledger import CardTransaction
from halba.models.pour import Pour
from halba.models.product import Product
from halba.models.station import Tap
from halba.models.user import User
from halba.venues.person_names import build_person_name

TRANSACTION_ROWS = (
    select(CardTransaction, Card.number_last4, Pour, Product, Tap.number)
    .select_from(CardTransaction)
    .outerjoin(Card, Card.id == CardTransaction.counterpart_card_id)
    .outerjoin(Pour, Pour.id == CardTransaction.pour_id)
    .outerjoin(Product, Product.id == Pour.product_id)
    .outerjoin(Tap, Tap.id == Pour.tap_id)
)


async def list_transactions(
    db: AsyncSession, user: User, card_id: UUID, page: PageRequest
) -> Page[TransactionResponse]:
    card, staff = await get_visible_card(db, user, card_id)
    by_user_name = build_person_name(CardTransaction.by_user_id, card.venue_id)
    transactions = await fetch_page(
        db,
        TRANSACTION_ROWS.add_columns(by_user_name).where(
            CardTransaction.card_id == card.id, CardTransaction.card_generation == card.generation
        ),
        page,
        sort_keys=[CardTransaction.at, CardTransaction.id],
        build_item=_build_transaction,
    )
    if staff is None:
        for transaction in transactions.items:
            transaction.reason = transaction.by_user_id = transaction.by_user_name = None
    return transactions


def _build_transaction(
    transaction: CardTransaction,
    counterpart_last4: str | None,
    pour: Pour | None,
    product: Product | None,
    tap_number: int | None,
    by_user_name: str | None,
) -> TransactionResponse:
    transaction_pour = pour and TransactionPour.from_record(
        pour, product=product, tap_number=tap_number, is_voided=pour.voided_at is not None
    )
    return TransactionResponse.from_record(
        transaction,
        by_user_name=by_user_name,
        counterpart_last4=counterpart_last4,
        pour=transaction_pour,
    )
