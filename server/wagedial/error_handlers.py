"""Conversion of exceptions to the error contract."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from slowapi.errors import RateLimitExceeded
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from wagedial.database import is_database_outage
from wagedial.errors import (
    BurstLimitError,
    DatabaseUnavailableError,
    DomainError,
    ErrorCode,
    ErrorResponse,
    InternalError,
    InvalidRequestError,
)

logger = logging.getLogger(__name__)


def add_error_handlers(api: FastAPI) -> None:
    api.exception_handler(HTTPException)(_handle_http_exception)
    for error_class in (
        DomainError,
        RequestValidationError,
        RateLimitExceeded,
        SQLAlchemyError,
        OSError,
    ):
        api.exception_handler(error_class)(_handle_error)
    # Starlette raises the exception again after this handler, and uvicorn logs it.
    api.exception_handler(Exception)(lambda _request, _error: _build_response(InternalError()))


def convert_to_domain_error(error: Exception) -> DomainError:
    """Return what the caller is told about error, logging outages and unexpected exceptions."""
    if isinstance(error, DomainError):
        return error
    if isinstance(error, RequestValidationError):
        return InvalidRequestError(_describe_validation_error(error))
    if isinstance(error, RateLimitExceeded):
        return BurstLimitError()
    if is_database_outage(error):
        logger.warning("The database is unavailable: %r", error)
        return DatabaseUnavailableError()
    logger.error("Unexpected exception", exc_info=error)
    return InternalError()


def _describe_validation_error(error: RequestValidationError) -> str:
    """Name each invalid field and its cause, but not its value, which can be a token."""
    return "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
    )


def _build_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(error_code=error.error_code, message=error.message)
    return JSONResponse(body.model_dump(), error.status_code)


async def _handle_error(_request: Request, error: Exception) -> JSONResponse:
    return _build_response(convert_to_domain_error(error))


async def _handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    """Handle the framework's own refusals: an unknown path or method, or an undecodable body."""
    body = ErrorResponse(error_code=ErrorCode.INVALID_REQUEST, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)
