import pytest

from halba.models.audit import AuditEntry
from halba.models.card import CardKind, CardStatus
from tests.cards.helpers import link, refund, replace, return_card


async def list_audit_actions(factory):
    return sorted(entry.action for entry in await factory.fetch_all(AuditEntry))


async def test_card_blocked_by_its_owner_cannot_pour(bar):
    await bar.customer_client.post(f"/cards/{bar.card.id}/block")

    assert (await bar.authorise()).json()["code"] == "card_blocked"


async def test_other_customer_cannot_block_a_card(bar, other_customer_client):
    assert (await other_customer_client.post(f"/cards/{bar.card.id}/block")).status_code == 404


async def test_owner_cannot_unblock(bar, factory):
    await factory.update(bar.card, status=CardStatus.BLOCKED)

    await bar.customer_client.post(f"/cards/{bar.card.id}/unblock")

    assert (await factory.reload(bar.card)).status == CardStatus.BLOCKED


@pytest.fixture
async def erased_card(bar, factory):
    return await factory.create_card(
        bar.venue, None, 900, kind=CardKind.VIRTUAL, status=CardStatus.BLOCKED
    )


async def test_virtual_card_of_an_erased_account_stays_blocked(bar, erased_card):
    response = await bar.operator_client.post(f"/cards/{erased_card.id}/unblock")

    assert response.json()["code"] == "invalid_state"


async def test_virtual_card_of_an_erased_account_can_be_refunded(bar, erased_card):
    assert (await refund(bar.operator_client, erased_card, 900)).json()["balanceMinor"] == 0


async def test_repeated_status_changes_are_audited_once(bar, factory):
    for action in ["block", "block", "unblock", "unblock"]:
        await bar.operator_client.post(f"/cards/{bar.card.id}/{action}")

    assert await list_audit_actions(factory) == ["card_blocked", "card_unblocked"]


async def test_changes_of_holder_are_audited(bar, factory, blank_card):
    await bar.operator_client.post(f"/cards/{bar.card.id}/unlink")
    await link(bar.customer_client, bar.card)
    await replace(bar.operator_client, bar.card, blank_card)
    await return_card(bar.operator_client, blank_card, 5000)

    assert await list_audit_actions(factory) == [
        "card_linked",
        "card_replaced",
        "card_returned",
        "card_unlinked",
    ]
