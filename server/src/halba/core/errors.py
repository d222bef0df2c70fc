"""The error codes of the API, and the exception that carries one."""

from collections.abc import Mapping
from enum import StrEnum, auto

from halba.core.localization import Message


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    RATE_LIMITED = auto()
    PAYLOAD_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    IDEMPOTENCY_CONFLICT = auto()
    INVALID_STATE = auto()
    SIGN_IN_CODE_INVALID = auto()
    SOCIAL_SIGN_IN_FAILED = auto()
    EMAIL_SIGN_IN_REQUIRED = auto()
    TOKEN_EXPIRED = auto()
    TOKEN_USED = auto()
    CARD_NOT_FOUND = auto()
    CARD_BLOCKED = auto()
    CARD_IN_USE = auto()
    CARD_ALREADY_LINKED = auto()
    INSUFFICIENT_BALANCE = auto()
    TAP_DISABLED = auto()
    TAP_HAS_NO_KEG = auto()
    AGE_VERIFICATION_REQUIRED = auto()
    UNDERAGE = auto()
    SESSION_ALREADY_OPEN = auto()
    LAST_MANAGER = auto()
    DRINK_LIMIT_REACHED = auto()


class DomainError(Exception):
    """A refused operation. The request's transaction rolls back.

    `message` replaces the default text of `code`. `field_errors` is keyed by JSON field name.
    """

    def __init__(
        self,
        code: ErrorCode,
        message: Message | None = None,
        field_errors: Mapping[str, Message] | None = None,
    ) -> None:
        super().__init__(code.value)
        self.code = code
        self.message = message
        self.field_errors = field_errors or {}


class FieldError(DomainError):
    """A refusal caused by one request field."""

    def __init__(
        self, field_name: str, message: Message, code: ErrorCode = ErrorCode.VALIDATION_FAILED
    ) -> None:
        super().__init__(code, message, {field_name: message})
