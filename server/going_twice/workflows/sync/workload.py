"""Measures how many marketplace calls the active links need before the quota resets."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, ScalarSelect, Subquery, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.alerts.models import ScheduledAlert
from going_twice.marketplace.models import LinkStatus, MarketplaceLink
from going_twice.watchlist.models import WatchItem
from going_twice.workflows.sync.call_plan import REFRESH_WINDOW, Workload
from going_twice.workflows.sync.candidates import match_countdown_alerts, match_ending_items
from going_twice.workflows.sync.schedule import (
    END_CONFIRMATION_DELAY,
    MAX_PRICE_AGE,
    PRE_ALERT_LEAD_TIME,
)

IS_LINK_ACTIVE = col(MarketplaceLink.status) == LinkStatus.ACTIVE
PAGE_COUNT = col(MarketplaceLink.page_count)


async def load_workload(
    session: AsyncSession, resets_at: datetime, current_time: datetime
) -> Workload:
    refresh_windows = _select_refresh_windows(resets_at, current_time)
    connection = await session.connection()
    result = await connection.execute(
        select(
            select(func.sum(PAGE_COUNT)).where(IS_LINK_ACTIVE).scalar_subquery(),
            _sum_page_counts(_select_pre_alert_syncs(resets_at, current_time)),
            _sum_page_counts(_select_end_confirmations(resets_at, current_time)),
            _sum_page_counts(refresh_windows, weight=refresh_windows.c.seconds),
        )
    )
    page_count, pre_alert_call_count, confirmation_call_count, refresh_seconds = (
        int(total or 0) for total in result.one()
    )
    return Workload(
        page_count=page_count,
        urgent_call_count=pre_alert_call_count + confirmation_call_count,
        refresh_duration=timedelta(seconds=refresh_seconds),
    )


def _sum_page_counts(rows: Subquery, weight: ColumnElement[int] | int = 1) -> ScalarSelect[int]:
    return (
        select(func.sum(PAGE_COUNT * weight))
        .join_from(MarketplaceLink, rows, rows.c.user_id == MarketplaceLink.user_id)
        .where(IS_LINK_ACTIVE)
        .scalar_subquery()
    )


def _select_pre_alert_syncs(resets_at: datetime, current_time: datetime) -> Subquery:
    # One sync serves all of a user's alerts in one bin.
    bin_width = MAX_PRICE_AGE - PRE_ALERT_LEAD_TIME
    time_bin = func.date_bin(bin_width, ScheduledAlert.fire_at, current_time)
    return (
        select(col(ScheduledAlert.user_id), time_bin)
        .where(match_countdown_alerts(current_time, resets_at + PRE_ALERT_LEAD_TIME))
        .distinct()
        .subquery()
    )


def _select_end_confirmations(resets_at: datetime, current_time: datetime) -> Subquery:
    time_bin = func.date_bin(END_CONFIRMATION_DELAY, WatchItem.end_time, current_time)
    return (
        select(col(WatchItem.user_id), time_bin)
        .where(match_ending_items(resets_at))
        .distinct()
        .subquery()
    )


def _select_refresh_windows(resets_at: datetime, current_time: datetime) -> Subquery:
    """Select each auction's REFRESH_WINDOW, less its overlap with the user's previous one."""
    user_id, end_time = col(WatchItem.user_id), col(WatchItem.end_time)
    previous_end_time = func.lag(end_time).over(partition_by=user_id, order_by=end_time)
    window_start = func.greatest(end_time - REFRESH_WINDOW, previous_end_time, current_time)
    window_end = func.least(end_time, resets_at)
    seconds = func.greatest(func.extract("epoch", window_end - window_start), 0)
    return (
        select(user_id, seconds.label("seconds"))
        .where(match_ending_items(resets_at + REFRESH_WINDOW))
        .subquery()
    )
