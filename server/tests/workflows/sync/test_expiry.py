from datetime import timedelta

import pytest

from going_twice.watchlist.models import WatchItem
from going_twice.workflows.sync.expiry import delete_inactive_items, end_unconfirmed_items
from tests.support.clock import START_TIME
from tests.support.database import load_rows
from tests.support.ebay import fetch_item_values, fetch_items
from tests.support.watchlist import create_item


async def test_unconfirmed_auction_stays_active_for_10_minutes(listing, services, user, clock):
    clock.set_time(listing.end_time + timedelta(minutes=9, seconds=59))

    await end_unconfirmed_items(services)

    assert await fetch_item_values(user, "state") == ["active"]


async def test_unconfirmed_auction_ends_with_a_last_seen_price(listing, services, user, clock):
    clock.set_time(listing.end_time + timedelta(minutes=10))

    await end_unconfirmed_items(services)

    assert await fetch_item_values(user, "priceLastSeenAt", "ended") == ["2027-01-10T18:00:00Z"]


async def test_later_sync_confirms_the_final_price(
    listing, fake_ebay, services, sync_watchlist, user, clock
):
    fake_ebay.place_bid(listing.listing_id, "75.00")
    clock.advance_time(timedelta(hours=1))
    await end_unconfirmed_items(services)

    await sync_watchlist()

    [item] = await fetch_items(user, "ended")
    assert (item["currentPrice"], item["priceLastSeenAt"]) == ("75.00", None)


@pytest.mark.parametrize("state", ["ended", "removed"])
@pytest.mark.parametrize(("elapsed_hours", "expected_row_count"), [(167, 1), (168, 0)])
async def test_inactive_item_is_deleted_after_7_days(
    services, session_factory, user, clock, state, elapsed_hours, expected_row_count
):
    await create_item(session_factory, user.id, START_TIME, state=state, deactivated_at=START_TIME)
    clock.advance_time(timedelta(hours=elapsed_hours))

    await delete_inactive_items(services)

    assert len(await load_rows(session_factory, WatchItem)) == expected_row_count


async def test_each_expiry_invalidates_the_etag(listing, services, user, clock):
    clock.advance_time(timedelta(days=8))
    etags = {(await user.client.get("/watchlist")).headers["ETag"]}

    for run_job in (end_unconfirmed_items, delete_inactive_items):
        await run_job(services)
        etags.add((await user.client.get("/watchlist")).headers["ETag"])

    assert len(etags) == 3
