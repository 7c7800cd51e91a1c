from datetime import datetime, time
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel, text

from going_twice.columns import (
    INTEGER_ARRAY,
    JSON_OBJECT,
    TIMESTAMP,
    UUID_ARRAY,
    create_enum_type,
)

DEFAULT_OFFSETS_MINUTES = (180, 15, 2)
DEFAULT_MAX_LIVE_ACTIVITIES = 1


class AlertKind(StrEnum):
    COUNTDOWN = "countdown"
    TARGET = "target"
    OUTBID = "outbid"
    RECONNECT = "reconnect"
    TEST = "test"


class AlertStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    CANCELLED = "cancelled"
    FAILED = "failed"
    # Quiet hours last until the item has ended.
    DROPPED = "dropped"


# Statuses of the alerts that a phone shows or has shown.
DELIVERABLE_STATUSES = (AlertStatus.PENDING, AlertStatus.SENT, AlertStatus.FAILED)


class AlertPrefs(SQLModel, table=True):
    __tablename__ = "alert_prefs"
    __table_args__ = (
        CheckConstraint(
            "(quiet_start IS NULL) = (quiet_end IS NULL) AND quiet_start <> quiet_end",
            name="quiet_hours_window",
        ),
        CheckConstraint("max_live_activities BETWEEN 1 AND 3", name="max_live_activities_range"),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    enabled: bool = True
    new_item_alerts_enabled: bool = True
    offsets_minutes: list[int] = Field(
        default_factory=lambda: list(DEFAULT_OFFSETS_MINUTES), sa_type=INTEGER_ARRAY
    )
    quiet_start: time | None = None
    quiet_end: time | None = None
    max_live_activities: int = DEFAULT_MAX_LIVE_ACTIVITIES
    alert_grouping_enabled: bool = True
    final_alert_limit_enabled: bool = False
    # Maps a field name to the ISO 8601 time of its latest edit, for last-write-wins.
    field_edit_times: dict[str, str] = Field(default_factory=dict, sa_type=JSON_OBJECT)


class ScheduledAlert(SQLModel, table=True):
    """One notification. Its `id` also identifies the notification on every phone."""

    __tablename__ = "scheduled_alerts"
    __table_args__ = (
        Index(None, "user_id", "status", "fire_at"),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    watch_item_id: UUID | None = Field(
        default=None, foreign_key="watch_items.id", ondelete="CASCADE", index=True
    )
    kind: AlertKind = Field(sa_type=create_enum_type(AlertKind))
    offset_minutes: int | None = None
    status: AlertStatus = Field(default=AlertStatus.PENDING, sa_type=create_enum_type(AlertStatus))

    # Schedule columns.
    # `fire_at` without the delay of quiet hours.
    nominal_fire_at: datetime = Field(sa_type=TIMESTAMP)
    fire_at: datetime = Field(sa_type=TIMESTAMP, index=True)
    # The latest change of the schedule columns, a cancellation included.
    scheduled_at: datetime = Field(sa_type=TIMESTAMP)
    is_silent: bool = False
    thread_id: str | None = None
    # Set on the first alert of a group, which announces the group's other auctions.
    group_remaining_count: int | None = None
    group_end_time: datetime | None = Field(default=None, sa_type=TIMESTAMP)

    # Delivery columns.
    # `fire_at`, then the expiry of a worker's lease or the time of a retry. Null when finished.
    next_attempt_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)
    # Incremented by each claim, so it also identifies the current lease.
    attempt_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    delivered_session_ids: list[UUID] = Field(
        default_factory=list, sa_type=UUID_ARRAY, sa_column_kwargs={"server_default": "{}"}
    )
    sent_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)
    # The text of the latest delivery attempt.
    title: str | None = None
    body: str | None = None
