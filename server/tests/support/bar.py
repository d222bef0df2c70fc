"""A venue that is ready to pour, with one person of each role."""

from dataclasses import dataclass
from uuid import uuid4

from httpx import AsyncClient

from halba.models.card import Card
from halba.models.keg import Keg
from halba.models.membership import Role
from halba.models.product import Product
from halba.models.station import Station, Tap
from halba.models.user import User
from halba.models.venue import Venue


@dataclass
class Bar:
    """Tap 1 has 50 L of a 5% beer at 1,200 per 100 ml. The verified customer's card has 5,000."""

    venue: Venue
    product: Product
    station: Station
    tap: Tap
    keg: Keg
    card: Card
    manager: User
    operator: User
    customer: User
    manager_client: AsyncClient
    operator_client: AsyncClient
    customer_client: AsyncClient
    station_client: AsyncClient

    async def authorise(self, card=None, **fields):
        body = {
            "requestId": str(uuid4()),
            "tapNumber": self.tap.number,
            "credential": {"type": "qr", "value": (card or self.card).number},
        }
        return await self.station_client.post("/station/authorise", json=body | fields)

    async def report(self, authorisation_response, volume_ml):
        authorisation_id = authorisation_response.raise_for_status().json()["authorisationId"]
        body = {"authorisationId": authorisation_id, "volumeMl": volume_ml}
        return await self.station_client.post("/station/pours", json=body)

    async def pour(self, volume_ml, card=None, **fields):
        """Authorise and report, and return the report's JSON. Raises if either is refused."""
        response = await self.report(await self.authorise(card, **fields), volume_ml)
        return response.raise_for_status().json()


async def create_bar(factory, **venue_values):
    venue = await factory.create_venue(**venue_values)
    product = await factory.create_product(venue)
    station, station_client = await factory.create_station(venue)
    tap = await factory.create_tap(station, 1)
    manager = await factory.create_staff(venue, Role.MANAGER, display_name="Ioana Marin")
    operator = await factory.create_staff(venue, Role.OPERATOR, display_name="Radu Stan")
    customer = await factory.create_user()
    await factory.verify_age(venue, customer)
    return Bar(
        venue=venue,
        product=product,
        station=station,
        tap=tap,
        keg=await factory.create_keg(product, tap),
        card=await factory.create_card(venue, customer, balance_minor=5000),
        manager=manager,
        operator=operator,
        customer=customer,
        manager_client=await factory.sign_in(manager),
        operator_client=await factory.sign_in(operator),
        customer_client=await factory.sign_in(customer),
        station_client=station_client,
    )
