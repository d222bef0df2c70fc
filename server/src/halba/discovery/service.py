from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, and_, cast, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.age_verifications.current import find_user_verification
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.pagination import Page, PageRequest, SortKey, fetch_page
from halba.core.text import build_search_key
from halba.discovery.distance import Position, build_distance_metres
from halba.discovery.schemas import VenueDetail, VenueListItem
from halba.drink_limits.allowance import fetch_allowance
from halba.happy_hours.pricing import get_running_end_time
from halba.models.card import Card, CardStatus
from halba.models.happy_hour import HappyHour
from halba.models.station import Station, Tap
from halba.models.user import User
from halba.models.venue import Venue

_TAP_COUNT = (
    select(func.count())
    .select_from(Tap)
    .join(Station)
    .where(Station.venue_id == Venue.id, Tap.enabled)
    .scalar_subquery()
)


@dataclass(frozen=True)
class VenueFilter:
    city: str
    has_taps: bool | None
    has_digital_menu: bool | None


async def list_venues(
    db: AsyncSession, filters: VenueFilter, position: Position | None, page: PageRequest
) -> Page[VenueListItem]:
    """List open venues by distance from `position`, or without one by city and name."""
    statement = _select_open_venues(position)
    if filters.city:
        statement = statement.where(_build_matches_city(filters.city))
    if filters.has_taps is not None:
        statement = statement.where(_TAP_COUNT > 0 if filters.has_taps else _TAP_COUNT == 0)
    if filters.has_digital_menu is not None:
        statement = statement.where(Venue.has_digital_menu == filters.has_digital_menu)
    order: list[SortKey] = (
        [build_distance_metres(position)] if position else [Venue.city_search_key, Venue.name]
    )
    venues = await fetch_page(
        db,
        statement,
        page,
        sort_keys=[*order, Venue.id],
        build_item=_build_list_item,
        descending=False,
    )
    await _mark_happy_hours(db, venues.items)
    return venues


async def get_venue_detail(
    db: AsyncSession, user: User, venue_id: UUID, position: Position | None
) -> VenueDetail:
    result = await db.execute(_select_open_venues(position).where(Venue.id == venue_id))
    row = result.one_or_none()
    if row is None:
        raise DomainError(ErrorCode.NOT_FOUND)
    venue, tap_count, distance_metres = row
    cards = list(
        await db.scalars(select(Card).where(Card.owner_id == user.id, Card.venue_id == venue.id))
    )
    return VenueDetail.from_record(
        venue,
        has_taps=tap_count > 0,
        tap_count=tap_count,
        distance_metres=distance_metres,
        card_count=len(cards),
        balance_minor=sum(card.balance_minor for card in cards),
        blocked_balance_minor=sum(
            card.balance_minor for card in cards if card.status == CardStatus.BLOCKED
        ),
        age_verification=await find_user_verification(db, venue.id, user.id),
        # The allowance belongs to the holder, so any of their cards gives the same one.
        drink_allowance=await fetch_allowance(db, cards[0], venue) if cards else None,
    )


def _select_open_venues(position: Position | None) -> Select[Venue, int, int]:
    distance_metres = build_distance_metres(position) if position else cast(null(), Integer)
    return select(Venue, _TAP_COUNT, distance_metres).where(Venue.closed_at.is_(None))


def _build_matches_city(city: str) -> ColumnElement[bool]:
    """Match every word, so that `cluj napoca` finds Cluj-Napoca and `targu-mures` Târgu Mureș."""
    search_key = build_search_key(city)
    words = search_key.replace("-", " ").split() or [search_key]
    return and_(*(Venue.city_search_key.contains(word, autoescape=True) for word in words))


def _build_list_item(venue: Venue, tap_count: int, distance_metres: int | None) -> VenueListItem:
    return VenueListItem.from_record(
        venue,
        has_taps=tap_count > 0,
        tap_count=tap_count,
        distance_metres=distance_metres,
        has_happy_hour_now=False,
    )


async def _mark_happy_hours(db: AsyncSession, venues: list[VenueListItem]) -> None:
    now = get_current_time()
    venues_by_id = {venue.id: venue for venue in venues if venue.has_digital_menu}
    for happy_hour in await db.scalars(
        select(HappyHour).where(HappyHour.venue_id.in_(venues_by_id))
    ):
        venue = venues_by_id[happy_hour.venue_id]
        if get_running_end_time(happy_hour, venue.timezone, now):
            venue.has_happy_hour_now = True
