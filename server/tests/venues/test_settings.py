import pytest

from halba.models.audit import AuditAction, AuditEntry
from halba.models.membership import Role

NEW_SETTINGS = {
    "name": "Curtea Berii",
    "city": "Brașov",
    "lat": 45.64,
    "lng": 25,
    "timezone": "Europe/Chisinau",
    "businessDayStartHour": 6,
    "ageCheckRequired": False,
    "minAge": 21,
    "hasDigitalMenu": False,
    "maxPourMl": 500,
    "drinkLimit": 4,
}


async def update_venue(bar, **fields):
    return await bar.manager_client.patch(f"/venues/{bar.venue.id}", json=fields)


async def get_settings(bar):
    return (await bar.manager_client.get(f"/venues/{bar.venue.id}/settings")).json()


async def test_every_setting_is_saved(bar):
    await update_venue(bar, **NEW_SETTINGS)

    assert (await get_settings(bar)).items() >= NEW_SETTINGS.items()


async def test_omitted_settings_keep_their_values(bar):
    await update_venue(bar, drinkLimit=4)
    settings = await get_settings(bar)

    response = await update_venue(bar, name="Hala 10")

    assert response.json() == settings | {"name": "Hala 10"}


async def test_null_removes_the_drink_limit(bar):
    await update_venue(bar, drinkLimit=4)

    response = await update_venue(bar, drinkLimit=None)

    assert response.json()["drinkLimit"] is None


async def test_new_city_updates_the_search_key(bar, factory):
    await update_venue(bar, city="BRAȘOV")

    assert (await factory.reload(bar.venue)).city_search_key == "brasov"


async def test_timezone_ignores_case_and_spaces(bar):
    response = await update_venue(bar, timezone=" europe/LONDON ")

    assert response.json()["timezone"] == "Europe/London"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("name", None),
        ("city", "a\x00"),
        ("lat", 90.1),
        ("lng", -181),
        ("timezone", "../etc/passwd"),
        ("timezone", "Bucharest"),
        ("currency", "JPY"),
        ("businessDayStartHour", 24),
        ("minAge", 15),
        ("maxPourMl", 0),
        ("maxPourMl", 2**63),
        ("drinkLimit", 0),
        ("ageCheckRequired", "no"),
    ],
)
async def test_invalid_setting_is_named_and_nothing_changes(bar, field_name, value):
    settings = await get_settings(bar)

    response = await update_venue(bar, **NEW_SETTINGS | {field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]
    assert await get_settings(bar) == settings


async def test_currency_changes_before_the_first_transaction(factory):
    venue = await factory.create_venue()
    client = await factory.sign_in(await factory.create_staff(venue, Role.MANAGER))

    response = await client.patch(f"/venues/{venue.id}", json={"currency": "eur"})

    assert (response.json()["currency"], response.json()["currencyLocked"]) == ("EUR", False)


async def test_currency_is_fixed_after_the_first_transaction(bar):
    response = await update_venue(bar, currency="EUR")

    assert list(response.json()["fieldErrors"]) == ["currency"]
    assert (await get_settings(bar))["currency"] == "RON"


async def test_locked_currency_can_be_sent_unchanged(bar):
    response = await update_venue(bar, currency="RON")

    assert response.json()["currencyLocked"] is True


async def test_only_changed_settings_are_audited(bar, factory):
    await update_venue(bar, name=bar.venue.name, minAge=21)

    [entry] = await factory.fetch_all(AuditEntry)
    assert (entry.action, entry.by_user_id) == (AuditAction.VENUE_CHANGED, bar.manager.id)
    assert entry.changes == [{"field": "minAge", "oldValue": 18, "newValue": 21}]


async def test_update_without_a_change_is_not_audited(bar, factory):
    await update_venue(bar, name=bar.venue.name)

    assert await factory.count_rows(AuditEntry) == 0


async def test_operator_cannot_change_settings(bar):
    response = await bar.operator_client.patch(f"/venues/{bar.venue.id}", json={"minAge": 16})

    assert response.status_code == 403


async def test_timezones_are_named_in_the_request_language(bar):
    response = await bar.manager_client.get("/timezones", headers={"Accept-Language": "ro"})

    bucharest = {"name": "Europe/Bucharest", "city": "București", "country": "România"}
    assert bucharest in response.json()["items"]
