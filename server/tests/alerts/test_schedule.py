"""The clock starts at 18:00 UTC."""

from datetime import UTC, datetime, timedelta

import pytest

from dev.statements import record_statements
from going_twice.alerts.schedule import reschedule_alerts
from going_twice.watchlist.models import ItemState
from tests.support.clock import START_TIME
from tests.support.watchlist import create_item


async def test_auction_gets_one_alert_for_each_default_offset(driver):
    await driver.add_auction(minutes_left=240)

    assert await driver.list_fire_times() == [(180, "19:00"), (15, "21:45"), (2, "21:58")]


async def test_past_offset_is_skipped_when_item_is_added(driver):
    await driver.add_auction(minutes_left=20)

    assert await driver.list_fire_times() == [(15, "18:05"), (2, "18:18")]


async def test_fixed_price_item_gets_no_countdown_alert(driver):
    await driver.add_fixed_price_item()

    assert await driver.list_alerts() == []


async def test_fire_time_is_in_utc_for_phone_in_chicago(driver, user):
    await user.client.patch("/account", json={"timezone": "America/Chicago"})

    await driver.add_auction(end_time=datetime(2027, 1, 11, 2, tzinfo=UTC), offsets_minutes=[15])

    assert [alert["fireAt"] for alert in await driver.list_alerts()] == ["2027-01-11T01:45:00Z"]


async def test_moving_to_another_zone_keeps_fire_times(driver, user):
    await user.client.patch("/account", json={"timezone": "America/New_York"})
    await driver.add_auction(minutes_left=30)

    await user.client.patch("/account", json={"timezone": "Asia/Tokyo"})

    assert await driver.list_fire_times() == [(15, "18:15"), (2, "18:28")]


@pytest.mark.parametrize("state", [ItemState.ENDED, ItemState.REMOVED])
async def test_alerts_are_cancelled_when_item_leaves_two_days_early(driver, state):
    item = await driver.add_auction(minutes_left=48 * 60)

    await driver.sync_item(item, state=state)

    assert [alert["status"] for alert in await driver.list_alerts()] == ["cancelled"] * 3


async def test_turning_item_off_and_on_keeps_alert_ids(driver):
    item = await driver.add_auction()
    alert_ids = await driver.list_alert_ids()

    await driver.edit_item(item, alertsEnabled=False)
    await driver.edit_item(item, alertsEnabled=True)

    assert await driver.list_alert_ids() == alert_ids


async def test_offset_that_passed_while_item_was_off_is_skipped(driver, clock):
    item = await driver.add_auction(minutes_left=20)
    await driver.edit_item(item, alertsEnabled=False)
    clock.advance_time(timedelta(minutes=6))

    await driver.edit_item(item, alertsEnabled=True)

    assert await driver.list_fire_times() == [(2, "18:18")]


async def test_reschedule_keeps_alert_that_is_due(driver, clock):
    await driver.add_auction(minutes_left=3)
    alert_ids = await driver.list_alert_ids()
    clock.advance_time(timedelta(seconds=60.2))

    await driver.sync_alerts()
    await driver.dispatch_alerts()

    assert [str(push.alert_id) for push in driver.pushes] == alert_ids


async def test_reschedule_that_started_before_sending_does_not_repeat_alert(driver, clock):
    item = await driver.add_auction(minutes_left=3)
    await driver.dispatch_alerts(minutes=1)
    clock.advance_time(timedelta(seconds=-1))

    await driver.sync_item(item, end_time=item.end_time + timedelta(seconds=10))
    await driver.dispatch_alerts(seconds=20)

    assert len(driver.pushes) == 1


async def test_unchanged_reschedule_writes_no_row(driver, session_factory):
    await driver.add_auction()

    with record_statements(session_factory) as statements:
        await driver.call_with_locked_user(reschedule_alerts)

    assert {statement.split()[0] for statement in statements} == {"SELECT"}


async def test_statement_count_is_independent_of_item_count(driver, session_factory, user):
    async def count_statements(new_item_count):
        for _ in range(new_item_count):
            await create_item(session_factory, user.id, START_TIME)
        with record_statements(session_factory) as statements:
            await driver.call_with_locked_user(reschedule_alerts)
        return len(statements)

    assert await count_statements(1) == await count_statements(30)
