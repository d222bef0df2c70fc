"""What a station shows on its taps."""

from datetime import datetime

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from halba.core.clock import get_current_time
from halba.happy_hours.pricing import get_current_price, select_happy_hours
from halba.models.happy_hour import HappyHour
from halba.models.keg import Keg, KegStatus
from halba.models.product import Product
from halba.models.station import Station, Tap
from halba.models.venue import Venue
from halba.pours.station_access import StationCall, authenticate_station, check_not_retired
from halba.pours.station_schemas import HeartbeatProduct, HeartbeatResponse, HeartbeatTap


def record_heartbeat(call: StationCall) -> HeartbeatResponse:
    station_id = authenticate_station(call)
    with Session(call.connection) as db:
        result = db.execute(select(Station, Venue).join(Venue).where(Station.id == station_id))
        station, venue = result.one()
        check_not_retired(station.retired_at)
        happy_hours = list(db.scalars(select_happy_hours(venue.id)))
        rows = db.execute(
            select(Tap, Product)
            .select_from(Tap)
            .outerjoin(Keg, and_(Keg.tap_id == Tap.id, Keg.status != KegStatus.EMPTY))
            .outerjoin(Product, Product.id == Keg.product_id)
            .where(Tap.station_id == station_id)
            .order_by(Tap.number)
        )
        now = get_current_time()
        taps = [
            HeartbeatTap.from_record(tap, product=_build_product(product, happy_hours, venue, now))
            for tap, product in rows
        ]
    return HeartbeatResponse(
        station_name=station.name, venue_name=venue.name, currency=venue.currency, taps=taps
    )


def _build_product(
    product: Product | None, happy_hours: list[HappyHour], venue: Venue, now: datetime
) -> HeartbeatProduct | None:
    if product is None:
        return None
    price = get_current_price(product, happy_hours, venue.timezone, now)
    return HeartbeatProduct.from_record(
        product,
        price_per_100ml_minor=price.price_per_100ml_minor,
        regular_price_per_100ml_minor=product.price_per_100ml_minor,
        happy_hour_ends_at=price.ends_at,
    )
