from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.locking import lock_authenticated_user
from going_twice.accounts.models import UserSession
from going_twice.devices.activities import store_reported_activities
from going_twice.devices.models import Device
from going_twice.devices.schemas import DeviceUpdateRequest
from going_twice.errors import InvalidSessionError


async def register_device(
    session: AsyncSession,
    user_session: UserSession,
    report: DeviceUpdateRequest,
    current_time: datetime,
) -> None:
    await lock_authenticated_user(session, user_session.user_id)
    if await session.get(UserSession, user_session.id, with_for_update={"read": True}) is None:
        raise InvalidSessionError

    tokens = sorted(filter(None, [report.push_token, report.live_activity_start_token]))
    await _delete_previous_registrations(session, user_session.id, tokens)
    # `next_activity_check_at` is omitted, because it can hold the lease of a running push.
    columns = {
        "platform": report.platform,
        "push_token": report.push_token,
        "push_environment": report.push_environment,
        "live_activity_start_token": report.live_activity_start_token,
        "registered_at": current_time,
    }
    await session.exec(
        insert(Device)
        .values(session_id=user_session.id, user_id=user_session.user_id, **columns)
        .on_conflict_do_update(index_elements=["session_id"], set_=columns)
    )
    await store_reported_activities(session, user_session.id, report, current_time)


async def unregister_device(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(Device).where(col(Device.session_id) == session_id))


async def _delete_previous_registrations(
    session: AsyncSession, session_id: UUID, tokens: list[str]
) -> None:
    """Remove `tokens` from other sessions, so that a phone gets no alert of a previous user."""
    for token in tokens:
        # Two sessions that register one token at the same time have no row to lock.
        await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(token))))
    await session.exec(
        delete(Device).where(
            col(Device.session_id) != session_id,
            or_(
                col(Device.push_token).in_(tokens),
                col(Device.live_activity_start_token).in_(tokens),
            ),
        )
    )
