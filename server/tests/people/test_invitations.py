import asyncio
from datetime import timedelta

import pytest
from pydantic import AnyUrl

from halba.core.localization import Language
from halba.models.audit import AuditAction, AuditEntry
from halba.models.membership import Invitation, Membership
from halba.people.invitation_mail import RECIPIENT_LIMIT, VENUE_LIMIT
from halba.people.tasks import JOBS
from tests.support.ports import find_free_port

EMAIL = "dan@example.com"


async def invite(bar, email=EMAIL, role="operator", language="en"):
    return await bar.manager_client.post(
        f"/venues/{bar.venue.id}/invitations",
        json={"email": email, "role": role},
        headers={"accept-language": language},
    )


async def list_invitations(bar):
    return (await bar.manager_client.get(f"/venues/{bar.venue.id}/invitations")).json()["items"]


@pytest.fixture
async def invitation_path(bar, mailbox):
    return f"/invitations/{(await invite(bar)).json()['id']}"


@pytest.fixture
async def recipient_client(factory):
    return await factory.sign_in(await factory.create_user(email=EMAIL))


async def test_invitation_is_emailed_to_the_normalised_address(bar, mailbox):
    await invite(bar, " Dan@Example.COM ")

    [message] = mailbox.messages
    assert message["To"] == EMAIL
    assert "Ioana Marin invited you to join Hala 9" in message.get_content()


async def test_email_to_a_new_address_uses_the_requests_language(bar, mailbox):
    await invite(bar, language="ro")

    assert mailbox.messages[0]["Subject"] == "Alătură-te echipei Hala 9 în Halba"


async def test_email_to_an_account_uses_its_language(bar, factory, mailbox):
    await factory.create_user(email=EMAIL, locale=Language.ROMANIAN)

    await invite(bar, language="en")

    assert mailbox.messages[0]["Subject"] == "Alătură-te echipei Hala 9 în Halba"


@pytest.mark.parametrize("name", ["=1+1", "<b>x</b>", "{role}", "Hala\nBcc: x@example.com"])
async def test_venue_name_stays_plain_text_in_the_email(bar, factory, mailbox, name):
    await factory.update(bar.venue, name=name)

    await invite(bar)

    [message] = mailbox.messages
    assert (message.get_content_type(), message["Bcc"]) == ("text/plain", None)
    assert " ".join(name.split()) in message["Subject"]


async def test_failed_email_leaves_no_invitation(bar, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_url", AnyUrl(f"smtp://127.0.0.1:{find_free_port()}"))

    response = await invite(bar)

    assert (response.status_code, await list_invitations(bar)) == (503, [])


async def test_second_invitation_replaces_the_first(bar, invitation_path):
    await invite(bar, role="manager")

    assert [item["role"] for item in await list_invitations(bar)] == ["manager"]


async def test_member_cannot_be_invited(bar):
    response = await invite(bar, bar.operator.email)

    assert response.json()["fieldErrors"] == {"email": "This person is already on the team."}


async def test_operator_cannot_invite(bar):
    response = await bar.operator_client.post(
        f"/venues/{bar.venue.id}/invitations", json={"email": EMAIL, "role": "manager"}
    )

    assert response.status_code == 403


async def test_emails_to_one_address_are_rate_limited(bar, mailbox, invitation_path):
    await asyncio.gather(
        *(bar.manager_client.post(f"{invitation_path}/resend") for _ in range(4)),
        *(invite(bar) for _ in range(4)),
    )

    assert len(mailbox.messages) == RECIPIENT_LIMIT.max_attempt_count


async def test_emails_of_one_venue_are_rate_limited(bar, mailbox):
    for index in range(VENUE_LIMIT.max_attempt_count):
        await invite(bar, f"guest{index}@example.com")

    assert (await invite(bar)).json()["code"] == "rate_limited"


async def test_accepting_grants_the_role(bar, invitation_path, recipient_client):
    await recipient_client.post(f"{invitation_path}/accept")

    profile = (await recipient_client.get("/me")).json()
    assert [membership["role"] for membership in profile["memberships"]] == ["operator"]
    assert profile["invitations"] == []


async def test_accepting_twice_at_once_creates_one_membership(
    factory, invitation_path, recipient_client
):
    responses = await asyncio.gather(
        *(recipient_client.post(f"{invitation_path}/accept") for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [200, 404]
    assert await factory.count_rows(Membership) == 3


@pytest.mark.parametrize("action", ["accept", "decline"])
async def test_another_account_does_not_find_the_invitation(bar, invitation_path, action):
    assert (await bar.customer_client.post(f"{invitation_path}/{action}")).status_code == 404


async def test_invitation_expires_after_7_days(clock, invitation_path, recipient_client):
    clock.shift(timedelta(days=7))

    response = await recipient_client.post(f"{invitation_path}/accept")

    assert response.json()["code"] == "invalid_state"


async def test_resending_renews_an_expired_invitation(
    bar, clock, invitation_path, recipient_client
):
    clock.shift(timedelta(days=8))

    await bar.manager_client.post(f"{invitation_path}/resend")

    assert (await recipient_client.post(f"{invitation_path}/accept")).status_code == 200


async def test_cancelled_invitation_cannot_be_accepted(bar, invitation_path, recipient_client):
    await bar.manager_client.delete(invitation_path)

    assert (await recipient_client.post(f"{invitation_path}/accept")).status_code == 404


async def test_declining_removes_the_invitation(bar, invitation_path, recipient_client):
    await recipient_client.post(f"{invitation_path}/decline")

    assert await list_invitations(bar) == []


async def test_inviting_and_joining_are_audited(factory, invitation_path, recipient_client):
    await recipient_client.post(f"{invitation_path}/accept")

    actions = {entry.action for entry in await factory.fetch_all(AuditEntry)}
    assert actions == {AuditAction.MEMBER_INVITED, AuditAction.MEMBER_JOINED}


@pytest.mark.parametrize(("day_count", "expected_count"), [(13, 1), (14, 0)])
async def test_job_purges_an_invitation_a_week_after_its_expiry(
    factory, clock, invitation_path, day_count, expected_count
):
    clock.shift(timedelta(days=day_count))

    await factory.run_jobs(JOBS)

    assert await factory.count_rows(Invitation) == expected_count
