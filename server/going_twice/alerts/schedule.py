"""Keeps a user's stored alerts equal to the plan for their items and preferences."""

from collections.abc import Sequence, Set
from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import User
from going_twice.accounts.updates import UpdateTopic, publish_update
from going_twice.alerts.grouping import group_alerts, is_delayed
from going_twice.alerts.models import (
    AlertStatus,
    ScheduledAlert,
)
from going_twice.alerts.planning import (
    AlertRequest,
    PlannedAlert,
    plan_alerts,
)
from going_twice.alerts.planning_input import load_planning_input, load_related_item_ids
from going_twice.alerts.prefs import load_prefs
from going_twice.record_sets import create_record_set


async def reschedule_alerts(
    session: AsyncSession,
    user: User,
    current_time: datetime,
    new_notices: Sequence[AlertRequest] = (),
    changed_item_ids: Set[UUID] | None = None,
) -> None:
    """Create, move and cancel alerts of `user`, whose row `session` must have locked.

    An alert that is already due is left to dispatch, which checks that it still applies.
    `changed_item_ids` limits the work when only those items changed, and none in its end time.
    """
    prefs = await load_prefs(session, user.id)

    async def plan_items(item_ids: Set[UUID] | None) -> tuple[set[PlannedAlert], set[PlannedAlert]]:
        planning_input = await load_planning_input(
            session, user, prefs, item_ids, new_notices, current_time
        )
        planned_alerts = group_alerts(plan_alerts(planning_input), planning_input, prefs)
        return set(planning_input.upcoming_alerts), set(planned_alerts)

    if changed_item_ids is None:
        stored_alerts, planned_alerts = await plan_items(None)
    else:
        related_item_ids = await load_related_item_ids(session, user.id, changed_item_ids)
        stored_alerts, planned_alerts = await plan_items(related_item_ids)
        # Delayed alerts share one sound with those of any other item.
        if any(map(is_delayed, stored_alerts | planned_alerts)):
            stored_alerts, planned_alerts = await plan_items(None)

    if changed_alerts := planned_alerts - stored_alerts:
        await _store_alerts(session, user.id, changed_alerts, current_time)
        await publish_update(session, user.id, UpdateTopic.ALERTS)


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
