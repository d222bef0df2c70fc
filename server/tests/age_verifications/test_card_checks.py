from datetime import UTC, datetime
from uuid import uuid4

import pytest

from halba.models.age_verification import AgeVerification
from halba.models.card import CardKind, CardStatus, ServicePurpose
from tests.age_verifications.actions import (
    approve,
    approve_from_card,
    list_own_statuses,
    list_venue_items,
)
from tests.support.bar import create_bar


@pytest.fixture
async def guest_card(bar, factory):
    return await factory.create_card(bar.venue, balance_minor=5000)


async def test_approval_from_a_card_verifies_its_owner(bar, factory, applicant, applicant_client):
    await approve_from_card(bar, await factory.create_card(bar.venue, applicant))

    assert await list_own_statuses(applicant_client) == ["verified"]


async def test_approval_from_a_card_decides_the_owners_pending_request(
    bar, factory, applicant, applicant_client, request_path
):
    await approve_from_card(bar, await factory.create_card(bar.venue, applicant))

    assert await list_own_statuses(applicant_client) == ["verified"]


async def test_check_can_be_started_and_approved_in_two_requests(bar, guest_card):
    started = await bar.operator_client.post(
        f"/venues/{bar.venue.id}/age-verifications", json={"cardId": str(guest_card.id)}
    )

    response = await approve(bar.operator_client, f"/age-verifications/{started.json()['id']}")

    assert response.json()["status"] == "verified"


async def test_refused_approval_leaves_no_request(bar, factory, guest_card):
    response = await approve_from_card(bar, guest_card, birthYear=2015)

    assert response.json()["code"] == "underage"
    assert await factory.count_rows(AgeVerification, AgeVerification.card_id == guest_card.id) == 0


async def test_verified_holder_gets_no_second_verification(bar):
    response = await approve_from_card(bar, bar.card)

    assert response.json()["code"] == "invalid_state"


async def test_another_venues_card_is_not_found(bar, factory):
    card = await factory.create_card(await factory.create_venue())

    assert (await approve_from_card(bar, card)).status_code == 404


async def test_blocked_card_is_refused(bar, factory):
    card = await factory.create_card(bar.venue, status=CardStatus.BLOCKED)

    assert (await approve_from_card(bar, card)).json()["code"] == "card_blocked"


async def test_service_card_is_refused(bar, factory):
    card = await factory.create_card(
        bar.venue, kind=CardKind.SERVICE, service_purpose=ServicePurpose.TASTING
    )

    assert (await approve_from_card(bar, card)).json()["code"] == "invalid_state"


async def test_verified_guest_can_pour(bar, guest_card):
    await approve_from_card(bar, guest_card)

    assert (await bar.authorise(guest_card)).is_success


async def test_guest_verification_ends_with_the_business_day(bar, clock, guest_card):
    await approve_from_card(bar, guest_card)

    clock.move_to(datetime(2027, 1, 9, 3, tzinfo=UTC))

    assert (await bar.authorise(guest_card)).json()["code"] == "age_verification_required"


async def test_guest_is_verified_again_on_the_next_day(bar, clock, guest_card):
    await approve_from_card(bar, guest_card)
    clock.move_to(datetime(2027, 1, 9, 18, tzinfo=UTC))

    response = await approve_from_card(bar, guest_card)

    assert response.json()["expiresAt"] == "2027-01-10T03:00:00Z"


async def test_guest_verification_appears_in_the_history(bar, guest_card):
    await approve_from_card(bar, guest_card)

    newest, *_ = await list_venue_items(bar, status="decided")

    assert (newest["userId"], newest["cardLast4"]) == (None, guest_card.number_last4)


async def test_guest_verification_ends_when_the_card_is_returned(bar, guest_card):
    await approve_from_card(bar, guest_card)

    await bar.operator_client.post(
        f"/cards/{guest_card.id}/return",
        json={"expectedRefundMinor": 5000, "paymentMethod": "cash"},
        headers={"Idempotency-Key": str(uuid4())},
    )

    newest, *_ = await list_venue_items(bar)
    assert (newest["cardLast4"], newest["status"]) == (guest_card.number_last4, "expired")


async def test_guest_verification_does_not_pass_to_the_linked_customer(
    bar, applicant_client, guest_card
):
    await approve_from_card(bar, guest_card)
    token = (await applicant_client.post("/me/card-token")).json()["token"]

    await bar.operator_client.post(
        f"/cards/{guest_card.id}/link", json={"credential": {"type": "qr", "value": token}}
    )

    assert (await bar.authorise(guest_card)).json()["code"] == "age_verification_required"


@pytest.mark.parametrize(
    ("birth_year", "expected_code"),
    [(2008, "age_verification_required"), (2006, "age_verification_required"), (2005, None)],
)
async def test_raised_minimum_age_ends_verifications_that_do_not_prove_it(
    bar, factory, applicant, birth_year, expected_code
):
    card = await factory.create_card(bar.venue, applicant, 5000)
    await approve_from_card(bar, card, birthYear=birth_year)

    await bar.manager_client.patch(f"/venues/{bar.venue.id}", json={"minAge": 21})

    assert (await bar.authorise(card)).json().get("code") == expected_code


async def test_unchanged_minimum_age_keeps_a_confirmed_birthday(bar, guest_card):
    await approve_from_card(bar, guest_card, birthYear=2009, birthdayConfirmed=True)

    await bar.manager_client.patch(f"/venues/{bar.venue.id}", json={"minAge": 18})

    assert (await bar.authorise(guest_card)).status_code == 200


async def test_raised_minimum_age_leaves_other_venues_alone(bar, factory, guest_card):
    other_bar = await create_bar(factory)
    await approve_from_card(bar, guest_card, birthYear=2008)

    await other_bar.manager_client.patch(f"/venues/{other_bar.venue.id}", json={"minAge": 21})

    assert (await bar.authorise(guest_card)).status_code == 200


async def test_verifier_without_a_name_is_shown_by_email(bar, factory, guest_card):
    await factory.update(bar.operator, display_name="")
    await approve_from_card(bar, guest_card)

    items = await list_venue_items(bar)

    assert items[0]["verifiedByName"] == bar.operator.email
