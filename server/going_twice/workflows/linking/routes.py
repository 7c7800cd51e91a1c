from datetime import timedelta
from urllib.parse import quote, urlencode

from fastapi import APIRouter
from fastapi.responses import RedirectResponse

from going_twice.accounts.authentication import CurrentSession
from going_twice.accounts.locking import lock_authenticated_user
from going_twice.accounts.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit
from going_twice.dependencies import (
    CurrentTimeDependency,
    SessionFactoryDependency,
    SettingsDependency,
)
from going_twice.errors import describe_errors
from going_twice.marketplace.errors import (
    AuthorizationRefusedError,
    InvalidStateError,
    MarketplaceUnavailableError,
)
from going_twice.marketplace.schemas import (
    AuthorizationResponse,
    LinkRequest,
    MarketplaceLinkResponse,
)
from going_twice.marketplace.states import create_state
from going_twice.workflows.linking import webhook_routes
from going_twice.workflows.linking.link import link_marketplace
from going_twice.workflows.linking.unlink import unlink_marketplace
from going_twice.workflows.services import ServicesDependency

# Each state permits one code exchange, and eBay limits those for the whole application.
AUTHORIZATION_RATE_LIMIT = RateLimit("authorization", max_requests=30, window=timedelta(hours=1))

router = APIRouter(tags=["marketplace"])
router.include_router(webhook_routes.router)


@router.post("/marketplace/authorization", responses=describe_errors(RateLimitedError))
async def start_authorization(
    user_session: CurrentSession, services: ServicesDependency, current_time: CurrentTimeDependency
) -> AuthorizationResponse:
    """Return the URL of eBay's consent page, with a single-use `state` for this user."""
    user_id = user_session.user_id
    await enforce_rate_limit(
        services.session_factory, AUTHORIZATION_RATE_LIMIT, str(user_id), current_time
    )
    async with services.session_factory.begin() as session:
        await lock_authenticated_user(session, user_id)
        state = create_state(session, user_id, current_time)
    authorization_url = services.marketplace_client.build_authorization_url(state)
    return AuthorizationResponse(authorization_url=authorization_url, state=state)


@router.get("/marketplace/callback", status_code=302, response_class=RedirectResponse)
async def redirect_to_app(settings: SettingsDependency, code: str = "", state: str = "") -> str:
    """Pass the consent result to the app, because eBay redirects to https URLs only."""
    result = {"code": code, "state": state} if code else {"error": "access_denied"}
    return f"{settings.app_redirect_url}?{urlencode(result, quote_via=quote)}"


@router.post(
    "/marketplace/link",
    responses=describe_errors(
        InvalidStateError, AuthorizationRefusedError, MarketplaceUnavailableError
    ),
)
async def create_link(
    body: LinkRequest, user_session: CurrentSession, services: ServicesDependency
) -> MarketplaceLinkResponse:
    """Link or reconnect the eBay account that granted `code`."""
    link = await link_marketplace(services, user_session.user_id, body.code, body.state)
    return MarketplaceLinkResponse.model_validate(link)


@router.delete("/marketplace/link", status_code=204)
async def delete_link(
    user_session: CurrentSession,
    session_factory: SessionFactoryDependency,
    current_time: CurrentTimeDependency,
) -> None:
    """Unlink the eBay account, and delete its items, their settings and their alerts."""
    async with session_factory.begin() as session:
        user = await lock_authenticated_user(session, user_session.user_id)
        await unlink_marketplace(session, user, current_time)
