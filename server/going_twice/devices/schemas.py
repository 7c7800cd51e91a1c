from typing import Annotated
from uuid import UUID

from pydantic import Field

from going_twice.devices.models import DevicePlatform, PushEnvironment
from going_twice.schemas import RequestModel

MAX_RUNNING_ACTIVITY_COUNT = 50
MAX_DISMISSED_ITEM_COUNT = 1000

# A token becomes a segment of the gateway's URL.
PushToken = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+$", max_length=512)]


class RunningActivity(RequestModel):
    watch_item_id: UUID
    push_token: PushToken | None


class DeviceUpdateRequest(RequestModel):
    """The whole state of the phone. It replaces the previous report."""

    platform: DevicePlatform
    push_token: PushToken | None = None
    # A plain default would make the field required in the app's generated types.
    push_environment: PushEnvironment = Field(default_factory=lambda: PushEnvironment.PRODUCTION)
    live_activity_start_token: PushToken | None = None
    running_activities: list[RunningActivity] = Field(
        default_factory=list, max_length=MAX_RUNNING_ACTIVITY_COUNT
    )
    dismissed_item_ids: list[UUID] = Field(
        default_factory=list, max_length=MAX_DISMISSED_ITEM_COUNT
    )
