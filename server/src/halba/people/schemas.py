from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from halba.age_verifications.schemas import AgeVerificationResponse
from halba.core.schemas import Email, Request, Response
from halba.models.card import CardKind
from halba.models.membership import Role


class PeopleKind(StrEnum):
    STAFF = auto()
    USERS = auto()


class InvitationCreate(Request):
    email: Email
    role: Role


class MembershipUpdate(Request):
    role: Role


class InvitationResponse(Response):
    id: UUID
    venue_id: UUID
    email: str
    role: Role
    created_at: datetime
    expires_at: datetime
    expired: bool


class MembershipResponse(Response):
    id: UUID
    venue_id: UUID
    user_id: UUID
    role: Role
    created_at: datetime


class PersonCard(Response):
    id: UUID
    kind: CardKind
    number_last4: str
    balance_minor: int


class PersonResponse(Response):
    """Someone with a role, a card or an age verification at the venue."""

    user_id: UUID
    display_name: str
    email: str
    membership_id: UUID | None
    role: Role | None
    cards: list[PersonCard]
    age_verification: AgeVerificationResponse | None
