"""The per-user lock that every writer of a user's rows takes first."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import User
from going_twice.errors import InvalidSessionError


async def lock_user(session: AsyncSession, user_id: UUID) -> User | None:
    """Lock the user's row until the transaction ends. Return None if the user was deleted."""
    # `key_share` selects FOR NO KEY UPDATE, which does not block foreign key checks.
    return await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_authenticated_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the caller's row, which a deletion can have removed since authentication."""
    user = await lock_user(session, user_id)
    if user is None:
        raise InvalidSessionError
    return user
