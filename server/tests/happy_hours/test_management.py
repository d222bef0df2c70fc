import pytest

from halba.models.audit import AuditAction, AuditEntry
from halba.models.happy_hour import HappyHour

NEW_HAPPY_HOUR = {
    "name": "After work",
    "discountPercent": 20,
    "weekdays": [1, 2],
    "startTime": "17:00",
    "endTime": "19:00",
}


async def create_happy_hour(bar, **fields):
    path = f"/venues/{bar.venue.id}/happy-hours"
    return await bar.manager_client.post(path, json=NEW_HAPPY_HOUR | fields)


async def list_happy_hours(bar):
    return (await bar.manager_client.get(f"/venues/{bar.venue.id}/happy-hours")).json()["items"]


async def test_created_happy_hour_is_listed_for_all_products(bar):
    await create_happy_hour(bar)

    [happy_hour] = await list_happy_hours(bar)

    expected = NEW_HAPPY_HOUR | {"productIds": None, "activeUntil": None}
    assert happy_hour.items() >= expected.items()


async def test_happy_hour_that_passes_midnight_is_active_until_the_next_day(bar):
    response = await create_happy_hour(bar, weekdays=[5], startTime="19:30", endTime="03:00")

    assert response.json()["activeUntil"] == "2027-01-09T01:00:00Z"


async def test_weekdays_are_sorted_without_duplicates(bar):
    assert (await create_happy_hour(bar, weekdays=[5, 1, 5])).json()["weekdays"] == [1, 5]


@pytest.mark.parametrize(
    "fields",
    [
        {"discountPercent": 0},
        {"discountPercent": 100},
        {"weekdays": []},
        {"weekdays": [8]},
        {"startTime": "24:00"},
        {"startTime": "17:00:30"},
        {"endTime": "19:00+02:00"},
        {"productIds": []},
    ],
)
async def test_invalid_field_is_named(bar, fields):
    response = await create_happy_hour(bar, **fields)

    assert list(response.json()["fieldErrors"]) == list(fields)


async def test_product_of_another_venue_is_not_found(bar, factory):
    product = await factory.create_product(await factory.create_venue())
    path = f"/happy-hours/{(await create_happy_hour(bar)).json()['id']}"
    product_ids = [str(bar.product.id), str(product.id)]

    creation = await create_happy_hour(bar, productIds=product_ids)
    change = await bar.manager_client.patch(path, json={"productIds": product_ids})

    assert (creation.status_code, change.status_code) == (404, 404)


async def test_change_keeps_the_other_fields(bar):
    created = (await create_happy_hour(bar, productIds=[str(bar.product.id)])).json()
    path = f"/happy-hours/{created['id']}"

    await bar.manager_client.patch(path, json={"endTime": "20:00"})

    assert (await bar.manager_client.get(path)).json() == created | {"endTime": "20:00"}


async def test_discount_change_is_audited(bar, factory):
    path = f"/happy-hours/{(await create_happy_hour(bar)).json()['id']}"

    await bar.manager_client.patch(path, json={"discountPercent": 30})

    is_change = AuditEntry.action == AuditAction.HAPPY_HOUR_CHANGED
    [entry] = await factory.fetch_all(AuditEntry, is_change)
    assert entry.changes == [{"field": "discountPercent", "oldValue": 20, "newValue": 30}]


async def test_deleted_happy_hour_leaves_the_list(bar):
    path = f"/happy-hours/{(await create_happy_hour(bar)).json()['id']}"

    await bar.manager_client.delete(path)

    assert await list_happy_hours(bar) == []


async def test_venue_has_at_most_50_happy_hours(bar, factory):
    for _ in range(51):
        await create_happy_hour(bar)

    assert await factory.count_rows(HappyHour) == 50
