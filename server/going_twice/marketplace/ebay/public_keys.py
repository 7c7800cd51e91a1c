"""The public keys that sign eBay's notifications."""

from datetime import datetime, timedelta
from http import HTTPStatus
from typing import NamedTuple

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.serialization import load_pem_public_key
from pydantic import BaseModel

from going_twice.clock import Clock
from going_twice.marketplace.client import MarketplaceError, Token
from going_twice.marketplace.ebay.oauth import EbayOAuth
from going_twice.marketplace.ebay.transport import EbayTransport

CACHE_DURATION = timedelta(hours=1)
# A key id is unauthenticated input, and eBay permits 10,000 lookups a day.
LOOKUP_WINDOW = timedelta(minutes=5)
MAX_UNKNOWN_KEY_LOOKUPS = 10


class PublicKeyBody(BaseModel):
    key: bytes


class CachedKey(NamedTuple):
    public_key: EllipticCurvePublicKey
    expires_at: datetime


class PublicKeyStore:
    def __init__(
        self, api_url: str, transport: EbayTransport, oauth: EbayOAuth, clock: Clock
    ) -> None:
        self._api_url = api_url
        self._transport = transport
        self._oauth = oauth
        self._clock = clock
        self._cached_keys: dict[str, CachedKey] = {}
        self._lookup_times: list[datetime] = []
        self._application_token: Token | None = None

    async def find_key(self, key_id: str) -> EllipticCurvePublicKey | None:
        """Return None if eBay has no key with `key_id`."""
        current_time = self._clock.get_current_time()
        cached_key = self._cached_keys.get(key_id)
        if cached_key is None:
            self._count_unknown_key_lookup(current_time)
        elif current_time < cached_key.expires_at:
            return cached_key.public_key

        public_key = await self._fetch_key(key_id, current_time)
        if public_key is not None:
            self._cached_keys[key_id] = CachedKey(public_key, current_time + CACHE_DURATION)
        return public_key

    def _count_unknown_key_lookup(self, current_time: datetime) -> None:
        window_start = current_time - LOOKUP_WINDOW
        self._lookup_times = [time for time in self._lookup_times if time > window_start]
        if len(self._lookup_times) >= MAX_UNKNOWN_KEY_LOOKUPS:
            raise MarketplaceError(f"Over {MAX_UNKNOWN_KEY_LOOKUPS} key lookups in {LOOKUP_WINDOW}")
        self._lookup_times.append(current_time)

    async def _fetch_key(
        self, key_id: str, current_time: datetime
    ) -> EllipticCurvePublicKey | None:
        if self._application_token is None or self._application_token.is_expiring(current_time):
            self._application_token = await self._oauth.fetch_application_token()
        response = await self._transport.send_request(
            "GET",
            f"{self._api_url}/commerce/notification/v1/public_key/{key_id}",
            headers={"Authorization": f"Bearer {self._application_token.value}"},
        )
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
            return None
        response.raise_for_status()
        try:
            public_key = load_pem_public_key(response.parse_json(PublicKeyBody).key)
        except ValueError as error:
            raise MarketplaceError(f"Public key {key_id} is not valid PEM") from error
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise MarketplaceError(f"Public key {key_id} is not an elliptic-curve key")
        return public_key
