from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from going_twice.columns import TIMESTAMP


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    created_at: datetime = Field(sa_type=TIMESTAMP)
    timezone: str = "UTC"
    locale: str = "en-US"
    # Incremented by every write to the user's items; the ETag of GET /watchlist derives from it.
    watchlist_version: int = 0


class UserSession(SQLModel, table=True):
    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime = Field(sa_type=TIMESTAMP)
    last_used_at: datetime = Field(sa_type=TIMESTAMP)


class PasswordResetCode(SQLModel, table=True):
    """A user's latest reset code. Requesting another replaces it."""

    __tablename__ = "password_reset_codes"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    code_hash: str
    expires_at: datetime = Field(sa_type=TIMESTAMP)
    failed_attempt_count: int


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    # A digest of the limit's name and its subject.
    key: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime = Field(sa_type=TIMESTAMP)
