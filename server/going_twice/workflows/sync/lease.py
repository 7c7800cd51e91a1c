"""The lease that lets one process at a time sync a link.

It is short and renewed during the sync, so that the link is free soon after a process is killed.
"""

import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.locking import lock_user
from going_twice.accounts.models import User
from going_twice.database import TRANSIENT_DATABASE_ERRORS
from going_twice.marketplace.models import LinkStatus, MarketplaceLink
from going_twice.workflows.services import Services

LEASE_DURATION = timedelta(seconds=8)
RENEWAL_INTERVAL_SECONDS = 2

logger = logging.getLogger(__name__)


class LeaseLostError(Exception):
    """The link was deleted, replaced or claimed by another process during the sync."""


def match_claimable_links(current_time: datetime) -> ColumnElement[bool]:
    expires_at = col(MarketplaceLink.sync_lease_expires_at)
    return and_(
        MarketplaceLink.status == LinkStatus.ACTIVE,
        or_(expires_at.is_(None), expires_at <= current_time),
    )


def match_leased_link(leased_link: MarketplaceLink) -> ColumnElement[bool]:
    return and_(
        MarketplaceLink.user_id == leased_link.user_id,
        MarketplaceLink.sync_lease_id == leased_link.sync_lease_id,
    )


async def claim_links(
    session: AsyncSession, user_ids: Sequence[UUID], current_time: datetime
) -> Sequence[MarketplaceLink]:
    """Lease and return those links of `user_ids` that are active and free."""
    claimable_user_ids = (
        select(MarketplaceLink.user_id)
        .where(col(MarketplaceLink.user_id).in_(user_ids), match_claimable_links(current_time))
        .with_for_update(skip_locked=True)
    )
    result = await session.exec(
        update(MarketplaceLink)
        .where(col(MarketplaceLink.user_id).in_(claimable_user_ids))
        .values(sync_lease_id=uuid4(), sync_lease_expires_at=current_time + LEASE_DURATION)
        .returning(MarketplaceLink)
        .execution_options(populate_existing=True)
    )
    return result.scalars().all()


async def lock_leased_link(
    session: AsyncSession, leased_link: MarketplaceLink
) -> tuple[User, MarketplaceLink]:
    """Lock the user and the current row of `leased_link`, or raise `LeaseLostError`.

    Linking clears the lease, so a row that still holds it has the same account and refresh token.
    """
    user = await lock_user(session, leased_link.user_id)
    link = await session.scalar(
        select(MarketplaceLink).where(match_leased_link(leased_link)).with_for_update()
    )
    if user is None or link is None:
        raise LeaseLostError
    return user, link


def release_lease(link: MarketplaceLink) -> None:
    link.sync_lease_id = None
    link.sync_lease_expires_at = None


@asynccontextmanager
async def keep_lease(services: Services, leased_link: MarketplaceLink) -> AsyncIterator[None]:
    """Renew the lease periodically while the block runs."""
    block_exit: asyncio.Future[None] = asyncio.Future()

    async def renew_until_exit() -> None:
        while True:
            await asyncio.wait([block_exit], timeout=RENEWAL_INTERVAL_SECONDS)
            if block_exit.done():
                return
            await renew_lease(services, leased_link)

    renewal_task = asyncio.create_task(renew_until_exit())
    try:
        yield
    finally:
        # Cancelling the task instead could interrupt a statement, which discards its connection.
        block_exit.set_result(None)
        await renewal_task


async def renew_lease(services: Services, leased_link: MarketplaceLink) -> None:
    try:
        async with services.session_factory.begin() as session:
            await session.exec(
                update(MarketplaceLink)
                .where(match_leased_link(leased_link))
                .values(sync_lease_expires_at=services.clock.get_current_time() + LEASE_DURATION)
            )
    except TRANSIENT_DATABASE_ERRORS as error:
        logger.warning("Lease renewal failed for user_id=%s: %s", leased_link.user_id, error)
