from datetime import timedelta

import pytest

from halba.core.clock import get_current_time
from halba.models.membership import Invitation, Role


@pytest.fixture
async def new_user_client(factory):
    return await factory.sign_in(
        await factory.create_user(display_name="", name_prompt_pending=True)
    )


@pytest.mark.parametrize(("typed_name", "expected_name"), [("  Ana \n Pop ", "Ana Pop"), ("", "")])
async def test_any_name_answers_the_name_prompt(new_user_client, typed_name, expected_name):
    await new_user_client.patch("/me", json={"displayName": typed_name})

    profile = (await new_user_client.get("/me")).json()
    assert (profile["displayName"], profile["namePromptPending"]) == (expected_name, False)


async def test_locale_change_leaves_the_name_prompt_pending(new_user_client):
    profile = (await new_user_client.patch("/me", json={"locale": "ro"})).json()

    assert (profile["locale"], profile["namePromptPending"]) == ("ro", True)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", "a" * 61),
        ("displayName", "a\x00"),
        ("locale", "de"),
        ("email", "x@example.com"),
    ],
)
async def test_invalid_field_is_named(new_user_client, field_name, value):
    response = await new_user_client.patch("/me", json={field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_profile_lists_memberships_with_their_venue(bar):
    [membership] = (await bar.operator_client.get("/me")).json()["memberships"]

    assert (membership["role"], membership["venue"]["name"]) == ("operator", "Hala 9")


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(6, 1), (7, 0)])
async def test_profile_lists_only_unexpired_invitations(
    bar, factory, clock, elapsed_days, expected_count
):
    expires_at = get_current_time() + timedelta(days=7)
    await factory.save(
        Invitation(
            venue_id=bar.venue.id,
            email=bar.customer.email,
            role=Role.OPERATOR,
            expires_at=expires_at,
        )
    )
    clock.shift(timedelta(days=elapsed_days))

    assert len((await bar.customer_client.get("/me")).json()["invitations"]) == expected_count
