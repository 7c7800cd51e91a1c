"""The headers and JSON payloads of APNs requests. The app's iOS extensions decode them."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import NamedTuple

from going_twice.devices.delivery import ActivityEvent, ActivityPush, AlertPush

IMMEDIATE_PRIORITY = "10"
DEFERRABLE_PRIORITY = "5"
# iOS limits immediate live-activity updates, so only those this close to the end are immediate.
IMMEDIATE_UPDATE_PERIOD = timedelta(minutes=5)


class ApnsRequest(NamedTuple):
    headers: dict[str, str]
    payload: Mapping[str, object]


def create_alert_request(push: AlertPush, topic: str) -> ApnsRequest:
    headers = {
        "apns-push-type": "alert",
        "apns-topic": topic,
        "apns-priority": IMMEDIATE_PRIORITY,
        "apns-collapse-id": str(push.alert_id),
        "apns-expiration": str(_get_epoch_seconds(push.expires_at)),
    }
    aps = {
        "alert": {"title": push.title, "body": push.body},
        "sound": None if push.is_silent else "default",
        "thread-id": push.thread_id,
        "interruption-level": "passive" if push.is_silent else "time-sensitive",
        "mutable-content": 1,
    }
    payload = {
        "aps": _omit_null_values(aps),
        "alertId": push.alert_id,
        "watchItemId": push.watch_item_id,
        "kind": push.kind,
        "fireAtEpochSeconds": _get_epoch_seconds(push.fire_at),
        "cancelledAlertIds": push.cancelled_alert_ids,
    }
    return ApnsRequest(headers, _omit_null_values(payload))


def create_activity_request(push: ActivityPush, topic: str, current_time: datetime) -> ApnsRequest:
    is_deferrable = (
        push.event is ActivityEvent.UPDATE
        and push.end_time - current_time > IMMEDIATE_UPDATE_PERIOD
    )
    headers = {
        "apns-push-type": "liveactivity",
        "apns-topic": f"{topic}.push-type.liveactivity",
        "apns-priority": DEFERRABLE_PRIORITY if is_deferrable else IMMEDIATE_PRIORITY,
    }
    aps: dict[str, object] = {
        "timestamp": _get_epoch_seconds(current_time),
        "event": push.event,
        "content-state": push.content,
    }
    end_seconds = _get_epoch_seconds(push.end_time)
    if push.event is ActivityEvent.END:
        aps["dismissal-date"] = end_seconds
    else:
        aps["stale-date"] = end_seconds
        headers["apns-expiration"] = str(end_seconds)
    if push.event is ActivityEvent.START:
        aps |= {
            "attributes-type": "AuctionActivityAttributes",
            "attributes": {"watchItemId": push.watch_item_id},
            "input-push-token": 1,
            # Required for a start. It has no sound, because the countdown alerts have.
            "alert": {"title": "Ending soon", "body": push.content["title"]},
        }
    return ApnsRequest(headers, {"aps": aps})


def _get_epoch_seconds(instant: datetime) -> int:
    return int(instant.timestamp())


def _omit_null_values(values: Mapping[str, object]) -> dict[str, object]:
    return {key: value for key, value in values.items() if value is not None}
