"""The key of a station request. Generator dependencies are avoided here for their CPU cost."""

from collections.abc import Callable, Coroutine
from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from halba.core.errors import DomainError, ErrorCode
from halba.core.hashing import hash_secret
from halba.pours.station_access import INVALID_KEY, StationCaller, authenticate_station

_station_key_scheme = HTTPBearer(scheme_name="StationKey", auto_error=False)


async def _get_station_caller(
    request: Request,
    header: Annotated[HTTPAuthorizationCredentials | None, Depends(_station_key_scheme)],
) -> StationCaller:
    if header is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, INVALID_KEY)
    return StationCaller(request.app.state.engine, hash_secret(header.credentials))


CurrentStationCaller = Annotated[StationCaller, Depends(_get_station_caller)]


class StationRoute(APIRoute):
    """After a refusal, marks the station as seen, or answers 401 instead if its key is unknown.

    An accepted request has done both in its own statements, which saves a round trip.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_station_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (DomainError, RequestValidationError):
                caller = await _get_station_caller(request, await _station_key_scheme(request))
                async with caller.open_call() as call:
                    await authenticate_station(call)
                raise

        return handle_station_request
