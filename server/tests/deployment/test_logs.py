import json
import re

from tests.api.records import create_records
from tests.api.routes import POSITION, ROUTES, build_request


async def test_each_request_logs_one_json_line_with_its_request_id(server, client):
    response = await server.connect(client).get("/me/cards")

    last_line = json.loads(server.stop_and_read_log().splitlines()[-1])

    assert (last_line["request_id"], last_line["route"], last_line["status"]) == (
        response.headers["X-Request-Id"],
        "/me/cards",
        401,
    )


async def test_log_holds_no_secret_or_position_after_every_route(server, factory, bar, mailbox):
    values, _ = await create_records(factory, bar)
    secrets = {
        values[name] for name in ["card_number", "blank_card_number", "token", "station_key"]
    }
    secrets |= {str(coordinate) for coordinate in POSITION.values()} | {"provider-code"}

    # Signing out and deleting the account come last, because they end the caller's sign-in.
    for route_name in sorted(ROUTES, key=lambda name: name.endswith(("sign-out", "deletion"))):
        client = bar.station_client if "/station/" in route_name else bar.manager_client
        response = await server.connect(client).request(**build_request(route_name, values))
        secrets.add(response.request.headers["Authorization"].removeprefix("Bearer "))
    bodies = " ".join(message.get_content() for message in mailbox.messages)
    [sign_in_code] = re.findall(r"\b\d{6}\b", bodies)

    log = server.stop_and_read_log()
    assert len(log.splitlines()) >= len(ROUTES)
    assert [secret for secret in secrets if secret in log] == []
    assert not re.search(rf"(?<![\w.]){sign_in_code}\b", log)
