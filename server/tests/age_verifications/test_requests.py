import asyncio
from datetime import timedelta

import pytest

from halba.age_verifications.requests import REQUEST_LIMIT
from halba.core.clock import get_current_time
from halba.models.age_verification import AgeVerification, VerificationStatus
from tests.age_verifications.actions import (
    APPROVAL,
    approve,
    list_own_statuses,
    list_venue_items,
    revoke,
)


async def send_request(client, venue, **body):
    return await client.post(f"/venues/{venue.id}/age-verifications", json=body)


async def test_request_is_pending_for_the_venue(bar, request_path):
    [item] = await list_venue_items(bar, status="pending")

    assert (item["userName"], item["status"]) == ("Ștefan Dinu", "pending")


async def test_history_omits_pending_requests(bar, request_path):
    items = await list_venue_items(bar, status="decided")

    assert [item["userId"] for item in items] == [str(bar.customer.id)]


async def test_search_ignores_case_and_diacritics(bar, request_path):
    items = await list_venue_items(bar, query="STEFAN")

    assert [item["userName"] for item in items] == ["Ștefan Dinu"]


async def test_concurrent_requests_return_one_verification(bar, applicant_client):
    responses = await asyncio.gather(*(send_request(applicant_client, bar.venue) for _ in range(8)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_verified_customer_cannot_request_again(bar):
    response = await send_request(bar.customer_client, bar.venue)

    assert response.json()["code"] == "invalid_state"


async def test_request_during_approval_leaves_one_verification(bar, applicant_client, request_path):
    await asyncio.gather(
        approve(bar.operator_client, request_path),
        *(send_request(applicant_client, bar.venue) for _ in range(5)),
    )

    assert await list_own_statuses(applicant_client) == ["verified"]


async def test_request_after_rejection_keeps_the_history(bar, applicant_client, request_path):
    await revoke(bar.operator_client, request_path)

    await send_request(applicant_client, bar.venue)

    assert await list_own_statuses(applicant_client) == ["pending", "revoked"]


async def test_request_after_expiry_needs_no_worker(bar, factory, clock):
    clock.shift(timedelta(days=366))
    customer_client = await factory.sign_in(bar.customer)

    await send_request(customer_client, bar.venue)

    assert await list_own_statuses(customer_client) == ["pending", "expired"]


async def test_verification_at_one_venue_does_not_apply_at_another(bar, factory):
    response = await send_request(bar.customer_client, await factory.create_venue())

    assert response.json()["status"] == "pending"


async def test_closed_venue_takes_no_request(factory, applicant_client):
    venue = await factory.create_venue(closed_at=get_current_time())

    response = await send_request(applicant_client, venue)

    assert response.status_code == 404


@pytest.mark.parametrize(("with_card", "expected_status"), [(True, 404), (False, 422)])
async def test_customer_cannot_send_an_approval(
    bar, factory, applicant, applicant_client, with_card, expected_status
):
    card = await factory.create_card(bar.venue, applicant)
    card_id = str(card.id) if with_card else None

    response = await send_request(applicant_client, bar.venue, cardId=card_id, approval=APPROVAL)

    assert response.status_code == expected_status
    is_pending = AgeVerification.status == VerificationStatus.PENDING
    assert await factory.count_rows(AgeVerification, is_pending) == 0


async def test_customer_lists_only_their_own_verifications(bar, request_path):
    assert await list_own_statuses(bar.customer_client) == ["verified"]


async def test_requests_are_rate_limited(bar, applicant_client):
    for _ in range(REQUEST_LIMIT.max_attempt_count):
        await send_request(applicant_client, bar.venue)

    response = await send_request(applicant_client, bar.venue)

    assert response.json()["code"] == "rate_limited"
