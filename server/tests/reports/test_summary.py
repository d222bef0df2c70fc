from datetime import timedelta

import pytest

from halba.models.card import ServicePurpose
from halba.reports import ledger_totals
from tests.reports.operations import (
    apply_operation,
    create_service_card,
    get_summary,
    request_summary,
    void_latest_pour,
)
from tests.support.bar import create_bar

FRIDAY = "2027-01-08"
SATURDAY = "2027-01-09"
TERMS = [
    "openingLiabilityMinor",
    "loadsMinor",
    "revenueMinor",
    "refundsMinor",
    "adjustmentsMinor",
    "closingLiabilityMinor",
]


def list_terms(summary):
    return [summary[term] for term in TERMS]


@pytest.fixture
async def busy_bar(bar, clock):
    """Friday has the card's first load of 5,000. Saturday, the current day, has the rest."""
    clock.shift(timedelta(days=1))
    operator, manager, card = bar.operator_client, bar.manager_client, bar.card
    await apply_operation(operator, card, "load", amountMinor=10_000, paymentMethod="cash")
    await apply_operation(manager, card, "load", amountMinor=4000, paymentMethod="bank_card")
    await apply_operation(manager, card, "load", amountMinor=500, paymentMethod="complimentary")
    await bar.pour(300)
    await apply_operation(operator, card, "refund", amountMinor=1500, paymentMethod="cash")
    await apply_operation(manager, card, "adjust", amountMinor=-200, reason="Broken glass")
    return bar


async def test_day_has_each_term_of_the_equation(busy_bar):
    summary = await get_summary(busy_bar, SATURDAY, SATURDAY)

    assert list_terms(summary) == [5000, 14_500, 3600, 1500, -200, 14_200]


async def test_earlier_day_is_unaffected_by_later_transactions(busy_bar):
    assert list_terms(await get_summary(busy_bar, FRIDAY, FRIDAY)) == [0, 5000, 0, 0, 0, 5000]


async def test_range_includes_both_of_its_days(busy_bar):
    summary = await get_summary(busy_bar, FRIDAY, SATURDAY)

    assert list_terms(summary) == [0, 19_500, 3600, 1500, -200, 14_200]


async def test_default_period_is_the_current_business_day(bar, clock):
    clock.shift(timedelta(hours=8))

    summary = await get_summary(bar)

    assert (summary["from"], summary["to"]) == (FRIDAY, FRIDAY)


async def test_till_is_broken_down_by_payment_method(busy_bar):
    summary = await get_summary(busy_bar)

    assert [tuple(totals.values()) for totals in summary["byPaymentMethod"]] == [
        ("cash", 10_000, 1500, 8500),
        ("bank_card", 4000, 0, 4000),
        ("complimentary", 500, 0, 500),
    ]


async def test_till_is_broken_down_by_operator(busy_bar):
    operators = (await get_summary(busy_bar))["byOperator"]

    keys = ["name", "loadsMinor", "refundsMinor", "adjustmentsMinor"]
    assert [[operator[key] for key in keys] for operator in operators] == [
        ["Radu Stan", 10_000, 1500, 0],
        ["Ioana Marin", 4500, 0, -200],
    ]


async def test_each_operator_has_their_own_cash_total(busy_bar):
    operators = (await get_summary(busy_bar))["byOperator"]

    assert [operator["byPaymentMethod"][0]["netMinor"] for operator in operators] == [8500, 0]


async def test_products_are_listed_by_revenue(bar, factory):
    product = await factory.create_product(bar.venue, name="Toamna", price_per_100ml_minor=400)
    await factory.create_keg(product, await factory.create_tap(bar.station, 2))
    await bar.pour(250, tapNumber=2)
    await bar.pour(100)
    await bar.pour(50)

    by_product = (await get_summary(bar))["byProduct"]

    assert [
        (row["product"]["name"], row["pourCount"], row["volumeMl"], row["revenueMinor"])
        for row in by_product
    ] == [("Someș Pils", 2, 150, 1800), ("Toamna", 1, 250, 1000)]


async def test_void_counts_against_its_own_day(bar, factory, clock):
    await bar.pour(300)
    clock.shift(timedelta(days=1))
    await void_latest_pour(factory, bar)

    summary = await get_summary(bar, FRIDAY, SATURDAY)

    assert (summary["revenueMinor"], summary["voidsMinor"]) == (0, 3600)
    assert summary["byDay"] == [
        {"businessDate": FRIDAY, "volumeMl": 300, "revenueMinor": 3600},
        {"businessDate": SATURDAY, "volumeMl": -300, "revenueMinor": -3600},
    ]


async def test_voided_pour_that_cost_0_is_not_sold(bar, factory):
    await factory.update(bar.product, price_per_100ml_minor=1)
    await bar.pour(40)
    await void_latest_pour(factory, bar)

    assert (await get_summary(bar))["volumeMl"] == 0


async def test_service_pour_is_not_sold(bar, factory):
    await bar.pour(200, await create_service_card(factory, bar, ServicePurpose.TASTING))

    assert (await get_summary(bar))["byProduct"] == []


async def test_transfer_changes_no_term(bar, factory):
    target = await factory.create_card(bar.venue)

    await apply_operation(
        bar.operator_client, bar.card, "transfer", targetCardId=str(target.id), amountMinor=700
    )

    assert list_terms(await get_summary(bar)) == [0, 5000, 0, 0, 0, 5000]


async def test_records_of_another_venue_are_left_out(bar, factory):
    await (await create_bar(factory)).pour(300)

    summary = await get_summary(bar)

    assert (list_terms(summary), summary["volumeMl"]) == ([0, 5000, 0, 0, 0, 5000], 0)


async def test_pour_during_the_report_changes_none_of_its_figures(bar, monkeypatch):
    expected_summary = await get_summary(bar)
    get_closing_liability = ledger_totals.get_closing_liability

    async def pour_and_get_closing_liability(db, period):
        await bar.pour(300)
        return await get_closing_liability(db, period)

    monkeypatch.setattr(ledger_totals, "get_closing_liability", pour_and_get_closing_liability)

    assert await get_summary(bar) == expected_summary


async def test_longest_range_has_366_days(bar):
    summary = await get_summary(bar, "2026-01-08", FRIDAY)

    assert len(summary["byDay"]) == 366


@pytest.mark.parametrize(
    ("first_date", "last_date", "field_name"),
    [
        ("2026-01-07", FRIDAY, "to"),
        (SATURDAY, FRIDAY, "to"),
        ("0001-01-01", FRIDAY, "from"),
        (FRIDAY, "9999-12-31", "to"),
        ("2027-02-30", None, "from"),
    ],
)
async def test_invalid_range_is_refused(bar, first_date, last_date, field_name):
    response = await request_summary(bar, first_date, last_date)

    assert list(response.json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize("report_name", ["summary", "transactions.csv"])
async def test_operator_cannot_open_reports(bar, report_name):
    response = await bar.operator_client.get(f"/venues/{bar.venue.id}/reports/{report_name}")

    assert response.status_code == 403
