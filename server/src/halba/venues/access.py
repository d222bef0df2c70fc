"""Who may act on a venue's records. To anyone outside the venue, they do not exist."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.errors import DomainError, ErrorCode
from halba.models.base import VenueEntity
from halba.models.membership import Membership, Role
from halba.models.user import User
from halba.models.venue import Venue

Record = TypeVar("Record", bound=VenueEntity)


@dataclass(frozen=True)
class Staff:
    """A user acting at a venue where they hold a role."""

    user: User
    venue: Venue
    role: Role


async def find_staff(db: AsyncSession, user: User, venue_id: UUID) -> Staff | None:
    result = await db.execute(
        select(Venue, Membership.role)
        .join(Membership)
        .where(Venue.id == venue_id, Membership.user_id == user.id)
    )
    row = result.one_or_none()
    return None if row is None else Staff(user, *row)


async def require_staff(db: AsyncSession, user: User, venue_id: UUID, minimum_role: Role) -> Staff:
    staff = await find_staff(db, user, venue_id)
    if staff is None:
        raise DomainError(ErrorCode.NOT_FOUND)
    if minimum_role == Role.MANAGER and staff.role != Role.MANAGER:
        raise DomainError(ErrorCode.FORBIDDEN)
    return staff


async def require_record_staff(
    db: AsyncSession, user: User, model: type[VenueEntity], record_id: UUID, minimum_role: Role
) -> Staff:
    """Authorise `user` at the venue of a record, for a route whose path has no venue id."""
    venue_id = await db.scalar(select(model.venue_id).where(model.id == record_id))
    if venue_id is None:
        raise DomainError(ErrorCode.NOT_FOUND)
    return await require_staff(db, user, venue_id, minimum_role)


async def get_venue_record(
    db: AsyncSession, staff: Staff, model: type[Record], record_id: UUID, *, lock: bool = False
) -> Record:
    """Return a record of `staff`'s venue. With `lock`, it is re-read under its row lock."""
    statement = select(model).where(model.id == record_id, model.venue_id == staff.venue.id)
    if lock:
        # FOR NO KEY UPDATE does not block the foreign key checks of concurrent inserts.
        statement = statement.with_for_update(key_share=True)
    record = await db.scalar(statement.execution_options(populate_existing=lock))
    if record is None:
        raise DomainError(ErrorCode.NOT_FOUND)
    return record


async def get_open_venue(db: AsyncSession, venue_id: UUID) -> Venue:
    venue = await db.get(Venue, venue_id)
    if venue is None or venue.closed_at is not None:
        raise DomainError(ErrorCode.NOT_FOUND)
    return venue


async def lock_venue(db: AsyncSession, venue_id: UUID) -> Venue:
    return await db.get_one(
        Venue, venue_id, with_for_update={"key_share": True}, populate_existing=True
    )
