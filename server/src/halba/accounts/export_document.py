"""Writes an account's export as JSON, holding one batch of records in memory at a time."""

from typing import IO

from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from halba.accounts.export_sections import Statement, select_sections
from halba.accounts.service import get_profile
from halba.core.clock import get_current_time
from halba.core.schemas import convert_to_camel_case
from halba.models.user import User

# Serialising a batch blocks the event loop, and with it the station routes.
BATCH_SIZE = 500


async def write_export(db: AsyncSession, user: User, file: IO[bytes]) -> None:
    """Write the document that `AccountExport` describes."""
    header = {"exportedAt": get_current_time(), "profile": await get_profile(db, user)}
    file.write(to_json(header, by_alias=True).removesuffix(b"}"))
    for name, statement in select_sections(user).items():
        file.write(b"," + to_json(convert_to_camel_case(name)) + b":[")
        await _write_records(db, statement, file)
        file.write(b"]")
    file.write(b"}")


async def _write_records(db: AsyncSession, statement: Statement, file: IO[bytes]) -> None:
    result = await db.stream(statement.execution_options(yield_per=BATCH_SIZE))
    field_names = list(map(convert_to_camel_case, result.keys()))
    separator = b""
    async for rows in result.partitions():
        records = [dict(zip(field_names, row, strict=True)) for row in rows]
        file.write(separator + to_json(records).removeprefix(b"[").removesuffix(b"]"))
        separator = b","
