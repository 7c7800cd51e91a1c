"""Stores the outcomes of delivery attempts and tells open apps about them."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, update

from going_twice.accounts.updates import UpdateTopic, publish_updates
from going_twice.alerts.dispatch.outcomes import Outcome
from going_twice.alerts.models import ScheduledAlert
from going_twice.database import SessionFactory
from going_twice.record_sets import create_record_set


async def record_outcomes(session_factory: SessionFactory, outcomes: Sequence[Outcome]) -> None:
    # Waiting for one row while holding others could deadlock with a cascading deletion.
    # So a batch skips locked rows, and one of those waits alone before the rest is repeated.
    remaining_outcomes = list(outcomes)
    while remaining_outcomes:
        recorded_ids = await _store_outcomes(session_factory, remaining_outcomes, skip_locked=True)
        remaining_outcomes = [
            outcome for outcome in remaining_outcomes if outcome.id not in recorded_ids
        ]
        if remaining_outcomes:
            await _store_outcomes(session_factory, [remaining_outcomes.pop()], skip_locked=False)


async def _store_outcomes(
    session_factory: SessionFactory, outcomes: Sequence[Outcome], skip_locked: bool
) -> set[UUID]:
    """Store each outcome whose lease is still the alert's latest, and return their ids."""
    records = create_record_set(ScheduledAlert, [outcome._asdict() for outcome in outcomes])
    locked_records = (
        records.select()
        .where(
            records.c.id == ScheduledAlert.id,
            records.c.attempt_count == ScheduledAlert.attempt_count,
        )
        .with_for_update(of=ScheduledAlert, skip_locked=skip_locked)
        .cte()
    )
    statement = (
        update(ScheduledAlert)
        .where(col(ScheduledAlert.id) == locked_records.c.id)
        .values(dict(locked_records.c.items()))
        .returning(col(ScheduledAlert.id), col(ScheduledAlert.user_id))
        .execution_options(synchronize_session=False)
    )
    async with session_factory.begin() as session:
        rows = (await session.exec(statement)).all()
        await publish_updates(session, {user_id for _, user_id in rows}, UpdateTopic.ALERTS)
    return {alert_id for alert_id, _ in rows}
