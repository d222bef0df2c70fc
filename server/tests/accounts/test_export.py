import pytest

from halba.accounts import export_document
from halba.accounts.schemas import AccountExport


async def fetch_export(client):
    return (await client.get("/me/export")).raise_for_status().json()


async def test_export_holds_the_customers_records(bar, adjust_card):
    await bar.pour(300)
    await adjust_card("Spilled glass")

    export = await fetch_export(bar.customer_client)

    assert export["profile"]["email"] == bar.customer.email
    assert [card["balanceMinor"] for card in export["cards"]] == [1500]
    assert [row["reason"] for row in export["transactions"]] == [None, None, "Spilled glass"]
    assert [session["totalMl"] for session in export["sessions"]] == [300]
    assert [(pour["venueName"], pour["productName"]) for pour in export["pours"]] == [
        ("Hala 9", "Someș Pils")
    ]
    assert [check["birthYear"] for check in export["ageVerifications"]] == [1990]
    assert len(export["signIns"]) == 1


async def test_export_has_the_fields_of_its_schema(bar):
    export = await fetch_export(bar.customer_client)

    assert export == AccountExport.model_validate(export).model_dump(mode="json", by_alias=True)


@pytest.mark.parametrize("pour_count", [4, 5])
async def test_section_of_several_batches_holds_each_record_once(bar, monkeypatch, pour_count):
    monkeypatch.setattr(export_document, "BATCH_SIZE", 2)
    volumes_ml = list(range(10, 10 + pour_count))
    for volume_ml in volumes_ml:
        await bar.pour(volume_ml)

    export = await fetch_export(bar.customer_client)

    assert [pour["volumeMl"] for pour in export["pours"]] == volumes_ml


async def test_export_holds_no_card_number_and_no_staff_identity(bar, adjust_card):
    await adjust_card("Spilled glass")

    text = (await bar.customer_client.get("/me/export")).text

    assert bar.card.number not in text
    assert str(bar.operator.id) not in text


async def test_staff_export_lists_actions_without_the_guests_data(bar, adjust_card):
    await bar.pour(300)
    await adjust_card("Spilled glass")

    export = await fetch_export(bar.operator_client)

    [transaction] = export["staffTransactions"]
    assert transaction.keys() == {"id", "venueName", "type", "at"}
    assert export["cards"] == export["transactions"] == export["pours"] == []


async def test_records_of_an_unlinked_card_stay_with_its_former_owner(bar, factory):
    await bar.pour(300)
    (await bar.operator_client.post(f"/cards/{bar.card.id}/unlink")).raise_for_status()
    new_owner = await factory.create_user()
    await factory.update(bar.card, owner_id=new_owner.id)

    former_export = await fetch_export(bar.customer_client)
    new_export = await fetch_export(await factory.sign_in(new_owner))

    assert (len(former_export["transactions"]), len(former_export["pours"])) == (2, 1)
    assert new_export["transactions"] == new_export["pours"] == []


@pytest.mark.usefixtures("linked_guest_card")
async def test_export_holds_the_walk_in_verification_of_a_linked_card(bar):
    export = await fetch_export(bar.customer_client)

    assert {check["birthYear"] for check in export["ageVerifications"]} == {1990, 1987}
