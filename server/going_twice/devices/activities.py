"""Keeps track of each phone's live activities."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.devices.delivery import ActivityEvent, ActivityPush
from going_twice.devices.models import ActivityState, Device, LiveActivity
from going_twice.devices.schemas import DeviceUpdateRequest


async def store_reported_activities(
    session: AsyncSession, session_id: UUID, report: DeviceUpdateRequest, current_time: datetime
) -> None:
    """Store the phone's `report`. A dismissal lasts until the item is reported as running."""
    tokens = {activity.watch_item_id: activity.push_token for activity in report.running_activities}
    stored_activities = await session.exec(
        select(LiveActivity).where(LiveActivity.session_id == session_id)
    )
    activities = {activity.watch_item_id: activity for activity in stored_activities}
    dismissed_item_ids = set(report.dismissed_item_ids)

    for item_id in {*activities, *tokens, *dismissed_item_ids}:
        activity = activities.get(item_id) or _create_activity(session_id, item_id, current_time)
        if item_id in tokens:
            activity.state = ActivityState.RUNNING
        elif item_id in dismissed_item_ids:
            activity.state = ActivityState.DISMISSED
        elif activity.state is ActivityState.RUNNING:
            activity.state = ActivityState.INACTIVE
        if activity.push_token != tokens.get(item_id):
            activity.push_token = tokens.get(item_id)
            activity.pushed_content = {}
        session.add(activity)


async def record_activity_push(
    session: AsyncSession, session_id: UUID, token: str, push: ActivityPush, current_time: datetime
) -> None:
    """Record that `push` reached `token`, unless the phone has signed out in the meantime."""
    if await session.get(Device, session_id, with_for_update=True) is None:
        return
    item_id = push.watch_item_id
    stored_activity = await session.get(LiveActivity, (session_id, item_id))
    activity = stored_activity or _create_activity(session_id, item_id, current_time)
    match push.event:
        case ActivityEvent.START:
            activity.is_start_pushed = True
        case ActivityEvent.UPDATE if activity.push_token == token:
            activity.pushed_content = push.content
        case ActivityEvent.END if activity.push_token == token:
            activity.state = ActivityState.INACTIVE
            activity.push_token = None
            # The item can be selected again, for example once a sooner auction has ended.
            activity.is_start_pushed = False
    session.add(activity)


def _create_activity(session_id: UUID, item_id: UUID, current_time: datetime) -> LiveActivity:
    return LiveActivity(
        session_id=session_id,
        watch_item_id=item_id,
        created_at=current_time,
        state=ActivityState.INACTIVE,
    )
