"""A marketplace watchlist, independent of the protocol that delivered it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum

# An auction can be extended, but this long after its end time it counts as ended.
END_CONFIRMATION_TIMEOUT = timedelta(minutes=10)

# A listing id and a variation, which together identify an entry.
ItemKey = tuple[str, str]


class ListingType(StrEnum):
    AUCTION = "auction"
    FIXED = "fixed"
    AUCTION_WITH_BUY_NOW = "auction_with_buy_now"


class BidStatus(StrEnum):
    WINNING = "winning"
    OUTBID = "outbid"


@dataclass(slots=True)
class Price:
    amount: Decimal
    currency: str


@dataclass(slots=True)
class WatchlistEntry:
    listing_id: str
    # For example "Grade: 9, Year: 1986"; empty for a listing without variations.
    variation: str
    # Empty when absent.
    title: str
    # None when absent or unknown.
    listing_type: ListingType | None
    listing_url: str
    image_url: str | None
    large_image_url: str | None
    # None when absent or implausible.
    price: Price | None
    # In the currency of `price`; None when unknown.
    shipping_cost: Decimal | None
    bid_count: int
    # None for a fixed-price listing, and for an auction whose end time is absent or implausible.
    end_time: datetime | None
    has_ended: bool


@dataclass(frozen=True, slots=True)
class PageRequest:
    """One call returns the same page of the watchlist and of the bid list."""

    page_number: int
    includes_watchlist: bool = True
    includes_bid_list: bool = True


@dataclass(slots=True)
class WatchlistPage:
    entries: list[WatchlistEntry]
    # Keyed by listing id.
    bid_statuses: dict[str, BidStatus]
    watchlist_page_count: int
    bid_list_page_count: int
    # Over all pages; None when the response does not report it.
    total_entry_count: int | None


@dataclass(slots=True)
class FetchedWatchlist:
    entries: dict[ItemKey, WatchlistEntry]
    # Keyed by listing id.
    bid_statuses: dict[str, BidStatus]
    page_count: int
    # Whether the distinct entries equal the total that every page reported.
    is_complete: bool
