from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, field_validator

from going_twice.feedback.models import FeedbackCategory
from going_twice.schemas import RequestModel, ResponseModel

MIN_MESSAGE_LENGTH = 10
MAX_MESSAGE_LENGTH = 2000


class FeedbackRequest(RequestModel):
    category: FeedbackCategory
    message: str = Field(
        json_schema_extra={"minLength": MIN_MESSAGE_LENGTH, "maxLength": MAX_MESSAGE_LENGTH}
    )
    app_version: str = Field(min_length=1, max_length=64)
    screenshot: UploadFile | None = None

    @field_validator("message")
    @classmethod
    def normalize_message(cls, message: str) -> str:
        # Form encoding turns a line break into CRLF, which the app counts as one character.
        normalized_message = message.replace("\r\n", "\n").strip()
        if len(normalized_message) < MIN_MESSAGE_LENGTH:
            raise ValueError(f"Write at least {MIN_MESSAGE_LENGTH} characters.")
        if len(normalized_message) > MAX_MESSAGE_LENGTH:
            raise ValueError(f"Write at most {MAX_MESSAGE_LENGTH:,} characters.")
        return normalized_message


class FeedbackResponse(ResponseModel):
    id: UUID
