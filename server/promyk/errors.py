"""The error format of the API, the exceptions that services raise, and their handlers."""

from collections.abc import Mapping
from enum import StrEnum, auto
from typing import ClassVar

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

MAX_REPORTED_FIELD_COUNT = 50

logger = structlog.get_logger()


class ErrorCode(StrEnum):
    """A stable identifier that the app translates."""

    VALIDATION_FAILED = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    CONFLICT = auto()
    DELETED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    INVALID_CREDENTIALS = auto()
    ACCOUNT_DISABLED = auto()
    EMAIL_TAKEN = auto()
    INVALID_INVITE = auto()
    INVALID_LINK = auto()
    WRONG_PASSWORD = auto()
    LAST_STAFF_ACCOUNT = auto()

    DUPLICATE_PRODUCT = auto()

    QUOTE_LOCKED = auto()

    UNSUPPORTED_MEDIA_TYPE = auto()
    VIDEO_TOO_LONG = auto()
    UNKNOWN_FILE = auto()
    TOO_MANY_FILES = auto()
    TOO_MANY_MESSAGES = auto()
    STALE_STATUS = auto()
    INVALID_TRANSITION = auto()
    REOPEN_PERIOD_ENDED = auto()
    TICKET_CLOSED = auto()

    DUPLICATE_REFERRAL = auto()
    OWN_PHONE_NUMBER = auto()
    INVALID_REFERRAL_CODE = auto()
    INSUFFICIENT_POINTS = auto()
    OUT_OF_STOCK = auto()
    COST_CHANGED = auto()
    ALREADY_SETTLED = auto()


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str = Field(description="Technical English, not for display.")
    fields: dict[str, str] | None = Field(
        default=None, description="A message for each invalid field, by dotted path."
    )


class ApiError(Exception):
    """Rolls back the transaction of the request and becomes an ErrorResponse."""

    status_code: ClassVar[int]
    default_code: ClassVar[ErrorCode]

    def __init__(
        self,
        message: str,
        *,
        code: ErrorCode | None = None,
        fields: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code or self.default_code, message=message, fields=fields)
        self.headers: Mapping[str, str] = {}

    def build_response(self) -> JSONResponse:
        return JSONResponse(self.body.model_dump(exclude_none=True), self.status_code, self.headers)


class UnauthenticatedError(ApiError):
    status_code = 401
    default_code = ErrorCode.UNAUTHENTICATED

    def __init__(self, message: str, *, code: ErrorCode | None = None) -> None:
        super().__init__(message, code=code)
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = 403
    default_code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status_code = 404
    default_code = ErrorCode.NOT_FOUND


class ConflictError(ApiError):
    status_code = 409
    default_code = ErrorCode.CONFLICT


class GoneError(ApiError):
    status_code = 410
    default_code = ErrorCode.DELETED


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = ErrorCode.PAYLOAD_TOO_LARGE


class UnsupportedMediaTypeError(ApiError):
    status_code = 415
    default_code = ErrorCode.UNSUPPORTED_MEDIA_TYPE


class InvalidInputError(ApiError):
    status_code = 422
    default_code = ErrorCode.VALIDATION_FAILED


class RateLimitedError(ApiError):
    status_code = 429
    default_code = ErrorCode.RATE_LIMITED

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InternalError(ApiError):
    status_code = 500
    default_code = ErrorCode.INTERNAL_ERROR


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = ErrorCode.SERVICE_UNAVAILABLE


FRAMEWORK_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return error.build_response()


async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.VALIDATION_FAILED)
    return JSONResponse({"code": code, "message": error.detail}, error.status_code, error.headers)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Report paths and reasons, never the input, which can be a password or unencodable."""
    fields = {}
    for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]:
        source, *path = detail["loc"]
        field_name = ".".join(str(part) for part in path) or source
        is_unknown_tag = detail["type"] == "union_tag_invalid"
        fields[field_name] = "Unknown discriminator value" if is_unknown_tag else detail["msg"]

    return InvalidInputError("Request validation failed", fields=fields).build_response()


async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", exc_info=error)
    return ServiceUnavailableError("The database is unavailable").build_response()


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return InternalError("Unexpected server error").build_response()


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_framework_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(OperationalError)(handle_database_outage)
    app.exception_handler(PoolTimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
