from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import User
from going_twice.accounts.updates import UpdateTopic, publish_update


async def mark_watchlist_changed(session: AsyncSession, user: User) -> None:
    """Invalidate the watchlist's ETag and notify open apps. `session` must have locked `user`."""
    user.watchlist_version += 1
    await publish_update(session, user.id, UpdateTopic.WATCHLIST)
