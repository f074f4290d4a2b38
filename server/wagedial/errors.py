"""The error contract shared by the HTTP API and the socket."""

from enum import StrEnum
from typing import Any, ClassVar

from wagedial.schemas import ResponseModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    BURST_LIMIT = "burst_limit"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"

    UNAUTHORIZED = "unauthorized"
    SESSION_EXPIRED = "session_expired"
    IDENTITY_REFUSED = "identity_refused"
    IDENTITY_PROVIDER_UNAVAILABLE = "identity_provider_unavailable"

    DECISION_HAS_KIT = "decision_has_kit"
    DUPLICATE_PURCHASE = "duplicate_purchase"
    PURCHASE_CLAIMED = "purchase_claimed"
    PURCHASE_PENDING = "purchase_pending"
    PURCHASE_REFUSED = "purchase_refused"
    STORE_UNAVAILABLE = "store_unavailable"

    SUSPENDED = "suspended"
    NO_MATCH = "no_match"
    MATCH_NOT_ACTIVE = "match_not_active"
    MATCH_NOT_FOUND = "match_not_found"

    DAILY_LIMIT = "limit"
    UNKNOWN_TEMPLATE = "unknown_template"
    QUESTION_REPEATED = "question_repeated"
    NO_QUESTION_TO_ANSWER = "no_question_to_answer"

    KIT_NOT_FOUND = "kit_not_found"
    NOT_ROOM_BUYER = "not_room_buyer"
    ROOM_ALREADY_OPEN = "room_already_open"
    ROOM_ALREADY_USED = "room_already_used"
    ROOM_NOT_FOUND = "room_not_found"
    ROOM_NOT_OPEN = "room_not_open"


class ErrorResponse(ResponseModel):
    """The app maps errorCode to its own text; message is for developers."""

    error_code: ErrorCode
    message: str


class DomainError(Exception):
    """An expected refusal or failure. message is sent to the caller, so it contains no ID."""

    status_code: ClassVar[int]
    error_code: ClassVar[ErrorCode]
    message: str


class InvalidRequestError(DomainError):
    status_code = 422
    error_code = ErrorCode.INVALID_REQUEST

    def __init__(self, message: str) -> None:
        self.message = message


class BurstLimitError(DomainError):
    status_code = 429
    error_code = ErrorCode.BURST_LIMIT
    message = "the request rate exceeds the burst limit"


class DatabaseUnavailableError(DomainError):
    status_code = 503
    error_code = ErrorCode.DATABASE_UNAVAILABLE
    message = "the database is unavailable"


class InternalError(DomainError):
    status_code = 500
    error_code = ErrorCode.INTERNAL_ERROR
    message = "the server raised an unexpected exception"


COMMON_ERROR_CLASSES: tuple[type[DomainError], ...] = (
    InvalidRequestError,
    BurstLimitError,
    DatabaseUnavailableError,
)


def document_errors(*error_classes: type[DomainError]) -> dict[int | str, dict[str, Any]]:
    """Return a route's OpenAPI responses: error_classes and the errors of every route."""
    codes_by_status: dict[int, list[str]] = {}
    for error_class in error_classes + COMMON_ERROR_CLASSES:
        codes_by_status.setdefault(error_class.status_code, []).append(error_class.error_code)
    return {
        status_code: {"model": ErrorResponse, "description": f"errorCode: {', '.join(codes)}"}
        for status_code, codes in sorted(codes_by_status.items())
    }
