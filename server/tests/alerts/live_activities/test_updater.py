import asyncio
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from going_twice.alerts.live_activities.updater import ActivityUpdater
from going_twice.devices.pushing import PushSender
from tests.support.push import BlockingPushDelivery

START_TOKEN = "5555"
UPDATE_TOKEN = "7777"


@pytest.fixture(autouse=True)
async def register_start_token(driver):
    await report_activities(driver)


@pytest.fixture
def push_activities(push_delivery, session_factory, clock):
    """Advance the clock, run the updater and return the token and event of each new push."""
    updater = ActivityUpdater(session_factory, PushSender(push_delivery, session_factory), clock)

    async def run_updater(elapsed_seconds=5):
        push_delivery.activity_deliveries.clear()
        clock.advance_time(timedelta(seconds=elapsed_seconds))
        await updater.update_live_activities()
        deliveries = push_delivery.activity_deliveries
        return [(delivery.push_token, delivery.push.event) for delivery in deliveries]

    return run_updater


async def report_activities(driver, running_id=None, dismissed_id=None, token=UPDATE_TOKEN):
    running_activity = {"watchItemId": str(running_id), "pushToken": token}
    await driver.report_device(
        liveActivityStartToken=START_TOKEN,
        runningActivities=[running_activity] if running_id else [],
        dismissedItemIds=[str(dismissed_id)] if dismissed_id else [],
    )


@pytest.fixture
async def running_item(driver, push_activities):
    """An auction that ends at 18:20, and whose activity has the current content."""
    item = await driver.add_auction(minutes_left=20, title="Base set")
    await report_activities(driver, running_id=item.id)
    await push_activities()
    return item


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"), [(59, []), (60, [(START_TOKEN, "start")])]
)
async def test_start_is_pushed_in_last_hour(driver, push_activities, elapsed_seconds, expected):
    await driver.add_auction(minutes_left=61)

    assert await push_activities(elapsed_seconds) == expected


async def test_start_is_pushed_once(driver, push_activities):
    await driver.add_auction()
    await push_activities()

    await report_activities(driver)

    assert await push_activities() == []


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"), [(299, []), (300, [(START_TOKEN, "start")])]
)
async def test_start_waits_for_quiet_hours(driver, push_activities, elapsed_seconds, expected):
    await driver.edit_prefs(quietStart="17:00", quietEnd="18:05")
    await driver.add_auction()

    assert await push_activities(elapsed_seconds) == expected


async def test_failed_start_is_retried(driver, push_activities, push_delivery):
    await driver.add_auction()
    push_delivery.failing_tokens.add(START_TOKEN)
    await push_activities()
    push_delivery.failing_tokens.clear()

    assert await push_activities() == [(START_TOKEN, "start")]


async def test_running_activity_without_token_is_not_started_again(driver, push_activities):
    item = await driver.add_auction()

    await report_activities(driver, running_id=item.id, token=None)

    assert await push_activities() == []


async def test_dismissed_activity_stays_dismissed_after_later_report(driver, push_activities):
    item = await driver.add_auction()
    await report_activities(driver, dismissed_id=item.id)

    await report_activities(driver)

    assert await push_activities() == []


async def test_activity_whose_token_became_invalid_is_not_restarted(
    driver, running_item, push_activities, push_delivery
):
    await driver.sync_item(running_item, bid_count=1)
    push_delivery.invalid_tokens.add(UPDATE_TOKEN)
    await push_activities()
    push_delivery.invalid_tokens.clear()

    assert await push_activities() == []


@pytest.mark.usefixtures("running_item")
async def test_unchanged_activity_gets_no_push(push_activities):
    assert await push_activities() == []


async def test_new_bid_is_pushed_to_activity(driver, running_item, push_activities, push_delivery):
    await driver.sync_item(running_item, current_price=Decimal("42.50"), bid_count=3)

    assert await push_activities() == [(UPDATE_TOKEN, "update")]
    assert push_delivery.activity_deliveries[0].push.content == {
        "title": "Base set",
        "priceText": "$42.50",
        "bidCountText": "3 bids",
        "endTimeEpochSeconds": 1799605200,
    }


@pytest.mark.usefixtures("running_item")
async def test_next_auction_replaces_the_one_that_ended(driver, push_activities):
    await driver.add_auction(minutes_left=40)

    pushes = await push_activities(elapsed_seconds=20 * 60)

    assert pushes == [(UPDATE_TOKEN, "end"), (START_TOKEN, "start")]


@pytest.mark.usefixtures("running_item")
async def test_end_is_pushed_once(push_activities):
    await push_activities(elapsed_seconds=20 * 60)

    assert await push_activities() == []


async def test_activity_of_deleted_item_is_ended(driver, push_activities):
    await report_activities(driver, running_id=uuid4())

    assert await push_activities() == [(UPDATE_TOKEN, "end")]


async def test_activity_that_a_sooner_auction_replaced_is_started_again(driver, push_activities):
    item = await driver.add_auction(minutes_left=50)
    await push_activities()
    await report_activities(driver, running_id=item.id)
    await driver.add_auction(minutes_left=10)
    await push_activities()

    assert await push_activities(elapsed_seconds=10 * 60) == [(START_TOKEN, "start")]


async def test_report_during_start_push_does_not_repeat_it(
    driver, push_activities, session_factory, clock
):
    await driver.add_auction()
    slow_delivery = BlockingPushDelivery()
    updater = ActivityUpdater(session_factory, PushSender(slow_delivery, session_factory), clock)
    update_task = asyncio.create_task(updater.update_live_activities())
    await slow_delivery.wait_for_push()

    await report_activities(driver)
    concurrent_pushes = await push_activities(elapsed_seconds=2)
    slow_delivery.release_pushes()
    await update_task

    assert concurrent_pushes == []
