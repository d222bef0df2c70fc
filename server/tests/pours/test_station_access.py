from datetime import time, timedelta

import pytest

from halba.core.clock import get_current_time
from tests.pours.helpers import create_happy_hour, create_virtual_card, issue_token

STATION_PATHS = ["/station/authorise", "/station/pours", "/station/heartbeat"]


@pytest.mark.parametrize("path", STATION_PATHS)
async def test_request_without_a_key_is_unauthenticated(client, path):
    assert (await client.post(path, json={})).status_code == 401


@pytest.mark.parametrize("path", STATION_PATHS)
async def test_access_token_is_not_a_station_key(bar, path):
    assert (await bar.manager_client.post(path, json={})).status_code == 401


async def test_report_with_a_rotated_key_is_unauthenticated(bar, factory):
    authorisation = await bar.authorise()
    await factory.update(bar.station, api_key_hash=b"rotated")

    assert (await bar.report(authorisation, 100)).status_code == 401


async def test_unknown_key_leaves_no_refusal_on_a_token(bar, factory):
    await create_virtual_card(factory, bar)
    credential, status_path = await issue_token(bar)
    await factory.update(bar.station, api_key_hash=b"rotated")

    response = await bar.authorise(credential=credential)

    assert response.status_code == 401
    assert (await bar.customer_client.get(status_path)).json()["refusal"] is None


async def test_retired_station_cannot_authorise(bar, factory):
    await factory.update(bar.station, retired_at=get_current_time())

    assert (await bar.authorise()).json()["code"] == "forbidden"


@pytest.mark.parametrize(
    "fields", [{}, {"tapNumber": 9}, {"tapNumber": "one"}], ids=["accepted", "refused", "invalid"]
)
async def test_authorisation_request_marks_the_station_as_seen(bar, factory, fields):
    await bar.authorise(**fields)

    assert (await factory.reload(bar.station)).last_seen_at == get_current_time()


async def test_report_marks_the_station_as_seen(bar, factory, clock):
    authorisation = await bar.authorise()
    clock.shift(timedelta(seconds=20))

    await bar.report(authorisation, 100)

    assert (await factory.reload(bar.station)).last_seen_at == get_current_time()


async def test_last_seen_time_is_not_rewritten_within_seconds(bar, factory, clock):
    first_time = get_current_time()
    await bar.station_client.post("/station/heartbeat")
    clock.shift(timedelta(seconds=4))

    await bar.station_client.post("/station/heartbeat")

    assert (await factory.reload(bar.station)).last_seen_at == first_time


async def test_heartbeat_lists_the_taps_with_their_current_prices(bar, factory):
    await factory.create_tap(bar.station, 2, enabled=False)
    await create_happy_hour(factory, bar, discount_percent=25, end_time=time(21))

    response = await bar.station_client.post("/station/heartbeat")

    assert response.json()["taps"] == [
        {
            "number": 1,
            "enabled": True,
            "product": {
                "name": "Someș Pils",
                "style": "Pilsner",
                "abv": 5.0,
                "pricePer100mlMinor": 900,
                "regularPricePer100mlMinor": 1200,
                "happyHourEndsAt": "2027-01-08T19:00:00Z",
            },
        },
        {"number": 2, "enabled": False, "product": None},
    ]
