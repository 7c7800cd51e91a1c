"""Divides the remaining marketplace calls among the syncs that are due before the reset."""

import math
from dataclasses import dataclass
from datetime import timedelta

ROUTINE_INTERVAL = timedelta(minutes=10)
# A link syncs at this interval while one of its auctions ends within REFRESH_WINDOW.
REFRESH_INTERVAL = timedelta(minutes=1)
REFRESH_WINDOW = timedelta(hours=1)
MAX_INTERVAL = timedelta(days=1)
# Covers retries, extended auctions and the alerts that are scheduled before the next plan.
RESERVE_MARGIN_PERCENT = 10
# Applies when the urgent syncs alone exceed the remaining calls. Reserving every call would lose
# the alerts of newly watched items, which is worse than an alert with an older price.
OVERLOAD_RESERVE_PERCENT = 90


@dataclass(frozen=True)
class Workload:
    """The demand of all active links until the reset."""

    # The calls that one sync of every link takes.
    page_count: int
    # The calls of pre-alert syncs and end confirmations.
    urgent_call_count: int
    # Each link's time within a REFRESH_WINDOW, multiplied by its page count, summed.
    refresh_duration: timedelta


@dataclass(frozen=True)
class CallPlan:
    reserved_call_count: int = 0
    routine_interval: timedelta = ROUTINE_INTERVAL
    refresh_interval: timedelta = REFRESH_INTERVAL

    @property
    def is_throttled(self) -> bool:
        return self.refresh_interval > REFRESH_INTERVAL


@dataclass(frozen=True)
class CallBudget:
    remaining_call_count: int
    plan: CallPlan

    @property
    def spare_call_count(self) -> int:
        """The calls that requested, routine and refresh syncs may use."""
        return self.remaining_call_count - self.plan.reserved_call_count


def plan_calls(
    workload: Workload, remaining_call_count: int, time_until_reset: timedelta
) -> CallPlan:
    """Return the shortest intervals that the spare calls sustain until the reset.

    Requested syncs have no share: they take spare calls first, and the next plan divides the rest.
    """
    reserved_call_count = _compute_reserve(workload.urgent_call_count, remaining_call_count)
    spare_call_count = max(remaining_call_count - reserved_call_count, 1)
    routine_duration = time_until_reset * workload.page_count
    routine_call_count = routine_duration / ROUTINE_INTERVAL

    if spare_call_count <= routine_call_count:
        interval = min(routine_duration / spare_call_count, MAX_INTERVAL)
        return CallPlan(reserved_call_count, interval, interval)

    # Refreshes also receive the routine calls that they replace.
    refresh_call_count = (
        spare_call_count - routine_call_count + workload.refresh_duration / ROUTINE_INTERVAL
    )
    refresh_interval = max(workload.refresh_duration / refresh_call_count, REFRESH_INTERVAL)
    return CallPlan(reserved_call_count, ROUTINE_INTERVAL, refresh_interval)


def _compute_reserve(urgent_call_count: int, remaining_call_count: int) -> int:
    if urgent_call_count > remaining_call_count:
        return math.ceil(remaining_call_count * OVERLOAD_RESERVE_PERCENT / 100)
    margin = math.ceil(urgent_call_count * RESERVE_MARGIN_PERCENT / 100)
    # A margin that took every other call would stop newly watched items from arriving.
    return urgent_call_count + min(margin, (remaining_call_count - urgent_call_count) // 2)
