import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from halba.models.ledger import CardTransaction, TransactionType
from halba.models.pour import Pour, PourAuthorisation
from halba.models.pour_session import PourSession
from tests.pours.helpers import create_virtual_card, issue_token

pytestmark = pytest.mark.usefixtures("consistent_ledger")


def count_outcomes(responses):
    return Counter(
        "ok" if response.is_success else response.json()["code"] for response in responses
    )


async def test_report_sent_20_times_at_once_is_recorded_once(bar, factory):
    authorisation = await bar.authorise()

    responses = await asyncio.gather(*(bar.report(authorisation, 300) for _ in range(20)))

    assert {(response.status_code, response.text) for response in responses} == {
        (200, '{"volumeMl":300,"unbilledMl":0,"costMinor":3600,"balanceMinor":1400}')
    }
    assert await factory.count_rows(Pour) == 1
    assert await factory.count_rows(PourSession) == 1
    assert (
        await factory.count_rows(CardTransaction, CardTransaction.type == TransactionType.POUR) == 1
    )


async def test_request_sent_20_times_at_once_is_authorised_once(bar, factory):
    await create_virtual_card(factory, bar)
    credential, _ = await issue_token(bar)

    responses = await asyncio.gather(
        *(bar.authorise(requestId="1", credential=credential) for _ in range(20))
    )

    assert len({response.json()["authorisationId"] for response in responses}) == 1
    assert await factory.count_rows(PourAuthorisation) == 1


async def test_one_card_at_several_taps_at_once_is_authorised_at_one(bar, factory):
    tap_numbers = range(2, 10)
    for number in tap_numbers:
        await factory.create_keg(bar.product, await factory.create_tap(bar.station, number))

    responses = await asyncio.gather(
        *(bar.authorise(tapNumber=number, requestedMl=10) for number in tap_numbers)
    )

    assert count_outcomes(responses) == {"ok": 1, "card_in_use": 7}


async def test_one_request_id_for_several_cards_at_once_authorises_one(bar, factory):
    cards = [await factory.create_card(bar.venue, bar.customer, 5000) for _ in range(8)]

    responses = await asyncio.gather(*(bar.authorise(card, requestId="1") for card in cards))

    assert count_outcomes(responses) == {"ok": 1, "idempotency_conflict": 7}


async def test_token_at_a_station_and_in_a_staff_scan_at_once_works_once(bar, factory):
    await create_virtual_card(factory, bar)
    for _ in range(10):
        credential, _ = await issue_token(bar)

        authorisation, scan = await asyncio.gather(
            bar.authorise(credential=credential),
            bar.operator_client.post(
                f"/venues/{bar.venue.id}/scans", json={"credential": credential}
            ),
        )

        assert count_outcomes([authorisation, scan]) == {"ok": 1, "token_used": 1}
        if authorisation.is_success:
            await bar.report(authorisation, 0)


async def test_50_cards_lower_one_keg_by_the_exact_sum(bar, factory):
    cards = [await factory.create_card(bar.venue, bar.customer, 5000) for _ in range(50)]
    volumes_ml = range(101, 151)

    await asyncio.gather(*map(bar.pour, volumes_ml, cards))

    assert (await factory.reload(bar.keg)).remaining_ml == 50_000 - sum(volumes_ml)


async def test_authorisation_and_debit_at_once_do_not_both_take_the_balance(bar, factory):
    for _ in range(10):
        card = await factory.create_card(bar.venue, bar.customer, 5000)

        responses = await asyncio.gather(
            bar.operator_client.post(
                f"/cards/{card.id}/adjust",
                json={"amountMinor": -5000, "reason": "Mistaken load"},
                headers={"Idempotency-Key": str(uuid4())},
            ),
            bar.authorise(card),
        )

        assert count_outcomes(responses) == {"ok": 1, "insufficient_balance": 1}


async def test_several_cards_of_one_owner_at_once_stay_within_the_drink_limit(bar, factory):
    await factory.update(bar.venue, drink_limit=2)
    cards = [await factory.create_card(bar.venue, bar.customer, 5000) for _ in range(8)]

    responses = await asyncio.gather(*map(bar.authorise, cards))

    assert sum(response.json().get("maxVolumeMl", 0) for response in responses) == 608
