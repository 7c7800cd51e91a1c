"""Leases the phones whose live activities are due for a check to one worker."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, exists, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import User
from going_twice.alerts.live_activities.planning import START_PUSH_PERIOD, DeviceSnapshot
from going_twice.alerts.live_activities.selection import load_selections
from going_twice.alerts.models import AlertPrefs
from going_twice.alerts.quiet_hours import create_quiet_hours
from going_twice.devices.models import Device, LiveActivity
from going_twice.devices.pushing import PUSH_LEASE_DURATION
from going_twice.record_sets import match_any_id
from going_twice.watchlist.models import ItemState, WatchItem


async def claim_due_devices(
    session: AsyncSession, limit: int, current_time: datetime
) -> list[DeviceSnapshot]:
    check_time = func.coalesce(Device.next_activity_check_at, Device.registered_at)
    query = (
        select(Device, col(AlertPrefs.quiet_start), col(AlertPrefs.quiet_end), User.timezone)
        .join(User, col(User.id) == Device.user_id)
        .outerjoin(AlertPrefs, col(AlertPrefs.user_id) == Device.user_id)
        .where(check_time <= current_time, _can_need_push(current_time))
        .order_by(check_time)
        .limit(limit)
        .with_for_update(of=Device, skip_locked=True)
    )
    rows = (await session.exec(query)).all()
    if not rows:
        return []

    session_ids = [device.session_id for device, *_ in rows]
    await schedule_activity_check(session, session_ids, current_time + PUSH_LEASE_DURATION)
    activities: dict[UUID, dict[UUID, LiveActivity]] = defaultdict(dict)
    for activity in await session.exec(
        select(LiveActivity).where(col(LiveActivity.session_id) == match_any_id(session_ids))
    ):
        activities[activity.session_id][activity.watch_item_id] = activity
    user_ids = {device.user_id for device, *_ in rows}
    selections = await load_selections(session, user_ids, current_time)
    return [
        DeviceSnapshot(
            device,
            activities[device.session_id],
            selections[device.user_id],
            create_quiet_hours(quiet_start, quiet_end, timezone),
        )
        for device, quiet_start, quiet_end, timezone in rows
    ]


async def schedule_activity_check(
    session: AsyncSession, session_ids: list[UUID], check_time: datetime
) -> None:
    # A device that another transaction has locked is checked when its lease expires.
    unlocked_session_ids = (
        select(Device.session_id)
        .where(col(Device.session_id) == match_any_id(session_ids))
        .with_for_update(skip_locked=True)
    )
    await session.exec(
        update(Device)
        .where(col(Device.session_id).in_(unlocked_session_ids))
        .values(next_activity_check_at=check_time)
    )


def _can_need_push(current_time: datetime) -> ColumnElement[bool]:
    has_update_token = exists().where(
        col(LiveActivity.session_id) == Device.session_id,
        col(LiveActivity.push_token).is_not(None),
    )
    has_ending_auction = exists().where(
        col(WatchItem.user_id) == Device.user_id,
        col(WatchItem.state) == ItemState.ACTIVE,
        col(WatchItem.end_time).between(current_time, current_time + START_PUSH_PERIOD),
    )
    has_start_token = col(Device.live_activity_start_token).is_not(None)
    return or_(has_update_token, and_(has_start_token, has_ending_auction))
