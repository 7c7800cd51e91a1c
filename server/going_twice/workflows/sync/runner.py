"""Runs the sync of a leased link: fetch, then apply or record the failure."""

import asyncio
import logging
from collections.abc import Set
from enum import Enum, auto

from going_twice.marketplace.client import MarketplaceError
from going_twice.marketplace.listings import ItemKey
from going_twice.marketplace.models import MarketplaceLink
from going_twice.workflows.services import Services
from going_twice.workflows.sync.apply import apply_watchlist
from going_twice.workflows.sync.failures import record_failure
from going_twice.workflows.sync.fetch import fetch_watchlist
from going_twice.workflows.sync.lease import LeaseLostError, keep_lease

# Leaves database connections to polls, lease renewals and call counting.
MAX_CONCURRENT_APPLY_STEPS = 3

logger = logging.getLogger(__name__)


class SyncOutcome(Enum):
    APPLIED = auto()
    FAILED = auto()
    NOT_LEASED = auto()


class SyncRunner:
    def __init__(self, services: Services) -> None:
        self._services = services
        self._apply_semaphore = asyncio.Semaphore(MAX_CONCURRENT_APPLY_STEPS)

    async def run_sync(self, leased_link: MarketplaceLink) -> SyncOutcome:
        try:
            async with keep_lease(self._services, leased_link):
                return await self._sync_or_record_failure(leased_link)
        except LeaseLostError:
            return SyncOutcome.NOT_LEASED

    async def _sync_or_record_failure(self, leased_link: MarketplaceLink) -> SyncOutcome:
        try:
            if keys_to_confirm := await self._fetch_and_apply(leased_link, set()):
                await self._fetch_and_apply(leased_link, keys_to_confirm)
        except LeaseLostError:
            raise
        # Any error must back off, or its retries would use up the call limit of all users.
        except Exception as error:
            await self._record_failure(leased_link, error)
            return SyncOutcome.FAILED
        return SyncOutcome.APPLIED

    async def _fetch_and_apply(
        self, leased_link: MarketplaceLink, previously_missing_keys: Set[ItemKey]
    ) -> Set[ItemKey]:
        clock = self._services.clock
        fetch_started_at = clock.get_current_time()
        watchlist = await fetch_watchlist(self._services, leased_link, fetch_started_at)
        async with self._apply_semaphore, self._services.session_factory.begin() as session:
            return await apply_watchlist(
                session,
                leased_link,
                watchlist,
                previously_missing_keys,
                fetch_started_at,
                clock.get_current_time(),
            )

    async def _record_failure(self, leased_link: MarketplaceLink, error: Exception) -> None:
        if isinstance(error, MarketplaceError):
            logger.warning("Sync failed for user_id=%s: %s", leased_link.user_id, error)
        else:
            logger.error("Sync failed for user_id=%s", leased_link.user_id, exc_info=error)
        current_time = self._services.clock.get_current_time()
        async with self._apply_semaphore, self._services.session_factory.begin() as session:
            await record_failure(session, leased_link, error, current_time)
