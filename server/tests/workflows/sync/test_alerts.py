"""How a sync changes the stored alerts."""

from datetime import UTC, datetime, timedelta

from tests.support.ebay import USERNAME, edit_first_item, fetch_item_values, load_alerts


async def test_new_auction_gets_its_future_countdown_alerts(listing, session_factory):
    alerts = await load_alerts(session_factory, status="pending")

    assert [alert.offset_minutes for alert in alerts] == [15, 2]


async def test_extension_moves_pending_alerts(listing, fake_ebay, sync_watchlist, session_factory):
    fake_ebay.extend_listing(listing.listing_id, 600)

    await sync_watchlist()

    assert [alert.fire_at for alert in await load_alerts(session_factory, status="pending")] == [
        datetime(2027, 1, 10, 18, 15, tzinfo=UTC),
        datetime(2027, 1, 10, 18, 28, tzinfo=UTC),
    ]


async def test_early_end_cancels_alerts(listing, fake_ebay, sync_watchlist, session_factory):
    fake_ebay.end_listing(listing.listing_id)

    await sync_watchlist()

    assert [alert.status for alert in await load_alerts(session_factory)] == ["cancelled"] * 2


async def test_removal_cancels_alerts(listing, fake_ebay, sync_watchlist, session_factory):
    fake_ebay.unwatch_item(USERNAME, listing.listing_id)

    await sync_watchlist()

    assert await load_alerts(session_factory, status="pending") == []


async def test_implausible_price_keeps_alerts(listing, fake_ebay, sync_watchlist, session_factory):
    fake_ebay.set_price(listing.listing_id, "0")

    await sync_watchlist()

    assert len(await load_alerts(session_factory, status="pending")) == 2


async def test_each_fall_under_the_target_alerts_once(
    fake_ebay, sync_watchlist, session_factory, user, clock
):
    listing = fake_ebay.watch_item(USERNAME, listing_type="fixed", price="60.00")
    await sync_watchlist()
    await edit_first_item(user, targetPrice="50.00")

    alert_counts = []
    for price in ["40.00", "40.00", "55.00", "45.00"]:
        clock.advance_time(timedelta(minutes=1))
        fake_ebay.set_price(listing.listing_id, price)
        await sync_watchlist()
        alert_counts.append(len(await load_alerts(session_factory, kind="target")))

    assert alert_counts == [1, 1, 1, 2]


async def test_own_leading_bid_shows_as_winning(listing, fake_ebay, sync_watchlist, user):
    fake_ebay.place_bid(listing.listing_id, username=USERNAME)

    await sync_watchlist()

    assert await fetch_item_values(user, "bidStatus") == ["winning"]


async def test_each_turn_to_outbid_alerts_once(
    listing, fake_ebay, sync_watchlist, session_factory, clock
):
    alert_counts = []
    for bidder in [USERNAME, None, None, USERNAME, None]:
        clock.advance_time(timedelta(seconds=30))
        fake_ebay.place_bid(listing.listing_id, username=bidder)
        await sync_watchlist()
        alert_counts.append(len(await load_alerts(session_factory, kind="outbid")))

    assert alert_counts == [0, 1, 1, 1, 2]
