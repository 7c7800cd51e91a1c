"""The list of a user's upcoming and past alerts."""

from collections.abc import Set
from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.alerts.details import AlertDetails, load_alert_details
from going_twice.alerts.models import AlertStatus, ScheduledAlert
from going_twice.alerts.schemas import AlertResponse
from going_twice.alerts.text import render_alert_text


async def load_alert_list(
    session: AsyncSession,
    user_id: UUID,
    statuses: Set[AlertStatus],
    limit: int,
    current_time: datetime,
) -> list[AlertResponse]:
    """Return pending alerts soonest first, and any other set of `statuses` newest first."""
    status, fire_at = col(ScheduledAlert.status), col(ScheduledAlert.fire_at)
    query = select(ScheduledAlert.id).where(ScheduledAlert.user_id == user_id, status.in_(statuses))
    if statuses != {AlertStatus.DROPPED}:
        query = query.where(or_(status != AlertStatus.DROPPED, fire_at <= current_time))
    time_order = fire_at.asc() if statuses == {AlertStatus.PENDING} else fire_at.desc()
    alert_ids = await session.exec(query.order_by(time_order, col(ScheduledAlert.id)).limit(limit))
    alerts = await load_alert_details(session, alert_ids.all())
    return [create_alert_response(alert) for alert in alerts]


def create_alert_response(alert: AlertDetails) -> AlertResponse:
    """Use the text that was sent or, before any attempt, the text with the current price."""
    if alert.title is None:
        title, body = render_alert_text(alert, alert.fire_at)
        alert = alert._replace(title=title, body=body)
    return AlertResponse.model_validate(alert)
