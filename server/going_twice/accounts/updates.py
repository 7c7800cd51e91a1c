"""Tells every API process which of a user's data changed, through PostgreSQL's NOTIFY."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import JSON, func, literal
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

UPDATE_CHANNEL = "user_updates"


class UpdateTopic(StrEnum):
    ACCOUNT = "account"
    WATCHLIST = "watchlist"
    PREFS = "prefs"
    ALERTS = "alerts"
    # Not sent to the app: it makes each of the user's sockets verify its session.
    SESSIONS = "sessions"


class Update(BaseModel):
    user_id: UUID
    topics: tuple[UpdateTopic, ...]


async def publish_updates(
    session: AsyncSession, user_ids: Iterable[UUID], *topics: UpdateTopic
) -> None:
    """Publish `topics` to each of `user_ids` when the transaction of `session` commits."""
    if updates := [Update(user_id=user_id, topics=topics) for user_id in user_ids]:
        payload = func.json_array_elements_text(literal(to_json(updates).decode()).cast(JSON))
        await session.exec(select(func.pg_notify(UPDATE_CHANNEL, payload)))


async def publish_update(session: AsyncSession, user_id: UUID, *topics: UpdateTopic) -> None:
    await publish_updates(session, [user_id], *topics)
