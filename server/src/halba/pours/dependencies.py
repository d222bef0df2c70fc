"""The key and the body of a station request."""

from collections.abc import Callable, Coroutine
from typing import Annotated, get_type_hints

from fastapi import Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from pydantic import BaseModel, ValidationError
from starlette.requests import ClientDisconnect

from halba.core.errors import DomainError, ErrorCode
from halba.core.hashing import hash_secret
from halba.pours.station_access import INVALID_KEY, StationCaller, authenticate_station

_station_key_scheme = HTTPBearer(scheme_name="StationKey", auto_error=False)

# `StationRoute` supplies the value. The dependency names the key in the OpenAPI file.
CurrentStationCaller = Annotated[StationCaller, Depends(_station_key_scheme)]


class StationRoute(APIRoute):
    """Calls an endpoint `(caller)` or `(caller, body)`, and solves no other dependency.

    FastAPI's general handler would take a tenth of a pour's CPU time.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        body_model = get_type_hints(self.endpoint).get("body")

        async def handle_station_request(request: Request) -> Response:
            caller = await _get_station_caller(request)
            try:
                arguments = [await _parse_body(request, body_model)] if body_model else []
                result: BaseModel = await self.endpoint(caller, *arguments)
            except (DomainError, RequestValidationError):
                # Marks the station as seen, or answers 401 instead if its key is unknown. An
                # accepted request does both in its own statements, which saves a round trip.
                await caller.run(authenticate_station)
                raise
            return Response(result.model_dump_json(by_alias=True), media_type="application/json")

        return handle_station_request


async def _get_station_caller(request: Request) -> StationCaller:
    header = await _station_key_scheme(request)
    if header is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, INVALID_KEY)
    return StationCaller(request.app.state.engine, hash_secret(header.credentials))


async def _parse_body(request: Request, body_model: type[BaseModel]) -> BaseModel:
    try:
        return body_model.model_validate(await request.json())
    except ValidationError as error:
        errors = [{**detail, "loc": ("body", *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(errors) from error
    except (ValueError, RecursionError, ClientDisconnect) as error:
        raise RequestValidationError([{"type": "json_invalid", "loc": ("body",)}]) from error
