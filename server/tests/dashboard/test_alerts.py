from datetime import timedelta

import pytest

from halba.core.clock import get_current_time
from halba.models.age_verification import AgeVerification
from halba.models.card import ServicePurpose
from halba.models.membership import Role
from tests.reports.operations import create_service_card


async def test_kegs_are_listed_by_share_lowest_first(bar, factory, get_dashboard):
    small_keg = await factory.create_keg(
        bar.product, await factory.create_tap(bar.station, 2), 1000
    )
    await factory.create_keg(bar.product)
    await bar.pour(100)

    kegs = (await get_dashboard())["kegs"]

    assert [keg["id"] for keg in kegs] == [str(bar.keg.id), str(small_keg.id)]


@pytest.mark.parametrize(("remaining_ml", "alert_count"), [(7500, 0), (7499, 1)])
async def test_keg_under_15_percent_raises_an_alert(
    bar, factory, get_dashboard, remaining_ml, alert_count
):
    await factory.update(bar.keg, remaining_ml=remaining_ml)

    assert len((await get_dashboard())["alerts"]["lowKegs"]) == alert_count


async def test_time_until_empty_follows_the_last_hour(bar, factory, clock, get_dashboard):
    await factory.update(bar.keg, remaining_ml=1000)
    await bar.pour(100)
    clock.shift(timedelta(minutes=61))
    await bar.pour(300)

    [keg] = (await get_dashboard())["alerts"]["lowKegs"]

    assert (keg["remainingMl"], keg["minutesUntilEmpty"]) == (600, 120)


async def test_no_time_until_empty_after_an_hour_without_pours(bar, clock, get_dashboard):
    await bar.pour(300)
    clock.shift(timedelta(minutes=61))

    assert (await get_dashboard())["kegs"][0]["minutesUntilEmpty"] is None


async def test_cleaning_does_not_count_towards_the_rate(bar, factory, get_dashboard):
    await bar.pour(900, await create_service_card(factory, bar, ServicePurpose.CLEANING))

    assert (await get_dashboard())["kegs"][0]["minutesUntilEmpty"] is None


@pytest.mark.parametrize(("elapsed_seconds", "online"), [(120, True), (121, False)])
async def test_station_is_offline_after_2_minutes(
    bar, factory, clock, get_dashboard, elapsed_seconds, online
):
    await factory.update(bar.station, last_seen_at=get_current_time())
    clock.shift(timedelta(seconds=elapsed_seconds))

    assert (await get_dashboard())["stations"][0]["online"] is online


async def test_offline_station_raises_an_alert_with_its_time(bar, factory, clock, get_dashboard):
    await factory.update(bar.station, last_seen_at=get_current_time())
    clock.shift(timedelta(minutes=5))

    [station] = (await get_dashboard())["alerts"]["offlineStations"]

    assert station["offlineSince"] == "2027-01-08T18:00:00Z"


async def test_retired_station_and_its_taps_are_left_out(bar, factory, get_dashboard):
    await factory.update(bar.station, retired_at=get_current_time())

    dashboard = await get_dashboard()

    assert (dashboard["stations"], dashboard["kegs"]) == ([], [])


async def test_pending_age_checks_are_counted(bar, factory, get_dashboard):
    user = await factory.create_user()
    await factory.save(AgeVerification(venue_id=bar.venue.id, user_id=user.id))

    assert (await get_dashboard())["alerts"]["pendingAgeCheckCount"] == 1


async def test_unbilled_volume_of_the_day_is_summed(bar, get_dashboard):
    await bar.pour(300, requestedMl=116)
    await bar.pour(110, requestedMl=100)

    assert (await get_dashboard())["alerts"]["unbilledMl"] == 194


async def test_tap_is_due_for_cleaning_after_14_days(bar, clock, get_dashboard):
    clock.shift(timedelta(days=14, seconds=1))

    taps = (await get_dashboard())["alerts"]["tapsDueForCleaning"]

    assert taps == [{"id": str(bar.tap.id), "stationId": str(bar.station.id), "number": 1}]


async def test_new_venue_has_completed_no_setup_step(factory):
    venue = await factory.create_venue()
    client = await factory.sign_in(await factory.create_staff(venue, Role.MANAGER))

    response = await client.get(f"/venues/{venue.id}/dashboard")

    assert set(response.json()["setup"].values()) == {False}


async def test_equipped_venue_has_completed_every_setup_step(get_dashboard):
    assert set((await get_dashboard())["setup"].values()) == {True}


async def test_setup_ends_with_the_first_pour(bar, get_dashboard):
    await bar.pour(100)

    assert (await get_dashboard())["setup"] is None
