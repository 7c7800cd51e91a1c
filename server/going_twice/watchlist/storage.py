"""Reads and writes the marketplace columns of a user's items, in one statement each."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.marketplace.listings import ItemKey
from going_twice.record_sets import create_record_set
from going_twice.watchlist.models import WatchItem
from going_twice.watchlist.reconcile import SyncedItem

SYNCED_COLUMNS = [getattr(WatchItem, name) for name in SyncedItem._fields]
KEY_COLUMN_NAMES = ("id", "listing_id", "variation")
UPDATED_COLUMN_NAMES = [
    "updated_at",
    *(name for name in SyncedItem._fields if name not in KEY_COLUMN_NAMES),
]


async def load_synced_items(session: AsyncSession, user_id: UUID) -> dict[ItemKey, SyncedItem]:
    connection = await session.connection()
    result = await connection.execute(
        select(*SYNCED_COLUMNS).where(col(WatchItem.user_id) == user_id)
    )
    return {(item.listing_id, item.variation): item for item in map(SyncedItem._make, result.all())}


async def upsert_synced_items(
    session: AsyncSession,
    user_id: UUID,
    items: Iterable[SyncedItem],
    new_item_alerts_enabled: bool,
    current_time: datetime,
) -> None:
    records = create_record_set(WatchItem, [item._asdict() for item in items])
    statement = insert(WatchItem).from_select(
        [*SyncedItem._fields, "user_id", "alerts_enabled", "updated_at"],
        select(records, literal(user_id), literal(new_item_alerts_enabled), literal(current_time)),
    )
    await session.exec(
        statement.on_conflict_do_update(
            index_elements=["id"],
            set_={name: statement.excluded[name] for name in UPDATED_COLUMN_NAMES},
        )
    )
