from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from halba.core.schemas import Reason, Request, Response
from halba.models.age_verification import DocumentType, VerificationStatus
from halba.venues.summary import VenueSummary


class VerificationFilter(StrEnum):
    PENDING = auto()
    DECIDED = auto()


class AgeApproval(Request):
    doc_type: DocumentType
    birth_year: Annotated[int, Field(strict=True, ge=1900, le=2100)]
    birthday_confirmed: StrictBool = False


class AgeRevocation(Request):
    reason: Reason


class AgeVerificationCreate(Request):
    """A customer sends no field. Staff send `cardId`, and `approval` to approve at once."""

    card_id: UUID | None = None
    approval: AgeApproval | None = None


class AgeVerificationResponse(Response):
    """A rejected request has the status `revoked` and no `verifiedAt`."""

    id: UUID
    venue_id: UUID
    user_id: UUID | None
    status: VerificationStatus
    doc_type: DocumentType | None
    birth_year: int | None
    revoked_reason: str | None
    has_document: bool
    created_at: datetime
    verified_at: datetime | None
    revoked_at: datetime | None
    expires_at: datetime | None


class CustomerAgeVerification(AgeVerificationResponse):
    venue: VenueSummary
    venue_closed: bool


class StaffAgeVerification(AgeVerificationResponse):
    """A walk-in guest has `cardLast4` in place of a user."""

    user_name: str | None
    user_email: str | None
    card_last4: str | None
    verified_by: UUID | None
    verified_by_name: str | None
    revoked_by_name: str | None
