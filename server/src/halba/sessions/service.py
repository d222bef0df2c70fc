from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.cards.access import check_is_active
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.drink_limits.allowance import fetch_allowances
from halba.models.card import Card
from halba.models.pour import Pour
from halba.models.pour_session import PourSession
from halba.models.user import User
from halba.models.venue import Venue
from halba.pours.listing import POUR_SORT_KEYS, build_pour_response, select_pours
from halba.pours.schemas import PourResponse
from halba.sessions.closing import build_closing_statement, close_card_session
from halba.sessions.listing import SESSION_SORT_KEYS, build_session_response, select_sessions
from halba.sessions.schemas import OpenSessionResponse, SessionResponse, SessionStatus
from halba.sessions.status import build_is_open
from halba.venues.access import Staff, get_venue_record


async def list_sessions(
    db: AsyncSession, staff: Staff, page: PageRequest, status: SessionStatus | None
) -> Page[SessionResponse]:
    statement = select_sessions().where(PourSession.venue_id == staff.venue.id)
    if status is not None:
        is_open = build_is_open(get_current_time())
        statement = statement.where(is_open if status == SessionStatus.OPEN else ~is_open)
    return await fetch_page(
        db, statement, page, sort_keys=SESSION_SORT_KEYS, build_item=build_session_response
    )


async def get_session(db: AsyncSession, session_id: UUID) -> SessionResponse:
    result = await db.execute(select_sessions().where(PourSession.id == session_id))
    return build_session_response(*result.one())


async def list_session_pours(
    db: AsyncSession, session_id: UUID, page: PageRequest
) -> Page[PourResponse]:
    return await fetch_page(
        db,
        select_pours().where(Pour.session_id == session_id),
        page,
        sort_keys=POUR_SORT_KEYS,
        build_item=build_pour_response,
    )


async def open_session(db: AsyncSession, staff: Staff, card_id: UUID) -> SessionResponse:
    card = await get_venue_record(db, staff, Card, card_id, lock=True)
    check_is_active(card)
    is_open = exists().where(PourSession.card_id == card.id, build_is_open(get_current_time()))
    if await db.scalar(select(is_open)):
        raise DomainError(ErrorCode.SESSION_ALREADY_OPEN)
    # An idle session holds the card's entry in the unique index until it is closed.
    await close_card_session(db, card.id)
    session = PourSession(
        venue_id=card.venue_id,
        card_id=card.id,
        card_generation=card.generation,
        holder_id=card.owner_id,
    )
    db.add(session)
    await db.flush()
    return await get_session(db, session.id)


async def close_session(db: AsyncSession, session_id: UUID) -> SessionResponse:
    """Closing a closed session changes nothing, so a retry succeeds."""
    await db.execute(build_closing_statement(get_current_time(), PourSession.id == session_id))
    return await get_session(db, session_id)


async def list_open_sessions(
    db: AsyncSession, user: User, page: PageRequest
) -> Page[OpenSessionResponse]:
    venues_by_card_id: dict[UUID, Venue] = {}

    def build_item(session: PourSession, card: Card, venue: Venue) -> OpenSessionResponse:
        venues_by_card_id[card.id] = venue
        return OpenSessionResponse.from_record(
            session,
            venue=venue,
            card_kind=card.kind,
            card_last4=card.number_last4,
            balance_minor=card.balance_minor,
            drink_allowance=None,
        )

    statement = (
        select(PourSession, Card, Venue)
        .join(Card, Card.id == PourSession.card_id)
        .join(Venue, Venue.id == PourSession.venue_id)
        .where(
            Card.owner_id == user.id,
            Card.generation == PourSession.card_generation,
            build_is_open(get_current_time()),
        )
    )
    sessions = await fetch_page(
        db, statement, page, sort_keys=SESSION_SORT_KEYS, build_item=build_item
    )
    allowances = await fetch_allowances(db, venues_by_card_id)
    for session in sessions.items:
        session.drink_allowance = allowances.get(session.card_id)
    return sessions
