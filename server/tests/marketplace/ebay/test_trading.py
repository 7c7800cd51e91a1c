import pytest

from going_twice.marketplace.client import (
    AccessTokenRejectedError,
    CallLimitError,
    MarketplaceError,
)
from tests.support.ebay_xml import build_item_xml, build_list_xml, build_response_xml, parse_page

WATCHLIST_XML = build_list_xml("WatchList", build_item_xml(), page_count=2, entry_count=201)


@pytest.mark.parametrize("ack", ["Success", "Warning"])
def test_successful_response_reports_its_totals(ack):
    page = parse_page(build_response_xml(WATCHLIST_XML, ack))

    assert (page.watchlist_page_count, page.total_entry_count) == (2, 201)


@pytest.mark.parametrize(
    "content_xml",
    ["", "<WatchList/>", build_list_xml("WatchList", "", page_count=0, entry_count=0)],
)
def test_absent_or_empty_container_is_an_empty_watchlist(content_xml):
    page = parse_page(build_response_xml(content_xml))

    assert (page.entries, page.total_entry_count) == ([], 0)


def test_total_is_unknown_when_items_arrive_without_pagination():
    content_xml = f"<WatchList><ItemArray>{build_item_xml()}</ItemArray></WatchList>"

    assert parse_page(build_response_xml(content_xml)).total_entry_count is None


@pytest.mark.parametrize("listing_id", [None, "", "../1?x=1"])
def test_item_without_valid_listing_id_is_skipped(listing_id):
    items_xml = build_item_xml(ItemID=listing_id) + build_item_xml(ItemID="2")

    page = parse_page(build_response_xml(build_list_xml("WatchList", items_xml)))

    assert [entry.listing_id for entry in page.entries] == ["2"]


@pytest.mark.parametrize(
    ("details_xml", "expected_statuses"),
    [
        ("<Winning>true</Winning><QuantityWon>0</QuantityWon>", {"7": "winning"}),
        ("<Winning>false</Winning>", {"7": "outbid"}),
        ("<QuantityWon>1</QuantityWon>", {"7": "winning"}),
        ("<QuantityWon>0</QuantityWon>", {"7": "outbid"}),
        ("<QuantityBid>1</QuantityBid>", {}),
    ],
)
def test_bid_status_prefers_winning_to_quantity_won(details_xml, expected_statuses):
    bid_list_xml = build_list_xml("BidList", build_item_xml(ItemID="7", BiddingDetails=details_xml))

    assert parse_page(build_response_xml(bid_list_xml)).bid_statuses == expected_statuses


@pytest.mark.parametrize(
    ("ack", "error_code", "expected_type"),
    [
        ("Failure", 518, CallLimitError),
        ("Failure", 931, AccessTokenRejectedError),
        ("Failure", 21917053, AccessTokenRejectedError),
        ("Failure", 841, MarketplaceError),
        ("PartialFailure", 10007, MarketplaceError),
    ],
)
def test_error_code_selects_the_exception(ack, error_code, expected_type):
    errors_xml = (
        "<Errors><ErrorCode>21927</ErrorCode></Errors>"
        f"<Errors><ErrorCode>{error_code}</ErrorCode></Errors>"
    )

    with pytest.raises(MarketplaceError, match=str(error_code)) as error_info:
        parse_page(build_response_xml(errors_xml + WATCHLIST_XML, ack))

    assert error_info.type is expected_type


@pytest.mark.parametrize(
    "response_xml",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<html><body>Maintenance</body></html>", id="html"),
        pytest.param(build_response_xml(WATCHLIST_XML)[:-40], id="truncated"),
        pytest.param(build_response_xml("", root="GetItemResponse"), id="other call"),
    ],
)
def test_unexpected_document_is_an_error_and_not_an_empty_watchlist(response_xml):
    with pytest.raises(MarketplaceError):
        parse_page(response_xml)


def test_external_entity_is_not_resolved(tmp_path):
    file_path = tmp_path / "local.txt"
    file_path.write_text("file content")
    doctype = f'<!DOCTYPE r [<!ENTITY local SYSTEM "{file_path.as_uri()}">]>'.encode()
    watchlist_xml = build_list_xml("WatchList", build_item_xml(Title="Card &local;"))

    page = parse_page(doctype + build_response_xml(watchlist_xml))

    assert page.entries[0].title == "Card"
