"""The verification of the guest who holds an unowned physical card."""

from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.models.age_verification import OPEN_STATUSES, AgeVerification, VerificationStatus
from halba.models.card import Card


async def end_guest_verification(db: AsyncSession, card: Card) -> None:
    """Expire the guest's verification when the locked `card` is returned or linked."""
    await db.execute(
        update(AgeVerification)
        .where(AgeVerification.card_id == card.id, AgeVerification.status.in_(OPEN_STATUSES))
        .values(
            status=VerificationStatus.EXPIRED,
            expires_at=func.least(AgeVerification.expires_at, get_current_time()),
        )
    )
