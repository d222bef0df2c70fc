import re
from datetime import timedelta

import pytest

from halba.card_tokens.tasks import JOBS
from halba.core.hashing import hash_secret
from halba.models.card_token import CardToken
from halba.models.pour import Pour
from tests.pours.helpers import create_virtual_card, issue_token


@pytest.fixture
async def virtual_card(bar, factory):
    return await create_virtual_card(factory, bar)


async def fetch_status(bar, status_path):
    return (await bar.customer_client.get(status_path)).json()


async def test_token_is_26_alphanumeric_characters_valid_for_60_seconds(bar):
    token = (await bar.customer_client.post("/me/card-token")).json()

    assert re.fullmatch("[A-Z0-9]{26}", token["token"])
    assert (token["expiresInSeconds"], token["expiresAt"]) == (60, "2027-01-08T18:01:00Z")


async def test_token_is_stored_hashed(bar, factory):
    credential, _ = await issue_token(bar)

    [token] = await factory.fetch_all(CardToken)
    assert token.token_hash == hash_secret(credential["value"])


async def test_token_issue_is_rate_limited(bar):
    for _ in range(30):
        await issue_token(bar)

    assert (await bar.customer_client.post("/me/card-token")).status_code == 429


async def test_token_pours_from_the_virtual_card_at_the_venue(bar, factory, virtual_card):
    credential, _ = await issue_token(bar)

    await bar.pour(100, credential=credential)

    [pour] = await factory.fetch_all(Pour)
    assert (pour.card_id, pour.holder_id) == (virtual_card.id, bar.customer.id)


@pytest.mark.usefixtures("virtual_card")
@pytest.mark.parametrize(
    "retype", [lambda token: f"{token}\r\n", lambda token: f"{token}\t", str.lower]
)
async def test_token_survives_a_keyboard_wedge_reader(bar, retype):
    credential, _ = await issue_token(bar)

    response = await bar.authorise(credential={"type": "qr", "value": retype(credential["value"])})

    assert response.status_code == 200


@pytest.mark.usefixtures("virtual_card")
async def test_token_works_once(bar):
    credential, _ = await issue_token(bar)
    await bar.pour(100, credential=credential)

    assert (await bar.authorise(credential=credential)).json()["code"] == "token_used"


@pytest.mark.usefixtures("virtual_card")
async def test_renewal_leaves_the_previous_token_valid(bar, clock):
    credential, _ = await issue_token(bar)
    clock.shift(timedelta(seconds=45))
    await issue_token(bar)

    assert (await bar.authorise(credential=credential)).status_code == 200


@pytest.mark.usefixtures("virtual_card")
async def test_token_expires_after_60_seconds(bar, clock):
    credential, status_path = await issue_token(bar)
    clock.shift(timedelta(seconds=60))

    assert (await bar.authorise(credential=credential)).json()["code"] == "token_expired"
    assert (await fetch_status(bar, status_path))["status"] == "expired"


@pytest.mark.usefixtures("virtual_card")
async def test_purged_token_is_expired(bar, factory, clock):
    credential, _ = await issue_token(bar)
    clock.shift(timedelta(hours=1))
    await factory.run_jobs(JOBS)

    assert await factory.count_rows(CardToken) == 0
    assert (await bar.authorise(credential=credential)).json()["code"] == "token_expired"


@pytest.mark.usefixtures("virtual_card")
async def test_report_is_recorded_after_its_token_was_purged(bar, factory, clock):
    credential, _ = await issue_token(bar)
    authorisation = await bar.authorise(credential=credential)
    clock.shift(timedelta(hours=1))
    await factory.run_jobs(JOBS)

    assert (await bar.report(authorisation, 100)).json()["costMinor"] == 1200


@pytest.mark.usefixtures("virtual_card")
async def test_refused_pour_does_not_use_the_token(bar):
    credential, _ = await issue_token(bar)
    await bar.authorise(credential=credential, tapNumber=9)

    assert (await bar.authorise(credential=credential)).status_code == 200


async def test_user_without_a_virtual_card_at_the_venue_is_told_why(bar):
    credential, status_path = await issue_token(bar)

    response = await bar.authorise(credential=credential)

    status = await fetch_status(bar, status_path)
    assert response.json()["message"] == "No card at this venue yet – show your code at the bar"
    assert (status["status"], status["refusal"]["code"]) == ("valid", "card_not_found")


async def test_status_names_the_venue_whose_staff_scanned(bar):
    credential, status_path = await issue_token(bar)

    await bar.operator_client.post(f"/venues/{bar.venue.id}/scans", json={"credential": credential})

    status = await fetch_status(bar, status_path)
    assert (status["status"], status["venue"]["name"]) == ("scanned", "Hala 9")


@pytest.mark.usefixtures("virtual_card")
async def test_status_names_the_tap_and_product_while_pouring(bar):
    credential, status_path = await issue_token(bar)

    await bar.authorise(credential=credential)

    status = await fetch_status(bar, status_path)
    assert (status["status"], status["venue"]["name"]) == ("pouring", "Hala 9")
    assert status["authorisation"]["tapNumber"] == 1
    assert status["authorisation"]["product"]["name"] == "Someș Pils"


@pytest.mark.usefixtures("virtual_card")
async def test_status_holds_the_receipt_once_settled(bar):
    credential, status_path = await issue_token(bar)

    await bar.pour(300, credential=credential)

    status = await fetch_status(bar, status_path)
    pour = status["pour"]
    assert status["status"] == "settled"
    assert (pour["volumeMl"], pour["costMinor"], pour["balanceMinor"]) == (300, 3600, 1400)


@pytest.mark.usefixtures("virtual_card")
async def test_status_is_cancelled_after_a_report_of_0_ml(bar):
    credential, status_path = await issue_token(bar)

    await bar.pour(0, credential=credential)

    assert (await fetch_status(bar, status_path))["status"] == "cancelled"


@pytest.mark.usefixtures("virtual_card")
async def test_status_is_unreported_once_the_authorisation_expires(bar, clock):
    credential, status_path = await issue_token(bar)
    await bar.authorise(credential=credential)

    clock.shift(timedelta(seconds=120))

    assert (await fetch_status(bar, status_path))["status"] == "unreported"


async def test_status_of_another_users_token_is_not_found(bar):
    _, status_path = await issue_token(bar)

    assert (await bar.manager_client.get(status_path)).status_code == 404
