"""Sends due alerts. It holds no database connection during a push."""

import asyncio
from collections.abc import Awaitable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from going_twice.alerts.details import AlertDetails
from going_twice.alerts.dispatch.claims import ClaimedAlert, Recipient, claim_due_alerts
from going_twice.alerts.dispatch.outcomes import (
    Outcome,
    create_attempt_outcome,
    find_skip_outcome,
    get_deadline,
)
from going_twice.alerts.dispatch.recording import record_outcomes
from going_twice.alerts.models import AlertKind
from going_twice.alerts.text import AlertText, render_alert_text
from going_twice.clock import Clock
from going_twice.database import TRANSIENT_DATABASE_ERRORS, SessionFactory
from going_twice.devices.delivery import AlertPush
from going_twice.devices.pushing import PUSH_LEASE_DURATION, PushResult, PushSender

BATCH_SIZE = 500
# In a burst, one batch is rendered while the database leases the next.
MAX_CONCURRENT_CLAIMS = 2
# APNs must be able to take this many pushes, and one more batch, within one push timeout.
MAX_DELIVERIES_IN_PROGRESS = 1000
PROGRESS_INTERVAL_SECONDS = 0.25
# APNs discards an undelivered countdown push after this time, when its text is out of date.
COUNTDOWN_PUSH_LIFETIME = timedelta(seconds=60)


class AlertDispatcher:
    def __init__(
        self, session_factory: SessionFactory, push_sender: PushSender | None, clock: Clock
    ) -> None:
        self._session_factory = session_factory
        self._push_sender = push_sender
        self._clock = clock
        self._claim_slots = asyncio.Semaphore(MAX_CONCURRENT_CLAIMS)
        self._deliveries: set[asyncio.Task[Outcome]] = set()
        self._unrecorded_outcomes: dict[UUID, Outcome] = {}

    async def dispatch_due_alerts(self) -> None:
        """Send every due alert. Calls can overlap, so a slow push delays no later alert."""
        recordings = []
        try:
            async with self._claim_slots:
                while claimed_alerts := await self._claim_batch():
                    deliveries = self._start_deliveries(claimed_alerts)
                    recordings.append(asyncio.create_task(self._record_deliveries(deliveries)))
        finally:
            # A TaskGroup would cancel the pushes in progress when a claim fails.
            await asyncio.gather(*recordings)

    async def _claim_batch(self) -> list[ClaimedAlert]:
        while len(self._deliveries) + BATCH_SIZE > MAX_DELIVERIES_IN_PROGRESS:
            await asyncio.wait(self._deliveries, timeout=PROGRESS_INTERVAL_SECONDS)
        # Before the claim, which would repeat these alerts once their leases have expired.
        if outcomes := list(self._unrecorded_outcomes.values()):
            await record_outcomes(self._session_factory, outcomes)
            for outcome in outcomes:
                self._unrecorded_outcomes.pop(outcome.id, None)

        claim_time = self._clock.get_current_time()
        async with self._session_factory.begin() as session:
            claimed_alerts = await claim_due_alerts(session, BATCH_SIZE, claim_time)
        # After a database stall the lease can have expired already. The next claim takes the batch.
        has_lease_expired = self._clock.get_current_time() >= claim_time + PUSH_LEASE_DURATION
        return [] if has_lease_expired else claimed_alerts

    def _start_deliveries(self, alerts: Sequence[ClaimedAlert]) -> set[asyncio.Task[Outcome]]:
        deliveries = {asyncio.create_task(self._deliver_alert(alert)) for alert in alerts}
        self._deliveries |= deliveries
        for delivery in deliveries:
            delivery.add_done_callback(self._deliveries.discard)
        return deliveries

    async def _record_deliveries(self, deliveries: set[asyncio.Task[Outcome]]) -> None:
        unfinished = deliveries
        while unfinished:
            finished, unfinished = await asyncio.wait(unfinished, timeout=PROGRESS_INTERVAL_SECONDS)
            outcomes = [delivery.result() for delivery in finished if not delivery.exception()]
            if not outcomes:
                continue
            try:
                await record_outcomes(self._session_factory, outcomes)
            except TRANSIENT_DATABASE_ERRORS:
                self._unrecorded_outcomes.update({outcome.id: outcome for outcome in outcomes})
        # Raised last, so that one defective alert does not make the others repeat.
        for delivery in deliveries:
            delivery.result()

    async def _deliver_alert(self, claimed_alert: ClaimedAlert) -> Outcome:
        alert, is_obsolete, recipients = claimed_alert
        current_time = self._clock.get_current_time()
        skip_outcome = find_skip_outcome(alert, is_obsolete, current_time)
        if skip_outcome is not None:
            return skip_outcome

        text = render_alert_text(alert, current_time)
        attempts = {
            recipient.session_id: self._push_sender.attempt_push(
                recipient.address, _create_push(alert, text, recipient, current_time)
            )
            for recipient in recipients
            if self._push_sender and recipient.session_id not in alert.delivered_session_ids
        }
        results = await _await_attempts(list(attempts.values()))
        return create_attempt_outcome(
            alert,
            text,
            delivered_session_ids=[
                session_id
                for session_id, result in zip(attempts, results, strict=True)
                if result is PushResult.DELIVERED
            ],
            has_failed=PushResult.FAILED in results,
            current_time=self._clock.get_current_time(),
        )


async def _await_attempts(attempts: Sequence[Awaitable[PushResult]]) -> list[PushResult]:
    # Most users have one phone, and the task that `gather` creates is costly in a burst.
    return [await attempts[0]] if len(attempts) == 1 else await asyncio.gather(*attempts)


def _create_push(
    alert: AlertDetails, text: AlertText, recipient: Recipient, current_time: datetime
) -> AlertPush:
    expires_at = get_deadline(alert)
    if alert.kind is AlertKind.COUNTDOWN:
        expires_at = min(expires_at, current_time + COUNTDOWN_PUSH_LIFETIME)
    return AlertPush(
        alert_id=alert.id,
        watch_item_id=alert.watch_item_id,
        kind=alert.kind,
        title=text.title,
        body=text.body,
        is_silent=alert.is_silent,
        thread_id=alert.thread_id,
        fire_at=alert.fire_at,
        expires_at=expires_at,
        cancelled_alert_ids=recipient.cancelled_alert_ids,
    )
