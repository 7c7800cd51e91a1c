"""The database step of a successful sync."""

from collections.abc import Set
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import User
from going_twice.accounts.updates import UpdateTopic, publish_update
from going_twice.alerts.notices import create_outbid_alerts
from going_twice.alerts.prefs import load_prefs
from going_twice.alerts.schedule import reschedule_alerts
from going_twice.alerts.targets import update_target_alerts
from going_twice.marketplace.listings import FetchedWatchlist, ItemKey
from going_twice.marketplace.models import MarketplaceLink
from going_twice.watchlist.reconcile import ItemChange, reconcile_items
from going_twice.watchlist.storage import load_synced_items, upsert_synced_items
from going_twice.watchlist.version import mark_watchlist_changed
from going_twice.workflows.sync.lease import lock_leased_link, release_lease


async def apply_watchlist(
    session: AsyncSession,
    leased_link: MarketplaceLink,
    watchlist: FetchedWatchlist,
    previously_missing_keys: Set[ItemKey],
    fetch_started_at: datetime,
    current_time: datetime,
) -> Set[ItemKey]:
    """Store `watchlist`, and return the keys whose removal a second fetch must confirm.

    The lease is kept for that second fetch, which passes the keys as `previously_missing_keys`.
    """
    user, link = await lock_leased_link(session, leased_link)
    reconciliation = reconcile_items(
        await load_synced_items(session, user.id),
        watchlist,
        previously_missing_keys,
        previous_sync_at=link.last_sync_at or fetch_started_at,
        current_time=current_time,
    )
    if reconciliation.changes:
        await _apply_changes(session, user, reconciliation.changes, current_time)

    link.last_sync_at = fetch_started_at
    link.page_count = watchlist.page_count
    link.last_sync_error = None
    link.last_sync_failed_at = None
    link.sync_failure_count = 0
    keys_to_confirm = set() if previously_missing_keys else reconciliation.unconfirmed_missing_keys
    if not keys_to_confirm:
        release_lease(link)
    await publish_update(session, user.id, UpdateTopic.ACCOUNT)
    return keys_to_confirm


async def _apply_changes(
    session: AsyncSession, user: User, changes: list[ItemChange], current_time: datetime
) -> None:
    prefs = await load_prefs(session, user.id)
    items = (change.after for change in changes)
    await upsert_synced_items(session, user.id, items, prefs.new_item_alerts_enabled, current_time)
    await mark_watchlist_changed(session, user)

    if any(change.affects_alert_schedule for change in changes):
        await reschedule_alerts(session, user, current_time)
    await update_target_alerts(session, user, current_time)
    if outbid_item_ids := [change.after.id for change in changes if change.is_newly_outbid]:
        await create_outbid_alerts(session, user, outbid_item_ids, current_time)
