from datetime import date, time

from halba.cards.ledger import LedgerEntry, post_entry
from halba.core.clock import get_current_time
from halba.models.card import Card, CardKind
from halba.models.happy_hour import HappyHour
from halba.models.ledger import TransactionType
from halba.models.membership import Membership


def build_adjustment(card, amount_minor, complimentary_minor=0):
    return LedgerEntry(
        card_id=card.id,
        type=TransactionType.ADJUST,
        amount_minor=amount_minor,
        complimentary_minor=complimentary_minor,
        business_date=date(2027, 1, 8),
        at=get_current_time(),
    )


async def post_to_card(factory, card, amount_minor, complimentary_minor=0):
    entry = build_adjustment(card, amount_minor, complimentary_minor)
    async with factory.open_session.begin() as db:
        await post_entry(db, await db.get(Card, card.id), entry)


async def create_service_card(factory, bar, purpose, user=None):
    user = user or bar.operator
    [membership] = await factory.fetch_all(Membership, Membership.user_id == user.id)
    return await factory.create_card(
        bar.venue,
        kind=CardKind.SERVICE,
        service_purpose=purpose,
        service_user_id=user.id,
        service_membership_id=membership.id,
    )


async def create_virtual_card(factory, bar, balance_minor=5000):
    return await factory.create_card(bar.venue, bar.customer, balance_minor, kind=CardKind.VIRTUAL)


async def issue_token(bar):
    """Return the customer's new token as a credential, and the path of its status."""
    token = (await bar.customer_client.post("/me/card-token")).raise_for_status().json()
    return {"type": "qr", "value": token["token"]}, f"/me/card-token/{token['id']}"


async def create_happy_hour(factory, bar, **values):
    """By default, 50% off everything on Friday from 18:00 to 22:00."""
    defaults = {
        "name": "After work",
        "discount_percent": 50,
        "weekdays": [5],
        "start_time": time(18),
        "end_time": time(22),
    }
    return await factory.save(HappyHour(venue_id=bar.venue.id, **defaults | values))
