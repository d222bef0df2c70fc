import csv
import io
from datetime import date, timedelta

import pytest

from halba.core.localization import Language
from halba.reports import csv_export
from halba.reports.csv_format import format_amount, format_user_text
from halba.reports.period import Period
from tests.reports.operations import apply_operation, void_latest_pour
from tests.support.bar import create_bar


async def export_transactions(bar, language="en", **parameters):
    return await bar.manager_client.get(
        f"/venues/{bar.venue.id}/reports/transactions.csv",
        params=parameters,
        headers={"Accept-Language": language},
    )


def parse_rows(response, delimiter=","):
    text = response.content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text), delimiter=delimiter))


async def test_english_row_describes_the_pour(bar):
    await bar.pour(300)

    row = parse_rows(await export_transactions(bar))[-1]

    assert row == {
        "Business day": "2027-01-08",
        "Time": "2027-01-08 20:00:00",
        "Type": "Pour",
        "Amount": "-36.00",
        "Of which on the house": "0.00",
        "Currency": "RON",
        "Payment method": "",
        "Card": f"•••• {bar.card.number_last4}",
        "Product": "Someș Pils",
        "Volume (ml)": "300",
        "Operator": "",
        "Reason": "",
        "Transaction ID": row["Transaction ID"],
    }


async def test_romanian_file_has_semicolons_and_decimal_commas(bar):
    [row] = parse_rows(await export_transactions(bar, "ro"), delimiter=";")

    assert (row["Tip"], row["Sumă"], row["Metodă de plată"]) == ("Alimentare", "50,00", "Numerar")


async def test_locale_parameter_overrides_the_request_language(bar):
    [row] = parse_rows(await export_transactions(bar, "ro", locale="en"))

    assert row["Amount"] == "50.00"


async def test_file_starts_with_a_byte_order_mark(bar):
    assert (await export_transactions(bar)).content.startswith(b"\xef\xbb\xbfBusiness day,")


async def test_file_is_an_attachment_named_after_the_period(bar):
    response = await export_transactions(bar, **{"from": "2027-01-01", "to": "2027-01-08"})

    assert response.headers["content-disposition"].endswith('"halba-2027-01-01-2027-01-08.csv"')


async def test_card_number_is_not_exported(bar):
    assert bar.card.number[:12] not in (await export_transactions(bar)).text


async def test_void_reverses_the_amount_and_the_volume(bar, factory):
    await bar.pour(300)
    await void_latest_pour(factory, bar)

    row = parse_rows(await export_transactions(bar))[-1]

    assert (row["Amount"], row["Volume (ml)"], row["Operator"]) == ("36.00", "-300", "Ioana Marin")


async def test_every_text_that_users_type_is_neutralised(bar, factory):
    await factory.update(bar.product, name="=1+1")
    await factory.update(bar.manager, display_name="@Ioana")
    await bar.pour(100)
    await apply_operation(bar.manager_client, bar.card, "adjust", amountMinor=5, reason="+1\n+1")

    _, pour, adjustment = parse_rows(await export_transactions(bar))

    assert pour["Product"] == "'=1+1"
    assert (adjustment["Operator"], adjustment["Reason"]) == ("'@Ioana", "'+1 +1")


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        ("-2+3", "'-2+3"),
        ("x;=1+1", "x;'=1+1"),
        ('x,"=1+1', "x,'\"=1+1"),
        ("007", "'007"),
        ("12/3", "'12/3"),
        ("1e5", "'1e5"),
        ("1664 Blanc", "1664 Blanc"),
        ("Spilled, - sorry", "Spilled, - sorry"),
        ("<b>x</b>", "<b>x</b>"),
    ],
)
def test_user_text_stays_text(text, expected_cell):
    assert format_user_text(text) == expected_cell


@pytest.mark.parametrize(
    ("amount_minor", "expected_cell"), [(-5, "-0.05"), (0, "0.00"), (123_456_789, "1234567.89")]
)
def test_amount_has_two_decimals_and_no_grouping(amount_minor, expected_cell):
    assert format_amount(amount_minor, Language.ENGLISH) == expected_cell


async def test_batches_hold_each_row_of_the_period_once(bar, factory, clock, monkeypatch):
    monkeypatch.setattr(csv_export, "BATCH_SIZE", 2)
    for balance_minor in range(100, 900, 100):
        clock.shift(timedelta(hours=8))
        await factory.create_card(bar.venue, balance_minor=balance_minor)
        await create_bar(factory)

    response = await export_transactions(bar, **{"from": "2027-01-09", "to": "2027-01-10"})

    amounts = [row["Amount"] for row in parse_rows(response)]
    assert amounts == ["2.00", "3.00", "4.00", "5.00", "6.00", "7.00"]


async def test_stream_holds_no_connection_between_batches(bar, app):
    period = Period(bar.venue.id, date(2027, 1, 8), date(2027, 1, 8))
    chunks = csv_export.stream_transactions(
        app.state.session_factory, bar.venue, period, Language.ENGLISH
    )

    connection_counts = [app.state.engine.pool.checkedout() async for _chunk in chunks]

    assert connection_counts == [0, 0]
