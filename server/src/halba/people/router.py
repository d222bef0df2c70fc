from uuid import UUID

from fastapi import APIRouter

from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import AppSettings, Database, Paging, RequestLanguage
from halba.core.pagination import Page
from halba.core.schemas import SearchText
from halba.models.membership import Invitation, Role
from halba.people import invitations, listing, memberships
from halba.people.schemas import (
    InvitationCreate,
    InvitationResponse,
    MembershipResponse,
    MembershipUpdate,
    PeopleKind,
    PersonResponse,
)
from halba.venues.access import require_record_staff
from halba.venues.dependencies import VenueManager

router = APIRouter(tags=["people"])


@router.get("/venues/{venue_id}/people")
async def list_people(
    db: Database,
    manager: VenueManager,
    page: Paging,
    kind: PeopleKind = PeopleKind.STAFF,
    query: SearchText = "",
) -> Page[PersonResponse]:
    return await listing.list_people(db, manager, page, kind=kind, query=query)


@router.get("/venues/{venue_id}/invitations")
async def list_invitations(
    db: Database, manager: VenueManager, page: Paging
) -> Page[InvitationResponse]:
    return await invitations.list_invitations(db, manager, page)


@router.post("/venues/{venue_id}/invitations", status_code=201)
async def create_invitation(
    db: Database,
    settings: AppSettings,
    manager: VenueManager,
    language: RequestLanguage,
    body: InvitationCreate,
) -> InvitationResponse:
    return await invitations.create_invitation(db, settings, manager, body, language)


@router.post("/invitations/{invitation_id}/resend")
async def resend_invitation(
    db: Database,
    settings: AppSettings,
    user: CurrentUser,
    language: RequestLanguage,
    invitation_id: UUID,
) -> InvitationResponse:
    manager = await require_record_staff(db, user, Invitation, invitation_id, Role.MANAGER)
    return await invitations.resend_invitation(db, settings, manager, invitation_id, language)


@router.delete("/invitations/{invitation_id}", status_code=204)
async def cancel_invitation(db: Database, user: CurrentUser, invitation_id: UUID) -> None:
    manager = await require_record_staff(db, user, Invitation, invitation_id, Role.MANAGER)
    await invitations.cancel_invitation(db, manager, invitation_id)


@router.post("/invitations/{invitation_id}/accept")
async def accept_invitation(
    db: Database, user: CurrentUser, invitation_id: UUID
) -> MembershipResponse:
    return await invitations.accept_invitation(db, user, invitation_id)


@router.post("/invitations/{invitation_id}/decline", status_code=204)
async def decline_invitation(db: Database, user: CurrentUser, invitation_id: UUID) -> None:
    await invitations.decline_invitation(db, user, invitation_id)


@router.patch("/memberships/{membership_id}")
async def update_membership(
    db: Database, user: CurrentUser, membership_id: UUID, body: MembershipUpdate
) -> MembershipResponse:
    return await memberships.change_role(db, user, membership_id, body.role)


@router.delete("/memberships/{membership_id}", status_code=204)
async def delete_membership(db: Database, user: CurrentUser, membership_id: UUID) -> None:
    """A manager removes anyone, and any staff member leaves by deleting their own membership."""
    await memberships.remove_membership(db, user, membership_id)
