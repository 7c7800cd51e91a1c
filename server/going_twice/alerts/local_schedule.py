"""The countdown alerts that a phone schedules itself, so that they need no network."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.alerts.conditions import ALERTS_WITH_ITEM_AND_PREFS, IS_ALERT_APPLICABLE
from going_twice.alerts.details import AlertDetails, load_alert_details
from going_twice.alerts.models import DELIVERABLE_STATUSES, AlertKind, ScheduledAlert
from going_twice.alerts.schemas import LocalAlertResponse, LocalScheduleResponse
from going_twice.alerts.text import render_alert_text
from going_twice.watchlist.models import WatchItem

# iOS keeps at most 64 scheduled notifications for an app.
MAX_LOCAL_ALERT_COUNT = 48
GUARANTEED_ITEM_COUNT = 32
# The time that a push has to arrive and cancel the local copy.
PUSH_FALLBACK_DELAY = timedelta(seconds=30)


class Candidate(NamedTuple):
    alert_id: UUID
    watch_item_id: UUID
    end_time: datetime


def select_local_alerts(candidates: Sequence[Candidate]) -> list[Candidate]:
    """Select the last alert of each of the soonest items, then the soonest other `candidates`.

    `candidates` and the result are in firing order.
    """
    last_alerts = {candidate.watch_item_id: candidate for candidate in candidates}.values()
    selection = set(sorted(last_alerts, key=lambda alert: alert.end_time)[:GUARANTEED_ITEM_COUNT])
    other_alerts = [candidate for candidate in candidates if candidate not in selection]
    selection.update(other_alerts[: MAX_LOCAL_ALERT_COUNT - len(selection)])
    return [candidate for candidate in candidates if candidate in selection]


async def load_local_schedule(
    session: AsyncSession, user_id: UUID, is_push_enabled: bool, current_time: datetime
) -> LocalScheduleResponse:
    delay = PUSH_FALLBACK_DELAY if is_push_enabled else timedelta(0)
    rows = await session.exec(
        select(ScheduledAlert.id, WatchItem.id, WatchItem.end_time)
        .select_from(ALERTS_WITH_ITEM_AND_PREFS)
        .where(
            ScheduledAlert.user_id == user_id,
            ScheduledAlert.kind == AlertKind.COUNTDOWN,
            col(ScheduledAlert.status).in_(DELIVERABLE_STATUSES),
            ScheduledAlert.fire_at > current_time - delay,
            col(WatchItem.end_time) > current_time,
            IS_ALERT_APPLICABLE,
        )
        .order_by(col(ScheduledAlert.fire_at), col(ScheduledAlert.is_silent), col(WatchItem.id))
    )
    selection = select_local_alerts([Candidate._make(row) for row in rows])
    end_times = {candidate.alert_id: candidate.end_time for candidate in selection}
    return LocalScheduleResponse(
        alerts=[
            _create_local_alert(alert, end_times[alert.id], delay)
            for alert in await load_alert_details(session, end_times)
        ],
        is_push_enabled=is_push_enabled,
    )


def _create_local_alert(
    alert: AlertDetails, end_time: datetime, delay: timedelta
) -> LocalAlertResponse:
    # Quiet hours can release an alert less than `delay` before the end.
    trigger_at = min(alert.fire_at + delay, end_time - timedelta(seconds=1))
    text = render_alert_text(alert, trigger_at)
    return LocalAlertResponse.model_validate(
        {**alert._asdict(), **text._asdict(), "trigger_at": trigger_at, "end_time": end_time}
    )
