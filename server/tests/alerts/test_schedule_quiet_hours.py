"""The clock starts at 18:00 UTC, and quiet hours last from 18:30 to 21:00."""

from datetime import timedelta

import pytest

from going_twice.watchlist.models import ItemState


@pytest.fixture(autouse=True)
async def set_quiet_hours(driver):
    await driver.edit_prefs(quietStart="18:30", quietEnd="21:00")


async def test_alert_in_window_moves_to_its_end(driver):
    await driver.add_auction(minutes_left=240)

    assert await driver.list_fire_times() == [(180, "21:00"), (15, "21:45"), (2, "21:58")]


async def test_only_final_alert_remains_for_auction_that_ends_in_window(driver):
    await driver.add_auction(minutes_left=120)

    assert await driver.list_fire_times() == [(2, "19:58")]
    assert await driver.list_fire_times("dropped") == [(15, "19:45")]


async def test_alert_is_dropped_when_window_ends_with_auction(driver):
    await driver.add_auction(minutes_left=180, offsets_minutes=[15])

    assert await driver.list_fire_times("dropped") == [(15, "20:45")]


async def test_only_smallest_of_offsets_released_together_remains(driver):
    await driver.add_auction(minutes_left=190, offsets_minutes=[60, 30, 15])

    assert await driver.list_fire_times() == [(15, "21:00")]


async def test_zone_change_recomputes_delay(driver, user):
    await driver.add_auction(minutes_left=240, offsets_minutes=[180])

    await user.client.patch("/account", json={"timezone": "Europe/Berlin"})

    assert await driver.list_fire_times() == [(180, "20:00")]


@pytest.mark.parametrize(
    ("changes", "expected_time"),
    [
        pytest.param({"maxLiveActivities": 2}, "21:00", id="unrelated change"),
        pytest.param({"quietEnd": "21:30"}, "21:30", id="longer window"),
        pytest.param({"quietEnd": "19:30"}, "20:00", id="window already over"),
        pytest.param({"quietStart": "19:30"}, "21:00", id="start after the nominal time"),
        pytest.param({"quietStart": None, "quietEnd": None}, "20:00", id="turned off"),
    ],
)
async def test_delayed_alert_survives_prefs_change_in_window(driver, clock, changes, expected_time):
    await driver.add_auction(minutes_left=240, offsets_minutes=[180])
    clock.advance_time(timedelta(hours=2))

    await driver.edit_prefs(**changes)

    assert await driver.list_fire_times() == [(180, expected_time)]


async def test_delayed_alert_survives_turning_alerts_off_and_on(driver, clock):
    await driver.add_auction(minutes_left=240, offsets_minutes=[180])
    clock.advance_time(timedelta(hours=2))

    await driver.edit_prefs(enabled=False)
    await driver.edit_prefs(enabled=True)

    assert await driver.list_fire_times() == [(180, "21:00")]


async def test_dropped_alert_returns_when_window_is_shortened_again(driver, clock):
    await driver.add_auction(minutes_left=240, offsets_minutes=[180])
    clock.advance_time(timedelta(hours=2))
    await driver.edit_prefs(quietEnd="23:00")

    await driver.edit_prefs(quietEnd="21:00")

    assert await driver.list_fire_times() == [(180, "21:00")]


async def test_dropped_alert_stays_in_history_after_item_ends(driver, clock):
    item = await driver.add_auction(minutes_left=120, offsets_minutes=[15])
    clock.advance_time(timedelta(hours=2))

    await driver.sync_item(item, state=ItemState.ENDED)

    assert await driver.list_fire_times("dropped") == [(15, "19:45")]


async def test_dropped_alert_does_not_return_after_smaller_offset_was_sent(driver, clock):
    await driver.add_auction(minutes_left=120)
    await driver.dispatch_alerts(minutes=118)
    clock.advance_time(timedelta(seconds=20))

    await driver.edit_prefs(quietStart=None, quietEnd=None)
    await driver.dispatch_alerts()

    assert [push.title for push in driver.pushes] == ["2 minutes left · $40.00"]


async def test_sound_of_released_alerts_is_in_local_schedule(driver, user, clock):
    sooner_item = await driver.add_auction(minutes_left=200, offsets_minutes=[])
    await driver.add_auction(minutes_left=240, offsets_minutes=[180])
    clock.advance_time(timedelta(hours=2))

    await driver.edit_item(sooner_item, targetPrice="50")

    [local_alert] = (await user.client.get("/alerts/local-schedule")).json()["alerts"]
    assert local_alert["isSilent"] is False
