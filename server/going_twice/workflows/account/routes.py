from fastapi import APIRouter
from sqlmodel.ext.asyncio.session import AsyncSession

from going_twice.accounts.authentication import CurrentSession
from going_twice.accounts.locking import lock_authenticated_user
from going_twice.accounts.models import User
from going_twice.accounts.sessions import end_all_sessions
from going_twice.accounts.updates import UpdateTopic, publish_update
from going_twice.alerts.schedule import reschedule_alerts
from going_twice.dependencies import (
    CurrentTimeDependency,
    SessionFactoryDependency,
    SettingsDependency,
)
from going_twice.errors import InvalidSessionError
from going_twice.feedback.screenshots import delete_user_screenshots
from going_twice.marketplace.models import MarketplaceLink
from going_twice.workflows.account.schemas import AccountResponse, AccountUpdateRequest
from going_twice.workflows.linking.unlink import unlink_marketplace

router = APIRouter(prefix="/account", tags=["account"])


async def load_account(session: AsyncSession, user: User) -> AccountResponse:
    return AccountResponse(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        timezone=user.timezone,
        locale=user.locale,
        marketplace_link=await session.get(MarketplaceLink, user.id),
    )


@router.get("")
async def get_account(
    user_session: CurrentSession, session_factory: SessionFactoryDependency
) -> AccountResponse:
    async with session_factory.begin() as session:
        user = await session.get(User, user_session.user_id)
        if user is None:
            raise InvalidSessionError
        return await load_account(session, user)


@router.patch("")
async def update_account(
    body: AccountUpdateRequest,
    user_session: CurrentSession,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> AccountResponse:
    async with session_factory.begin() as session:
        user = await lock_authenticated_user(session, user_session.user_id)
        if body.locale and body.locale != user.locale:
            user.locale = body.locale
            # The prices and times in alert text follow the locale.
            await publish_update(session, user.id, UpdateTopic.ACCOUNT, UpdateTopic.ALERTS)
        if body.timezone and body.timezone != user.timezone:
            user.timezone = body.timezone
            await reschedule_alerts(session, user, current_time)
            await publish_update(session, user.id, UpdateTopic.ACCOUNT)
        return await load_account(session, user)


@router.delete("", status_code=204)
async def delete_account(
    user_session: CurrentSession,
    settings: SettingsDependency,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> None:
    """Delete the user's rows and uploads at once. The worker then revokes the eBay token."""
    async with session_factory.begin() as session:
        user = await lock_authenticated_user(session, user_session.user_id)
        await unlink_marketplace(session, user, current_time)
        await end_all_sessions(session, user.id)
        await session.delete(user)
        await session.flush()
        # Before the commit, so that a failure leaves an account whose deletion can be repeated.
        await delete_user_screenshots(settings.upload_directory, user.id)
