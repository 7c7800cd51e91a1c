"""Deletes the sessions, reset codes and rate limit counters that have expired."""

from sqlmodel import col, delete

from going_twice.accounts.models import PasswordResetCode, RateLimitCounter, UserSession
from going_twice.accounts.sessions import SESSION_IDLE_TIMEOUT
from going_twice.clock import Clock
from going_twice.database import SessionFactory


async def delete_expired_account_rows(session_factory: SessionFactory, clock: Clock) -> None:
    current_time = clock.get_current_time()
    last_use_cutoff = current_time - SESSION_IDLE_TIMEOUT
    for statement in (
        delete(UserSession).where(col(UserSession.last_used_at) <= last_use_cutoff),
        delete(PasswordResetCode).where(col(PasswordResetCode.expires_at) <= current_time),
        delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= current_time),
    ):
        async with session_factory.begin() as session:
            await session.exec(statement)
