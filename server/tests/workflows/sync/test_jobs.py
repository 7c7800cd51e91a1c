"""Runs the jobs as the scheduler would, with their registered arguments."""

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from going_twice.workflows.linking.jobs import add_linking_jobs
from going_twice.workflows.sync.jobs import add_sync_jobs
from tests.support.ebay import fetch_link


async def run_registered_jobs(add_jobs, services):
    scheduler = AsyncIOScheduler()
    add_jobs(scheduler, services)
    for job in scheduler.get_jobs():
        await job.func(*job.args)


async def test_sync_jobs_sync_a_new_link(user, services):
    await run_registered_jobs(add_sync_jobs, services)

    assert (await fetch_link(user))["lastSyncAt"] == "2027-01-10T18:00:00Z"


async def test_linking_jobs_revoke_an_unlinked_token(user, services, fake_ebay):
    await user.client.delete("/marketplace/link")

    await run_registered_jobs(add_linking_jobs, services)

    assert fake_ebay.revoked_usernames == ["test_collector"]
