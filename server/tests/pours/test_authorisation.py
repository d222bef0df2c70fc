from datetime import timedelta

import pytest

from halba.core.clock import get_current_time
from halba.models.age_verification import AgeVerification, VerificationStatus
from halba.models.card import CardStatus
from halba.models.keg import KegStatus
from halba.models.pour import PourAuthorisation
from halba.models.pour_session import PourSession
from tests.support.bar import create_bar


async def verify_guest(factory, card):
    verification = AgeVerification(
        venue_id=card.venue_id,
        card_id=card.id,
        card_generation=card.generation,
        status=VerificationStatus.VERIFIED,
        expires_at=get_current_time() + timedelta(hours=9),
    )
    await factory.save(verification)


async def test_authorisation_states_its_terms(bar):
    response = (await bar.authorise(requestedMl=330)).json()

    del response["authorisationId"]
    assert response == {
        "maxVolumeMl": 330,
        "pricePer100mlMinor": 1200,
        "productName": "Someș Pils",
        "balanceMinor": 5000,
        "expiresInSeconds": 120,
    }


async def test_acceptance_check_4_pour_is_capped_by_the_balance(bar, factory):
    card = await factory.create_card(bar.venue, bar.customer, balance_minor=1400)

    authorisation = await bar.authorise(card, requestedMl=300)
    report = await bar.report(authorisation, 116)

    assert authorisation.json()["maxVolumeMl"] == 116
    assert report.json()["balanceMinor"] == 8


async def test_acceptance_check_5_unverified_customer_is_refused(bar, factory):
    card = await factory.create_card(bar.venue, await factory.create_user(), balance_minor=5000)

    response = await bar.authorise(card)

    assert response.json() == {
        "code": "age_verification_required",
        "message": "Age verification required",
    }


async def test_volume_is_capped_by_the_venue_maximum(bar, factory):
    await factory.update(bar.venue, max_pour_ml=250)

    assert (await bar.authorise(requestedMl=400)).json()["maxVolumeMl"] == 250


@pytest.mark.parametrize("balance_minor", [0, 8])
async def test_balance_below_one_millilitre_is_refused(bar, factory, balance_minor):
    card = await factory.create_card(bar.venue, bar.customer, balance_minor=balance_minor)

    assert (await bar.authorise(card)).json()["code"] == "insufficient_balance"


@pytest.mark.parametrize(
    ("record_name", "values", "expected_code"),
    [
        ("card", {"status": CardStatus.BLOCKED}, "card_blocked"),
        ("tap", {"enabled": False}, "tap_disabled"),
        ("tap", {"number": 2}, "not_found"),
        ("keg", {"tap_id": None}, "tap_has_no_keg"),
        ("keg", {"status": KegStatus.EMPTY, "remaining_ml": 0}, "tap_has_no_keg"),
    ],
)
async def test_refusal_names_its_cause_and_opens_no_session(
    bar, factory, record_name, values, expected_code
):
    await factory.update(getattr(bar, record_name), **values)

    assert (await bar.authorise()).json()["code"] == expected_code
    assert await factory.count_rows(PourSession) == 0


async def test_card_of_another_venue_is_not_found(bar, factory):
    other_bar = await create_bar(factory)

    assert (await bar.authorise(other_bar.card)).json()["code"] == "card_not_found"


async def test_verification_at_another_venue_does_not_apply(bar, factory):
    other_bar = await create_bar(factory)
    card = await factory.create_card(bar.venue, other_bar.customer, balance_minor=5000)

    assert (await bar.authorise(card)).json()["code"] == "age_verification_required"


async def test_expired_verification_is_refused_without_the_worker(bar, clock):
    clock.shift(timedelta(days=365))

    assert (await bar.authorise()).json()["code"] == "age_verification_required"


async def test_alcohol_free_product_needs_no_verification(bar, factory):
    await factory.update(bar.product, abv=0.4, alcoholic=False)
    card = await factory.create_card(bar.venue, balance_minor=5000)

    assert (await bar.authorise(card)).status_code == 200


async def test_venue_without_age_checks_needs_no_verification(bar, factory):
    await factory.update(bar.venue, age_check_required=False)
    card = await factory.create_card(bar.venue, balance_minor=5000)

    assert (await bar.authorise(card)).status_code == 200


async def test_verified_walk_in_guest_may_pour(bar, factory):
    card = await factory.create_card(bar.venue, balance_minor=5000)
    await verify_guest(factory, card)

    assert (await bar.authorise(card)).status_code == 200


async def test_walk_in_verification_does_not_pass_to_the_next_guest(bar, factory):
    card = await factory.create_card(bar.venue, balance_minor=5000)
    await verify_guest(factory, card)
    await factory.update(card, generation=1)

    assert (await bar.authorise(card)).json()["code"] == "age_verification_required"


async def test_card_is_in_use_while_its_authorisation_is_open(bar, clock):
    await bar.authorise(requestedMl=100)
    clock.shift(timedelta(seconds=119))

    assert (await bar.authorise()).json()["code"] == "card_in_use"


async def test_unreported_authorisation_frees_the_card_but_keeps_its_cost_reserved(bar, clock):
    await bar.authorise(requestedMl=300)
    clock.shift(timedelta(seconds=120))

    assert (await bar.authorise()).json()["maxVolumeMl"] == 116


async def test_reservation_ends_after_24_hours(bar, clock):
    await bar.authorise()
    clock.shift(timedelta(hours=24))

    assert (await bar.authorise()).json()["maxVolumeMl"] == 416


async def test_released_reservation_frees_the_card_and_its_balance(bar, factory):
    await bar.authorise()
    [authorisation] = await factory.fetch_all(PourAuthorisation)
    await factory.update(authorisation, released_at=get_current_time())

    assert (await bar.authorise()).json()["maxVolumeMl"] == 416


async def test_repeated_request_gets_the_first_response(bar, factory, clock):
    first = await bar.authorise(requestId="1")
    await factory.update(bar.product, name="Renamed", price_per_100ml_minor=1)
    clock.shift(timedelta(seconds=30))

    assert (await bar.authorise(requestId="1")).json() == first.json()


async def test_request_id_with_another_body_is_a_conflict(bar, factory):
    other_card = await factory.create_card(bar.venue, bar.customer, balance_minor=5000)
    await bar.authorise(requestId="1")

    response = await bar.authorise(other_card, requestId="1")

    assert response.json()["code"] == "idempotency_conflict"
    assert await factory.count_rows(PourSession) == 1


async def test_request_id_of_a_settled_authorisation_is_a_conflict(bar):
    await bar.pour(100, requestId="1")

    assert (await bar.authorise(requestId="1")).json()["code"] == "idempotency_conflict"


async def test_request_id_of_an_expired_authorisation_is_a_conflict(bar, clock):
    await bar.authorise(requestId="1", requestedMl=100)
    clock.shift(timedelta(seconds=120))

    response = await bar.authorise(requestId="1", requestedMl=100)

    assert response.json()["code"] == "idempotency_conflict"


async def test_request_id_is_scoped_to_its_station(bar, factory):
    other_bar = await create_bar(factory)
    await bar.authorise(requestId="1")

    assert (await other_bar.authorise(requestId="1")).status_code == 200


async def test_unknown_request_fields_are_ignored(bar):
    credential = {"type": "qr", "value": bar.card.number, "reader": "front"}

    assert (await bar.authorise(credential=credential, firmware="2.1")).status_code == 200


async def test_refusal_is_in_the_language_of_the_station(bar, factory):
    await factory.update(bar.tap, enabled=False)
    bar.station_client.headers["Accept-Language"] = "ro"

    assert (await bar.authorise()).json()["message"] == "Acest robinet este oprit"
