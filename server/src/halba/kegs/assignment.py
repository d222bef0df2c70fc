"""Putting kegs on taps and taking them off. Callers hold `lock_inventory`."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import Change, record_audit_entry
from halba.core.errors import ErrorCode, FieldError
from halba.core.localization import Message
from halba.kegs.status import derive_keg_status
from halba.models.audit import AuditAction
from halba.models.keg import Keg, KegStatus
from halba.models.product import Product
from halba.models.station import Tap
from halba.products.service import require_active_product
from halba.venues.access import Staff, get_venue_record

KEG_EMPTY = Message(
    en="This keg is empty. Choose another one.", ro="Acest butoi este gol. Alege altul."
)


async def find_tap_keg_id(db: AsyncSession, tap: Tap) -> UUID | None:
    return await db.scalar(select(Keg.id).where(Keg.tap_id == tap.id))


async def assign_keg(db: AsyncSession, staff: Staff, tap: Tap, keg_id: UUID | None) -> None:
    """Make `keg_id` the tap's keg. It leaves any other tap, and the previous keg comes off."""
    previous_keg_id = await find_tap_keg_id(db, tap)
    if keg_id == previous_keg_id:
        return
    previous_product_name = product_name = None
    if previous_keg_id is not None:
        previous_keg = await get_venue_record(db, staff, Keg, previous_keg_id, lock=True)
        previous_product_name = (await db.get_one(Product, previous_keg.product_id)).name
        await move_keg(db, previous_keg, None)
    if keg_id is not None:
        keg = await get_venue_record(db, staff, Keg, keg_id, lock=True)
        if keg.status == KegStatus.EMPTY:
            raise FieldError("kegId", KEG_EMPTY, ErrorCode.INVALID_STATE)
        product_name = (await require_active_product(db, staff, keg.product_id)).name
        await move_keg(db, keg, tap)
    record_tap_changes(db, staff, tap, [Change("keg", previous_product_name, product_name)])


async def move_keg(db: AsyncSession, keg: Keg, tap: Tap | None) -> None:
    """`keg` must be locked, because its status depends on its level."""
    keg.tap_id = tap.id if tap else None
    keg.status = derive_keg_status(keg)
    await db.flush()


def record_tap_changes(db: AsyncSession, staff: Staff, tap: Tap, changes: list[Change]) -> None:
    record_audit_entry(
        db, staff, AuditAction.TAP_CHANGED, subject_label=str(tap.number), changes=changes
    )
