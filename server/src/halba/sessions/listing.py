"""Sessions as responses, for every list that shows them."""

from sqlalchemy import ScalarSelect, Select, func, select

from halba.core.clock import get_current_time
from halba.models.card import Card, CardKind
from halba.models.pour import Pour
from halba.models.pour_session import PourSession
from halba.models.user import User
from halba.models.venue import Venue
from halba.sessions.schemas import SessionResponse, SessionStatus
from halba.sessions.status import get_closing_time

SESSION_SORT_KEYS = [PourSession.opened_at, PourSession.id]


def select_sessions() -> Select[PourSession, Venue, CardKind, str, str | None, int]:
    """Select the arguments of `build_session_response`."""
    pour_count = (
        select(func.count())
        .where(Pour.session_id == PourSession.id, Pour.voided_at.is_(None))
        .correlate(PourSession)
        .scalar_subquery()
    )
    holder_name = build_holder_name(PourSession)
    return (
        select(PourSession, Venue, Card.kind, Card.number_last4, holder_name, pour_count)
        .join(Venue, Venue.id == PourSession.venue_id)
        .join(Card, Card.id == PourSession.card_id)
    )


def build_holder_name(model: type[PourSession | Pour]) -> ScalarSelect[str | None]:
    """The name of the record's holder, or of the person whose service card it was made with."""
    return (
        select(func.nullif(User.display_name, "", type_=User.display_name.type))
        .where(User.id == func.coalesce(model.holder_id, Card.service_user_id))
        .correlate(model, Card)
        .scalar_subquery()
    )


def build_session_response(
    session: PourSession,
    venue: Venue,
    card_kind: CardKind,
    card_last4: str,
    holder_name: str | None,
    pour_count: int,
) -> SessionResponse:
    closed_at = get_closing_time(session, get_current_time())
    return SessionResponse.from_record(
        session,
        venue=venue,
        card_kind=card_kind,
        card_last4=card_last4,
        holder_name=holder_name,
        status=SessionStatus.OPEN if closed_at is None else SessionStatus.CLOSED,
        closed_at=closed_at,
        pour_count=pour_count,
    )
