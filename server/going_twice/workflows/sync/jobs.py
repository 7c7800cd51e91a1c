from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from going_twice.workflows.services import Services
from going_twice.workflows.sync.budget import update_call_plan
from going_twice.workflows.sync.expiry import delete_inactive_items, end_unconfirmed_items
from going_twice.workflows.sync.poller import SyncPoller
from going_twice.workflows.sync.schedule import MAX_RUNNING_SYNCS

POLL_INTERVAL_SECONDS = 1
INTERVAL_SECONDS_BY_JOB = {
    end_unconfirmed_items: 5,
    update_call_plan: 60,
    delete_inactive_items: 60,
}


def add_sync_jobs(scheduler: AsyncIOScheduler, services: Services) -> None:
    scheduler.add_job(
        SyncPoller(services).run_due_syncs,
        "interval",
        seconds=POLL_INTERVAL_SECONDS,
        # A poll lasts as long as the syncs that it claimed; the next ones start meanwhile.
        max_instances=MAX_RUNNING_SYNCS + 1,
    )
    for job, seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(
            job, "interval", args=[services], seconds=seconds, next_run_time=datetime.now(UTC)
        )
