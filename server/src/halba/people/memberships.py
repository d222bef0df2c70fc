"""Changing and ending memberships. Each change holds the venue's row lock."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import Change, apply_changes, record_audit_entry
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Message
from halba.models.audit import AuditAction
from halba.models.membership import Membership, Role
from halba.models.user import User
from halba.models.venue import Venue
from halba.people.schemas import MembershipResponse
from halba.venues.access import (
    Staff,
    get_venue_record,
    lock_venue,
    require_record_staff,
    require_staff,
)

LAST_MANAGER_OF_VENUE = Message(
    en="You are the only manager of {venue_name}. Make someone else a manager first.",
    ro="Ești singurul manager la {venue_name}. Numește mai întâi alt manager.",
)


async def change_role(
    db: AsyncSession, user: User, membership_id: UUID, role: Role
) -> MembershipResponse:
    staff, membership = await _lock_membership(db, user, membership_id)
    if staff.role != Role.MANAGER:
        raise DomainError(ErrorCode.FORBIDDEN)
    if role != Role.MANAGER:
        await _check_other_manager_exists(db, staff, membership)
    if changes := apply_changes(membership, {"role": role}):
        record_audit_entry(
            db, staff, AuditAction.ROLE_CHANGED, subject_user_id=membership.user_id, changes=changes
        )
    return MembershipResponse.from_record(membership)


async def remove_membership(db: AsyncSession, user: User, membership_id: UUID) -> None:
    """A manager removes anyone. An operator can only leave."""
    staff, membership = await _lock_membership(db, user, membership_id)
    if staff.role != Role.MANAGER and membership.user_id != user.id:
        raise DomainError(ErrorCode.FORBIDDEN)
    await _end_membership(db, staff, membership)


async def end_user_memberships(db: AsyncSession, user: User) -> None:
    """End every membership of `user`, or raise `last_manager` with the venue's name."""
    venues = await db.scalars(
        select(Venue)
        .join(Membership)
        .where(Membership.user_id == user.id)
        .order_by(Venue.id)
        .with_for_update(key_share=True, of=Venue)
    )
    venues_by_id = {venue.id: venue for venue in venues}
    memberships = await db.scalars(
        select(Membership)
        .where(Membership.user_id == user.id, Membership.venue_id.in_(venues_by_id))
        .execution_options(populate_existing=True)
    )
    for membership in memberships:
        staff = Staff(user, venues_by_id[membership.venue_id], membership.role)
        await _end_membership(db, staff, membership)


async def _lock_membership(
    db: AsyncSession, user: User, membership_id: UUID
) -> tuple[Staff, Membership]:
    staff = await require_record_staff(db, user, Membership, membership_id, Role.OPERATOR)
    await lock_venue(db, staff.venue.id)
    # The previous holder of the lock may have removed or demoted `user`.
    staff = await require_staff(db, user, staff.venue.id, Role.OPERATOR)
    return staff, await get_venue_record(db, staff, Membership, membership_id)


async def _end_membership(db: AsyncSession, staff: Staff, membership: Membership) -> None:
    await _check_other_manager_exists(db, staff, membership)
    record_audit_entry(
        db,
        staff,
        AuditAction.MEMBER_REMOVED,
        subject_user_id=membership.user_id,
        changes=[Change("role", membership.role, None)],
    )
    await db.delete(membership)
    await db.flush()


async def _check_other_manager_exists(
    db: AsyncSession, staff: Staff, membership: Membership
) -> None:
    """Only a manager acts on another person, so the last manager is always `staff` itself."""
    has_other_manager = exists().where(
        Membership.venue_id == membership.venue_id,
        Membership.role == Role.MANAGER,
        Membership.id != membership.id,
    )
    if membership.role == Role.MANAGER and not await db.scalar(select(has_other_manager)):
        message = LAST_MANAGER_OF_VENUE.format(venue_name=staff.venue.name)
        raise DomainError(ErrorCode.LAST_MANAGER, message)
