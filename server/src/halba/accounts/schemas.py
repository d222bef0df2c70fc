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


class AccountDeletion(Response):
    cancellable_until: datetime


ExportRecords = list[dict[str, object]]


class AccountExport(Response):
    """Amounts are minor units of `currency`, and volumes are millilitres."""

    exported_at: datetime
    profile: Profile
    identities: ExportRecords
    sign_ins: ExportRecords
    cards: ExportRecords
    transactions: ExportRecords
    sessions: ExportRecords
    pours: ExportRecords
    age_verifications: ExportRecords
    drink_limit_extensions: ExportRecords
    audit_entries: ExportRecords
    staff_transactions: ExportRecords
    staff_age_verifications: ExportRecords
    staff_age_revocations: ExportRecords
    staff_audit_entries: ExportRecords
    staff_keg_corrections: ExportRecords
    staff_service_cards: ExportRecords
    staff_service_pours: ExportRecords
