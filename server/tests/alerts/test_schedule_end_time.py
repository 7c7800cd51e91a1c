"""Rescheduling after a changed end time. The clock starts at 18:00 UTC."""

from datetime import timedelta

import pytest

from tests.support.clock import START_TIME


async def move_end(driver, item, **duration):
    await driver.sync_item(item, end_time=item.end_time + timedelta(**duration))


async def test_pending_alerts_move_and_keep_their_ids(driver):
    item = await driver.add_auction(minutes_left=20)
    alert_ids = await driver.list_alert_ids()

    await move_end(driver, item, hours=1)

    assert await driver.list_fire_times() == [(15, "19:05"), (2, "19:18")]
    assert await driver.list_alert_ids() == alert_ids


@pytest.mark.parametrize(("extension_minutes", "expected"), [(5, []), (6, [(2, "18:06")])])
async def test_sent_offset_repeats_only_over_five_minutes_away(driver, extension_minutes, expected):
    item = await driver.add_auction(minutes_left=2)
    await driver.dispatch_alerts()

    await move_end(driver, item, minutes=extension_minutes)

    assert await driver.list_fire_times() == expected


async def test_repeated_offset_has_new_id(driver):
    item = await driver.add_auction(minutes_left=2)
    await driver.dispatch_alerts()

    await move_end(driver, item, minutes=10)
    await driver.dispatch_alerts(minutes=10)

    first_push, second_push = driver.pushes
    assert second_push.alert_id != first_push.alert_id


async def test_repeated_offset_stays_pending_in_its_last_five_minutes(driver, clock):
    item = await driver.add_auction(minutes_left=2)
    await driver.dispatch_alerts()
    await move_end(driver, item, minutes=10)
    clock.advance_time(timedelta(minutes=9))

    await driver.sync_alerts()

    assert await driver.list_fire_times() == [(2, "18:10")]


async def test_cancelled_id_is_not_reused_once_offline_phone_can_have_shown_it(driver, clock):
    item = await driver.add_auction(minutes_left=3, offsets_minutes=[2])
    [cancelled_id] = await driver.list_alert_ids()
    await driver.edit_item(item, alertsEnabled=False)
    clock.advance_time(timedelta(seconds=90))
    await driver.edit_item(item, alertsEnabled=True)

    await move_end(driver, item, hours=1)

    [pending_id] = await driver.list_alert_ids()
    assert pending_id != cancelled_id


async def test_reverted_extension_does_not_repeat_sent_alert(driver):
    item = await driver.add_auction(minutes_left=2, offsets_minutes=[2])
    await driver.dispatch_alerts()
    await move_end(driver, item, hours=1)

    await driver.sync_item(item, end_time=item.end_time)
    await driver.dispatch_alerts(seconds=10)

    assert len(driver.pushes) == 1


async def test_shortened_extension_does_not_repeat_sent_alert_within_five_minutes(driver):
    item = await driver.add_auction(minutes_left=2, offsets_minutes=[2])
    await driver.dispatch_alerts()
    await move_end(driver, item, hours=1)

    await driver.sync_item(item, end_time=START_TIME + timedelta(minutes=5))

    assert await driver.list_fire_times() == []


async def test_second_extension_keeps_pending_repeat(driver, clock):
    item = await driver.add_auction(minutes_left=2, offsets_minutes=[2])
    await driver.dispatch_alerts()
    await move_end(driver, item, minutes=60)
    clock.advance_time(timedelta(minutes=59))

    await move_end(driver, item, minutes=61)

    assert await driver.list_fire_times() == [(2, "19:01")]


async def test_earlier_end_sends_smallest_overtaken_offset_at_once(driver):
    item = await driver.add_auction(minutes_left=240)

    await driver.sync_item(item, end_time=START_TIME + timedelta(minutes=10))

    assert await driver.list_fire_times() == [(15, "18:00"), (2, "18:08")]
