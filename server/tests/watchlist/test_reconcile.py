from dataclasses import replace
from datetime import timedelta

import pytest

from going_twice.marketplace.listings import BidStatus, FetchedWatchlist
from going_twice.watchlist.models import ItemState
from going_twice.watchlist.reconcile import reconcile_items
from tests.support.clock import START_TIME
from tests.support.ebay_xml import parse_item

ENTRY = parse_item(ItemID="1")
KEY = ("1", "")
PREVIOUS_SYNC_TIME = START_TIME - timedelta(minutes=10)
PAST_END_TIME = START_TIME - timedelta(minutes=1)


def reconcile_item(stored, entry, previously_missing_keys=frozenset(), **watchlist_fields):
    watchlist = FetchedWatchlist({KEY: entry} if entry else {}, {}, page_count=1, is_complete=True)
    return reconcile_items(
        {KEY: stored} if stored else {},
        replace(watchlist, **watchlist_fields),
        previously_missing_keys,
        PREVIOUS_SYNC_TIME,
        START_TIME,
    )


def get_changed_item(reconciliation):
    [change] = reconciliation.changes
    return change.after


STORED = get_changed_item(reconcile_item(None, ENTRY))
UNCONFIRMED = STORED._replace(price_last_seen_at=PREVIOUS_SYNC_TIME)
ENDED = STORED._replace(state=ItemState.ENDED, deactivated_at=PAST_END_TIME)
UNUSABLE_ENTRIES = [
    replace(ENTRY, price=None),
    replace(ENTRY, end_time=None),
    replace(ENTRY, listing_type=None),
]


@pytest.mark.parametrize(
    ("stored", "entry"),
    [
        pytest.param(STORED, ENTRY, id="equal entry"),
        pytest.param(UNCONFIRMED, replace(ENTRY, price=None), id="price still absent"),
        pytest.param(ENDED, replace(ENTRY, has_ended=True), id="still ended"),
        pytest.param(ENDED, None, id="unwatched after its end"),
    ],
)
def test_unchanged_item_is_not_written(stored, entry):
    assert reconcile_item(stored, entry).changes == []


@pytest.mark.parametrize("entry", [*UNUSABLE_ENTRIES, replace(ENTRY, has_ended=True)])
def test_unusable_or_ended_entry_is_not_imported(entry):
    assert reconcile_item(None, entry).changes == []


@pytest.mark.parametrize("entry", UNUSABLE_ENTRIES)
def test_unusable_entry_keeps_the_stored_values_as_last_seen(entry):
    assert get_changed_item(reconcile_item(STORED, replace(entry, bid_count=9))) == UNCONFIRMED


def test_usable_entry_confirms_the_price_again():
    assert get_changed_item(reconcile_item(UNCONFIRMED, ENTRY)).price_last_seen_at is None


def test_ended_entry_without_a_price_ends_the_item_as_last_seen():
    item = get_changed_item(reconcile_item(STORED, replace(ENTRY, price=None, has_ended=True)))

    assert (item.state, item.price_last_seen_at) == ("ended", PREVIOUS_SYNC_TIME)


def test_entry_without_a_title_keeps_the_stored_title():
    assert reconcile_item(STORED, replace(ENTRY, title="")).changes == []


def test_new_entry_without_a_title_is_named_by_its_listing_id():
    assert get_changed_item(reconcile_item(None, replace(ENTRY, title=""))).title == "eBay item 1"


def test_incomplete_fetch_keeps_a_missing_item_as_last_seen():
    assert get_changed_item(reconcile_item(STORED, None, {KEY}, is_complete=False)) == UNCONFIRMED


def test_first_fetch_of_several_pages_requires_confirmation_of_a_removal():
    other_entries = {("2", ""): parse_item(ItemID="2")}

    reconciliation = reconcile_item(STORED, None, page_count=2, entries=other_entries)

    assert reconciliation.unconfirmed_missing_keys == {KEY}


def test_first_empty_fetch_requires_confirmation_of_a_removal():
    assert reconcile_item(STORED, None).unconfirmed_missing_keys == {KEY}


def test_second_fetch_of_several_pages_confirms_a_removal():
    assert get_changed_item(reconcile_item(STORED, None, {KEY}, page_count=2)).state == "removed"


def test_item_that_is_missing_after_its_end_time_has_ended():
    item = get_changed_item(reconcile_item(STORED._replace(end_time=PAST_END_TIME), None, {KEY}))

    assert (item.state, item.deactivated_at) == ("ended", PAST_END_TIME)


@pytest.mark.parametrize(
    ("stored", "expected_is_newly_outbid"),
    [
        (STORED, True),
        (STORED._replace(bid_status=BidStatus.WINNING), True),
        (STORED._replace(bid_status=BidStatus.OUTBID, bid_count=2), False),
        (None, False),
    ],
)
def test_only_a_stored_item_turns_to_outbid_once(stored, expected_is_newly_outbid):
    [change] = reconcile_item(stored, ENTRY, bid_statuses={"1": BidStatus.OUTBID}).changes

    assert change.is_newly_outbid is expected_is_newly_outbid


@pytest.mark.parametrize(("bid_count", "expected_status"), [(4, "outbid"), (2, None)])
def test_status_absent_from_bid_list_is_cleared_only_by_a_retraction(bid_count, expected_status):
    stored = STORED._replace(bid_status=BidStatus.OUTBID, bid_count=3)

    item = get_changed_item(reconcile_item(stored, replace(ENTRY, bid_count=bid_count)))

    assert item.bid_status == expected_status


@pytest.mark.parametrize(
    ("end_time", "expected_result"),
    [
        pytest.param(PAST_END_TIME, False, id="at its end time"),
        pytest.param(STORED.end_time, True, id="early"),
    ],
)
def test_only_an_early_end_affects_the_alert_schedule(end_time, expected_result):
    stored = STORED._replace(end_time=end_time)

    [change] = reconcile_item(stored, replace(ENTRY, end_time=end_time, has_ended=True)).changes

    assert change.affects_alert_schedule is expected_result
