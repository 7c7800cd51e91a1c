from datetime import datetime
from decimal import Decimal
from uuid import UUID

from going_twice.marketplace.listings import BidStatus, ListingType
from going_twice.schemas import ResponseModel
from going_twice.watchlist.models import ItemState


class WatchItemResponse(ResponseModel):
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
    alerts_enabled: bool
    pinned: bool
    offsets_minutes: list[int] | None
    target_price: Decimal | None
    target_currency: str | None
    target_notified_at: datetime | None
    updated_at: datetime


class WatchlistResponse(ResponseModel):
    items: list[WatchItemResponse]
