"""The interface between the code that decides what to push and the gateway that pushes it."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from going_twice.devices.models import PushEnvironment

# The `ContentState` of the app's `AuctionActivityAttributes`.
ActivityContent = dict[str, str | float]


@dataclass(frozen=True, slots=True)
class PushAddress:
    token: str
    environment: PushEnvironment


@dataclass(slots=True)
class AlertPush:
    alert_id: UUID
    watch_item_id: UUID | None
    kind: str
    title: str
    body: str
    is_silent: bool
    thread_id: str | None
    fire_at: datetime
    expires_at: datetime
    # Alerts whose local copies the phone must remove.
    cancelled_alert_ids: list[str]


class ActivityEvent(StrEnum):
    START = "start"
    UPDATE = "update"
    END = "end"


@dataclass(slots=True)
class ActivityPush:
    event: ActivityEvent
    watch_item_id: UUID
    content: ActivityContent
    # When the activity's countdown stops: the auction's end, or the present for an end push.
    end_time: datetime


class PushDeliveryError(Exception):
    """The gateway did not accept the push. A later attempt can succeed."""


class InvalidPushTokenError(PushDeliveryError):
    """The gateway no longer accepts the token, since `invalidated_at`."""

    def __init__(self, reason: str, invalidated_at: datetime) -> None:
        super().__init__(reason)
        self.invalidated_at = invalidated_at


class PushDelivery(Protocol):
    async def send_push(self, address: PushAddress, push: AlertPush | ActivityPush) -> None:
        """Return once the gateway has accepted `push`, or raise `PushDeliveryError`."""
