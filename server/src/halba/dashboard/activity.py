"""The latest ledger rows of a business day."""

from sqlalchemy import and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.dashboard.schemas import Activity
from halba.models.card import Card
from halba.models.ledger import CardTransaction, TransactionType
from halba.models.pour import Pour
from halba.models.product import Product
from halba.models.station import Tap
from halba.models.user import User
from halba.reports.period import Period
from halba.venues.person_names import build_person_name

ACTIVITY_COUNT = 15


async def fetch_activity(db: AsyncSession, today: Period) -> list[Activity]:
    newest_first = (CardTransaction.at.desc(), CardTransaction.id.desc())
    # Limiting before the joins keeps them to these rows.
    latest_ids = (
        select(CardTransaction.id)
        .where(
            today.build_contains_transaction(),
            or_(CardTransaction.type != TransactionType.TRANSFER, CardTransaction.amount_minor < 0),
        )
        .order_by(*newest_first)
        .limit(ACTIVITY_COUNT)
        .correlate(None)
    )
    is_holder = and_(User.id == Card.owner_id, Card.generation == CardTransaction.card_generation)
    rows = await db.execute(
        select(
            CardTransaction.id,
            CardTransaction.type,
            CardTransaction.amount_minor,
            CardTransaction.payment_method,
            CardTransaction.card_id,
            CardTransaction.at,
            Card.number_last4.label("card_last4"),
            func.nullif(User.display_name, "").label("holder_name"),
            build_person_name(CardTransaction.by_user_id, today.venue_id).label("by_user_name"),
            Pour.volume_ml,
            Tap.number.label("tap_number"),
            Product,
        )
        .join(Card, Card.id == CardTransaction.card_id)
        .outerjoin(User, is_holder)
        .outerjoin(Pour, Pour.id == CardTransaction.pour_id)
        .outerjoin(Product, Product.id == Pour.product_id)
        .outerjoin(Tap, Tap.id == Pour.tap_id)
        .where(CardTransaction.id.in_(latest_ids))
        .order_by(*newest_first)
    )
    return [Activity.from_record(row, product=row.Product) for row in rows]
