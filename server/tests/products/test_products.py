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


async def set_archived(bar, product, archived):
    return await bar.manager_client.patch(f"/products/{product.id}", json={"archived": archived})


async def list_names(bar, **params):
    response = await bar.manager_client.get(f"/venues/{bar.venue.id}/products", params=params)
    return [product["name"] for product in response.json()["items"]]


async def test_product_with_a_pouring_keg_is_on_tap(bar):
    response = await bar.manager_client.get(f"/products/{bar.product.id}")

    assert response.json()["onTap"] is True


async def test_archived_product_moves_to_the_archived_list(bar, factory):
    product = await factory.create_product(bar.venue, name="Toamna")

    await set_archived(bar, product, True)

    assert await list_names(bar) == ["Someș Pils"]
    assert await list_names(bar, archived=True) == ["Toamna"]


async def test_restored_product_is_listed_again(bar, factory):
    product = await factory.create_product(bar.venue, name="Toamna", archived=True)

    await set_archived(bar, product, False)

    assert await list_names(bar) == ["Someș Pils", "Toamna"]


async def test_product_whose_keg_is_empty_can_be_archived(bar):
    await bar.manager_client.post(f"/kegs/{bar.keg.id}/empty")

    response = await set_archived(bar, bar.product, True)

    assert response.json()["archived"] is True


async def test_product_above_half_a_percent_cannot_become_alcohol_free(bar, factory):
    response = await bar.manager_client.patch(
        f"/products/{bar.product.id}", json={"alcoholic": False}
    )

    assert list(response.json()["fieldErrors"]) == ["alcoholic"]
    assert (await factory.reload(bar.product)).alcoholic
