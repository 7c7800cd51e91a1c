import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from going_twice.devices.delivery import AlertPush, PushAddress
from going_twice.devices.models import PushEnvironment
from tests.support.clock import START_TIME

ADDRESS = PushAddress("a1a1", PushEnvironment.PRODUCTION)
ALERT_ID = "00000000-0000-0000-0000-00000000000a"
ITEM_ID = "00000000-0000-0000-0000-00000000000b"
WAIT_TIMEOUT_SECONDS = 10


class BlockingPushDelivery:
    """A gateway whose pushes hang until `release_pushes` is called."""

    def __init__(self):
        self._started_pushes = asyncio.Queue()
        self._release_event = asyncio.Event()

    async def send_push(self, address, push):
        self._started_pushes.put_nowait(push)
        await self._release_event.wait()

    async def wait_for_push(self):
        return await asyncio.wait_for(self._started_pushes.get(), WAIT_TIMEOUT_SECONDS)

    def release_pushes(self):
        self._release_event.set()


def create_alert_push(**overrides):
    push = AlertPush(
        alert_id=UUID(ALERT_ID),
        watch_item_id=UUID(ITEM_ID),
        kind="countdown",
        title="2 minutes left · $412.00",
        body="Base set — $412.00 — 2 minutes left",
        is_silent=False,
        thread_id=None,
        fire_at=START_TIME,
        expires_at=START_TIME + timedelta(seconds=60),
        cancelled_alert_ids=[],
    )
    return replace(push, **overrides)
