"""A push gateway that keeps pushes in memory, and the route from which the preview reads them."""

import asyncio
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from going_twice.clock import Clock
from going_twice.devices.delivery import (
    ActivityPush,
    AlertPush,
    InvalidPushTokenError,
    PushAddress,
    PushDeliveryError,
)
from going_twice.schemas import ResponseModel


@dataclass(slots=True)
class AlertDelivery:
    push_token: str
    push: AlertPush
    delivered_at: datetime


@dataclass(slots=True)
class ActivityDelivery:
    push_token: str
    push: ActivityPush


class FakePushDelivery:
    def __init__(self, clock: Clock, latency_seconds: float = 0) -> None:
        self._clock = clock
        self._latency_seconds = latency_seconds
        self.alert_deliveries: list[AlertDelivery] = []
        self.activity_deliveries: list[ActivityDelivery] = []
        self.failing_tokens: set[str] = set()
        self.invalid_tokens: set[str] = set()

    async def send_push(self, address: PushAddress, push: AlertPush | ActivityPush) -> None:
        await asyncio.sleep(self._latency_seconds)
        current_time = self._clock.get_current_time()
        if address.token in self.invalid_tokens:
            raise InvalidPushTokenError("Unregistered", current_time)
        if address.token in self.failing_tokens:
            raise PushDeliveryError("ServiceUnavailable")
        if isinstance(push, AlertPush):
            self.alert_deliveries.append(AlertDelivery(address.token, push, current_time))
        else:
            self.activity_deliveries.append(ActivityDelivery(address.token, push))


class DeliveryResponse(ResponseModel):
    id: UUID
    watch_item_id: UUID | None
    kind: str
    title: str
    body: str
    is_silent: bool
    thread_id: str | None
    delivered_at: datetime


class DeliveryListResponse(ResponseModel):
    deliveries: list[DeliveryResponse]


def create_router(push_delivery: FakePushDelivery) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/push/deliveries")
    async def list_deliveries(
        push_token: Annotated[str, Query(alias="pushToken")],
    ) -> DeliveryListResponse:
        return DeliveryListResponse(
            deliveries=[
                DeliveryResponse(
                    id=delivery.push.alert_id,
                    watch_item_id=delivery.push.watch_item_id,
                    kind=delivery.push.kind,
                    title=delivery.push.title,
                    body=delivery.push.body,
                    is_silent=delivery.push.is_silent,
                    thread_id=delivery.push.thread_id,
                    delivered_at=delivery.delivered_at,
                )
                for delivery in push_delivery.alert_deliveries
                if delivery.push_token == push_token
            ]
        )

    return router
