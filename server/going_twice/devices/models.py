from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from going_twice.columns import JSON_OBJECT, TIMESTAMP, create_enum_type


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushEnvironment(StrEnum):
    SANDBOX = "sandbox"
    PRODUCTION = "production"


class ActivityState(StrEnum):
    RUNNING = "running"
    DISMISSED = "dismissed"
    INACTIVE = "inactive"


class Device(SQLModel, table=True):
    """The phone of one session. Ending the session deletes its tokens."""

    __tablename__ = "devices"

    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    platform: DevicePlatform = Field(sa_type=create_enum_type(DevicePlatform))
    push_token: str | None = Field(default=None, unique=True)
    push_environment: PushEnvironment = Field(
        default=PushEnvironment.PRODUCTION, sa_type=create_enum_type(PushEnvironment)
    )
    live_activity_start_token: str | None = Field(default=None, unique=True)
    registered_at: datetime = Field(sa_type=TIMESTAMP)
    # When a worker next compares the phone's live activities with the selection; also its lease.
    # Null before the first check.
    next_activity_check_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)


class LiveActivity(SQLModel, table=True):
    """What the server knows about one item's live activity on one phone."""

    __tablename__ = "live_activities"

    session_id: UUID = Field(foreign_key="devices.session_id", ondelete="CASCADE", primary_key=True)
    # No foreign key: the activity of a deleted item still needs its end push.
    watch_item_id: UUID = Field(primary_key=True)
    created_at: datetime = Field(sa_type=TIMESTAMP)
    state: ActivityState = Field(sa_type=create_enum_type(ActivityState))
    # Null unless the activity is running and the phone has reported its update token.
    push_token: str | None = Field(default=None, index=True)
    is_start_pushed: bool = False
    # The `content-state` of the latest update push; empty before the first.
    pushed_content: dict[str, str | float] = Field(default_factory=dict, sa_type=JSON_OBJECT)
