"""Stores the call plan, so that every worker and API process follows the same one."""

import logging
from dataclasses import asdict
from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.marketplace.quota import (
    delete_past_quotas,
    get_reset_time,
    load_quota,
    update_quota,
)
from going_twice.settings import Settings
from going_twice.workflows.services import Services
from going_twice.workflows.sync.call_plan import (
    REFRESH_INTERVAL,
    ROUTINE_INTERVAL,
    CallBudget,
    CallPlan,
    plan_calls,
)
from going_twice.workflows.sync.workload import load_workload

logger = logging.getLogger(__name__)


async def load_call_budget(
    session: AsyncSession, settings: Settings, current_time: datetime
) -> CallBudget:
    quota = await load_quota(session, current_time)
    is_paused = quota.paused_until is not None and current_time < quota.paused_until
    return CallBudget(
        remaining_call_count=0 if is_paused else settings.ebay_daily_call_limit - quota.call_count,
        plan=CallPlan(
            quota.reserved_call_count,
            quota.routine_interval or ROUTINE_INTERVAL,
            quota.refresh_interval or REFRESH_INTERVAL,
        ),
    )


async def update_call_plan(services: Services) -> None:
    current_time = services.clock.get_current_time()
    resets_at = get_reset_time(current_time)
    async with services.session_factory.begin() as session:
        await delete_past_quotas(session, current_time)
        workload = await load_workload(session, resets_at, current_time)
        budget = await load_call_budget(session, services.settings, current_time)
        plan = plan_calls(workload, budget.remaining_call_count, resets_at - current_time)
        await update_quota(session, current_time, **asdict(plan))

    if plan.is_throttled and not budget.plan.is_throttled:
        logger.warning(
            "eBay's daily call limit lengthens the sync intervals: remaining_call_count=%d "
            "reserved_call_count=%d routine_interval=%s refresh_interval=%s resets_at=%s",
            budget.remaining_call_count,
            plan.reserved_call_count,
            plan.routine_interval,
            plan.refresh_interval,
            resets_at,
        )
