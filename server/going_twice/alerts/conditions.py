"""SQL conditions that scheduling, dispatch and the alert lists share."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, case, or_, outerjoin
from sqlmodel import col

from going_twice.alerts.models import AlertKind, AlertPrefs, ScheduledAlert
from going_twice.marketplace.listings import BidStatus
from going_twice.watchlist.models import ItemState, WatchItem

# A user has no `AlertPrefs` row before their first edit.
ARE_ALERTS_ENABLED = col(AlertPrefs.enabled).is_not(False)

IS_ITEM_ALERTING = and_(col(WatchItem.state) == ItemState.ACTIVE, col(WatchItem.alerts_enabled))

IS_TARGET_MET = and_(
    col(WatchItem.target_currency) == WatchItem.currency,
    col(WatchItem.target_price) >= WatchItem.current_price,
).is_(True)

ALERTS_WITH_ITEM_AND_PREFS = outerjoin(
    ScheduledAlert, WatchItem, col(WatchItem.id) == ScheduledAlert.watch_item_id
).outerjoin(AlertPrefs, col(AlertPrefs.user_id) == ScheduledAlert.user_id)

# Whether the reason for a row of `ALERTS_WITH_ITEM_AND_PREFS` still holds.
IS_ALERT_APPLICABLE = case(
    (col(ScheduledAlert.kind) == AlertKind.TEST, True),
    (~ARE_ALERTS_ENABLED, False),
    (col(ScheduledAlert.kind) == AlertKind.RECONNECT, True),
    (~IS_ITEM_ALERTING, False),
    (
        col(ScheduledAlert.kind) == AlertKind.TARGET,
        and_(IS_TARGET_MET, col(WatchItem.target_notified_at).is_not(None)),
    ),
    (
        col(ScheduledAlert.kind) == AlertKind.OUTBID,
        col(WatchItem.bid_status).is_not_distinct_from(BidStatus.OUTBID),
    ),
    else_=True,
)


def is_item_unexpired(current_time: datetime) -> ColumnElement[bool]:
    """Return the condition that an item has no end time, or one after `current_time`."""
    return or_(col(WatchItem.end_time).is_(None), col(WatchItem.end_time) > current_time)
