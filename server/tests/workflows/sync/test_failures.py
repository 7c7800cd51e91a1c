from datetime import timedelta
from unittest.mock import AsyncMock, patch

import pytest

from going_twice.marketplace.models import MarketplaceLink
from tests.support.database import load_rows
from tests.support.ebay import (
    USERNAME,
    fetch_item_values,
    fetch_items,
    fetch_link,
    load_alerts,
    watch_items,
)

DEFAULT_MESSAGE = "We couldn’t get your watchlist from eBay. We’ll keep trying."


@pytest.fixture
async def revoked_link(listing, fake_ebay, sync_watchlist):
    fake_ebay.revoke_token(USERNAME)
    await sync_watchlist()
    fake_ebay.call_counts.clear()


@pytest.mark.parametrize(
    "error", ["http_500", "http_503", "truncated_xml", "internal_error", "partial_failure"]
)
async def test_failure_sets_only_the_error_of_the_link(
    listing, fake_ebay, sync_watchlist, user, clock, error
):
    clock.advance_time(timedelta(minutes=1))
    fake_ebay.set_error_response(error)

    await sync_watchlist()

    assert await fetch_item_values(user, "title") == ["Rookie Card"]
    assert await fetch_link(user) == {
        "status": "active",
        "username": "test_collector",
        "lastSyncAt": "2027-01-10T18:00:00Z",
        "lastSyncError": DEFAULT_MESSAGE,
    }


async def test_sync_keeps_items_when_page_request_fails(fake_ebay, sync_watchlist, user):
    watch_items(fake_ebay, 300)
    await sync_watchlist()
    fake_ebay.set_error_response("http_503", page_number=2)

    await sync_watchlist()

    assert len(await fetch_items(user)) == 300


async def test_sync_keeps_items_when_second_page_times_out(fake_ebay, sync_watchlist, user):
    watch_items(fake_ebay, 300)
    await sync_watchlist()
    fake_ebay.delay_reply = AsyncMock(side_effect=[None, TimeoutError])

    response = await user.client.post("/sync")

    assert (response.status_code, len(await fetch_items(user))) == (502, 300)


async def test_success_clears_the_error(fake_ebay, sync_watchlist, user):
    fake_ebay.set_error_response("http_500")
    await sync_watchlist()
    fake_ebay.set_error_response(None)

    await sync_watchlist()

    assert (await fetch_link(user))["lastSyncError"] is None


async def test_unexpected_exception_counts_as_a_failure(marketplace_client, sync_watchlist, user):
    with patch.object(marketplace_client, "fetch_watchlist_page", side_effect=RuntimeError):
        await sync_watchlist()

    assert (await fetch_link(user))["lastSyncError"] == DEFAULT_MESSAGE


async def test_expired_access_token_is_refreshed_once(listing, fake_ebay, sync_watchlist, clock):
    clock.advance_time(timedelta(hours=2))

    await sync_watchlist()
    await sync_watchlist()

    assert fake_ebay.call_counts == {"token": 1, "watchlist": 2}


async def test_rejected_access_token_is_replaced(
    listing, fake_ebay, services, session_factory, sync_watchlist, user
):
    [link] = await load_rows(session_factory, MarketplaceLink)
    access_token = services.token_cipher.decrypt_token(link.access_token_encrypted)
    fake_ebay.tokens.invalidate_token(access_token)
    fake_ebay.place_bid(listing.listing_id, "41.00")

    await sync_watchlist()

    assert await fetch_item_values(user, "currentPrice") == ["41.00"]


async def test_token_endpoint_outage_keeps_the_link_active(fake_ebay, sync_watchlist, user, clock):
    clock.advance_time(timedelta(hours=2))
    fake_ebay.set_error_response("http_503", endpoint="token")

    await sync_watchlist()

    link = await fetch_link(user)
    assert (link["status"], link["lastSyncError"]) == ("active", DEFAULT_MESSAGE)


async def test_refresh_token_past_its_expiry_expires_the_link(
    sync_watchlist, session_factory, clock
):
    clock.advance_time(timedelta(days=548))

    await sync_watchlist()

    [link] = await load_rows(session_factory, MarketplaceLink)
    assert link.status == "expired"


async def test_revoked_link_keeps_its_items(revoked_link, user):
    assert (await fetch_link(user))["status"] == "revoked"
    assert await fetch_item_values(user, "title") == ["Rookie Card"]


async def test_revoked_link_adds_one_notice_to_the_countdown_alerts(
    revoked_link, poller, session_factory, user, clock
):
    clock.advance_time(timedelta(minutes=2))
    await poller.run_due_syncs()
    await user.client.post("/sync")

    alerts = await load_alerts(session_factory, status="pending")
    assert [alert.kind for alert in alerts] == ["reconnect", "countdown", "countdown"]


async def test_revoked_link_is_not_synced(revoked_link, fake_ebay, poller, clock):
    clock.advance_time(timedelta(hours=1))

    await poller.run_due_syncs()

    assert fake_ebay.call_counts == {}


async def test_failure_log_holds_no_token(listing, fake_ebay, sync_watchlist, caplog):
    caplog.set_level("INFO")
    fake_ebay.revoke_token(USERNAME)

    await sync_watchlist()

    assert "invalid_grant" in caplog.text
    assert "v^1.1" not in caplog.text
