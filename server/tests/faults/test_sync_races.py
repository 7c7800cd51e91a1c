"""The API changes a user's data while the worker waits for eBay's response."""

import pytest

from tests.support.database import count_rows_by_table
from tests.support.faults import wait_for_price, wait_until


@pytest.fixture
async def fetching_worker(deployment, outdated_item, ebay_blocker):
    """A worker whose response changes the item's price and end time."""
    deployment.fake_ebay.extend_listing(outdated_item["listingId"], seconds=600)
    ebay_blocker.block_replies()
    worker = await deployment.start_worker()
    await ebay_blocker.wait_for_requests()
    return worker


async def finish_sync(worker, ebay_blocker):
    ebay_blocker.release_replies()
    # On SIGTERM a worker completes its running jobs before it exits.
    worker.terminate()
    await wait_until(lambda: worker.returncode is not None)


async def test_alerts_disabled_during_sync_stay_disabled(
    phone, outdated_item, fetching_worker, ebay_blocker
):
    await phone.call_api("PATCH", f"/items/{outdated_item['id']}", alertsEnabled=False)

    ebay_blocker.release_replies()

    [item] = await wait_for_price(phone, "55.00")
    assert item["alertsEnabled"] is False
    assert await phone.fetch_alerts("pending") == []


async def test_unlink_during_sync_leaves_no_item(phone, fetching_worker, ebay_blocker):
    await phone.call_api("DELETE", "/marketplace/link")

    await finish_sync(fetching_worker, ebay_blocker)

    assert await phone.fetch_items() == []


async def test_account_deleted_during_sync_leaves_no_user_data(
    phone, fetching_worker, ebay_blocker, session_factory, tables
):
    await phone.call_api("DELETE", "/account")

    await finish_sync(fetching_worker, ebay_blocker)

    row_counts = await count_rows_by_table(session_factory, tables)
    assert row_counts.keys() <= {"call_quotas", "rate_limit_counters", "token_revocations"}
