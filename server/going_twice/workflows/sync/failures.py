"""The database step of a failed sync."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.updates import UpdateTopic, publish_update
from going_twice.alerts.notices import create_reconnect_alert
from going_twice.marketplace.client import CallLimitError, InvalidGrantError, WatchlistTooLargeError
from going_twice.marketplace.models import LinkStatus, MarketplaceLink
from going_twice.workflows.sync.lease import lock_leased_link, release_lease

# `last_sync_error` is shown in the app.
DEFAULT_MESSAGE = "We couldn’t get your watchlist from eBay. We’ll keep trying."
MESSAGE_BY_ERROR_TYPE: dict[type[Exception], str] = {
    CallLimitError: "eBay is limiting updates for now. Your countdown alerts will still arrive.",
    InvalidGrantError: "eBay has disconnected your account. Reconnect to keep syncing.",
    WatchlistTooLargeError: "Your eBay watchlist has over 20,000 items, too many to sync.",
}


async def record_failure(
    session: AsyncSession, leased_link: MarketplaceLink, error: Exception, current_time: datetime
) -> None:
    user, link = await lock_leased_link(session, leased_link)
    link.last_sync_error = MESSAGE_BY_ERROR_TYPE.get(type(error), DEFAULT_MESSAGE)
    link.last_sync_failed_at = current_time
    link.sync_failure_count += 1
    release_lease(link)
    if isinstance(error, InvalidGrantError):
        # eBay reports an expired and a revoked refresh token alike.
        has_expired = link.refresh_token_expires_at <= current_time
        link.status = LinkStatus.EXPIRED if has_expired else LinkStatus.REVOKED
        await create_reconnect_alert(session, user, current_time)
    await publish_update(session, user.id, UpdateTopic.ACCOUNT)
