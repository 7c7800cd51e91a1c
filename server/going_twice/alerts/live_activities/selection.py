"""Selects the auctions that should have a live activity."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import User
from going_twice.alerts.conditions import ARE_ALERTS_ENABLED
from going_twice.alerts.formatting import format_price
from going_twice.alerts.models import DEFAULT_MAX_LIVE_ACTIVITIES, AlertPrefs
from going_twice.alerts.schemas import LiveActivityResponse
from going_twice.alerts.text import format_item_name
from going_twice.plurals import format_count
from going_twice.record_sets import match_any_id
from going_twice.watchlist.models import ItemState, WatchItem

# iOS ends a live activity after this time.
MAX_ACTIVITY_DURATION = timedelta(hours=8)


async def load_selections(
    session: AsyncSession, user_ids: Collection[UUID], current_time: datetime
) -> dict[UUID, list[LiveActivityResponse]]:
    """Return each user's pinned auctions or, if none can be shown, their soonest alerting ones."""
    user_id, pinned = col(WatchItem.user_id), col(WatchItem.pinned)
    end_time = col(WatchItem.end_time)
    max_count = func.coalesce(AlertPrefs.max_live_activities, DEFAULT_MAX_LIVE_ACTIVITIES)
    candidates = (
        select(
            WatchItem,
            max_count.label("max_count"),
            func.bool_or(pinned).over(partition_by=user_id).label("has_pinned_item"),
            func.row_number()
            .over(partition_by=[user_id, pinned], order_by=[end_time, col(WatchItem.id)])
            .label("rank"),
        )
        .outerjoin(AlertPrefs, col(AlertPrefs.user_id) == user_id)
        .where(
            user_id == match_any_id(user_ids),
            WatchItem.state == ItemState.ACTIVE,
            end_time > current_time,
            end_time <= current_time + MAX_ACTIVITY_DURATION,
            or_(pinned, and_(col(WatchItem.alerts_enabled), ARE_ALERTS_ENABLED)),
        )
        .subquery()
    )
    rows = await session.exec(
        select(aliased(WatchItem, candidates), candidates.c.end_time, User.locale)
        .join(User, col(User.id) == candidates.c.user_id)
        .where(
            candidates.c.pinned == candidates.c.has_pinned_item,
            candidates.c.rank <= candidates.c.max_count,
        )
        .order_by(candidates.c.rank)
    )

    selections: dict[UUID, list[LiveActivityResponse]] = {user_id: [] for user_id in user_ids}
    for item, item_end_time, locale in rows:
        selections[item.user_id].append(
            LiveActivityResponse(
                watch_item_id=item.id,
                title=format_item_name(item.title, item.variation),
                price_text=format_price(item.current_price, item.currency, locale),
                bid_count_text=format_count(item.bid_count, "bid"),
                end_time=item_end_time,
            )
        )
    return selections
