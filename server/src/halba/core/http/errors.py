"""Exceptions as error responses."""

import asyncpg
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import JSONResponse

from halba.core.errors import DomainError, ErrorCode
from halba.core.http.language import get_request_language
from halba.core.http.validation import build_field_errors
from halba.core.messages import DEFAULT_MESSAGES
from halba.core.schemas import Response

# Every other code is a conflict with the current state of a record.
DEFAULT_STATUS = 409
STATUS_BY_CODE = {
    ErrorCode.SIGN_IN_CODE_INVALID: 400,
    ErrorCode.SOCIAL_SIGN_IN_FAILED: 400,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.CARD_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}
CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}
UNAVAILABILITY_ERRORS = (
    OSError,
    asyncpg.PostgresConnectionError,
    asyncpg.OperatorInterventionError,
    asyncpg.InsufficientResourcesError,
)


class ErrorResponse(Response, json_schema_serialization_defaults_required=False):
    code: ErrorCode
    message: str
    field_errors: dict[str, str] | None = None


def build_error_response(error: DomainError, headers: Headers) -> JSONResponse:
    language = get_request_language(headers)
    field_errors = {name: text.translate(language) for name, text in error.field_errors.items()}
    body = ErrorResponse(
        code=error.code,
        message=(error.message or DEFAULT_MESSAGES[error.code]).translate(language),
        field_errors=field_errors or None,
    )
    return JSONResponse(
        body.model_dump(by_alias=True, exclude_none=True),
        STATUS_BY_CODE.get(error.code, DEFAULT_STATUS),
    )


async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
    return build_error_response(error, request.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = build_field_errors(error.errors())
    refusal = DomainError(ErrorCode.VALIDATION_FAILED, field_errors=field_errors)
    return build_error_response(refusal, request.headers)


async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
    response = build_error_response(DomainError(code), request.headers)
    response.headers.update(error.headers or {})
    return response


def classify_unexpected_error(error: Exception) -> ErrorCode:
    is_disconnect = isinstance(error, sqlalchemy_errors.DBAPIError) and (
        error.connection_invalidated or isinstance(error.driver_exception, UNAVAILABILITY_ERRORS)
    )
    if is_disconnect or isinstance(error, UNAVAILABILITY_ERRORS):
        return ErrorCode.SERVICE_UNAVAILABLE
    return ErrorCode.INTERNAL_ERROR
