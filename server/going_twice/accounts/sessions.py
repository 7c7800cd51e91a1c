"""The life cycle of a signed-in phone's session."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import UserSession
from going_twice.accounts.updates import UpdateTopic, publish_update
from going_twice.database import SessionFactory, open_autocommit_connection
from going_twice.errors import InvalidSessionError

SESSION_IDLE_TIMEOUT = timedelta(days=90)
# Recording every use would add a write to every request.
LAST_USE_RESOLUTION = timedelta(hours=1)
SESSION_QUERY = select(UserSession).where(UserSession.id == bindparam("session_id"))


def start_session(session: AsyncSession, user_id: UUID, current_time: datetime) -> UserSession:
    user_session = UserSession(user_id=user_id, created_at=current_time, last_used_at=current_time)
    session.add(user_session)
    return user_session


async def verify_session(
    session_factory: SessionFactory, session_id: UUID, current_time: datetime
) -> UserSession:
    """Return the session and record its use, or raise `InvalidSessionError` if it has ended."""
    async with open_autocommit_connection(session_factory) as connection:
        row = (await connection.execute(SESSION_QUERY, {"session_id": session_id})).first()
        if row is None:
            raise InvalidSessionError
        user_session = UserSession(**row._asdict())
        idle_duration = current_time - user_session.last_used_at
        if idle_duration >= SESSION_IDLE_TIMEOUT:
            raise InvalidSessionError
        if idle_duration >= LAST_USE_RESOLUTION:
            await connection.execute(
                update(UserSession)
                .where(col(UserSession.id) == session_id)
                .values(last_used_at=current_time)
            )
    return user_session


async def end_session(session: AsyncSession, user_session: UserSession) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.id) == user_session.id))
    await publish_update(session, user_session.user_id, UpdateTopic.SESSIONS)


async def end_all_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.user_id) == user_id))
    await publish_update(session, user_id, UpdateTopic.SESSIONS)
