from datetime import timedelta

import pytest
from sqlalchemy import delete

from halba.core.clock import get_current_time
from halba.models.card import ServicePurpose
from halba.models.membership import Membership
from tests.pours.helpers import create_service_card

pytestmark = pytest.mark.usefixtures("consistent_ledger")


async def test_service_card_pours_uncharged_without_balance_verification_or_limit(bar, factory):
    await factory.update(bar.venue, drink_limit=1)
    card = await create_service_card(factory, bar, ServicePurpose.TASTING)

    authorisation = await bar.authorise(card)
    receipt = await bar.report(authorisation, 1000)

    assert authorisation.json()["maxVolumeMl"] == 1000
    assert receipt.json() == {"volumeMl": 1000, "unbilledMl": 0, "costMinor": 0, "balanceMinor": 0}


@pytest.mark.parametrize(
    ("purpose", "expected_ml"),
    [
        (ServicePurpose.TASTING, 49_800),
        (ServicePurpose.WASTE, 49_800),
        (ServicePurpose.CLEANING, 50_000),
    ],
)
async def test_only_cleaning_takes_nothing_from_the_keg(bar, factory, purpose, expected_ml):
    await bar.pour(200, await create_service_card(factory, bar, purpose))

    assert (await factory.reload(bar.keg)).remaining_ml == expected_ml


async def test_cleaning_is_recorded_on_the_tap(bar, factory):
    await bar.pour(200, await create_service_card(factory, bar, ServicePurpose.CLEANING))

    assert (await factory.reload(bar.tap)).last_cleaned_at == get_current_time()


async def test_cancelled_cleaning_is_not_recorded_on_the_tap(bar, factory):
    await bar.pour(0, await create_service_card(factory, bar, ServicePurpose.CLEANING))

    assert (await factory.reload(bar.tap)).last_cleaned_at is None


async def test_service_card_stops_when_its_person_leaves(bar, factory):
    card = await create_service_card(factory, bar, ServicePurpose.TASTING)
    async with factory.open_session.begin() as db:
        await db.execute(delete(Membership).where(Membership.user_id == bar.operator.id))

    assert (await bar.authorise(card)).json()["code"] == "card_blocked"


async def test_service_pours_are_totalled_by_person_and_purpose(bar, factory):
    await bar.pour(100)
    await bar.pour(50, await create_service_card(factory, bar, ServicePurpose.TASTING))
    await bar.pour(900, await create_service_card(factory, bar, ServicePurpose.CLEANING))
    await bar.pour(70, await create_service_card(factory, bar, ServicePurpose.WASTE, bar.manager))

    response = await bar.manager_client.get(f"/venues/{bar.venue.id}/service-pour-totals")

    fields = ["name", "pourCount", "tastingMl", "wasteMl", "cleaningMl"]
    assert [[item[field] for field in fields] for item in response.json()["items"]] == [
        ["Ioana Marin", 1, 0, 70, 0],
        ["Radu Stan", 2, 50, 0, 900],
    ]


@pytest.mark.parametrize(("day_count", "expected_ml"), [(1, 20), (2, 70)])
async def test_totals_cover_the_last_business_days(bar, factory, clock, day_count, expected_ml):
    card = await create_service_card(factory, bar, ServicePurpose.TASTING)
    await bar.pour(50, card)
    clock.shift(timedelta(hours=9))
    await bar.pour(20, card)

    response = await bar.manager_client.get(
        f"/venues/{bar.venue.id}/service-pour-totals", params={"dayCount": day_count}
    )

    assert response.json()["items"][0]["tastingMl"] == expected_ml


async def test_service_pours_of_one_person_are_listed(bar, factory):
    await bar.pour(50, await create_service_card(factory, bar, ServicePurpose.TASTING))
    await bar.pour(70, await create_service_card(factory, bar, ServicePurpose.WASTE, bar.manager))

    response = await bar.manager_client.get(
        f"/venues/{bar.venue.id}/pours", params={"serviceUserId": str(bar.operator.id)}
    )

    [pour] = response.json()["items"]
    assert (pour["holderName"], pour["servicePurpose"]) == ("Radu Stan", "tasting")
