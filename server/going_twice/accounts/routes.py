from fastapi import APIRouter, BackgroundTasks, Depends

from going_twice.accounts.authentication import CurrentSession
from going_twice.accounts.client_limits import (
    FORGOT_PASSWORD_LIMITER,
    RESET_PASSWORD_LIMITER,
    SIGN_IN_LIMITER,
    SIGN_UP_LIMITER,
)
from going_twice.accounts.credentials import (
    EmailTakenError,
    InvalidCredentialsError,
    sign_in_user,
    sign_up_user,
)
from going_twice.accounts.locking import lock_authenticated_user
from going_twice.accounts.password_reset import (
    InvalidResetCodeError,
    attempt_reset_code,
    create_reset_code,
    replace_password,
)
from going_twice.accounts.rate_limits import RateLimitedError
from going_twice.accounts.reset_mail import send_reset_code
from going_twice.accounts.schemas import (
    ForgotPasswordRequest,
    ResetPasswordRequest,
    SignInRequest,
    SignUpRequest,
    TokenResponse,
    VerifyResetCodeRequest,
)
from going_twice.accounts.sessions import end_session
from going_twice.accounts.tokens import encode_token
from going_twice.dependencies import (
    CurrentTimeDependency,
    MailSenderDependency,
    SessionFactoryDependency,
    SettingsDependency,
)
from going_twice.errors import describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/signup",
    status_code=201,
    dependencies=[Depends(SIGN_UP_LIMITER)],
    responses=describe_errors(EmailTakenError, RateLimitedError),
)
async def sign_up(
    body: SignUpRequest,
    settings: SettingsDependency,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> TokenResponse:
    user_session = await sign_up_user(session_factory, body.email, body.password, current_time)
    return TokenResponse(token=encode_token(user_session, settings.jwt_secret))


@router.post(
    "/signin",
    dependencies=[Depends(SIGN_IN_LIMITER)],
    responses=describe_errors(InvalidCredentialsError, RateLimitedError),
)
async def sign_in(
    body: SignInRequest,
    settings: SettingsDependency,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> TokenResponse:
    user_session = await sign_in_user(session_factory, body.email, body.password, current_time)
    return TokenResponse(token=encode_token(user_session, settings.jwt_secret))


@router.post("/signout", status_code=204)
async def sign_out(user_session: CurrentSession, session_factory: SessionFactoryDependency) -> None:
    async with session_factory.begin() as session:
        await lock_authenticated_user(session, user_session.user_id)
        await end_session(session, user_session)


@router.post(
    "/forgot",
    status_code=204,
    dependencies=[Depends(FORGOT_PASSWORD_LIMITER)],
    responses=describe_errors(RateLimitedError),
)
async def request_reset_code(
    body: ForgotPasswordRequest,
    background_tasks: BackgroundTasks,
    mail_sender: MailSenderDependency,
    settings: SettingsDependency,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> None:
    code = await create_reset_code(session_factory, body.email, settings.jwt_secret, current_time)
    if code is not None:
        # Sent after the response, so that SMTP's delay or failure does not reveal the account.
        background_tasks.add_task(send_reset_code, mail_sender, body.email, code)


@router.post(
    "/reset/verify",
    status_code=204,
    dependencies=[Depends(RESET_PASSWORD_LIMITER)],
    responses=describe_errors(InvalidResetCodeError, RateLimitedError),
)
async def verify_reset_code(
    body: VerifyResetCodeRequest,
    settings: SettingsDependency,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> None:
    """Check a code without consuming it. A wrong code counts as an attempt."""
    async with session_factory.begin() as session:
        user = await attempt_reset_code(session, body, settings.jwt_secret, current_time)
    if user is None:
        raise InvalidResetCodeError


@router.post(
    "/reset",
    dependencies=[Depends(RESET_PASSWORD_LIMITER)],
    responses=describe_errors(InvalidResetCodeError, RateLimitedError),
)
async def reset_password(
    body: ResetPasswordRequest,
    settings: SettingsDependency,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> TokenResponse:
    user_session = await replace_password(session_factory, body, settings.jwt_secret, current_time)
    return TokenResponse(token=encode_token(user_session, settings.jwt_secret))
