"""Lists of cards: a customer's own, and a venue's with search."""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.accounts.search import build_matches_user
from halba.cards.schemas import CardListItem, CardResponse, CurrencyTotal, OwnedCardPage
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.core.text import build_search_key
from halba.models.card import Card, CardKind, CardStatus
from halba.models.user import User
from halba.models.venue import Venue
from halba.venues.access import Staff

LAST_DIGIT_COUNT = 4

CARDS_WITH_HOLDER = select(Card, User).outerjoin(
    User, User.id == func.coalesce(Card.owner_id, Card.service_user_id)
)


def build_card_response(card: Card, venue: Venue) -> CardResponse:
    return CardResponse.from_record(card, venue=venue)


def build_list_item(card: Card, holder: User | None) -> CardListItem:
    has_holder_left = card.kind == CardKind.SERVICE and card.service_membership_id is None
    return CardListItem.from_record(card, holder=holder, has_holder_left=has_holder_left)


async def list_owned_cards(db: AsyncSession, owner: User, page: PageRequest) -> OwnedCardPage:
    cards = await fetch_page(
        db,
        select(Card, Venue).join(Venue).where(Card.owner_id == owner.id),
        page,
        sort_keys=[Card.id],
        build_item=build_card_response,
    )
    totals = await db.execute(
        select(
            Venue.currency,
            func.sum(Card.balance_minor).label("balance_minor"),
            func.count().label("card_count"),
        )
        .join_from(Card, Venue)
        .where(Card.owner_id == owner.id)
        .group_by(Venue.currency)
        .order_by(func.count().desc(), Venue.currency)
    )
    return OwnedCardPage.from_record(cards, totals=[*map(CurrencyTotal.from_record, totals)])


async def search_cards(
    db: AsyncSession,
    staff: Staff,
    page: PageRequest,
    *,
    query: str,
    kind: CardKind | None,
    status: CardStatus | None,
    linked: bool | None,
) -> Page[CardListItem]:
    statement = CARDS_WITH_HOLDER.where(Card.venue_id == staff.venue.id)
    if query:
        statement = statement.where(_build_matches_query(query))
    if kind is not None:
        statement = statement.where(Card.kind == kind)
    if status is not None:
        statement = statement.where(Card.status == status)
    if linked is not None:
        statement = statement.where(
            Card.owner_id.is_not(None) if linked else Card.owner_id.is_(None)
        )
    return await fetch_page(db, statement, page, sort_keys=[Card.id], build_item=build_list_item)


def _build_matches_query(query: str) -> ColumnElement[bool]:
    digits = build_search_key(query).replace(" ", "").replace("-", "")
    if digits.isdecimal():
        # A number matches only in full, or prefix searches would reveal it digit by digit.
        if len(digits) > LAST_DIGIT_COUNT:
            return Card.number == digits
        return Card.number_last4.between(
            digits.ljust(LAST_DIGIT_COUNT, "0"), digits.ljust(LAST_DIGIT_COUNT, "9")
        )
    return build_matches_user(query)
