import asyncio

import pytest

from halba.core.errors import DomainError
from halba.models.audit import AuditAction, AuditEntry
from halba.models.membership import Membership, Role
from halba.people.memberships import end_user_memberships


async def get_path(factory, user):
    [membership] = await factory.fetch_all(Membership, Membership.user_id == user.id)
    return f"/memberships/{membership.id}"


async def remove(client, path):
    return await client.delete(path)


async def demote(client, path):
    return await client.patch(path, json={"role": "operator"})


async def count_managers(factory):
    return await factory.count_rows(Membership, Membership.role == Role.MANAGER)


@pytest.fixture
async def second_manager(bar, factory):
    return await factory.create_staff(bar.venue, Role.MANAGER)


async def test_acceptance_check_10_last_manager_cannot_remove_themself(bar, factory):
    response = await remove(bar.manager_client, await get_path(factory, bar.manager))

    assert response.json() == {
        "code": "last_manager",
        "message": "You are the only manager of Hala 9. Make someone else a manager first.",
    }
    assert await count_managers(factory) == 1


async def test_last_manager_cannot_be_demoted(bar, factory):
    response = await demote(bar.manager_client, await get_path(factory, bar.manager))

    assert response.json()["code"] == "last_manager"


async def test_manager_can_leave_when_another_remains(bar, factory, second_manager):
    response = await remove(bar.manager_client, await get_path(factory, bar.manager))

    assert response.status_code == 204


@pytest.mark.parametrize("change", [remove, demote])
@pytest.mark.parametrize("bystander_count", [0, 1])
async def test_one_of_two_managers_who_act_on_each_other_at_once_remains(
    bar, factory, second_manager, change, bystander_count
):
    """With a third manager, only the caller's own right under the lock stops the second call."""
    for _ in range(bystander_count):
        await factory.create_staff(bar.venue, Role.MANAGER)
    first_path = await get_path(factory, bar.manager)
    second_path = await get_path(factory, second_manager)
    second_client = await factory.sign_in(second_manager)

    await asyncio.gather(change(bar.manager_client, second_path), change(second_client, first_path))

    assert await count_managers(factory) == 1 + bystander_count


async def test_one_of_two_managers_who_leave_at_once_remains(bar, factory, second_manager):
    first_path = await get_path(factory, bar.manager)
    second_path = await get_path(factory, second_manager)
    second_client = await factory.sign_in(second_manager)

    await asyncio.gather(remove(bar.manager_client, first_path), remove(second_client, second_path))

    assert await count_managers(factory) == 1


async def test_operator_can_leave(bar, factory):
    await remove(bar.operator_client, await get_path(factory, bar.operator))

    assert (await bar.operator_client.get("/me")).json()["memberships"] == []


async def test_operator_cannot_remove_a_colleague(bar, factory, second_manager):
    response = await remove(bar.operator_client, await get_path(factory, second_manager))

    assert response.status_code == 403


async def test_operator_cannot_promote_themself(bar, factory):
    path = await get_path(factory, bar.operator)

    response = await bar.operator_client.patch(path, json={"role": "manager"})

    assert response.status_code == 403


async def test_another_venues_manager_does_not_find_the_membership(bar, factory):
    outsider = await factory.create_staff(await factory.create_venue(), Role.MANAGER)

    response = await remove(await factory.sign_in(outsider), await get_path(factory, bar.operator))

    assert response.status_code == 404


async def test_removed_operator_is_refused_at_the_next_request(bar, factory):
    await remove(bar.manager_client, await get_path(factory, bar.operator))

    response = await bar.operator_client.get(f"/venues/{bar.venue.id}/age-verifications")

    assert response.status_code == 404


async def test_demoted_manager_is_refused_at_the_next_request(bar, factory, second_manager):
    await demote(await factory.sign_in(second_manager), await get_path(factory, bar.manager))

    assert (await bar.manager_client.get(f"/venues/{bar.venue.id}/people")).status_code == 403


async def test_role_change_is_audited(bar, factory):
    await bar.manager_client.patch(await get_path(factory, bar.operator), json={"role": "manager"})

    [entry] = await factory.fetch_all(AuditEntry)
    assert (entry.by_user_id, entry.subject_user_id) == (bar.manager.id, bar.operator.id)
    assert entry.changes == [{"field": "role", "oldValue": "operator", "newValue": "manager"}]


async def test_removal_is_audited(bar, factory):
    await remove(bar.manager_client, await get_path(factory, bar.operator))

    [entry] = await factory.fetch_all(AuditEntry)
    assert (entry.action, entry.subject_user_id) == (AuditAction.MEMBER_REMOVED, bar.operator.id)


async def test_ending_a_users_memberships_covers_every_venue(bar, factory):
    other_venue = await factory.create_venue()
    await factory.save(
        Membership(venue_id=other_venue.id, user_id=bar.operator.id, role=Role.OPERATOR)
    )

    async with factory.open_session.begin() as db:
        await end_user_memberships(db, bar.operator)

    assert await factory.count_rows(Membership, Membership.user_id == bar.operator.id) == 0


async def test_ending_a_last_managers_memberships_is_refused(bar, factory):
    async with factory.open_session() as db:
        with pytest.raises(DomainError, match="last_manager"):
            await end_user_memberships(db, bar.manager)
