import base64

import pytest


async def test_pages_list_every_row_once_in_order(bar, factory):
    for name in ["B", "A", "B", "C"]:
        await factory.create_product(bar.venue, name=name)
    path = f"/venues/{bar.venue.id}/products"

    first = (await bar.manager_client.get(path, params={"limit": 2})).json()
    parameters = {"limit": 3, "cursor": first["nextCursor"]}
    second = (await bar.manager_client.get(path, params=parameters)).json()

    names = [item["name"] for item in first["items"] + second["items"]]
    assert names == ["A", "B", "B", "C", "Someș Pils"]
    assert second["nextCursor"] is None


@pytest.mark.parametrize(
    "content",
    [b"", b"[1]", b'["a","b"]', b'["\\u0000","0194e7a0-0000-7000-8000-000000000000"]', b"\xff"],
)
async def test_forged_cursor_is_refused(bar, content):
    cursor = base64.urlsafe_b64encode(content).decode()

    response = await bar.manager_client.get(
        f"/venues/{bar.venue.id}/products", params={"cursor": cursor}
    )

    assert list(response.json()["fieldErrors"]) == ["cursor"]
