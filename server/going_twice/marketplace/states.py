"""The OAuth `state` values of consent flows in progress."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.clock import Clock
from going_twice.database import SessionFactory
from going_twice.marketplace.errors import InvalidStateError
from going_twice.marketplace.models import AuthorizationState

# Long enough for eBay's sign-in with a second factor or a password reset.
STATE_LIFETIME = timedelta(minutes=30)


def create_state(session: AsyncSession, user_id: UUID, current_time: datetime) -> str:
    state = secrets.token_urlsafe(32)
    session.add(
        AuthorizationState(state=state, user_id=user_id, expires_at=current_time + STATE_LIFETIME)
    )
    return state


async def consume_state(
    session: AsyncSession, user_id: UUID, state: str, current_time: datetime
) -> None:
    """Raise `InvalidStateError` unless `state` is unused, unexpired and issued to `user_id`."""
    result = await session.exec(
        delete(AuthorizationState).where(
            col(AuthorizationState.state) == state,
            col(AuthorizationState.user_id) == user_id,
            col(AuthorizationState.expires_at) > current_time,
        )
    )
    if result.rowcount == 0:
        raise InvalidStateError


async def delete_expired_states(session_factory: SessionFactory, clock: Clock) -> None:
    is_expired = col(AuthorizationState.expires_at) <= clock.get_current_time()
    async with session_factory.begin() as session:
        await session.exec(delete(AuthorizationState).where(is_expired))
