import pytest

from halba.app import create_app
from tests.api.routes import ANY_STATION, EVERYONE, ROUTES, STAFF, build_request

ACCESS_REFUSALS = {401, 403, 404}


def get_expected_status(route_name, caller):
    """401 without the route's kind of credential, 403 for too low a role, and otherwise 404."""
    allowed_callers = ROUTES[route_name].callers
    is_station_route = allowed_callers <= ANY_STATION
    if not allowed_callers or caller == "anonymous" or (caller in ANY_STATION) != is_station_route:
        return 401
    return 403 if caller in STAFF and allowed_callers & STAFF else 404


def test_every_route_of_the_openapi_file_states_who_may_call_it():
    paths = create_app().openapi()["paths"]

    route_names = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert route_names == ROUTES.keys()


async def test_callers_that_a_route_does_not_list_are_refused(scenario):
    statuses, expected_statuses = {}, {}
    for route_name, route in ROUTES.items():
        for caller in EVERYONE - route.callers:
            request = build_request(route_name, scenario.values)
            response = await scenario.clients[caller].request(**request)
            statuses[route_name, caller] = response.status_code
            expected_statuses[route_name, caller] = get_expected_status(route_name, caller)

    assert statuses == expected_statuses


async def test_refused_callers_change_nothing(scenario, read_database):
    rows_before = await read_database()

    for route_name, route in ROUTES.items():
        for caller in EVERYONE - route.callers:
            await scenario.clients[caller].request(**build_request(route_name, scenario.values))

    assert await read_database() == rows_before


@pytest.mark.parametrize("route_name", [name for name in ROUTES if ROUTES[name].callers])
async def test_least_privileged_listed_caller_is_admitted(scenario, route_name):
    caller = next(name for name in scenario.clients if name in ROUTES[route_name].callers)

    response = await scenario.clients[caller].request(**build_request(route_name, scenario.values))

    assert response.status_code not in ACCESS_REFUSALS | {422, 500}, response.text
