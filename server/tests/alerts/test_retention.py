from datetime import timedelta

from going_twice.alerts.retention import delete_expired_history


async def test_only_alerts_over_seven_days_old_are_deleted(driver, user, session_factory, clock):
    await user.client.post("/alerts/test")
    await driver.dispatch_alerts(minutes=1)
    await user.client.post("/alerts/test")
    await driver.dispatch_alerts()
    clock.advance_time(timedelta(days=7))

    await delete_expired_history(session_factory, clock)

    assert await driver.list_fire_times("sent") == [(None, "18:01")]


async def test_deleting_sent_target_alert_does_not_repeat_it(driver, session_factory, clock):
    await driver.edit_item(await driver.add_fixed_price_item(), targetPrice="50")
    await driver.dispatch_alerts()
    clock.advance_time(timedelta(days=8))

    await delete_expired_history(session_factory, clock)
    await driver.sync_alerts()

    assert await driver.list_alerts() == []
