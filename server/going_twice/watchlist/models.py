from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel, UniqueConstraint

from going_twice.columns import INTEGER_ARRAY, JSON_OBJECT, MONEY, TIMESTAMP, create_enum_type
from going_twice.marketplace.listings import BidStatus, ListingType


class ItemState(StrEnum):
    ACTIVE = "active"
    ENDED = "ended"
    REMOVED = "removed"


class WatchItem(SQLModel, table=True):
    __tablename__ = "watch_items"
    __table_args__ = (
        UniqueConstraint("user_id", "listing_id", "variation"),
        CheckConstraint("target_price > 0 AND target_price < 1000000", name="target_price_range"),
        Index(None, "state", "end_time"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    updated_at: datetime = Field(sa_type=TIMESTAMP)

    # Marketplace columns, written by a sync.
    listing_id: str
    variation: str = ""
    title: str
    image_url: str | None = None
    large_image_url: str | None = None
    listing_url: str
    current_price: Decimal = Field(sa_type=MONEY)
    currency: str = Field(max_length=3)
    shipping_cost: Decimal | None = Field(default=None, sa_type=MONEY)
    bid_count: int = 0
    bid_status: BidStatus | None = Field(default=None, sa_type=create_enum_type(BidStatus))
    listing_type: ListingType = Field(sa_type=create_enum_type(ListingType))
    end_time: datetime | None = Field(default=None, sa_type=TIMESTAMP)
    state: ItemState = Field(default=ItemState.ACTIVE, sa_type=create_enum_type(ItemState))
    # When the item ended or was removed; null while it is active.
    deactivated_at: datetime | None = Field(default=None, sa_type=TIMESTAMP, index=True)
    # Null while the link's latest sync (or, once ended, the final one) confirmed `current_price`.
    # Otherwise the time of the last sync that did. An unchanged sync therefore writes no item.
    price_last_seen_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)

    # Setting columns, written by an edit.
    alerts_enabled: bool = True
    pinned: bool = False
    # Null while the item follows the user's default offsets.
    offsets_minutes: list[int] | None = Field(default=None, sa_type=INTEGER_ARRAY)
    target_price: Decimal | None = Field(default=None, sa_type=MONEY)
    target_currency: str | None = Field(default=None, max_length=3)

    # Written by `update_target_alerts`, after a sync or an edit.
    target_notified_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)
    # Maps a field name to the ISO 8601 time of its latest edit, for last-write-wins.
    field_edit_times: dict[str, str] = Field(default_factory=dict, sa_type=JSON_OBJECT)
