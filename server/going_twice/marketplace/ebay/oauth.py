"""eBay's OAuth endpoints."""

from base64 import b64encode
from datetime import timedelta
from http import HTTPStatus
from urllib.parse import quote, urlencode

from pydantic import BaseModel

from going_twice.clock import Clock
from going_twice.marketplace.client import InvalidGrantError, MarketplaceError, Token, TokenGrant
from going_twice.marketplace.ebay.transport import EbayResponse, EbayTransport
from going_twice.settings import Settings

TOKEN_PATH = "/identity/v1/oauth2/token"
BASE_SCOPE = "https://api.ebay.com/oauth/api_scope"
IDENTITY_SCOPE = f"{BASE_SCOPE}/commerce.identity.readonly"


class AccessTokenBody(BaseModel):
    access_token: str
    expires_in: int


class TokenGrantBody(AccessTokenBody):
    refresh_token: str
    refresh_token_expires_in: int


class OAuthErrorBody(BaseModel):
    error: str


class EbayOAuth:
    def __init__(self, settings: Settings, transport: EbayTransport, clock: Clock) -> None:
        self._settings = settings
        self._transport = transport
        self._clock = clock

    def build_authorization_url(self, state: str) -> str:
        query = {
            "client_id": self._settings.ebay_client_id,
            # eBay expects the RuName here; the callback URL is configured on the RuName.
            "redirect_uri": self._settings.ebay_ru_name,
            "response_type": "code",
            "scope": f"{BASE_SCOPE} {IDENTITY_SCOPE}",
            "state": state,
        }
        query_string = urlencode(query, quote_via=quote)
        return f"{self._settings.ebay_auth_url}/oauth2/authorize?{query_string}"

    async def exchange_code(self, code: str) -> TokenGrant:
        response = await self._post_form(
            TOKEN_PATH,
            grant_type="authorization_code",
            code=code,
            redirect_uri=self._settings.ebay_ru_name,
        )
        body = response.parse_json(TokenGrantBody)
        return TokenGrant(
            access_token=self._create_token(body.access_token, body.expires_in),
            refresh_token=self._create_token(body.refresh_token, body.refresh_token_expires_in),
        )

    async def refresh_access_token(self, refresh_token: str) -> Token:
        return await self._fetch_token(grant_type="refresh_token", refresh_token=refresh_token)

    async def fetch_application_token(self) -> Token:
        return await self._fetch_token(grant_type="client_credentials", scope=BASE_SCOPE)

    async def revoke_token(self, refresh_token: str) -> None:
        await self._post_form(
            f"{TOKEN_PATH}/revoke", token=refresh_token, token_type_hint="refresh_token"
        )

    async def _fetch_token(self, **fields: str) -> Token:
        body = (await self._post_form(TOKEN_PATH, **fields)).parse_json(AccessTokenBody)
        return self._create_token(body.access_token, body.expires_in)

    def _create_token(self, value: str, lifetime_seconds: int) -> Token:
        return Token(value, self._clock.get_current_time() + timedelta(seconds=lifetime_seconds))

    async def _post_form(self, path: str, **fields: str) -> EbayResponse:
        client_secret = self._settings.ebay_client_secret.get_secret_value()
        credentials = b64encode(f"{self._settings.ebay_client_id}:{client_secret}".encode())
        response = await self._transport.send_request(
            "POST",
            f"{self._settings.ebay_api_url}{path}",
            headers={
                "Authorization": f"Basic {credentials.decode()}",
                "Content-Type": "application/x-www-form-urlencoded",
            },
            content=urlencode(fields),
        )
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.UNAUTHORIZED):
            error_code = response.parse_json(OAuthErrorBody).error
            error_class = InvalidGrantError if error_code == "invalid_grant" else MarketplaceError
            raise error_class(f"POST {path} failed with error {error_code!r}")
        response.raise_for_status()
        return response
