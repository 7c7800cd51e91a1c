from datetime import datetime, time
from uuid import UUID

from pydantic import MISSING, AwareDatetime, Field, StrictBool, field_serializer, field_validator

from going_twice.schemas import RequestModel, ResponseModel
from going_twice.workflows.edits.fields import LiveActivityCount, Offsets, TargetPrice, TimeOfDay

MAX_BULK_ITEM_COUNT = 20_000


class EditRequest(RequestModel):
    """Holds the changed fields only."""

    edited_at: AwareDatetime | MISSING = MISSING

    def get_changes(self) -> dict[str, object]:
        return self.model_dump(exclude={"edited_at"})

    def get_edit_time(self, current_time: datetime) -> datetime:
        """Return `edited_at`, limited so that a fast clock cannot block later edits."""
        return current_time if self.edited_at is MISSING else min(self.edited_at, current_time)


class ItemUpdateRequest(EditRequest):
    alerts_enabled: StrictBool | MISSING = MISSING
    pinned: StrictBool | MISSING = MISSING
    offsets_minutes: Offsets | MISSING | None = MISSING
    target_price: TargetPrice | MISSING | None = MISSING


class BulkItemUpdateRequest(EditRequest):
    item_ids: list[UUID] = Field(exclude=True, json_schema_extra={"maxItems": MAX_BULK_ITEM_COUNT})
    alerts_enabled: StrictBool

    @field_validator("item_ids")
    @classmethod
    def validate_item_count(cls, item_ids: list[UUID]) -> list[UUID]:
        if len(item_ids) > MAX_BULK_ITEM_COUNT:
            raise ValueError(f"Select at most {MAX_BULK_ITEM_COUNT:,} items at a time.")
        return item_ids


class AlertPrefsUpdateRequest(EditRequest):
    enabled: StrictBool | MISSING = MISSING
    new_item_alerts_enabled: StrictBool | MISSING = MISSING
    offsets_minutes: Offsets | MISSING = MISSING
    quiet_start: TimeOfDay | MISSING | None = MISSING
    quiet_end: TimeOfDay | MISSING | None = MISSING
    max_live_activities: LiveActivityCount | MISSING = MISSING
    alert_grouping_enabled: StrictBool | MISSING = MISSING
    final_alert_limit_enabled: StrictBool | MISSING = MISSING


class AlertPrefsResponse(ResponseModel):
    enabled: bool
    new_item_alerts_enabled: bool
    offsets_minutes: list[int]
    quiet_start: time | None
    quiet_end: time | None
    max_live_activities: int
    alert_grouping_enabled: bool
    final_alert_limit_enabled: bool

    @field_serializer("quiet_start", "quiet_end")
    def format_time_of_day(self, value: time | None) -> str | None:
        return None if value is None else value.isoformat("minutes")
