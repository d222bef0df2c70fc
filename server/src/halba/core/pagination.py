"""Keyset paging."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import AwareDatetime, Field, FiniteFloat, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from halba.core.database import force_custom_plans
from halba.core.errors import FieldError
from halba.core.localization import Message
from halba.core.schemas import BoundedDate, Response, Text

Item = TypeVar("Item")
Columns = TypeVarTuple("Columns")
SortKey = ColumnElement[Any] | QueryableAttribute[Any]

INVALID_CURSOR = Message(
    en="This list has changed. Refresh it.", ro="Lista s-a schimbat. Reîncarc-o."
)

EARLIEST_TIME = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(3000, 1, 1, tzinfo=UTC)
CURSOR_ADAPTER = TypeAdapter(list[object])
# A cursor comes from the client, so each value must fit its column before it reaches a query.
CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    bool: TypeAdapter(bool),
    int: TypeAdapter(Annotated[int, Field(ge=-(2**31), lt=2**31)]),
    float: TypeAdapter(FiniteFloat),
    str: TypeAdapter(Text),
    UUID: TypeAdapter(UUID),
    date: TypeAdapter(BoundedDate),
    datetime: TypeAdapter(Annotated[AwareDatetime, Field(ge=EARLIEST_TIME, le=LATEST_TIME)]),
}


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


class Page(Response, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


async def fetch_page(
    db: AsyncSession,
    statement: Select[*Columns],
    page: PageRequest,
    *,
    sort_keys: Sequence[SortKey],
    build_item: Callable[[*Columns], Item],
    descending: bool = True,
) -> Page[Item]:
    """Run `statement` for one page, and pass the columns of each row to `build_item`.

    `sort_keys` must be non-null and unique together, so the last one is normally the id.
    """
    await force_custom_plans(db)
    if page.cursor is not None:
        position = _decode_cursor(page.cursor, sort_keys)
        keys = tuple_(*sort_keys)
        statement = statement.where(keys < position if descending else keys > position)
    result = await db.execute(
        statement.add_columns(*(key.label(None) for key in sort_keys))
        .order_by(*(key.desc() if descending else key.asc() for key in sort_keys))
        .limit(page.limit + 1)
    )
    rows = result.all()
    key_count = len(sort_keys)
    has_next_page = len(rows) > page.limit
    return Page(
        items=[build_item(*row[:-key_count]) for row in rows[: page.limit]],
        next_cursor=_encode_cursor(rows[page.limit - 1][-key_count:]) if has_next_page else None,
    )


def _encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def _decode_cursor(cursor: str, sort_keys: Sequence[SortKey]) -> tuple[object, ...]:
    try:
        values = CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            CURSOR_VALUE_ADAPTERS[key.type.python_type].validate_python(value)
            for key, value in zip(sort_keys, values, strict=True)
        )
    except ValueError as error:
        raise FieldError("cursor", INVALID_CURSOR) from error
