"""A person's current verification at a venue, for the responses of other features."""

from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from halba.age_verifications.documents import has_document
from halba.age_verifications.schemas import AgeVerificationResponse
from halba.age_verifications.status import get_status
from halba.core.clock import get_current_time
from halba.models.age_verification import AgeVerification
from halba.models.card import Card

Schema = TypeVar("Schema", bound=AgeVerificationResponse)

# A new verification starts only when none is open, so the newest one is the current one.
NEWEST_FIRST = (AgeVerification.created_at.desc(), AgeVerification.id.desc())


def build_verification_response(
    schema: type[Schema], verification: AgeVerification, **values: object
) -> Schema:
    """Build `schema`, with the status and the photo's expiry evaluated at the current time."""
    now = get_current_time()
    return schema.from_record(
        verification,
        status=get_status(verification, now),
        has_document=has_document(verification, now),
        **values,
    )


def build_is_of_user(venue_id: UUID, user_id: UUID) -> ColumnElement[bool]:
    return and_(AgeVerification.venue_id == venue_id, AgeVerification.user_id == user_id)


def build_is_of_guest(card: Card) -> ColumnElement[bool]:
    return and_(
        AgeVerification.card_id == card.id, AgeVerification.card_generation == card.generation
    )


async def find_user_verification(
    db: AsyncSession, venue_id: UUID, user_id: UUID
) -> AgeVerificationResponse | None:
    return await _find_newest(db, build_is_of_user(venue_id, user_id))


async def find_holder_verification(db: AsyncSession, card: Card) -> AgeVerificationResponse | None:
    """Return the verification of the card's owner or, without one, of its walk-in guest."""
    if card.owner_id is None:
        return await _find_newest(db, build_is_of_guest(card))
    return await find_user_verification(db, card.venue_id, card.owner_id)


async def get_verifications_by_user_id(
    db: AsyncSession, venue_id: UUID, user_ids: Collection[UUID]
) -> dict[UUID | None, AgeVerificationResponse]:
    verifications = await db.scalars(
        select(AgeVerification)
        .where(AgeVerification.venue_id == venue_id, AgeVerification.user_id.in_(user_ids))
        .ext(distinct_on(AgeVerification.user_id))
        .order_by(AgeVerification.user_id, *NEWEST_FIRST)
    )
    return {
        verification.user_id: build_verification_response(AgeVerificationResponse, verification)
        for verification in verifications
    }


async def _find_newest(
    db: AsyncSession, condition: ColumnElement[bool]
) -> AgeVerificationResponse | None:
    verification = await db.scalar(
        select(AgeVerification).where(condition).order_by(*NEWEST_FIRST).limit(1)
    )
    if verification is None:
        return None
    return build_verification_response(AgeVerificationResponse, verification)
