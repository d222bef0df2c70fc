import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from halba.age_verifications.tasks import JOBS
from halba.models.age_verification import AgeVerification, VerificationStatus
from halba.models.membership import Role
from tests.age_verifications.actions import approve, list_own_statuses, list_venue_items, revoke


@pytest.fixture
async def verified_path(bar):
    [item] = await list_venue_items(bar)
    return f"/age-verifications/{item['id']}"


async def test_acceptance_check_6_revocation_shows_and_refuses_the_next_pour(bar, verified_path):
    await bar.pour(100)

    await revoke(bar.operator_client, verified_path, "ID mismatch")

    [item] = (await bar.customer_client.get("/me/age-verifications")).json()["items"]
    assert (item["status"], item["revokedReason"]) == ("revoked", "ID mismatch")
    assert (await bar.authorise()).json()["code"] == "age_verification_required"


async def test_approval_records_the_document_and_the_operator(bar, request_path):
    response = await approve(bar.operator_client, request_path, docType="passport")

    expected = {
        "status": "verified",
        "docType": "passport",
        "birthYear": 1990,
        "verifiedByName": "Radu Stan",
    }
    assert expected.items() <= response.json().items()


async def test_approval_lasts_12_months(bar, request_path):
    response = await approve(bar.operator_client, request_path)

    assert response.json()["expiresAt"] == "2028-01-08T18:00:00Z"


async def test_approval_on_a_leap_day_ends_on_28_february(bar, factory, clock, request_path):
    clock.move_to(datetime(2028, 2, 29, 12, tzinfo=UTC))

    response = await approve(await factory.sign_in(bar.operator), request_path)

    assert response.json()["expiresAt"] == "2029-02-28T12:00:00Z"


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_field"),
    [
        ({"birthYear": 2010}, "underage", "birthYear"),
        ({"birthYear": 2010, "birthdayConfirmed": True}, "underage", "birthYear"),
        ({"birthYear": 2009}, "underage", "birthdayConfirmed"),
        ({"birthYear": 2028}, "validation_failed", "birthYear"),
        ({"birthYear": 90}, "validation_failed", "birthYear"),
        ({"docType": "library_card"}, "validation_failed", "docType"),
    ],
)
async def test_refused_approval_names_the_field_and_stays_pending(
    bar, applicant_client, request_path, fields, expected_code, expected_field
):
    refusal = (await approve(bar.operator_client, request_path, **fields)).json()

    assert (refusal["code"], list(refusal["fieldErrors"])) == (expected_code, [expected_field])
    assert await list_own_statuses(applicant_client) == ["pending"]


@pytest.mark.parametrize(
    "fields", [{"birthYear": 2008}, {"birthYear": 2009, "birthdayConfirmed": True}]
)
async def test_guest_of_minimum_age_is_approved(bar, request_path, fields):
    response = await approve(bar.operator_client, request_path, **fields)

    assert response.json()["status"] == "verified"


async def test_minimum_age_is_the_venues_own(bar, factory, request_path):
    await factory.update(bar.venue, min_age=21)

    response = await approve(bar.operator_client, request_path, birthYear=2007)

    assert response.json()["code"] == "underage"


async def test_current_year_is_that_of_the_venues_time_zone(bar, factory, clock, request_path):
    clock.move_to(datetime(2027, 12, 31, 22, 30, tzinfo=UTC))

    response = await approve(await factory.sign_in(bar.operator), request_path, birthYear=2009)

    assert response.json()["status"] == "verified"


async def approve_own_request(bar, client):
    request = await client.post(f"/venues/{bar.venue.id}/age-verifications")
    return await approve(client, f"/age-verifications/{request.json()['id']}")


async def test_operator_cannot_approve_their_own_request(bar):
    response = await approve_own_request(bar, bar.operator_client)

    assert response.json()["code"] == "forbidden"


async def test_manager_can_approve_their_own_request(bar):
    response = await approve_own_request(bar, bar.manager_client)

    assert response.json()["status"] == "verified"


async def test_customer_cannot_approve_their_request(applicant_client, request_path):
    assert (await approve(applicant_client, request_path)).status_code == 404


async def test_another_venues_manager_cannot_revoke(factory, verified_path):
    outsider = await factory.create_staff(await factory.create_venue(), Role.MANAGER)

    response = await revoke(await factory.sign_in(outsider), verified_path)

    assert response.status_code == 404


async def test_rejected_request_cannot_be_approved(bar, request_path):
    await revoke(bar.operator_client, request_path)

    response = await approve(bar.operator_client, request_path)

    assert response.json()["code"] == "invalid_state"


async def test_one_of_two_concurrent_approvals_succeeds(bar, request_path):
    responses = await asyncio.gather(
        approve(bar.operator_client, request_path), approve(bar.manager_client, request_path)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("reason", ["", "  a  ", "x" * 201])
async def test_revocation_needs_a_reason_of_valid_length(bar, verified_path, reason):
    response = await revoke(bar.operator_client, verified_path, reason)

    assert list(response.json()["fieldErrors"]) == ["reason"]


async def test_second_revocation_keeps_the_first_reason(bar, verified_path):
    await revoke(bar.operator_client, verified_path, "ID mismatch")

    await revoke(bar.manager_client, verified_path, "Another reason")

    item = (await bar.operator_client.get(verified_path)).json()
    assert (item["revokedReason"], item["revokedByName"]) == ("ID mismatch", "Radu Stan")


async def test_expired_verification_cannot_be_revoked(bar, factory, clock, verified_path):
    clock.shift(timedelta(days=365))

    response = await revoke(await factory.sign_in(bar.operator), verified_path)

    assert response.json()["code"] == "invalid_state"


@pytest.mark.parametrize(
    ("day_count", "expected_status"),
    [(364, VerificationStatus.VERIFIED), (365, VerificationStatus.EXPIRED)],
)
async def test_job_persists_the_expiry(bar, factory, clock, day_count, expected_status):
    clock.shift(timedelta(days=day_count))

    await factory.run_jobs(JOBS)

    [verification] = await factory.fetch_all(AgeVerification)
    assert verification.status == expected_status
