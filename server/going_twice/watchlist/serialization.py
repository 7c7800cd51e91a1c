"""Serializes a watchlist in PostgreSQL, which is several times faster than through models."""

from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Numeric, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import class_mapper
from sqlmodel import col

from going_twice.watchlist.models import ItemState, WatchItem
from going_twice.watchlist.schemas import WatchItemResponse

ISO_8601_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def _format_column(column_name: str) -> ColumnElement[str]:
    """Return the column with amounts and times in the notation of `WatchItemResponse`."""
    column = class_mapper(WatchItem).columns[column_name]
    if isinstance(column.type, Numeric):
        return column.cast(Text)
    if isinstance(column.type, DateTime):
        utc_text = func.to_char(func.timezone("UTC", column), ISO_8601_FORMAT)
        return func.replace(utc_text, ".000000", "")
    return column


RESPONSE_COLUMNS = [
    _format_column(name).label(field.alias)
    for name, field in WatchItemResponse.model_fields.items()
]
RESPONSE_ROW = select(*RESPONSE_COLUMNS).correlate(WatchItem).subquery()
ITEM_JSON = select(func.row_to_json(RESPONSE_ROW.table_valued()).cast(Text)).scalar_subquery()
ORDER_BY_STATE = {
    ItemState.ACTIVE: col(WatchItem.end_time).asc().nulls_last(),
    ItemState.ENDED: col(WatchItem.deactivated_at).desc(),
}
QUERY_BY_STATE = {
    state: select(ITEM_JSON)
    .where(col(WatchItem.user_id) == bindparam("user_id"), col(WatchItem.state) == state)
    .order_by(order, col(WatchItem.id))
    for state, order in ORDER_BY_STATE.items()
}


async def load_watchlist_json(connection: AsyncConnection, user_id: UUID, state: ItemState) -> str:
    """Return the JSON of a `WatchlistResponse`."""
    items_json = await connection.scalars(QUERY_BY_STATE[state], {"user_id": user_id})
    return '{"items":[' + ",".join(items_json.all()) + "]}"
