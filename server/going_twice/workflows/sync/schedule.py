"""Decides which links the worker syncs now."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import IntEnum, auto
from uuid import UUID

from going_twice.workflows.sync.call_plan import CallBudget, CallPlan

PRE_ALERT_LEAD_TIME = timedelta(seconds=10)
# 30 s when the alert is delivered, less 2 s for its dispatch.
MAX_PRICE_AGE = timedelta(seconds=28)
# Lets eBay settle the last bids, and lets one sync confirm a run of ends.
END_CONFIRMATION_DELAY = timedelta(seconds=10)

PRE_ALERT_INITIAL_BACKOFF = timedelta(seconds=3)
PRE_ALERT_MAX_BACKOFF = timedelta(seconds=15)
INITIAL_BACKOFF = timedelta(seconds=30)
MAX_BACKOFF_EXPONENT = 12

# Per worker. Only pre-alert syncs may use the upper half, so that the others cannot delay them.
MAX_RUNNING_SYNCS = 100
MAX_RUNNING_OTHER_SYNCS = 50

MIN_TIME = datetime.min.replace(tzinfo=UTC)


class SyncReason(IntEnum):
    """In order of priority."""

    PRE_ALERT = auto()
    END_CONFIRMATION = auto()
    ROUTINE = auto()
    REFRESH = auto()

    @property
    def is_urgent(self) -> bool:
        return self in (SyncReason.PRE_ALERT, SyncReason.END_CONFIRMATION)


@dataclass(slots=True)
class SyncCandidate:
    user_id: UUID
    last_sync_at: datetime | None
    page_count: int = 1
    last_sync_failed_at: datetime | None = None
    sync_failure_count: int = 0
    # The last of the countdown alerts that fire within PRE_ALERT_LEAD_TIME.
    imminent_alert_time: datetime | None = None
    # The first end time of an active item after `last_sync_at`.
    unconfirmed_end_time: datetime | None = None
    # Whether an active item ends within REFRESH_WINDOW.
    has_ending_item: bool = False


def select_due_user_ids(
    candidates: Iterable[SyncCandidate],
    budget: CallBudget,
    running_sync_count: int,
    current_time: datetime,
) -> list[UUID]:
    due_syncs = [
        (reason, candidate)
        for candidate in candidates
        if (reason := find_sync_reason(candidate, budget.plan, current_time))
    ]
    due_syncs.sort(key=lambda due_sync: (due_sync[0], due_sync[1].last_sync_at or MIN_TIME))

    user_ids: list[UUID] = []
    call_count = 0
    for reason, candidate in due_syncs:
        call_limit = budget.remaining_call_count if reason.is_urgent else budget.spare_call_count
        sync_limit = (
            MAX_RUNNING_SYNCS if reason is SyncReason.PRE_ALERT else MAX_RUNNING_OTHER_SYNCS
        )
        has_calls = call_count + candidate.page_count <= call_limit
        if has_calls and running_sync_count + len(user_ids) < sync_limit:
            user_ids.append(candidate.user_id)
            call_count += candidate.page_count
    return user_ids


def find_sync_reason(
    candidate: SyncCandidate, plan: CallPlan, current_time: datetime
) -> SyncReason | None:
    """Return the most important reason to sync `candidate`, or None if it is not due."""
    last_sync_at = candidate.last_sync_at or MIN_TIME
    alert_time, end_time = candidate.imminent_alert_time, candidate.unconfirmed_end_time

    if _is_backing_off(candidate, PRE_ALERT_INITIAL_BACKOFF, PRE_ALERT_MAX_BACKOFF, current_time):
        return None
    if alert_time is not None and alert_time - last_sync_at > MAX_PRICE_AGE:
        return SyncReason.PRE_ALERT

    if _is_backing_off(candidate, INITIAL_BACKOFF, plan.routine_interval, current_time):
        return None
    if end_time is not None and end_time + END_CONFIRMATION_DELAY <= current_time:
        return SyncReason.END_CONFIRMATION
    if candidate.sync_failure_count > 0 or current_time - last_sync_at >= plan.routine_interval:
        return SyncReason.ROUTINE
    if candidate.has_ending_item and current_time - last_sync_at >= plan.refresh_interval:
        return SyncReason.REFRESH
    return None


def _is_backing_off(
    candidate: SyncCandidate,
    initial_backoff: timedelta,
    max_backoff: timedelta,
    current_time: datetime,
) -> bool:
    if candidate.last_sync_failed_at is None:
        return False
    exponent = min(candidate.sync_failure_count - 1, MAX_BACKOFF_EXPONENT)
    backoff = min(initial_backoff * 2.0**exponent, max_backoff)
    return current_time < candidate.last_sync_failed_at + backoff
