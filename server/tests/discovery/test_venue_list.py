from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from halba.core.clock import get_current_time
from tests.discovery.helpers import create_happy_hour

CLUJ = {"lat": 46.7712, "lng": 23.6236}
BRASOV = {"lat": 45.6427, "lng": 25.5887}
BUCHAREST = {"lat": 44.4268, "lng": 26.1025}


async def get_venues(client, **params):
    return (await client.get("/venues", params=params)).raise_for_status().json()


async def list_names(client, **params):
    return [venue["name"] for venue in (await get_venues(client, **params))["items"]]


async def test_acceptance_check_7_digital_menu_filter_lists_only_that_venue(
    factory, visitor_client
):
    await factory.create_venue(name="Hala 9", has_digital_menu=True)
    await factory.create_venue(name="Depoul", has_digital_menu=False)
    await factory.create_venue(name="Curtea Berii", has_digital_menu=False)

    assert await list_names(visitor_client, hasDigitalMenu=True) == ["Hala 9"]


@pytest.mark.parametrize(("has_taps", "expected_names"), [(True, ["A"]), (False, ["B", "C"])])
async def test_taps_filter_counts_only_enabled_taps(
    factory, visitor_client, has_taps, expected_names
):
    for name, enabled in [("A", True), ("B", False)]:
        station, _client = await factory.create_station(await factory.create_venue(name=name))
        await factory.create_tap(station, 1, enabled=enabled)
    await factory.create_venue(name="C")

    assert await list_names(visitor_client, hasTaps=has_taps) == expected_names


async def test_venues_are_paged_by_distance(factory, visitor_client):
    for name, position in [("A", BUCHAREST), ("B", BRASOV), ("C", BRASOV), ("D", CLUJ)]:
        await factory.create_venue(name=name, **position)

    first_page = await get_venues(visitor_client, limit=2, **CLUJ)
    second_page = await get_venues(visitor_client, cursor=first_page["nextCursor"], **CLUJ)

    assert [venue["name"] for venue in first_page["items"] + second_page["items"]] == list("DBCA")


@pytest.mark.parametrize(
    ("venue_position", "user_position", "expected_metres"),
    [
        (CLUJ, CLUJ, 0),
        ({"lat": 46.001, "lng": 23}, {"lat": 46, "lng": 23}, 111),
        ({"lat": 0, "lng": 179.5}, {"lat": 0, "lng": -179.5}, 111_195),
        ({"lat": 46, "lng": 23}, {"lat": -46, "lng": -157}, 20_015_087),
        ({"lat": 5e-324, "lng": 0}, {"lat": 0, "lng": 5e-324}, 0),
    ],
)
async def test_distance_follows_the_great_circle(
    factory, visitor_client, venue_position, user_position, expected_metres
):
    await factory.create_venue(**venue_position)

    [venue] = (await get_venues(visitor_client, **user_position))["items"]

    assert venue["distanceMetres"] == expected_metres


async def test_venues_are_sorted_by_city_and_name_without_a_position(factory, visitor_client):
    for name, city in [("A", "Timișoara"), ("C", "Șimleu"), ("B", "Șimleu")]:
        await factory.create_venue(name=name, city=city)

    assert await list_names(visitor_client) == ["B", "C", "A"]


async def test_closed_venue_is_hidden(factory, visitor_client):
    await factory.create_venue(closed_at=get_current_time())

    assert await list_names(visitor_client) == []


@pytest.mark.parametrize(
    ("query", "expected_city"),
    [
        ("brasov", "Brașov"),
        ("BRAȘOV", "Brașov"),
        ("Bra\u015fov", "Brașov"),
        (" bras ", "Brașov"),
        ("cluj napoca", "Cluj-Napoca"),
        ("targu-mures", "Târgu Mureș"),
        ("%", "100% Bere"),
        ("_", "Sat_Nou"),
        ("-", "Cluj-Napoca"),
    ],
)
async def test_city_search_matches_text_as_typed(factory, visitor_client, query, expected_city):
    for city in ["Brașov", "Cluj-Napoca", "Târgu Mureș", "100% Bere", "Sat_Nou"]:
        await factory.create_venue(name=city, city=city)

    assert await list_names(visitor_client, city=query) == [expected_city]


@pytest.mark.parametrize(("elapsed_hours", "expected"), [(0, True), (1, False)])
async def test_happy_hour_is_flagged_while_it_runs(
    factory, visitor_client, clock, elapsed_hours, expected
):
    await create_happy_hour(factory, await factory.create_venue())
    clock.shift(timedelta(hours=elapsed_hours))

    [venue] = (await get_venues(visitor_client))["items"]

    assert venue["hasHappyHourNow"] is expected


async def test_request_log_has_no_position(visitor_client):
    with capture_logs() as log_entries:
        await get_venues(visitor_client, **CLUJ)

    [log_entry] = log_entries
    assert str(CLUJ["lat"]) not in str(log_entry)


@pytest.mark.parametrize(
    ("params", "field_name"),
    [
        ({"lat": 46}, "lng"),
        ({"lng": 23}, "lat"),
        ({"lat": 91, "lng": 0}, "lat"),
        ({"lat": 0, "lng": "NaN"}, "lng"),
        ({"city": "a\x00b"}, "city"),
        ({"city": "a" * 101}, "city"),
    ],
)
async def test_invalid_parameter_is_named(visitor_client, params, field_name):
    response = await visitor_client.get("/venues", params=params)

    assert list(response.json()["fieldErrors"]) == [field_name]
