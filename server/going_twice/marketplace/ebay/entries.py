"""Converts one `Item` element of a watchlist or bid list."""

import re
from datetime import datetime, timedelta
from decimal import Decimal

from going_twice.marketplace.ebay.elements import ElementReader
from going_twice.marketplace.ebay.images import (
    DETAIL_IMAGE_PIXELS,
    ROW_IMAGE_PIXELS,
    build_image_url,
)
from going_twice.marketplace.ebay.sites import ListingUrlBuilder
from going_twice.marketplace.listings import (
    END_CONFIRMATION_TIMEOUT,
    BidStatus,
    ListingType,
    Price,
    WatchlistEntry,
)

LISTING_ID_PATTERN = re.compile(r"[0-9A-Za-z_-]{1,38}")
ZERO_DURATION_PATTERN = re.compile(r"P[0.TDHMS]+")
AUCTION_TYPES = {"Chinese", "Auction"}
FIXED_TYPES = {"FixedPriceItem", "StoresFixedPrice", "AdType", "LeadGeneration", "PersonalOffer"}
MAX_END_TIME_DISTANCE = timedelta(days=365)
MAX_TITLE_LENGTH = 255
# A variation is part of a unique index, whose entries PostgreSQL limits to 2,704 bytes.
MAX_VARIATION_LENGTH = 600


def parse_entry(
    item: ElementReader, url_builder: ListingUrlBuilder, current_time: datetime
) -> WatchlistEntry | None:
    """Return None for an item without a valid listing id."""
    listing_id = item.read_text("ItemID")
    if not LISTING_ID_PATTERN.fullmatch(listing_id):
        return None

    listing_type = _parse_listing_type(item)
    end_time, has_ended = _parse_ending(item, listing_type, current_time)
    selling_status = item.read_child("SellingStatus")
    price = _parse_positive_price(selling_status, "CurrentPrice")
    gallery_url = item.read_child("PictureDetails").read_text("GalleryURL")
    return WatchlistEntry(
        listing_id=listing_id,
        variation=_parse_variation(item),
        title=" ".join(item.read_text("Title").split())[:MAX_TITLE_LENGTH],
        listing_type=listing_type,
        listing_url=url_builder.build_url(listing_id, item.read_text("Site")),
        image_url=build_image_url(gallery_url, ROW_IMAGE_PIXELS),
        large_image_url=build_image_url(gallery_url, DETAIL_IMAGE_PIXELS),
        price=price,
        shipping_cost=_parse_shipping_cost(item, price.currency) if price else None,
        bid_count=selling_status.read_count("BidCount") or 0,
        end_time=end_time,
        has_ended=has_ended,
    )


def parse_bid_status(item: ElementReader) -> BidStatus | None:
    details = item.read_child("BiddingDetails")
    if winning := details.read_text("Winning"):
        return BidStatus.WINNING if winning in ("true", "1") else BidStatus.OUTBID
    quantity_won = details.read_count("QuantityWon")
    if quantity_won is None:
        return None
    return BidStatus.WINNING if quantity_won > 0 else BidStatus.OUTBID


def _parse_listing_type(item: ElementReader) -> ListingType | None:
    type_name = item.read_text("ListingType")
    if type_name in FIXED_TYPES:
        return ListingType.FIXED
    if type_name not in AUCTION_TYPES:
        return None
    if _parse_positive_price(item, "BuyItNowPrice"):
        return ListingType.AUCTION_WITH_BUY_NOW
    return ListingType.AUCTION


def _parse_ending(
    item: ElementReader, listing_type: ListingType | None, current_time: datetime
) -> tuple[datetime | None, bool]:
    """Return the auction's end time, if it is plausible, and whether the listing has ended."""
    time_left = item.read_text("TimeLeft")
    has_ended = ZERO_DURATION_PATTERN.fullmatch(time_left) is not None
    end_time = item.read_child("ListingDetails").read_time("EndTime")
    # The end time of a fixed-price listing is its next renewal date.
    if listing_type is ListingType.FIXED or end_time is None:
        return None, has_ended
    if abs(end_time - current_time) > MAX_END_TIME_DISTANCE:
        return None, has_ended
    if not time_left:
        return end_time, end_time <= current_time
    if not has_ended and end_time <= current_time - END_CONFIRMATION_TIMEOUT:
        return None, False
    return end_time, has_ended


def _parse_positive_price(parent: ElementReader, name: str) -> Price | None:
    price = parent.read_price(name)
    return price if price and price.amount > 0 else None


def _parse_shipping_cost(item: ElementReader, currency: str) -> Decimal | None:
    option = item.read_child("ShippingDetails").read_child("ShippingServiceOptions")
    cost = option.read_price("ShippingServiceCost")
    return cost.amount if cost and cost.currency == currency else None


def _parse_variation(item: ElementReader) -> str:
    variation = item.read_child("Variations").read_child("Variation")
    specifics = variation.read_child("VariationSpecifics").read_children("NameValueList")
    # Sorted, because the text identifies the item and eBay does not promise an order.
    pairs = sorted(f"{pair.read_text('Name')}: {pair.read_text('Value')}" for pair in specifics)
    return ", ".join(pairs)[:MAX_VARIATION_LENGTH]
