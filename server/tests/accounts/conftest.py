from uuid import uuid4

import pytest

from tests.age_verifications.actions import approve_from_card, revoke
from tests.cards.helpers import link


@pytest.fixture
def adjust_card(bar):
    async def post_adjustment(reason, card=None):
        response = await bar.operator_client.post(
            f"/cards/{(card or bar.card).id}/adjust",
            json={"amountMinor": 100, "reason": reason},
            headers={"Idempotency-Key": str(uuid4())},
        )
        response.raise_for_status()

    return post_adjustment


@pytest.fixture
async def linked_guest_card(bar, factory):
    """The customer's card, on which staff revoked their age check while they were a walk-in."""
    card = await factory.create_card(bar.venue)
    verification = (await approve_from_card(bar, card, birthYear=1987)).json()
    await revoke(bar.operator_client, f"/age-verifications/{verification['id']}", "Ana's torn ID")
    (await link(bar.customer_client, card)).raise_for_status()
    return card
