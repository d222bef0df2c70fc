"""Starting a verification, as a customer or from a card, and attaching its photo."""

from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from halba.age_verifications.current import build_is_of_guest, build_is_of_user
from halba.age_verifications.documents import store_document
from halba.age_verifications.images import sanitize_image
from halba.age_verifications.status import build_expiry_update
from halba.cards.access import check_is_active
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Message
from halba.core.settings import Settings
from halba.models.age_verification import AgeVerification, VerificationStatus
from halba.models.card import Card, CardKind
from halba.models.user import User
from halba.rate_limits.service import RateLimit, count_attempt
from halba.venues.access import Staff, get_open_venue, get_venue_record

REQUEST_LIMIT = RateLimit("age_verification_request", 30, timedelta(hours=1))
UPLOAD_LIMIT = RateLimit("age_document_upload", 30, timedelta(hours=1))

ALREADY_VERIFIED = Message(
    en="There is already a valid age check at this venue.",
    ro="Există deja o verificare valabilă a vârstei la acest local.",
)
ALREADY_DECIDED = Message(
    en="This request has already been decided.", ro="Această cerere a fost deja soluționată."
)
SERVICE_CARD = Message(
    en="A service card needs no age check.",
    ro="Un card de serviciu nu are nevoie de verificarea vârstei.",
)


async def request_verification(db: AsyncSession, user: User, venue_id: UUID) -> AgeVerification:
    venue = await get_open_venue(db, venue_id)
    await count_attempt(db, REQUEST_LIMIT, str(user.id))
    return await _get_or_create_user_request(db, venue.id, user.id)


async def start_card_verification(db: AsyncSession, staff: Staff, card_id: UUID) -> AgeVerification:
    """Return the locked pending request of the card's owner or walk-in guest."""
    card = await get_venue_record(db, staff, Card, card_id, lock=True)
    if card.kind == CardKind.SERVICE:
        raise DomainError(ErrorCode.INVALID_STATE, SERVICE_CARD)
    check_is_active(card)
    if card.owner_id is not None:
        return await _get_or_create_user_request(db, card.venue_id, card.owner_id)
    return await _get_or_create_request(
        db,
        build_is_of_guest(card),
        venue_id=card.venue_id,
        card_id=card.id,
        card_generation=card.generation,
    )


async def authorise_upload(db: AsyncSession, user: User, verification_id: UUID) -> None:
    """Check an upload before its body is read."""
    await count_attempt(db, UPLOAD_LIMIT, str(user.id))
    await _lock_own_request(db, user, verification_id)
    # Releases the locks and the connection, which a slow upload would otherwise hold.
    await db.commit()


async def attach_document(
    db: AsyncSession, settings: Settings, user: User, verification_id: UUID, file: BinaryIO
) -> AgeVerification:
    jpeg = await sanitize_image(file)
    # Staff may have decided the request during the upload.
    verification = await _lock_own_request(db, user, verification_id)
    await store_document(settings, verification, jpeg)
    return verification


async def _lock_own_request(db: AsyncSession, user: User, verification_id: UUID) -> AgeVerification:
    verification = await db.get(
        AgeVerification,
        verification_id,
        with_for_update={"key_share": True},
        populate_existing=True,
    )
    if verification is None or verification.user_id != user.id:
        raise DomainError(ErrorCode.NOT_FOUND)
    if verification.status != VerificationStatus.PENDING:
        raise DomainError(ErrorCode.INVALID_STATE, ALREADY_DECIDED)
    return verification


async def _get_or_create_user_request(
    db: AsyncSession, venue_id: UUID, user_id: UUID
) -> AgeVerification:
    is_of_user = build_is_of_user(venue_id, user_id)
    return await _get_or_create_request(db, is_of_user, venue_id=venue_id, user_id=user_id)


async def _get_or_create_request(
    db: AsyncSession, is_of_person: ColumnElement[bool], **values: object
) -> AgeVerification:
    """The insert conflicts with the person's pending or valid verification, if there is one."""
    await db.execute(build_expiry_update(get_current_time()).where(is_of_person))
    await db.execute(insert(AgeVerification).values(values).on_conflict_do_nothing())
    request = await db.scalar(
        select(AgeVerification)
        .where(is_of_person, AgeVerification.status == VerificationStatus.PENDING)
        .with_for_update(key_share=True)
    )
    if request is None:
        raise DomainError(ErrorCode.INVALID_STATE, ALREADY_VERIFIED)
    return request
