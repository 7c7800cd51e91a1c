"""The title and body of an alert."""

from datetime import datetime, timedelta
from typing import NamedTuple

from going_twice.alerts.details import AlertDetails, ItemDetails
from going_twice.alerts.formatting import format_duration, format_local_time, format_price
from going_twice.alerts.models import AlertKind

MAX_SHORT_OFFSET_MINUTES = 15
SHORT_OFFSET_MAX_PRICE_AGE = timedelta(minutes=2)
DEFAULT_MAX_PRICE_AGE = timedelta(minutes=15)
# Keeps a push within the payload limit of APNs. eBay's titles have at most 80 characters.
MAX_ITEM_NAME_LENGTH = 200


class AlertText(NamedTuple):
    title: str
    body: str


ACCOUNT_ALERT_TEXTS = {
    AlertKind.RECONNECT: AlertText(
        "Reconnect eBay",
        "Your watchlist has stopped syncing. Reconnect to keep prices and alerts up to date.",
    ),
    AlertKind.TEST: AlertText("Test alert", "Alerts are working. This is how they will arrive."),
}
NOTICE_HEADLINES = {AlertKind.TARGET: "At or under your target", AlertKind.OUTBID: "You’re outbid"}


def render_alert_text(alert: AlertDetails, display_time: datetime) -> AlertText:
    """Return the text of `alert` for a notification that appears at `display_time`."""
    item = alert.item
    if item is None:
        return ACCOUNT_ALERT_TEXTS[alert.kind]

    price_text = format_price(item.current_price, item.currency, alert.locale)
    time_left_text = _format_time_left(item.end_time, display_time)
    headline = NOTICE_HEADLINES.get(alert.kind, time_left_text)
    price_prefix = "last seen " if _is_price_stale(alert, item) else ""
    body_parts = (format_item_name(item.title, item.variation), price_text, time_left_text)
    return AlertText(
        title=f"{headline} · {price_prefix}{price_text}",
        body=" — ".join(filter(None, body_parts)) + _format_group_summary(alert, display_time),
    )


def format_item_name(title: str, variation: str) -> str:
    name = f"{title} ({variation})" if variation else title
    return name if len(name) <= MAX_ITEM_NAME_LENGTH else f"{name[: MAX_ITEM_NAME_LENGTH - 1]}…"


def _format_time_left(end_time: datetime | None, display_time: datetime) -> str:
    return "" if end_time is None else f"{format_duration(end_time - display_time)} left"


def _is_price_stale(alert: AlertDetails, item: ItemDetails) -> bool:
    price_age = alert.fire_at - item.price_seen_at
    if alert.offset_minutes is not None and alert.offset_minutes <= MAX_SHORT_OFFSET_MINUTES:
        return price_age > SHORT_OFFSET_MAX_PRICE_AGE
    return price_age > DEFAULT_MAX_PRICE_AGE


def _format_group_summary(alert: AlertDetails, display_time: datetime) -> str:
    if not alert.group_remaining_count or alert.group_end_time is None:
        return ""
    end_text = format_local_time(alert.group_end_time, display_time, alert.timezone, alert.locale)
    return f", and {alert.group_remaining_count} more by {end_text}"
