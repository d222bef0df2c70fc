"""Changing a tap: its keg, whether it is enabled, and when it was cleaned."""

from uuid import UUID

from pydantic import MISSING
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import apply_changes
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.core.localization import Message
from halba.kegs.assignment import assign_keg, find_tap_keg_id, record_tap_changes
from halba.kegs.service import create_keg, mark_keg_empty
from halba.models.membership import Role
from halba.models.station import Station, Tap
from halba.models.user import User
from halba.stations.schemas import KegReplacement, TapUpdate
from halba.stations.service import lock_active_station
from halba.venues.access import Staff, require_record_staff

KEG_ALREADY_REPLACED = Message(
    en="This tap's keg has just been changed. Check it before replacing it again.",
    ro="Butoiul acestui robinet tocmai a fost schimbat. Verifică-l înainte să îl înlocuiești iar.",
)
CHOOSE_ONE_KEG = Message(
    en="Choose either another keg or a new one.", ro="Alege fie un alt butoi, fie unul nou."
)


async def require_tap_manager(db: AsyncSession, user: User, tap_id: UUID) -> Staff:
    station_id = await db.scalar(select(Tap.station_id).where(Tap.id == tap_id))
    if station_id is None:
        raise DomainError(ErrorCode.NOT_FOUND)
    return await require_record_staff(db, user, Station, station_id, Role.MANAGER)


async def update_tap(db: AsyncSession, staff: Staff, tap_id: UUID, body: TapUpdate) -> None:
    tap = await _lock_tap(db, staff, tap_id)
    if body.keg_id is not MISSING:
        await assign_keg(db, staff, tap, body.keg_id)
    if changes := apply_changes(tap, body.model_dump(include={"enabled"})):
        record_tap_changes(db, staff, tap, changes)


async def replace_keg(db: AsyncSession, staff: Staff, tap_id: UUID, body: KegReplacement) -> None:
    has_one_source = (body.keg_id is None) != (body.new_keg is None)
    if not has_one_source or (body.keg_id and body.keg_id == body.current_keg_id):
        raise FieldError("kegId", CHOOSE_ONE_KEG)
    tap = await _lock_tap(db, staff, tap_id)
    if await find_tap_keg_id(db, tap) != body.current_keg_id:
        raise DomainError(ErrorCode.INVALID_STATE, KEG_ALREADY_REPLACED)
    if body.finish_current_keg and body.current_keg_id is not None:
        await mark_keg_empty(db, staff, body.current_keg_id)
    keg_id = (await create_keg(db, staff, body.new_keg)).id if body.new_keg else body.keg_id
    await assign_keg(db, staff, tap, keg_id)


async def mark_tap_cleaned(db: AsyncSession, staff: Staff, tap_id: UUID) -> None:
    tap = await _lock_tap(db, staff, tap_id)
    if changes := apply_changes(tap, {"last_cleaned_at": get_current_time()}):
        record_tap_changes(db, staff, tap, changes)


async def _lock_tap(db: AsyncSession, staff: Staff, tap_id: UUID) -> Tap:
    tap = await db.get_one(Tap, tap_id)
    await lock_active_station(db, staff, tap.station_id)
    await db.refresh(tap)
    return tap
