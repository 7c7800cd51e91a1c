"""Compares a fetched watchlist with the stored items."""

from collections.abc import Mapping, Set
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid4

from going_twice.marketplace.listings import (
    BidStatus,
    FetchedWatchlist,
    ItemKey,
    ListingType,
    WatchlistEntry,
)
from going_twice.watchlist.models import ItemState


class SyncedItem(NamedTuple):
    """The columns of a `WatchItem` that a sync reads and writes. The user's settings are absent."""

    id: UUID
    listing_id: str
    variation: str
    title: str
    image_url: str | None
    large_image_url: str | None
    listing_url: str
    current_price: Decimal
    currency: str
    shipping_cost: Decimal | None
    bid_count: int
    bid_status: BidStatus | None
    listing_type: ListingType
    end_time: datetime | None
    state: ItemState
    deactivated_at: datetime | None
    price_last_seen_at: datetime | None

    @property
    def has_reached_end_time(self) -> bool:
        return self.state is ItemState.ENDED and self.deactivated_at == self.end_time


class ItemChange(NamedTuple):
    # None for a new item.
    before: SyncedItem | None
    after: SyncedItem

    @property
    def affects_alert_schedule(self) -> bool:
        before, after = self
        if before is None or before.end_time != after.end_time:
            return True
        # An auction that reached its end time has no upcoming alert, and stays in its group.
        if before.state is ItemState.ACTIVE and after.has_reached_end_time:
            return False
        return before.state != after.state or before.bid_status != after.bid_status

    @property
    def is_newly_outbid(self) -> bool:
        return (
            self.before is not None
            and self.before.bid_status is not BidStatus.OUTBID
            and self.after.bid_status is BidStatus.OUTBID
        )


@dataclass(frozen=True)
class Reconciliation:
    changes: list[ItemChange]
    # Active items that are removed if a second complete fetch lacks them too.
    unconfirmed_missing_keys: Set[ItemKey]


def reconcile_items(
    stored_items: Mapping[ItemKey, SyncedItem],
    watchlist: FetchedWatchlist,
    previously_missing_keys: Set[ItemKey],
    previous_sync_at: datetime,
    current_time: datetime,
) -> Reconciliation:
    missing_keys = _find_missing_keys(stored_items, watchlist)
    # Entries can shift between page requests, so one fetch of several pages proves no removal.
    # Nor does one empty response, which a fault of the marketplace can also cause.
    is_conclusive = watchlist.page_count == 1 and len(watchlist.entries) > 0
    removed_keys = missing_keys if is_conclusive else missing_keys & previously_missing_keys

    changes = []
    for key in watchlist.entries.keys() | stored_items.keys():
        stored, entry = stored_items.get(key), watchlist.entries.get(key)
        item = None
        if entry is not None:
            item = _convert_entry(entry, stored, watchlist.bid_statuses, current_time)
        if item is None and stored is not None and stored.state is ItemState.ACTIVE:
            # Without a usable entry the stored values remain, and the price is no longer confirmed.
            item = stored._replace(price_last_seen_at=stored.price_last_seen_at or previous_sync_at)
            if entry is not None and entry.has_ended:
                item = _end_item(item, current_time)
            elif key in removed_keys:
                item = _remove_item(item, current_time)
        if item is not None and item != stored:
            changes.append(ItemChange(stored, item))
    return Reconciliation(changes, unconfirmed_missing_keys=missing_keys - removed_keys)


def _find_missing_keys(
    stored_items: Mapping[ItemKey, SyncedItem], watchlist: FetchedWatchlist
) -> set[ItemKey]:
    if not watchlist.is_complete:
        return set()
    absent_keys = stored_items.keys() - watchlist.entries.keys()
    return {key for key in absent_keys if stored_items[key].state is ItemState.ACTIVE}


def _convert_entry(
    entry: WatchlistEntry,
    stored: SyncedItem | None,
    bid_statuses: Mapping[str, BidStatus],
    current_time: datetime,
) -> SyncedItem | None:
    """Return None if `entry` lacks an essential value, or had ended when it was first seen."""
    if entry.price is None or entry.listing_type is None:
        return None
    if entry.end_time is None and entry.listing_type is not ListingType.FIXED:
        return None

    item = SyncedItem(
        id=stored.id if stored else uuid4(),
        listing_id=entry.listing_id,
        variation=entry.variation,
        title=entry.title or (stored.title if stored else f"eBay item {entry.listing_id}"),
        image_url=entry.image_url,
        large_image_url=entry.large_image_url,
        listing_url=entry.listing_url,
        current_price=entry.price.amount,
        currency=entry.price.currency,
        shipping_cost=entry.shipping_cost,
        bid_count=entry.bid_count,
        bid_status=bid_statuses.get(entry.listing_id) or _get_previous_bid_status(entry, stored),
        listing_type=entry.listing_type,
        end_time=entry.end_time,
        state=ItemState.ACTIVE,
        deactivated_at=None,
        price_last_seen_at=None,
    )
    if not entry.has_ended:
        return item
    return None if stored is None else _end_item(item, stored.deactivated_at or current_time)


def _get_previous_bid_status(entry: WatchlistEntry, stored: SyncedItem | None) -> BidStatus | None:
    # One fetch can miss a bid list entry, whose return would repeat the outbid alert.
    # Only a retraction removes a bid, and it lowers the bid count.
    return stored.bid_status if stored and entry.bid_count >= stored.bid_count else None


def _end_item(item: SyncedItem, noticed_at: datetime) -> SyncedItem:
    ended_at = min(item.end_time or noticed_at, noticed_at)
    # The bid list omits ended auctions, so the last known status says nothing about the result.
    return item._replace(state=ItemState.ENDED, deactivated_at=ended_at, bid_status=None)


def _remove_item(item: SyncedItem, current_time: datetime) -> SyncedItem:
    # An auction that was watched until its end belongs with the results.
    if item.end_time is not None and item.end_time <= current_time:
        return _end_item(item, current_time)
    return item._replace(state=ItemState.REMOVED, deactivated_at=current_time)
