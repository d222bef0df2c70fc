"""Reversing a pour's charge. The beer stays drawn from its keg."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import Change
from halba.cards.audit import record_staff_action
from halba.cards.ledger import LedgerEntry, post_entry
from halba.core.business_day import get_business_date
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Message
from halba.models.audit import AuditAction
from halba.models.card import Card
from halba.models.ledger import CardTransaction, TransactionType
from halba.models.pour import Pour
from halba.models.pour_session import PourSession
from halba.pours.schemas import VenuePourResponse
from halba.pours.service import get_venue_pour
from halba.venues.access import Staff, get_venue_record

ALREADY_VOIDED = Message(
    en="This pour has already been voided.", ro="Această turnare a fost deja anulată."
)
HOLDER_CHANGED = Message(
    en="The card has been returned or unlinked since, so this pour can't be voided.",
    ro="Cardul a fost între timp returnat sau dezasociat, așa că turnarea nu poate fi anulată.",
)
SERVICE_POUR = Message(
    en="A service pour isn't charged, so there is nothing to void.",
    ro="O turnare de serviciu nu se plătește, deci nu are ce fi anulat.",
)


async def void_pour(
    db: AsyncSession, manager: Staff, pour_id: UUID, reason: str
) -> VenuePourResponse:
    card_id = (await get_venue_record(db, manager, Pour, pour_id)).card_id
    card = await get_venue_record(db, manager, Card, card_id, lock=True)
    pour = await get_venue_record(db, manager, Pour, pour_id, lock=True)
    _check_voidable(pour, card)

    now = get_current_time()
    pour.voided_at = now
    debited_complimentary_minor = await db.scalar(
        select(CardTransaction.complimentary_minor).where(
            CardTransaction.pour_id == pour.id, CardTransaction.type == TransactionType.POUR
        )
    )
    reversal = LedgerEntry(
        card_id=card.id,
        type=TransactionType.VOID,
        amount_minor=pour.cost_minor,
        complimentary_minor=-(debited_complimentary_minor or 0),
        reason=reason,
        by_user_id=manager.user.id,
        pour_id=pour.id,
        business_date=get_business_date(manager.venue, now),
        at=now,
    )
    await post_entry(db, card, reversal)
    await db.execute(
        update(PourSession)
        .where(PourSession.id == pour.session_id)
        .values(
            total_ml=PourSession.total_ml - pour.volume_ml,
            total_minor=PourSession.total_minor - pour.cost_minor,
        )
    )
    change = Change("cost_minor", pour.cost_minor, 0)
    record_staff_action(db, manager, AuditAction.POUR_VOIDED, card, change)
    return await get_venue_pour(db, pour.id)


def _check_voidable(pour: Pour, card: Card) -> None:
    if pour.voided_at is not None:
        raise DomainError(ErrorCode.INVALID_STATE, ALREADY_VOIDED)
    if pour.service_purpose is not None:
        raise DomainError(ErrorCode.INVALID_STATE, SERVICE_POUR)
    # The pour moved to a replacement card while the request waited for `card`'s lock.
    if pour.card_id != card.id:
        raise DomainError(ErrorCode.INVALID_STATE)
    if pour.card_generation != card.generation:
        raise DomainError(ErrorCode.INVALID_STATE, HOLDER_CHANGED)
