"""One record of every kind at a bar, so that any route can be called with real ids."""

from io import BytesIO
from itertools import count

from PIL import Image

from halba.models.membership import Membership, Role

_tap_numbers = count(2)


def create_jpeg():
    output = BytesIO()
    Image.new("RGB", (40, 30), "gray").save(output, "JPEG")
    return output.getvalue()


async def create_records(factory, bar):
    """Add a row to every list of `bar`.

    Return the values of the placeholders in `ROUTES`, and the client of a user who has a pending
    age check and an invitation.
    """
    venue_path = f"/venues/{bar.venue.id}"

    async def post(client, path, **body):
        return (await client.post(path, json=body or None)).raise_for_status().json()

    async def create(path, **body):
        return await post(bar.manager_client, f"{venue_path}/{path}", **body)

    card = await factory.create_card(bar.venue, bar.customer, balance_minor=5000)
    await bar.pour(10)
    await bar.report(await bar.authorise(card, requestedMl=100), 150)
    transactions = await bar.manager_client.get(f"/cards/{card.id}/transactions")
    pour = next(item["pour"] for item in transactions.json()["items"] if item["pour"])

    other_venue = await factory.create_venue()
    await post(bar.customer_client, f"/venues/{other_venue.id}/age-verifications")
    applicant = await factory.create_user()
    applicant_client = await factory.sign_in(applicant)
    verification = await post(applicant_client, f"{venue_path}/age-verifications")
    await applicant_client.put(
        f"/age-verifications/{verification['id']}/document", files={"file": create_jpeg()}
    )

    colleague = await factory.create_staff(bar.venue, Role.OPERATOR)
    [membership] = await factory.fetch_all(Membership, Membership.user_id == colleague.id)
    service_batch = await create("service-cards", membershipId=str(membership.id), purpose="waste")
    await bar.pour(10, credential={"type": "qr", "value": service_batch["items"][0]["number"]})

    batch = await create("cards", cardCount=2)
    station = await create("stations", name="Terrace", tapCount=1)
    product = await factory.create_product(bar.venue)
    await factory.create_keg(product, await factory.create_tap(bar.station, next(_tap_numbers)))
    await post(
        bar.manager_client, f"/kegs/{bar.keg.id}/corrections", remainingMl=9000, reason="Weighed"
    )
    happy_hour = await create(
        "happy-hours",
        name="Early",
        discountPercent=10,
        weekdays=[1],
        startTime="17:00",
        endTime="18:00",
    )
    token = await post(bar.customer_client, "/me/card-token")
    authorisation = await bar.authorise(await _create_guest_card(factory, bar))
    values = {
        "venue_id": bar.venue.id,
        "card_id": bar.card.id,
        "card_number": bar.card.number,
        "blank_card_id": batch["items"][0]["id"],
        "blank_card_number": batch["items"][0]["number"],
        "batch_id": batch["id"],
        "product_id": bar.product.id,
        "keg_id": bar.keg.id,
        "station_id": station["id"],
        "station_key": station["apiKey"],
        "tap_id": station["taps"][0]["id"],
        "pour_id": pour["id"],
        "session_id": pour["sessionId"],
        "authorisation_id": authorisation.json()["authorisationId"],
        "token_id": token["id"],
        "token": token["token"],
        "verification_id": verification["id"],
        "membership_id": membership.id,
        "invitation_id": (await create("invitations", email=applicant.email, role="operator"))[
            "id"
        ],
        "happy_hour_id": happy_hour["id"],
    }
    return {name: str(value) for name, value in values.items()}, applicant_client


async def _create_guest_card(factory, bar):
    guest = await factory.create_user()
    await factory.verify_age(bar.venue, guest)
    return await factory.create_card(bar.venue, guest, balance_minor=5000)
