"""Applies edits of alert preferences. The caller's `session` must have locked the user's row."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import User
from going_twice.accounts.updates import UpdateTopic, publish_update
from going_twice.alerts.models import AlertPrefs
from going_twice.alerts.prefs import load_prefs
from going_twice.alerts.schedule import reschedule_alerts
from going_twice.alerts.targets import update_target_alerts
from going_twice.errors import FieldValidationError
from going_twice.workflows.edits.last_write_wins import resolve_edit
from going_twice.workflows.edits.schemas import AlertPrefsUpdateRequest

NON_SCHEDULING_FIELD_NAMES = {"max_live_activities", "new_item_alerts_enabled"}


async def edit_prefs(
    session: AsyncSession, user: User, edit: AlertPrefsUpdateRequest, current_time: datetime
) -> AlertPrefs:
    prefs = await load_prefs(session, user.id)
    changes, edit_times = resolve_edit(
        edit.get_changes(), edit.get_edit_time(current_time), prefs.field_edit_times
    )
    prefs.sqlmodel_update({**changes, "field_edit_times": edit_times})
    _validate_quiet_hours(prefs)
    session.add(prefs)

    if changes.keys() - NON_SCHEDULING_FIELD_NAMES:
        await reschedule_alerts(session, user, current_time)
        await update_target_alerts(session, user, current_time)
    await publish_update(session, user.id, UpdateTopic.PREFS)
    return prefs


def _validate_quiet_hours(prefs: AlertPrefs) -> None:
    if prefs.quiet_start is None and prefs.quiet_end is None:
        return
    if prefs.quiet_start is None:
        raise FieldValidationError("quietStart", "Choose when quiet hours start.")
    if prefs.quiet_end is None:
        raise FieldValidationError("quietEnd", "Choose when quiet hours end.")
    if prefs.quiet_start == prefs.quiet_end:
        raise FieldValidationError("quietEnd", "Quiet hours can’t start and end at the same time.")
