from datetime import datetime
from uuid import UUID

from going_twice.alerts.models import AlertKind, AlertStatus
from going_twice.schemas import ResponseModel


class AlertResponse(ResponseModel):
    id: UUID
    watch_item_id: UUID | None
    kind: AlertKind
    offset_minutes: int | None
    fire_at: datetime
    status: AlertStatus
    title: str
    body: str
    is_silent: bool
    thread_id: str | None
    sent_at: datetime | None


class AlertListResponse(ResponseModel):
    alerts: list[AlertResponse]


class LocalAlertResponse(AlertResponse):
    trigger_at: datetime
    end_time: datetime


class LocalScheduleResponse(ResponseModel):
    alerts: list[LocalAlertResponse]
    is_push_enabled: bool


class LiveActivityResponse(ResponseModel):
    watch_item_id: UUID
    title: str
    price_text: str
    bid_count_text: str
    end_time: datetime


class LiveActivityListResponse(ResponseModel):
    items: list[LiveActivityResponse]
