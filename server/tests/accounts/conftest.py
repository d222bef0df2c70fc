from uuid import uuid4

import pytest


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
