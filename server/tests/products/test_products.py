import pytest

from halba.models.audit import AuditEntry
from halba.models.product import Product

NEW_PRODUCT = {
    "name": "Carpați IPA",
    "style": "West Coast IPA",
    "abv": 6.5,
    "pricePer100mlMinor": 560,
    "alcoholic": True,
}


async def create_product(bar, **fields):
    path = f"/venues/{bar.venue.id}/products"
    return await bar.manager_client.post(path, json=NEW_PRODUCT | fields)


async def test_created_product_is_listed(bar):
    created = await create_product(bar)

    response = await bar.manager_client.get(f"/venues/{bar.venue.id}/products")

    assert created.json() in response.json()["items"]


async def test_name_is_stored_without_extra_whitespace(bar):
    response = await create_product(bar, name="  Carpați \n IPA ")

    assert response.json()["name"] == "Carpați IPA"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("abv", 20.1),
        ("abv", -1),
        ("pricePer100mlMinor", 0),
        ("pricePer100mlMinor", 100_001),
        ("name", "   "),
        ("name", "a\x00b"),
        ("alcoholic", False),
    ],
)
async def test_invalid_field_is_named_and_nothing_is_created(bar, factory, field_name, value):
    response = await create_product(bar, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]
    assert await factory.count_rows(Product) == 1


async def test_product_on_tap_cannot_be_archived(bar):
    response = await bar.manager_client.patch(
        f"/products/{bar.product.id}", json={"archived": True}
    )

    assert response.json()["code"] == "invalid_state"


async def test_price_change_is_audited(bar, factory):
    await bar.manager_client.patch(f"/products/{bar.product.id}", json={"pricePer100mlMinor": 900})

    [entry] = await factory.fetch_all(AuditEntry)
    assert entry.changes == [{"field": "pricePer100mlMinor", "oldValue": 1200, "newValue": 900}]
