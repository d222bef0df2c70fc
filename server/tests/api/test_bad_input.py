"""Generated and extreme input on every route: no 5xx, and no response outside the schema."""

import json
import os

import hypothesis
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase
from schemathesis import GenerationMode

from halba.app import create_app
from tests.api.routes import ROUTES, build_request

SCHEMA = schemathesis.openapi.from_dict(create_app().openapi())
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "4"))
EXTREME_TEXTS = [
    "",
    "a\x00b",
    "x" * 5000,
    "%_\\",
    "NaN",
    "-Infinity",
    "1e400",
    str(2**63),
    "0001-01-01",
    "9999-12-31",
    "../../etc/passwd",
    "WyJmb3JnZWQiXQ==",
]
EXTREME_VALUES = [*EXTREME_TEXTS, "\ud800", None, True, -1, 2**31, 10**30, float("nan"), [[]], {}]


def get_operation(route_name):
    method, path = route_name.split()
    return SCHEMA[path][method]


def get_listed_client(scenario, route_name):
    callers = ROUTES[route_name].callers or {"anonymous"}
    return scenario.clients[min(callers)]


def check_response(operation, response):
    request_body = response.request.read()
    assert response.status_code < 500, f"{response.request.url} {request_body[:500]}"
    if response.headers.get("content-type") == "application/json":
        operation.validate_response(response)


def generate_cases(operation):
    cases = []

    for mode in GenerationMode:

        @hypothesis.given(operation.as_strategy(mode))
        @hypothesis.settings(
            max_examples=EXAMPLE_COUNT,
            derandomize=True,
            deadline=None,
            phases=[Phase.generate],
            suppress_health_check=list(HealthCheck),
        )
        def collect_case(case):
            cases.append(case)

        collect_case()
    return cases


def list_mutations(value):
    """Yield copies of the JSON `value` with one part replaced by an extreme value."""
    yield from EXTREME_VALUES
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: mutation} for mutation in list_mutations(item))
    elif isinstance(value, list):
        yield from ([mutation] for mutation in list_mutations(value[0]))


def replace_body(request, body):
    # Unlike httpx, `json.dumps` can write NaN and a lone surrogate.
    headers = request["headers"] | {"Content-Type": "application/json"}
    return request | {"json": None, "files": None, "content": json.dumps(body), "headers": headers}


def list_extreme_requests(route_name, values):
    request = build_request(route_name, values)
    for parameter in get_operation(route_name).query:
        for text in EXTREME_TEXTS:
            yield request | {"params": request["params"] | {parameter.name: text}}
    if request["json"] is not None:
        for body in list_mutations(request["json"]):
            yield replace_body(build_request(route_name, values), body)


ROUTES_WITH_INPUT = [name for name in ROUTES if ROUTES[name].body or get_operation(name).query]


def list_generated_requests(route_name, values):
    request = build_request(route_name, values)
    cases = generate_cases(get_operation(route_name)) if route_name in ROUTES_WITH_INPUT else []
    for case in cases:
        body = case.body if isinstance(case.body, dict | list) else None
        query = {name: str(value) for name, value in (case.query or {}).items()}
        yield replace_body(request, body) | {"params": query}
    yield request


@pytest.mark.parametrize("route_name", ROUTES)
async def test_any_input_as_any_role_gets_a_documented_response(scenario, route_name):
    operation = get_operation(route_name)

    for request in list_extreme_requests(route_name, scenario.values):
        check_response(operation, await get_listed_client(scenario, route_name).request(**request))
    for request in list_generated_requests(route_name, scenario.values):
        for client in scenario.clients.values():
            check_response(operation, await client.request(**request))


async def test_invalid_input_changes_nothing(scenario, read_database):
    rows_before = await read_database()

    for route_name in (name for name in ROUTES if ROUTES[name].body):
        request = build_request(route_name, scenario.values)
        for field_name in request["json"]:
            body = request["json"] | {field_name: [[]]}
            await get_listed_client(scenario, route_name).request(**replace_body(request, body))

    assert await read_database() == rows_before
