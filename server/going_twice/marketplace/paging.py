"""Fetches every page of a watchlist and merges them."""

import asyncio
from collections.abc import Awaitable, Callable

from going_twice.marketplace.client import WatchlistTooLargeError
from going_twice.marketplace.listings import FetchedWatchlist, PageRequest, WatchlistPage

# 20,000 entries.
MAX_PAGE_COUNT = 100
CONCURRENT_PAGE_COUNT = 10

PageFetcher = Callable[[PageRequest], Awaitable[WatchlistPage]]


async def fetch_all_pages(fetch_page: PageFetcher) -> FetchedWatchlist:
    """Raise the error of the first page that fails, so that no partial result is stored."""
    first_page = await fetch_page(PageRequest(page_number=1))
    page_count = max(first_page.watchlist_page_count, first_page.bid_list_page_count)
    if page_count > MAX_PAGE_COUNT:
        raise WatchlistTooLargeError(f"page_count {page_count} exceeds {MAX_PAGE_COUNT}")

    page_requests = [
        PageRequest(
            page_number,
            includes_watchlist=page_number <= first_page.watchlist_page_count,
            includes_bid_list=page_number <= first_page.bid_list_page_count,
        )
        for page_number in range(2, page_count + 1)
    ]
    pages = [first_page]
    for start_index in range(0, len(page_requests), CONCURRENT_PAGE_COUNT):
        batch = page_requests[start_index : start_index + CONCURRENT_PAGE_COUNT]
        # With `return_exceptions`, no request outlives this function.
        for result in await asyncio.gather(*map(fetch_page, batch), return_exceptions=True):
            if isinstance(result, BaseException):
                raise result
            pages.append(result)
    return _merge_pages(pages)


def _merge_pages(pages: list[WatchlistPage]) -> FetchedWatchlist:
    watchlist_pages = pages[: pages[0].watchlist_page_count]
    entries = {
        (entry.listing_id, entry.variation): entry
        for page in watchlist_pages
        for entry in page.entries
    }
    return FetchedWatchlist(
        entries=entries,
        bid_statuses={
            listing_id: bid_status
            for page in pages
            for listing_id, bid_status in page.bid_statuses.items()
        },
        page_count=len(pages),
        is_complete=all(page.total_entry_count == len(entries) for page in watchlist_pages),
    )
