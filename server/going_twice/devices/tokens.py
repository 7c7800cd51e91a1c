from datetime import datetime
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.devices.models import ActivityState, Device, LiveActivity


async def has_push_token(session: AsyncSession, session_id: UUID) -> bool:
    query = select(Device.push_token).where(Device.session_id == session_id)
    return await session.scalar(query) is not None


async def delete_invalid_token(session: AsyncSession, token: str, invalidated_at: datetime) -> None:
    """Delete `token`, of any type, unless its phone registered it after `invalidated_at`."""
    for token_column in (col(Device.push_token), col(Device.live_activity_start_token)):
        await session.exec(
            update(Device)
            .where(token_column == token, col(Device.registered_at) <= invalidated_at)
            .values({token_column: None})
        )
    # An update token becomes invalid when the user removes its activity from the lock screen.
    await session.exec(
        update(LiveActivity)
        .where(col(LiveActivity.push_token) == token)
        .values(push_token=None, state=ActivityState.DISMISSED)
    )
