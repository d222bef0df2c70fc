"""What a venue pours right now, and at which price."""

from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.discovery.schemas import HappyHourPrice, MenuItem
from halba.happy_hours.pricing import fetch_happy_hours, get_current_price
from halba.models.keg import Keg, KegStatus
from halba.models.product import Product
from halba.models.station import Tap
from halba.models.venue import Venue


async def list_menu(db: AsyncSession, venue: Venue, page: PageRequest) -> Page[MenuItem]:
    """List the products in the order of their taps."""
    if not venue.has_digital_menu:
        return Page(items=[], next_cursor=None)
    happy_hours = await fetch_happy_hours(db, venue.id)
    now = get_current_time()

    def build_item(product: Product, tap_numbers: Sequence[int]) -> MenuItem:
        price = get_current_price(product, happy_hours, venue.timezone, now)
        return MenuItem.from_record(
            product,
            tap_numbers=sorted(set(tap_numbers)),
            happy_hour=HappyHourPrice.from_record(price) if price.ends_at else None,
        )

    live_products = (
        select(
            Keg.product_id,
            func.array_agg(Tap.number).label("tap_numbers"),
            func.min(Tap.number).label("first_tap_number"),
        )
        .join(Tap, Tap.id == Keg.tap_id)
        .where(Keg.venue_id == venue.id, Keg.status == KegStatus.IN_USE, Tap.enabled)
        .group_by(Keg.product_id)
        .subquery()
    )
    return await fetch_page(
        db,
        select(Product, live_products.c.tap_numbers).join_from(Product, live_products),
        page,
        sort_keys=[live_products.c.first_tap_number, Product.id],
        build_item=build_item,
        descending=False,
    )
