"""Fixed-window rate limits, counted in PostgreSQL so that all API processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.models import RateLimitCounter
from going_twice.database import SessionFactory
from going_twice.errors import ApiError
from going_twice.plurals import format_count


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after: timedelta) -> None:
        seconds = math.ceil(retry_after.total_seconds())
        minutes = math.ceil(seconds / 60)
        count, unit = (minutes, "minute") if minutes <= 60 else (math.ceil(minutes / 60), "hour")
        super().__init__(
            f"Too many attempts. Try again in {format_count(count, unit)}.",
            headers={"Retry-After": str(seconds)},
        )


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta

    def create_key(self, subject: str) -> str:
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()


async def enforce_rate_limit(
    session_factory: SessionFactory, rate_limit: RateLimit, subject: str, current_time: datetime
) -> None:
    """Count one request by `subject`, and raise `RateLimitedError` if it exceeds `rate_limit`.

    The count has its own transaction, so that a request that fails afterwards still counts.
    """
    count_column = col(RateLimitCounter.request_count)
    expiry_column = col(RateLimitCounter.expires_at)
    has_expired = expiry_column <= current_time
    new_expiry = current_time + rate_limit.window
    statement = (
        insert(RateLimitCounter)
        .values(key=rate_limit.create_key(subject), request_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "request_count": case((has_expired, 1), else_=count_column + 1),
                "expires_at": case((has_expired, new_expiry), else_=expiry_column),
            },
        )
        .returning(count_column, expiry_column)
    )
    async with session_factory.begin() as session:
        request_count, expires_at = (await session.exec(statement)).one()
    if request_count > rate_limit.max_requests:
        raise RateLimitedError(retry_after=expires_at - current_time)


async def reset_rate_limit(session: AsyncSession, rate_limit: RateLimit, subject: str) -> None:
    key = rate_limit.create_key(subject)
    await session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.key) == key))
