"""The statements of an authorisation, built once, and their rows, with fields in column order.

Locking and reading are separate statements, because the subqueries of a statement that waited for
a lock do not see what the lock's holder committed.
"""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
    Text,
    Uuid,
    and_,
    bindparam,
    cast,
    exists,
    func,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from halba.age_verifications.status import build_is_holder_verified
from halba.cards.credentials import IdentifierKind
from halba.cards.reservations import build_is_reserved, build_reserved_minor
from halba.core.clock import TimeExpression
from halba.drink_limits.usage import select_usage
from halba.models.card import Card, CardKind, CardStatus, ServicePurpose
from halba.models.card_token import CardToken
from halba.models.happy_hour import HappyHour
from halba.models.keg import Keg, KegStatus
from halba.models.pour import PourAuthorisation
from halba.models.pour_session import PourSession
from halba.models.product import Product
from halba.models.station import Station, Tap
from halba.models.venue import Venue
from halba.pours.station_access import IS_CALLING_STATION, NOW
from halba.sessions.closing import build_closing_statement
from halba.sessions.status import build_is_idle

_LOCKED_CARD_ID = bindparam("locked_card_id", type_=Uuid)


def build_is_open_authorisation(now: TimeExpression) -> ColumnElement[bool]:
    """True while the valve may be open."""
    return and_(build_is_reserved(now), PourAuthorisation.expires_at > now)


class LockedCard(NamedTuple):
    station_id: UUID
    last_seen_at: datetime | None
    retired_at: datetime | None
    venue_id: UUID
    timezone: str
    business_day_start_hour: int
    age_check_required: bool
    max_pour_ml: int
    drink_limit: int | None
    id: UUID
    generation: int
    owner_id: UUID | None
    status: CardStatus
    balance_minor: int
    service_purpose: ServicePurpose | None
    service_membership_id: UUID | None
    # Selected only for a token.
    token_id: UUID | None = None
    token_used_at: datetime | None = None
    token_expires_at: datetime | None = None


def _build_lock_statements() -> dict[IdentifierKind, Executable]:
    statement = (
        select(
            Station.id.label("station_id"),
            Station.last_seen_at,
            Station.retired_at,
            Station.venue_id,
            Venue.timezone,
            Venue.business_day_start_hour,
            Venue.age_check_required,
            Venue.max_pour_ml,
            Venue.drink_limit,
            Card.id,
            Card.generation,
            Card.owner_id,
            Card.status,
            Card.balance_minor,
            Card.service_purpose,
            Card.service_membership_id,
        )
        .join(Venue, Venue.id == Station.venue_id)
        .join(Card, Card.venue_id == Station.venue_id)
        .where(IS_CALLING_STATION)
        .with_for_update(key_share=True, of=Card)
    )
    return {
        IdentifierKind.NUMBER: statement.where(Card.number == bindparam("identifier")),
        IdentifierKind.TAG_UID: statement.where(Card.tag_uid == bindparam("identifier")),
        IdentifierKind.TOKEN: statement.add_columns(
            CardToken.id.label("token_id"),
            CardToken.used_at.label("token_used_at"),
            CardToken.expires_at.label("token_expires_at"),
        )
        .join(CardToken, CardToken.user_id == Card.owner_id)
        .where(CardToken.token_hash == bindparam("identifier"), Card.kind == CardKind.VIRTUAL)
        .with_for_update(key_share=True, of=[CardToken, Card]),
    }


LOCK_CARD_BY_KIND = _build_lock_statements()


class TapReading(NamedTuple):
    """`id` and the four fields after it are the product's. They are NULL if `keg_id` is."""

    tap_id: UUID
    enabled: bool
    keg_id: UUID | None
    id: UUID
    name: str
    abv: float
    alcoholic: bool
    price_per_100ml_minor: int
    happy_hours_json: str | None
    is_holder_verified: bool
    is_card_in_use: bool
    reserved_minor: int
    has_idle_session: bool


# Correlated with `Card.id`, an EXISTS may hash the unsettled rows of every venue to test one card.
READ_TAP = (
    select(
        Tap.id.label("tap_id"),
        Tap.enabled,
        Keg.id.label("keg_id"),
        Product.id,
        Product.name,
        Product.abv,
        Product.alcoholic,
        Product.price_per_100ml_minor,
        select(cast(func.json_agg(literal_column(HappyHour.__tablename__)), Text))
        .where(HappyHour.venue_id == Card.venue_id)
        .label("happy_hours_json"),
        build_is_holder_verified(NOW).label("is_holder_verified"),
        exists()
        .where(
            PourAuthorisation.card_id == _LOCKED_CARD_ID,
            PourAuthorisation.card_generation == Card.generation,
            build_is_open_authorisation(NOW),
        )
        .label("is_card_in_use"),
        build_reserved_minor(NOW).label("reserved_minor"),
        exists()
        .where(PourSession.card_id == _LOCKED_CARD_ID, build_is_idle(NOW))
        .label("has_idle_session"),
    )
    .select_from(Tap)
    .join(Card, Card.id == _LOCKED_CARD_ID)
    .outerjoin(Keg, and_(Keg.tap_id == Tap.id, Keg.status != KegStatus.EMPTY))
    .outerjoin(Product, Product.id == Keg.product_id)
    .where(Tap.station_id == bindparam("station_id"), Tap.number == bindparam("tap_number"))
    # Without it PostgreSQL overestimates the rows, and plans the statement again for each request.
    .limit(1)
)

# Serialises the authorisations of one owner's cards. It is taken after the card's row lock.
LOCK_OWNER = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("owner_id", type_=Text), 0))
)

READ_DRINK_USAGE = select_usage(bindparam("day_start", type_=DateTime(timezone=True)), NOW).where(
    Card.id == _LOCKED_CARD_ID
)

CLOSE_IDLE_SESSION = build_closing_statement(NOW, PourSession.card_id == _LOCKED_CARD_ID)


class NewAuthorisation(NamedTuple):
    id: UUID
    venue_id: UUID
    station_id: UUID
    request_id: str
    request_hash: bytes
    card_id: UUID
    card_generation: int
    holder_id: UUID | None
    tap_id: UUID
    keg_id: UUID | None
    product_id: UUID
    product_name: str
    price_per_100ml_minor: int
    abv_basis_points: int
    service_purpose: ServicePurpose | None
    max_volume_ml: int
    max_cost_minor: int
    opening_balance_minor: int
    created_at: datetime
    expires_at: datetime

    def build_parameters(self) -> dict[str, object]:
        return {f"new_{name}": value for name, value in self._asdict().items()}


def _build_insert_statement() -> Executable:
    columns = PourAuthorisation.__table__.columns
    new = {
        name: bindparam(f"new_{name}", type_=columns[name].type)
        for name in NewAuthorisation._fields
    }
    session = (
        insert(PourSession)
        .values(
            id=bindparam("new_session_id"),
            venue_id=new["venue_id"],
            card_id=new["card_id"],
            card_generation=new["card_generation"],
            holder_id=new["holder_id"],
            opened_at=new["created_at"],
            last_activity_at=new["created_at"],
            total_ml=0,
            total_minor=0,
        )
        .on_conflict_do_update(
            index_elements=[PourSession.card_id],
            index_where=PourSession.closed_at.is_(None),
            set_={"holder_id": new["holder_id"], "last_activity_at": new["created_at"]},
        )
        .returning(PourSession.id)
        .cte("open_session")
    )
    authorisation = (
        insert(PourAuthorisation)
        .from_select([*new, "session_id"], select(*new.values(), session.c.id))
        .on_conflict_do_nothing(index_elements=["station_id", "request_id"])
        .returning(PourAuthorisation.id)
        .cte("new_authorisation")
    )
    token = (
        update(CardToken)
        .where(CardToken.id == bindparam("token_id"))
        .values(
            used_at=new["created_at"],
            card_id=new["card_id"],
            authorisation_id=select(authorisation.c.id).scalar_subquery(),
        )
        .cte("used_token")
    )
    return select(authorisation.c.id).add_cte(token)


# Opens or extends the session and uses up the token. Returns no row if the request id is taken.
INSERT_AUTHORISATION = _build_insert_statement()
