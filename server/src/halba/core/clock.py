"""The server's only time source. Queries take the time as a parameter and never call `now()`."""

from datetime import UTC, datetime

from sqlalchemy import ColumnElement

# A time, or the bind parameter that stands for it in a statement that is built once.
TimeExpression = datetime | ColumnElement[datetime]


def get_current_time() -> datetime:
    return datetime.now(UTC)
