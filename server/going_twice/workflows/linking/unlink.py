from datetime import datetime

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.locking import lock_user
from going_twice.accounts.models import User
from going_twice.accounts.updates import UpdateTopic, publish_update
from going_twice.alerts.models import AlertKind, ScheduledAlert
from going_twice.marketplace.models import MarketplaceLink
from going_twice.marketplace.revocations import queue_revocation
from going_twice.watchlist.models import WatchItem
from going_twice.watchlist.version import mark_watchlist_changed
from going_twice.workflows.services import Services


async def unlink_marketplace(session: AsyncSession, user: User, current_time: datetime) -> None:
    """Delete the link, its items and their alerts, and queue its token for revocation.

    `session` must have locked `user`. Nothing happens if the user has no link.
    """
    link = await session.get(MarketplaceLink, user.id)
    if link is None:
        return
    queue_revocation(session, link.refresh_token_encrypted, current_time)
    await session.delete(link)
    await session.exec(
        delete(ScheduledAlert).where(
            col(ScheduledAlert.user_id) == user.id, col(ScheduledAlert.kind) != AlertKind.TEST
        )
    )
    await session.exec(delete(WatchItem).where(col(WatchItem.user_id) == user.id))
    await mark_watchlist_changed(session, user)
    await publish_update(session, user.id, UpdateTopic.ACCOUNT, UpdateTopic.ALERTS)


async def delete_marketplace_user_data(services: Services, marketplace_user_id: str) -> None:
    """Unlink every user who linked the marketplace account `marketplace_user_id`."""
    linked_user_ids = select(MarketplaceLink.user_id).where(
        MarketplaceLink.marketplace_user_id == marketplace_user_id
    )
    async with services.session_factory.begin() as session:
        user_ids = (await session.exec(linked_user_ids)).all()
    for user_id in user_ids:
        async with services.session_factory.begin() as session:
            user = await lock_user(session, user_id)
            # The user can have linked another account before the lock was granted.
            if user is not None and user_id in (await session.exec(linked_user_ids)).all():
                await unlink_marketplace(session, user, services.clock.get_current_time())
