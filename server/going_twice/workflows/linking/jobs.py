from apscheduler.schedulers.asyncio import AsyncIOScheduler

from going_twice.marketplace.revocations import revoke_due_tokens
from going_twice.marketplace.states import delete_expired_states
from going_twice.workflows.services import Services


def add_linking_jobs(scheduler: AsyncIOScheduler, services: Services) -> None:
    session_factory, clock = services.session_factory, services.clock
    scheduler.add_job(
        revoke_due_tokens,
        "interval",
        args=[session_factory, services.marketplace_client, services.token_cipher, clock],
        seconds=5,
        # A run that waits for eBay's timeout overlaps the next two.
        max_instances=3,
    )
    scheduler.add_job(delete_expired_states, "interval", args=[session_factory, clock], minutes=10)
