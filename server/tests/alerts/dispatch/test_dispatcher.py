from datetime import timedelta

import pytest

from going_twice.alerts.dispatch.dispatcher import AlertDispatcher
from going_twice.watchlist.models import ItemState
from tests.support.clock import START_TIME


async def test_auction_with_20_minutes_left_alerts_at_15_and_2_minutes(driver):
    await driver.add_auction(minutes_left=20)

    for _ in range(21):
        await driver.dispatch_alerts(minutes=1)

    titles = [push.title for push in driver.pushes]
    assert titles == ["15 minutes left · $40.00", "2 minutes left · $40.00"]


async def test_alert_is_not_sent_before_its_fire_time(driver):
    await driver.add_auction(minutes_left=3)

    await driver.dispatch_alerts(seconds=59.999)

    assert driver.pushes == []


async def test_only_smallest_of_offsets_due_together_is_sent(driver):
    await driver.add_auction(minutes_left=20)

    await driver.dispatch_alerts(minutes=19)

    assert await driver.list_fire_times("sent") == [(2, "18:18")]
    assert await driver.list_fire_times("cancelled") == [(15, "18:05")]


async def test_alert_that_is_claimed_at_end_time_fails_without_push(driver):
    await driver.add_auction(minutes_left=3)

    await driver.dispatch_alerts(minutes=3)

    assert driver.pushes == []
    assert await driver.list_fire_times("failed") == [(2, "18:01")]


@pytest.mark.parametrize(
    "columns", [{"alerts_enabled": False}, {"state": ItemState.ENDED}, {"state": ItemState.REMOVED}]
)
async def test_due_alert_is_cancelled_when_its_item_no_longer_alerts(driver, columns):
    item = await driver.add_auction(minutes_left=2)
    await driver.sync_item(item, **columns)

    await driver.dispatch_alerts()

    assert driver.pushes == []
    assert await driver.list_fire_times("cancelled") == [(2, "18:00")]


async def test_each_phone_gets_the_same_alert_id(driver):
    await driver.add_phone("b2b2")
    await driver.add_auction(minutes_left=2)

    await driver.dispatch_alerts()

    assert sorted(driver.pushed_tokens) == ["a1a1", "b2b2"]
    assert driver.pushes[0].alert_id == driver.pushes[1].alert_id


async def test_alert_of_user_without_push_token_is_sent(driver):
    await driver.report_device(platform="android")
    await driver.add_auction(minutes_left=2)

    await driver.dispatch_alerts()

    assert await driver.list_fire_times("sent") == [(2, "18:00")]


async def test_alert_is_sent_where_push_is_not_configured(driver, session_factory, clock):
    await driver.add_auction(minutes_left=2)

    await AlertDispatcher(session_factory, None, clock).dispatch_due_alerts()

    assert await driver.list_fire_times("sent") == [(2, "18:00")]


async def test_listings_with_one_title_get_their_own_alerts(driver):
    items = [await driver.add_auction(minutes_left=2, title="Base set") for _ in range(2)]

    await driver.dispatch_alerts()

    assert {push.watch_item_id for push in driver.pushes} == {item.id for item in items}


@pytest.mark.parametrize(("late_seconds", "expiry_seconds"), [(0, 60), (100, 120)])
async def test_countdown_push_expires_within_a_minute_and_by_the_end(
    driver, late_seconds, expiry_seconds
):
    await driver.add_auction(minutes_left=2)

    await driver.dispatch_alerts(seconds=late_seconds)

    assert driver.pushes[0].expires_at == START_TIME + timedelta(seconds=expiry_seconds)


async def test_push_lists_cancelled_alerts_of_other_items(driver):
    removed_item = await driver.add_auction(minutes_left=60)
    removed_alert_ids = await driver.list_alert_ids()
    await driver.sync_item(removed_item, state=ItemState.REMOVED)
    await driver.add_auction(minutes_left=2)

    await driver.dispatch_alerts()

    assert driver.pushes[0].cancelled_alert_ids == removed_alert_ids


async def test_push_lists_at_most_48_cancelled_alerts(driver, user):
    for _ in range(10):
        await driver.add_auction(offsets_minutes=[5, 4, 3, 2, 1])
    await driver.edit_prefs(enabled=False)
    await user.client.post("/alerts/test")

    await driver.dispatch_alerts()

    assert len(driver.pushes[0].cancelled_alert_ids) == 48
