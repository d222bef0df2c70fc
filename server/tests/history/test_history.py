from datetime import UTC, datetime, timedelta

import pytest

from halba.models.pour import Pour
from tests.support.bar import create_bar

BUCHAREST = "Europe/Bucharest"


async def get_history(client, **params):
    return (await client.get("/me/history", params=params)).raise_for_status().json()


async def list_volumes(client, **params):
    return [pour["volumeMl"] for pour in (await get_history(client, **params))["items"]]


async def pour_at(bar, clock, moment, volume_ml):
    clock.move_to(datetime.fromisoformat(moment).astimezone(UTC))
    await bar.pour(volume_ml)


async def pour_at_other_venue(factory, customer, volume_ml, **venue_values):
    other_bar = await create_bar(factory, age_check_required=False, **venue_values)
    card = await factory.create_card(other_bar.venue, customer, balance_minor=5000)
    await other_bar.pour(volume_ml, card)
    return other_bar.venue


async def void_pour(bar, factory, volume_ml):
    [pour] = await factory.fetch_all(Pour, Pour.volume_ml == volume_ml)
    response = await bar.manager_client.post(f"/pours/{pour.id}/void", json={"reason": "Foam"})
    response.raise_for_status()


async def hand_card_to_new_user(bar, factory):
    (await bar.operator_client.post(f"/cards/{bar.card.id}/unlink")).raise_for_status()
    client = await factory.sign_in(await factory.create_user())
    body = {"credential": {"type": "qr", "value": bar.card.number}}
    (await client.post("/cards/link", json=body)).raise_for_status()
    return client


async def test_pours_are_paged_newest_first(bar):
    for volume_ml in (10, 20, 30):
        await bar.pour(volume_ml)

    first_page = await get_history(bar.customer_client, limit=2)
    second_page = await get_history(bar.customer_client, cursor=first_page["nextCursor"])

    assert [pour["volumeMl"] for pour in first_page["items"] + second_page["items"]] == [30, 20, 10]


@pytest.mark.parametrize("path", ["?kind=pours", "?kind=sessions", "/venues"])
async def test_staff_see_no_customer_records_in_their_own_history(bar, path):
    await bar.pour(100)

    response = await bar.manager_client.get(f"/me/history{path}")

    assert response.json() == {"items": [], "nextCursor": None}


@pytest.mark.parametrize("kind", ["pours", "sessions"])
async def test_next_owner_of_a_card_sees_no_earlier_records(bar, factory, kind):
    await bar.pour(100)

    next_owner_client = await hand_card_to_new_user(bar, factory)

    assert (await get_history(next_owner_client, kind=kind))["items"] == []


async def test_previous_owner_of_a_card_keeps_only_their_own_pours(bar, factory):
    await factory.update(bar.venue, age_check_required=False)
    await bar.pour(100)
    await hand_card_to_new_user(bar, factory)

    await bar.pour(50)

    assert await list_volumes(bar.customer_client) == [100]


async def test_day_that_spans_pages_has_its_full_totals_on_each(bar):
    for volume_ml in (10, 20, 30):
        await bar.pour(volume_ml)

    first_page = await get_history(bar.customer_client, limit=1)
    second_page = await get_history(bar.customer_client, limit=1, cursor=first_page["nextCursor"])

    expected_day = {
        "date": "2027-01-08",
        "volumeMl": 60,
        "costs": [{"currency": "RON", "costMinor": 720}],
    }
    assert [page["items"][0]["day"] for page in (first_page, second_page)] == [expected_day] * 2


async def test_day_has_one_cost_per_currency(bar, factory):
    await bar.pour(100)
    await pour_at_other_venue(factory, bar.customer, 50, currency="EUR")

    history = await get_history(bar.customer_client)

    assert history["items"][0]["day"]["costs"] == [
        {"currency": "EUR", "costMinor": 600},
        {"currency": "RON", "costMinor": 1200},
    ]


@pytest.mark.parametrize(
    ("timezone", "expected_days"),
    [
        (BUCHAREST, [("2027-01-09", 20), ("2027-01-08", 10)]),
        ("Europe/London", [("2027-01-08", 30), ("2027-01-08", 30)]),
        ("Asia/Calcutta", [("2027-01-09", 30), ("2027-01-09", 30)]),
    ],
)
async def test_days_follow_the_requested_time_zone(bar, clock, timezone, expected_days):
    await pour_at(bar, clock, "2027-01-08T23:59:59+02:00", 10)
    await pour_at(bar, clock, "2027-01-09T00:00:00+02:00", 20)

    history = await get_history(bar.customer_client, timezone=timezone)

    days = [pour["day"] for pour in history["items"]]
    assert [(day["date"], day["volumeMl"]) for day in days] == expected_days


async def test_day_of_a_clock_change_counts_its_25_hours(bar, clock):
    await pour_at(bar, clock, "2027-10-31T00:10:00+03:00", 10)
    await pour_at(bar, clock, "2027-10-31T23:50:00+02:00", 20)

    history = await get_history(bar.customer_client, timezone=BUCHAREST, limit=1)

    assert history["items"][0]["day"]["volumeMl"] == 30


async def test_voided_pour_is_listed_and_marked(bar, factory):
    await bar.pour(100)
    await void_pour(bar, factory, 100)

    [pour] = (await get_history(bar.customer_client))["items"]

    assert pour["voidedAt"] is not None


@pytest.mark.parametrize("kind", ["pours", "sessions"])
async def test_voided_pour_is_not_counted(bar, factory, kind):
    await bar.pour(100)
    await bar.pour(50)
    await void_pour(bar, factory, 100)

    day = (await get_history(bar.customer_client, kind=kind))["items"][0]["day"]

    assert (day["volumeMl"], day["costs"]) == (50, [{"currency": "RON", "costMinor": 600}])


async def test_date_range_includes_both_of_its_days(bar, clock):
    await pour_at(bar, clock, "2027-01-08T23:59:59+02:00", 10)
    await pour_at(bar, clock, "2027-01-09T00:00:00+02:00", 20)
    await pour_at(bar, clock, "2027-01-10T23:59:59+02:00", 30)
    await pour_at(bar, clock, "2027-01-11T00:00:00+02:00", 40)
    params = {"from": "2027-01-09", "to": "2027-01-10", "timezone": BUCHAREST}

    assert await list_volumes(bar.customer_client, **params) == [30, 20]


@pytest.mark.parametrize("kind", ["pours", "sessions"])
async def test_venue_filter_applies_to_the_items_and_the_totals(bar, factory, kind):
    await bar.pour(100)
    other_venue = await pour_at_other_venue(factory, bar.customer, 50, name="Depoul")

    history = await get_history(bar.customer_client, kind=kind, venueId=str(other_venue.id))

    [item] = history["items"]
    assert (item["venue"]["name"], item["day"]["volumeMl"]) == ("Depoul", 50)


async def test_idle_session_is_listed_as_closed(bar, clock):
    await bar.pour(100)
    clock.shift(timedelta(minutes=31))
    await bar.pour(50)

    sessions = (await get_history(bar.customer_client, kind="sessions"))["items"]

    assert [(item["status"], item["totalMl"]) for item in sessions] == [
        ("open", 50),
        ("closed", 100),
    ]


async def test_session_opens_to_its_own_pours(bar, clock):
    await bar.pour(100)
    clock.shift(timedelta(minutes=31))
    await bar.pour(20)
    await bar.pour(30)
    session_id = (await get_history(bar.customer_client, kind="sessions"))["items"][0]["id"]

    page = (await bar.customer_client.get(f"/me/history/sessions/{session_id}")).json()

    assert (page["session"]["totalMl"], [pour["volumeMl"] for pour in page["items"]]) == (
        50,
        [30, 20],
    )


async def test_session_of_a_previous_owner_is_not_found(bar, factory):
    await bar.pour(100)
    [pour] = await factory.fetch_all(Pour)
    next_owner_client = await hand_card_to_new_user(bar, factory)

    response = await next_owner_client.get(f"/me/history/sessions/{pour.session_id}")

    assert response.status_code == 404


async def test_venue_options_are_the_visited_venues_by_name(bar, factory):
    await bar.pour(100)
    await pour_at_other_venue(factory, bar.customer, 50, name="Depoul")
    await factory.create_venue(name="Never visited")

    response = await bar.customer_client.get("/me/history/venues")

    assert [venue["name"] for venue in response.json()["items"]] == ["Depoul", "Hala 9"]


@pytest.mark.parametrize(
    ("params", "field_name"),
    [
        ({"kind": "loads"}, "kind"),
        ({"from": "2027-01-09", "to": "2027-01-08"}, "to"),
        ({"to": "9999-12-31"}, "to"),
        ({"timezone": "../etc/passwd"}, "timezone"),
        ({"venueId": "1"}, "venueId"),
        ({"cursor": "forged"}, "cursor"),
    ],
)
async def test_invalid_parameter_is_named(bar, params, field_name):
    response = await bar.customer_client.get("/me/history", params=params)

    assert list(response.json()["fieldErrors"]) == [field_name]
