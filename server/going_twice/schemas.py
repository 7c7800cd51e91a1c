"""Base classes of the API's request and response bodies."""

import re

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

# JSON can encode NUL and lone surrogates, but PostgreSQL cannot store them.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")

    @field_validator("*", mode="before")
    @classmethod
    def reject_unstorable_characters(cls, value: object) -> object:
        if isinstance(value, str) and UNSTORABLE_CHARACTER_PATTERN.search(value):
            raise ValueError("This contains a character that can’t be saved.")
        return value


class ResponseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class ErrorResponse(ResponseModel):
    code: str
    message: str


class ValidationErrorResponse(ErrorResponse):
    field_errors: dict[str, str]
