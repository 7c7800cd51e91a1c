"""Syncs that overlap with edits, link changes, other syncs and killed workers."""

import asyncio
from datetime import timedelta
from unittest.mock import patch

import pytest

from going_twice.watchlist.models import WatchItem
from going_twice.workflows.sync import lease
from going_twice.workflows.sync.poller import SyncPoller
from tests.support.database import load_rows
from tests.support.ebay import (
    USERNAME,
    claim_link,
    edit_first_item,
    fetch_item_values,
    fetch_items,
    fetch_link,
    link_account,
    load_alerts,
    suspend_after_fetch,
)


async def test_edit_during_a_sync_is_kept(
    listing, fake_ebay, marketplace_client, sync_watchlist, session_factory, user
):
    fake_ebay.extend_listing(listing.listing_id, 60)

    async with suspend_after_fetch(marketplace_client, sync_watchlist()):
        await edit_first_item(user, alertsEnabled=False)

    [item] = await fetch_items(user)
    assert (item["alertsEnabled"], item["endTime"]) == (False, "2027-01-10T18:21:00Z")
    assert await load_alerts(session_factory, status="pending") == []


@pytest.mark.parametrize("path", ["/marketplace/link", "/account"])
async def test_deletion_during_a_sync_discards_its_result(
    listing, marketplace_client, sync_watchlist, session_factory, user, path
):
    async with suspend_after_fetch(marketplace_client, sync_watchlist()):
        await user.client.delete(path)

    assert await load_rows(session_factory, WatchItem) == []


async def test_items_of_a_replaced_account_are_discarded(
    listing, fake_ebay, marketplace_client, sync_watchlist, user
):
    async with suspend_after_fetch(marketplace_client, sync_watchlist()):
        await link_account(user, fake_ebay, "second_account")

    assert await fetch_items(user) == []


async def test_stale_token_failure_does_not_revoke_a_new_link(
    fake_ebay, marketplace_client, sync_watchlist, user
):
    fake_ebay.revoke_token(USERNAME)

    async with suspend_after_fetch(marketplace_client, sync_watchlist()):
        await link_account(user, fake_ebay)

    assert (await fetch_link(user))["status"] == "active"


async def test_sync_that_lost_its_lease_does_not_store_an_older_price(
    listing, fake_ebay, marketplace_client, sync_watchlist, user, clock
):
    async with suspend_after_fetch(marketplace_client, sync_watchlist()):
        clock.advance_time(timedelta(seconds=8))
        fake_ebay.place_bid(listing.listing_id, "55.00")
        await sync_watchlist()

    assert await fetch_item_values(user, "currentPrice") == ["55.00"]


async def test_no_connection_is_held_during_the_fetch(marketplace_client, session_factory, user):
    async with suspend_after_fetch(marketplace_client, user.client.post("/sync")):
        assert session_factory.kw["bind"].pool.checkedout() == 0


async def test_second_worker_skips_a_running_sync(
    user, fake_ebay, marketplace_client, services, poller
):
    async with suspend_after_fetch(marketplace_client, poller.run_due_syncs()):
        await SyncPoller(services).run_due_syncs()

    assert fake_ebay.call_counts["watchlist"] == 1


async def test_slow_sync_does_not_delay_another_user(
    user, other_user, fake_ebay, marketplace_client, poller
):
    async with suspend_after_fetch(marketplace_client, poller.run_due_syncs()):
        await link_account(other_user, fake_ebay, "second_account")
        await poller.run_due_syncs()

        assert (await fetch_link(other_user))["lastSyncAt"] == "2027-01-10T18:00:00Z"


@pytest.mark.parametrize(("elapsed_seconds", "expected_call_count"), [(7, 0), (8, 1)])
async def test_abandoned_lease_expires_after_8_seconds(
    user, fake_ebay, services, poller, clock, elapsed_seconds, expected_call_count
):
    await claim_link(services, user)
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    await poller.run_due_syncs()

    assert fake_ebay.call_counts["watchlist"] == expected_call_count


async def test_running_sync_renews_its_lease(user, fake_ebay, services, poller, clock):
    leased_link = await claim_link(services, user)
    clock.advance_time(timedelta(seconds=8))
    renewal_finished = asyncio.Event()
    renew_lease = lease.renew_lease

    async def renew_and_signal(*arguments):
        await renew_lease(*arguments)
        renewal_finished.set()

    with patch.multiple(lease, RENEWAL_INTERVAL_SECONDS=0, renew_lease=renew_and_signal):
        async with lease.keep_lease(services, leased_link):
            await asyncio.wait_for(renewal_finished.wait(), timeout=30)
    await poller.run_due_syncs()

    assert fake_ebay.call_counts["watchlist"] == 0
