"""The worker's scheduler. Its jobs claim rows in the database, so any number of workers can run."""

import asyncio
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager
from datetime import UTC
from enum import StrEnum

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from going_twice.accounts.cleanup import delete_expired_account_rows
from going_twice.alerts.jobs import add_alert_jobs
from going_twice.feedback.mailing import mail_due_feedback
from going_twice.shutdown import SHUTDOWN_TIMEOUT_SECONDS
from going_twice.workflows.linking.jobs import add_linking_jobs
from going_twice.workflows.services import Services
from going_twice.workflows.sync.jobs import add_sync_jobs


class JobGroup(StrEnum):
    ALERTS = "alerts"
    # Syncs, token revocation, feedback mail and clean-up.
    BACKGROUND = "background"


def create_scheduler(
    services: Services, job_groups: Collection[JobGroup] = tuple(JobGroup)
) -> AsyncIOScheduler:
    # By default APScheduler skips a run that a busy event loop delayed by more than a second.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    if JobGroup.ALERTS in job_groups:
        add_alert_jobs(scheduler, services.session_factory, services.push_delivery, services.clock)
    if JobGroup.BACKGROUND in job_groups:
        _add_background_jobs(scheduler, services)
    return scheduler


def _add_background_jobs(scheduler: AsyncIOScheduler, services: Services) -> None:
    session_factory, clock = services.session_factory, services.clock

    add_sync_jobs(scheduler, services)
    add_linking_jobs(scheduler, services)
    scheduler.add_job(
        mail_due_feedback,
        "interval",
        seconds=2,
        args=[services.settings, session_factory, services.mail_sender, clock],
    )
    scheduler.add_job(
        delete_expired_account_rows, "interval", minutes=10, args=[session_factory, clock]
    )


@asynccontextmanager
async def run_scheduler(scheduler: AsyncIOScheduler) -> AsyncIterator[None]:
    """Run `scheduler`. On exit, running jobs get `SHUTDOWN_TIMEOUT_SECONDS` to finish."""
    unrelated_tasks = asyncio.all_tasks()
    scheduler.start()
    try:
        yield
    finally:
        # `shutdown` cancels running coroutines, whose alerts would then wait for a lease to expire.
        scheduler.pause()
        if job_tasks := asyncio.all_tasks() - unrelated_tasks:
            await asyncio.wait(job_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
