"""Setting up and retiring stations."""

import secrets
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import Change, apply_changes, record_audit_entry
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.core.hashing import hash_secret
from halba.core.localization import Message
from halba.kegs.assignment import move_keg
from halba.models.audit import AuditAction
from halba.models.keg import Keg
from halba.models.station import Station, Tap
from halba.products.locking import lock_inventory
from halba.stations.listing import get_station
from halba.stations.schemas import (
    MAX_TAP_COUNT,
    MAX_TAP_NUMBER,
    StationCreate,
    StationUpdate,
    StationWithKeyResponse,
    TapsCreate,
)
from halba.venues.access import Staff, get_venue_record

API_KEY_BYTE_COUNT = 24

STATION_RETIRED = Message(en="This station is retired.", ro="Această stație este retrasă.")
TOO_MANY_TAPS = Message(
    en=f"A station has at most {MAX_TAP_COUNT} taps.",
    ro=f"O stație are cel mult {MAX_TAP_COUNT} de robinete.",
)
TAP_NUMBER_TOO_HIGH = Message(
    en=f"Tap numbers go up to {MAX_TAP_NUMBER}.",
    ro=f"Numerele robinetelor merg până la {MAX_TAP_NUMBER}.",
)
TAP_NUMBER_TAKEN = Message(
    en="This station already has tap {number}.", ro="Stația are deja robinetul {number}."
)


async def create_station(
    db: AsyncSession, staff: Staff, body: StationCreate
) -> StationWithKeyResponse:
    station = Station(venue_id=staff.venue.id, name=body.name)
    api_key = _assign_api_key(station)
    db.add(station)
    await db.flush()
    tap_count_change = await _create_taps(db, station, body)
    record_audit_entry(
        db,
        staff,
        AuditAction.STATION_CREATED,
        subject_label=station.name,
        changes=[Change("tap_count", None, tap_count_change.new_value)],
    )
    return StationWithKeyResponse.from_record(await get_station(db, station.id), api_key=api_key)


async def rotate_api_key(
    db: AsyncSession, staff: Staff, station_id: UUID
) -> StationWithKeyResponse:
    """A retired station's key can be rotated too, because it is still accepted for reports."""
    station = await get_venue_record(db, staff, Station, station_id)
    api_key = _assign_api_key(station)
    record_audit_entry(db, staff, AuditAction.STATION_KEY_ROTATED, subject_label=station.name)
    return StationWithKeyResponse.from_record(await get_station(db, station.id), api_key=api_key)


async def update_station(
    db: AsyncSession, staff: Staff, station_id: UUID, body: StationUpdate
) -> None:
    station = await lock_active_station(db, staff, station_id)
    if changes := apply_changes(station, body.model_dump()):
        record_audit_entry(
            db, staff, AuditAction.STATION_CHANGED, subject_label=station.name, changes=changes
        )


async def add_taps(db: AsyncSession, staff: Staff, station_id: UUID, body: TapsCreate) -> None:
    station = await lock_active_station(db, staff, station_id)
    change = await _create_taps(db, station, body)
    record_audit_entry(
        db, staff, AuditAction.STATION_CHANGED, subject_label=station.name, changes=[change]
    )


async def retire_station(db: AsyncSession, staff: Staff, station_id: UUID) -> None:
    """Return the station's kegs to stock and disable its taps. Repeating it changes nothing."""
    await lock_inventory(db, staff)
    station = await get_venue_record(db, staff, Station, station_id)
    if station.retired_at is not None:
        return
    station.retired_at = get_current_time()
    for keg_id in await db.scalars(select(Keg.id).join(Tap).where(Tap.station_id == station.id)):
        await move_keg(db, await get_venue_record(db, staff, Keg, keg_id, lock=True), None)
    await db.execute(update(Tap).where(Tap.station_id == station.id).values(enabled=False))
    record_audit_entry(db, staff, AuditAction.STATION_RETIRED, subject_label=station.name)


async def lock_active_station(db: AsyncSession, staff: Staff, station_id: UUID) -> Station:
    """Take the inventory lock, and return the station unless it is retired."""
    await lock_inventory(db, staff)
    station = await get_venue_record(db, staff, Station, station_id)
    if station.retired_at is not None:
        raise DomainError(ErrorCode.INVALID_STATE, STATION_RETIRED)
    return station


def _assign_api_key(station: Station) -> str:
    # Hexadecimal has no look-alike characters, for a key that is typed into a controller.
    api_key = secrets.token_hex(API_KEY_BYTE_COUNT)
    station.api_key_hash = hash_secret(api_key)
    return api_key


async def _create_taps(db: AsyncSession, station: Station, body: TapsCreate) -> Change:
    """Add consecutively numbered taps, and return the change of the station's tap count."""
    existing_numbers = set(await db.scalars(select(Tap.number).where(Tap.station_id == station.id)))
    first_number = body.first_tap_number or max(existing_numbers, default=0) + 1
    numbers = range(first_number, first_number + body.tap_count)
    tap_count = len(existing_numbers) + len(numbers)
    if tap_count > MAX_TAP_COUNT:
        raise FieldError("tapCount", TOO_MANY_TAPS)
    if numbers[-1] > MAX_TAP_NUMBER:
        raise FieldError("firstTapNumber", TAP_NUMBER_TOO_HIGH)
    if taken_numbers := existing_numbers.intersection(numbers):
        raise FieldError("firstTapNumber", TAP_NUMBER_TAKEN.format(number=min(taken_numbers)))
    db.add_all(Tap(station_id=station.id, number=number) for number in numbers)
    return Change("tap_count", len(existing_numbers), tap_count)
