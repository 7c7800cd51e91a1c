"""Sign-up and sign-in."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.locking import lock_user
from going_twice.accounts.models import User, UserSession
from going_twice.accounts.passwords import hash_password, verify_password
from going_twice.accounts.rate_limits import RateLimit, enforce_rate_limit, reset_rate_limit
from going_twice.accounts.sessions import start_session
from going_twice.database import SessionFactory
from going_twice.errors import ApiError

FAILED_SIGN_IN_LIMIT = RateLimit("failed_sign_in", max_requests=10, window=timedelta(minutes=15))


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"
    message = "An account with this email address already exists."


class InvalidCredentialsError(ApiError):
    # Not 401, which makes the app sign its user out.
    status_code = 400
    code = "invalid_credentials"
    message = "Wrong email or password."


async def find_user(session: AsyncSession, email: str) -> User | None:
    return (await session.exec(select(User).where(User.email == email))).one_or_none()


async def sign_up_user(
    session_factory: SessionFactory, email: str, password: str, current_time: datetime
) -> UserSession:
    user = User(email=email, password_hash=await hash_password(password), created_at=current_time)
    async with session_factory.begin() as session:
        inserted_rows = await session.exec(
            insert(User).values(user.model_dump()).on_conflict_do_nothing().returning(col(User.id))
        )
        if inserted_rows.first() is None:
            raise EmailTakenError
        return start_session(session, user.id, current_time)


async def sign_in_user(
    session_factory: SessionFactory, email: str, password: str, current_time: datetime
) -> UserSession:
    await enforce_rate_limit(session_factory, FAILED_SIGN_IN_LIMIT, email, current_time)
    async with session_factory.begin() as session:
        user = await find_user(session, email)

    is_password_correct = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise InvalidCredentialsError

    async with session_factory.begin() as session:
        # A password reset or a deletion can have committed during the verification.
        locked_user = await lock_user(session, user.id)
        if locked_user is None or locked_user.password_hash != user.password_hash:
            raise InvalidCredentialsError
        await reset_rate_limit(session, FAILED_SIGN_IN_LIMIT, email)
        return start_session(session, user.id, current_time)
