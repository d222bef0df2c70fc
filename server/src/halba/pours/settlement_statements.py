"""The statements of a pour report, built once, and their rows, with fields in column order."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Date,
    DateTime,
    Executable,
    Integer,
    Uuid,
    bindparam,
    case,
    func,
    insert,
    literal,
    select,
    update,
)

from halba.cards.ledger import POST_ENTRY
from halba.models.card import Card, ServicePurpose
from halba.models.keg import Keg, KegStatus
from halba.models.pour import Pour, PourAuthorisation
from halba.models.pour_session import PourSession
from halba.models.station import Station, Tap
from halba.models.venue import Venue
from halba.pours.station_access import IS_CALLING_STATION, NOW

# The columns that a pour inherits from its authorisation.
_TERM_NAMES = [
    "venue_id",
    "session_id",
    "card_id",
    "card_generation",
    "holder_id",
    "tap_id",
    "keg_id",
    "product_id",
    "price_per_100ml_minor",
    "service_purpose",
]
_AUTHORISATION_ID = bindparam("reported_id", type_=Uuid)
_POURED_AT = bindparam("poured_at", type_=DateTime(timezone=True))


class LockedAuthorisation(NamedTuple):
    last_seen_at: datetime | None
    timezone: str
    business_day_start_hour: int
    card_id: UUID
    balance_minor: int
    complimentary_minor: int
    is_same_holder: bool
    id: UUID
    price_per_100ml_minor: int
    abv_basis_points: int
    service_purpose: ServicePurpose | None
    max_volume_ml: int
    expires_at: datetime
    settled_at: datetime | None


# Every value that can change comes from a locked row, which PostgreSQL re-reads after a lock wait.
LOCK_AUTHORISATION = (
    select(
        Station.last_seen_at,
        Venue.timezone,
        Venue.business_day_start_hour,
        PourAuthorisation.card_id,
        Card.balance_minor,
        Card.complimentary_minor,
        (Card.generation == PourAuthorisation.card_generation).label("is_same_holder"),
        PourAuthorisation.id,
        PourAuthorisation.price_per_100ml_minor,
        PourAuthorisation.abv_basis_points,
        PourAuthorisation.service_purpose,
        PourAuthorisation.max_volume_ml,
        PourAuthorisation.expires_at,
        PourAuthorisation.settled_at,
    )
    .select_from(PourAuthorisation)
    .join(Station, Station.id == PourAuthorisation.station_id)
    .join(Venue, Venue.id == PourAuthorisation.venue_id)
    .join(Card, Card.id == PourAuthorisation.card_id)
    .where(PourAuthorisation.id == _AUTHORISATION_ID, IS_CALLING_STATION)
    .with_for_update(key_share=True, of=[Card, PourAuthorisation])
)

READ_FIRST_RESPONSE = (
    select(
        func.coalesce(Pour.volume_ml, 0).label("volume_ml"),
        func.coalesce(Pour.unbilled_ml, 0).label("unbilled_ml"),
        func.coalesce(Pour.cost_minor, 0).label("cost_minor"),
        func.coalesce(PourAuthorisation.closing_balance_minor, 0).label("balance_minor"),
    )
    .select_from(PourAuthorisation)
    .outerjoin(Pour, Pour.authorisation_id == PourAuthorisation.id)
    .where(PourAuthorisation.id == _AUTHORISATION_ID)
)

MARK_SETTLED = (
    update(PourAuthorisation)
    .where(PourAuthorisation.id == _AUTHORISATION_ID)
    .values(settled_at=NOW, closing_balance_minor=bindparam("new_balance_minor", type_=BigInteger))
)

# A keg change locks the keg and then its tap, so this does too.
MARK_TAP_CLEANED = (
    update(Tap)
    .where(
        Tap.id
        == select(PourAuthorisation.tap_id)
        .join(Keg, Keg.id == PourAuthorisation.keg_id)
        .where(PourAuthorisation.id == _AUTHORISATION_ID)
        .with_for_update(key_share=True, of=Keg)
        .scalar_subquery()
    )
    .values(last_cleaned_at=func.greatest(Tap.last_cleaned_at, _POURED_AT))
)


def _build_pour_statement() -> Executable:
    term_columns = [PourAuthorisation.__table__.columns[name] for name in _TERM_NAMES]
    terms = MARK_SETTLED.returning(*term_columns).cte("settled_authorisation")
    volume_ml = bindparam("pour_volume_ml", type_=Integer)
    cost_minor = bindparam("pour_cost_minor", type_=Integer)
    values = {
        "id": bindparam("new_pour_id", type_=Uuid),
        "authorisation_id": _AUTHORISATION_ID,
        "volume_ml": volume_ml,
        "unbilled_ml": bindparam("pour_unbilled_ml", type_=Integer),
        "cost_minor": cost_minor,
        "alcohol_ul": bindparam("pour_alcohol_ul", type_=Integer),
        "at": _POURED_AT,
        "business_date": bindparam("pour_business_date", type_=Date),
    }
    session = (
        update(PourSession)
        .where(PourSession.id == terms.c.session_id)
        .values(
            total_ml=PourSession.total_ml + volume_ml,
            total_minor=PourSession.total_minor + cost_minor,
            last_activity_at=func.greatest(PourSession.last_activity_at, _POURED_AT),
        )
    )
    drawn_ml = bindparam("drawn_ml", type_=Integer)
    runs_empty = Keg.remaining_ml <= drawn_ml
    keg = (
        update(Keg)
        .where(Keg.id == terms.c.keg_id, drawn_ml > 0)
        .values(
            remaining_ml=func.greatest(Keg.remaining_ml - drawn_ml, 0),
            status=case((runs_empty, literal(KegStatus.EMPTY)), else_=literal(KegStatus.IN_USE)),
            emptied_at=case((runs_empty, func.coalesce(Keg.emptied_at, _POURED_AT))),
        )
    )
    return (
        insert(Pour)
        .from_select([*values, *_TERM_NAMES], select(*values.values(), terms))
        .add_cte(POST_ENTRY.cte("ledger_entry"), session.cte("session"), keg.cte("keg"))
    )


# Settles the authorisation, and writes the pour, its ledger row, the session and the keg.
RECORD_POUR = _build_pour_statement()
