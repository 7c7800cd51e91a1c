"""Push delivery straight to Apple's push service, over HTTP/2 with token authentication."""

import asyncio
from datetime import datetime, timedelta

import httpx
import jwt
from pydantic import BaseModel, ValidationError
from pydantic_core import to_json

from going_twice.clock import Clock
from going_twice.devices.apns_requests import (
    ApnsRequest,
    create_activity_request,
    create_alert_request,
)
from going_twice.devices.delivery import (
    ActivityPush,
    AlertPush,
    InvalidPushTokenError,
    PushAddress,
    PushDeliveryError,
)
from going_twice.devices.models import PushEnvironment
from going_twice.settings import Settings

# APNs rejects a provider token that is over an hour old, and a renewal within 20 minutes.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
# httpx opens at most 100 streams on a connection, and its own queue takes quadratic time.
MAX_CONCURRENT_REQUESTS = 100
NETWORK_TIMEOUT_SECONDS = 5
# APNs penalizes frequent reconnection, but routers drop a connection that is idle for minutes.
IDLE_CONNECTION_SECONDS = 120
INVALID_TOKEN_REASONS = {"BadDeviceToken", "DeviceTokenNotForTopic", "ExpiredToken", "Unregistered"}


class Rejection(BaseModel):
    reason: str
    # When the token became invalid. Pydantic recognizes the unit, which is milliseconds.
    timestamp: datetime | None = None


def create_apns_http_client() -> httpx.AsyncClient:
    return httpx.AsyncClient(
        http1=False,
        http2=True,
        timeout=NETWORK_TIMEOUT_SECONDS,
        limits=httpx.Limits(keepalive_expiry=IDLE_CONNECTION_SECONDS),
    )


class ApnsDelivery:
    def __init__(self, settings: Settings, http_client: httpx.AsyncClient, clock: Clock) -> None:
        self._settings = settings
        self._http_client = http_client
        self._clock = clock
        self._base_urls = {
            PushEnvironment.PRODUCTION: settings.apns_production_url,
            PushEnvironment.SANDBOX: settings.apns_sandbox_url,
        }
        self._request_slots = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._signing_key = jwt.Key.load(settings.apns_private_key.get_secret_value(), "ES256")
        self._renew_provider_token()

    async def send_push(self, address: PushAddress, push: AlertPush | ActivityPush) -> None:
        async with self._request_slots:
            current_time = self._clock.get_current_time()
            topic = self._settings.apns_topic
            if isinstance(push, AlertPush):
                request = create_alert_request(push, topic)
            else:
                request = create_activity_request(push, topic, current_time)

            if current_time - self._token_issued_at >= PROVIDER_TOKEN_LIFETIME:
                self._renew_provider_token()
            provider_token = self._provider_token
            rejection = await self._post_request(address, request, provider_token)

        if rejection is None:
            return
        if rejection.reason in INVALID_TOKEN_REASONS:
            raise InvalidPushTokenError(rejection.reason, rejection.timestamp or current_time)
        if rejection.reason == "ExpiredProviderToken" and provider_token == self._provider_token:
            self._renew_provider_token()
        raise PushDeliveryError(rejection.reason)

    def _renew_provider_token(self) -> None:
        self._token_issued_at = self._clock.get_current_time()
        self._provider_token = jwt.encode(
            {"iss": self._settings.apns_team_id, "iat": self._token_issued_at},
            self._signing_key,
            algorithm="ES256",
            headers={"kid": self._settings.apns_key_id},
        )

    async def _post_request(
        self, address: PushAddress, request: ApnsRequest, provider_token: str
    ) -> Rejection | None:
        try:
            response = await self._http_client.post(
                f"{self._base_urls[address.environment]}/3/device/{address.token}",
                headers={"authorization": f"bearer {provider_token}", **request.headers},
                content=to_json(request.payload),
            )
        except httpx.RequestError as error:
            raise PushDeliveryError(type(error).__name__) from error
        if response.is_success:
            return None
        try:
            return Rejection.model_validate_json(response.content)
        except ValidationError:
            return Rejection(reason=f"HTTP {response.status_code}")
