from datetime import timedelta

import pytest

from going_twice.workflows.sync.call_plan import CallBudget, CallPlan
from going_twice.workflows.sync.schedule import (
    SyncCandidate,
    SyncReason,
    find_sync_reason,
    select_due_user_ids,
)
from tests.support.clock import START_TIME

SECOND = timedelta(seconds=1)
MINUTE = timedelta(minutes=1)

CANDIDATES = [
    SyncCandidate("refresh", START_TIME - MINUTE, has_ending_item=True),
    SyncCandidate("routine", START_TIME - 10 * MINUTE),
    SyncCandidate("overdue", START_TIME - 20 * MINUTE),
    SyncCandidate("end", START_TIME - MINUTE, unconfirmed_end_time=START_TIME - 10 * SECOND),
    SyncCandidate("alert", START_TIME - MINUTE, imminent_alert_time=START_TIME + 10 * SECOND),
    SyncCandidate("not due", START_TIME - MINUTE),
]


@pytest.mark.parametrize(
    ("remaining_call_count", "expected_user_ids"),
    [
        (100, ["alert", "end", "overdue", "routine", "refresh"]),
        (13, ["alert", "end", "overdue"]),
        (10, ["alert", "end"]),
        (1, ["alert"]),
        (0, []),
    ],
)
def test_scarce_calls_go_to_the_most_important_syncs(remaining_call_count, expected_user_ids):
    budget = CallBudget(remaining_call_count, CallPlan(reserved_call_count=10))

    assert select_due_user_ids(CANDIDATES, budget, 0, START_TIME) == expected_user_ids


@pytest.mark.parametrize(
    ("running_sync_count", "expected_user_ids"),
    [(48, ["alert", "end"]), (50, ["alert"]), (99, ["alert"]), (100, [])],
)
def test_busy_worker_keeps_capacity_for_pre_alert_syncs(running_sync_count, expected_user_ids):
    budget = CallBudget(5000, CallPlan())

    user_ids = select_due_user_ids(CANDIDATES, budget, running_sync_count, START_TIME)

    assert user_ids == expected_user_ids


def test_sync_does_not_start_without_a_call_for_each_page():
    candidate = SyncCandidate("user", None, page_count=3)

    assert select_due_user_ids([candidate], CallBudget(2, CallPlan()), 0, START_TIME) == []


@pytest.mark.parametrize(
    ("failure_count", "alert_time", "expected_backoff", "expected_reason"),
    [
        (1, None, 30 * SECOND, SyncReason.ROUTINE),
        (3, None, 2 * MINUTE, SyncReason.ROUTINE),
        (5000, None, 10 * MINUTE, SyncReason.ROUTINE),
        (1, START_TIME + 10 * SECOND, 3 * SECOND, SyncReason.PRE_ALERT),
        (5000, START_TIME + 20 * SECOND, 15 * SECOND, SyncReason.PRE_ALERT),
    ],
)
def test_backoff_grows_with_failures_and_is_shorter_before_an_alert(
    failure_count, alert_time, expected_backoff, expected_reason
):
    candidate = SyncCandidate(
        "user",
        START_TIME - MINUTE,
        last_sync_failed_at=START_TIME,
        sync_failure_count=failure_count,
        imminent_alert_time=alert_time,
    )
    retry_time = START_TIME + expected_backoff

    assert find_sync_reason(candidate, CallPlan(), retry_time - SECOND) is None
    assert find_sync_reason(candidate, CallPlan(), retry_time) is expected_reason
