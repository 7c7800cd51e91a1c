"""The fake eBay's accounts and listings, and the controls that change them."""

import secrets
from collections import Counter
from collections.abc import Awaitable, Callable
from datetime import timedelta
from decimal import Decimal
from itertools import count

from pydantic import AwareDatetime

from dev.fake_ebay.faults import CallScope, Endpoint, ErrorKind, FaultTable
from dev.fake_ebay.models import (
    BID_INCREMENT,
    Account,
    Listing,
    ListingFormat,
    RecurringBid,
    WatchedListing,
)
from dev.fake_ebay.signing import NotificationSigner
from dev.fake_ebay.tokens import TokenIssuer
from going_twice.clock import Clock
from going_twice.settings import Settings

FIRST_LISTING_ID = 305_100_000_000


class FakeEbay:
    def __init__(self, clock: Clock, settings: Settings) -> None:
        self.clock = clock
        self.settings = settings
        self.accounts: dict[str, Account] = {}
        self.listings: dict[str, Listing] = {}
        self.recurring_bids: list[RecurringBid] = []
        self.tokens = TokenIssuer(clock, self.accounts)
        self.signer = NotificationSigner()
        self.latencies = FaultTable[float]()
        self.errors = FaultTable[ErrorKind]()
        self.call_counts = Counter[str]()
        # Awaited before each watchlist response, which already holds its data.
        self.delay_reply: Callable[[], Awaitable[object]] | None = None
        # The accounts whose refresh token the application has revoked, in order.
        self.revoked_usernames: list[str] = []
        self._listing_ids = count(FIRST_LISTING_ID)

    def create_account(
        self, username: str | None = None, marketplace_id: str = "EBAY_US"
    ) -> Account:
        username = username or f"buyer_{secrets.token_hex(4)}"
        self.accounts[username] = Account(username, f"id-{username}", marketplace_id)
        return self.accounts[username]

    def watch_item(
        self,
        username: str,
        listing_id: str | None = None,
        *,
        title: str = "2018 Chrome Refractor Rookie #150 Gem Mint 10",
        listing_type: ListingFormat = "auction",
        price: Decimal | str = "40.00",
        currency: str = "USD",
        ends_in_seconds: float = 86_400,
        end_time: AwareDatetime | None = None,
        bid_count: int = 0,
        shipping_cost: Decimal | str | None = None,
        site: str = "US",
        variation: dict[str, str] | None = None,
    ) -> Listing:
        """Watch `listing_id`, first creating it from the other arguments unless it exists."""
        account = self.accounts[username]
        listing_id = listing_id or str(next(self._listing_ids))
        listing = Listing(
            listing_id=listing_id,
            title=title,
            listing_type=listing_type,
            price=Decimal(price),
            currency=currency,
            end_time=end_time or self.clock.get_current_time() + timedelta(seconds=ends_in_seconds),
            bid_count=bid_count,
            shipping_cost=None if shipping_cost is None else Decimal(shipping_cost),
            site=site,
        )
        account.watched_listings.add(WatchedListing(listing_id, tuple((variation or {}).items())))
        return self.listings.setdefault(listing_id, listing)

    def unwatch_item(self, username: str, listing_id: str) -> None:
        account = self.accounts[username]
        account.watched_listings = {
            watched for watched in account.watched_listings if watched.listing_id != listing_id
        }

    def place_bid(
        self, listing_id: str, price: Decimal | str | None = None, username: str | None = None
    ) -> Listing:
        """Place the leading bid as `username`, or as a stranger, who outbids every account."""
        listing = self.listings[listing_id]
        if username is not None:
            self.accounts[username].bid_listing_ids.add(listing_id)
        listing.bid_count += 1
        listing.high_bidder = username
        return self.set_price(listing_id, price or listing.price + BID_INCREMENT)

    def set_price(self, listing_id: str, price: Decimal | str) -> Listing:
        listing = self.listings[listing_id]
        listing.price = Decimal(price)
        return listing

    def end_listing(self, listing_id: str) -> Listing:
        listing = self.listings[listing_id]
        listing.end_time = self.clock.get_current_time()
        listing.was_ended_early = True
        return listing

    def extend_listing(self, listing_id: str, seconds: float) -> Listing:
        listing = self.listings[listing_id]
        listing.end_time += timedelta(seconds=seconds)
        listing.was_ended_early = False
        return listing

    def revoke_token(self, username: str) -> None:
        """Revoke every token of the account, as its owner can in eBay's settings."""
        self.accounts[username].token_generation += 1

    def set_latency(
        self,
        seconds: float,
        endpoint: Endpoint = "watchlist",
        username: str | None = None,
        page_number: int | None = None,
    ) -> None:
        """Delay the matching responses, until the same call with `seconds=0`."""
        self.latencies.set_fault(CallScope(endpoint, username, page_number), seconds)

    def set_error_response(
        self,
        error: ErrorKind | None,
        endpoint: Endpoint = "watchlist",
        username: str | None = None,
        page_number: int | None = None,
    ) -> None:
        """Fail the matching calls, until the same call with `error=None`."""
        self.errors.set_fault(CallScope(endpoint, username, page_number), error)

    def place_due_bids(self) -> None:
        current_time = self.clock.get_current_time()
        for bid in self.recurring_bids:
            while bid.next_bid_at <= min(current_time, bid.listing.end_time):
                self.place_bid(bid.listing.listing_id)
                bid.next_bid_at += bid.interval
