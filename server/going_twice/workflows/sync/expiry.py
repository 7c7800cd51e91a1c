"""Item changes that follow from time alone."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, select, update

from going_twice.accounts.locking import lock_user
from going_twice.accounts.updates import UpdateTopic, publish_update
from going_twice.alerts.schedule import reschedule_alerts
from going_twice.marketplace.listings import END_CONFIRMATION_TIMEOUT
from going_twice.marketplace.models import MarketplaceLink
from going_twice.watchlist.models import ItemState, WatchItem
from going_twice.watchlist.version import mark_watchlist_changed
from going_twice.workflows.services import Services
from going_twice.workflows.sync.candidates import match_ending_items

INACTIVE_ITEM_RETENTION = timedelta(days=7)


async def end_unconfirmed_items(services: Services) -> None:
    """End the auctions whose end no sync could confirm. Their price remains "last seen"."""
    current_time = services.clock.get_current_time()
    is_overdue = match_ending_items(current_time - END_CONFIRMATION_TIMEOUT)
    for user_id in await _find_user_ids(services, is_overdue):
        async with services.session_factory.begin() as session:
            user = await lock_user(session, user_id)
            link = await session.get(MarketplaceLink, user_id)
            if user is None or link is None:
                continue
            await session.exec(
                update(WatchItem)
                .where(col(WatchItem.user_id) == user_id, is_overdue)
                .values(
                    state=ItemState.ENDED,
                    deactivated_at=WatchItem.end_time,
                    bid_status=None,
                    price_last_seen_at=func.coalesce(
                        WatchItem.price_last_seen_at, link.last_sync_at
                    ),
                    updated_at=current_time,
                )
            )
            await mark_watchlist_changed(session, user)
            await reschedule_alerts(session, user, services.clock.get_current_time())


async def delete_inactive_items(services: Services) -> None:
    cutoff_time = services.clock.get_current_time() - INACTIVE_ITEM_RETENTION
    is_expired = col(WatchItem.deactivated_at) <= cutoff_time
    for user_id in await _find_user_ids(services, is_expired):
        async with services.session_factory.begin() as session:
            if user := await lock_user(session, user_id):
                await session.exec(
                    delete(WatchItem).where(col(WatchItem.user_id) == user_id, is_expired)
                )
                await mark_watchlist_changed(session, user)
                await publish_update(session, user_id, UpdateTopic.ALERTS)


async def _find_user_ids(services: Services, condition: ColumnElement[bool]) -> Sequence[UUID]:
    async with services.session_factory.begin() as session:
        return (await session.exec(select(WatchItem.user_id).where(condition).distinct())).all()
