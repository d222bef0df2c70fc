"""What staff decide about a verification: approve, reject or revoke."""

from calendar import monthrange
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from halba.age_verifications.documents import delete_document
from halba.age_verifications.requests import ALREADY_DECIDED
from halba.age_verifications.schemas import AgeApproval
from halba.age_verifications.status import get_status
from halba.core.business_day import get_business_date, get_business_day_end
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.core.localization import Message
from halba.core.settings import Settings
from halba.models.age_verification import OPEN_STATUSES, AgeVerification, VerificationStatus
from halba.models.membership import Role
from halba.models.venue import Venue
from halba.venues.access import Staff, get_venue_record

OWN_VERIFICATION = Message(
    en="You can't approve your own age check. Ask a colleague.",
    ro="Nu îți poți aproba propria verificare a vârstei. Roagă un coleg.",
)
FUTURE_BIRTH_YEAR = Message(en="This year is in the future.", ro="Acest an este în viitor.")
UNDERAGE = Message(
    en="This guest is under this venue's minimum age of {min_age}.",
    ro="Clientul nu are vârsta minimă a localului ({min_age}).",
)
CONFIRM_BIRTHDAY = Message(
    en="This guest turns {min_age} this year. Confirm that their birthday has passed.",
    ro="Clientul atinge vârsta minimă ({min_age}) anul acesta. Confirmă că ziua sa a trecut.",
)
ALREADY_ENDED = Message(
    en="This age check has already expired or been revoked.",
    ro="Această verificare a expirat sau a fost deja revocată.",
)


async def approve_verification(
    db: AsyncSession, settings: Settings, staff: Staff, verification_id: UUID, approval: AgeApproval
) -> None:
    verification = await get_venue_record(db, staff, AgeVerification, verification_id, lock=True)
    if verification.status != VerificationStatus.PENDING:
        raise DomainError(ErrorCode.INVALID_STATE, ALREADY_DECIDED)
    if verification.user_id == staff.user.id and staff.role == Role.OPERATOR:
        raise DomainError(ErrorCode.FORBIDDEN, OWN_VERIFICATION)
    now = get_current_time()
    _check_age(staff.venue, approval, now)

    verification.status = VerificationStatus.VERIFIED
    verification.doc_type = approval.doc_type
    verification.birth_year = approval.birth_year
    verification.verified_by = staff.user.id
    verification.verified_at = now
    verification.expires_at = _get_expiry_time(staff.venue, verification, now)
    await delete_document(settings, verification)


async def revoke_verification(
    db: AsyncSession, settings: Settings, staff: Staff, verification_id: UUID, reason: str
) -> None:
    """Revoke a valid verification, or reject a pending one."""
    verification = await get_venue_record(db, staff, AgeVerification, verification_id, lock=True)
    now = get_current_time()
    if get_status(verification, now) not in OPEN_STATUSES:
        raise DomainError(ErrorCode.INVALID_STATE, ALREADY_ENDED)

    verification.status = VerificationStatus.REVOKED
    verification.revoked_by = staff.user.id
    verification.revoked_reason = reason
    verification.revoked_at = now
    await delete_document(settings, verification)


def _check_age(venue: Venue, approval: AgeApproval, now: datetime) -> None:
    age_this_year = now.astimezone(ZoneInfo(venue.timezone)).year - approval.birth_year
    if age_this_year < 0:
        raise FieldError("birthYear", FUTURE_BIRTH_YEAR)
    if age_this_year < venue.min_age:
        raise FieldError("birthYear", UNDERAGE.format(min_age=venue.min_age), ErrorCode.UNDERAGE)
    if age_this_year == venue.min_age and not approval.birthday_confirmed:
        message = CONFIRM_BIRTHDAY.format(min_age=venue.min_age)
        raise FieldError("birthdayConfirmed", message, ErrorCode.UNDERAGE)


def _get_expiry_time(venue: Venue, verification: AgeVerification, now: datetime) -> datetime:
    """Return the end of the business day for a walk-in guest, and 12 months on for a user."""
    if verification.card_id is not None:
        return get_business_day_end(venue, get_business_date(venue, now))
    _, day_count = monthrange(now.year + 1, now.month)
    return now.replace(year=now.year + 1, day=min(now.day, day_count))
