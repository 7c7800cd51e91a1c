"""eBay's account-deletion webhook, without which a production keyset stays inactive."""

import logging
from typing import Annotated

from fastapi import APIRouter, Header, Request

from going_twice.dependencies import SettingsDependency
from going_twice.errors import describe_errors
from going_twice.marketplace.client import MarketplaceError
from going_twice.marketplace.ebay.notifications import (
    compute_challenge_response,
    parse_deleted_user_id,
)
from going_twice.marketplace.errors import InvalidSignatureError, MarketplaceUnavailableError
from going_twice.marketplace.schemas import ChallengeResponse
from going_twice.workflows.linking.unlink import delete_marketplace_user_data
from going_twice.workflows.services import ServicesDependency

WEBHOOK_PATH = "/marketplace/account-deletion"

logger = logging.getLogger(__name__)
router = APIRouter()


@router.get(WEBHOOK_PATH)
async def answer_challenge(challenge_code: str, settings: SettingsDependency) -> ChallengeResponse:
    """Prove to eBay that this endpoint knows the verification token."""
    challenge_response = compute_challenge_response(
        challenge_code,
        settings.ebay_verification_token.get_secret_value(),
        endpoint_url=f"{settings.public_url}{WEBHOOK_PATH}",
    )
    return ChallengeResponse(challenge_response=challenge_response)


@router.post(
    WEBHOOK_PATH,
    status_code=204,
    responses=describe_errors(InvalidSignatureError, MarketplaceUnavailableError),
)
async def receive_account_deletion(
    request: Request, services: ServicesDependency, x_ebay_signature: Annotated[str, Header()] = ""
) -> None:
    """Delete the data of a closed eBay account. An unknown account is acknowledged too."""
    body = await request.body()
    try:
        is_authentic = await services.marketplace_client.verify_notification(body, x_ebay_signature)
    except MarketplaceError as error:
        logger.warning("Notification signature could not be checked: %s", error)
        raise MarketplaceUnavailableError from error
    if not is_authentic:
        raise InvalidSignatureError
    if marketplace_user_id := parse_deleted_user_id(body):
        await delete_marketplace_user_data(services, marketplace_user_id)
