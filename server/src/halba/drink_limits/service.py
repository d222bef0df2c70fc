from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import Change
from halba.cards.audit import record_staff_action
from halba.core.business_day import get_business_date
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Message
from halba.drink_limits.allowance import fetch_allowance
from halba.drink_limits.schemas import DrinkLimitExtensionCreate
from halba.models.audit import AuditAction
from halba.models.card import Card
from halba.models.drink_limit import DrinkLimitExtension
from halba.venues.access import Staff, get_venue_record

OWN_CARD = Message(
    en="Ask a colleague to extend your own drink limit.",
    ro="Roagă un coleg să îți mărească limita de băuturi.",
)
NO_DRINK_LIMIT = Message(
    en="This card has no drink limit.", ro="Acest card nu are o limită de băuturi."
)


async def extend_drink_limit(
    db: AsyncSession, staff: Staff, card_id: UUID, body: DrinkLimitExtensionCreate
) -> None:
    card = await get_venue_record(db, staff, Card, card_id, lock=True)
    if card.owner_id == staff.user.id:
        raise DomainError(ErrorCode.FORBIDDEN, OWN_CARD)
    db.add(
        DrinkLimitExtension(
            venue_id=card.venue_id,
            card_id=card.id,
            card_generation=card.generation,
            holder_id=card.owner_id,
            business_date=get_business_date(staff.venue, get_current_time()),
            drink_count=body.drink_count,
        )
    )
    allowance = await fetch_allowance(db, card, staff.venue)
    if allowance is None:
        raise DomainError(ErrorCode.INVALID_STATE, NO_DRINK_LIMIT)
    new_limit = allowance.limit_drink_count
    change = Change("drink_limit", new_limit - body.drink_count, new_limit)
    record_staff_action(db, staff, AuditAction.DRINK_LIMIT_EXTENDED, card, change)
