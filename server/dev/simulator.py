"""Acts as the seeded stations: sends their heartbeats and pours for the seeded guests."""

import asyncio
import contextlib
import random
from uuid import UUID

import httpx
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from dev.logins import LOGIN_EMAILS
from dev.station_client import build_station_headers, get_seeded_station_key, pour_at_tap
from halba.core.hashing import hash_secret
from halba.core.schemas import Response
from halba.models.card import Card
from halba.models.keg import Keg
from halba.models.product import Product
from halba.models.station import Station, Tap
from halba.models.user import User
from halba.models.venue import Venue

HEARTBEAT_INTERVAL_SECONDS = 30
MIN_GUEST_BALANCE_MINOR = 2000


class SimulatedTap(Response):
    venue_id: UUID
    venue_name: str
    station_id: UUID
    tap_number: int
    product_name: str


async def list_simulated_taps(db: AsyncSession) -> list[SimulatedTap]:
    """Return the taps that have a keg, on stations that still have their seeded key."""
    rows = await db.execute(
        select(
            Station.venue_id,
            Station.api_key_hash,
            Tap.station_id,
            Venue.name.label("venue_name"),
            Tap.number.label("tap_number"),
            Product.name.label("product_name"),
        )
        .join_from(Tap, Station)
        .join(Venue, Venue.id == Station.venue_id)
        .join(Keg, Keg.tap_id == Tap.id)
        .join(Product, Product.id == Keg.product_id)
        .order_by(Venue.id, Tap.number)
    )
    return [
        SimulatedTap.from_record(row)
        for row in rows
        if row.api_key_hash == hash_secret(get_seeded_station_key(row.station_id))
    ]


async def run_simulator(
    api: httpx.AsyncClient, open_session: async_sessionmaker[AsyncSession]
) -> None:
    while True:
        # The API is unreachable for a moment at start-up and after each reload.
        with contextlib.suppress(httpx.TransportError):
            async with open_session() as db:
                taps = await list_simulated_taps(db)
                for station_id in {tap.station_id for tap in taps}:
                    await api.post("/station/heartbeat", headers=build_station_headers(station_id))
                if taps:
                    await _pour_for_guest(api, db, random.choice(taps))
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)


async def _pour_for_guest(api: httpx.AsyncClient, db: AsyncSession, tap: SimulatedTap) -> None:
    card_number = await db.scalar(
        select(Card.number)
        .join(User, User.id == Card.owner_id)
        .where(
            Card.venue_id == tap.venue_id,
            Card.number.is_not(None),
            Card.balance_minor >= MIN_GUEST_BALANCE_MINOR,
            User.email.not_in(LOGIN_EMAILS),
        )
        .order_by(func.random())
    )
    if card_number is not None:
        await pour_at_tap(
            api,
            station_id=tap.station_id,
            tap_number=tap.tap_number,
            code=card_number,
            volume_ml=random.randrange(150, 400, 10),
        )
