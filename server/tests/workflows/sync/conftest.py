from functools import partial

import pytest

from going_twice.workflows.sync.poller import SyncPoller
from tests.support.ebay import USERNAME, link_account, run_sync


@pytest.fixture
async def user(user, fake_ebay):
    """A user who is linked to the eBay account `USERNAME`."""
    await link_account(user, fake_ebay)
    return user


@pytest.fixture
def sync_watchlist(services, user):
    return partial(run_sync, services, user)


@pytest.fixture
async def listing(fake_ebay, sync_watchlist):
    """A synced auction at USD 40.00 that ends in 20 minutes."""
    listing = fake_ebay.watch_item(USERNAME, title="Rookie Card", ends_in_seconds=1200)
    await sync_watchlist()
    fake_ebay.call_counts.clear()
    return listing


@pytest.fixture
def poller(services):
    return SyncPoller(services)
