"""One quota day of the real planning and scheduling functions, with links held in memory."""

import random
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import UUID

from going_twice.workflows.sync.call_plan import REFRESH_WINDOW, CallBudget, Workload, plan_calls
from going_twice.workflows.sync.schedule import (
    PRE_ALERT_LEAD_TIME,
    SyncCandidate,
    select_due_user_ids,
)

DAY_START = datetime(2027, 1, 10, 8, tzinfo=UTC)
DAY_SECONDS = 86_400
ALL_DAY_END_SECONDS = range(4 * 3600, DAY_SECONDS - 60)
USER_COUNT = 70
AUCTIONS_PER_USER = 5
POLL_INTERVAL_SECONDS = 10
# One requested sync every 2 minutes is about 10 app opens for each user.
REQUEST_INTERVAL_SECONDS = 120


@dataclass
class SimulatedLink:
    # Both sorted, and limited to what is still pending or unconfirmed.
    alert_times: list[datetime]
    end_times: list[datetime]
    last_sync_at: datetime = DAY_START


@dataclass
class DayResult:
    call_count: int = 0
    price_ages: list[timedelta] = field(default_factory=list)
    confirmation_delays: list[timedelta] = field(default_factory=list)
    sync_gaps: list[timedelta] = field(default_factory=list)


def create_link(generator: random.Random, end_seconds: range) -> SimulatedLink:
    end_times = sorted(
        DAY_START + timedelta(seconds=generator.choice(end_seconds))
        for _ in range(AUCTIONS_PER_USER)
    )
    alert_times = sorted(
        end_time - timedelta(minutes=offset) for end_time in end_times for offset in (180, 15, 2)
    )
    return SimulatedLink(alert_times, end_times)


def measure_workload(links: list[SimulatedLink], current_time: datetime) -> Workload:
    end_times = [end_time for link in links for end_time in link.end_times]
    refresh_windows = (min(end_time - current_time, REFRESH_WINDOW) for end_time in end_times)
    return Workload(
        page_count=len(links),
        urgent_call_count=len(end_times) + sum(len(link.alert_times) for link in links),
        refresh_duration=max(sum(refresh_windows, timedelta()), timedelta()),
    )


def list_candidates(links: list[SimulatedLink], current_time: datetime) -> Iterator[SyncCandidate]:
    alert_horizon = current_time + PRE_ALERT_LEAD_TIME
    end_horizon = current_time + REFRESH_WINDOW
    for index, link in enumerate(links):
        candidate = SyncCandidate(UUID(int=index), link.last_sync_at)
        if link.alert_times and link.alert_times[0] <= alert_horizon:
            imminent_times = (time for time in link.alert_times if time <= alert_horizon)
            candidate.imminent_alert_time = max(imminent_times)
        if link.end_times and link.end_times[0] <= end_horizon:
            candidate.unconfirmed_end_time = link.end_times[0]
            candidate.has_ending_item = True
        yield candidate


def sync_link(link: SimulatedLink, result: DayResult, current_time: datetime) -> None:
    result.call_count += 1
    result.sync_gaps.append(current_time - link.last_sync_at)
    link.last_sync_at = current_time
    while link.end_times and link.end_times[0] <= current_time:
        result.confirmation_delays.append(current_time - link.end_times.pop(0))


def simulate_day(end_seconds: range, daily_call_limit: int) -> DayResult:
    """`end_seconds` holds the times of day at which an auction can end."""
    generator = random.Random(1)
    links = [create_link(generator, end_seconds) for _ in range(USER_COUNT)]
    result = DayResult()
    for seconds in range(0, DAY_SECONDS, POLL_INTERVAL_SECONDS):
        current_time = DAY_START + timedelta(seconds=seconds)
        for link in links:
            while link.alert_times and link.alert_times[0] <= current_time:
                result.price_ages.append(link.alert_times.pop(0) - link.last_sync_at)

        if seconds % 60 == 0:
            workload = measure_workload(links, current_time)
            time_until_reset = timedelta(seconds=DAY_SECONDS - seconds)
            plan = plan_calls(workload, daily_call_limit - result.call_count, time_until_reset)

        budget = CallBudget(daily_call_limit - result.call_count, plan)
        if seconds % REQUEST_INTERVAL_SECONDS == 0 and budget.spare_call_count > 0:
            sync_link(generator.choice(links), result, current_time)

        budget = CallBudget(daily_call_limit - result.call_count, plan)
        candidates = list_candidates(links, current_time)
        for user_id in select_due_user_ids(candidates, budget, 0, current_time):
            sync_link(links[user_id.int], result, current_time)
    return result
