"""A sync that the app requests and waits for."""

import asyncio
import math
import time
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.locking import lock_authenticated_user
from going_twice.accounts.updates import UpdateTopic, publish_update
from going_twice.marketplace.client import CallLimitError
from going_twice.marketplace.errors import (
    MarketplaceUnavailableError,
    NotLinkedError,
    SyncCooldownError,
)
from going_twice.marketplace.models import LinkStatus, MarketplaceLink
from going_twice.workflows.services import Services
from going_twice.workflows.sync.budget import load_call_budget
from going_twice.workflows.sync.failures import MESSAGE_BY_ERROR_TYPE
from going_twice.workflows.sync.lease import claim_links
from going_twice.workflows.sync.runner import SyncOutcome, SyncRunner

# Longer than a killed worker's lease and a marketplace timeout, shorter than the app's timeout.
LEASE_WAIT_TIMEOUT_SECONDS = 12
LEASE_POLL_INTERVAL_SECONDS = 0.1


async def run_requested_sync(services: Services, user_id: UUID) -> MarketplaceLink:
    """Return the link once a new fetch is applied, or once the link is found to be stopped.

    A sync that is already running may have fetched before the user's latest change on eBay, so
    the request waits for its lease and then fetches again.
    """
    link = await _accept_request(services, user_id)
    deadline = time.monotonic() + LEASE_WAIT_TIMEOUT_SECONDS
    while link.status is LinkStatus.ACTIVE:
        outcome = await _try_sync(services, user_id)
        async with services.session_factory.begin() as session:
            link = await _lock_link(session, user_id)
        if outcome is SyncOutcome.APPLIED or link.status is not LinkStatus.ACTIVE:
            break
        if outcome is SyncOutcome.FAILED or time.monotonic() >= deadline:
            raise MarketplaceUnavailableError(link.last_sync_error)
        await asyncio.sleep(LEASE_POLL_INTERVAL_SECONDS)
    return link


async def _accept_request(services: Services, user_id: UUID) -> MarketplaceLink:
    async with services.session_factory.begin() as session:
        link = await _lock_link(session, user_id)
        if link.status is LinkStatus.ACTIVE:
            current_time = services.clock.get_current_time()
            _enforce_cooldown(link, services.settings.sync_cooldown_seconds, current_time)
            link.last_sync_requested_at = current_time
    return link


def _enforce_cooldown(link: MarketplaceLink, cooldown_seconds: int, current_time: datetime) -> None:
    if link.last_sync_requested_at is None:
        return
    # Absolute, so that a clock that was set back does not prolong the cooldown.
    elapsed_seconds = abs(current_time - link.last_sync_requested_at).total_seconds()
    if elapsed_seconds < cooldown_seconds:
        retry_after_seconds = math.ceil(cooldown_seconds - elapsed_seconds)
        raise SyncCooldownError(headers={"Retry-After": str(retry_after_seconds)})


async def _try_sync(services: Services, user_id: UUID) -> SyncOutcome:
    async with services.session_factory.begin() as session:
        link = await _lock_link(session, user_id)
        current_time = services.clock.get_current_time()
        budget = await load_call_budget(session, services.settings, current_time)
        if link.page_count > budget.spare_call_count:
            link.last_sync_error = MESSAGE_BY_ERROR_TYPE[CallLimitError]
            await publish_update(session, user_id, UpdateTopic.ACCOUNT)
            return SyncOutcome.FAILED
        leased_links = await claim_links(session, [user_id], current_time)
    if not leased_links:
        return SyncOutcome.NOT_LEASED
    return await SyncRunner(services).run_sync(leased_links[0])


async def _lock_link(session: AsyncSession, user_id: UUID) -> MarketplaceLink:
    await lock_authenticated_user(session, user_id)
    link = await session.get(MarketplaceLink, user_id)
    if link is None:
        raise NotLinkedError
    return link
