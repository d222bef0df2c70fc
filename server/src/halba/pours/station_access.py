"""Identifying a station by its key, and recording that it was seen."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar, TypeVarTuple
from uuid import UUID

from sqlalchemy import Connection, DateTime, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.util import greenlet_spawn

from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Message
from halba.models.station import Station

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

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

    connection: Connection
    key_hash: bytes


@dataclass(frozen=True, repr=False)
class StationCaller:
    engine: AsyncEngine
    key_hash: bytes

    async def run(
        self, operation: Callable[[StationCall, *Arguments], Result], *arguments: *Arguments
    ) -> Result:
        """Commit unless `operation` raises. It may end a transaction itself.

        `operation` uses SQLAlchemy's synchronous interface, and still yields to the event loop
        at each round trip. The asynchronous one would start a greenlet for each statement.
        """

        def run_in_transaction() -> Result:
            with self.engine.sync_engine.connect() as connection:
                result = operation(StationCall(connection, self.key_hash), *arguments)
                connection.commit()
                return result

        return await greenlet_spawn(run_in_transaction)


def authenticate_station(call: StationCall) -> UUID:
    """Return the station's id and mark it as seen, or raise `unauthenticated`."""
    result = call.connection.execute(_SELECT_STATION, {"key_hash": call.key_hash})
    row = result.one_or_none()
    if row is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, INVALID_KEY)
    station_id, last_seen_at = row
    mark_seen(call, last_seen_at, get_current_time())
    return station_id


def mark_seen(call: StationCall, last_seen_at: datetime | None, now: datetime) -> None:
    if last_seen_at is None or now - last_seen_at >= LAST_SEEN_RESOLUTION:
        call.connection.execute(_MARK_SEEN, {"key_hash": call.key_hash, "now": now})


def check_not_retired(retired_at: datetime | None) -> None:
    if retired_at is not None:
        raise DomainError(ErrorCode.FORBIDDEN, STATION_RETIRED)
