from datetime import datetime, timedelta

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.alerts.models import ScheduledAlert


async def get_oldest_due_alert_age(
    session: AsyncSession, current_time: datetime
) -> timedelta | None:
    """Return how long the oldest due alert has waited for a worker, or None when none is due."""
    next_attempt_at = col(ScheduledAlert.next_attempt_at)
    oldest_due_time = await session.scalar(
        select(func.min(next_attempt_at)).where(next_attempt_at <= current_time)
    )
    return None if oldest_due_time is None else current_time - oldest_due_time
