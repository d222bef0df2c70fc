import pytest
from sqlalchemy import delete
from stdnum import luhn

from halba.models.audit import AuditAction, AuditEntry
from halba.models.card import Card, CardKind
from halba.models.membership import Membership
from tests.cards.helpers import issue_service_card, scan

TAG_UID = "04A22B1A6F5C80"


async def issue(bar, card_count=1, **fields):
    body = {"cardCount": card_count, **fields}
    return await bar.operator_client.post(f"/venues/{bar.venue.id}/cards", json=body)


async def attach_tag(bar, card):
    return await bar.operator_client.post(f"/cards/{card.id}/tag", json={"tagUid": TAG_UID})


async def list_service_cards(bar):
    response = await bar.manager_client.get(f"/venues/{bar.venue.id}/cards?kind=service")
    return response.json()["items"]


async def test_batch_has_distinct_valid_numbers(bar):
    numbers = {item["number"] for item in (await issue(bar, 500)).json()["items"]}

    assert len(numbers) == 500
    assert all(len(number) == 16 and luhn.is_valid(number) for number in numbers)


@pytest.mark.parametrize("card_count", [0, 501])
async def test_batch_size_is_limited(bar, card_count):
    assert list((await issue(bar, card_count)).json()["fieldErrors"]) == ["cardCount"]


async def test_unknown_tag_becomes_a_new_card(bar):
    [card] = (await issue(bar, tagUid="04 A2 2B 1A 6F 5C 80")).json()["items"]

    assert (await scan(bar, TAG_UID, "nfc")).json()["id"] == card["id"]


async def test_batch_cannot_share_a_tag(bar):
    assert list((await issue(bar, 2, tagUid=TAG_UID)).json()["fieldErrors"]) == ["tagUid"]


async def test_tag_in_use_creates_no_card(bar, factory):
    await factory.update(bar.card, tag_uid=TAG_UID)

    response = await issue(bar, tagUid=TAG_UID)

    assert response.json()["message"] == "This tag already belongs to a card."
    assert await factory.count_rows(Card) == 1


async def test_unknown_tag_joins_an_existing_card(bar):
    await attach_tag(bar, bar.card)

    assert (await scan(bar, TAG_UID, "nfc")).json()["id"] == str(bar.card.id)


async def test_card_keeps_its_first_tag(bar, factory):
    await factory.update(bar.card, tag_uid="04000000000001")

    assert (await attach_tag(bar, bar.card)).json()["code"] == "invalid_state"


async def test_virtual_card_takes_no_tag(bar, factory):
    card = await factory.create_card(bar.venue, bar.customer, kind=CardKind.VIRTUAL)

    assert (await attach_tag(bar, card)).json()["code"] == "invalid_state"


async def test_manager_exports_the_issued_numbers(bar):
    issued = (await issue(bar, 3)).json()
    [batch] = (await bar.manager_client.get(f"/venues/{bar.venue.id}/card-batches")).json()["items"]

    response = await bar.manager_client.post(f"/card-batches/{batch['id']}/export")

    assert response.json() == issued


async def test_batch_is_listed_with_its_first_card(bar):
    first_card, _ = (await issue(bar, 2)).json()["items"]

    response = await bar.manager_client.get(f"/venues/{bar.venue.id}/card-batches")

    [batch] = response.json()["items"]
    assert (batch["cardCount"], batch["firstCardLast4"]) == (2, first_card["numberLast4"])


async def test_export_is_audited(bar, factory):
    batch_id = (await issue(bar, 3)).json()["id"]

    await bar.manager_client.post(f"/card-batches/{batch_id}/export")

    [entry] = await factory.fetch_all(AuditEntry)
    assert (entry.action, entry.by_user_id) == (AuditAction.CARDS_EXPORTED, bar.manager.id)


async def test_operator_cannot_export_a_batch(bar):
    batch_id = (await issue(bar, 3)).json()["id"]

    assert (await bar.operator_client.post(f"/card-batches/{batch_id}/export")).status_code == 403


async def test_service_card_is_listed_with_its_person_and_purpose(bar, factory):
    await issue_service_card(bar, factory)

    [item] = await list_service_cards(bar)

    assert (item["holder"]["displayName"], item["servicePurpose"]) == ("Radu Stan", "tasting")


async def test_service_card_shows_that_its_person_left(bar, factory):
    await issue_service_card(bar, factory)
    async with factory.open_session.begin() as db:
        await db.execute(delete(Membership).where(Membership.user_id == bar.operator.id))

    [item] = await list_service_cards(bar)

    assert item["hasHolderLeft"]


async def test_service_card_for_another_venues_person_is_not_found(bar, factory, other_bar):
    [membership] = await factory.fetch_all(Membership, Membership.user_id == other_bar.operator.id)

    response = await bar.manager_client.post(
        f"/venues/{bar.venue.id}/service-cards",
        json={"membershipId": str(membership.id), "purpose": "waste"},
    )

    assert response.status_code == 404
