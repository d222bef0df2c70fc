"""The people of a venue: its staff, and the customers with a card or a verification there."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from halba.accounts.search import build_matches_user
from halba.age_verifications.current import get_verifications_by_user_id
from halba.core.database import force_custom_plans
from halba.core.pagination import Page, PageRequest, SortKey, fetch_page
from halba.models.age_verification import AgeVerification
from halba.models.card import Card
from halba.models.membership import Membership, Role
from halba.models.user import User
from halba.people.schemas import PeopleKind, PersonCard, PersonResponse
from halba.venues.access import Staff

RARE_MATCH_COUNT = 1000


async def list_people(
    db: AsyncSession, manager: Staff, page: PageRequest, *, kind: PeopleKind, query: str
) -> Page[PersonResponse]:
    """List staff by name, or users from the newest account to the oldest."""
    venue_id = manager.venue.id
    is_staff_list = kind == PeopleKind.STAFF
    statement = select(User, Membership.id, Membership.role).join(
        Membership,
        and_(Membership.user_id == User.id, Membership.venue_id == venue_id),
        isouter=not is_staff_list,
    )
    sort_keys: list[SortKey] = [User.name_search_key, User.id]
    if not is_staff_list:
        # A deleted account can lose its address to a new one before it is erased.
        statement = statement.where(_build_is_customer(venue_id), User.email.is_not(None))
        sort_keys = [User.id]
    if query:
        statement = statement.where(await _resolve_search(db, query))

    people = await fetch_page(
        db,
        statement,
        page,
        sort_keys=sort_keys,
        build_item=_build_person,
        descending=not is_staff_list,
    )
    await _attach_cards_and_verifications(db, venue_id, people.items)
    return people


def _build_is_customer(venue_id: UUID) -> ColumnElement[bool]:
    # Unlike UNION, this lets PostgreSQL merge two index scans and stop at the page's end.
    records = union_all(
        select(Card.owner_id.label("user_id"), Card.venue_id),
        select(AgeVerification.user_id, AgeVerification.venue_id),
    ).subquery()
    return exists().where(records.c.venue_id == venue_id, records.c.user_id == User.id)


async def _resolve_search(db: AsyncSession, query: str) -> ColumnElement[bool]:
    """Look rare symbols up first. No index finds them, so the list would test each customer."""
    matches = build_matches_user(query)
    if any(map(str.isalnum, query)):
        return matches
    await force_custom_plans(db)
    user_ids = (await db.scalars(select(User.id).where(matches).limit(RARE_MATCH_COUNT))).all()
    return User.id.in_(user_ids) if len(user_ids) < RARE_MATCH_COUNT else matches


def _build_person(user: User, membership_id: UUID | None, role: Role | None) -> PersonResponse:
    return PersonResponse.from_record(
        user,
        user_id=user.id,
        membership_id=membership_id,
        role=role,
        cards=[],
        age_verification=None,
    )


async def _attach_cards_and_verifications(
    db: AsyncSession, venue_id: UUID, people: list[PersonResponse]
) -> None:
    user_ids = [person.user_id for person in people]
    verifications_by_user_id = await get_verifications_by_user_id(db, venue_id, user_ids)
    cards_by_owner_id = defaultdict(list)
    for card in await db.scalars(
        select(Card).where(Card.venue_id == venue_id, Card.owner_id.in_(user_ids)).order_by(Card.id)
    ):
        cards_by_owner_id[card.owner_id].append(PersonCard.from_record(card))
    for person in people:
        person.cards = cards_by_owner_id[person.user_id]
        person.age_verification = verifications_by_user_id.get(person.user_id)
