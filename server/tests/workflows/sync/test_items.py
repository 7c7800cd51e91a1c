"""What a successful sync stores."""

from datetime import timedelta

import pytest

from dev.statements import record_statements
from going_twice.watchlist.models import WatchItem
from tests.support.database import load_rows
from tests.support.ebay import (
    USERNAME,
    edit_first_item,
    fetch_item_values,
    fetch_items,
    link_account,
    run_sync,
    suspend_after_fetch,
    watch_items,
)


async def test_newly_watched_listing_appears(listing, fake_ebay, sync_watchlist, user):
    fake_ebay.watch_item(USERNAME, title="New Card", ends_in_seconds=600)

    await sync_watchlist()

    assert await fetch_item_values(user, "title") == ["New Card", "Rookie Card"]


@pytest.mark.parametrize("is_enabled", [True, False])
async def test_new_item_follows_the_alert_default(fake_ebay, sync_watchlist, user, is_enabled):
    await user.client.put("/prefs", json={"newItemAlertsEnabled": is_enabled})
    fake_ebay.watch_item(USERNAME)

    await sync_watchlist()

    assert await fetch_item_values(user, "alertsEnabled") == [is_enabled]


@pytest.mark.parametrize("title", ["A & B <b>bold</b>", "🏀 Rookie", "بطاقة", "W" * 80, "'%s\\\""])
async def test_title_is_stored_as_text(fake_ebay, sync_watchlist, user, title):
    fake_ebay.watch_item(USERNAME, title=title)

    await sync_watchlist()

    assert await fetch_item_values(user, "title") == [title]


async def test_each_item_keeps_its_own_currency(fake_ebay, sync_watchlist, user):
    currencies = ["USD", "GBP", "EUR", "CAD", "AUD", "JPY"]
    for index, currency in enumerate(currencies):
        fake_ebay.watch_item(USERNAME, currency=currency, ends_in_seconds=60 + index)

    await sync_watchlist()

    assert await fetch_item_values(user, "currency") == currencies


@pytest.mark.parametrize("shipping_cost", ["4.99", "0.00", None])
async def test_unknown_shipping_differs_from_free(fake_ebay, sync_watchlist, user, shipping_cost):
    fake_ebay.watch_item(USERNAME, shipping_cost=shipping_cost)

    await sync_watchlist()

    assert await fetch_item_values(user, "shippingCost") == [shipping_cost]


async def test_two_variations_of_a_listing_are_two_items(fake_ebay, sync_watchlist, user):
    fake_ebay.watch_item(USERNAME, "77", listing_type="fixed", variation={"Grade": "8"})
    fake_ebay.watch_item(USERNAME, "77", variation={"Grade": "9"})

    await sync_watchlist()

    assert sorted(await fetch_item_values(user, "variation")) == ["Grade: 8", "Grade: 9"]


async def test_fixed_price_item_outlasts_its_renewal_date(fake_ebay, sync_watchlist, user, clock):
    fake_ebay.watch_item(USERNAME, listing_type="fixed", ends_in_seconds=60)
    await sync_watchlist()
    clock.advance_time(timedelta(hours=1))

    await sync_watchlist()

    assert await fetch_item_values(user, "endTime") == [None]


async def test_ended_auction_moves_to_the_results(listing, fake_ebay, sync_watchlist, user, clock):
    fake_ebay.place_bid(listing.listing_id, "61.00")
    clock.advance_time(timedelta(minutes=21))

    await sync_watchlist()

    [item] = await fetch_items(user, "ended")
    assert (item["currentPrice"], item["priceLastSeenAt"]) == ("61.00", None)
    assert item["deactivatedAt"] == "2027-01-10T18:20:00Z"


async def test_ended_auction_returns_when_it_is_extended(listing, fake_ebay, sync_watchlist, user):
    fake_ebay.end_listing(listing.listing_id)
    await sync_watchlist()
    fake_ebay.extend_listing(listing.listing_id, 60)

    await sync_watchlist()

    assert await fetch_item_values(user, "endTime") == ["2027-01-10T18:01:00Z"]


async def test_unwatched_listing_is_removed(listing, fake_ebay, sync_watchlist, session_factory):
    fake_ebay.unwatch_item(USERNAME, listing.listing_id)

    await sync_watchlist()

    assert [item.state for item in await load_rows(session_factory, WatchItem)] == ["removed"]


async def test_returning_item_keeps_its_settings(listing, fake_ebay, sync_watchlist, user):
    await edit_first_item(user, targetPrice="35.00", offsetsMinutes=[5])
    fake_ebay.unwatch_item(USERNAME, listing.listing_id)
    await sync_watchlist()
    fake_ebay.watch_item(USERNAME, listing.listing_id)

    await sync_watchlist()

    [item] = await fetch_items(user)
    assert (item["targetPrice"], item["offsetsMinutes"]) == ("35.00", [5])


async def test_removal_from_two_pages_takes_a_second_fetch(fake_ebay, sync_watchlist, user):
    listings = watch_items(fake_ebay, 300)
    await sync_watchlist()
    fake_ebay.call_counts.clear()
    fake_ebay.unwatch_item(USERNAME, listings[0].listing_id)

    await sync_watchlist()

    assert (len(await fetch_items(user)), fake_ebay.call_counts["watchlist"]) == (299, 4)


async def test_item_that_the_second_fetch_finds_stays(
    fake_ebay, marketplace_client, sync_watchlist, user
):
    listings = watch_items(fake_ebay, 300)
    await sync_watchlist()
    fake_ebay.unwatch_item(USERNAME, listings[0].listing_id)
    substitute = fake_ebay.watch_item(USERNAME, ends_in_seconds=60)

    async with suspend_after_fetch(marketplace_client, sync_watchlist()):
        fake_ebay.unwatch_item(USERNAME, substitute.listing_id)
        fake_ebay.watch_item(USERNAME, listings[0].listing_id)

    assert listings[0].listing_id in await fetch_item_values(user, "listingId")


async def test_sync_does_not_change_another_users_item(
    listing, fake_ebay, services, user, other_user
):
    await link_account(other_user, fake_ebay)
    fake_ebay.place_bid(listing.listing_id, "55.00")

    await run_sync(services, other_user)

    assert await fetch_item_values(user, "currentPrice") == ["40.00"]


@pytest.mark.parametrize(("price", "expected_status"), [("40.00", 304), ("41.00", 200)])
async def test_only_a_change_invalidates_the_etag(
    listing, fake_ebay, sync_watchlist, user, clock, price, expected_status
):
    headers = {"If-None-Match": (await user.client.get("/watchlist")).headers["ETag"]}
    clock.advance_time(timedelta(minutes=1))
    fake_ebay.set_price(listing.listing_id, price)

    await sync_watchlist()

    assert (await user.client.get("/watchlist", headers=headers)).status_code == expected_status


async def test_unchanged_sync_writes_no_item(listing, sync_watchlist, user, clock):
    clock.advance_time(timedelta(minutes=1))

    await sync_watchlist()

    assert await fetch_item_values(user, "updatedAt") == ["2027-01-10T18:00:00Z"]


async def test_statement_count_is_independent_of_size(
    fake_ebay, sync_watchlist, session_factory, monkeypatch
):
    monkeypatch.setattr("going_twice.workflows.sync.lease.RENEWAL_INTERVAL_SECONDS", 3600)
    watch_items(fake_ebay, 2)
    with record_statements(session_factory) as statements_for_2_items:
        await sync_watchlist()

    watch_items(fake_ebay, 198)
    with record_statements(session_factory) as statements_for_200_items:
        await sync_watchlist()

    assert len(statements_for_200_items) == len(statements_for_2_items)


async def test_10000_items_are_synced(fake_ebay, sync_watchlist, user):
    await user.client.put("/prefs", json={"newItemAlertsEnabled": False})
    watch_items(fake_ebay, 10_000)

    await sync_watchlist()

    assert len(await fetch_items(user)) == 10_000
