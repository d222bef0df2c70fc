from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from halba.age_verifications.current import build_verification_response
from halba.age_verifications.decisions import approve_verification
from halba.age_verifications.requests import request_verification, start_card_verification
from halba.age_verifications.schemas import AgeVerificationCreate, AgeVerificationResponse
from halba.core.errors import FieldError
from halba.core.localization import Message
from halba.core.settings import Settings
from halba.models.membership import Role
from halba.models.user import User
from halba.venues.access import require_staff

CARD_REQUIRED = Message(
    en="Scan the guest's card to approve on the spot.",
    ro="Scanează cardul clientului pentru a aproba pe loc.",
)


async def create_verification(
    db: AsyncSession, settings: Settings, user: User, venue_id: UUID, body: AgeVerificationCreate
) -> AgeVerificationResponse:
    """Start a verification. A refused `body.approval` rolls back, and leaves no request."""
    if body.card_id is not None:
        staff = await require_staff(db, user, venue_id, Role.OPERATOR)
        verification = await start_card_verification(db, staff, body.card_id)
        if body.approval is not None:
            await approve_verification(db, settings, staff, verification.id, body.approval)
    elif body.approval is None:
        verification = await request_verification(db, user, venue_id)
    else:
        raise FieldError("cardId", CARD_REQUIRED)
    return build_verification_response(AgeVerificationResponse, verification)
