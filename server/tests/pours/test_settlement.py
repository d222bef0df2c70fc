from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from halba.core.clock import get_current_time
from halba.models.card import CardStatus
from halba.models.keg import KegStatus
from halba.models.ledger import CardTransaction, TransactionType
from halba.models.pour import Pour
from halba.models.pour_session import PourSession
from tests.pours.helpers import post_to_card

pytestmark = pytest.mark.usefixtures("consistent_ledger")


async def test_acceptance_check_3_pour_is_deducted_from_balance_and_keg(bar, factory):
    receipt = await bar.pour(300)

    assert receipt == {"volumeMl": 300, "unbilledMl": 0, "costMinor": 3600, "balanceMinor": 1400}
    assert (await factory.reload(bar.card)).balance_minor == 1400
    assert (await factory.reload(bar.keg)).remaining_ml == 49_700


async def test_cost_rounds_half_up(bar, factory):
    await factory.update(bar.product, price_per_100ml_minor=250)

    assert (await bar.pour(125))["costMinor"] == 313


async def test_volume_above_the_authorisation_is_unbilled_but_leaves_the_keg(bar, factory):
    card = await factory.create_card(bar.venue, bar.customer, balance_minor=1400)

    receipt = await bar.pour(300, card)

    assert (receipt["volumeMl"], receipt["unbilledMl"]) == (116, 184)
    assert (await factory.reload(bar.keg)).remaining_ml == 49_700


async def test_report_uses_the_authorised_price(bar, factory):
    authorisation = await bar.authorise()
    await factory.update(bar.product, price_per_100ml_minor=100)

    assert (await bar.report(authorisation, 300)).json()["costMinor"] == 3600


async def test_report_draws_from_the_authorised_keg(bar, factory):
    authorisation = await bar.authorise()
    await factory.update(bar.keg, tap_id=None)
    new_keg = await factory.create_keg(bar.product, bar.tap)

    await bar.report(authorisation, 300)

    assert (await factory.reload(bar.keg)).remaining_ml == 49_700
    assert (await factory.reload(new_keg)).remaining_ml == 50_000


async def test_late_report_is_billed_in_full_because_its_cost_stays_reserved(bar, clock):
    authorisation = await bar.authorise(requestedMl=300)
    clock.shift(timedelta(seconds=121))

    debit = await bar.operator_client.post(
        f"/cards/{bar.card.id}/adjust",
        json={"amountMinor": -5000, "reason": "Mistaken load"},
        headers={"Idempotency-Key": str(uuid4())},
    )
    report = await bar.report(authorisation, 300)

    assert debit.json()["code"] == "insufficient_balance"
    assert report.json()["costMinor"] == 3600


async def test_reserved_cost_that_was_rounded_down_covers_the_whole_volume(bar, factory):
    await factory.update(bar.product, price_per_100ml_minor=1201)
    authorisation = await bar.authorise(requestedMl=101)
    await post_to_card(factory, bar.card, 1213 - 5000)

    receipt = (await bar.report(authorisation, 101)).json()

    assert (receipt["volumeMl"], receipt["balanceMinor"]) == (101, 0)


async def test_report_after_its_reservation_ended_bills_what_the_balance_covers(
    bar, factory, clock
):
    authorisation = await bar.authorise()
    clock.shift(timedelta(hours=25))
    await post_to_card(factory, bar.card, -3800)

    receipt = (await bar.report(authorisation, 300)).json()

    assert receipt == {"volumeMl": 100, "unbilledMl": 200, "costMinor": 1200, "balanceMinor": 0}


async def test_report_after_an_unlink_bills_nothing_and_hides_the_balance(bar, factory):
    authorisation = await bar.authorise()
    await factory.update(bar.card, owner_id=None, generation=1)

    receipt = (await bar.report(authorisation, 300)).json()

    assert receipt == {"volumeMl": 0, "unbilledMl": 300, "costMinor": 0, "balanceMinor": 0}


async def test_report_is_recorded_after_the_card_is_blocked(bar, factory):
    authorisation = await bar.authorise()
    await factory.update(bar.card, status=CardStatus.BLOCKED)

    assert (await bar.report(authorisation, 300)).json()["costMinor"] == 3600


async def test_report_is_recorded_after_the_station_is_retired(bar, factory):
    authorisation = await bar.authorise()
    await factory.update(bar.station, retired_at=get_current_time())

    assert (await bar.report(authorisation, 300)).json()["costMinor"] == 3600


async def test_report_is_added_to_its_session_after_that_is_closed(bar, factory):
    authorisation = await bar.authorise()
    [session] = await factory.fetch_all(PourSession)
    await bar.operator_client.post(f"/sessions/{session.id}/close")

    await bar.report(authorisation, 300)

    [session] = await factory.fetch_all(PourSession)
    assert (session.total_ml, session.closed_at) == (300, get_current_time())


async def test_report_of_0_ml_creates_no_pour_and_frees_the_card(bar, factory):
    receipt = await bar.pour(0)

    assert receipt == {"volumeMl": 0, "unbilledMl": 0, "costMinor": 0, "balanceMinor": 5000}
    assert await factory.count_rows(Pour) == 0
    assert (await bar.authorise()).status_code == 200


@pytest.mark.parametrize("volume_ml", [-5, 60_001, 1.5, "300", None])
async def test_invalid_volume_is_refused(bar, volume_ml):
    response = await bar.report(await bar.authorise(), volume_ml)

    assert response.json()["code"] == "validation_failed"


async def test_pour_larger_than_the_keg_is_billed_in_full_and_empties_it(bar, factory):
    await factory.update(bar.keg, size_ml=1000, remaining_ml=1000)
    await factory.update(bar.product, price_per_100ml_minor=100)
    await bar.pour(900)

    receipt = await bar.pour(300)

    keg = await factory.reload(bar.keg)
    assert receipt["volumeMl"] == 300
    assert (keg.remaining_ml, keg.status) == (0, KegStatus.EMPTY)
    assert (keg.tap_id, keg.emptied_at) == (bar.tap.id, get_current_time())


@pytest.mark.parametrize("volume_ml", [0, 100, 500])
async def test_repeated_report_gets_the_first_response(bar, factory, volume_ml):
    authorisation = await bar.authorise()
    first = await bar.report(authorisation, volume_ml)
    await post_to_card(factory, bar.card, 700)

    assert (await bar.report(authorisation, volume_ml)).json() == first.json()


@pytest.mark.parametrize(("first_ml", "second_ml"), [(100, 101), (100, 0), (0, 100)])
async def test_repeated_report_with_another_volume_is_a_conflict(bar, first_ml, second_ml):
    authorisation = await bar.authorise()
    await bar.report(authorisation, first_ml)

    assert (await bar.report(authorisation, second_ml)).json()["code"] == "idempotency_conflict"


async def test_late_report_belongs_to_the_business_day_of_its_authorisation(bar, factory, clock):
    clock.move_to(datetime(2027, 1, 9, 2, 50, tzinfo=UTC))
    authorisation = await bar.authorise()
    clock.shift(timedelta(minutes=30))

    await bar.report(authorisation, 300)

    [pour] = await factory.fetch_all(Pour)
    [entry] = await factory.fetch_all(CardTransaction, CardTransaction.type == TransactionType.POUR)
    assert pour.at == datetime(2027, 1, 9, 2, 52, tzinfo=UTC)
    assert pour.business_date == entry.business_date == date(2027, 1, 8)


async def test_pour_spends_complimentary_credit_first(bar, factory):
    await post_to_card(factory, bar.card, 2000, complimentary_minor=2000)

    await bar.pour(100)

    assert (await factory.reload(bar.card)).complimentary_minor == 800


async def test_pour_that_rounds_to_no_cost_has_no_ledger_row(bar, factory):
    await factory.update(bar.product, price_per_100ml_minor=1)

    await bar.pour(10)

    assert await factory.count_rows(Pour) == 1
    assert await factory.count_rows(CardTransaction, CardTransaction.pour_id.is_not(None)) == 0


async def test_unknown_report_field_is_ignored(bar):
    authorisation_id = (await bar.authorise()).json()["authorisationId"]
    body = {"authorisationId": authorisation_id, "volumeMl": 100, "firmware": "2.1"}

    assert (await bar.station_client.post("/station/pours", json=body)).status_code == 200


async def test_another_station_cannot_report(bar, factory):
    authorisation_id = (await bar.authorise()).json()["authorisationId"]
    _, other_client = await factory.create_station(bar.venue)

    response = await other_client.post(
        "/station/pours", json={"authorisationId": authorisation_id, "volumeMl": 100}
    )

    assert response.status_code == 404
