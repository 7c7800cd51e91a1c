import pytest

from going_twice.alerts.notices import create_outbid_alerts, create_reconnect_alert
from going_twice.marketplace.listings import BidStatus


async def add_outbid_auction(driver, **columns):
    item = await driver.add_auction(
        **{"minutes_left": 90, "title": "1986 Rookie #57", "bid_status": BidStatus.OUTBID} | columns
    )
    await driver.call_with_locked_user(create_outbid_alerts, [item.id])
    return item


async def test_outbid_alert_is_sent_once(driver):
    await add_outbid_auction(driver)

    await driver.dispatch_alerts()
    await driver.sync_alerts()
    await driver.dispatch_alerts(minutes=1)

    [push] = driver.pushes
    assert push.title == "You’re outbid · $40.00"
    assert push.body == "1986 Rookie #57 — $40.00 — 1 hour 30 minutes left"


@pytest.mark.parametrize("columns", [{"alerts_enabled": False}, {"minutes_left": 0}])
async def test_item_that_is_off_or_past_its_end_gets_no_outbid_alert(driver, columns):
    await add_outbid_auction(driver, **columns)

    assert await driver.list_alerts() == []


async def test_no_outbid_alert_while_all_alerts_are_off(driver):
    await driver.edit_prefs(enabled=False)

    await add_outbid_auction(driver)

    assert await driver.list_alerts() == []


@pytest.mark.parametrize(
    ("bid_status", "expected_kinds"), [(BidStatus.OUTBID, ["outbid"]), (BidStatus.WINNING, [])]
)
async def test_delayed_outbid_alert_is_sent_only_if_still_true(driver, bid_status, expected_kinds):
    await driver.edit_prefs(quietStart="17:00", quietEnd="19:00")
    item = await add_outbid_auction(driver)

    await driver.sync_item(item, bid_status=bid_status)
    await driver.dispatch_alerts(hours=1)

    assert [push.kind for push in driver.pushes] == expected_kinds


async def test_reconnect_alert_names_no_item(driver):
    await driver.call_with_locked_user(create_reconnect_alert)

    await driver.dispatch_alerts()

    [push] = driver.pushes
    assert (push.kind, push.title, push.watch_item_id) == ("reconnect", "Reconnect eBay", None)


async def test_reconnect_alert_waits_for_end_of_quiet_hours(driver):
    await driver.edit_prefs(quietStart="17:00", quietEnd="19:00")

    await driver.call_with_locked_user(create_reconnect_alert)
    await driver.sync_alerts()

    assert await driver.list_fire_times() == [(None, "19:00")]
