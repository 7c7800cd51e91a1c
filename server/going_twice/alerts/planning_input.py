"""Loads the items and stored alerts that a plan is computed from."""

from collections.abc import Sequence, Set
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from going_twice.accounts.models import User
from going_twice.alerts.conditions import ALERTS_WITH_ITEM_AND_PREFS, IS_ALERT_APPLICABLE
from going_twice.alerts.grouping import split_into_sequences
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
)
from going_twice.alerts.quiet_hours import create_quiet_hours
from going_twice.record_sets import match_any_id
from going_twice.watchlist.models import ItemState, WatchItem

SCHEDULE_COLUMNS = [getattr(ScheduledAlert, name) for name in PlannedAlert._fields]
ALERTS_QUERY = select(*SCHEDULE_COLUMNS).order_by(col(ScheduledAlert.fire_at))


async def load_planning_input(
    session: AsyncSession,
    user: User,
    prefs: AlertPrefs,
    item_ids: Set[UUID] | None,
    new_notices: Sequence[AlertRequest],
    current_time: datetime,
) -> PlanningInput:
    """Load the input for `item_ids`, or for all of the user's items if it is None."""
    is_planned_item = col(WatchItem.user_id) == user.id
    is_planned = and_(ScheduledAlert.user_id == user.id, ScheduledAlert.kind != AlertKind.TEST)
    if item_ids is not None:
        is_planned_item &= col(WatchItem.id) == match_any_id(item_ids)
        is_planned &= col(ScheduledAlert.watch_item_id) == match_any_id(item_ids)
    is_upcoming = and_(
        ScheduledAlert.attempt_count == 0,
        or_(ScheduledAlert.fire_at > current_time, ScheduledAlert.status == AlertStatus.DROPPED),
    )
    is_fired = and_(~is_upcoming, col(ScheduledAlert.status).in_(DELIVERABLE_STATUSES))

    # The lock stops dispatch from claiming an alert that becomes due before the commit.
    upcoming_rows = await session.exec(
        ALERTS_QUERY.where(is_planned, is_upcoming).with_for_update()
    )
    fired_rows = await session.exec(ALERTS_QUERY.where(is_planned, is_fired))
    upcoming_alerts = [PlannedAlert._make(row) for row in upcoming_rows.all()]
    return PlanningInput(
        auctions=await _load_auctions(session, prefs, is_planned_item) if prefs.enabled else {},
        notices=[
            *await _load_applicable_notices(session, upcoming_alerts),
            *(new_notices if prefs.enabled else ()),
        ],
        upcoming_alerts=upcoming_alerts,
        fired_alerts=[PlannedAlert._make(row) for row in fired_rows.all()],
        quiet_hours=create_quiet_hours(prefs.quiet_start, prefs.quiet_end, user.timezone),
        current_time=current_time,
    )


async def load_related_item_ids(
    session: AsyncSession, user_id: UUID, item_ids: Set[UUID]
) -> set[UUID]:
    """Return `item_ids` and every item that can share a group with one of them."""
    rows = await session.exec(
        Select[UUID, datetime](col(WatchItem.id), col(WatchItem.end_time)).where(
            WatchItem.user_id == user_id, col(WatchItem.end_time).is_not(None)
        )
    )
    auctions = [Auction(item_id, end_time, offsets_minutes=()) for item_id, end_time in rows.all()]
    related_item_ids = set(item_ids)
    for sequence in split_into_sequences(auctions):
        if any(auction.id in item_ids for auction in sequence):
            related_item_ids.update(auction.id for auction in sequence)
    return related_item_ids


async def _load_auctions(
    session: AsyncSession, prefs: AlertPrefs, condition: ColumnElement[bool]
) -> dict[UUID, Auction]:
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
            condition,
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
    session: AsyncSession, alerts: Sequence[PlannedAlert]
) -> list[AlertRequest]:
    notice_ids = [alert.id for alert in alerts if alert.kind is not AlertKind.COUNTDOWN]
    if not notice_ids:
        return []
    rows = await session.exec(
        select(ScheduledAlert.watch_item_id, ScheduledAlert.kind, ScheduledAlert.nominal_fire_at)
        .select_from(ALERTS_WITH_ITEM_AND_PREFS)
        .where(col(ScheduledAlert.id) == match_any_id(notice_ids), IS_ALERT_APPLICABLE)
    )
    return [AlertRequest(*row) for row in rows]
