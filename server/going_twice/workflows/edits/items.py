"""Applies edits of item settings. The caller's `session` must have locked the user's row."""

from collections.abc import Mapping, Set
from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import User
from going_twice.alerts.prefs import load_prefs
from going_twice.alerts.schedule import reschedule_alerts
from going_twice.alerts.targets import update_target_alerts
from going_twice.errors import ApiError, FieldValidationError, NotFoundError
from going_twice.marketplace.listings import ListingType
from going_twice.record_sets import create_record_set, match_any_id
from going_twice.watchlist.models import ItemState, WatchItem
from going_twice.watchlist.version import mark_watchlist_changed
from going_twice.workflows.edits.last_write_wins import resolve_edit
from going_twice.workflows.edits.schemas import BulkItemUpdateRequest, ItemUpdateRequest


class PinLimitError(ApiError):
    status_code = 409
    code = "pin_limit_reached"
    message = "Limit reached"


async def edit_item(
    session: AsyncSession,
    user: User,
    item_id: UUID,
    edit: ItemUpdateRequest,
    current_time: datetime,
) -> WatchItem:
    item = await session.get(WatchItem, item_id)
    if item is None or item.user_id != user.id:
        raise NotFoundError("That item is no longer on your watchlist.")

    edited_at = edit.get_edit_time(current_time)
    changes, edit_times = resolve_edit(edit.get_changes(), edited_at, item.field_edit_times)
    if changes.get("pinned") and not item.pinned:
        await _validate_pin(session, item, current_time)
    if _is_target_changed(item, changes):
        has_target = changes["target_price"] is not None
        item.target_currency = item.currency if has_target else None
        item.target_notified_at = None
        if has_target:
            changes, edit_times = resolve_edit(
                {"alerts_enabled": True, **changes}, edited_at, edit_times
            )

    item.sqlmodel_update({**changes, "field_edit_times": edit_times, "updated_at": current_time})
    await _propagate_item_changes(session, user, {item.id}, current_time)
    await session.refresh(item)
    return item


async def edit_items(
    session: AsyncSession, user: User, edit: BulkItemUpdateRequest, current_time: datetime
) -> None:
    """Apply `edit` to those of its items that exist and belong to `user`."""
    requested_changes, edited_at = edit.get_changes(), edit.get_edit_time(current_time)
    stored_rows = await session.exec(
        select(WatchItem.id, WatchItem.field_edit_times).where(
            WatchItem.user_id == user.id, col(WatchItem.id) == match_any_id(edit.item_ids)
        )
    )
    edited_rows = []
    for item_id, stored_edit_times in stored_rows:
        changes, edit_times = resolve_edit(requested_changes, edited_at, stored_edit_times)
        if changes:
            edited_rows.append({"id": item_id, **changes, "field_edit_times": edit_times})
    if not edited_rows:
        return

    records = create_record_set(WatchItem, edited_rows)
    await session.exec(
        update(WatchItem)
        .where(col(WatchItem.id) == records.c.id)
        .values({**dict(records.c.items()), "updated_at": current_time})
    )
    await _propagate_item_changes(session, user, set(edit.item_ids), current_time)


def _is_target_changed(item: WatchItem, changes: Mapping[str, object]) -> bool:
    return "target_price" in changes and (
        changes["target_price"] != item.target_price or item.target_currency != item.currency
    )


async def _validate_pin(session: AsyncSession, item: WatchItem, current_time: datetime) -> None:
    if item.listing_type is ListingType.FIXED:
        raise FieldValidationError("pinned", "Only auctions can be pinned to the lock screen.")
    prefs = await load_prefs(session, item.user_id)
    pinned_counts = await session.exec(
        select(func.count()).where(
            WatchItem.user_id == item.user_id,
            WatchItem.state == ItemState.ACTIVE,
            col(WatchItem.end_time) > current_time,
            col(WatchItem.pinned),
        )
    )
    if pinned_counts.one() >= prefs.max_live_activities:
        raise PinLimitError


async def _propagate_item_changes(
    session: AsyncSession, user: User, item_ids: Set[UUID], current_time: datetime
) -> None:
    await reschedule_alerts(session, user, current_time, changed_item_ids=item_ids)
    await update_target_alerts(session, user, current_time)
    await mark_watchlist_changed(session, user)
