"""Builds committed records for tests, and clients that act as a user or a station."""

import secrets
from datetime import timedelta
from itertools import count

import httpx
from sqlalchemy import func, select, update
from stdnum import luhn

from halba.auth.tokens import encode_token_pair
from halba.cards.ledger import LedgerEntry, post_entry
from halba.core.business_day import get_business_date
from halba.core.clock import get_current_time
from halba.core.hashing import hash_secret
from halba.models.age_verification import AgeVerification, DocumentType, VerificationStatus
from halba.models.auth import AuthSession
from halba.models.card import Card, CardKind
from halba.models.keg import Keg, KegStatus
from halba.models.ledger import PaymentMethod, TransactionType
from halba.models.membership import Membership
from halba.models.product import Product
from halba.models.station import Station, Tap
from halba.models.user import User
from halba.models.venue import Venue
from halba.worker import run_job

_sequence = count(1)


class Factory:
    def __init__(self, app):
        self.app = app
        self.open_session = app.state.session_factory

    async def save(self, record):
        async with self.open_session.begin() as db:
            db.add(record)
        return record

    async def reload(self, record):
        async with self.open_session() as db:
            return await db.get(type(record), record.id)

    async def update(self, record, **values):
        model = type(record)
        async with self.open_session.begin() as db:
            await db.execute(update(model).where(model.id == record.id).values(values))

    async def fetch_all(self, model, *conditions):
        async with self.open_session() as db:
            return list(await db.scalars(select(model).where(*conditions)))

    async def count_rows(self, model, *conditions):
        async with self.open_session() as db:
            return await db.scalar(select(func.count()).select_from(model).where(*conditions))

    async def run_jobs(self, jobs):
        for job in jobs:
            await run_job(job, self.app.state.settings)

    def create_client(self, get_bearer_token):
        def add_authorization(request):
            request.headers["Authorization"] = f"Bearer {get_bearer_token()}"
            return request

        return httpx.AsyncClient(
            transport=httpx.ASGITransport(self.app),
            base_url="http://halba.test",
            auth=add_authorization,
        )

    async def sign_in(self, user):
        """Return a client of `user` whose access token stays fresh when the clock moves."""
        auth_session = await self.save(AuthSession(user_id=user.id))
        settings = self.app.state.settings
        return self.create_client(lambda: encode_token_pair(settings, auth_session).access_token)

    async def create_user(self, **values):
        defaults = {
            "email": f"user{next(_sequence)}@example.com",
            "display_name": "Ana Pop",
            "name_prompt_pending": False,
        }
        return await self.save(User(**defaults | values))

    async def create_venue(self, **values):
        defaults = {
            "name": "Hala 9",
            "city": "Cluj-Napoca",
            "lat": 46.77,
            "lng": 23.59,
            "currency": "RON",
            "timezone": "Europe/Bucharest",
        }
        return await self.save(Venue(**defaults | values))

    async def create_staff(self, venue, role, **values):
        user = await self.create_user(**values)
        await self.save(Membership(venue_id=venue.id, user_id=user.id, role=role))
        return user

    async def create_product(self, venue, **values):
        defaults = {
            "name": "Someș Pils",
            "style": "Pilsner",
            "abv": 5.0,
            "price_per_100ml_minor": 1200,
            "alcoholic": True,
        }
        return await self.save(Product(venue_id=venue.id, **defaults | values))

    async def create_station(self, venue, **values):
        """Return the station and a client with its key."""
        api_key = secrets.token_urlsafe()
        defaults = {"name": "Main wall", "api_key_hash": hash_secret(api_key)}
        station = await self.save(Station(venue_id=venue.id, **defaults | values))
        return station, self.create_client(lambda: api_key)

    async def create_tap(self, station, number, **values):
        return await self.save(Tap(station_id=station.id, number=number, **values))

    async def create_keg(self, product, tap=None, size_ml=50_000):
        keg = Keg(
            venue_id=product.venue_id,
            product_id=product.id,
            tap_id=tap and tap.id,
            status=KegStatus.IN_USE if tap else KegStatus.FULL,
            size_ml=size_ml,
            remaining_ml=size_ml,
        )
        return await self.save(keg)

    async def create_card(self, venue, owner=None, balance_minor=0, **values):
        """Create a physical card, unless `kind` says otherwise, with a cash load."""
        digits = f"{secrets.randbelow(10**15):015}"
        number = digits + luhn.calc_check_digit(digits)
        defaults = {
            "kind": CardKind.PHYSICAL,
            "number": None if values.get("kind") == CardKind.VIRTUAL else number,
            "number_last4": number[-4:],
        }
        card = Card(venue_id=venue.id, owner_id=owner and owner.id, **defaults | values)
        now = get_current_time()
        async with self.open_session.begin() as db:
            db.add(card)
            await db.flush()
            load = LedgerEntry(
                card_id=card.id,
                type=TransactionType.LOAD,
                amount_minor=balance_minor,
                complimentary_minor=0,
                payment_method=PaymentMethod.CASH,
                business_date=get_business_date(venue, now),
                at=now,
            )
            await post_entry(db, card, load)
        return card

    async def verify_age(self, venue, user):
        now = get_current_time()
        verification = AgeVerification(
            venue_id=venue.id,
            user_id=user.id,
            status=VerificationStatus.VERIFIED,
            doc_type=DocumentType.NATIONAL_ID,
            birth_year=1990,
            verified_at=now,
            expires_at=now + timedelta(days=365),
        )
        return await self.save(verification)
