from datetime import timedelta

import pytest

from halba.core.clock import get_current_time
from halba.core.hashing import hash_secret
from halba.models.audit import AuditAction, AuditEntry
from halba.models.keg import KegStatus
from halba.models.station import Station, Tap


async def create_station(bar, **fields):
    body = {"name": "Terrace", "tapCount": 3} | fields
    return await bar.manager_client.post(f"/venues/{bar.venue.id}/stations", json=body)


async def add_taps(bar, **body):
    return await bar.manager_client.post(f"/stations/{bar.station.id}/taps", json=body)


async def retire_station(bar):
    return await bar.manager_client.post(f"/stations/{bar.station.id}/retire")


async def list_stations(bar):
    return (await bar.manager_client.get(f"/venues/{bar.venue.id}/stations")).json()["items"]


def get_tap_numbers(response):
    return [tap["number"] for tap in response.json()["taps"]]


async def test_taps_are_numbered_from_1_by_default(bar):
    assert get_tap_numbers(await create_station(bar)) == [1, 2, 3]


async def test_taps_are_numbered_from_the_first_tap_number(bar):
    assert get_tap_numbers(await create_station(bar, firstTapNumber=7)) == [7, 8, 9]


@pytest.mark.parametrize(
    "fields", [{"tapCount": 0}, {"tapCount": 101}, {"firstTapNumber": 998}, {"name": " "}]
)
async def test_invalid_field_is_named_and_no_station_is_created(bar, factory, fields):
    response = await create_station(bar, **fields)

    assert list(response.json()["fieldErrors"]) == list(fields)
    assert await factory.count_rows(Station) == 1


async def test_next_tap_number_follows_the_highest_of_the_active_stations(bar):
    await create_station(bar, firstTapNumber=7)
    retired_id = (await create_station(bar, firstTapNumber=50)).json()["id"]
    await bar.manager_client.post(f"/stations/{retired_id}/retire")

    response = await bar.manager_client.get(f"/venues/{bar.venue.id}/next-tap-number")

    assert response.json() == {"number": 10}


async def test_key_is_stored_hashed_and_never_shown_again(bar, factory):
    api_key = (await create_station(bar)).json()["apiKey"]

    assert await factory.count_rows(Station, Station.api_key_hash == hash_secret(api_key)) == 1
    assert api_key not in str(await list_stations(bar))


async def test_only_the_new_key_works_after_a_rotation(bar, factory):
    response = await bar.manager_client.post(f"/stations/{bar.station.id}/api-key")
    new_client = factory.create_client(lambda: response.json()["apiKey"])

    assert (await bar.station_client.post("/station/heartbeat")).status_code == 401
    assert (await new_client.post("/station/heartbeat")).status_code == 200


async def test_key_rotation_is_audited_without_the_key(bar, factory):
    await bar.manager_client.post(f"/stations/{bar.station.id}/api-key")

    [entry] = await factory.fetch_all(AuditEntry)
    assert (entry.action, entry.changes) == (AuditAction.STATION_KEY_ROTATED, [])


async def test_list_has_each_station_with_its_own_taps_and_kegs(bar):
    await create_station(bar, tapCount=2)

    keg_ids = [[tap["kegId"] for tap in station["taps"]] for station in await list_stations(bar)]

    assert keg_ids == [[str(bar.keg.id)], [None, None]]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(120, True), (121, False)])
async def test_station_is_offline_after_2_minutes(bar, factory, clock, elapsed_seconds, expected):
    await factory.update(bar.station, last_seen_at=get_current_time())
    clock.shift(timedelta(seconds=elapsed_seconds))

    [station] = await list_stations(bar)

    assert station["online"] is expected


async def test_station_is_renamed(bar):
    await bar.manager_client.patch(f"/stations/{bar.station.id}", json={"name": "Garden"})

    [station] = await list_stations(bar)
    assert station["name"] == "Garden"


async def test_added_taps_continue_the_numbering(bar):
    assert get_tap_numbers(await add_taps(bar, tapCount=2)) == [1, 2, 3]


async def test_added_tap_cannot_repeat_a_number(bar):
    response = await add_taps(bar, tapCount=2, firstTapNumber=1)

    assert response.json()["fieldErrors"] == {"firstTapNumber": "This station already has tap 1."}


async def test_station_has_at_most_100_taps(bar, factory):
    response = await add_taps(bar, tapCount=100)

    assert list(response.json()["fieldErrors"]) == ["tapCount"]
    assert await factory.count_rows(Tap) == 1


async def test_retiring_returns_the_kegs_to_stock(bar, factory):
    await retire_station(bar)

    keg = await factory.reload(bar.keg)
    assert (keg.tap_id, keg.status) == (None, KegStatus.FULL)


async def test_retired_station_leaves_the_list(bar):
    await retire_station(bar)

    assert await list_stations(bar) == []


async def test_tap_of_a_retired_station_takes_no_keg(bar):
    await retire_station(bar)

    response = await bar.manager_client.patch(
        f"/taps/{bar.tap.id}", json={"kegId": str(bar.keg.id)}
    )

    assert response.json()["code"] == "invalid_state"
