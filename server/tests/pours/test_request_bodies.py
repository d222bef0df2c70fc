import json

import pytest

from halba.app import MAX_BODY_BYTES


async def post_report(bar, content):
    headers = {"Content-Type": "application/json"}
    return await bar.station_client.post("/station/pours", content=content, headers=headers)


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"null", b"\xff", b"[" * 50_000, b"9" * 50_000],
    ids=["empty", "truncated", "array", "null", "not UTF-8", "deeply nested", "huge integer"],
)
async def test_body_that_is_not_a_json_object_is_refused(bar, content):
    response = await post_report(bar, content)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["body"])


async def test_invalid_field_is_named(bar):
    response = await bar.report(await bar.authorise(), -5)

    assert response.json()["fieldErrors"] == {"volumeMl": "Must be at least 0."}


async def test_oversized_body_is_refused(bar):
    response = await post_report(bar, b" " * (MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_report_with_a_byte_order_mark_is_recorded(bar):
    report = {"authorisationId": (await bar.authorise()).json()["authorisationId"], "volumeMl": 300}

    response = await post_report(bar, json.dumps(report).encode("utf-8-sig"))

    assert response.json()["costMinor"] == 3600
