import asyncio
from datetime import timedelta

import pytest

from halba.models.audit import AuditEntry
from halba.models.keg import Keg, KegStatus
from halba.reports.ledger_check import find_discrepancies


async def assign_keg(bar, tap, keg):
    return await bar.manager_client.patch(f"/taps/{tap.id}", json={"kegId": keg and str(keg.id)})


async def replace_keg(bar, **fields):
    body = {"currentKegId": str(bar.keg.id), "finishCurrentKeg": True} | fields
    return await bar.manager_client.post(f"/taps/{bar.tap.id}/replace-keg", json=body)


def build_new_keg(product):
    return {"productId": str(product.id), "sizeMl": 30_000}


async def get_tap(bar):
    return (await bar.manager_client.get(f"/stations/{bar.station.id}")).json()["taps"][0]


async def test_keg_on_another_tap_moves_and_the_first_tap_has_no_keg(bar, factory):
    second_tap = await factory.create_tap(bar.station, 2)

    response = await assign_keg(bar, second_tap, bar.keg)

    assert response.json()["kegId"] == str(bar.keg.id)
    assert (await get_tap(bar))["kegId"] is None


async def test_assigned_keg_displaces_the_previous_one(bar, factory):
    response = await assign_keg(bar, bar.tap, await factory.create_keg(bar.product))

    assert response.json()["keg"]["status"] == "in_use"
    assert (await factory.reload(bar.keg)).tap_id is None


@pytest.mark.parametrize(
    ("remaining_ml", "expected"), [(50_000, KegStatus.FULL), (49_000, KegStatus.IN_USE)]
)
async def test_unassigned_keg_is_full_only_if_untouched(bar, factory, remaining_ml, expected):
    await factory.update(bar.keg, remaining_ml=remaining_ml)

    await assign_keg(bar, bar.tap, None)

    keg = await factory.reload(bar.keg)
    assert (keg.tap_id, keg.status) == (None, expected)


async def test_empty_keg_is_refused_and_the_tap_keeps_its_keg(bar, factory):
    keg = await factory.create_keg(bar.product)
    await bar.manager_client.post(f"/kegs/{keg.id}/empty")

    response = await assign_keg(bar, bar.tap, keg)

    assert response.json()["code"] == "invalid_state"
    assert (await get_tap(bar))["kegId"] == str(bar.keg.id)


async def test_keg_of_another_venue_is_not_found(bar, factory):
    keg = await factory.create_keg(await factory.create_product(await factory.create_venue()))

    assert (await assign_keg(bar, bar.tap, keg)).status_code == 404


async def test_keg_change_is_audited_with_the_product_names(bar, factory):
    keg = await factory.create_keg(await factory.create_product(bar.venue, name="Toamna"))

    await assign_keg(bar, bar.tap, keg)

    [entry] = await factory.fetch_all(AuditEntry)
    assert entry.changes == [{"field": "keg", "oldValue": "Someș Pils", "newValue": "Toamna"}]


async def test_concurrent_assignments_all_succeed(bar, factory):
    taps = [bar.tap] + [await factory.create_tap(bar.station, number) for number in (2, 3, 4)]
    kegs = [bar.keg] + [await factory.create_keg(bar.product) for _ in range(3)]

    responses = await asyncio.gather(*(assign_keg(bar, tap, keg) for tap in taps for keg in kegs))

    assert {response.status_code for response in responses} == {200}


async def test_moving_a_keg_during_pours_loses_no_volume(bar, factory):
    taps = [bar.tap, await factory.create_tap(bar.station, 2)]
    cards = [await factory.create_card(bar.venue, bar.customer, 5000) for _ in range(8)]
    authorisations = [await bar.authorise(card) for card in cards]

    requests = []
    for index, authorisation in enumerate(authorisations):
        requests += [bar.report(authorisation, 200), assign_keg(bar, taps[index % 2], bar.keg)]
    responses = await asyncio.gather(*requests)

    assert all(response.is_success for response in responses)
    async with factory.open_session() as db:
        assert await find_discrepancies(db) == []


async def test_of_a_concurrent_archival_and_assignment_exactly_one_succeeds(bar, factory):
    for number in range(2, 8):
        product = await factory.create_product(bar.venue)
        tap, keg = await factory.create_tap(bar.station, number), await factory.create_keg(product)

        responses = await asyncio.gather(
            assign_keg(bar, tap, keg),
            bar.manager_client.patch(f"/products/{product.id}", json={"archived": True}),
        )

        assert sorted(response.status_code for response in responses) == [200, 409]


async def test_disabled_tap_refuses_pours(bar):
    await bar.manager_client.patch(f"/taps/{bar.tap.id}", json={"enabled": False})

    assert (await bar.authorise()).json()["code"] == "tap_disabled"


async def test_replacement_finishes_the_old_keg_and_taps_a_new_one(bar, factory):
    response = await replace_keg(bar, newKeg=build_new_keg(bar.product))

    old_keg = await factory.reload(bar.keg)
    assert (old_keg.status, old_keg.tap_id) == (KegStatus.EMPTY, None)
    assert response.json()["keg"]["remainingMl"] == 30_000


async def test_replacement_can_return_the_old_keg_to_stock(bar, factory):
    stock_keg = await factory.create_keg(bar.product)

    response = await replace_keg(bar, kegId=str(stock_keg.id), finishCurrentKeg=False)

    assert response.json()["kegId"] == str(stock_keg.id)
    assert (await factory.reload(bar.keg)).remaining_ml == 50_000


async def test_repeated_replacement_takes_effect_once(bar, factory):
    new_keg = build_new_keg(bar.product)

    await asyncio.gather(replace_keg(bar, newKeg=new_keg), replace_keg(bar, newKeg=new_keg))

    assert await factory.count_rows(Keg) == 2


async def test_refused_replacement_leaves_the_old_keg_as_it_was(bar, factory):
    product = await factory.create_product(bar.venue, archived=True)

    response = await replace_keg(bar, newKeg=build_new_keg(product))

    keg = await factory.reload(bar.keg)
    assert response.status_code == 409
    assert (keg.remaining_ml, keg.tap_id) == (50_000, bar.tap.id)


async def test_replacement_needs_a_keg(bar):
    assert list((await replace_keg(bar)).json()["fieldErrors"]) == ["kegId"]


@pytest.mark.parametrize(
    ("elapsed", "expected"), [(timedelta(days=14), False), (timedelta(days=14, seconds=1), True)]
)
async def test_cleaning_is_due_after_14_days(bar, clock, elapsed, expected):
    clock.shift(elapsed)

    assert (await get_tap(bar))["cleaningDue"] is expected


async def test_marking_a_tap_cleaned_clears_the_flag(bar, clock):
    clock.shift(timedelta(days=15))

    tap = (await bar.manager_client.post(f"/taps/{bar.tap.id}/mark-cleaned")).json()

    assert (tap["cleaningDue"], tap["lastCleanedAt"]) == (False, "2027-01-23T18:00:00Z")
