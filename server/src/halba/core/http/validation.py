"""Pydantic's validation errors as field messages for users."""

from collections.abc import Mapping, Sequence
from typing import Any

from halba.core.localization import Message

REQUIRED = Message(en="Fill this in.", ro="Completează acest câmp.")
INVALID_VALUE = Message(en="This value isn't valid.", ro="Această valoare nu este validă.")
WHOLE_NUMBER = Message(en="Enter a whole number.", ro="Introdu un număr întreg.")

MESSAGES_BY_ERROR_TYPE = {
    "missing": REQUIRED,
    "int_type": WHOLE_NUMBER,
    "int_parsing": WHOLE_NUMBER,
    "extra_forbidden": Message(en="This field isn't known.", ro="Acest câmp nu este cunoscut."),
    "string_too_short": Message(
        en="Too short. Minimum length: {min_length}.",
        ro="Prea scurt. Lungimea minimă: {min_length}.",
    ),
    "string_too_long": Message(
        en="Too long. Maximum length: {max_length}.",
        ro="Prea lung. Lungimea maximă: {max_length}.",
    ),
    "greater_than": Message(en="Must be more than {gt}.", ro="Trebuie să fie peste {gt}."),
    "greater_than_equal": Message(en="Must be at least {ge}.", ro="Trebuie să fie minimum {ge}."),
    "less_than_equal": Message(en="Must be at most {le}.", ro="Trebuie să fie maximum {le}."),
    "enum": Message(en="Choose one of: {expected}.", ro="Alege una dintre valorile acceptate."),
}
INVALID_EMAIL = Message(en="Enter a valid email address.", ro="Introdu o adresă de e-mail validă.")


def build_field_errors(errors: Sequence[Mapping[str, Any]]) -> dict[str, Message]:
    """Key each error by its top-level field. A union reports several, and the first is kept."""
    field_errors: dict[str, Message] = {}
    for error in errors:
        source, *path = error["loc"]
        field_name = path[0] if path and isinstance(path[0], str) else source
        fallback = INVALID_EMAIL if field_name == "email" else INVALID_VALUE
        template = MESSAGES_BY_ERROR_TYPE.get(error["type"], fallback)
        field_errors.setdefault(field_name, template.format(**error.get("ctx", {})))
    return field_errors
