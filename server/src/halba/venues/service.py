from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.age_verifications.early_expiry import end_underage_verifications
from halba.audit.recording import apply_changes, record_audit_entry
from halba.core.errors import ErrorCode, FieldError
from halba.core.localization import Message
from halba.models.audit import AuditAction
from halba.models.ledger import CardTransaction
from halba.models.venue import Venue
from halba.venues.access import Staff
from halba.venues.schemas import VenueSettingsResponse, VenueUpdate

CURRENCY_LOCKED = Message(
    en="The currency can't change once a card has been loaded.",
    ro="Moneda nu mai poate fi schimbată după alimentarea primului card.",
)


async def get_settings(db: AsyncSession, venue: Venue) -> VenueSettingsResponse:
    currency_locked = await _has_transaction(db, venue)
    return VenueSettingsResponse.from_record(venue, currency_locked=currency_locked)


async def update_settings(
    db: AsyncSession, staff: Staff, body: VenueUpdate
) -> VenueSettingsResponse:
    venue = staff.venue
    values = body.model_dump()
    changes_currency = values.get("currency", venue.currency) != venue.currency
    if not changes_currency:
        values.pop("currency", None)
    # Unlike FOR NO KEY UPDATE, FOR UPDATE waits for an uncommitted first ledger row.
    await db.refresh(venue, with_for_update={"key_share": not changes_currency})
    if changes_currency and await _has_transaction(db, venue):
        raise FieldError("currency", CURRENCY_LOCKED, ErrorCode.INVALID_STATE)
    previous_min_age = venue.min_age
    if changes := apply_changes(venue, values):
        record_audit_entry(db, staff, AuditAction.VENUE_CHANGED, changes=changes)
    if venue.min_age > previous_min_age:
        await end_underage_verifications(db, venue)
    return await get_settings(db, venue)


async def _has_transaction(db: AsyncSession, venue: Venue) -> bool:
    return bool(await db.scalar(select(exists().where(CardTransaction.venue_id == venue.id))))
