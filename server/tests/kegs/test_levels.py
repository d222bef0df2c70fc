import asyncio

import pytest

from halba.models.audit import AuditAction, AuditEntry
from halba.models.card import CardKind, ServicePurpose
from halba.models.keg import KegCorrection
from halba.models.membership import Membership
from halba.models.pour import Pour
from halba.reports.ledger_check import find_discrepancies


async def correct_level(bar, remaining_ml, reason="Weighed the keg"):
    body = {"remainingMl": remaining_ml, "reason": reason}
    return await bar.manager_client.post(f"/kegs/{bar.keg.id}/corrections", json=body)


async def mark_empty(bar):
    return await bar.manager_client.post(f"/kegs/{bar.keg.id}/empty")


async def check_ledger(factory):
    async with factory.open_session() as db:
        return await find_discrepancies(db)


async def create_service_card(bar, factory, purpose):
    [membership] = await factory.fetch_all(Membership, Membership.user_id == bar.operator.id)
    return await factory.create_card(
        bar.venue,
        kind=CardKind.SERVICE,
        service_purpose=purpose,
        service_user_id=bar.operator.id,
        service_membership_id=membership.id,
    )


async def test_keg_marked_empty_stays_on_its_tap(bar):
    keg = (await mark_empty(bar)).json()

    assert (keg["status"], keg["remainingMl"], keg["tapId"]) == ("empty", 0, str(bar.tap.id))


async def test_marking_a_keg_empty_twice_is_recorded_once(bar, factory):
    await asyncio.gather(mark_empty(bar), mark_empty(bar))

    assert await factory.count_rows(KegCorrection) == 1


async def test_correction_is_listed_with_its_levels_reason_and_author(bar):
    await correct_level(bar, 42_000)

    [item] = (await bar.manager_client.get(f"/kegs/{bar.keg.id}/corrections")).json()["items"]

    assert (item["previousMl"], item["remainingMl"]) == (50_000, 42_000)
    assert (item["reason"], item["byUserName"]) == ("Weighed the keg", "Ioana Marin")


async def test_correction_is_audited(bar, factory):
    await correct_level(bar, 42_000)

    [entry] = await factory.fetch_all(AuditEntry, AuditEntry.action == AuditAction.KEG_CORRECTED)
    assert entry.changes == [{"field": "remainingMl", "oldValue": 50_000, "newValue": 42_000}]


@pytest.mark.parametrize(
    ("remaining_ml", "reason", "field_name"),
    [(50_001, "Weighed", "remainingMl"), (-1, "Weighed", "remainingMl"), (100, " a ", "reason")],
)
async def test_invalid_correction_names_its_field(bar, remaining_ml, reason, field_name):
    response = await correct_level(bar, remaining_ml, reason)

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_correction_returns_an_empty_keg_to_use(bar):
    await mark_empty(bar)

    keg = (await correct_level(bar, 2000)).json()

    assert (keg["status"], keg["emptiedAt"]) == ("in_use", None)


async def test_empty_keg_of_an_archived_product_cannot_be_refilled_on_its_tap(bar, factory):
    await mark_empty(bar)
    await factory.update(bar.product, archived=True)

    assert (await correct_level(bar, 2000)).json()["code"] == "invalid_state"


async def test_correction_after_a_pour_that_exceeded_the_level_matches_the_records(bar, factory):
    await correct_level(bar, 100)
    await bar.pour(300)

    await correct_level(bar, 2000)
    await bar.pour(50)

    assert (await factory.reload(bar.keg)).remaining_ml == 1950
    assert await check_ledger(factory) == []


async def test_corrections_concurrent_with_pours_match_the_records(bar, factory):
    cards = [await factory.create_card(bar.venue, bar.customer, 5000) for _ in range(8)]
    authorisations = [await bar.authorise(card) for card in cards]

    requests = []
    for index, authorisation in enumerate(authorisations):
        requests += [bar.report(authorisation, 200), correct_level(bar, 100 + index)]
    responses = await asyncio.gather(*requests)

    assert all(response.is_success for response in responses)
    assert await check_ledger(factory) == []


async def test_finished_keg_accounts_for_its_whole_size(bar, factory):
    await bar.pour(100)
    [voided_pour] = await factory.fetch_all(Pour)
    await factory.update(voided_pour, voided_at=voided_pour.at)
    await bar.pour(300, requestedMl=250)
    await bar.pour(40, await create_service_card(bar, factory, ServicePurpose.TASTING))
    await bar.pour(900, await create_service_card(bar, factory, ServicePurpose.CLEANING))

    keg = (await mark_empty(bar)).json()

    assert keg["usage"] == {
        "soldMl": 250,
        "serviceMl": 40,
        "unbilledMl": 50,
        "voidedMl": 100,
        "unaccountedMl": 49_560,
        "revenueMinor": 3000,
        "yieldPercent": 0.5,
    }


async def test_keg_in_use_has_no_yield_and_nothing_unaccounted(bar):
    await bar.pour(300)

    usage = (await bar.manager_client.get(f"/kegs/{bar.keg.id}")).json()["usage"]

    assert (usage["yieldPercent"], usage["unaccountedMl"]) == (None, 0)


async def test_author_of_a_correction_without_a_name_is_shown_by_email(bar, factory):
    await factory.update(bar.manager, display_name="")
    await correct_level(bar, 42_000)

    [item] = (await bar.manager_client.get(f"/kegs/{bar.keg.id}/corrections")).json()["items"]

    assert item["byUserName"] == bar.manager.email
