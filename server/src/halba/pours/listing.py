"""Pours as responses, for every list that shows them."""

from sqlalchemy import Select, select

from halba.models.pour import Pour
from halba.models.product import Product
from halba.models.station import Tap
from halba.models.venue import Venue
from halba.pours.schemas import PourResponse

POUR_SORT_KEYS = [Pour.at, Pour.id]


def select_pours() -> Select[Pour, Venue, Product, int]:
    """Select the arguments of `build_pour_response`."""
    return (
        select(Pour, Venue, Product, Tap.number)
        .join(Venue, Venue.id == Pour.venue_id)
        .join(Product, Product.id == Pour.product_id)
        .join(Tap, Tap.id == Pour.tap_id)
    )


def build_pour_response(
    pour: Pour, venue: Venue, product: Product, tap_number: int
) -> PourResponse:
    return PourResponse.from_record(pour, venue=venue, product=product, tap_number=tap_number)
