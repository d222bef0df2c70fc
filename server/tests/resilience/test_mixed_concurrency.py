"""Every operation on money and kegs at once, on the same few cards and taps."""

import asyncio
from collections import Counter
from random import Random
from uuid import uuid4

from halba.models.card import Card
from halba.models.keg import Keg
from halba.models.ledger import CardTransaction, TransactionType
from halba.models.pour import Pour
from halba.reports.ledger_check import find_discrepancies

CARD_COUNT = 4
REPETITION_COUNT = 12
OPENING_BALANCE_MINOR = 50_000


class Traffic:
    def __init__(self, bar, factory, cards, taps, kegs):
        self.bar, self.factory, self.cards, self.taps, self.kegs = bar, factory, cards, taps, kegs
        self.random = Random(0)
        self.statuses = Counter()
        self.acknowledged_minor = Counter()

    def is_acknowledged(self, *responses):
        self.statuses.update(response.status_code for response in responses)
        return any(response.is_success for response in responses)

    async def post_twice(self, path, **body):
        headers = {"Idempotency-Key": str(uuid4())}
        requests = [self.bar.manager_client.post(path, json=body, headers=headers) for _ in "12"]
        return self.is_acknowledged(*await asyncio.gather(*requests))

    async def pour(self):
        card, tap = self.random.choice(self.cards), self.random.choice(self.taps)
        authorisation = await self.bar.authorise(card, tapNumber=tap.number, requestedMl=100)
        if self.is_acknowledged(authorisation):
            reports = await asyncio.gather(*(self.bar.report(authorisation, 100) for _ in "12"))
            if self.is_acknowledged(*reports):
                self.acknowledged_minor[TransactionType.POUR] -= reports[0].json()["costMinor"]

    async def load(self):
        path = f"/cards/{self.random.choice(self.cards).id}/load"
        if await self.post_twice(path, amountMinor=3000, paymentMethod="cash"):
            self.acknowledged_minor[TransactionType.LOAD] += 3000

    async def refund(self):
        path = f"/cards/{self.random.choice(self.cards).id}/refund"
        if await self.post_twice(path, amountMinor=700, paymentMethod="cash"):
            self.acknowledged_minor[TransactionType.REFUND] -= 700

    async def transfer_both_ways(self):
        pair = self.random.sample(self.cards, 2)
        await asyncio.gather(
            *(
                self.post_twice(
                    f"/cards/{source.id}/transfer", amountMinor=500, targetCardId=str(target.id)
                )
                for source, target in [pair, pair[::-1]]
            )
        )

    async def void(self):
        pour = self.random.choice(await self.factory.fetch_all(Pour))
        if await self.post_twice(f"/pours/{pour.id}/void", reason="Foam"):
            self.acknowledged_minor[TransactionType.VOID] += pour.cost_minor

    async def return_card(self):
        card = await self.factory.reload(self.cards[0])
        body = {"expectedRefundMinor": card.balance_minor, "paymentMethod": "cash"}
        if await self.post_twice(f"/cards/{card.id}/return", **body):
            self.acknowledged_minor[TransactionType.REFUND] -= card.balance_minor

    async def swap_keg(self):
        tap, keg = self.random.choice(self.taps), self.random.choice(self.kegs)
        self.is_acknowledged(
            await self.bar.manager_client.patch(f"/taps/{tap.id}", json={"kegId": str(keg.id)})
        )


async def repeat_operation(operation):
    for _ in range(REPETITION_COUNT):
        await operation()


async def test_mixed_operations_at_once_leave_exactly_the_acknowledged_ledger(bar, factory):
    await factory.update(bar.venue, age_check_required=False)
    cards = [
        await factory.create_card(bar.venue, bar.customer, OPENING_BALANCE_MINOR)
        for _ in range(CARD_COUNT)
    ]
    taps = [bar.tap, await factory.create_tap(bar.station, 2)]
    await factory.create_keg(bar.product, taps[1])
    await factory.create_keg(bar.product)
    traffic = Traffic(bar, factory, cards, taps, await factory.fetch_all(Keg))
    traffic.acknowledged_minor[TransactionType.LOAD] = sum(
        card.balance_minor for card in await factory.fetch_all(Card)
    )
    await traffic.pour()

    staff_operations = [traffic.load, traffic.refund, traffic.transfer_both_ways, traffic.void]
    operations = [*[traffic.pour] * 3, *staff_operations, traffic.return_card, traffic.swap_keg]
    await asyncio.gather(*map(repeat_operation, operations))

    assert set(traffic.statuses) <= {200, 409}
    ledger_minor = Counter()
    for transaction in await factory.fetch_all(CardTransaction):
        ledger_minor[transaction.type] += transaction.amount_minor
    assert ledger_minor == traffic.acknowledged_minor
    async with factory.open_session() as db:
        assert await find_discrepancies(db) == []
