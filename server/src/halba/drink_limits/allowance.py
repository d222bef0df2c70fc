"""A holder's drink allowance, as people see it."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import case
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.business_day import get_business_date, get_business_day_start
from halba.core.clock import get_current_time
from halba.drink_limits.alcohol import STANDARD_DRINK_UL
from halba.drink_limits.schemas import DrinkAllowance
from halba.drink_limits.usage import DrinkUsage, select_usage
from halba.models.card import Card, CardKind
from halba.models.venue import Venue


async def fetch_allowance(db: AsyncSession, card: Card, venue: Venue) -> DrinkAllowance | None:
    """Return None if `venue` has no drink limit or `card` is a service card."""
    return (await fetch_allowances(db, {card.id: venue})).get(card.id)


async def fetch_allowances(
    db: AsyncSession, venues_by_card_id: Mapping[UUID, Venue]
) -> dict[UUID, DrinkAllowance]:
    """Return the allowance of each card that has one, by card id, in one statement."""
    now = get_current_time()
    drink_limits = {
        card_id: venue.drink_limit
        for card_id, venue in venues_by_card_id.items()
        if venue.drink_limit is not None
    }
    if not drink_limits:
        return {}
    day_starts = {
        venue.id: get_business_day_start(venue, get_business_date(venue, now))
        for venue in venues_by_card_id.values()
    }
    rows = await db.execute(
        select_usage(case(day_starts, value=Card.venue_id), now).where(
            Card.id.in_(drink_limits), Card.kind != CardKind.SERVICE
        )
    )
    usages = [DrinkUsage(*row) for row in rows]
    return {usage.card_id: _build_allowance(usage, drink_limits[usage.card_id]) for usage in usages}


def _build_allowance(usage: DrinkUsage, drink_limit: int) -> DrinkAllowance:
    limit_drink_count = drink_limit + usage.extension_drink_count
    used_drink_count = round((usage.poured_ul + usage.reserved_ul) / STANDARD_DRINK_UL, 1)
    return DrinkAllowance(
        limit_drink_count=limit_drink_count,
        extension_drink_count=usage.extension_drink_count,
        used_drink_count=used_drink_count,
        left_drink_count=max(round(limit_drink_count - used_drink_count, 1), 0),
    )
