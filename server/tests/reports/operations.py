"""Staff operations that post to the ledger, through the API."""

from uuid import uuid4

from halba.models.card import CardKind
from halba.models.membership import Membership
from halba.models.pour import Pour


async def post_to_card(client, card, operation, **body):
    headers = {"Idempotency-Key": str(uuid4())}
    return await client.post(f"/cards/{card.id}/{operation}", json=body, headers=headers)


async def apply_operation(client, card, operation, **body):
    (await post_to_card(client, card, operation, **body)).raise_for_status()


async def get_latest_pour(factory, bar):
    pours = await factory.fetch_all(Pour, Pour.venue_id == bar.venue.id)
    return max(pours, key=lambda pour: (pour.at, pour.id))


async def post_void(bar, pour):
    return await bar.manager_client.post(f"/pours/{pour.id}/void", json={"reason": "Only foam"})


async def void_latest_pour(factory, bar):
    (await post_void(bar, await get_latest_pour(factory, bar))).raise_for_status()


async def request_summary(bar, first_date=None, last_date=None):
    dates = {"from": first_date, "to": last_date}
    parameters = {name: str(value) for name, value in dates.items() if value}
    return await bar.manager_client.get(
        f"/venues/{bar.venue.id}/reports/summary", params=parameters
    )


async def get_summary(bar, first_date=None, last_date=None):
    return (await request_summary(bar, first_date, last_date)).raise_for_status().json()


async def create_service_card(factory, bar, purpose):
    [membership] = await factory.fetch_all(Membership, Membership.user_id == bar.operator.id)
    return await factory.create_card(
        bar.venue,
        kind=CardKind.SERVICE,
        service_purpose=purpose,
        service_user_id=bar.operator.id,
        service_membership_id=membership.id,
    )
