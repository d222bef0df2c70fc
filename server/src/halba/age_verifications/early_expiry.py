"""Expiring verifications that no longer prove a holder's age."""

from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.models.age_verification import OPEN_STATUSES, AgeVerification, VerificationStatus
from halba.models.card import Card
from halba.models.venue import Venue


async def end_guest_verification(db: AsyncSession, card: Card) -> None:
    """Expire the walk-in guest's verification when the locked `card` is returned or linked."""
    await _expire_verifications(db, AgeVerification.card_id == card.id)


async def end_underage_verifications(db: AsyncSession, venue: Venue) -> None:
    """Apply a raised `venue.min_age`. Whoever reaches it this year must confirm their birthday."""
    current_year = get_current_time().astimezone(ZoneInfo(venue.timezone)).year
    await _expire_verifications(
        db,
        AgeVerification.venue_id == venue.id,
        AgeVerification.birth_year >= current_year - venue.min_age,
    )


async def _expire_verifications(db: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    await db.execute(
        update(AgeVerification)
        .where(*conditions, AgeVerification.status.in_(OPEN_STATUSES))
        .values(
            status=VerificationStatus.EXPIRED,
            expires_at=func.least(AgeVerification.expires_at, get_current_time()),
        )
    )
