"""Stores links and items directly, for tests that need no marketplace call."""

from datetime import timedelta
from decimal import Decimal
from itertools import count

from going_twice.marketplace.listings import ListingType
from going_twice.marketplace.models import MarketplaceLink
from going_twice.watchlist.models import WatchItem

_listing_ids = count(900_000_000_001)


async def create_link(session_factory, user_id, current_time, **columns):
    """Store an active link that synced at `current_time`. Its tokens are placeholders."""
    defaults = {
        "marketplace_user_id": user_id.hex,
        "username": "test_collector",
        "site_id": 0,
        "refresh_token_encrypted": "encrypted-refresh-token",
        "refresh_token_expires_at": current_time + timedelta(days=540),
        "access_token_encrypted": "encrypted-access-token",
        "access_token_expires_at": current_time + timedelta(hours=2),
        "last_sync_at": current_time,
    }
    return await _store_row(session_factory, MarketplaceLink(user_id=user_id, **defaults | columns))


async def create_item(session_factory, user_id, current_time, **columns):
    """Store an item; by default a USD 40.00 auction that ends 20 minutes after `current_time`."""
    listing_id = str(next(_listing_ids))
    defaults = {
        "listing_id": listing_id,
        "title": "2018 Chrome Refractor Rookie #150",
        "listing_url": f"https://www.ebay.com/itm/{listing_id}",
        "current_price": Decimal("40.00"),
        "currency": "USD",
        "listing_type": ListingType.AUCTION,
        "end_time": current_time + timedelta(minutes=20),
        "updated_at": current_time,
    }
    return await _store_row(session_factory, WatchItem(user_id=user_id, **defaults | columns))


async def _store_row(session_factory, row):
    async with session_factory.begin() as session:
        session.add(row)
    return row
