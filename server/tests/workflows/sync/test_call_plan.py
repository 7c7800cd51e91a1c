from datetime import timedelta

import pytest

from going_twice.workflows.sync.call_plan import CallPlan, Workload, plan_calls

MINUTE = timedelta(minutes=1)

# Over 10 hours: 110 reserved calls, 600 routine calls and 540 further calls for refreshes.
WORKLOAD = Workload(page_count=10, urgent_call_count=100, refresh_duration=timedelta(hours=10))


@pytest.mark.parametrize(
    ("remaining_call_count", "expected_plan"),
    [
        (5000, CallPlan(110, 10 * MINUTE, MINUTE)),
        (1250, CallPlan(110, 10 * MINUTE, MINUTE)),
        (950, CallPlan(110, 10 * MINUTE, 2 * MINUTE)),
        (710, CallPlan(110, 10 * MINUTE, 10 * MINUTE)),
        (410, CallPlan(110, 20 * MINUTE, 20 * MINUTE)),
        (100, CallPlan(100, timedelta(days=1), timedelta(days=1))),
    ],
)
def test_refreshes_slow_down_before_routine_syncs(remaining_call_count, expected_plan):
    assert plan_calls(WORKLOAD, remaining_call_count, timedelta(hours=10)) == expected_plan


@pytest.mark.parametrize(
    ("user_count", "expected_is_throttled"), [(0, False), (34, False), (35, True)]
)
def test_default_limit_sustains_34_idle_users(user_count, expected_is_throttled):
    workload = Workload(page_count=user_count, urgent_call_count=0, refresh_duration=timedelta())

    assert plan_calls(workload, 5000, timedelta(days=1)).is_throttled is expected_is_throttled


def test_tenth_of_the_calls_stays_spare_when_the_urgent_syncs_cannot_all_run():
    workload = Workload(page_count=25, urgent_call_count=9000, refresh_duration=timedelta())

    plan = plan_calls(workload, 5000, timedelta(hours=10))

    assert plan == CallPlan(4500, 30 * MINUTE, 30 * MINUTE)


def test_reserve_margin_takes_at_most_half_of_the_other_calls():
    workload = Workload(page_count=25, urgent_call_count=4600, refresh_duration=timedelta())

    assert plan_calls(workload, 5000, timedelta(hours=24)).reserved_call_count == 4800
