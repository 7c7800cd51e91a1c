"""Leases due alerts to one worker, and loads what their delivery needs."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Text
from sqlalchemy.orm import aliased
from sqlmodel import and_, cast, col, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from going_twice.alerts.conditions import ALERTS_WITH_ITEM_AND_PREFS, IS_ALERT_APPLICABLE
from going_twice.alerts.details import AlertDetails, load_alert_details
from going_twice.alerts.local_schedule import MAX_LOCAL_ALERT_COUNT, PUSH_FALLBACK_DELAY
from going_twice.alerts.models import DELIVERABLE_STATUSES, AlertStatus, ScheduledAlert
from going_twice.devices.delivery import PushAddress
from going_twice.devices.models import Device, PushEnvironment
from going_twice.devices.pushing import PUSH_LEASE_DURATION
from going_twice.record_sets import match_any_id


class Recipient(NamedTuple):
    session_id: UUID
    address: PushAddress
    cancelled_alert_ids: list[str]


class ClaimedAlert(NamedTuple):
    alert: AlertDetails
    # Its reason no longer holds, or a later alert of its item and kind became due with it.
    is_obsolete: bool
    # Every phone of the user that has a push token.
    recipients: Sequence[Recipient]


async def claim_due_alerts(
    session: AsyncSession, limit: int, current_time: datetime
) -> list[ClaimedAlert]:
    """Lease at most `limit` alerts. Another worker claims them again if the lease expires."""
    next_attempt_at = col(ScheduledAlert.next_attempt_at)
    due_alerts = (
        select(ScheduledAlert.id)
        .where(next_attempt_at <= current_time)
        .order_by(next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    claim = (
        update(ScheduledAlert)
        .where(col(ScheduledAlert.id) == due_alerts.c.id)
        .values(
            next_attempt_at=current_time + PUSH_LEASE_DURATION,
            attempt_count=ScheduledAlert.attempt_count + 1,
        )
        .returning(col(ScheduledAlert.id))
        .execution_options(synchronize_session=False)
    )
    alert_ids = (await session.exec(claim)).scalars().all()
    if not alert_ids:
        return []

    alerts = await load_alert_details(session, alert_ids)
    obsolete_ids = await _find_obsolete_ids(session, alert_ids, current_time)
    recipients = await _load_recipients(session, {alert.user_id for alert in alerts}, current_time)
    return [
        ClaimedAlert(alert, alert.id in obsolete_ids, recipients[alert.user_id]) for alert in alerts
    ]


async def _find_obsolete_ids(
    session: AsyncSession, alert_ids: Sequence[UUID], current_time: datetime
) -> set[UUID]:
    query = (
        select(ScheduledAlert.id)
        .select_from(ALERTS_WITH_ITEM_AND_PREFS)
        .where(
            col(ScheduledAlert.id) == match_any_id(alert_ids),
            or_(~IS_ALERT_APPLICABLE, _is_superseded(current_time)),
        )
    )
    return set(await session.exec(query))


def _is_superseded(current_time: datetime) -> ColumnElement[bool]:
    later_alert = aliased(ScheduledAlert)
    is_superseding = and_(
        col(later_alert.kind) == ScheduledAlert.kind,
        col(later_alert.status).in_(DELIVERABLE_STATUSES),
        col(later_alert.nominal_fire_at) > ScheduledAlert.nominal_fire_at,
        col(later_alert.fire_at) <= current_time,
        func.coalesce(later_alert.sent_at, current_time) >= ScheduledAlert.fire_at,
    )
    # With EXISTS, the planner can choose the index on `fire_at`, which is quadratic in a burst.
    return (
        select(func.bool_or(is_superseding))
        .where(col(later_alert.watch_item_id) == ScheduledAlert.watch_item_id)
        .scalar_subquery()
    )


async def _load_recipients(
    session: AsyncSession, user_ids: set[UUID], current_time: datetime
) -> Mapping[UUID, list[Recipient]]:
    recently_cancelled_ids = (
        select(cast(ScheduledAlert.id, Text))
        .where(
            ScheduledAlert.user_id == Device.user_id,
            col(ScheduledAlert.status).in_([AlertStatus.CANCELLED, AlertStatus.DROPPED]),
            ScheduledAlert.fire_at > current_time - PUSH_FALLBACK_DELAY,
        )
        .order_by(col(ScheduledAlert.scheduled_at).desc(), col(ScheduledAlert.fire_at))
        .limit(MAX_LOCAL_ALERT_COUNT)
        .scalar_subquery()
    )
    rows = await session.exec(
        Select[UUID, UUID, str, PushEnvironment, list[str]](
            col(Device.user_id),
            col(Device.session_id),
            col(Device.push_token),
            col(Device.push_environment),
            func.array(recently_cancelled_ids),
        ).where(col(Device.user_id) == match_any_id(user_ids), col(Device.push_token).is_not(None))
    )
    recipients = defaultdict(list)
    for user_id, session_id, push_token, environment, cancelled_alert_ids in rows:
        address = PushAddress(push_token, environment)
        recipients[user_id].append(Recipient(session_id, address, cancelled_alert_ids))
    return recipients
