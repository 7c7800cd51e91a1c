from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from going_twice.columns import TIMESTAMP, create_enum_type


class FeedbackCategory(StrEnum):
    BUG = "bug"
    IDEA = "idea"
    OTHER = "other"


class Feedback(SQLModel, table=True):
    __tablename__ = "feedback"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    category: FeedbackCategory = Field(sa_type=create_enum_type(FeedbackCategory))
    message: str
    app_version: str
    # Relative to the upload directory.
    screenshot_path: str | None = None
    created_at: datetime = Field(sa_type=TIMESTAMP)

    mail_attempt_count: int = 0
    # Null once the feedback has been mailed.
    next_mail_attempt_at: datetime | None = Field(sa_type=TIMESTAMP, index=True)
