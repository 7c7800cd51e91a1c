from fastapi import APIRouter

from going_twice.accounts.authentication import CurrentSession
from going_twice.errors import describe_errors
from going_twice.marketplace.errors import (
    MarketplaceUnavailableError,
    NotLinkedError,
    SyncCooldownError,
)
from going_twice.marketplace.schemas import MarketplaceLinkResponse
from going_twice.workflows.services import ServicesDependency
from going_twice.workflows.sync.requested import run_requested_sync

router = APIRouter(tags=["marketplace"])


@router.post(
    "/sync",
    responses=describe_errors(NotLinkedError, SyncCooldownError, MarketplaceUnavailableError),
)
async def request_sync(
    user_session: CurrentSession, services: ServicesDependency
) -> MarketplaceLinkResponse:
    """Sync the watchlist now. An expired or revoked link is returned with its status."""
    link = await run_requested_sync(services, user_session.user_id)
    return MarketplaceLinkResponse.model_validate(link)
