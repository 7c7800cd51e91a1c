import asyncio
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from going_twice.alerts.jobs import add_alert_jobs
from going_twice.devices.delivery import ActivityPush, AlertPush
from going_twice.worker import run_scheduler
from tests.support.alerts import PUSH_TOKEN
from tests.support.push import BlockingPushDelivery


async def test_jobs_push_alerts_and_live_activities(driver, session_factory, clock):
    await driver.report_device(pushToken=PUSH_TOKEN, liveActivityStartToken="5555")
    await driver.add_auction(minutes_left=2)
    gateway = BlockingPushDelivery()
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    add_alert_jobs(scheduler, session_factory, gateway, clock)
    for job in scheduler.get_jobs():
        job.modify(next_run_time=datetime.now(UTC))

    async with run_scheduler(scheduler):
        pushes = await asyncio.gather(gateway.wait_for_push(), gateway.wait_for_push())
        gateway.release_pushes()

    assert {type(push) for push in pushes} == {AlertPush, ActivityPush}
