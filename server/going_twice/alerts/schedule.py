"""Keeps a user's stored alerts equal to the plan for their items and preferences."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from going_twice.accounts.models import User
from going_twice.accounts.updates import UpdateTopic, publish_update
from going_twice.alerts.conditions import ALERTS_WITH_ITEM_AND_PREFS, IS_ALERT_APPLICABLE
from going_twice.alerts.grouping import group_alerts
from going_twice.alerts.models import (
    DELIVERABLE_STATUSES,
    AlertKind,
    AlertPrefs,
    AlertStatus,
    ScheduledAlert,
)
from going_twice.alerts.planning import (
    AlertRequest,
    Auction,
    PlannedAlert,
    PlanningInput,
    plan_alerts,
)
from going_twice.alerts.prefs import load_prefs
from going_twice.alerts.quiet_hours import create_quiet_hours
from going_twice.record_sets import create_record_set
from going_twice.watchlist.models import ItemState, WatchItem

SCHEDULE_COLUMNS = [getattr(ScheduledAlert, name) for name in PlannedAlert._fields]


async def reschedule_alerts(
    session: AsyncSession,
    user: User,
    current_time: datetime,
    new_notices: Sequence[AlertRequest] = (),
) -> None:
    """Create, move and cancel alerts of `user`, whose row `session` must have locked.

    An alert that is already due is left to dispatch, which checks that it still applies.
    """
    prefs = await load_prefs(session, user.id)
    is_planned = and_(ScheduledAlert.user_id == user.id, ScheduledAlert.kind != AlertKind.TEST)
    is_upcoming = and_(
        ScheduledAlert.attempt_count == 0,
        or_(ScheduledAlert.fire_at > current_time, ScheduledAlert.status == AlertStatus.DROPPED),
    )
    alerts_query = select(*SCHEDULE_COLUMNS).where(is_planned).order_by(col(ScheduledAlert.fire_at))
    # The lock stops dispatch from claiming an alert that becomes due before the commit.
    upcoming_rows = await session.exec(alerts_query.where(is_upcoming).with_for_update())
    fired_rows = await session.exec(
        alerts_query.where(~is_upcoming, col(ScheduledAlert.status).in_(DELIVERABLE_STATUSES))
    )
    planning_input = PlanningInput(
        auctions=await _load_auctions(session, prefs) if prefs.enabled else {},
        notices=[
            *await _load_applicable_notices(session, is_planned & is_upcoming),
            *(new_notices if prefs.enabled else ()),
        ],
        upcoming_alerts=[PlannedAlert._make(row) for row in upcoming_rows],
        fired_alerts=[PlannedAlert._make(row) for row in fired_rows],
        quiet_hours=create_quiet_hours(prefs.quiet_start, prefs.quiet_end, user.timezone),
        current_time=current_time,
    )

    planned_alerts = group_alerts(plan_alerts(planning_input), planning_input, prefs)
    changed_alerts = set(planned_alerts).difference(planning_input.upcoming_alerts)
    if changed_alerts:
        await _store_alerts(session, user.id, changed_alerts, current_time)
        await publish_update(session, user.id, UpdateTopic.ALERTS)


async def _load_auctions(session: AsyncSession, prefs: AlertPrefs) -> dict[UUID, Auction]:
    rows = await session.exec(
        Select[UUID, datetime, list[int] | None, bool, bool](
            col(WatchItem.id),
            col(WatchItem.end_time),
            col(WatchItem.offsets_minutes),
            col(WatchItem.state) == ItemState.ACTIVE,
            or_(
                col(WatchItem.pinned),
                col(WatchItem.target_price).is_not(None),
                col(WatchItem.bid_status).is_not(None),
            ),
        ).where(
            WatchItem.user_id == prefs.user_id,
            col(WatchItem.alerts_enabled),
            col(WatchItem.end_time).is_not(None),
            or_(
                WatchItem.state != ItemState.REMOVED,
                col(WatchItem.deactivated_at) >= col(WatchItem.end_time),
            ),
        )
    )
    default_offsets = prefs.offsets_minutes
    return {
        item_id: Auction(
            item_id,
            end_time,
            default_offsets if offsets is None else offsets,
            is_active,
            has_priority,
        )
        for item_id, end_time, offsets, is_active, has_priority in rows
    }


async def _load_applicable_notices(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[AlertRequest]:
    rows = await session.exec(
        select(ScheduledAlert.watch_item_id, ScheduledAlert.kind, ScheduledAlert.nominal_fire_at)
        .select_from(ALERTS_WITH_ITEM_AND_PREFS)
        .where(condition, ScheduledAlert.kind != AlertKind.COUNTDOWN, IS_ALERT_APPLICABLE)
    )
    return [AlertRequest(*row) for row in rows]


async def _store_alerts(
    session: AsyncSession, user_id: UUID, alerts: set[PlannedAlert], current_time: datetime
) -> None:
    rows = [
        {
            **alert._asdict(),
            "user_id": user_id,
            "scheduled_at": current_time,
            "next_attempt_at": alert.fire_at if alert.status is AlertStatus.PENDING else None,
        }
        for alert in alerts
    ]
    column_names = list(rows[0])
    statement = insert(ScheduledAlert).from_select(
        column_names, create_record_set(ScheduledAlert, rows).select(), include_defaults=False
    )
    await session.exec(
        statement.on_conflict_do_update(
            index_elements=["id"], set_={name: statement.excluded[name] for name in column_names}
        )
    )
