"""When the worker syncs, given the stored links, items and alerts."""

from datetime import datetime, timedelta

import pytest

from tests.support.ebay import (
    USERNAME,
    edit_first_item,
    fetch_item_values,
    fetch_link,
)

HOUR_SECONDS = 3600


@pytest.fixture
def poll_after(poller, fake_ebay, clock):
    """Return a function that advances the clock, polls, and returns the number of calls made."""

    async def advance_and_poll(seconds):
        fake_ebay.call_counts.clear()
        clock.advance_time(timedelta(seconds=seconds))
        await poller.run_due_syncs()
        return fake_ebay.call_counts["watchlist"]

    return advance_and_poll


async def test_new_link_is_synced_at_once(user, poll_after):
    assert await poll_after(0) == 1


@pytest.mark.parametrize(
    ("ends_in_seconds", "expected_delay_seconds"),
    [
        pytest.param(24 * HOUR_SECONDS, 600, id="routine"),
        pytest.param(HOUR_SECONDS, 60, id="last hour"),
        pytest.param(HOUR_SECONDS + 200, 200, id="start of the last hour"),
        pytest.param(3 * HOUR_SECONDS + 100, 90, id="10 s before an alert"),
        pytest.param(20, 30, id="10 s after the end"),
    ],
)
async def test_next_sync_starts_on_time(
    fake_ebay, sync_watchlist, poll_after, ends_in_seconds, expected_delay_seconds
):
    fake_ebay.watch_item(USERNAME, ends_in_seconds=ends_in_seconds)
    await sync_watchlist()

    call_counts = [await poll_after(seconds) for seconds in (expected_delay_seconds - 1, 1, 1)]

    assert call_counts == [0, 1, 0]


async def test_fresh_price_needs_no_pre_alert_sync(fake_ebay, sync_watchlist, poll_after):
    fake_ebay.watch_item(USERNAME, ends_in_seconds=3 * HOUR_SECONDS + 25)
    await sync_watchlist()

    assert await poll_after(20) == 0


async def test_muted_item_needs_no_pre_alert_sync(fake_ebay, sync_watchlist, user, poll_after):
    fake_ebay.watch_item(USERNAME, ends_in_seconds=3 * HOUR_SECONDS + 100)
    await sync_watchlist()
    await edit_first_item(user, alertsEnabled=False)

    assert await poll_after(95) == 0


async def test_every_alert_of_a_run_has_a_fresh_price(
    fake_ebay, sync_watchlist, user, clock, poll_after
):
    alert_seconds = range(40, 100, 4)
    for seconds in alert_seconds:
        fake_ebay.watch_item(USERNAME, ends_in_seconds=3 * HOUR_SECONDS + seconds)
    await sync_watchlist()

    call_count, price_ages = 0, []
    for elapsed_seconds in range(2, 100, 2):
        call_count += await poll_after(2)
        if elapsed_seconds in alert_seconds:
            last_sync_at = datetime.fromisoformat((await fetch_link(user))["lastSyncAt"])
            price_ages.append(clock.get_current_time() - last_sync_at)

    assert max(price_ages) == timedelta(seconds=26)
    assert call_count == 3


async def test_end_confirmation_finds_an_extension(fake_ebay, sync_watchlist, user, poll_after):
    listing = fake_ebay.watch_item(USERNAME, ends_in_seconds=20)
    await sync_watchlist()
    fake_ebay.extend_listing(listing.listing_id, 60)

    await poll_after(30)

    assert await fetch_item_values(user, "endTime") == ["2027-01-10T18:01:20Z"]


async def test_failed_sync_is_retried_with_backoff(user, fake_ebay, poll_after):
    fake_ebay.set_error_response("http_503")

    call_counts = [await poll_after(seconds) for seconds in (0, 29, 1, 59, 1)]

    assert call_counts == [1, 0, 1, 0, 1]


async def test_failed_requested_sync_is_retried_after_30_seconds(
    user, fake_ebay, sync_watchlist, poll_after
):
    await sync_watchlist()
    fake_ebay.set_error_response("http_503")
    await user.client.post("/sync")
    fake_ebay.set_error_response(None)

    assert await poll_after(30) == 1
