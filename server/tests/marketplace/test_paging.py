from unittest.mock import AsyncMock

import pytest

from going_twice.marketplace.client import MarketplaceError, WatchlistTooLargeError
from going_twice.marketplace.listings import PageRequest, WatchlistPage
from going_twice.marketplace.paging import fetch_all_pages
from tests.support.ebay_xml import parse_item


def build_page(
    listing_ids, total_entry_count, page_count=2, bid_list_page_count=1, bid_statuses=()
):
    return WatchlistPage(
        entries=[parse_item(ItemID=listing_id) for listing_id in listing_ids],
        bid_statuses=dict(bid_statuses),
        watchlist_page_count=page_count,
        bid_list_page_count=bid_list_page_count,
        total_entry_count=total_entry_count,
    )


async def test_all_pages_up_to_the_limit_are_merged():
    pages = [build_page([index], 100, page_count=100) for index in range(100)]

    watchlist = await fetch_all_pages(AsyncMock(side_effect=pages))

    assert (len(watchlist.entries), watchlist.page_count, watchlist.is_complete) == (100, 100, True)


async def test_page_count_over_the_limit_stops_after_the_first_page():
    fetch_page = AsyncMock(return_value=build_page([1], 20_001, page_count=101))

    with pytest.raises(WatchlistTooLargeError):
        await fetch_all_pages(fetch_page)

    assert fetch_page.await_count == 1


@pytest.mark.parametrize(
    "second_page",
    [
        pytest.param(build_page([2], 3), id="repeated entry"),
        pytest.param(build_page([3], 4), id="changed total"),
        pytest.param(build_page([3], None), id="absent total"),
        pytest.param(build_page([], 0), id="empty page"),
    ],
)
async def test_inconsistent_pages_make_the_fetch_incomplete(second_page):
    watchlist = await fetch_all_pages(AsyncMock(side_effect=[build_page([1, 2], 3), second_page]))

    assert watchlist.is_complete is False


async def test_failed_page_fails_the_fetch():
    fetch_page = AsyncMock(side_effect=[build_page([1, 2], 3), MarketplaceError("page 2")])

    with pytest.raises(MarketplaceError, match="page 2"):
        await fetch_all_pages(fetch_page)


async def test_longer_bid_list_is_fetched_without_the_watchlist():
    first_page = build_page([1], 1, page_count=1, bid_list_page_count=2)
    second_page = build_page([], 0, bid_statuses={"1": "outbid"})
    fetch_page = AsyncMock(side_effect=[first_page, second_page])

    watchlist = await fetch_all_pages(fetch_page)

    fetch_page.assert_awaited_with(PageRequest(2, includes_watchlist=False))
    assert (watchlist.bid_statuses, watchlist.is_complete) == ({"1": "outbid"}, True)
