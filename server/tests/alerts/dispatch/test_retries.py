from datetime import timedelta

import pytest

from going_twice.alerts.models import ScheduledAlert
from tests.support.alerts import PUSH_TOKEN
from tests.support.database import load_rows
from tests.support.push import BlockingPushDelivery


@pytest.fixture
def fail_dispatch(driver, push_delivery):
    async def dispatch_with_failing_token(**elapsed_time):
        push_delivery.failing_tokens.add(PUSH_TOKEN)
        await driver.dispatch_alerts(**elapsed_time)
        push_delivery.failing_tokens.clear()

    return dispatch_with_failing_token


async def test_rejected_push_marks_alert_failed(driver, fail_dispatch):
    await driver.add_auction(minutes_left=2)

    await fail_dispatch()

    assert await driver.list_fire_times("failed") == [(2, "18:00")]


async def test_push_timeout_marks_alert_failed(driver):
    await driver.add_auction(minutes_left=2)
    dispatcher = driver.create_dispatcher(BlockingPushDelivery(), timeout=timedelta(0))

    await dispatcher.dispatch_due_alerts()

    assert await driver.list_fire_times("failed") == [(2, "18:00")]


async def test_retry_has_same_id_and_current_text(driver, fail_dispatch):
    await driver.add_auction(minutes_left=15)
    await fail_dispatch()
    [alert_id] = await driver.list_alert_ids("failed")

    await driver.dispatch_alerts(minutes=3)

    [push] = driver.pushes
    assert (str(push.alert_id), push.title) == (alert_id, "12 minutes left · $40.00")


async def test_retry_delay_grows_to_one_minute(driver, fail_dispatch, session_factory, clock):
    await driver.add_auction(minutes_left=15, offsets_minutes=[15])
    delays_seconds = []

    for _ in range(7):
        await fail_dispatch()
        [alert] = await load_rows(session_factory, ScheduledAlert)
        delays_seconds.append((alert.next_attempt_at - clock.get_current_time()).seconds)
        clock.set_time(alert.next_attempt_at)

    assert delays_seconds == [2, 4, 8, 16, 30, 60, 60]


async def test_retry_goes_only_to_phone_that_failed(driver, fail_dispatch):
    await driver.add_phone("b2b2")
    await driver.add_auction(minutes_left=2)
    await fail_dispatch()
    await fail_dispatch(seconds=2)

    await driver.dispatch_alerts(seconds=4)

    assert driver.pushed_tokens == ["b2b2", "a1a1"]


async def test_outage_until_the_end_leaves_alerts_failed(driver, fail_dispatch):
    await driver.add_auction(minutes_left=15)
    await fail_dispatch()
    await fail_dispatch(minutes=13)

    await driver.dispatch_alerts(minutes=2)

    assert driver.pushes == []
    assert await driver.list_fire_times("failed") == [(2, "18:13"), (15, "18:00")]


async def test_retries_stop_once_smaller_offset_is_due(driver, fail_dispatch):
    await driver.add_auction(minutes_left=15)
    await fail_dispatch()

    await driver.dispatch_alerts(minutes=13)
    await driver.dispatch_alerts(minutes=1)

    assert await driver.list_fire_times("sent") == [(2, "18:13")]


@pytest.mark.parametrize(("outage_hours", "expected_count"), [(23.9, 1), (24, 0)])
async def test_alert_without_end_time_is_retried_for_24_hours(
    driver, fail_dispatch, outage_hours, expected_count
):
    await driver.edit_item(await driver.add_fixed_price_item(), targetPrice="50")
    await fail_dispatch()

    await driver.dispatch_alerts(hours=outage_hours)

    assert len(driver.pushes) == expected_count


async def test_retry_waits_for_end_of_quiet_hours(driver, fail_dispatch):
    await driver.edit_prefs(quietStart="18:05", quietEnd="19:00")
    await driver.add_auction(minutes_left=180)
    await fail_dispatch()

    await driver.dispatch_alerts(minutes=10)
    await driver.dispatch_alerts(minutes=50)

    assert [push.title for push in driver.pushes] == ["2 hours left · $40.00"]


async def test_alert_due_just_before_quiet_hours_is_still_sent(driver):
    await driver.edit_prefs(quietStart="18:01", quietEnd="19:00")
    await driver.add_auction(minutes_left=15.99)

    await driver.dispatch_alerts(minutes=1)

    assert len(driver.pushes) == 1


async def test_invalid_token_is_not_a_failure(driver, push_delivery):
    push_delivery.invalid_tokens.add(PUSH_TOKEN)
    await driver.add_auction(minutes_left=2)

    await driver.dispatch_alerts()

    assert await driver.list_fire_times("sent") == [(2, "18:00")]


async def test_invalid_token_gets_no_later_push(driver, push_delivery):
    await driver.add_auction(minutes_left=15)
    push_delivery.invalid_tokens.add(PUSH_TOKEN)
    await driver.dispatch_alerts()
    push_delivery.invalid_tokens.clear()

    await driver.dispatch_alerts(minutes=13)

    assert driver.pushes == []
