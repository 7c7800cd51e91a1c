"""Loads alerts with the item and user columns that their text and delivery depend on."""

from collections.abc import Collection, Sequence
from datetime import datetime, time
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from going_twice.accounts.models import User
from going_twice.alerts.conditions import ALERTS_WITH_ITEM_AND_PREFS
from going_twice.alerts.models import AlertKind, AlertPrefs, AlertStatus, ScheduledAlert
from going_twice.marketplace.models import MarketplaceLink
from going_twice.record_sets import match_any_id
from going_twice.watchlist.models import WatchItem


class ItemDetails(NamedTuple):
    title: str
    variation: str
    current_price: Decimal
    currency: str
    end_time: datetime | None
    price_seen_at: datetime


class AlertDetails(NamedTuple):
    item: ItemDetails | None
    id: UUID
    user_id: UUID
    watch_item_id: UUID | None
    kind: AlertKind
    offset_minutes: int | None
    status: AlertStatus
    fire_at: datetime
    is_silent: bool
    thread_id: str | None
    group_remaining_count: int | None
    group_end_time: datetime | None
    attempt_count: int
    delivered_session_ids: Sequence[UUID]
    sent_at: datetime | None
    title: str | None
    body: str | None
    timezone: str
    locale: str
    quiet_start: time | None
    quiet_end: time | None


ITEM_COLUMN_COUNT = len(ItemDetails._fields)

# The columns of `ItemDetails`, then those of `AlertDetails`.
DETAILS_QUERY = Select[*tuple[object, ...]](
    col(WatchItem.title),
    col(WatchItem.variation),
    col(WatchItem.current_price),
    col(WatchItem.currency),
    col(WatchItem.end_time),
    func.coalesce(WatchItem.price_last_seen_at, MarketplaceLink.last_sync_at, WatchItem.updated_at),
    col(ScheduledAlert.id),
    col(ScheduledAlert.user_id),
    col(ScheduledAlert.watch_item_id),
    col(ScheduledAlert.kind),
    col(ScheduledAlert.offset_minutes),
    col(ScheduledAlert.status),
    col(ScheduledAlert.fire_at),
    col(ScheduledAlert.is_silent),
    col(ScheduledAlert.thread_id),
    col(ScheduledAlert.group_remaining_count),
    col(ScheduledAlert.group_end_time),
    col(ScheduledAlert.attempt_count),
    col(ScheduledAlert.delivered_session_ids),
    col(ScheduledAlert.sent_at),
    col(ScheduledAlert.title),
    col(ScheduledAlert.body),
    col(User.timezone),
    col(User.locale),
    col(AlertPrefs.quiet_start),
    col(AlertPrefs.quiet_end),
).select_from(
    ALERTS_WITH_ITEM_AND_PREFS.join(User, col(User.id) == ScheduledAlert.user_id).outerjoin(
        MarketplaceLink, col(MarketplaceLink.user_id) == ScheduledAlert.user_id
    )
)


async def load_alert_details(
    session: AsyncSession, alert_ids: Collection[UUID]
) -> list[AlertDetails]:
    """Return the alerts that still exist, in the order of `alert_ids`."""
    rows = await session.exec(
        DETAILS_QUERY.where(col(ScheduledAlert.id) == match_any_id(alert_ids))
    )
    alerts = {alert.id: alert for alert in map(_parse_row, rows.all())}
    return [alerts[alert_id] for alert_id in alert_ids if alert_id in alerts]


def _parse_row(row: Sequence[object]) -> AlertDetails:
    item = None if row[0] is None else ItemDetails._make(row[:ITEM_COLUMN_COUNT])
    return AlertDetails._make((item, *row[ITEM_COLUMN_COUNT:]))
