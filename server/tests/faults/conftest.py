"""These tests run `going-twice` processes in real time. Each starts the workers that it needs."""

import pytest

from dev.deployment import open_deployment
from dev.phone import create_linked_phone
from tests.support.faults import ReplyBlocker, make_sync_due, sync_new_auctions


@pytest.fixture
async def deployment(database_url):
    async with open_deployment(database_url) as deployment:
        yield deployment


@pytest.fixture
async def phone(deployment):
    return await create_linked_phone(deployment, await deployment.start_api())


@pytest.fixture
async def outdated_item(deployment, phone):
    """An auction that is stored at USD 40.00, costs 55.00 on eBay, and is due for a sync."""
    [listing] = await sync_new_auctions(deployment, phone)
    deployment.fake_ebay.set_price(listing.listing_id, "55.00")
    await make_sync_due(deployment)
    [item] = await phone.fetch_items()
    return item


@pytest.fixture
def ebay_blocker(deployment):
    blocker = ReplyBlocker(deployment.fake_ebay)
    yield blocker
    blocker.release_replies()


@pytest.fixture
def apns_blocker(deployment):
    blocker = ReplyBlocker(deployment.fake_apns)
    yield blocker
    blocker.release_replies()
