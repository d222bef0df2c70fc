import pytest

from halba.cards.credentials import normalize_tag_uid


@pytest.mark.parametrize("separator", [" ", "-"])
async def test_card_number_with_separators_is_the_same_card(bar, separator):
    number = separator.join(bar.card.number[index : index + 4] for index in range(0, 16, 4))

    response = await bar.authorise(credential={"type": "number", "value": number})

    assert response.status_code == 200


async def test_card_number_with_a_wrong_digit_names_the_cause(bar):
    number = bar.card.number[:-1] + str((int(bar.card.number[-1]) + 1) % 10)

    response = await bar.authorise(credential={"type": "number", "value": number})

    assert response.json()["message"] == "This card number isn't valid. Check its 16 digits."


@pytest.mark.parametrize(
    ("credential_type", "value"),
    [("qr", "https://example.com/menu"), ("nfc", "not hex"), ("number", "\u0660" * 16)],
)
async def test_foreign_value_is_no_card(bar, credential_type, value):
    response = await bar.authorise(credential={"type": credential_type, "value": value})

    assert response.json()["code"] == "card_not_found"


@pytest.mark.parametrize("value", ["04:a2:2b:1a:6f:5c:80", "04 A2 2B 1A 6F 5C 80\r\n"])
async def test_tag_uid_in_any_notation_is_the_same_card(bar, factory, value):
    await factory.update(bar.card, tag_uid="04A22B1A6F5C80")

    assert (await bar.authorise(credential={"type": "nfc", "value": value})).status_code == 200


@pytest.mark.parametrize(
    ("stored_uid", "reversed_uid"),
    [("E00401080507DB6E", "6EDB0705080104E0"), ("E00401080507DBE0", "E0DB0705080104E0")],
)
def test_iso_15693_uid_is_the_same_in_either_byte_order(stored_uid, reversed_uid):
    assert normalize_tag_uid(reversed_uid) == normalize_tag_uid(stored_uid) == stored_uid
