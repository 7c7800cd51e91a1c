"""Password reset with a one-time code."""

import hmac
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.credentials import FAILED_SIGN_IN_LIMIT, find_user
from going_twice.accounts.locking import lock_user
from going_twice.accounts.models import PasswordResetCode, User, UserSession
from going_twice.accounts.passwords import hash_password
from going_twice.accounts.rate_limits import RateLimit, enforce_rate_limit, reset_rate_limit
from going_twice.accounts.schemas import (
    RESET_CODE_LENGTH,
    ResetPasswordRequest,
    VerifyResetCodeRequest,
)
from going_twice.accounts.sessions import end_all_sessions, start_session
from going_twice.database import SessionFactory
from going_twice.errors import ApiError

RESET_CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPTS = 5
# Every new code allows more guesses, so the number of codes per address is limited too.
RESET_CODE_LIMITS = (
    RateLimit("hourly_reset_codes", max_requests=5, window=timedelta(hours=1)),
    RateLimit("daily_reset_codes", max_requests=10, window=timedelta(days=1)),
)


class InvalidResetCodeError(ApiError):
    status_code = 400
    code = "invalid_reset_code"
    message = "That code is wrong or has expired. Check it, or ask for a new one."


def hash_reset_code(user_id: UUID, code: str, secret: SecretStr) -> str:
    # An unkeyed hash of so few digits could be reversed by enumeration.
    key = secret.get_secret_value().encode()
    return hmac.new(key, f"reset-code:{user_id}:{code}".encode(), "sha256").hexdigest()


async def lock_user_by_email(session: AsyncSession, email: str) -> User | None:
    user = await find_user(session, email)
    return await lock_user(session, user.id) if user else None


async def create_reset_code(
    session_factory: SessionFactory, email: str, secret: SecretStr, current_time: datetime
) -> str | None:
    """Replace the user's reset code and return it, or return None if `email` has no account."""
    for rate_limit in RESET_CODE_LIMITS:
        await enforce_rate_limit(session_factory, rate_limit, email, current_time)

    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    async with session_factory.begin() as session:
        user = await lock_user_by_email(session, email)
        if user is None:
            return None
        await session.merge(
            PasswordResetCode(
                user_id=user.id,
                code_hash=hash_reset_code(user.id, code, secret),
                expires_at=current_time + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
                failed_attempt_count=0,
            )
        )
    return code


async def attempt_reset_code(
    session: AsyncSession,
    request: VerifyResetCodeRequest,
    secret: SecretStr,
    current_time: datetime,
) -> User | None:
    """Return the locked user if `request.code` is valid. Otherwise count the failure.

    It returns None instead of raising, because an exception would roll that count back.
    """
    user = await lock_user_by_email(session, request.email)
    if user is None:
        return None
    stored_code = await session.get(PasswordResetCode, user.id)
    if (
        stored_code is None
        or stored_code.expires_at <= current_time
        or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        return None
    if hmac.compare_digest(stored_code.code_hash, hash_reset_code(user.id, request.code, secret)):
        return user
    stored_code.failed_attempt_count += 1
    return None


async def replace_password(
    session_factory: SessionFactory,
    request: ResetPasswordRequest,
    secret: SecretStr,
    current_time: datetime,
) -> UserSession:
    """Consume the code, store the new password, end all sessions and return a new one."""
    password_hash = await hash_password(request.password)
    async with session_factory.begin() as session:
        user = await attempt_reset_code(session, request, secret, current_time)
        if user is not None:
            user.password_hash = password_hash
            await session.exec(
                delete(PasswordResetCode).where(col(PasswordResetCode.user_id) == user.id)
            )
            await reset_rate_limit(session, FAILED_SIGN_IN_LIMIT, user.email)
            await end_all_sessions(session, user.id)
            return start_session(session, user.id, current_time)
    raise InvalidResetCodeError
