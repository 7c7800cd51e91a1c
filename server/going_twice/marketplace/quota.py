"""Counts watchlist calls against eBay's daily limit, across all processes."""

from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.marketplace.client import CallLimitError
from going_twice.marketplace.models import CallQuota

# The limit resets at midnight in this zone.
QUOTA_ZONE = ZoneInfo("America/Los_Angeles")
RESET_TOLERANCE = timedelta(minutes=5)


def get_reset_time(current_time: datetime) -> datetime:
    next_date = current_time.astimezone(QUOTA_ZONE).date() + timedelta(days=1)
    return datetime.combine(next_date, time.min, QUOTA_ZONE).astimezone(UTC)


async def load_quota(session: AsyncSession, current_time: datetime) -> CallQuota:
    resets_at = get_reset_time(current_time)
    return await session.get(CallQuota, resets_at) or CallQuota(resets_at=resets_at)


async def count_call(session: AsyncSession, daily_call_limit: int, current_time: datetime) -> None:
    """Count one call before it is sent, or raise `CallLimitError` if it must not be sent."""
    call_count = col(CallQuota.call_count)
    paused_until = col(CallQuota.paused_until)
    is_unpaused = or_(paused_until.is_(None), paused_until <= current_time)
    result = await session.exec(
        insert(CallQuota)
        .values(resets_at=get_reset_time(current_time), call_count=1)
        .on_conflict_do_update(
            index_elements=["resets_at"],
            set_={"call_count": call_count + 1},
            where=is_unpaused & (call_count < daily_call_limit),
        )
        .returning(call_count)
    )
    if result.first() is None:
        raise CallLimitError(f"Calls are paused or daily_call_limit {daily_call_limit} is reached")


async def pause_calls(session: AsyncSession, refused_call_time: datetime) -> None:
    """Pause all calls until the reset, because eBay reports that its limit is reached."""
    # eBay's reset can lag ours. A refusal just after midnight must not pause the whole new day.
    resets_at = get_reset_time(refused_call_time - RESET_TOLERANCE)
    paused_until = resets_at if resets_at > refused_call_time else resets_at + RESET_TOLERANCE
    await update_quota(session, refused_call_time, paused_until=paused_until)


async def update_quota(session: AsyncSession, current_time: datetime, **columns: object) -> None:
    await session.exec(
        insert(CallQuota)
        .values(resets_at=get_reset_time(current_time), **columns)
        .on_conflict_do_update(index_elements=["resets_at"], set_=columns)
    )


async def delete_past_quotas(session: AsyncSession, current_time: datetime) -> None:
    cutoff_time = current_time - timedelta(days=1)
    await session.exec(delete(CallQuota).where(col(CallQuota.resets_at) < cutoff_time))
