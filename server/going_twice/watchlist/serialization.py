"""Serializes a watchlist from plain rows, which is several times faster than through models."""

from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.watchlist.models import ItemState, WatchItem
from going_twice.watchlist.schemas import WatchItemResponse

RESPONSE_COLUMNS = [getattr(WatchItem, name) for name in WatchItemResponse.model_fields]
JSON_NAMES = [field.alias for field in WatchItemResponse.model_fields.values()]
ORDER_BY_STATE = {
    ItemState.ACTIVE: col(WatchItem.end_time).asc().nulls_last(),
    ItemState.ENDED: col(WatchItem.deactivated_at).desc(),
}


async def load_watchlist_json(session: AsyncSession, user_id: UUID, state: ItemState) -> bytes:
    """Return the JSON of a `WatchlistResponse`."""
    connection = await session.connection()
    result = await connection.execute(
        select(*RESPONSE_COLUMNS)
        .where(col(WatchItem.user_id) == user_id, col(WatchItem.state) == state)
        .order_by(ORDER_BY_STATE[state], col(WatchItem.id))
    )
    return to_json({"items": [dict(zip(JSON_NAMES, row, strict=True)) for row in result.all()]})
