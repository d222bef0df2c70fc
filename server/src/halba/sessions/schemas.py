from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from halba.core.schemas import Request, Response
from halba.drink_limits.schemas import DrinkAllowance
from halba.models.card import CardKind
from halba.venues.summary import VenueSummary


class SessionStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class SessionCreate(Request):
    card_id: UUID


class SessionResponse(Response):
    id: UUID
    venue: VenueSummary
    card_id: UUID
    card_kind: CardKind
    card_last4: str
    # None for a walk-in guest, and for an account without a name.
    holder_name: str | None
    status: SessionStatus
    opened_at: datetime
    last_activity_at: datetime
    closed_at: datetime | None
    pour_count: int
    total_ml: int
    total_minor: int


class OpenSessionResponse(Response):
    """An open session as the card's owner sees it."""

    id: UUID
    venue: VenueSummary
    card_id: UUID
    card_kind: CardKind
    card_last4: str
    opened_at: datetime
    total_ml: int
    total_minor: int
    balance_minor: int
    drink_allowance: DrinkAllowance | None
