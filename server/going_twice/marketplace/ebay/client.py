"""The `MarketplaceClient` for eBay."""

import asyncio

import httpx
from pydantic import BaseModel, Field

from going_twice.clock import Clock
from going_twice.marketplace.client import (
    AccessTokenRejectedError,
    MarketplaceIdentity,
    Token,
    TokenGrant,
)
from going_twice.marketplace.ebay.notifications import verify_signature
from going_twice.marketplace.ebay.oauth import EbayOAuth
from going_twice.marketplace.ebay.public_keys import PublicKeyStore
from going_twice.marketplace.ebay.sites import ListingUrlBuilder, get_site_id
from going_twice.marketplace.ebay.trading import (
    build_request_body,
    build_request_headers,
    parse_watchlist_page,
)
from going_twice.marketplace.ebay.transport import EbayTransport
from going_twice.marketplace.listings import PageRequest, WatchlistPage
from going_twice.settings import Settings

# Below the app's 15 s timeout, so that POST /sync can report the failure.
REQUEST_TIMEOUT_SECONDS = 10


class IdentityBody(BaseModel):
    user_id: str = Field(alias="userId", min_length=1)
    username: str = ""
    marketplace_id: str = Field(default="", alias="registrationMarketplaceId")


class EbayClient:
    def __init__(
        self,
        settings: Settings,
        http_client: httpx.AsyncClient,
        clock: Clock,
        timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
    ) -> None:
        self._settings = settings
        self._clock = clock
        self._transport = EbayTransport(http_client, timeout_seconds)
        self._oauth = EbayOAuth(settings, self._transport, clock)
        self._key_store = PublicKeyStore(settings.ebay_api_url, self._transport, self._oauth, clock)
        self._url_builder = ListingUrlBuilder(settings.ebay_campaign_id, settings.ebay_listing_url)
        self._parser_lock = asyncio.Lock()

    def build_authorization_url(self, state: str) -> str:
        return self._oauth.build_authorization_url(state)

    async def exchange_code(self, code: str) -> TokenGrant:
        return await self._oauth.exchange_code(code)

    async def refresh_access_token(self, refresh_token: str) -> Token:
        return await self._oauth.refresh_access_token(refresh_token)

    async def revoke_token(self, refresh_token: str) -> None:
        await self._oauth.revoke_token(refresh_token)

    async def verify_notification(self, body: bytes, signature_header: str) -> bool:
        return await verify_signature(body, signature_header, self._key_store)

    async def fetch_identity(self, access_token: str) -> MarketplaceIdentity:
        response = await self._transport.send_request(
            "GET",
            f"{self._settings.ebay_identity_url}/commerce/identity/v1/user/",
            headers={"Authorization": f"Bearer {access_token}"},
        )
        response.raise_for_status()
        body = response.parse_json(IdentityBody)
        return MarketplaceIdentity(
            user_id=body.user_id,
            username=body.username or body.user_id,
            site_id=get_site_id(body.marketplace_id),
        )

    async def fetch_watchlist_page(
        self, access_token: str, site_id: int, page_request: PageRequest
    ) -> WatchlistPage:
        response = await self._transport.send_request(
            "POST",
            f"{self._settings.ebay_api_url}/ws/api.dll",
            headers=build_request_headers(access_token, site_id),
            content=build_request_body(page_request),
        )
        if response.status_code == httpx.codes.UNAUTHORIZED:
            raise AccessTokenRejectedError("eBay returned HTTP 401")
        response.raise_for_status()
        # A thread keeps the event loop responsive. Several threads would compete with the loop
        # for the interpreter lock, hence one page at a time.
        async with self._parser_lock:
            return await asyncio.to_thread(
                parse_watchlist_page,
                response.content,
                self._url_builder,
                self._clock.get_current_time(),
            )
