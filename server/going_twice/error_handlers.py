"""Converts every exception to the API's error format."""

import logging
from collections.abc import Callable
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException

from going_twice.database import TRANSIENT_DATABASE_ERRORS
from going_twice.errors import (
    ApiError,
    FieldValidationError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
)
from going_twice.middleware import create_common_headers

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> Response:
    body = error.create_body().model_dump(by_alias=True)
    return JSONResponse(body, error.status_code, error.headers)


def get_field_name(details: ErrorDetails) -> str:
    match details["loc"]:
        case (_, str(field_name), *_):
            return field_name
        case _:
            return "body"


def get_field_message(details: ErrorDetails) -> str:
    match details["type"]:
        case "value_error":
            return details["msg"].removeprefix("Value error, ")
        case "missing":
            return "This field is required."
        case _:
            return f"{details['msg']}."


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return create_error_response(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    field_errors: dict[str, str] = {}
    for details in error.errors():
        field_errors.setdefault(get_field_name(details), get_field_message(details))
    return create_error_response(InvalidRequestError(field_errors))


async def handle_http_exception(request: Request, exception: HTTPException) -> Response:
    """Handle the exceptions that the router and the body parser raise."""
    match exception.status_code:
        case 400:
            return create_error_response(FieldValidationError("body", "The request is unreadable."))
        case 404:
            return create_error_response(NotFoundError())
        case 405:
            return create_error_response(MethodNotAllowedError(headers=exception.headers))
        case 413:
            return create_error_response(RequestTooLargeError())
        case _:
            raise exception


async def handle_database_error(request: Request, error: Exception) -> Response:
    logger.error("Database unavailable during %s %s: %s", request.method, request.url.path, error)
    return create_error_response(ServiceUnavailableError())


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    # Starlette calls this handler outside all middleware, then re-raises `error` for logging.
    headers = create_common_headers(request.app.state.services.clock)
    return create_error_response(ApiError(headers=headers))


EXCEPTION_HANDLERS: dict[int | type[Exception], Callable[..., Any]] = {
    ApiError: handle_api_error,
    RequestValidationError: handle_validation_error,
    HTTPException: handle_http_exception,
    **dict.fromkeys(TRANSIENT_DATABASE_ERRORS, handle_database_error),
    Exception: handle_unexpected_error,
}
