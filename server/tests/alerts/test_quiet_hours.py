from datetime import datetime, time
from zoneinfo import ZoneInfo

import pytest

from going_twice.alerts.quiet_hours import QuietHours, apply_quiet_hours


def apply_window(start, end, fire_at, offset_minutes=15):
    zone = ZoneInfo("America/New_York")
    quiet_hours = QuietHours(time.fromisoformat(start), time.fromisoformat(end), zone)
    delayed_time = apply_quiet_hours(datetime.fromisoformat(fire_at), offset_minutes, quiet_hours)
    return delayed_time.astimezone(zone).isoformat(timespec="minutes")


@pytest.mark.parametrize(
    ("fire_at", "expected"),
    [
        pytest.param("2027-01-10T21:59-05:00", "2027-01-10T21:59-05:00", id="before the start"),
        pytest.param("2027-01-10T22:00-05:00", "2027-01-11T07:00-05:00", id="at the start"),
        pytest.param("2027-01-11T00:00-05:00", "2027-01-11T07:00-05:00", id="at midnight"),
        pytest.param("2027-01-11T06:59:59-05:00", "2027-01-11T07:00-05:00", id="before the end"),
        pytest.param("2027-01-11T07:00-05:00", "2027-01-11T07:00-05:00", id="at the end"),
    ],
)
def test_window_across_midnight_delays_alert_to_its_end(fire_at, expected):
    assert apply_window("22:00", "07:00", fire_at) == expected


@pytest.mark.parametrize(
    ("fire_at", "expected"),
    [
        ("2027-01-10T08:59-05:00", "2027-01-10T08:59-05:00"),
        ("2027-01-10T09:00-05:00", "2027-01-10T17:00-05:00"),
        ("2027-01-10T17:00-05:00", "2027-01-10T17:00-05:00"),
    ],
)
def test_window_within_one_day_delays_alert_to_its_end(fire_at, expected):
    assert apply_window("09:00", "17:00", fire_at) == expected


@pytest.mark.parametrize(
    ("offset_minutes", "expected"),
    [
        (5, "2027-01-10T23:00-05:00"),
        (6, "2027-01-11T07:00-05:00"),
        (None, "2027-01-11T07:00-05:00"),
    ],
)
def test_only_offsets_up_to_five_minutes_ignore_window(offset_minutes, expected):
    assert apply_window("22:00", "07:00", "2027-01-10T23:00-05:00", offset_minutes) == expected


@pytest.mark.parametrize(
    ("end", "fire_at", "expected"),
    [
        pytest.param("07:00", "2027-03-13T23:00-05:00", "2027-03-14T07:00-04:00", id="23 h day"),
        pytest.param("07:00", "2027-11-06T23:00-04:00", "2027-11-07T07:00-05:00", id="25 h day"),
        pytest.param("02:30", "2027-03-14T01:45-05:00", "2027-03-14T03:00-04:00", id="skipped"),
        pytest.param("01:30", "2027-11-07T01:10-04:00", "2027-11-07T01:30-04:00", id="fold 0"),
        pytest.param("01:30", "2027-11-07T01:10-05:00", "2027-11-07T01:30-05:00", id="fold 1"),
    ],
)
def test_window_follows_local_time_through_daylight_saving_change(end, fire_at, expected):
    assert apply_window("22:00", end, fire_at) == expected
