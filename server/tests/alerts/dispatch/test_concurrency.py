import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta

from sqlmodel import select

from going_twice.alerts.dispatch import dispatcher as dispatcher_module
from going_twice.alerts.dispatch.claims import claim_due_alerts
from going_twice.alerts.dispatch.outcomes import create_attempt_outcome
from going_twice.alerts.dispatch.recording import record_outcomes
from going_twice.alerts.models import ScheduledAlert
from going_twice.alerts.text import AlertText
from tests.support.clock import START_TIME
from tests.support.faults import block_writes, wait_for_blocked_statements
from tests.support.push import BlockingPushDelivery


async def claim_without_sending(session_factory):
    """Leave the state of a worker that was killed after its claim."""
    async with session_factory.begin() as session:
        return await claim_due_alerts(session, 100, START_TIME)


@asynccontextmanager
async def block_dispatch(dispatcher, gateway):
    """Yield a push that stays in progress until the block exits."""
    dispatch_task = asyncio.create_task(dispatcher.dispatch_due_alerts())
    try:
        yield await gateway.wait_for_push()
    finally:
        gateway.release_pushes()
        await dispatch_task


def block_push(driver):
    gateway = BlockingPushDelivery()
    return block_dispatch(driver.create_dispatcher(gateway), gateway)


async def test_concurrent_workers_send_each_alert_once(driver, push_delivery, monkeypatch):
    monkeypatch.setattr(dispatcher_module, "BATCH_SIZE", 2)
    monkeypatch.setattr(dispatcher_module, "MAX_DELIVERIES_IN_PROGRESS", 2)
    items = [await driver.add_auction(minutes_left=2) for _ in range(15)]
    dispatchers = [driver.create_dispatcher(push_delivery) for _ in range(3)]

    await asyncio.gather(*(dispatcher.dispatch_due_alerts() for dispatcher in dispatchers))

    assert sorted(push.watch_item_id for push in driver.pushes) == sorted(item.id for item in items)


async def test_alerts_of_killed_worker_are_sent_with_the_same_ids(driver, session_factory):
    for _ in range(40):
        await driver.add_auction(minutes_left=2)
    claimed_alerts = await claim_without_sending(session_factory)

    await driver.dispatch_alerts(seconds=15)

    assert len(driver.pushes) == 40
    assert {push.alert_id for push in driver.pushes} == {claim.alert.id for claim in claimed_alerts}


async def test_leased_alert_is_not_sent_by_another_worker(driver, session_factory):
    await driver.add_auction(minutes_left=2)
    await claim_without_sending(session_factory)

    await driver.dispatch_alerts(seconds=14)

    assert driver.pushes == []


async def test_outcome_of_expired_lease_is_ignored(driver, session_factory):
    await driver.add_auction(minutes_left=2)
    [claim] = await claim_without_sending(session_factory)
    await driver.dispatch_alerts(seconds=15)
    text = AlertText("Title", "Body")
    failure = create_attempt_outcome(
        claim.alert, text, [], has_failed=True, current_time=START_TIME
    )

    await record_outcomes(session_factory, [failure])

    assert await driver.list_fire_times("sent") == [(2, "18:00")]


async def test_locked_alert_does_not_block_other_alerts(driver, session_factory):
    locked_item = await driver.add_auction(minutes_left=2)
    other_item = await driver.add_auction(minutes_left=2)
    lock = select(ScheduledAlert).filter_by(watch_item_id=locked_item.id).with_for_update()

    async with session_factory.begin() as session:
        await session.exec(lock)
        await driver.dispatch_alerts()

    assert [push.watch_item_id for push in driver.pushes] == [other_item.id]


async def test_hanging_push_does_not_delay_later_alert(driver, clock):
    await driver.add_auction(minutes_left=2)
    later_item = await driver.add_auction(minutes_left=2.1)
    gateway = BlockingPushDelivery()
    dispatcher = driver.create_dispatcher(gateway, timeout=timedelta(hours=1))

    async with block_dispatch(dispatcher, gateway):
        clock.advance_time(timedelta(seconds=6))
        async with block_dispatch(dispatcher, gateway) as later_push:
            assert later_push.watch_item_id == later_item.id


async def test_no_connection_is_held_during_push(driver, session_factory):
    await driver.add_auction(minutes_left=2)
    gateway = BlockingPushDelivery()
    dispatcher = driver.create_dispatcher(gateway)

    async with block_dispatch(dispatcher, gateway):
        # This returns once the blocked call has finished claiming.
        await dispatcher.dispatch_due_alerts()

        assert session_factory.kw["bind"].pool.checkedout() == 0


async def test_reschedule_during_push_neither_cancels_nor_repeats_alert(driver):
    item = await driver.add_auction(minutes_left=2)

    async with block_push(driver):
        await driver.sync_item(item, end_time=item.end_time + timedelta(seconds=5))

    assert [alert["status"] for alert in await driver.list_alerts()] == ["sent"]


async def test_account_can_be_deleted_during_push(driver, user):
    await driver.add_auction(minutes_left=2)

    async with block_push(driver):
        response = await user.client.delete("/account")

    assert response.status_code == 204


async def test_alert_whose_lease_expired_during_its_claim_waits_for_the_next_claim(
    driver, services, clock
):
    await driver.add_auction(minutes_left=2)

    async with asyncio.TaskGroup() as tasks, block_writes(services, ScheduledAlert):
        tasks.create_task(driver.dispatch_alerts())
        await wait_for_blocked_statements(services, "%UPDATE scheduled_alerts%")
        clock.advance_time(timedelta(seconds=15))
    push_count_after_stall = len(driver.pushes)
    await driver.dispatch_alerts()

    assert (push_count_after_stall, len(driver.pushes)) == (0, 1)
