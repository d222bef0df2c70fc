"""The key of a station request. It is one plain dependency, because each costs CPU time."""

from collections.abc import Callable, Coroutine
from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.openapi.models import HTTPBearer
from fastapi.routing import APIRoute
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param

from halba.core.errors import DomainError, ErrorCode
from halba.core.hashing import hash_secret
from halba.pours.station_access import INVALID_KEY, StationCaller, authenticate_station


class StationKeyScheme(SecurityBase):
    scheme_name = "StationKey"
    model = HTTPBearer()

    async def __call__(self, request: Request) -> StationCaller:
        scheme, key = get_authorization_scheme_param(request.headers.get("authorization"))
        if scheme.lower() != "bearer":
            raise DomainError(ErrorCode.UNAUTHENTICATED, INVALID_KEY)
        return StationCaller(request.app.state.engine, hash_secret(key))


_get_station_caller = StationKeyScheme()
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
                caller = await _get_station_caller(request)
                await caller.run(authenticate_station)
                raise

        return handle_station_request
