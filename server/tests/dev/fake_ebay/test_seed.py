from datetime import timedelta

import pytest

from dev.fake_ebay import FakeEbay
from dev.fake_ebay.seed import seed_marketplace
from tests.support.ebay import edit_first_item, fetch_items, run_sync


@pytest.fixture
async def collector(sign_up_user, services, fake_ebay):
    collector = await sign_up_user("collector@example.com")
    await seed_marketplace(services, fake_ebay)
    return collector


async def test_collector_has_40_active_and_3_ended_items(collector):
    assert len(await fetch_items(collector)) == 40
    assert len(await fetch_items(collector, "ended")) == 3


async def test_bids_keep_arriving(collector, services, clock):
    clock.advance_time(timedelta(minutes=1))

    await run_sync(services, collector)

    item = (await fetch_items(collector))[0]
    assert (item["currentPrice"], item["bidCount"]) == ("414.00", 33)


async def test_restart_keeps_an_edited_target(collector, services, clock, settings):
    await edit_first_item(collector, targetPrice="500.00")

    await seed_marketplace(services, FakeEbay(clock, settings))

    assert (await fetch_items(collector))[0]["targetPrice"] == "500.00"
