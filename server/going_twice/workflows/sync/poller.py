"""Claims and runs the syncs that are due."""

import asyncio
import logging
from collections.abc import Sequence
from uuid import UUID

from going_twice.database import TRANSIENT_DATABASE_ERRORS
from going_twice.marketplace.models import MarketplaceLink
from going_twice.workflows.services import Services
from going_twice.workflows.sync.budget import load_call_budget
from going_twice.workflows.sync.candidates import load_candidates
from going_twice.workflows.sync.lease import claim_links
from going_twice.workflows.sync.runner import SyncRunner
from going_twice.workflows.sync.schedule import select_due_user_ids

logger = logging.getLogger(__name__)


class SyncPoller:
    def __init__(self, services: Services) -> None:
        self._services = services
        self._runner = SyncRunner(services)
        self._claim_lock = asyncio.Lock()
        self._running_user_ids: set[UUID] = set()

    async def run_due_syncs(self) -> None:
        """Return when the claimed syncs have finished. Calls overlap, so none waits for another."""
        if self._claim_lock.locked():
            return
        async with self._claim_lock:
            leased_links = await self._claim_due_links()
            self._running_user_ids.update(link.user_id for link in leased_links)
        await asyncio.gather(*map(self._run_sync, leased_links))

    async def _claim_due_links(self) -> Sequence[MarketplaceLink]:
        current_time = self._services.clock.get_current_time()
        async with self._services.session_factory.begin() as session:
            budget = await load_call_budget(session, self._services.settings, current_time)
            candidates = [
                candidate
                for candidate in await load_candidates(session, budget.plan, current_time)
                if candidate.user_id not in self._running_user_ids
            ]
            user_ids = select_due_user_ids(
                candidates, budget, len(self._running_user_ids), current_time
            )
            return await claim_links(session, user_ids, current_time) if user_ids else []

    async def _run_sync(self, leased_link: MarketplaceLink) -> None:
        try:
            await self._runner.run_sync(leased_link)
        except TRANSIENT_DATABASE_ERRORS as error:
            # The sync is due again when its lease expires.
            logger.warning("Sync result lost for user_id=%s: %s", leased_link.user_id, error)
        finally:
            self._running_user_ids.remove(leased_link.user_id)
