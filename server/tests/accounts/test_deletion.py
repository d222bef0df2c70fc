import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from halba.accounts.tasks import JOBS
from halba.age_verifications.documents import get_document_path, store_document
from halba.core.clock import get_current_time
from halba.models.age_verification import AgeVerification
from halba.models.base import Base
from halba.models.card import CardStatus
from halba.models.ledger import CardTransaction
from halba.models.membership import Invitation, Membership, Role
from halba.models.pour import Pour
from halba.reports.ledger_check import find_discrepancies
from tests.age_verifications.actions import approve_from_card


@pytest.fixture
def erase(factory, clock):
    async def delete_and_erase(*clients):
        for client in clients:
            (await client.post("/me/deletion")).raise_for_status()
        clock.shift(timedelta(days=14))
        await factory.run_jobs(JOBS)

    return delete_and_erase


@pytest.fixture
def find_tables(factory):
    """Return the names of the tables in which any column of any row contains a value."""

    async def search_tables(value):
        async with factory.open_session() as db:
            return [
                name
                for name in Base.metadata.tables
                if await db.scalar(
                    text(f"SELECT count(*) FROM {name} r WHERE strpos(lower(r::text), :value) > 0"),
                    {"value": str(value).lower()},
                )
            ]

    return search_tables


@pytest.fixture
async def document_path(bar, factory, settings):
    other_venue = await factory.create_venue()
    verification = await factory.save(
        AgeVerification(venue_id=other_venue.id, user_id=bar.customer.id)
    )
    await store_document(settings, verification, b"jpeg")
    return get_document_path(settings, verification.id)


async def test_request_signs_out_every_device(bar, factory):
    other_device = await factory.sign_in(bar.customer)

    response = await bar.customer_client.post("/me/deletion")

    assert response.json() == {"cancellableUntil": "2027-01-22T18:00:00Z"}
    assert (await other_device.get("/me")).status_code == 401


async def test_request_invalidates_the_virtual_cards_code(bar):
    token = (await bar.customer_client.post("/me/card-token")).json()["token"]

    await bar.customer_client.post("/me/deletion")

    response = await bar.authorise(credential={"type": "qr", "value": token})
    assert response.json()["code"] == "token_expired"


async def test_request_ends_memberships(bar, factory):
    await bar.operator_client.post("/me/deletion")

    assert await factory.count_rows(Membership, Membership.user_id == bar.operator.id) == 0


async def test_last_manager_is_refused_and_stays_signed_in(bar):
    response = await bar.manager_client.post("/me/deletion")

    assert response.json()["code"] == "last_manager"
    assert len((await bar.manager_client.get("/me")).json()["memberships"]) == 1


async def test_one_manager_remains_when_both_delete_at_once(bar, factory):
    other_client = await factory.sign_in(await factory.create_staff(bar.venue, Role.MANAGER))

    await asyncio.gather(bar.manager_client.post("/me/deletion"), other_client.post("/me/deletion"))

    assert await factory.count_rows(Membership, Membership.role == Role.MANAGER) == 1


async def test_job_erases_nothing_within_14_days(bar, factory, clock):
    await bar.customer_client.post("/me/deletion")
    clock.shift(timedelta(days=14, seconds=-1))

    await factory.run_jobs(JOBS)

    assert (await factory.reload(bar.customer)).email == bar.customer.email


async def test_erasure_leaves_no_personal_data_in_any_table(
    bar, factory, adjust_card, erase, find_tables
):
    await bar.pour(100)
    await adjust_card("Birthday of Ana Pop")
    await factory.save(
        Invitation(
            venue_id=bar.venue.id,
            email=bar.customer.email,
            role=Role.OPERATOR,
            expires_at=get_current_time(),
        )
    )

    await erase(bar.customer_client)

    assert await find_tables("Ana Pop") == []
    assert await find_tables(bar.customer.email) == []
    assert await find_tables("national_id") == []
    assert await find_tables(bar.customer.id) == ["users"]


async def test_erasure_clears_reasons_on_a_card_that_was_unlinked_earlier(
    bar, adjust_card, erase, find_tables
):
    await adjust_card("Birthday of Ana Pop")
    (await bar.operator_client.post(f"/cards/{bar.card.id}/unlink")).raise_for_status()
    await adjust_card("Next guest")

    await erase(bar.customer_client)

    assert await find_tables("Ana Pop") == []
    assert await find_tables("Next guest") == ["card_transactions"]


@pytest.mark.usefixtures("linked_guest_card")
async def test_erasure_deletes_the_walk_in_verification_of_a_linked_card(bar, erase, find_tables):
    await erase(bar.customer_client)

    assert await find_tables("Ana's torn ID") == []


@pytest.mark.usefixtures("linked_guest_card")
async def test_erasure_keeps_the_verification_of_a_cards_next_guest(bar, factory, erase):
    await bar.operator_client.post(f"/cards/{bar.card.id}/unlink")
    await approve_from_card(bar, bar.card, birthYear=1975)

    await erase(bar.customer_client)

    assert [row.birth_year for row in await factory.fetch_all(AgeVerification)] == [1975]


async def test_erasure_of_staff_keeps_their_entries_without_the_author(
    bar, factory, adjust_card, erase, find_tables
):
    await adjust_card("Spilled glass")

    await erase(bar.operator_client)

    assert await find_tables(bar.operator.id) == ["users"]
    assert await factory.count_rows(CardTransaction, CardTransaction.reason == "Spilled glass") == 1


async def test_erasure_deletes_photos(bar, document_path, erase):
    await erase(bar.customer_client)

    assert not document_path.exists()


async def test_erasure_unlinks_and_blocks_cards_and_keeps_their_balance(bar, factory, erase):
    await erase(bar.customer_client)

    card = await factory.reload(bar.card)
    assert (card.owner_id, card.status, card.balance_minor) == (None, CardStatus.BLOCKED, 5000)


async def test_erasure_leaves_venue_totals_unchanged(bar, erase):
    await bar.pour(300)
    path = f"/venues/{bar.venue.id}/reports/summary?from=2027-01-08&to=2027-01-08"
    report = (await bar.manager_client.get(path)).raise_for_status().json()

    await erase(bar.customer_client)

    assert (await bar.manager_client.get(path)).json() == report


async def test_ledger_check_passes_after_erasure(bar, factory, adjust_card, erase):
    await bar.pour(300)
    await adjust_card("Spilled glass")

    await erase(bar.customer_client, bar.operator_client)

    async with factory.open_session() as db:
        assert await find_discrepancies(db) == []


async def test_report_that_arrives_after_erasure_is_anonymous(bar, factory, erase):
    authorisation = await bar.authorise()
    await erase(bar.customer_client)

    await bar.report(authorisation, 200)

    [pour] = await factory.fetch_all(Pour)
    assert (pour.holder_id, pour.unbilled_ml) == (None, 200)


async def test_failed_erasure_does_not_hold_up_the_next_account(bar, factory, document_path, erase):
    later_user = await factory.create_user()
    document_path.unlink()
    document_path.mkdir()

    await erase(bar.customer_client, await factory.sign_in(later_user))

    document_path.rmdir()
    assert (await factory.reload(bar.customer)).erased_at is None
    assert (await factory.reload(later_user)).erased_at is not None
