import asyncio

from apscheduler.events import EVENT_SCHEDULER_PAUSED
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from going_twice import worker
from going_twice.worker import create_scheduler, run_scheduler
from tests.support.feedback import post_feedback


class BlockingJob:
    def __init__(self):
        self.has_started = asyncio.Event()
        self.can_finish = asyncio.Event()
        self.outcome = asyncio.get_running_loop().create_future()

    async def run_until_released(self):
        self.has_started.set()
        try:
            await self.can_finish.wait()
        except asyncio.CancelledError:
            self.outcome.set_result("cancelled")
        else:
            self.outcome.set_result("finished")


async def stop_scheduler_during_job(scheduler, job):
    scheduler.add_job(job.run_until_released, misfire_grace_time=None)
    async with run_scheduler(scheduler):
        await job.has_started.wait()


async def test_shutdown_waits_for_running_job():
    scheduler, job = AsyncIOScheduler(), BlockingJob()
    scheduler.add_listener(lambda event: job.can_finish.set(), EVENT_SCHEDULER_PAUSED)

    await stop_scheduler_during_job(scheduler, job)

    assert job.outcome.result() == "finished"


async def test_shutdown_cancels_job_after_timeout(monkeypatch):
    monkeypatch.setattr(worker, "SHUTDOWN_TIMEOUT_SECONDS", 0)
    job = BlockingJob()

    await stop_scheduler_during_job(AsyncIOScheduler(), job)

    assert await job.outcome == "cancelled"


async def test_scheduled_job_mails_feedback(services, user, mail_sink):
    await post_feedback(user.client)
    jobs_by_name = {job.name: job for job in create_scheduler(services).get_jobs()}
    job = jobs_by_name["mail_due_feedback"]

    await job.func(*job.args)

    assert [message["To"] for message in mail_sink.messages] == ["support@example.com"]
