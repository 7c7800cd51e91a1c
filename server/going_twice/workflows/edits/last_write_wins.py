from collections.abc import Mapping
from datetime import datetime
from typing import NamedTuple


class ResolvedEdit(NamedTuple):
    changes: dict[str, object]
    field_edit_times: dict[str, str]


def resolve_edit(
    changes: Mapping[str, object], edited_at: datetime, field_edit_times: Mapping[str, str]
) -> ResolvedEdit:
    """Return the `changes` that no later edit has overwritten, and the new `field_edit_times`."""
    winning_changes = {
        name: value
        for name, value in changes.items()
        if name not in field_edit_times
        or datetime.fromisoformat(field_edit_times[name]) <= edited_at
    }
    new_edit_times = dict.fromkeys(winning_changes, edited_at.isoformat())
    return ResolvedEdit(winning_changes, {**field_edit_times, **new_edit_times})
