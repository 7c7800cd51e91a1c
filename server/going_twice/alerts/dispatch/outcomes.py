"""Computes the state of an alert after a delivery attempt."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from going_twice.alerts.details import AlertDetails
from going_twice.alerts.models import AlertStatus
from going_twice.alerts.quiet_hours import apply_quiet_hours, create_quiet_hours
from going_twice.alerts.text import AlertText

RETRY_DELAYS_SECONDS = (2, 4, 8, 16, 30, 60)
RETRY_PERIOD_WITHOUT_END_TIME = timedelta(hours=24)
# An alert that is due just before quiet hours is still sent this long after its `fire_at`.
QUIET_HOURS_TOLERANCE = timedelta(minutes=1)


class Outcome(NamedTuple):
    """The delivery columns of a `ScheduledAlert`."""

    id: UUID
    attempt_count: int
    status: AlertStatus
    delivered_session_ids: Sequence[UUID]
    title: str | None
    body: str | None
    next_attempt_at: datetime | None = None
    sent_at: datetime | None = None


def get_deadline(alert: AlertDetails) -> datetime:
    """Return the time from which `alert` must not be sent."""
    end_time = alert.item.end_time if alert.item else None
    return end_time or alert.fire_at + RETRY_PERIOD_WITHOUT_END_TIME


def find_skip_outcome(
    alert: AlertDetails, is_obsolete: bool, current_time: datetime
) -> Outcome | None:
    """Return the outcome of an alert that must not be sent now, and None for one that must."""
    deadline = get_deadline(alert)
    send_time = _find_send_time(alert, current_time)
    next_attempt_at = None
    if is_obsolete:
        status = AlertStatus.CANCELLED
    elif current_time >= deadline:
        status = AlertStatus.FAILED
    elif send_time >= deadline:
        status = AlertStatus.DROPPED
    elif send_time > current_time:
        status, next_attempt_at = AlertStatus.PENDING, send_time
    else:
        return None
    return Outcome(
        id=alert.id,
        attempt_count=alert.attempt_count,
        # A failure stays in the history.
        status=AlertStatus.FAILED if alert.status is AlertStatus.FAILED else status,
        delivered_session_ids=alert.delivered_session_ids,
        title=alert.title,
        body=alert.body,
        next_attempt_at=next_attempt_at,
    )


def create_attempt_outcome(
    alert: AlertDetails,
    text: AlertText,
    delivered_session_ids: Sequence[UUID],
    has_failed: bool,
    current_time: datetime,
) -> Outcome:
    retry_index = min(alert.attempt_count, len(RETRY_DELAYS_SECONDS)) - 1
    retry_time = current_time + timedelta(seconds=RETRY_DELAYS_SECONDS[retry_index])
    return Outcome(
        id=alert.id,
        attempt_count=alert.attempt_count,
        status=AlertStatus.FAILED if has_failed else AlertStatus.SENT,
        delivered_session_ids=[*alert.delivered_session_ids, *delivered_session_ids],
        title=text.title,
        body=text.body,
        next_attempt_at=retry_time if has_failed else None,
        sent_at=None if has_failed else current_time,
    )


def _find_send_time(alert: AlertDetails, current_time: datetime) -> datetime:
    """Apply quiet hours again to an alert that an outage or a retry has made late."""
    if current_time - alert.fire_at <= QUIET_HOURS_TOLERANCE:
        return current_time
    quiet_hours = create_quiet_hours(alert.quiet_start, alert.quiet_end, alert.timezone)
    return apply_quiet_hours(current_time, alert.offset_minutes, quiet_hours)
