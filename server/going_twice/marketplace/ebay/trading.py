"""The request and response of the Trading API's GetMyeBayBuying call."""

from datetime import datetime

from lxml import etree

from going_twice.marketplace.client import (
    AccessTokenRejectedError,
    CallLimitError,
    MarketplaceError,
)
from going_twice.marketplace.ebay.elements import NAMESPACE, TAG_PREFIX, ElementReader
from going_twice.marketplace.ebay.entries import parse_bid_status, parse_entry
from going_twice.marketplace.ebay.sites import ListingUrlBuilder
from going_twice.marketplace.listings import PageRequest, WatchlistPage

CALL_NAME = "GetMyeBayBuying"
COMPATIBILITY_LEVEL = "1451"
ENTRIES_PER_PAGE = 200
CALL_LIMIT_ERROR_CODE = 518
TOKEN_ERROR_CODES = {931, 932, 16110, 17470, 21916984, 21917053}


def build_request_headers(access_token: str, site_id: int) -> dict[str, str]:
    return {
        "Content-Type": "text/xml",
        "X-EBAY-API-CALL-NAME": CALL_NAME,
        "X-EBAY-API-COMPATIBILITY-LEVEL": COMPATIBILITY_LEVEL,
        "X-EBAY-API-IAF-TOKEN": access_token,
        "X-EBAY-API-SITEID": str(site_id),
    }


def build_request_body(page_request: PageRequest) -> str:
    pagination = (
        f"<Pagination><EntriesPerPage>{ENTRIES_PER_PAGE}</EntriesPerPage>"
        f"<PageNumber>{page_request.page_number}</PageNumber></Pagination>"
    )
    lists = ""
    if page_request.includes_watchlist:
        lists += f"<WatchList><Include>true</Include><Sort>TimeLeft</Sort>{pagination}</WatchList>"
    if page_request.includes_bid_list:
        lists += f"<BidList><Include>true</Include>{pagination}</BidList>"
    return (
        '<?xml version="1.0" encoding="utf-8"?>'
        f'<{CALL_NAME}Request xmlns="{NAMESPACE}">{lists}</{CALL_NAME}Request>'
    )


def parse_watchlist_page(
    content: bytes, url_builder: ListingUrlBuilder, current_time: datetime
) -> WatchlistPage:
    response = _parse_successful_response(content)
    watched_items, watchlist_pagination = _read_list(response, "WatchList")
    bid_items, bid_list_pagination = _read_list(response, "BidList")
    # eBay omits an empty list together with its totals.
    is_watchlist_empty = not watched_items and watchlist_pagination.is_empty
    return WatchlistPage(
        entries=[
            entry
            for item in watched_items
            if (entry := parse_entry(item, url_builder, current_time))
        ],
        bid_statuses={
            item.read_text("ItemID"): bid_status
            for item in bid_items
            if (bid_status := parse_bid_status(item))
        },
        watchlist_page_count=watchlist_pagination.read_count("TotalNumberOfPages") or 1,
        bid_list_page_count=bid_list_pagination.read_count("TotalNumberOfPages") or 1,
        total_entry_count=(
            0 if is_watchlist_empty else watchlist_pagination.read_count("TotalNumberOfEntries")
        ),
    )


def _read_list(response: ElementReader, name: str) -> tuple[list[ElementReader], ElementReader]:
    container = response.read_child(name)
    items = container.read_child("ItemArray").read_children("Item")
    return items, container.read_child("PaginationResult")


def _parse_successful_response(content: bytes) -> ElementReader:
    try:
        root = etree.fromstring(content, etree.XMLParser(resolve_entities=False, no_network=True))
    except etree.XMLSyntaxError as error:
        raise MarketplaceError(f"{CALL_NAME} returned malformed XML") from error

    response = ElementReader(root)
    if response.read_text("Ack") not in ("Success", "Warning"):
        raise _create_error(response)
    # Any other document would read as an empty watchlist and remove every item.
    if root.tag != f"{TAG_PREFIX}{CALL_NAME}Response":
        raise MarketplaceError(f"{CALL_NAME} returned the root element {root.tag!r}")
    return response


def _create_error(response: ElementReader) -> MarketplaceError:
    error_codes = [error.read_count("ErrorCode") for error in response.read_children("Errors")]
    message = f"{CALL_NAME} failed with error codes {error_codes}"
    if CALL_LIMIT_ERROR_CODE in error_codes:
        return CallLimitError(message)
    if TOKEN_ERROR_CODES.intersection(error_codes):
        return AccessTokenRejectedError(message)
    return MarketplaceError(message)
