from datetime import datetime
from uuid import UUID

from halba.core.localization import Language
from halba.core.schemas import OptionalName, Request, Response
from halba.models.membership import Role
from halba.venues.summary import VenueSummary


class ProfileMembership(Response):
    id: UUID
    role: Role
    venue: VenueSummary


class ProfileInvitation(Response):
    id: UUID
    role: Role
    venue_id: UUID
    venue_name: str
    expires_at: datetime


class Profile(Response):
    id: UUID
    display_name: str
    email: str
    locale: Language
    created_at: datetime
    name_prompt_pending: bool
    memberships: list[ProfileMembership]
    invitations: list[ProfileInvitation]


class ProfileUpdate(Request):
    """Any `displayName`, even an empty one, answers the name prompt."""

    display_name: OptionalName | None = None
    locale: Language | None = None
