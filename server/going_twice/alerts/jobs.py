from apscheduler.schedulers.asyncio import AsyncIOScheduler

from going_twice.alerts.dispatch.dispatcher import AlertDispatcher
from going_twice.alerts.live_activities.updater import ActivityUpdater
from going_twice.alerts.retention import delete_expired_history
from going_twice.clock import Clock
from going_twice.database import SessionFactory
from going_twice.devices.delivery import PushDelivery
from going_twice.devices.pushing import PushSender

DISPATCH_INTERVAL_SECONDS = 0.5
ACTIVITY_INTERVAL_SECONDS = 2
# A run lasts as long as its slowest push, so later runs must start while it waits for a timeout.
MAX_OVERLAPPING_RUNS = 60


def add_alert_jobs(
    scheduler: AsyncIOScheduler,
    session_factory: SessionFactory,
    push_delivery: PushDelivery | None,
    clock: Clock,
) -> None:
    push_sender = PushSender(push_delivery, session_factory) if push_delivery else None
    scheduler.add_job(
        AlertDispatcher(session_factory, push_sender, clock).dispatch_due_alerts,
        "interval",
        seconds=DISPATCH_INTERVAL_SECONDS,
        max_instances=MAX_OVERLAPPING_RUNS,
    )
    if push_sender is not None:
        scheduler.add_job(
            ActivityUpdater(session_factory, push_sender, clock).update_live_activities,
            "interval",
            seconds=ACTIVITY_INTERVAL_SECONDS,
            max_instances=MAX_OVERLAPPING_RUNS,
        )
    scheduler.add_job(delete_expired_history, "interval", hours=1, args=[session_factory, clock])
