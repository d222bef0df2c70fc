"""One card, as staff or its owner see it."""

from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.ext.asyncio import AsyncSession

from halba.age_verifications.current import find_holder_verification
from halba.cards.access import get_visible_card
from halba.cards.balance import get_paid_minor
from halba.cards.listing import CARDS_WITH_HOLDER, build_card_response, build_list_item
from halba.cards.reservations import build_reserved_minor
from halba.cards.schemas import CardResponse, StaffCard
from halba.core.clock import get_current_time
from halba.drink_limits.allowance import fetch_allowance
from halba.models.card import Card
from halba.models.pour_session import PourSession
from halba.models.user import User
from halba.models.venue import Venue
from halba.sessions.status import build_is_open
from halba.venues.access import Staff


async def fetch_card(db: AsyncSession, user: User, card_id: UUID) -> StaffCard | CardResponse:
    card, staff = await get_visible_card(db, user, card_id)
    if staff is not None:
        return await fetch_staff_card(db, staff, card.id)
    return build_card_response(card, await db.get_one(Venue, card.venue_id))


async def fetch_staff_card(db: AsyncSession, staff: Staff, card_id: UUID) -> StaffCard:
    """`card_id` must be a card of `staff`'s venue."""
    now = get_current_time()
    result = await db.execute(
        CARDS_WITH_HOLDER.add_columns(PourSession, build_reserved_minor(now))
        .outerjoin(PourSession, and_(PourSession.card_id == Card.id, build_is_open(now)))
        .where(Card.id == card_id, Card.venue_id == staff.venue.id)
        .execution_options(populate_existing=True)
    )
    card, holder, open_session, reserved_minor = result.one()
    available_minor = card.balance_minor - reserved_minor
    return StaffCard.from_record(
        build_list_item(card, holder),
        venue=staff.venue,
        available_minor=available_minor,
        reserved_minor=reserved_minor,
        refundable_minor=min(get_paid_minor(card), available_minor),
        open_session=open_session,
        age_check_required=staff.venue.age_check_required,
        age_verification=await find_holder_verification(db, card),
        drink_allowance=await fetch_allowance(db, card, staff.venue),
    )
