"""Random sequences of operations through the API, compared with `LedgerModel` after each step."""

import asyncio
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, seed, settings, strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from halba.models.card import Card
from halba.models.ledger import CardTransaction
from halba.reports.ledger_check import find_discrepancies
from tests.reports import operations
from tests.reports.ledger_model import CardModel, LedgerModel
from tests.support.bar import create_bar

# The business day that starts on the next morning has 25 hours.
START_TIME = datetime(2027, 10, 29, 18, tzinfo=UTC)
FIRST_DATE = date(2027, 10, 29)
PRICE_MINOR = 253
CARD_COUNT = 3

CARD_INDEXES = strategies.integers(0, CARD_COUNT - 1)
AMOUNTS = strategies.integers(1, 3000)
VOLUMES = strategies.integers(1, 1000)
REFUND_METHODS = strategies.sampled_from(["cash", "bank_card"])
LOAD_METHODS = strategies.sampled_from(["cash", "bank_card", "complimentary"])


class LedgerMachine(RuleBasedStateMachine):
    """Runs in a worker thread, because Hypothesis is synchronous. Each run has its own venue."""

    def __init__(self, factory, clock, event_loop):
        super().__init__()
        self.factory, self.clock, self.event_loop = factory, clock, event_loop
        clock.move_to(START_TIME)
        self.bar = self.wait_for(create_bar(factory, age_check_required=False))
        self.wait_for(factory.update(self.bar.product, price_per_100ml_minor=PRICE_MINOR))
        walk_in_cards = [
            self.wait_for(factory.create_card(self.bar.venue)) for _ in range(CARD_COUNT - 1)
        ]
        self.cards = [self.bar.card, *walk_in_cards]
        self.card_models = [CardModel() for _ in self.cards]
        self.pours = []
        self.model = LedgerModel(PRICE_MINOR, FIRST_DATE)
        self.model.load(self.card_models[0], self.bar.card.balance_minor, "cash")

    def wait_for(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.event_loop).result()

    def check_operation(self, is_allowed, card_index, operation, **body):
        client, card = self.bar.operator_client, self.cards[card_index]
        response = self.wait_for(operations.post_to_card(client, card, operation, **body))
        assert response.is_success if is_allowed else response.is_client_error, response.text

    @initialize(amount_minor=AMOUNTS, method=LOAD_METHODS, metered_ml=VOLUMES)
    def load_and_pour_with_every_card(self, amount_minor, method, metered_ml):
        for index in range(CARD_COUNT):
            self.load_card(index, amount_minor + 1000, method)
            self.pour_volume(index, metered_ml)

    @rule(index=CARD_INDEXES, amount_minor=AMOUNTS, method=LOAD_METHODS)
    def load_card(self, index, amount_minor, method):
        is_allowed = self.model.load(self.card_models[index], amount_minor, method)
        self.check_operation(
            is_allowed, index, "load", amountMinor=amount_minor, paymentMethod=method
        )

    @rule(index=CARD_INDEXES, amount_minor=strategies.integers(-3000, 3000))
    def adjust_card(self, index, amount_minor):
        is_allowed = self.model.adjust(self.card_models[index], amount_minor)
        self.check_operation(is_allowed, index, "adjust", amountMinor=amount_minor, reason="Fix")

    @rule(index=CARD_INDEXES, amount_minor=AMOUNTS, method=REFUND_METHODS)
    def refund_card(self, index, amount_minor, method):
        is_allowed = self.model.refund(self.card_models[index], amount_minor, method)
        self.check_operation(
            is_allowed, index, "refund", amountMinor=amount_minor, paymentMethod=method
        )

    @rule(index=CARD_INDEXES, target_index=CARD_INDEXES, amount_minor=AMOUNTS)
    def transfer_balance(self, index, target_index, amount_minor):
        source, target = self.card_models[index], self.card_models[target_index]
        is_allowed = self.model.transfer(source, target, amount_minor)
        target_id = str(self.cards[target_index].id)
        self.check_operation(
            is_allowed, index, "transfer", targetCardId=target_id, amountMinor=amount_minor
        )

    @rule(index=CARD_INDEXES, method=REFUND_METHODS)
    def return_card(self, index, method):
        refund_minor = self.card_models[index].paid_minor
        is_allowed = self.model.return_card(self.card_models[index], method)
        self.check_operation(
            is_allowed, index, "return", expectedRefundMinor=refund_minor, paymentMethod=method
        )

    @rule(index=CARD_INDEXES, metered_ml=VOLUMES)
    def pour_volume(self, index, metered_ml):
        pour_model = self.model.pour(self.card_models[index], metered_ml)
        authorisation = self.wait_for(self.bar.authorise(self.cards[index]))
        if pour_model is None:
            assert authorisation.json()["code"] == "insufficient_balance"
            return
        self.wait_for(self.bar.report(authorisation, metered_ml)).raise_for_status()
        pour = self.wait_for(operations.get_latest_pour(self.factory, self.bar))
        self.pours.append((pour, pour_model))

    @rule(pour_index=strategies.integers(0, 100))
    def void_pour(self, pour_index):
        pour, pour_model = self.pours[pour_index % len(self.pours)]
        response = self.wait_for(operations.post_void(self.bar, pour))
        is_allowed = self.model.void(pour_model)
        assert response.is_success if is_allowed else response.is_client_error, response.text

    @rule(minute_count=strategies.sampled_from([1, 31, 300, 540, 1440]))
    def advance_clock(self, minute_count):
        self.clock.shift(timedelta(minutes=minute_count))
        wall_time = datetime.now(ZoneInfo(self.bar.venue.timezone))
        self.model.business_date = (wall_time - timedelta(hours=5)).date()

    @invariant()
    def check_reports(self):
        today = self.model.business_date
        yesterday = today - timedelta(days=1)
        ledger = self.wait_for(
            self.factory.fetch_all(CardTransaction, CardTransaction.venue_id == self.bar.venue.id)
        )
        for period in [(today, today), (yesterday, yesterday), (FIRST_DATE, today)]:
            summary = self.wait_for(operations.get_summary(self.bar, *period))
            assert_equation_holds(summary)
            assert_liabilities_match_ledger(summary, ledger, *period)
            assert_figures_match_model(summary, self.model.sum_totals(*period))

    @invariant()
    def check_balances(self):
        cards = self.wait_for(self.factory.fetch_all(Card, Card.venue_id == self.bar.venue.id))
        assert {card.id: (card.balance_minor, card.complimentary_minor) for card in cards} == {
            card.id: (card_model.balance_minor, card_model.complimentary_minor)
            for card, card_model in zip(self.cards, self.card_models, strict=True)
        }

    @invariant()
    def check_ledger(self):
        assert self.wait_for(fetch_discrepancies(self.factory)) == []


async def fetch_discrepancies(factory):
    async with factory.open_session() as db:
        return await find_discrepancies(db)


def assert_equation_holds(summary):
    change_minor = (
        summary["loadsMinor"]
        - summary["revenueMinor"]
        - summary["refundsMinor"]
        + summary["adjustmentsMinor"]
    )
    assert summary["openingLiabilityMinor"] + change_minor == summary["closingLiabilityMinor"]


def assert_liabilities_match_ledger(summary, ledger, first_date, last_date):
    opening_minor = sum(row.amount_minor for row in ledger if row.business_date < first_date)
    closing_minor = sum(row.amount_minor for row in ledger if row.business_date <= last_date)
    assert summary["openingLiabilityMinor"] == opening_minor
    assert summary["closingLiabilityMinor"] == closing_minor


def assert_figures_match_model(summary, totals):
    for name in ["loadsMinor", "revenueMinor", "refundsMinor", "adjustmentsMinor", "volumeMl"]:
        assert summary[name] == totals[name], name
    for row in summary["byPaymentMethod"]:
        assert row["netMinor"] == totals[row["paymentMethod"]]
    for breakdown in ["byProduct", "byDay"]:
        assert sum(row["revenueMinor"] for row in summary[breakdown]) == totals["revenueMinor"]
    for name in ["loadsMinor", "refundsMinor", "adjustmentsMinor"]:
        assert sum(row[name] for row in summary["byOperator"]) == totals[name]


async def test_report_and_ledger_agree_with_the_model_after_every_operation(factory, clock):
    event_loop = asyncio.get_running_loop()

    @seed(20271030)
    def create_machine():
        return LedgerMachine(factory, clock, event_loop)

    await asyncio.to_thread(
        run_state_machine_as_test,
        create_machine,
        settings=settings(
            max_examples=12,
            stateful_step_count=30,
            deadline=None,
            database=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
