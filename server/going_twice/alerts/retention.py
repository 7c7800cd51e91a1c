from datetime import timedelta

from sqlmodel import col, delete, select

from going_twice.alerts.models import ScheduledAlert
from going_twice.clock import Clock
from going_twice.database import SessionFactory
from going_twice.devices.models import LiveActivity

RETENTION_PERIOD = timedelta(days=7)


async def delete_expired_history(session_factory: SessionFactory, clock: Clock) -> None:
    cutoff_time = clock.get_current_time() - RETENTION_PERIOD
    expired_alert_ids = (
        select(ScheduledAlert.id)
        .where(ScheduledAlert.fire_at < cutoff_time)
        .with_for_update(skip_locked=True)
    )
    async with session_factory.begin() as session:
        await session.exec(delete(LiveActivity).where(col(LiveActivity.created_at) < cutoff_time))
        await session.exec(
            delete(ScheduledAlert).where(col(ScheduledAlert.id).in_(expired_alert_ids))
        )
