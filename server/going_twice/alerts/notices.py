"""Alerts that an event causes. The caller's `session` must have locked the user's row."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import User
from going_twice.alerts.conditions import IS_ITEM_ALERTING, is_item_unexpired
from going_twice.alerts.models import AlertKind, ScheduledAlert
from going_twice.alerts.planning import AlertRequest
from going_twice.alerts.schedule import reschedule_alerts
from going_twice.record_sets import match_any_id
from going_twice.watchlist.models import WatchItem


async def create_outbid_alerts(
    session: AsyncSession, user: User, item_ids: Collection[UUID], current_time: datetime
) -> None:
    """Alert for each of `item_ids`, which turned to outbid, that is alerting and takes bids."""
    alerting_item_ids = await session.exec(
        select(WatchItem.id).where(
            col(WatchItem.id) == match_any_id(item_ids),
            IS_ITEM_ALERTING,
            is_item_unexpired(current_time),
        )
    )
    notices = [
        AlertRequest(item_id, AlertKind.OUTBID, current_time) for item_id in alerting_item_ids
    ]
    if notices:
        await reschedule_alerts(session, user, current_time, notices)


async def create_reconnect_alert(session: AsyncSession, user: User, current_time: datetime) -> None:
    notice = AlertRequest(None, AlertKind.RECONNECT, current_time)
    await reschedule_alerts(session, user, current_time, [notice])


def create_test_alert(session: AsyncSession, user: User, current_time: datetime) -> UUID:
    """Add an alert that is due at once, whatever the preferences, and return its id."""
    alert = ScheduledAlert(
        user_id=user.id,
        kind=AlertKind.TEST,
        nominal_fire_at=current_time,
        fire_at=current_time,
        scheduled_at=current_time,
        next_attempt_at=current_time,
    )
    session.add(alert)
    return alert.id
