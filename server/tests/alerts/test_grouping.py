from datetime import time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest

from going_twice.alerts.grouping import group_alerts
from going_twice.alerts.models import AlertPrefs
from going_twice.alerts.planning import Auction, PlanningInput, plan_alerts
from going_twice.alerts.quiet_hours import QuietHours
from tests.support.clock import START_TIME

FIRST_END_TIME = START_TIME + timedelta(hours=4)
TARGET_INDEXES = (3, 17, 28, 41, 55)
QUIET_HOURS = QuietHours(time(18, 30), time(21, 0), ZoneInfo("UTC"))


def create_auctions(count, gap_seconds=30, offsets_minutes=(180, 15, 2), priority_indexes=()):
    return [
        Auction(
            UUID(int=index),
            FIRST_END_TIME + timedelta(seconds=index * gap_seconds),
            offsets_minutes,
            has_priority=index in priority_indexes,
        )
        for index in range(count)
    ]


def compute_alerts(auctions, quiet_hours=None, **prefs):
    auctions_by_id = {auction.id: auction for auction in auctions}
    planning_input = PlanningInput(auctions_by_id, [], [], [], quiet_hours, START_TIME)
    alerts = group_alerts(plan_alerts(planning_input), planning_input, AlertPrefs(**prefs))
    return sorted(alerts, key=lambda alert: (alert.fire_at, alert.watch_item_id))


def get_sounding_indexes(alerts):
    return [alert.watch_item_id.int for alert in alerts if not alert.is_silent]


@pytest.mark.parametrize(
    ("prefs", "expected_sound_count"),
    [
        ({}, 62),
        ({"final_alert_limit_enabled": True}, 12),
        ({"alert_grouping_enabled": False}, 180),
    ],
)
def test_sixty_auctions_keep_every_alert_and_limit_sounds(prefs, expected_sound_count):
    alerts = compute_alerts(create_auctions(60, priority_indexes=TARGET_INDEXES), **prefs)

    assert [alert.status for alert in alerts] == ["pending"] * 180
    assert len(get_sounding_indexes(alerts)) == expected_sound_count


@pytest.mark.parametrize(
    ("count", "gap_seconds", "expected_indexes"),
    [(5, 120, [0]), (5, 0, [0]), (4, 30, [0, 1, 2, 3]), (5, 121, [0, 1, 2, 3, 4])],
)
def test_group_needs_five_auctions_at_most_two_minutes_apart(count, gap_seconds, expected_indexes):
    alerts = compute_alerts(create_auctions(count, gap_seconds, offsets_minutes=[15]))

    assert get_sounding_indexes(alerts) == expected_indexes


def test_first_alert_of_group_summarizes_the_others():
    alerts = compute_alerts(create_auctions(5, offsets_minutes=[15]))

    assert [alert.group_remaining_count for alert in alerts] == [4, None, None, None, None]
    assert alerts[0].group_end_time == FIRST_END_TIME + timedelta(minutes=2)


def test_each_group_has_its_own_thread():
    auctions = create_auctions(11, gap_seconds=120, offsets_minutes=[15])
    del auctions[5]

    thread_ids = [alert.thread_id for alert in compute_alerts(auctions)]

    assert thread_ids == [f"group-{UUID(int=0)}"] * 5 + [f"group-{UUID(int=6)}"] * 5


def test_final_limit_sounds_once_in_five_minutes():
    auctions = create_auctions(25, offsets_minutes=[2])

    alerts = compute_alerts(auctions, final_alert_limit_enabled=True)

    assert get_sounding_indexes(alerts) == [0, 10, 20]


def test_final_limit_always_sounds_for_priority_auction():
    auctions = create_auctions(8, offsets_minutes=[2], priority_indexes=[1, 2])

    alerts = compute_alerts(auctions, final_alert_limit_enabled=True)

    assert get_sounding_indexes(alerts) == [0, 1, 2]


def test_final_limit_ignores_auctions_outside_a_group():
    alerts = compute_alerts(create_auctions(3, offsets_minutes=[2]), final_alert_limit_enabled=True)

    assert get_sounding_indexes(alerts) == [0, 1, 2]


@pytest.mark.parametrize(("is_enabled", "expected_indexes"), [(True, [0]), (False, [0, 1, 2])])
def test_alerts_released_together_make_one_sound_with_grouping(is_enabled, expected_indexes):
    auctions = create_auctions(3, gap_seconds=1800, offsets_minutes=[180])

    alerts = compute_alerts(auctions, QUIET_HOURS, alert_grouping_enabled=is_enabled)

    assert get_sounding_indexes(alerts) == expected_indexes


@pytest.mark.parametrize("count", [5, 6])
def test_part_of_group_that_quiet_hours_release_makes_its_own_sound(count):
    auctions = create_auctions(count, gap_seconds=60, offsets_minutes=[214])

    alerts = compute_alerts(auctions, QUIET_HOURS)

    assert get_sounding_indexes(alerts) == [0, 4]
