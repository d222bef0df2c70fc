"""Identifying a station by its key, and recording that it was seen."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import DateTime, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Message
from halba.models.station import Station

# `last_seen_at` is written at most this often, so a station's taps do not contend for its row.
LAST_SEEN_RESOLUTION = timedelta(seconds=5)

INVALID_KEY = Message(en="This station's key isn't valid.", ro="Cheia stației nu este validă.")
STATION_RETIRED = Message(en="This station is out of service", ro="Stația este scoasă din uz")

NOW = bindparam("now", type_=DateTime(timezone=True))
IS_CALLING_STATION = Station.api_key_hash == bindparam("key_hash")

_SELECT_STATION = select(Station.id, Station.last_seen_at).where(IS_CALLING_STATION)
# SKIP LOCKED: a pour never waits for this row, so the row has no position in the lock order.
_MARK_SEEN = (
    update(Station)
    .where(
        Station.id.in_(
            select(Station.id)
            .where(IS_CALLING_STATION)
            .with_for_update(key_share=True, skip_locked=True)
        )
    )
    .values(last_seen_at=NOW)
)


@dataclass(frozen=True, repr=False)
class StationCall:
    """A request whose key is still unchecked. Its first statement joins on `IS_CALLING_STATION`."""

    connection: AsyncConnection
    key_hash: bytes


@dataclass(frozen=True, repr=False)
class StationCaller:
    engine: AsyncEngine
    key_hash: bytes

    @asynccontextmanager
    async def open_call(self) -> AsyncIterator[StationCall]:
        """Commit unless the block raises. The block may end a transaction itself."""
        async with self.engine.connect() as connection:
            yield StationCall(connection, self.key_hash)
            await connection.commit()


async def authenticate_station(call: StationCall) -> UUID:
    """Return the station's id and mark it as seen, or raise `unauthenticated`."""
    result = await call.connection.execute(_SELECT_STATION, {"key_hash": call.key_hash})
    row = result.one_or_none()
    if row is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, INVALID_KEY)
    station_id, last_seen_at = row
    await mark_seen(call, last_seen_at, get_current_time())
    return station_id


async def mark_seen(call: StationCall, last_seen_at: datetime | None, now: datetime) -> None:
    if last_seen_at is None or now - last_seen_at >= LAST_SEEN_RESOLUTION:
        await call.connection.execute(_MARK_SEEN, {"key_hash": call.key_hash, "now": now})


def check_not_retired(retired_at: datetime | None) -> None:
    if retired_at is not None:
        raise DomainError(ErrorCode.FORBIDDEN, STATION_RETIRED)
