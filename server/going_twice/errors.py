"""The errors that the API reports. Each `message` is a sentence that the app can show."""

from collections.abc import Mapping
from typing import Any, ClassVar

from going_twice.schemas import ErrorResponse, ValidationErrorResponse


class ApiError(Exception):
    status_code: int = 500
    code: str = "internal_error"
    message: str = "Something went wrong on our side. Please try again."
    response_model: ClassVar[type[ErrorResponse]] = ErrorResponse

    def __init__(
        self, message: str | None = None, headers: Mapping[str, str] | None = None
    ) -> None:
        self.message = message or self.message
        self.headers = headers
        super().__init__(self.message)

    def create_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)


class InvalidSessionError(ApiError):
    status_code = 401
    code = "invalid_session"
    message = "Your session has ended. Please sign in again."

    def __init__(self) -> None:
        super().__init__(headers={"WWW-Authenticate": "Bearer"})


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "We couldn’t find that."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = "That action isn’t available."


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"
    message = "That is too large to send."


class InvalidRequestError(ApiError):
    status_code = 422
    code = "validation_error"
    message = "Some of the information isn’t valid."
    response_model = ValidationErrorResponse

    def __init__(self, field_errors: dict[str, str]) -> None:
        """`field_errors` maps each camelCase field name to a message."""
        super().__init__(next(iter(field_errors.values())))
        self.field_errors = field_errors

    def create_body(self) -> ValidationErrorResponse:
        return ValidationErrorResponse(
            code=self.code, message=self.message, field_errors=self.field_errors
        )


class FieldValidationError(InvalidRequestError):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__({field_name: message})


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "Going Twice is briefly unavailable. Please try again in a moment."


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that raises `error_classes`."""
    return {
        error_class.status_code: {
            "model": error_class.response_model,
            "description": ", ".join(
                other_class.code
                for other_class in error_classes
                if other_class.status_code == error_class.status_code
            ),
        }
        for error_class in error_classes
    }
