"""A seeded venue, and what its staff routinely do."""

from dataclasses import dataclass, field
from itertools import cycle
from uuid import UUID

from sqlalchemy import update

from dev.seed.catalog import BEERS, VenuePlan
from dev.seed.world import Json, Person, World
from dev.station_client import get_seeded_station_key, pour_at_tap
from halba.core.hashing import hash_secret
from halba.models.station import Station
from halba.models.venue import Venue
from halba.venues.administration import create_venue
from halba.venues.schemas import VenueCreate

TOP_UP_THRESHOLD_MINOR = 3500


@dataclass
class SeededTap:
    id: str
    station_id: str
    number: int
    product_id: str
    keg_id: str = ""


@dataclass
class Guest:
    """Without a `card_number`, the guest pours with their phone."""

    person: Person | None
    card_id: str
    card_number: str | None
    balance_minor: int = 0


@dataclass
class SeededVenue:
    world: World
    record: Venue
    manager: Person
    # The person who works the bar; the manager where there is no operator.
    operator: Person
    taps: list[SeededTap] = field(default_factory=list)
    guests: list[Guest] = field(default_factory=list)

    @property
    def path(self) -> str:
        return f"/venues/{self.record.id}"

    async def add_operator(self, person: Person) -> None:
        invitation = await self.manager.post(
            f"{self.path}/invitations", email=person.email, role="operator"
        )
        await person.post(f"/invitations/{invitation['id']}/accept")
        self.operator = person

    async def issue_card(self, **fields: object) -> Guest:
        batch = await self.operator.post(f"{self.path}/cards", cardCount=1, **fields)
        return Guest(None, batch["items"][0]["id"], batch["items"][0]["number"])

    async def admit_with_card(self, person: Person) -> Guest:
        guest = await self.issue_card()
        guest.person = person
        await person.post("/cards/link", credential={"type": "qr", "value": guest.card_number})
        await self.verify_age(guest)
        return guest

    async def admit_with_phone(self, person: Person) -> Guest:
        credential = {"type": "qr", "value": await person.issue_token()}
        card = await self.operator.post(f"{self.path}/scans", credential=credential)
        guest = Guest(person, card["id"], None)
        await self.verify_age(guest)
        return guest

    async def verify_age(self, guest: Guest) -> Json:
        pending = await self.operator.post(f"{self.path}/age-verifications", cardId=guest.card_id)
        return await self.operator.post(
            f"/age-verifications/{pending['id']}/approve",
            docType=self.world.random.choice(["national_id", "national_id", "driving_licence"]),
            birthYear=self.world.random.randrange(1975, 2004),
        )

    async def load_card(self, guest: Guest, amount_minor: int, payment_method: str) -> None:
        card = await self.operator.post(
            f"/cards/{guest.card_id}/load", amountMinor=amount_minor, paymentMethod=payment_method
        )
        guest.balance_minor = card["balanceMinor"]

    async def connect_new_keg(self, tap: SeededTap) -> None:
        size_ml = self.world.random.choice([20_000, 30_000, 30_000, 50_000])
        keg = await self.manager.post(f"{self.path}/kegs", productId=tap.product_id, sizeMl=size_ml)
        await self.manager.patch(f"/taps/{tap.id}", kegId=keg["id"])
        tap.keg_id = keg["id"]

    async def serve_guest(self, guest: Guest, tap: SeededTap, volume_ml: int) -> None:
        """Pour, topping the card up and changing the keg where needed."""
        if guest.balance_minor < TOP_UP_THRESHOLD_MINOR:
            choose = self.world.random.choice
            await self.load_card(guest, choose([5000, 10_000]), choose(["cash", "bank_card"]))
        code = guest.card_number or (guest.person and await guest.person.issue_token()) or ""
        result = await self.pour(code, tap, volume_ml)
        guest.balance_minor = result.get("balanceMinor", guest.balance_minor)
        if result.get("code") == "tap_has_no_keg":
            await self.connect_new_keg(tap)

    async def pour(self, code: str, tap: SeededTap, volume_ml: int, overrun_ml: int = 0) -> Json:
        response = await pour_at_tap(
            self.world.api,
            station_id=tap.station_id,
            tap_number=tap.number,
            code=code,
            volume_ml=volume_ml,
            overrun_ml=overrun_ml,
        )
        if response.is_server_error:
            raise RuntimeError(f"The pour at tap {tap.number} failed: {response.text}")
        result: Json = response.json()
        return result


async def open_venue(world: World, plan: VenuePlan) -> SeededVenue:
    manager = await world.create_person(plan.manager_name)
    details = VenueCreate(
        name=plan.name,
        city=plan.city,
        lat=plan.lat,
        lng=plan.lng,
        currency="RON",
        timezone="Europe/Bucharest",
        manager_email=manager.email,
    )
    async with world.open_session.begin() as db:
        venue = SeededVenue(world, await create_venue(db, details), manager, operator=manager)
    if plan.settings:
        await manager.patch(venue.path, **plan.settings)
    await _build_tap_wall(venue, plan)
    return venue


async def _build_tap_wall(venue: SeededVenue, plan: VenuePlan) -> None:
    products = [
        await venue.manager.post(
            f"{venue.path}/products",
            name=beer.name,
            style=beer.style,
            abv=beer.abv,
            pricePer100mlMinor=beer.price_minor,
            alcoholic=beer.abv > 0,
            color=beer.color,
        )
        for beer in BEERS[: sum(plan.tap_counts_by_station.values())]
    ]
    product_ids = cycle(product["id"] for product in products)
    for name, tap_count in plan.tap_counts_by_station.items():
        station = await venue.manager.post(
            f"{venue.path}/stations",
            name=name,
            tapCount=tap_count,
            firstTapNumber=len(venue.taps) + 1,
        )
        await _set_seeded_key(venue.world, station["id"])
        for tap in station["taps"]:
            venue.taps.append(SeededTap(tap["id"], station["id"], tap["number"], next(product_ids)))
            await venue.connect_new_keg(venue.taps[-1])


async def _set_seeded_key(world: World, station_id: UUID) -> None:
    key_hash = hash_secret(get_seeded_station_key(station_id))
    async with world.open_session.begin() as db:
        await db.execute(
            update(Station).where(Station.id == station_id).values(api_key_hash=key_hash)
        )
