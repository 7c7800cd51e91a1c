import asyncio
import json
from datetime import timedelta

import psycopg
import pytest
from sqlmodel import select

from going_twice.accounts.updates import UPDATE_CHANNEL
from going_twice.alerts.models import ScheduledAlert
from tests.support.push import WAIT_TIMEOUT_SECONDS, BlockingPushDelivery


class SelectivePushDelivery:
    """Accepts every push at once, except that it awaits `handle_push()` for one item."""

    def __init__(self, item, handle_push):
        self._item = item
        self._handle_push = handle_push

    async def send_push(self, address, push):
        if push.watch_item_id == self._item.id:
            await self._handle_push()


@pytest.fixture
async def items(driver):
    """Two auctions that each have a due alert."""
    return [await driver.add_auction(minutes_left=2) for _ in range(2)]


@pytest.fixture
async def receive_update(items, database_url):
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {UPDATE_CHANNEL}")

        async def receive_next_update():
            notifications = connection.notifies(timeout=WAIT_TIMEOUT_SECONDS, stop_after=1)
            updates = [json.loads(notification.payload) async for notification in notifications]
            return updates[0]

        yield receive_next_update


async def list_sent_item_ids(driver):
    return {alert["watchItemId"] for alert in await driver.list_alerts("sent")}


async def test_sent_alert_is_published_to_open_apps(driver, user, receive_update):
    await driver.dispatch_alerts()

    assert await receive_update() == {"user_id": str(user.id), "topics": ["alerts"]}


async def test_alert_is_published_while_another_of_its_batch_hangs(driver, items, receive_update):
    release_event = asyncio.Event()
    gateway = SelectivePushDelivery(items[0], release_event.wait)
    dispatcher = driver.create_dispatcher(gateway, timeout=timedelta(hours=1))

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(dispatcher.dispatch_due_alerts())
        await receive_update()
        sent_item_ids = await list_sent_item_ids(driver)
        release_event.set()

    assert sent_item_ids == {str(items[1].id)}


async def test_unexpected_error_in_one_push_does_not_lose_other_outcomes(driver, items):
    async def raise_error():
        raise RuntimeError("gateway defect")

    dispatcher = driver.create_dispatcher(SelectivePushDelivery(items[0], raise_error))

    with pytest.raises(RuntimeError, match="gateway defect"):
        await dispatcher.dispatch_due_alerts()

    assert await list_sent_item_ids(driver) == {str(items[1].id)}


async def test_outcome_of_locked_alert_is_recorded_after_the_others(
    driver, items, receive_update, session_factory
):
    gateway = BlockingPushDelivery()
    lock = select(ScheduledAlert).filter_by(watch_item_id=items[0].id).with_for_update()

    async with asyncio.TaskGroup() as tasks, session_factory.begin() as session:
        tasks.create_task(driver.create_dispatcher(gateway).dispatch_due_alerts())
        await gateway.wait_for_push()
        await session.exec(lock)
        gateway.release_pushes()
        await receive_update()
        item_ids_during_lock = await list_sent_item_ids(driver)

    assert item_ids_during_lock == {str(items[1].id)}
    assert await list_sent_item_ids(driver) == {str(item.id) for item in items}
