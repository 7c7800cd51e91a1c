import math
from collections.abc import Awaitable, Callable

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from going_twice.alerts.dispatch.dispatcher import AlertDispatcher
from going_twice.alerts.live_activities.updater import ActivityUpdater
from going_twice.alerts.retention import delete_expired_history
from going_twice.clock import Clock
from going_twice.database import SessionFactory
from going_twice.devices.delivery import PushDelivery
from going_twice.devices.pushing import PUSH_LEASE_DURATION, PushSender

DISPATCH_INTERVAL_SECONDS = 0.25
ACTIVITY_INTERVAL_SECONDS = 2


def add_alert_jobs(
    scheduler: AsyncIOScheduler,
    session_factory: SessionFactory,
    push_delivery: PushDelivery | None,
    clock: Clock,
) -> None:
    push_sender = PushSender(push_delivery, session_factory) if push_delivery else None
    dispatcher = AlertDispatcher(session_factory, push_sender, clock)
    _add_push_job(scheduler, dispatcher.dispatch_due_alerts, DISPATCH_INTERVAL_SECONDS)
    if push_sender is not None:
        updater = ActivityUpdater(session_factory, push_sender, clock)
        _add_push_job(scheduler, updater.update_live_activities, ACTIVITY_INTERVAL_SECONDS)
    scheduler.add_job(delete_expired_history, "interval", hours=1, args=[session_factory, clock])


def _add_push_job(
    scheduler: AsyncIOScheduler, job: Callable[[], Awaitable[None]], interval_seconds: float
) -> None:
    # A run lasts as long as its slowest push, so later runs must start while it waits.
    max_instances = math.ceil(PUSH_LEASE_DURATION.total_seconds() / interval_seconds)
    scheduler.add_job(job, "interval", seconds=interval_seconds, max_instances=max_instances)
