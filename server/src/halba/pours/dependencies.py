"""The connection and key of a station's request."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.exceptions import RequestValidationError
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from halba.core.errors import DomainError, ErrorCode
from halba.core.hashing import hash_secret
from halba.pours.station_access import INVALID_KEY, StationCall, authenticate_station

_station_key_scheme = HTTPBearer(scheme_name="StationKey", auto_error=False)


async def _open_station_call(
    request: Request,
    header: Annotated[HTTPAuthorizationCredentials | None, Depends(_station_key_scheme)],
) -> AsyncIterator[StationCall]:
    """Check the key separately only after a refusal, which saves a statement on every pour."""
    if header is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, INVALID_KEY)
    async with request.app.state.engine.connect() as connection:
        call = StationCall(connection, hash_secret(header.credentials))
        try:
            yield call
        except (DomainError, RequestValidationError):
            await connection.rollback()
            await authenticate_station(call)
            await connection.commit()
            raise
        await connection.commit()


CurrentStationCall = Annotated[StationCall, Depends(_open_station_call, scope="function")]
