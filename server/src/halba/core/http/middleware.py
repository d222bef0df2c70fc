"""The outermost layer of a request: its id, its log line and its last-resort error response."""

import secrets
import time

import structlog
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from halba.core.errors import DomainError, ErrorCode
from halba.core.http.errors import build_error_response, classify_unexpected_error
from halba.core.logging import log_exception

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs the route's template and never the URL, whose query can hold a position or a code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [
                    *message["headers"],
                    (b"x-request-id", request_id.encode()),
                    (b"cache-control", b"no-store"),
                    (b"x-content-type-options", b"nosniff"),
                ]
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            log_exception("request_failed", error)
            if status is None:
                await _send_error(
                    classify_unexpected_error(error), scope, receive, send_with_headers
                )
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
        return None


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit with the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_unless_replaced(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413 and _is_plain_text(message):
                is_replaced = True
                await _send_error(ErrorCode.PAYLOAD_TOO_LARGE, scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_unless_replaced)


def _is_plain_text(response_start: Message) -> bool:
    return Headers(raw=response_start["headers"])["content-type"].startswith("text/plain")


async def _send_error(code: ErrorCode, scope: Scope, receive: Receive, send: Send) -> None:
    response = build_error_response(DomainError(code), Headers(scope=scope))
    await response(scope, receive, send)
