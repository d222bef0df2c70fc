from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.schemas import AuditCategory, AuditEntryResponse
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.models.audit import AuditAction, AuditEntry
from halba.venues.access import Staff
from halba.venues.person_names import build_person_name

ACTIONS_BY_CATEGORY = {
    AuditCategory.PRICES: [
        AuditAction.PRODUCT_CREATED,
        AuditAction.PRODUCT_CHANGED,
        AuditAction.HAPPY_HOUR_CREATED,
        AuditAction.HAPPY_HOUR_CHANGED,
        AuditAction.HAPPY_HOUR_DELETED,
    ],
    AuditCategory.EQUIPMENT: [
        AuditAction.KEG_CORRECTED,
        AuditAction.KEG_EMPTIED,
        AuditAction.TAP_CHANGED,
        AuditAction.STATION_CREATED,
        AuditAction.STATION_CHANGED,
        AuditAction.STATION_KEY_ROTATED,
        AuditAction.STATION_RETIRED,
    ],
    AuditCategory.CARDS: [
        AuditAction.CARD_BLOCKED,
        AuditAction.CARD_UNBLOCKED,
        AuditAction.CARD_LINKED,
        AuditAction.CARD_UNLINKED,
        AuditAction.CARD_REPLACED,
        AuditAction.CARD_RETURNED,
        AuditAction.CARD_TAG_ATTACHED,
        AuditAction.CARDS_EXPORTED,
        AuditAction.SERVICE_CARD_ISSUED,
        AuditAction.RESERVATIONS_RELEASED,
        AuditAction.POUR_VOIDED,
        AuditAction.DRINK_LIMIT_EXTENDED,
    ],
    AuditCategory.PEOPLE: [
        AuditAction.MEMBER_INVITED,
        AuditAction.MEMBER_JOINED,
        AuditAction.MEMBER_REMOVED,
        AuditAction.ROLE_CHANGED,
    ],
    AuditCategory.SETTINGS: [AuditAction.VENUE_CHANGED],
}
CATEGORIES_BY_ACTION = {
    action: category for category, actions in ACTIONS_BY_CATEGORY.items() for action in actions
}


async def list_entries(
    db: AsyncSession, staff: Staff, page: PageRequest, category: AuditCategory | None
) -> Page[AuditEntryResponse]:
    statement = select(
        AuditEntry,
        build_person_name(AuditEntry.by_user_id, staff.venue.id),
        build_person_name(AuditEntry.subject_user_id, staff.venue.id),
    ).where(AuditEntry.venue_id == staff.venue.id)
    if category is not None:
        statement = statement.where(AuditEntry.action.in_(ACTIONS_BY_CATEGORY[category]))
    return await fetch_page(
        db, statement, page, sort_keys=[AuditEntry.at, AuditEntry.id], build_item=_build_response
    )


def _build_response(
    entry: AuditEntry, by_name: str | None, subject_name: str | None
) -> AuditEntryResponse:
    return AuditEntryResponse.from_record(
        entry,
        category=CATEGORIES_BY_ACTION[entry.action],
        by_name=by_name,
        subject_name=subject_name,
    )
