from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Literal, NamedTuple

ListingFormat = Literal["auction", "auction_with_buy_now", "fixed"]

BID_INCREMENT = Decimal("1.00")


@dataclass
class Listing:
    listing_id: str
    title: str
    listing_type: ListingFormat
    price: Decimal
    currency: str
    # The renewal date of a fixed-price listing, which ends only through `end_listing`.
    end_time: datetime
    bid_count: int
    shipping_cost: Decimal | None
    site: str
    was_ended_early: bool = False
    # None when the leading bid is not from one of the accounts.
    high_bidder: str | None = None

    def has_ended(self, current_time: datetime) -> bool:
        has_expired = self.listing_type != "fixed" and self.end_time <= current_time
        return self.was_ended_early or has_expired


@dataclass
class RecurringBid:
    listing: Listing
    interval: timedelta
    next_bid_at: datetime


class WatchedListing(NamedTuple):
    listing_id: str
    # Pairs of name and value.
    variation: tuple[tuple[str, str], ...]


@dataclass
class Account:
    username: str
    user_id: str
    marketplace_id: str
    watched_listings: set[WatchedListing] = field(default_factory=set)
    bid_listing_ids: set[str] = field(default_factory=set)
    # Tokens of an earlier generation are revoked.
    token_generation: int = 0
