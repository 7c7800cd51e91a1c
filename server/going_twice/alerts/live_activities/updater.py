"""Starts, updates and ends live activities by push, so that they work with the app closed."""

import asyncio
from datetime import timedelta

from going_twice.alerts.live_activities.claims import claim_due_devices, schedule_activity_check
from going_twice.alerts.live_activities.planning import DeviceSnapshot, plan_activity_pushes
from going_twice.clock import Clock
from going_twice.database import SessionFactory
from going_twice.devices.activities import record_activity_push
from going_twice.devices.pushing import PushResult, PushSender

# Small, so that these pushes leave most of the APNs connection to alerts.
BATCH_SIZE = 50
CHECK_INTERVAL = timedelta(seconds=5)


class ActivityUpdater:
    def __init__(
        self, session_factory: SessionFactory, push_sender: PushSender, clock: Clock
    ) -> None:
        self._session_factory = session_factory
        self._push_sender = push_sender
        self._clock = clock

    async def update_live_activities(self) -> None:
        while snapshots := await self._claim_batch():
            await asyncio.gather(*map(self._update_device, snapshots))
            session_ids = [snapshot.device.session_id for snapshot in snapshots]
            check_time = self._clock.get_current_time() + CHECK_INTERVAL
            async with self._session_factory.begin() as session:
                await schedule_activity_check(session, session_ids, check_time)

    async def _claim_batch(self) -> list[DeviceSnapshot]:
        async with self._session_factory.begin() as session:
            return await claim_due_devices(session, BATCH_SIZE, self._clock.get_current_time())

    async def _update_device(self, snapshot: DeviceSnapshot) -> None:
        current_time = self._clock.get_current_time()
        for address, push in plan_activity_pushes(snapshot, current_time):
            if await self._push_sender.attempt_push(address, push) is not PushResult.DELIVERED:
                # The next check plans the remaining pushes again.
                return
            async with self._session_factory.begin() as session:
                await record_activity_push(
                    session, snapshot.device.session_id, address.token, push, current_time
                )
