"""Verifications as staff and customers read them."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.accounts.search import build_matches_user
from halba.age_verifications.current import build_verification_response
from halba.age_verifications.schemas import (
    CustomerAgeVerification,
    StaffAgeVerification,
    VerificationFilter,
)
from halba.core.pagination import Page, PageRequest, SortKey, fetch_page
from halba.models.age_verification import AgeVerification, VerificationStatus
from halba.models.card import Card
from halba.models.user import User
from halba.models.venue import Venue
from halba.venues.access import Staff
from halba.venues.person_names import build_person_name
from halba.venues.summary import VenueSummary

SORT_KEYS: list[SortKey] = [AgeVerification.created_at, AgeVerification.id]


async def list_own_verifications(
    db: AsyncSession, user: User, page: PageRequest
) -> Page[CustomerAgeVerification]:
    return await fetch_page(
        db,
        select(AgeVerification, Venue).join(Venue).where(AgeVerification.user_id == user.id),
        page,
        sort_keys=SORT_KEYS,
        build_item=_build_customer_response,
    )


async def list_venue_verifications(
    db: AsyncSession,
    staff: Staff,
    page: PageRequest,
    *,
    status: VerificationFilter | None,
    query: str,
) -> Page[StaffAgeVerification]:
    statement = _select_for_staff(staff)
    is_pending = AgeVerification.status == VerificationStatus.PENDING
    if status is not None:
        statement = statement.where(
            is_pending if status == VerificationFilter.PENDING else ~is_pending
        )
    if query:
        statement = statement.where(build_matches_user(query))
    return await fetch_page(
        db, statement, page, sort_keys=SORT_KEYS, build_item=_build_staff_response
    )


async def get_venue_verification(
    db: AsyncSession, staff: Staff, verification_id: UUID
) -> StaffAgeVerification:
    result = await db.execute(_select_for_staff(staff).where(AgeVerification.id == verification_id))
    return _build_staff_response(*result.one())


def _select_for_staff(
    staff: Staff,
) -> Select[AgeVerification, str, str | None, str, str | None, str | None]:
    return (
        select(
            AgeVerification,
            User.display_name,
            User.email,
            Card.number_last4,
            build_person_name(AgeVerification.verified_by, staff.venue.id),
            build_person_name(AgeVerification.revoked_by, staff.venue.id),
        )
        .outerjoin(User, User.id == AgeVerification.user_id)
        .outerjoin(Card, Card.id == AgeVerification.card_id)
        .where(AgeVerification.venue_id == staff.venue.id)
    )


def _build_staff_response(
    verification: AgeVerification,
    user_name: str | None,
    user_email: str | None,
    card_last4: str | None,
    verified_by_name: str | None,
    revoked_by_name: str | None,
) -> StaffAgeVerification:
    return build_verification_response(
        StaffAgeVerification,
        verification,
        user_name=user_name,
        user_email=user_email,
        card_last4=card_last4,
        verified_by_name=verified_by_name,
        revoked_by_name=revoked_by_name,
    )


def _build_customer_response(
    verification: AgeVerification, venue: Venue
) -> CustomerAgeVerification:
    return build_verification_response(
        CustomerAgeVerification,
        verification,
        venue=VenueSummary.model_validate(venue),
        venue_closed=venue.closed_at is not None,
    )
