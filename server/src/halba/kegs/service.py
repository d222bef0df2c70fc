"""Creating kegs and changing their level."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import Change, record_audit_entry
from halba.core.clock import get_current_time
from halba.core.errors import FieldError
from halba.core.localization import Message
from halba.kegs.schemas import KegCorrectionCreate, KegCreate
from halba.kegs.status import derive_keg_status
from halba.kegs.usage import build_unclamped_level
from halba.models.audit import AuditAction
from halba.models.keg import Keg, KegCorrection, KegStatus
from halba.models.product import Product
from halba.products.locking import lock_inventory
from halba.products.service import require_active_product
from halba.venues.access import Staff, get_venue_record

ABOVE_KEG_SIZE = Message(
    en="That's more than the keg holds.", ro="Este mai mult decât încape în butoi."
)


async def create_keg(db: AsyncSession, staff: Staff, body: KegCreate) -> Keg:
    await lock_inventory(db, staff)
    await require_active_product(db, staff, body.product_id)
    keg = Keg(venue_id=staff.venue.id, remaining_ml=body.size_ml, **body.model_dump())
    db.add(keg)
    await db.flush()
    return keg


async def mark_keg_empty(db: AsyncSession, staff: Staff, keg_id: UUID) -> None:
    """The keg stays on its tap until it is replaced."""
    await lock_inventory(db, staff)
    keg = await get_venue_record(db, staff, Keg, keg_id, lock=True)
    await _set_level(db, staff, keg, 0, reason=None)


async def correct_keg_level(
    db: AsyncSession, staff: Staff, keg_id: UUID, body: KegCorrectionCreate
) -> None:
    await lock_inventory(db, staff)
    keg = await get_venue_record(db, staff, Keg, keg_id, lock=True)
    if body.remaining_ml > keg.size_ml:
        raise FieldError("remainingMl", ABOVE_KEG_SIZE)
    if keg.tap_id is not None and body.remaining_ml > 0:
        # Otherwise an empty keg of an archived product would pour again.
        await require_active_product(db, staff, keg.product_id)
    await _set_level(db, staff, keg, body.remaining_ml, reason=body.reason)


async def _set_level(
    db: AsyncSession, staff: Staff, keg: Keg, remaining_ml: int, *, reason: str | None
) -> None:
    if remaining_ml == keg.remaining_ml:
        return
    result = await db.execute(
        select(build_unclamped_level(), Product.name)
        .join_from(Keg, Product)
        .where(Keg.id == keg.id)
    )
    unclamped_ml, product_name = result.one()
    db.add(
        KegCorrection(
            keg_id=keg.id,
            previous_ml=keg.remaining_ml,
            remaining_ml=remaining_ml,
            delta_ml=remaining_ml - unclamped_ml,
            reason=reason,
            by_user_id=staff.user.id,
        )
    )
    record_audit_entry(
        db,
        staff,
        AuditAction.KEG_EMPTIED if reason is None else AuditAction.KEG_CORRECTED,
        subject_label=product_name,
        changes=[Change("remaining_ml", keg.remaining_ml, remaining_ml)],
    )
    keg.remaining_ml = remaining_ml
    keg.status = derive_keg_status(keg)
    keg.emptied_at = get_current_time() if keg.status == KegStatus.EMPTY else None
    await db.flush()
