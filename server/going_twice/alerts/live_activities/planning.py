"""Computes the pushes that make a phone's live activities equal to the selection."""

from collections.abc import Iterator, Mapping, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from going_twice.alerts.quiet_hours import QuietHours
from going_twice.alerts.schemas import LiveActivityResponse
from going_twice.devices.delivery import ActivityContent, ActivityEvent, ActivityPush, PushAddress
from going_twice.devices.models import ActivityState, Device, LiveActivity

START_PUSH_PERIOD = timedelta(hours=1)
# iOS ignores an end push whose content it cannot decode, although it removes the activity at once.
BLANK_CONTENT: ActivityContent = {
    "title": "",
    "priceText": "",
    "bidCountText": "",
    "endTimeEpochSeconds": 0,
}


class DeviceSnapshot(NamedTuple):
    device: Device
    # Keyed by item id.
    activities: Mapping[UUID, LiveActivity]
    selection: Sequence[LiveActivityResponse]
    quiet_hours: QuietHours | None


def plan_activity_pushes(
    snapshot: DeviceSnapshot, current_time: datetime
) -> list[tuple[PushAddress, ActivityPush]]:
    """Return the pushes in sending order: an end push frees the slot that a start push needs."""
    return [
        (PushAddress(token, snapshot.device.push_environment), push)
        for token, push in (
            *_plan_running_activity_pushes(snapshot, current_time),
            *_plan_start_pushes(snapshot, current_time),
        )
    ]


def _plan_running_activity_pushes(
    snapshot: DeviceSnapshot, current_time: datetime
) -> Iterator[tuple[str, ActivityPush]]:
    selected_items = {item.watch_item_id: item for item in snapshot.selection}
    for item_id, activity in snapshot.activities.items():
        token = activity.push_token
        if token is None:
            continue
        if item_id not in selected_items:
            content = activity.pushed_content or BLANK_CONTENT
            yield token, ActivityPush(ActivityEvent.END, item_id, content, current_time)
            continue
        update_push = _create_push(ActivityEvent.UPDATE, selected_items[item_id])
        if update_push.content != activity.pushed_content:
            yield token, update_push


def _plan_start_pushes(
    snapshot: DeviceSnapshot, current_time: datetime
) -> Iterator[tuple[str, ActivityPush]]:
    token = snapshot.device.live_activity_start_token
    if token is None or (snapshot.quiet_hours and current_time in snapshot.quiet_hours):
        return
    for item in snapshot.selection:
        activity = snapshot.activities.get(item.watch_item_id)
        can_start = activity is None or (
            activity.state is ActivityState.INACTIVE and not activity.is_start_pushed
        )
        if can_start and item.end_time - current_time <= START_PUSH_PERIOD:
            yield token, _create_push(ActivityEvent.START, item)


def _create_push(event: ActivityEvent, item: LiveActivityResponse) -> ActivityPush:
    content: ActivityContent = {
        "title": item.title,
        "priceText": item.price_text,
        "bidCountText": item.bid_count_text,
        "endTimeEpochSeconds": item.end_time.timestamp(),
    }
    return ActivityPush(event, item.watch_item_id, content, item.end_time)
