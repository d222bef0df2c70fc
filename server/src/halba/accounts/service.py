from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from halba.accounts.schemas import Profile, ProfileInvitation, ProfileMembership, ProfileUpdate
from halba.core.clock import get_current_time
from halba.models.membership import Invitation, Membership
from halba.models.user import User
from halba.models.venue import Venue


async def get_profile(db: AsyncSession, user: User) -> Profile:
    memberships = await db.scalars(
        select(Membership)
        .join(Membership.venue)
        .options(contains_eager(Membership.venue))
        .where(Membership.user_id == user.id)
        .order_by(Venue.name)
    )
    invitations = await db.execute(
        select(
            Invitation.id,
            Invitation.role,
            Invitation.venue_id,
            Invitation.expires_at,
            Venue.name.label("venue_name"),
        )
        .join(Venue)
        .where(Invitation.email == user.email, Invitation.expires_at > get_current_time())
        .order_by(Invitation.id)
    )
    return Profile.from_record(
        user,
        memberships=[ProfileMembership.model_validate(membership) for membership in memberships],
        invitations=[ProfileInvitation.model_validate(invitation) for invitation in invitations],
    )


async def update_profile(db: AsyncSession, user: User, changes: ProfileUpdate) -> Profile:
    if changes.display_name is not None:
        user.display_name = changes.display_name
        user.name_prompt_pending = False
    if changes.locale is not None:
        user.locale = changes.locale
    return await get_profile(db, user)
