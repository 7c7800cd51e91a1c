"""Decides which alerts make a sound when many auctions end in succession."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from going_twice.alerts.models import AlertKind, AlertPrefs, AlertStatus
from going_twice.alerts.planning import Auction, PlannedAlert, PlanningInput
from going_twice.alerts.quiet_hours import is_final_offset

MIN_GROUP_SIZE = 5
MAX_GROUP_GAP = timedelta(minutes=2)
MIN_FINAL_SOUND_INTERVAL = timedelta(minutes=5)
NO_END_TIME = datetime.max.replace(tzinfo=UTC)


@dataclass
class _Group:
    """The countdown alerts of one group, each with its auction, in firing order."""

    thread_id: str
    pending_alerts: list[tuple[PlannedAlert, Auction]]
    fired_alerts: list[tuple[PlannedAlert, Auction]]


def group_alerts(
    planned_alerts: Sequence[PlannedAlert], planning_input: PlanningInput, prefs: AlertPrefs
) -> list[PlannedAlert]:
    """Return `planned_alerts` with their sound, thread and group summary set.

    Ended auctions and fired alerts count too, so a group in progress keeps its result.
    """
    alerts_by_id = {alert.id: alert for alert in planned_alerts}

    def replace_alerts(alerts: Iterable[PlannedAlert]) -> None:
        alerts_by_id.update({alert.id: alert for alert in alerts})

    for group in _create_groups(planned_alerts, planning_input):
        if prefs.alert_grouping_enabled:
            replace_alerts(_summarize_group(group))
        if prefs.final_alert_limit_enabled:
            replace_alerts(_limit_final_sounds(group))
    if prefs.alert_grouping_enabled:
        replace_alerts(_merge_delayed_alerts(alerts_by_id.values(), planning_input.auctions))
    return list(alerts_by_id.values())


def split_into_sequences(auctions: Iterable[Auction]) -> list[list[Auction]]:
    """Order `auctions` by end time, and split them at each gap above `MAX_GROUP_GAP`."""
    sequences: list[list[Auction]] = []
    for auction in sorted(auctions, key=lambda auction: (auction.end_time, auction.id)):
        if sequences and auction.end_time - sequences[-1][-1].end_time <= MAX_GROUP_GAP:
            sequences[-1].append(auction)
        else:
            sequences.append([auction])
    return sequences


def is_delayed(alert: PlannedAlert) -> bool:
    return (
        alert.status is AlertStatus.PENDING
        and alert.fire_at > alert.nominal_fire_at
        and not is_final_offset(alert.offset_minutes)
    )


def _create_groups(
    planned_alerts: Iterable[PlannedAlert], planning_input: PlanningInput
) -> Iterator[_Group]:
    pending_alerts = _index_countdown_alerts(
        alert for alert in planned_alerts if alert.status is AlertStatus.PENDING
    )
    fired_alerts = _index_countdown_alerts(planning_input.fired_alerts)
    for auctions in split_into_sequences(planning_input.auctions.values()):
        if len(auctions) < MIN_GROUP_SIZE:
            continue
        yield _Group(
            thread_id=f"group-{auctions[0].id}",
            pending_alerts=_join_alerts(auctions, pending_alerts),
            fired_alerts=_join_alerts(auctions, fired_alerts),
        )


def _index_countdown_alerts(
    alerts: Iterable[PlannedAlert],
) -> Mapping[UUID | None, list[PlannedAlert]]:
    alerts_by_item_id = defaultdict(list)
    for alert in alerts:
        if alert.kind is AlertKind.COUNTDOWN:
            alerts_by_item_id[alert.watch_item_id].append(alert)
    return alerts_by_item_id


def _join_alerts(
    auctions: Iterable[Auction], alerts_by_item_id: Mapping[UUID | None, list[PlannedAlert]]
) -> list[tuple[PlannedAlert, Auction]]:
    pairs = [(alert, auction) for auction in auctions for alert in alerts_by_item_id[auction.id]]
    return sorted(pairs, key=lambda pair: pair[0].fire_at)


def _summarize_group(group: _Group) -> Iterator[PlannedAlert]:
    """For each offset that is not final, let the first alert sound and announce the others."""
    announced_offsets = {
        alert.offset_minutes
        for alert, auction in group.fired_alerts
        if alert.thread_id is not None and _matches_end_time(alert, auction)
    }
    pairs_by_offset = defaultdict(list)
    for alert, auction in group.pending_alerts:
        threaded_alert = alert._replace(thread_id=group.thread_id)
        pairs_by_offset[alert.offset_minutes].append((threaded_alert, auction))

    for offset_minutes, pairs in pairs_by_offset.items():
        for index, (alert, _) in enumerate(pairs):
            if is_final_offset(offset_minutes):
                yield alert
            elif index > 0 or offset_minutes in announced_offsets:
                yield alert._replace(is_silent=True)
            else:
                yield alert._replace(
                    group_remaining_count=len(pairs) - 1,
                    group_end_time=max(auction.end_time for _, auction in pairs),
                )


def _matches_end_time(alert: PlannedAlert, auction: Auction) -> bool:
    """Return False for an alert that fired before the end time of `auction` changed."""
    return (auction.end_time - alert.nominal_fire_at) / timedelta(minutes=1) == alert.offset_minutes


def _limit_final_sounds(group: _Group) -> Iterator[PlannedAlert]:
    sound_times = [
        alert.fire_at
        for alert, _ in group.fired_alerts
        if is_final_offset(alert.offset_minutes) and not alert.is_silent
    ]
    for alert, auction in group.pending_alerts:
        if not is_final_offset(alert.offset_minutes):
            continue
        is_limited = sound_times and alert.fire_at - sound_times[-1] < MIN_FINAL_SOUND_INTERVAL
        if is_limited and not auction.has_priority:
            yield alert._replace(is_silent=True, thread_id=group.thread_id)
        else:
            sound_times.append(alert.fire_at)


def _merge_delayed_alerts(
    alerts: Iterable[PlannedAlert], auctions: Mapping[UUID, Auction]
) -> Iterator[PlannedAlert]:
    """Of the alerts that quiet hours release together, let the soonest-ending item's sound."""
    end_times: dict[UUID | None, datetime] = {
        auction.id: auction.end_time for auction in auctions.values()
    }
    delayed_alerts = [alert for alert in alerts if is_delayed(alert)]
    delayed_alerts.sort(
        key=lambda alert: (
            # A phone without push shows only countdown alerts on time.
            alert.kind is not AlertKind.COUNTDOWN,
            end_times.get(alert.watch_item_id, NO_END_TIME),
            alert.is_silent,
            alert.id,
        )
    )
    alerts_by_time = defaultdict(list)
    for alert in delayed_alerts:
        alerts_by_time[alert.fire_at].append(alert)

    for fire_at, simultaneous_alerts in alerts_by_time.items():
        thread_id = f"quiet-hours-{fire_at:%Y%m%dT%H%M}" if len(simultaneous_alerts) > 1 else None
        for index, alert in enumerate(simultaneous_alerts):
            yield alert._replace(is_silent=index > 0, thread_id=thread_id or alert.thread_id)
