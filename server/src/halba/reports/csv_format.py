"""The text of the transactions export, for a spreadsheet's English or Romanian settings."""

import csv
import io
import re
from collections.abc import Iterable, Sequence

from halba.core.localization import Language, Message
from halba.models.ledger import PaymentMethod, TransactionType

# Without it, Excel reads the file in the system's code page and garbles diacritics.
BYTE_ORDER_MARK = "\ufeff"
# Excel takes both from the system's regional settings. Its `sep=` line would set only the
# delimiter, and makes it ignore the byte order mark.
DELIMITERS = {Language.ENGLISH: ",", Language.ROMANIAN: ";"}
DECIMAL_MARKS = {Language.ENGLISH: ".", Language.ROMANIAN: ","}

# A cell also starts after the other language's delimiter if the file meets the wrong settings.
FORMULA_START = re.compile(r"""(?:^|(?<=[,;]))(?="*[=+\-@])""")
NUMBER_OR_DATE = re.compile(r"[\d(.][\d\s.,:/%()eE+-]*")

HEADERS = [
    Message(en="Business day", ro="Zi de lucru"),
    Message(en="Time", ro="Data și ora"),
    Message(en="Type", ro="Tip"),
    Message(en="Amount", ro="Sumă"),
    Message(en="Of which on the house", ro="Din care din partea casei"),
    Message(en="Currency", ro="Monedă"),
    Message(en="Payment method", ro="Metodă de plată"),
    Message(en="Card", ro="Card"),
    Message(en="Product", ro="Produs"),
    Message(en="Volume (ml)", ro="Volum (ml)"),
    Message(en="Operator", ro="Operator"),
    Message(en="Reason", ro="Motiv"),
    Message(en="Transaction ID", ro="ID tranzacție"),
]
TYPE_LABELS = {
    TransactionType.LOAD: Message(en="Load", ro="Alimentare"),
    TransactionType.POUR: Message(en="Pour", ro="Turnare"),
    TransactionType.ADJUST: Message(en="Adjustment", ro="Ajustare"),
    TransactionType.REFUND: Message(en="Refund", ro="Rambursare"),
    TransactionType.TRANSFER: Message(en="Transfer", ro="Transfer"),
    TransactionType.VOID: Message(en="Void", ro="Anulare"),
}
PAYMENT_METHOD_LABELS = {
    PaymentMethod.CASH: Message(en="Cash", ro="Numerar"),
    PaymentMethod.BANK_CARD: Message(en="Bank card", ro="Card bancar"),
    PaymentMethod.COMPLIMENTARY: Message(en="On the house", ro="Din partea casei"),
}


def format_header(language: Language) -> str:
    labels = [header.translate(language) for header in HEADERS]
    return BYTE_ORDER_MARK + format_rows([labels], language)


def format_rows(rows: Iterable[Sequence[object]], language: Language) -> str:
    buffer = io.StringIO()
    csv.writer(buffer, delimiter=DELIMITERS[language]).writerows(rows)
    return buffer.getvalue()


def format_amount(amount_minor: int, language: Language) -> str:
    units, hundredths = divmod(abs(amount_minor), 100)
    return f"{'-' if amount_minor < 0 else ''}{units}{DECIMAL_MARKS[language]}{hundredths:02}"


def format_card_number(number_last4: str) -> str:
    """The mask keeps the cell text, so leading zeros survive."""
    return f"•••• {number_last4}"


def format_user_text(text: str | None) -> str:
    """Put an apostrophe before whatever a spreadsheet would evaluate or convert."""
    if text is None:
        return ""
    escaped_text = FORMULA_START.sub("'", text)
    return f"'{text}" if NUMBER_OR_DATE.fullmatch(escaped_text) else escaped_text
