"""A venue's pours, as its staff list them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.business_day import get_business_date, get_business_day_start
from halba.core.clock import get_current_time
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.models.card import Card, ServicePurpose
from halba.models.pour import Pour
from halba.models.product import Product
from halba.models.station import Tap
from halba.models.user import User
from halba.models.venue import Venue
from halba.pours.listing import POUR_SORT_KEYS, select_pours
from halba.pours.rules import get_cost_minor
from halba.pours.schemas import PourKind, ServicePourTotals, VenuePourResponse
from halba.sessions.listing import build_holder_name
from halba.venues.access import Staff

# A partial index matches only a literal, not a bind parameter.
CONDITION_BY_KIND = {
    PourKind.UNBILLED: Pour.unbilled_ml > literal_column("0"),
    PourKind.SERVICE: Pour.service_purpose.is_not(None),
}


async def list_venue_pours(
    db: AsyncSession,
    staff: Staff,
    page: PageRequest,
    *,
    kind: PourKind | None,
    service_user_id: UUID | None,
    day_count: int | None,
) -> Page[VenuePourResponse]:
    statement = _select_venue_pours().where(Pour.venue_id == staff.venue.id)
    if kind is not None:
        statement = statement.where(CONDITION_BY_KIND[kind])
    if service_user_id is not None:
        statement = statement.where(
            CONDITION_BY_KIND[PourKind.SERVICE], Card.service_user_id == service_user_id
        )
    if day_count is not None:
        statement = statement.where(Pour.at >= _get_period_start(staff.venue, day_count))
    return await fetch_page(
        db, statement, page, sort_keys=POUR_SORT_KEYS, build_item=_build_venue_pour
    )


async def get_venue_pour(db: AsyncSession, pour_id: UUID) -> VenuePourResponse:
    result = await db.execute(_select_venue_pours().where(Pour.id == pour_id))
    return _build_venue_pour(*result.one())


async def list_service_pour_totals(
    db: AsyncSession, staff: Staff, page: PageRequest, day_count: int
) -> Page[ServicePourTotals]:
    statement = (
        select(
            User,
            func.count(),
            _build_purpose_sum(ServicePurpose.TASTING),
            _build_purpose_sum(ServicePurpose.WASTE),
            _build_purpose_sum(ServicePurpose.CLEANING),
        )
        .select_from(Pour)
        .join(Card, Card.id == Pour.card_id)
        .join(User, User.id == Card.service_user_id)
        .where(
            Pour.venue_id == staff.venue.id,
            CONDITION_BY_KIND[PourKind.SERVICE],
            Pour.at >= _get_period_start(staff.venue, day_count),
        )
        .group_by(User.id)
    )
    return await fetch_page(
        db,
        statement,
        page,
        sort_keys=[User.name_search_key, User.id],
        build_item=_build_service_totals,
        descending=False,
    )


def _get_period_start(venue: Venue, day_count: int) -> datetime:
    """Return the start of the last `day_count` business days, the current one included."""
    today = get_business_date(venue, get_current_time())
    return get_business_day_start(venue, today - timedelta(days=day_count - 1))


def _select_venue_pours() -> Select[Pour, Venue, Product, int, Card, str | None]:
    pours = select_pours().join(Card, Card.id == Pour.card_id)
    return pours.with_only_columns(Pour, Venue, Product, Tap.number, Card, build_holder_name(Pour))


def _build_venue_pour(
    pour: Pour,
    venue: Venue,
    product: Product,
    tap_number: int,
    card: Card,
    holder_name: str | None,
) -> VenuePourResponse:
    return VenuePourResponse.from_record(
        pour,
        venue=venue,
        product=product,
        tap_number=tap_number,
        card_last4=card.number_last4,
        holder_name=holder_name,
        unbilled_minor=get_cost_minor(pour.unbilled_ml, pour.price_per_100ml_minor),
        has_holder_changed=pour.card_generation != card.generation,
    )


def _build_purpose_sum(purpose: ServicePurpose) -> ColumnElement[int]:
    return func.coalesce(func.sum(Pour.volume_ml).filter(Pour.service_purpose == purpose), 0)


def _build_service_totals(
    user: User, pour_count: int, tasting_ml: int, waste_ml: int, cleaning_ml: int
) -> ServicePourTotals:
    return ServicePourTotals(
        user_id=user.id,
        name=user.display_name or user.email,
        pour_count=pour_count,
        tasting_ml=tasting_ml,
        waste_ml=waste_ml,
        cleaning_ml=cleaning_ml,
    )
