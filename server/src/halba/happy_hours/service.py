from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import Change, apply_changes, record_audit_entry
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Message
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.happy_hours.pricing import get_running_end_time
from halba.happy_hours.schemas import HappyHourCreate, HappyHourResponse, HappyHourUpdate
from halba.models.audit import AuditAction
from halba.models.happy_hour import HappyHour
from halba.models.product import Product
from halba.products.locking import lock_inventory
from halba.venues.access import Staff, get_venue_record

# Every authorisation reads all of its venue's happy hours.
MAX_HAPPY_HOUR_COUNT = 50

TOO_MANY_HAPPY_HOURS = Message(
    en=f"A venue has at most {MAX_HAPPY_HOUR_COUNT} happy hours. Delete one first.",
    ro=f"Un local are cel mult {MAX_HAPPY_HOUR_COUNT} de oferte happy hour. Șterge mai întâi una.",
)


async def list_happy_hours(
    db: AsyncSession, staff: Staff, page: PageRequest
) -> Page[HappyHourResponse]:
    return await fetch_page(
        db,
        select(HappyHour).where(HappyHour.venue_id == staff.venue.id),
        page,
        sort_keys=[HappyHour.id],
        build_item=lambda happy_hour: _build_response(staff, happy_hour),
        descending=False,
    )


async def get_happy_hour(db: AsyncSession, staff: Staff, happy_hour_id: UUID) -> HappyHourResponse:
    return _build_response(staff, await get_venue_record(db, staff, HappyHour, happy_hour_id))


async def create_happy_hour(
    db: AsyncSession, staff: Staff, body: HappyHourCreate
) -> HappyHourResponse:
    await lock_inventory(db, staff)
    result = await db.execute(select(func.count()).where(HappyHour.venue_id == staff.venue.id))
    if result.scalar_one() >= MAX_HAPPY_HOUR_COUNT:
        raise DomainError(ErrorCode.INVALID_STATE, TOO_MANY_HAPPY_HOURS)
    happy_hour = HappyHour(venue_id=staff.venue.id, **body.model_dump())
    await _check_products(db, happy_hour)
    db.add(happy_hour)
    record_audit_entry(
        db,
        staff,
        AuditAction.HAPPY_HOUR_CREATED,
        subject_label=happy_hour.name,
        changes=[Change("discount_percent", None, happy_hour.discount_percent)],
    )
    await db.flush()
    return _build_response(staff, happy_hour)


async def update_happy_hour(
    db: AsyncSession, staff: Staff, happy_hour_id: UUID, body: HappyHourUpdate
) -> HappyHourResponse:
    happy_hour = await get_venue_record(db, staff, HappyHour, happy_hour_id, lock=True)
    changes = apply_changes(happy_hour, body.model_dump())
    await _check_products(db, happy_hour)
    if changes:
        record_audit_entry(
            db,
            staff,
            AuditAction.HAPPY_HOUR_CHANGED,
            subject_label=happy_hour.name,
            changes=changes,
        )
    return _build_response(staff, happy_hour)


async def delete_happy_hour(db: AsyncSession, staff: Staff, happy_hour_id: UUID) -> None:
    happy_hour = await get_venue_record(db, staff, HappyHour, happy_hour_id, lock=True)
    await db.delete(happy_hour)
    record_audit_entry(db, staff, AuditAction.HAPPY_HOUR_DELETED, subject_label=happy_hour.name)


async def _check_products(db: AsyncSession, happy_hour: HappyHour) -> None:
    if happy_hour.product_ids is None:
        return
    product_count = await db.scalar(
        select(func.count()).where(
            Product.venue_id == happy_hour.venue_id, Product.id.in_(happy_hour.product_ids)
        )
    )
    if product_count != len(happy_hour.product_ids):
        raise DomainError(ErrorCode.NOT_FOUND)


def _build_response(staff: Staff, happy_hour: HappyHour) -> HappyHourResponse:
    active_until = get_running_end_time(happy_hour, staff.venue.timezone, get_current_time())
    return HappyHourResponse.from_record(happy_hour, active_until=active_until)
