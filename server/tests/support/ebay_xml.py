"""Trading API documents that are written independently of the fake eBay."""

from going_twice.marketplace.ebay.sites import ListingUrlBuilder
from going_twice.marketplace.ebay.trading import parse_watchlist_page
from tests.support.clock import START_TIME

ITEM_ELEMENTS = {
    "ItemID": "110000000001",
    "ListingDetails": "<EndTime>2027-01-11T02:00:00.000Z</EndTime>",
    "ListingType": "Chinese",
    "SellingStatus": '<BidCount>3</BidCount><CurrentPrice currencyID="USD">12.5</CurrentPrice>',
    "Site": "US",
    "TimeLeft": "PT8H",
    "Title": "1986 Rookie Card",
}


def build_item_xml(**elements):
    """Each argument replaces the content of a child element; None omits the element."""
    children = (
        f"<{tag}>{content}</{tag}>"
        for tag, content in (ITEM_ELEMENTS | elements).items()
        if content is not None
    )
    return f"<Item>{''.join(children)}</Item>"


def build_list_xml(name, items_xml, page_count=1, entry_count=1):
    return (
        f"<{name}><ItemArray>{items_xml}</ItemArray><PaginationResult>"
        f"<TotalNumberOfPages>{page_count}</TotalNumberOfPages>"
        f"<TotalNumberOfEntries>{entry_count}</TotalNumberOfEntries></PaginationResult></{name}>"
    )


def build_response_xml(content_xml, ack="Success", root="GetMyeBayBuyingResponse"):
    return (
        f'<{root} xmlns="urn:ebay:apis:eBLBaseComponents"><Ack>{ack}</Ack>{content_xml}</{root}>'
    ).encode()


def parse_page(response_xml):
    return parse_watchlist_page(response_xml, ListingUrlBuilder("5338000000"), START_TIME)


def parse_item(**elements):
    watchlist_xml = build_list_xml("WatchList", build_item_xml(**elements))
    [entry] = parse_page(build_response_xml(watchlist_xml)).entries
    return entry
