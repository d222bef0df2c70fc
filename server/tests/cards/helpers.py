"""Requests and records that the card tests share."""

from uuid import uuid4

from halba.core.business_day import get_business_date, get_business_day_end
from halba.core.clock import get_current_time
from halba.models.age_verification import AgeVerification, VerificationStatus
from halba.models.card import Card
from halba.models.membership import Membership


async def post_operation(client, card, action, key=None, **body):
    headers = {"Idempotency-Key": key or str(uuid4())}
    return await client.post(f"/cards/{card.id}/{action}", json=body, headers=headers)


async def load(client, card, amount_minor, payment_method="cash", key=None):
    return await post_operation(
        client, card, "load", key, amountMinor=amount_minor, paymentMethod=payment_method
    )


async def adjust(client, card, amount_minor, reason="Foamy pour"):
    return await post_operation(client, card, "adjust", amountMinor=amount_minor, reason=reason)


async def refund(client, card, amount_minor, payment_method="cash"):
    return await post_operation(
        client, card, "refund", amountMinor=amount_minor, paymentMethod=payment_method
    )


async def transfer(client, source, target, amount_minor):
    return await post_operation(
        client, source, "transfer", targetCardId=str(target.id), amountMinor=amount_minor
    )


async def replace(client, old_card, new_card, key=None):
    return await post_operation(client, old_card, "replace", key, targetCardId=str(new_card.id))


async def return_card(client, card, refund_minor, key=None):
    return await post_operation(
        client, card, "return", key, expectedRefundMinor=refund_minor, paymentMethod="cash"
    )


def build_credential(value, credential_type="qr"):
    return {"credential": {"type": credential_type, "value": value}}


async def scan(bar, value, credential_type="qr"):
    body = build_credential(value, credential_type)
    return await bar.operator_client.post(f"/venues/{bar.venue.id}/scans", json=body)


async def link(client, card):
    return await client.post("/cards/link", json=build_credential(card.number))


async def create_token(client):
    return (await client.post("/me/card-token")).raise_for_status().json()["token"]


async def list_transactions(client, card):
    return (await client.get(f"/cards/{card.id}/transactions")).raise_for_status().json()["items"]


async def get_balance(factory, card):
    return (await factory.reload(card)).balance_minor


async def verify_guest(factory, venue, card):
    now = get_current_time()
    verification = AgeVerification(
        venue_id=venue.id,
        card_id=card.id,
        card_generation=card.generation,
        status=VerificationStatus.VERIFIED,
        verified_at=now,
        expires_at=get_business_day_end(venue, get_business_date(venue, now)),
    )
    return await factory.save(verification)


async def issue_service_card(bar, factory):
    [membership] = await factory.fetch_all(Membership, Membership.user_id == bar.operator.id)
    response = await bar.manager_client.post(
        f"/venues/{bar.venue.id}/service-cards",
        json={"membershipId": str(membership.id), "purpose": "tasting"},
    )
    [issued] = response.raise_for_status().json()["items"]
    [card] = await factory.fetch_all(Card, Card.number == issued["number"])
    return card
