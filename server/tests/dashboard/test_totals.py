from datetime import UTC, datetime, timedelta

from halba.models.card import ServicePurpose
from tests.reports.operations import create_service_card, get_summary, void_latest_pour
from tests.support.bar import create_bar


def list_filled_bars(dashboard):
    bars = dashboard["hourlyVolumes"]
    return [(bar["hour"], bar["volumeMl"]) for bar in bars if bar["volumeMl"]]


def list_totals(dashboard):
    return [dashboard[name] for name in ("volumeMl", "revenueMinor", "activeSessionCount")]


async def test_pour_counts_towards_volume_revenue_and_sessions(bar, get_dashboard):
    await bar.pour(300)

    assert list_totals(await get_dashboard()) == [300, 3600, 1]


async def test_idle_session_is_not_active(bar, clock, get_dashboard):
    await bar.pour(300)
    clock.shift(timedelta(minutes=30))

    assert (await get_dashboard())["activeSessionCount"] == 0


async def test_totals_restart_with_the_business_day(bar, clock, get_dashboard):
    await bar.pour(300)
    clock.shift(timedelta(hours=9))

    dashboard = await get_dashboard()

    assert (dashboard["businessDate"], list_totals(dashboard)) == ("2027-01-09", [0, 0, 0])


async def test_voided_pour_is_left_out(bar, factory, get_dashboard):
    await bar.pour(300)
    await void_latest_pour(factory, bar)

    assert list_totals(await get_dashboard())[:2] == [0, 0]


async def test_service_pour_is_left_out(bar, factory, get_dashboard):
    await bar.pour(200, await create_service_card(factory, bar, ServicePurpose.TASTING))

    assert list_totals(await get_dashboard())[:2] == [0, 0]


async def test_pours_of_another_venue_are_left_out(factory, get_dashboard):
    expected_dashboard = await get_dashboard()

    await (await create_bar(factory)).pour(1000)

    assert await get_dashboard() == expected_dashboard


async def test_pour_after_midnight_is_in_the_0_bar_of_the_earlier_day(bar, clock, get_dashboard):
    clock.move_to(datetime(2027, 7, 10, 21, 30, tzinfo=UTC))
    await bar.pour(300)

    dashboard = await get_dashboard()

    assert (dashboard["businessDate"], list_filled_bars(dashboard)) == ("2027-07-10", [(0, 300)])


async def test_day_when_summer_time_ends_has_25_bars_that_sum_to_its_total(
    bar, clock, get_dashboard
):
    for moment, volume_ml in [
        ("2027-10-30T05:00+03:00", 10),
        ("2027-10-31T03:30+03:00", 20),
        ("2027-10-31T03:30+02:00", 40),
        ("2027-10-31T04:59+02:00", 80),
    ]:
        clock.move_to(datetime.fromisoformat(moment).astimezone(UTC))
        await bar.pour(volume_ml)

    dashboard = await get_dashboard()

    assert (len(dashboard["hourlyVolumes"]), dashboard["volumeMl"]) == (25, 150)
    assert list_filled_bars(dashboard) == [(5, 10), (3, 20), (3, 40), (4, 80)]


async def test_pour_authorised_at_0450_and_reported_at_0520_is_in_the_earlier_day(
    bar, clock, get_dashboard
):
    clock.move_to(datetime(2027, 1, 9, 2, 50, tzinfo=UTC))
    authorisation = await bar.authorise()
    clock.shift(timedelta(minutes=30))

    await bar.report(authorisation, 300)

    assert list_totals(await get_dashboard())[:2] == [0, 0]
    assert (await get_summary(bar, "2027-01-08"))["revenueMinor"] == 3600


async def test_pour_stays_in_its_day_after_the_start_hour_changes(
    bar, factory, clock, get_dashboard
):
    await bar.pour(300)
    clock.shift(timedelta(hours=3))
    await factory.update(bar.venue, business_day_start_hour=22)

    assert list_filled_bars(await get_dashboard()) == [(22, 300)]


async def test_current_hour_index_points_at_the_local_hour(get_dashboard):
    dashboard = await get_dashboard()

    assert dashboard["hourlyVolumes"][dashboard["currentHourIndex"]]["hour"] == 20


async def test_response_is_equal_between_polls_while_stations_send_heartbeats(
    bar, clock, get_dashboard
):
    await bar.pour(100)
    clock.shift(timedelta(minutes=59, seconds=55))
    await bar.pour(100)
    clock.shift(timedelta(seconds=5))
    await bar.pour(100)
    expected_dashboard = await get_dashboard()

    clock.shift(timedelta(minutes=20))
    await bar.station_client.post("/station/heartbeat")

    assert await get_dashboard() == expected_dashboard


async def test_customer_cannot_open_the_dashboard(bar):
    response = await bar.customer_client.get(f"/venues/{bar.venue.id}/dashboard")

    assert response.status_code == 404
