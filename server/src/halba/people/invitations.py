"""Invitations: managers send and cancel them, and recipients accept or decline."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import Change, record_audit_entry
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.core.localization import Language, Message
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.core.settings import Settings
from halba.models.audit import AuditAction
from halba.models.membership import Invitation, Membership
from halba.models.user import User
from halba.people.invitation_mail import send_invitation_mail
from halba.people.schemas import InvitationCreate, InvitationResponse, MembershipResponse
from halba.venues.access import Staff, get_venue_record, lock_venue

VALIDITY_PERIOD = timedelta(days=7)

ALREADY_MEMBER = Message(
    en="This person is already on the team.", ro="Această persoană face deja parte din echipă."
)
INVITATION_EXPIRED = Message(
    en="This invitation has expired. Ask the venue for a new one.",
    ro="Invitația a expirat. Cere-i localului una nouă.",
)
INVITATION_NOT_FOUND = Message(
    en="This invitation is no longer available.", ro="Această invitație nu mai este disponibilă."
)


async def list_invitations(
    db: AsyncSession, manager: Staff, page: PageRequest
) -> Page[InvitationResponse]:
    return await fetch_page(
        db,
        select(Invitation).where(Invitation.venue_id == manager.venue.id),
        page,
        sort_keys=[Invitation.id],
        build_item=_build_response,
    )


async def create_invitation(
    db: AsyncSession, settings: Settings, manager: Staff, body: InvitationCreate, language: Language
) -> InvitationResponse:
    """Invite `body.email`, replacing the role and expiry of its earlier invitation."""
    if await _find_membership(db, manager.venue.id, body.email) is not None:
        raise FieldError("email", ALREADY_MEMBER)
    await send_invitation_mail(db, settings, manager, body.email, body.role, language)
    terms = {"role": body.role, "expires_at": get_current_time() + VALIDITY_PERIOD}
    result = await db.scalars(
        insert(Invitation)
        .values(venue_id=manager.venue.id, email=body.email, **terms)
        .on_conflict_do_update(index_elements=[Invitation.venue_id, Invitation.email], set_=terms)
        .returning(Invitation)
    )
    invitation = result.one()
    record_audit_entry(
        db, manager, AuditAction.MEMBER_INVITED, changes=[Change("role", None, body.role)]
    )
    return _build_response(invitation)


async def resend_invitation(
    db: AsyncSession, settings: Settings, manager: Staff, invitation_id: UUID, language: Language
) -> InvitationResponse:
    invitation = await get_venue_record(db, manager, Invitation, invitation_id)
    await send_invitation_mail(db, settings, manager, invitation.email, invitation.role, language)
    invitation = await get_venue_record(db, manager, Invitation, invitation_id, lock=True)
    invitation.expires_at = get_current_time() + VALIDITY_PERIOD
    return _build_response(invitation)


async def cancel_invitation(db: AsyncSession, manager: Staff, invitation_id: UUID) -> None:
    await db.delete(await get_venue_record(db, manager, Invitation, invitation_id, lock=True))


async def accept_invitation(
    db: AsyncSession, user: User, invitation_id: UUID
) -> MembershipResponse:
    # Locks the account, so that a concurrent deletion either ends this membership or prevents it.
    await db.refresh(user, with_for_update={"key_share": True})
    invitation = await _get_own_invitation(db, user, invitation_id, lock=False)
    venue = await lock_venue(db, invitation.venue_id)
    invitation = await _get_own_invitation(db, user, invitation_id, lock=True)
    if venue.closed_at is not None or user.deletion_requested_at is not None:
        raise DomainError(ErrorCode.NOT_FOUND, INVITATION_NOT_FOUND)
    if _is_expired(invitation):
        raise DomainError(ErrorCode.INVALID_STATE, INVITATION_EXPIRED)

    membership = await _find_membership(db, venue.id, invitation.email)
    if membership is None:
        membership = Membership(venue_id=venue.id, user_id=user.id, role=invitation.role)
        db.add(membership)
        record_audit_entry(
            db,
            Staff(user, venue, membership.role),
            AuditAction.MEMBER_JOINED,
            subject_user_id=user.id,
            changes=[Change("role", None, membership.role)],
        )
    await db.delete(invitation)
    await db.flush()
    return MembershipResponse.from_record(membership)


async def decline_invitation(db: AsyncSession, user: User, invitation_id: UUID) -> None:
    await db.delete(await _get_own_invitation(db, user, invitation_id, lock=True))


async def _get_own_invitation(
    db: AsyncSession, user: User, invitation_id: UUID, *, lock: bool
) -> Invitation:
    invitation = await db.get(
        Invitation, invitation_id, with_for_update=lock, populate_existing=True
    )
    if invitation is None or invitation.email != user.email:
        raise DomainError(ErrorCode.NOT_FOUND, INVITATION_NOT_FOUND)
    return invitation


async def _find_membership(db: AsyncSession, venue_id: UUID, email: str) -> Membership | None:
    return await db.scalar(
        select(Membership).join(User).where(Membership.venue_id == venue_id, User.email == email)
    )


def _is_expired(invitation: Invitation) -> bool:
    return invitation.expires_at <= get_current_time()


def _build_response(invitation: Invitation) -> InvitationResponse:
    return InvitationResponse.from_record(invitation, expired=_is_expired(invitation))
