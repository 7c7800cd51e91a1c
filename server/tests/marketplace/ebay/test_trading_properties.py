from datetime import timedelta
from xml.sax.saxutils import escape, quoteattr

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from going_twice.marketplace.client import MarketplaceError
from tests.support.clock import START_TIME
from tests.support.ebay_xml import (
    ITEM_ELEMENTS,
    build_item_xml,
    build_list_xml,
    build_response_xml,
    parse_item,
    parse_page,
)

RESPONSE_XML = build_response_xml(build_list_xml("WatchList", build_item_xml()))

seeded = settings(derandomize=True, database=None, deadline=None)
xml_texts = st.text(st.characters(exclude_categories=["Cc", "Cn", "Cs"]))
numeric_texts = xml_texts | (st.decimals() | st.floats() | st.integers()).map(str)
time_texts = xml_texts | st.builds(
    "{}{}".format, st.datetimes(), st.sampled_from(["", "Z", "+23:59", "-23:59"])
)
byte_indexes = st.integers(0, len(RESPONSE_XML) - 1)


@seeded
@given(byte_indexes)
def test_every_truncation_is_an_error(length):
    with pytest.raises(MarketplaceError):
        parse_page(RESPONSE_XML[:length])


@seeded
@given(byte_indexes, st.binary(max_size=4))
def test_corrupted_response_never_reads_as_an_empty_watchlist(index, replacement):
    try:
        page = parse_page(RESPONSE_XML[:index] + replacement + RESPONSE_XML[index + 1 :])
    except MarketplaceError:
        return

    assert (page.entries, page.total_entry_count) != ([], 0)


@seeded
@given(st.dictionaries(st.sampled_from(list(ITEM_ELEMENTS)), st.none() | xml_texts.map(escape)))
def test_malformed_item_never_affects_the_next_one(elements):
    items_xml = build_item_xml(**elements) + build_item_xml()

    page = parse_page(build_response_xml(build_list_xml("WatchList", items_xml)))

    assert page.entries[-1] == parse_item()


@seeded
@given(numeric_texts, st.just("USD") | xml_texts)
def test_price_is_absent_or_fits_its_columns(amount, currency):
    price = parse_item(
        SellingStatus=f"<CurrentPrice currencyID={quoteattr(currency)}>{escape(amount)}"
        "</CurrentPrice>"
    ).price

    assert price is None or (0 < price.amount < 10**12 and len(price.currency) == 3)


@seeded
@given(numeric_texts)
def test_bid_count_fits_its_column(bid_count):
    entry = parse_item(SellingStatus=f"<BidCount>{escape(bid_count)}</BidCount>")

    assert 0 <= entry.bid_count < 2**31


@seeded
@given(time_texts)
def test_end_time_is_absent_or_within_a_year(end_time):
    entry = parse_item(ListingDetails=f"<EndTime>{escape(end_time)}</EndTime>")

    assert entry.end_time is None or abs(entry.end_time - START_TIME) <= timedelta(days=365)
