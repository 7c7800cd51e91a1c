"""Completes the consent flow."""

import logging
from uuid import UUID

from sqlmodel import delete

from going_twice.accounts.locking import lock_authenticated_user
from going_twice.accounts.updates import UpdateTopic, publish_update
from going_twice.alerts.models import AlertKind, ScheduledAlert
from going_twice.marketplace.client import (
    InvalidGrantError,
    MarketplaceClient,
    MarketplaceError,
    MarketplaceIdentity,
    TokenGrant,
)
from going_twice.marketplace.encryption import TokenCipher
from going_twice.marketplace.errors import AuthorizationRefusedError, MarketplaceUnavailableError
from going_twice.marketplace.models import MarketplaceLink
from going_twice.marketplace.states import consume_state
from going_twice.workflows.linking.unlink import unlink_marketplace
from going_twice.workflows.services import Services

logger = logging.getLogger(__name__)


async def link_marketplace(
    services: Services, user_id: UUID, code: str, state: str
) -> MarketplaceLink:
    """Store a new link. The items of a previous link are kept only for the same eBay account."""
    async with services.session_factory.begin() as session:
        await consume_state(session, user_id, state, services.clock.get_current_time())
    grant, identity = await _redeem_code(services.marketplace_client, code)
    link = _create_link(user_id, grant, identity, services.token_cipher)

    async with services.session_factory.begin() as session:
        user = await lock_authenticated_user(session, user_id)
        current_time = services.clock.get_current_time()
        previous_link = await session.get(MarketplaceLink, user_id)
        if previous_link is not None and previous_link.marketplace_user_id == identity.user_id:
            link.last_sync_at = previous_link.last_sync_at
            link.page_count = previous_link.page_count
            # Another site id could change the currency of the items, and so disable their targets.
            link.site_id = previous_link.site_id
            # Its token is not revoked, because eBay could revoke the account's new token with it.
            await session.delete(previous_link)
        else:
            await unlink_marketplace(session, user, current_time)
        await session.flush()
        # The new row has no lease, so a running sync of the previous link discards its result.
        session.add(link)
        # A sent notice is deleted too, because a phone without push could still display it.
        await session.exec(
            delete(ScheduledAlert).filter_by(user_id=user_id, kind=AlertKind.RECONNECT)
        )
        await publish_update(session, user_id, UpdateTopic.ACCOUNT, UpdateTopic.ALERTS)
    return link


async def _redeem_code(
    client: MarketplaceClient, code: str
) -> tuple[TokenGrant, MarketplaceIdentity]:
    try:
        grant = await client.exchange_code(code)
        return grant, await client.fetch_identity(grant.access_token.value)
    except InvalidGrantError as error:
        raise AuthorizationRefusedError from error
    except MarketplaceError as error:
        logger.warning("Linking failed: %s", error)
        raise MarketplaceUnavailableError from error


def _create_link(
    user_id: UUID, grant: TokenGrant, identity: MarketplaceIdentity, token_cipher: TokenCipher
) -> MarketplaceLink:
    return MarketplaceLink(
        user_id=user_id,
        marketplace_user_id=identity.user_id,
        username=identity.username,
        site_id=identity.site_id,
        refresh_token_encrypted=token_cipher.encrypt_token(grant.refresh_token.value),
        refresh_token_expires_at=grant.refresh_token.expires_at,
        access_token_encrypted=token_cipher.encrypt_token(grant.access_token.value),
        access_token_expires_at=grant.access_token.expires_at,
    )
