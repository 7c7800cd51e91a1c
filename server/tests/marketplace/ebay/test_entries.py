from datetime import UTC, datetime
from decimal import Decimal

import pytest

from going_twice.marketplace.listings import Price
from tests.support.ebay_xml import build_list_xml, build_response_xml, parse_item, parse_page


def test_auction_is_read_with_its_price_bids_and_end_time():
    entry = parse_item()

    assert (entry.listing_id, entry.title) == ("110000000001", "1986 Rookie Card")
    assert (entry.price, entry.bid_count) == (Price(Decimal("12.50"), "USD"), 3)
    assert (entry.end_time, entry.has_ended) == (datetime(2027, 1, 11, 2, tzinfo=UTC), False)


@pytest.mark.parametrize(
    ("type_name", "buy_now_amount", "expected_type"),
    [
        ("Chinese", "0.0", "auction"),
        ("Chinese", "80.0", "auction_with_buy_now"),
        ("FixedPriceItem", "80.0", "fixed"),
        ("StoresFixedPrice", "80.0", "fixed"),
        ("AdType", "0.0", "fixed"),
        ("CustomCode", "80.0", None),
    ],
)
def test_listing_type_follows_type_name_and_buy_now_price(type_name, buy_now_amount, expected_type):
    item_xml = (
        f"<Item><ItemID>1</ItemID><ListingType>{type_name}</ListingType>"
        f'<BuyItNowPrice currencyID="USD">{buy_now_amount}</BuyItNowPrice></Item>'
    )

    page = parse_page(build_response_xml(build_list_xml("WatchList", item_xml)))

    assert page.entries[0].listing_type == expected_type


def test_fixed_price_listing_has_no_end_time():
    assert parse_item(ListingType="FixedPriceItem").end_time is None


@pytest.mark.parametrize(
    ("type_name", "time_left", "expected_has_ended"),
    [
        ("Chinese", "PT0S", True),
        ("Chinese", "P0DT0H0M0S", True),
        ("Chinese", "PT10S", False),
        ("Chinese", None, True),
        ("FixedPriceItem", "PT0S", True),
        ("FixedPriceItem", None, False),
    ],
)
def test_time_left_decides_the_end_after_the_end_time(type_name, time_left, expected_has_ended):
    entry = parse_item(
        ListingType=type_name,
        TimeLeft=time_left,
        ListingDetails="<EndTime>2027-01-10T17:59:30.000Z</EndTime>",
    )

    assert entry.has_ended is expected_has_ended


@pytest.mark.parametrize(
    "end_time", ["", "soon", "1970-01-01T00:00:00Z", "9999-12-31T23:59:59Z", "2027-01-10T17:00:00Z"]
)
def test_implausible_end_time_of_a_running_auction_is_ignored(end_time):
    entry = parse_item(ListingDetails=f"<EndTime>{end_time}</EndTime>")

    assert (entry.end_time, entry.has_ended) == (None, False)


@pytest.mark.parametrize(
    ("amount", "currency"),
    [("", "USD"), ("0.0", "USD"), ("-5", "USD"), ("NaN", "USD"), ("9" * 15, "USD"), ("5", "US$")],
)
def test_implausible_price_is_ignored(amount, currency):
    selling_status = f'<CurrentPrice currencyID="{currency}">{amount}</CurrentPrice>'

    assert parse_item(SellingStatus=selling_status).price is None


def test_price_in_exponent_notation_is_read():
    entry = parse_item(SellingStatus='<CurrentPrice currencyID="JPY">1.25E7</CurrentPrice>')

    assert entry.price == Price(Decimal("12500000.00"), "JPY")


def test_absent_bid_count_is_zero():
    entry = parse_item(SellingStatus='<CurrentPrice currencyID="USD">1.0</CurrentPrice>')

    assert entry.bid_count == 0


@pytest.mark.parametrize(
    ("cost_xml", "expected_cost"),
    [
        ('<ShippingServiceCost currencyID="USD">4.99</ShippingServiceCost>', Decimal("4.99")),
        ('<ShippingServiceCost currencyID="USD">0.0</ShippingServiceCost>', Decimal("0.00")),
        ('<ShippingServiceCost currencyID="GBP">4.99</ShippingServiceCost>', None),
        ("", None),
    ],
)
def test_shipping_cost_is_known_only_in_the_currency_of_the_price(cost_xml, expected_cost):
    details = f"<ShippingServiceOptions>{cost_xml}</ShippingServiceOptions>"

    assert parse_item(ShippingDetails=details).shipping_cost == expected_cost


def test_variation_specifics_are_sorted_by_name():
    entry = parse_item(
        Variations="<Variation><VariationSpecifics>"
        "<NameValueList><Name>Year</Name><Value>1986</Value></NameValueList>"
        "<NameValueList><Name>Grade</Name><Value>9</Value></NameValueList>"
        "</VariationSpecifics></Variation>"
    )

    assert entry.variation == "Grade: 9, Year: 1986"


def test_title_whitespace_is_collapsed():
    assert parse_item(Title="\n  Rookie\n   Card ").title == "Rookie Card"
