"""Loads the links that may be due, with the facts that `schedule.py` decides on."""

from datetime import datetime

from sqlalchemy import ColumnElement, func, select
from sqlmodel import and_, col, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.alerts.models import AlertKind, AlertStatus, ScheduledAlert
from going_twice.marketplace.models import MarketplaceLink
from going_twice.watchlist.models import ItemState, WatchItem
from going_twice.workflows.sync.call_plan import REFRESH_WINDOW, CallPlan
from going_twice.workflows.sync.lease import match_claimable_links
from going_twice.workflows.sync.schedule import PRE_ALERT_LEAD_TIME, SyncCandidate


def match_countdown_alerts(start_time: datetime, end_time: datetime) -> ColumnElement[bool]:
    """Match the pending countdown alerts that fire after `start_time`, up to `end_time`."""
    return and_(
        ScheduledAlert.kind == AlertKind.COUNTDOWN,
        ScheduledAlert.status == AlertStatus.PENDING,
        ScheduledAlert.fire_at > start_time,
        ScheduledAlert.fire_at <= end_time,
    )


def match_ending_items(max_end_time: datetime) -> ColumnElement[bool]:
    return and_(WatchItem.state == ItemState.ACTIVE, col(WatchItem.end_time) <= max_end_time)


async def load_candidates(
    session: AsyncSession, plan: CallPlan, current_time: datetime
) -> list[SyncCandidate]:
    user_id, last_sync_at = col(MarketplaceLink.user_id), col(MarketplaceLink.last_sync_at)
    end_time = col(WatchItem.end_time)
    imminent_alerts = (
        select(col(ScheduledAlert.user_id), func.max(ScheduledAlert.fire_at).label("fire_at"))
        .where(match_countdown_alerts(current_time, current_time + PRE_ALERT_LEAD_TIME))
        .group_by(col(ScheduledAlert.user_id))
        .subquery()
    )
    ending_items = (
        select(user_id, func.min(end_time).filter(end_time > last_sync_at).label("end_time"))
        .join(WatchItem, col(WatchItem.user_id) == user_id)
        .where(match_ending_items(current_time + REFRESH_WINDOW))
        .group_by(user_id)
        .subquery()
    )
    has_ending_item = ending_items.c.user_id.is_not(None)
    connection = await session.connection()
    result = await connection.execute(
        select(
            user_id,
            last_sync_at,
            col(MarketplaceLink.page_count),
            col(MarketplaceLink.last_sync_failed_at),
            col(MarketplaceLink.sync_failure_count),
            imminent_alerts.c.fire_at.label("imminent_alert_time"),
            ending_items.c.end_time.label("unconfirmed_end_time"),
            has_ending_item.label("has_ending_item"),
        )
        .outerjoin(imminent_alerts, imminent_alerts.c.user_id == user_id)
        .outerjoin(ending_items, ending_items.c.user_id == user_id)
        .where(
            match_claimable_links(current_time),
            or_(
                imminent_alerts.c.user_id.is_not(None),
                has_ending_item,
                col(MarketplaceLink.sync_failure_count) > 0,
                last_sync_at.is_(None),
                last_sync_at <= current_time - plan.routine_interval,
            ),
        )
    )
    return [SyncCandidate(**row) for row in result.mappings()]
