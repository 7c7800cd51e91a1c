"""Each item starts at USD 40.00, and the clock at 18:00 UTC."""

from decimal import Decimal

import pytest


@pytest.fixture
async def item(driver):
    return await driver.add_fixed_price_item(title="Base set")


async def test_met_target_on_fixed_price_item_sends_alert(driver, item):
    await driver.edit_item(item, targetPrice="50")

    await driver.dispatch_alerts()

    [push] = driver.pushes
    assert (push.kind, push.watch_item_id) == ("target", item.id)
    assert (push.title, push.body) == ("At or under your target · $40.00", "Base set — $40.00")


@pytest.mark.parametrize(("target_price", "expected_count"), [("40.00", 1), ("39.99", 0)])
async def test_target_is_met_at_equal_price(driver, item, target_price, expected_count):
    await driver.edit_item(item, targetPrice=target_price)

    await driver.dispatch_alerts()

    assert len(driver.pushes) == expected_count


async def test_alert_repeats_only_after_price_rose_above_target(driver, item):
    await driver.edit_item(item, targetPrice="50")
    push_counts = []

    for price in (40, 40, 55, 45, 44):
        await driver.sync_item(item, current_price=Decimal(price))
        await driver.dispatch_alerts(seconds=1)
        push_counts.append(len(driver.pushes))

    assert push_counts == [1, 1, 1, 2, 2]


@pytest.mark.parametrize(("second_target", "expected_count"), [("45", 2), ("50.00", 1)])
async def test_only_changed_target_alerts_again(driver, item, second_target, expected_count):
    await driver.edit_item(item, targetPrice="50")
    await driver.dispatch_alerts(seconds=1)

    await driver.edit_item(item, targetPrice=second_target)
    await driver.dispatch_alerts(seconds=1)

    assert len(driver.pushes) == expected_count


async def test_price_is_checked_again_at_sending(driver, item):
    await driver.edit_item(item, targetPrice="50")
    await driver.sync_item(item, current_price=Decimal(55))

    await driver.dispatch_alerts()

    assert [alert["status"] for alert in await driver.list_alerts()] == ["cancelled"]


async def test_temporary_change_of_currency_does_not_repeat_alert(driver):
    item = await driver.add_fixed_price_item()
    await driver.edit_item(item, targetPrice="50")
    await driver.dispatch_alerts(seconds=1)

    await driver.sync_item(item, currency="GBP")
    await driver.sync_item(item, currency="USD")
    await driver.dispatch_alerts()

    assert len(driver.pushes) == 1


async def test_target_in_another_currency_is_not_compared(driver, item):
    await driver.edit_item(item, targetPrice="35")

    await driver.sync_item(item, current_price=Decimal(30), currency="GBP")

    assert await driver.list_alerts() == []


async def test_target_alert_waits_until_alerts_are_enabled(driver, item):
    await driver.edit_prefs(enabled=False)
    await driver.edit_item(item, targetPrice="50")
    await driver.dispatch_alerts(minutes=10)

    await driver.edit_prefs(enabled=True)
    await driver.dispatch_alerts()

    assert await driver.list_fire_times("sent") == [(None, "18:10")]


async def test_item_with_alerts_off_gets_no_target_alert(driver, item):
    await driver.edit_item(item, targetPrice="30", alertsEnabled=False)

    await driver.sync_item(item, current_price=Decimal(25))

    assert await driver.list_alerts() == []


class TestDuringQuietHours:
    @pytest.fixture(autouse=True)
    async def meet_target_in_window(self, driver, item):
        await driver.edit_prefs(quietStart="17:00", quietEnd="19:00")
        await driver.edit_item(item, targetPrice="50")

    async def test_alert_is_delayed_to_window_end(self, driver):
        assert await driver.list_fire_times() == [(None, "19:00")]

    async def test_price_rise_cancels_alert(self, driver, item):
        await driver.sync_item(item, current_price=Decimal(55))

        assert await driver.list_fire_times() == []

    async def test_price_that_rises_and_falls_again_sends_one_alert(self, driver, item):
        await driver.sync_item(item, current_price=Decimal(55))
        await driver.sync_item(item, current_price=Decimal(45))

        await driver.dispatch_alerts(hours=1)

        assert [push.title for push in driver.pushes] == ["At or under your target · $45.00"]

    async def test_alert_cancelled_by_turning_item_off_is_sent_when_it_is_on(self, driver, item):
        await driver.edit_item(item, alertsEnabled=False)
        await driver.dispatch_alerts(hours=2)

        await driver.edit_item(item, alertsEnabled=True)
        await driver.dispatch_alerts()

        assert await driver.list_fire_times("sent") == [(None, "20:00")]

    async def test_alert_of_auction_that_ends_in_window_is_dropped(self, driver):
        auction = await driver.add_auction(minutes_left=30, offsets_minutes=[])

        await driver.edit_item(auction, targetPrice="50")

        assert await driver.list_fire_times("dropped") == [(None, "18:00")]
