from datetime import timedelta

from halba.audit.service import CATEGORIES_BY_ACTION
from halba.models.audit import AuditAction
from tests.support.bar import create_bar


async def change_price(bar, price_minor):
    body = {"pricePer100mlMinor": price_minor}
    await bar.manager_client.patch(f"/products/{bar.product.id}", json=body)


async def list_entries(bar, **parameters):
    path = f"/venues/{bar.venue.id}/audit-entries"
    return (await bar.manager_client.get(path, params=parameters)).json()


def test_every_action_has_a_category():
    assert set(CATEGORIES_BY_ACTION) == set(AuditAction)


async def test_entry_says_who_changed_what_and_when(bar):
    await change_price(bar, 900)

    [entry] = (await list_entries(bar))["items"]

    assert entry == {
        "id": entry["id"],
        "action": "product_changed",
        "category": "prices",
        "byName": "Ioana Marin",
        "subjectLabel": "Someș Pils",
        "subjectName": None,
        "changes": [{"field": "pricePer100mlMinor", "oldValue": 1200, "newValue": 900}],
        "at": "2027-01-08T18:00:00Z",
    }


async def test_entries_are_paged_newest_first(bar, clock):
    for price_minor in (100, 200, 300):
        clock.shift(timedelta(minutes=1))
        await change_price(bar, price_minor)

    first_page = await list_entries(bar, limit=2)
    second_page = await list_entries(bar, limit=2, cursor=first_page["nextCursor"])

    entries = first_page["items"] + second_page["items"]
    assert [entry["changes"][0]["newValue"] for entry in entries] == [300, 200, 100]


async def test_category_filters_the_entries(bar):
    await change_price(bar, 900)
    await bar.manager_client.patch(f"/venues/{bar.venue.id}", json={"minAge": 21})

    page = await list_entries(bar, category="settings")

    assert [entry["action"] for entry in page["items"]] == ["venue_changed"]


async def test_staff_without_a_name_are_shown_by_email(bar, factory):
    await factory.update(bar.manager, display_name="")
    await change_price(bar, 900)

    [entry] = (await list_entries(bar))["items"]

    assert entry["byName"] == bar.manager.email


async def test_customer_without_a_name_is_not_shown_by_email(bar, factory):
    await factory.update(bar.customer, display_name="")
    await bar.customer_client.post(f"/cards/{bar.card.id}/block")

    [entry] = (await list_entries(bar))["items"]

    assert (entry["byName"], entry["subjectName"]) == (None, None)


async def test_entries_of_another_venue_are_not_listed(bar, factory):
    await change_price(await create_bar(factory), 900)

    assert (await list_entries(bar))["items"] == []


async def test_operator_cannot_read_the_log(bar):
    response = await bar.operator_client.get(f"/venues/{bar.venue.id}/audit-entries")

    assert response.status_code == 403
