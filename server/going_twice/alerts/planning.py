"""Computes which alerts a user should have, and when each one fires."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from going_twice.alerts.models import AlertKind, AlertStatus
from going_twice.alerts.quiet_hours import QuietHours, apply_quiet_hours

# After a changed end time, an offset that has fired is repeated only beyond this delay.
MIN_REPEAT_DELAY = timedelta(minutes=5)

# The item id, kind and offset. A user has at most one upcoming alert for each key.
AlertKey = tuple[UUID | None, AlertKind, int | None]


class Auction(NamedTuple):
    """An item that has an end time and alerts enabled."""

    id: UUID
    end_time: datetime
    offsets_minutes: Sequence[int]
    # False once it has ended. It then gets no alert, but remains a member of its group.
    is_active: bool = True
    # It is pinned, has a target price or has the user's bid.
    has_priority: bool = False


class AlertRequest(NamedTuple):
    watch_item_id: UUID | None
    kind: AlertKind
    nominal_fire_at: datetime
    offset_minutes: int | None = None


class PlannedAlert(NamedTuple):
    """The schedule columns of a `ScheduledAlert`."""

    id: UUID
    watch_item_id: UUID | None
    kind: AlertKind
    offset_minutes: int | None
    status: AlertStatus
    nominal_fire_at: datetime
    fire_at: datetime
    is_silent: bool = False
    thread_id: str | None = None
    group_remaining_count: int | None = None
    group_end_time: datetime | None = None


@dataclass(frozen=True)
class PlanningInput:
    auctions: Mapping[UUID, Auction]
    # Requests for the kinds other than countdown.
    notices: Sequence[AlertRequest]
    # Stored alerts that no phone has shown, cancelled ones included. Their ids can be reused.
    upcoming_alerts: Sequence[PlannedAlert]
    # Stored alerts that are due, being sent or sent, oldest first. They are never changed.
    fired_alerts: Sequence[PlannedAlert]
    quiet_hours: QuietHours | None
    current_time: datetime


def plan_alerts(planning_input: PlanningInput) -> list[PlannedAlert]:
    """Return the new version of each upcoming alert, and the alerts to add."""
    upcoming_alerts = {_get_key(alert): alert for alert in planning_input.upcoming_alerts}
    requests = {
        _get_key(request): request
        for request in (
            *_request_countdown_alerts(planning_input, upcoming_alerts),
            *planning_input.notices,
        )
    }
    requested_alerts = [
        _plan_alert(request, upcoming_alerts.get(key), planning_input)
        for key, request in requests.items()
    ]
    obsolete_alerts = [
        _cancel_obsolete_alert(alert, planning_input.current_time)
        for key, alert in upcoming_alerts.items()
        if key not in requests
    ]
    return [*_cancel_simultaneous_alerts(requested_alerts), *obsolete_alerts]


def _get_key(alert: AlertRequest | PlannedAlert) -> AlertKey:
    return alert.watch_item_id, alert.kind, alert.offset_minutes


def _request_countdown_alerts(
    planning_input: PlanningInput, upcoming_alerts: Mapping[AlertKey, PlannedAlert]
) -> Iterator[AlertRequest]:
    current_time = planning_input.current_time
    fired_times = {_get_key(alert): alert.nominal_fire_at for alert in planning_input.fired_alerts}
    last_fired_times = {
        alert.watch_item_id: alert.nominal_fire_at
        for alert in planning_input.fired_alerts
        if alert.kind is AlertKind.COUNTDOWN
    }

    def is_superseded(request: AlertRequest) -> bool:
        last_fired_time = last_fired_times.get(request.watch_item_id)
        return last_fired_time is not None and last_fired_time > request.nominal_fire_at

    def is_required(request: AlertRequest) -> bool:
        key = _get_key(request)
        upcoming_alert = upcoming_alerts.get(key)
        if key in fired_times:
            # A pending repeat stays pending as its time approaches, so its delay has a fixed start.
            is_pending = upcoming_alert and upcoming_alert.status is AlertStatus.PENDING
            start_time = fired_times[key] if is_pending else current_time
            return request.nominal_fire_at > start_time + MIN_REPEAT_DELAY
        if upcoming_alert:
            # Also after its nominal time: quiet hours delayed it, or the end time moved earlier.
            return not (upcoming_alert.status is AlertStatus.DROPPED and is_superseded(request))
        return request.nominal_fire_at >= current_time

    requests = (
        AlertRequest(
            auction.id, AlertKind.COUNTDOWN, auction.end_time - timedelta(minutes=offset), offset
        )
        for auction in planning_input.auctions.values()
        if auction.is_active and auction.end_time > current_time
        for offset in auction.offsets_minutes
    )
    return filter(is_required, requests)


def _plan_alert(
    request: AlertRequest, upcoming_alert: PlannedAlert | None, planning_input: PlanningInput
) -> PlannedAlert:
    earliest_time = max(request.nominal_fire_at, planning_input.current_time)
    fire_at = apply_quiet_hours(earliest_time, request.offset_minutes, planning_input.quiet_hours)
    auction = planning_input.auctions.get(request.watch_item_id) if request.watch_item_id else None
    is_dropped = auction is not None and fire_at >= auction.end_time
    return PlannedAlert(
        id=upcoming_alert.id if upcoming_alert else uuid4(),
        watch_item_id=request.watch_item_id,
        kind=request.kind,
        offset_minutes=request.offset_minutes,
        status=AlertStatus.DROPPED if is_dropped else AlertStatus.PENDING,
        nominal_fire_at=request.nominal_fire_at,
        fire_at=request.nominal_fire_at if is_dropped else fire_at,
    )


def _cancel_obsolete_alert(alert: PlannedAlert, current_time: datetime) -> PlannedAlert:
    is_in_history = alert.status is AlertStatus.DROPPED and alert.fire_at <= current_time
    return alert if is_in_history else alert._replace(status=AlertStatus.CANCELLED)


def _cancel_simultaneous_alerts(alerts: Iterable[PlannedAlert]) -> Iterator[PlannedAlert]:
    """Of an item's countdown alerts that have the same `fire_at`, keep the smallest offset."""
    occupied_slots = set()
    for alert in sorted(alerts, key=lambda alert: alert.nominal_fire_at, reverse=True):
        slot = (alert.watch_item_id, alert.kind, alert.fire_at)
        yield alert._replace(status=AlertStatus.CANCELLED) if slot in occupied_slots else alert
        occupied_slots.add(slot)
