from dataclasses import replace
from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from going_twice.alerts.grouping import group_alerts
from going_twice.alerts.models import AlertPrefs, AlertStatus
from going_twice.alerts.planning import Auction, PlanningInput, plan_alerts
from going_twice.alerts.quiet_hours import QuietHours

PREFS = AlertPrefs(final_alert_limit_enabled=True)
# An ordinary day, then the days before daylight saving changes, one of them of 30 minutes.
ZONES_AND_DAYS = [
    ("Asia/Kolkata", datetime(2027, 1, 10, tzinfo=UTC)),
    ("America/New_York", datetime(2027, 3, 13, tzinfo=UTC)),
    ("America/New_York", datetime(2027, 11, 6, tzinfo=UTC)),
    ("Australia/Lord_Howe", datetime(2027, 10, 2, tzinfo=UTC)),
]

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=150)
times_of_day = st.builds(time, st.integers(0, 23), st.sampled_from([0, 15, 30]))
offset_lists = st.lists(st.integers(1, 20) | st.integers(1, 2880), max_size=5, unique=True)
durations = st.builds(timedelta, seconds=st.integers(0, 120) | st.integers(0, 86_400))


def compute_schedule(planning_input):
    return group_alerts(plan_alerts(planning_input), planning_input, PREFS)


def store_schedule(planning_input, current_time):
    """Return the input of a reschedule at `current_time`, after that of `planning_input`."""
    upcoming_alerts, fired_alerts = [], list(planning_input.fired_alerts)
    for alert in sorted(compute_schedule(planning_input), key=lambda alert: alert.fire_at):
        if alert.fire_at > current_time or alert.status is AlertStatus.DROPPED:
            upcoming_alerts.append(alert)
        elif alert.status is AlertStatus.PENDING:
            fired_alerts.append(alert)
    return replace(
        planning_input,
        upcoming_alerts=upcoming_alerts,
        fired_alerts=fired_alerts,
        current_time=current_time,
    )


def draw_auctions(draw, start_time, offsets_minutes):
    auctions = {}
    end_time = start_time + draw(durations)
    gap = draw(durations)
    for index in range(draw(st.integers(1, 7))):
        auctions[UUID(int=index)] = Auction(
            UUID(int=index), end_time + index * gap, offsets_minutes
        )
    return auctions


def draw_quiet_hours(draw, timezone):
    start, end = draw(st.lists(times_of_day, min_size=2, max_size=2, unique=True))
    return QuietHours(start, end, ZoneInfo(timezone))


@st.composite
def planning_inputs(draw):
    """A stored schedule whose quiet hours, and possibly end times, have changed since."""
    timezone, day = draw(st.sampled_from(ZONES_AND_DAYS))
    start_time = day + draw(durations)
    offsets_minutes = draw(offset_lists)
    auctions = draw_auctions(draw, start_time, offsets_minutes)
    first_input = PlanningInput(auctions, [], [], [], draw_quiet_hours(draw, timezone), start_time)
    if draw(st.booleans()):
        auctions = draw_auctions(draw, start_time, offsets_minutes)
    return replace(
        store_schedule(first_input, start_time + draw(durations)),
        auctions=auctions,
        quiet_hours=draw_quiet_hours(draw, timezone),
    )


def compute_pending_alerts(planning_input):
    alerts = compute_schedule(planning_input)
    return [alert for alert in alerts if alert.status is AlertStatus.PENDING]


@seeded
@given(planning_inputs())
def test_no_alert_fires_at_or_after_the_end(planning_input):
    for alert in compute_pending_alerts(planning_input):
        assert alert.fire_at < planning_input.auctions[alert.watch_item_id].end_time


@seeded
@given(planning_inputs())
def test_only_final_alerts_fire_in_quiet_hours(planning_input):
    for alert in compute_pending_alerts(planning_input):
        assert alert.offset_minutes <= 5 or alert.fire_at not in planning_input.quiet_hours


@seeded
@given(planning_inputs())
def test_rescheduling_twice_changes_nothing(planning_input):
    second_input = store_schedule(planning_input, planning_input.current_time)

    assert set(compute_schedule(second_input)) == set(second_input.upcoming_alerts)
