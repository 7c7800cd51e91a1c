"""The sample watchlists, read from the CSV files in `watchlists/`."""

import csv
from datetime import timedelta
from decimal import Decimal
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

from dev.fake_ebay.models import Listing, ListingFormat, RecurringBid
from dev.fake_ebay.state import FakeEbay

WATCHLIST_DIRECTORY = Path(__file__).parent / "watchlists"


class SampleListing(BaseModel):
    title: str
    listing_type: ListingFormat
    price: Decimal
    currency: str
    site: str
    # Negative for an auction that has ended.
    time_left: timedelta
    bid_count: int
    shipping_cost: Decimal | None
    bid_status: Literal["winning", "outbid"] | None
    bid_interval: timedelta | None
    # The target of the app login that is linked to the account.
    target_price: Decimal | None
    # "Name: value"
    variation: str | None


def read_sample_listings(watchlist_name: str) -> list[SampleListing]:
    with (WATCHLIST_DIRECTORY / f"{watchlist_name}.csv").open(newline="") as csv_file:
        return [
            SampleListing.model_validate({name: value or None for name, value in row.items()})
            for row in csv.DictReader(csv_file)
        ]


def watch_sample_listing(fake_ebay: FakeEbay, username: str, sample: SampleListing) -> Listing:
    listing = fake_ebay.watch_item(
        username,
        title=sample.title,
        listing_type=sample.listing_type,
        price=sample.price,
        currency=sample.currency,
        ends_in_seconds=sample.time_left.total_seconds(),
        bid_count=sample.bid_count,
        shipping_cost=sample.shipping_cost,
        site=sample.site,
        variation=dict([sample.variation.split(": ")]) if sample.variation else None,
    )
    if sample.bid_status:
        fake_ebay.accounts[username].bid_listing_ids.add(listing.listing_id)
        listing.high_bidder = username if sample.bid_status == "winning" else None
    if sample.bid_interval:
        first_bid_at = fake_ebay.clock.get_current_time() + sample.bid_interval
        fake_ebay.recurring_bids.append(RecurringBid(listing, sample.bid_interval, first_bid_at))
    return listing
