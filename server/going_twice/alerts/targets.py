"""Target alerts: one alert each time an item's price becomes at most its target."""

from datetime import datetime
from uuid import UUID

from sqlmodel import and_, col, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import User
from going_twice.alerts.conditions import IS_ITEM_ALERTING, IS_TARGET_MET, is_item_unexpired
from going_twice.alerts.models import AlertKind, AlertStatus, ScheduledAlert
from going_twice.alerts.planning import AlertRequest
from going_twice.alerts.prefs import load_prefs
from going_twice.alerts.schedule import reschedule_alerts
from going_twice.watchlist.models import WatchItem
from going_twice.watchlist.version import mark_watchlist_changed

IS_TARGET_EXCEEDED = and_(
    col(WatchItem.target_currency) == WatchItem.currency,
    col(WatchItem.target_price) < WatchItem.current_price,
)
# For example, alerts were turned off while quiet hours delayed it.
IS_TARGET_ALERT_CANCELLED = (
    select(func.bool_and(col(ScheduledAlert.status) == AlertStatus.CANCELLED))
    .where(
        ScheduledAlert.watch_item_id == WatchItem.id,
        ScheduledAlert.kind == AlertKind.TARGET,
        ScheduledAlert.nominal_fire_at == WatchItem.target_notified_at,
    )
    .scalar_subquery()
)


async def update_target_alerts(session: AsyncSession, user: User, current_time: datetime) -> None:
    """Create and cancel target alerts of `user`, whose row `session` must have locked."""
    update_items = (
        update(WatchItem).where(col(WatchItem.user_id) == user.id).returning(col(WatchItem.id))
    )
    is_notified = col(WatchItem.target_notified_at).is_not(None)

    reset_rows = await session.exec(
        update_items.where(is_notified, or_(IS_TARGET_EXCEEDED, IS_TARGET_ALERT_CANCELLED)).values(
            target_notified_at=None
        )
    )
    met_item_ids: set[UUID] = set()
    if (await load_prefs(session, user.id)).enabled:
        met_rows = await session.exec(
            update_items.where(
                ~is_notified, IS_TARGET_MET, IS_ITEM_ALERTING, is_item_unexpired(current_time)
            ).values(target_notified_at=current_time)
        )
        met_item_ids = set(met_rows.scalars())

    if changed_item_ids := met_item_ids.union(reset_rows.scalars()):
        notices = [
            AlertRequest(item_id, AlertKind.TARGET, current_time) for item_id in met_item_ids
        ]
        await reschedule_alerts(session, user, current_time, notices, changed_item_ids)
        await mark_watchlist_changed(session, user)
