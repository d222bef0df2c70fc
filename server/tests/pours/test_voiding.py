import asyncio
from datetime import date, timedelta

import pytest

from halba.models.audit import AuditAction, AuditEntry
from halba.models.card import ServicePurpose
from halba.models.ledger import CardTransaction, TransactionType
from halba.models.pour import Pour
from halba.models.pour_session import PourSession
from tests.pours.helpers import create_service_card, post_to_card
from tests.support.bar import create_bar

pytestmark = pytest.mark.usefixtures("consistent_ledger")


async def void_only_pour(factory, client, reason="All foam"):
    [pour] = await factory.fetch_all(Pour)
    return await client.post(f"/pours/{pour.id}/void", json={"reason": reason})


async def test_void_restores_the_balance_and_the_session_but_not_the_keg(bar, factory):
    await bar.pour(300)

    response = await void_only_pour(factory, bar.manager_client)

    [session] = await factory.fetch_all(PourSession)
    assert response.json()["voidedAt"] is not None
    assert (await factory.reload(bar.card)).balance_minor == 5000
    assert (session.total_ml, session.total_minor) == (0, 0)
    assert (await factory.reload(bar.keg)).remaining_ml == 49_700


async def test_reversing_row_is_dated_today_and_holds_the_reason(bar, factory, clock):
    await bar.pour(300)
    clock.shift(timedelta(days=1))

    await void_only_pour(factory, bar.manager_client)

    [entry] = await factory.fetch_all(CardTransaction, CardTransaction.type == TransactionType.VOID)
    assert (entry.business_date, entry.reason) == (date(2027, 1, 9), "All foam")


async def test_void_returns_complimentary_credit_as_complimentary(bar, factory):
    await post_to_card(factory, bar.card, 1000, complimentary_minor=1000)
    await bar.pour(300)

    await void_only_pour(factory, bar.manager_client)

    assert (await factory.reload(bar.card)).complimentary_minor == 1000


async def test_void_is_audited_without_its_reason(bar, factory):
    await bar.pour(300)

    await void_only_pour(factory, bar.manager_client)

    [entry] = await factory.fetch_all(AuditEntry)
    assert entry.action == AuditAction.POUR_VOIDED
    assert entry.changes == [{"field": "costMinor", "oldValue": 3600, "newValue": 0}]


async def test_audit_entry_of_a_void_names_the_cards_owner(bar, factory):
    await bar.pour(300)

    await void_only_pour(factory, bar.manager_client)

    [entry] = await factory.fetch_all(AuditEntry)
    assert entry.subject_user_id == bar.customer.id


async def test_concurrent_voids_credit_once(bar, factory):
    await bar.pour(300)

    responses = await asyncio.gather(
        *(void_only_pour(factory, bar.manager_client) for _ in range(5))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


async def test_void_is_refused_after_the_card_was_unlinked(bar, factory):
    await bar.pour(300)
    await factory.update(bar.card, owner_id=None, generation=1)

    assert (await void_only_pour(factory, bar.manager_client)).json()["code"] == "invalid_state"


async def test_service_pour_cannot_be_voided(bar, factory):
    await bar.pour(50, await create_service_card(factory, bar, ServicePurpose.TASTING))

    assert (await void_only_pour(factory, bar.manager_client)).json()["code"] == "invalid_state"


async def test_void_needs_a_reason(bar, factory):
    await bar.pour(300)

    response = await void_only_pour(factory, bar.manager_client, reason=" a ")

    assert list(response.json()["fieldErrors"]) == ["reason"]


async def test_operator_cannot_void(bar, factory):
    await bar.pour(300)

    assert (await void_only_pour(factory, bar.operator_client)).status_code == 403


async def test_manager_of_another_venue_cannot_void(bar, factory):
    other_bar = await create_bar(factory)
    await bar.pour(300)

    assert (await void_only_pour(factory, other_bar.manager_client)).status_code == 404
