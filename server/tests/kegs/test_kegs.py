from datetime import timedelta

import pytest

from halba.models.keg import Keg


async def create_keg(bar, product, size_ml=30_000):
    body = {"productId": str(product.id), "sizeMl": size_ml}
    return await bar.manager_client.post(f"/venues/{bar.venue.id}/kegs", json=body)


async def list_ids(bar, **params):
    """Follow the cursor through pages of one keg."""
    params |= {"limit": 1}
    keg_ids = []
    while True:
        page = (await bar.manager_client.get(f"/venues/{bar.venue.id}/kegs", params=params)).json()
        keg_ids += [keg["id"] for keg in page["items"]]
        if page["nextCursor"] is None:
            return keg_ids
        params["cursor"] = page["nextCursor"]


async def test_new_keg_is_full_and_on_no_tap(bar):
    keg = (await create_keg(bar, bar.product)).json()

    assert (keg["status"], keg["remainingMl"], keg["tapId"]) == ("full", 30_000, None)


@pytest.mark.parametrize("size_ml", [999, 60_001, 20_000.5, "20000"])
async def test_invalid_size_is_refused(bar, size_ml):
    response = await create_keg(bar, bar.product, size_ml)

    assert list(response.json()["fieldErrors"]) == ["sizeMl"]


async def test_archived_product_gets_no_new_keg(bar, factory):
    product = await factory.create_product(bar.venue, archived=True)

    response = await create_keg(bar, product)

    assert response.json()["code"] == "invalid_state"
    assert await factory.count_rows(Keg) == 1


async def test_product_of_another_venue_is_not_found(bar, factory):
    product = await factory.create_product(await factory.create_venue())

    assert (await create_keg(bar, product)).status_code == 404


async def test_list_filters_by_status(bar, factory):
    full_keg = await factory.create_keg(bar.product)

    assert await list_ids(bar, status="full") == [str(full_keg.id)]


async def test_kegs_on_tap_are_ordered_by_tap_number(bar, factory):
    last_keg = await factory.create_keg(bar.product, await factory.create_tap(bar.station, 10))
    middle_keg = await factory.create_keg(bar.product, await factory.create_tap(bar.station, 2))
    await factory.create_keg(bar.product)

    expected = [str(keg.id) for keg in (bar.keg, middle_keg, last_keg)]
    assert await list_ids(bar, group="on_tap") == expected


async def test_stock_is_ordered_by_product_and_has_no_empty_keg(bar, factory):
    pils_keg = await factory.create_keg(bar.product)
    ale_keg = await factory.create_keg(await factory.create_product(bar.venue, name="Ale"))
    empty_keg = await factory.create_keg(bar.product)
    await bar.manager_client.post(f"/kegs/{empty_keg.id}/empty")

    assert await list_ids(bar, group="in_stock") == [str(ale_keg.id), str(pils_keg.id)]


async def test_finished_kegs_start_with_the_last_one_emptied(bar, factory, clock):
    newer_keg = await factory.create_keg(bar.product)
    await bar.manager_client.post(f"/kegs/{newer_keg.id}/empty")
    clock.shift(timedelta(hours=1))
    await bar.manager_client.post(f"/kegs/{bar.keg.id}/empty")

    assert await list_ids(bar, group="finished") == [str(bar.keg.id), str(newer_keg.id)]


@pytest.mark.parametrize(("remaining_ml", "expected"), [(7500, False), (7499, True)])
async def test_keg_is_low_under_15_percent(bar, factory, remaining_ml, expected):
    await factory.update(bar.keg, remaining_ml=remaining_ml)

    response = await bar.manager_client.get(f"/kegs/{bar.keg.id}")

    assert response.json()["low"] is expected
