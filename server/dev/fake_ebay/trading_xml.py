"""Renders GetMyeBayBuying responses, omitting the elements that eBay omits."""

import math
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from xml.sax.saxutils import escape

from dev.fake_ebay.models import Account, Listing, WatchedListing
from dev.fake_ebay.state import FakeEbay

ENTRIES_PER_PAGE = 200
RENEWAL_PERIOD = timedelta(days=30)


def render_response(ack: str, content_xml: str) -> str:
    return (
        '<?xml version="1.0" encoding="UTF-8"?>'
        '<GetMyeBayBuyingResponse xmlns="urn:ebay:apis:eBLBaseComponents">'
        f"<Ack>{ack}</Ack><Version>1451</Version>{content_xml}</GetMyeBayBuyingResponse>"
    )


def render_failure(error_code: int, ack: str = "Failure") -> str:
    return render_response(
        ack,
        f"<Errors><ShortMessage>The call failed.</ShortMessage><ErrorCode>{error_code}</ErrorCode>"
        "<SeverityCode>Error</SeverityCode></Errors>",
    )


def render_watchlist(fake_ebay: FakeEbay, account: Account, page_number: int) -> str:
    current_time = fake_ebay.clock.get_current_time()

    def get_sort_key(watched: WatchedListing) -> tuple[bool, datetime, WatchedListing]:
        listing = fake_ebay.listings[watched.listing_id]
        return listing.has_ended(current_time), listing.end_time, watched

    entries = sorted(account.watched_listings, key=get_sort_key)
    items = (_render_watched_item(fake_ebay, entry) for entry in entries[_slice_page(page_number)])
    return _render_list("WatchList", items, len(entries))


def render_bid_list(fake_ebay: FakeEbay, account: Account, page_number: int) -> str:
    current_time = fake_ebay.clock.get_current_time()
    listings = (fake_ebay.listings[listing_id] for listing_id in sorted(account.bid_listing_ids))
    entries = [listing for listing in listings if not listing.has_ended(current_time)]
    items = (_render_bid_item(entry, account) for entry in entries[_slice_page(page_number)])
    return _render_list("BidList", items, len(entries))


def _slice_page(page_number: int) -> slice:
    return slice((page_number - 1) * ENTRIES_PER_PAGE, page_number * ENTRIES_PER_PAGE)


def _render_list(list_name: str, items_xml: Iterable[str], entry_count: int) -> str:
    if entry_count == 0:
        return ""
    return (
        f"<{list_name}><ItemArray>{''.join(items_xml)}</ItemArray><PaginationResult>"
        f"<TotalNumberOfPages>{math.ceil(entry_count / ENTRIES_PER_PAGE)}</TotalNumberOfPages>"
        f"<TotalNumberOfEntries>{entry_count}</TotalNumberOfEntries>"
        f"</PaginationResult></{list_name}>"
    )


def _render_bid_item(listing: Listing, account: Account) -> str:
    if listing.high_bidder == account.username:
        details = "<QuantityWon>1</QuantityWon><Winning>true</Winning>"
    else:
        details = "<QuantityWon>0</QuantityWon>"
    return (
        f"<Item><BiddingDetails><QuantityBid>1</QuantityBid>{details}</BiddingDetails>"
        f"<ItemID>{listing.listing_id}</ItemID>{_render_pricing(listing)}</Item>"
    )


def _render_watched_item(fake_ebay: FakeEbay, watched: WatchedListing) -> str:
    listing = fake_ebay.listings[watched.listing_id]
    gallery_url = f"{fake_ebay.settings.ebay_auth_url}/images/g/{listing.listing_id}/s-l140.png"
    return (
        f"<Item><ItemID>{listing.listing_id}</ItemID><Title>{escape(listing.title)}</Title>"
        f"{_render_timing(listing, fake_ebay.clock.get_current_time())}"
        f"{_render_pricing(listing)}{_render_shipping(listing)}<Site>{listing.site}</Site>"
        f"<PictureDetails><GalleryURL>{gallery_url}</GalleryURL></PictureDetails>"
        f"{_render_variation(watched)}</Item>"
    )


def _render_timing(listing: Listing, current_time: datetime) -> str:
    end_time = listing.end_time
    time_left = "PT0S"
    if not listing.has_ended(current_time):
        while end_time <= current_time:
            end_time += RENEWAL_PERIOD
        minutes, seconds = divmod(math.ceil((end_time - current_time).total_seconds()), 60)
        hours, minutes = divmod(minutes, 60)
        days, hours = divmod(hours, 24)
        time_left = f"P{days}DT{hours}H{minutes}M{seconds}S"
    end_text = end_time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
    return (
        f"<ListingDetails><EndTime>{end_text}</EndTime></ListingDetails>"
        f"<TimeLeft>{time_left}</TimeLeft>"
    )


def _render_pricing(listing: Listing) -> str:
    is_fixed = listing.listing_type == "fixed"
    bid_count = f"<BidCount>{listing.bid_count}</BidCount>" if listing.bid_count else ""
    current_price = _render_amount("CurrentPrice", listing.price, listing.currency)
    pricing = (
        f"<ListingType>{'FixedPriceItem' if is_fixed else 'Chinese'}</ListingType>"
        f"<SellingStatus>{bid_count}{current_price}</SellingStatus>"
    )
    if listing.listing_type == "auction":
        return pricing
    buy_now_price = listing.price if is_fixed else listing.price * 2
    return _render_amount("BuyItNowPrice", buy_now_price, listing.currency) + pricing


def _render_shipping(listing: Listing) -> str:
    if listing.shipping_cost is None:
        return ""
    return (
        "<ShippingDetails><ShippingServiceOptions>"
        f"{_render_amount('ShippingServiceCost', listing.shipping_cost, listing.currency)}"
        "</ShippingServiceOptions></ShippingDetails>"
    )


def _render_variation(watched: WatchedListing) -> str:
    if not watched.variation:
        return ""
    specifics = "".join(
        f"<NameValueList><Name>{escape(name)}</Name><Value>{escape(value)}</Value></NameValueList>"
        for name, value in watched.variation
    )
    return (
        f"<Variations><Variation><VariationSpecifics>{specifics}"
        "</VariationSpecifics></Variation></Variations>"
    )


def _render_amount(tag: str, amount: Decimal, currency: str) -> str:
    return f'<{tag} currencyID="{currency}">{amount}</{tag}>'
