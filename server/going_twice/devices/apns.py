"""Push delivery straight to Apple's push service, over HTTP/2 with token authentication."""

import asyncio
from datetime import datetime, timedelta
from functools import partial
from http import HTTPStatus

import httpcore
import jwt
from pydantic import BaseModel, ValidationError
from pydantic_core import to_json

from going_twice.clock import Clock
from going_twice.devices.apns_requests import (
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
# httpcore opens at most 100 streams on a connection, and its own queue takes quadratic time.
MAX_CONCURRENT_REQUESTS = 100
NETWORK_TIMEOUTS_SECONDS = {"connect": 5, "read": 5, "write": 5, "pool": 5}
# A push that starts later could arrive after the caller's timeout, and its retry would repeat it.
QUEUE_TIMEOUT_SECONDS = 5
# APNs penalizes frequent reconnection, but routers drop a connection that is idle for minutes.
IDLE_CONNECTION_SECONDS = 120
CLOSED_CONNECTION_ERRORS = (httpcore.ReadError, httpcore.RemoteProtocolError, httpcore.WriteError)
INVALID_TOKEN_REASONS = {"BadDeviceToken", "DeviceTokenNotForTopic", "ExpiredToken", "Unregistered"}


class Rejection(BaseModel):
    reason: str
    # When the token became invalid. Pydantic recognizes the unit, which is milliseconds.
    timestamp: datetime | None = None


def create_apns_connection_pool() -> httpcore.AsyncConnectionPool:
    # httpx's client, which wraps this pool, adds about half again to the CPU time of a push.
    return httpcore.AsyncConnectionPool(
        http1=False, http2=True, keepalive_expiry=IDLE_CONNECTION_SECONDS
    )


class ApnsDelivery:
    def __init__(
        self, settings: Settings, connection_pool: httpcore.AsyncConnectionPool, clock: Clock
    ) -> None:
        self._settings = settings
        self._connection_pool = connection_pool
        self._clock = clock
        self._base_urls = {
            PushEnvironment.PRODUCTION: settings.apns_production_url,
            PushEnvironment.SANDBOX: settings.apns_sandbox_url,
        }
        self._request_slots = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._signing_key = jwt.Key.load(settings.apns_private_key.get_secret_value(), "ES256")
        self._renew_provider_token()

    async def send_push(self, address: PushAddress, push: AlertPush | ActivityPush) -> None:
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
                await self._request_slots.acquire()
        except TimeoutError as error:
            raise PushDeliveryError("QueueTimeout") from error
        request_task = asyncio.create_task(self._post_push(address, push))
        request_task.add_done_callback(lambda _: self._request_slots.release())
        # httpcore leaves the stream of a cancelled request open, and later requests then fail.
        # So a request outlives the caller's timeout, and ends by its own.
        rejection = await asyncio.shield(request_task)

        if rejection is None:
            return
        if rejection.reason in INVALID_TOKEN_REASONS:
            invalidated_at = rejection.timestamp or self._clock.get_current_time()
            raise InvalidPushTokenError(rejection.reason, invalidated_at)
        raise PushDeliveryError(rejection.reason)

    async def _post_push(
        self, address: PushAddress, push: AlertPush | ActivityPush
    ) -> Rejection | None:
        current_time = self._clock.get_current_time()
        if isinstance(push, AlertPush):
            request = create_alert_request(push, self._settings.apns_topic)
        else:
            request = create_activity_request(push, self._settings.apns_topic, current_time)
        if current_time - self._token_issued_at >= PROVIDER_TOKEN_LIFETIME:
            self._renew_provider_token()
        provider_token = self._provider_token

        try:
            response = await self._post_request(
                f"{self._base_urls[address.environment]}/3/device/{address.token}",
                {"authorization": f"bearer {provider_token}", **request.headers},
                to_json(request.payload),
            )
        except (httpcore.NetworkError, httpcore.ProtocolError, httpcore.TimeoutException) as error:
            return Rejection(reason=type(error).__name__)
        if response.status == HTTPStatus.OK:
            return None

        rejection = _parse_rejection(response)
        if rejection.reason == "ExpiredProviderToken" and provider_token == self._provider_token:
            self._renew_provider_token()
        return rejection

    async def _post_request(
        self, url: str, headers: dict[str, str], content: bytes
    ) -> httpcore.Response:
        send_request = partial(
            self._connection_pool.request,
            "POST",
            url,
            headers=list(headers.items()),
            content=content,
            extensions={"timeout": NETWORK_TIMEOUTS_SECONDS},
        )
        try:
            return await send_request()
        except CLOSED_CONNECTION_ERRORS:
            # The pool detects a closed HTTP/2 connection only by using it, and then opens another.
            return await send_request()

    def _renew_provider_token(self) -> None:
        self._token_issued_at = self._clock.get_current_time()
        self._provider_token = jwt.encode(
            {"iss": self._settings.apns_team_id, "iat": self._token_issued_at},
            self._signing_key,
            algorithm="ES256",
            headers={"kid": self._settings.apns_key_id},
        )


def _parse_rejection(response: httpcore.Response) -> Rejection:
    try:
        return Rejection.model_validate_json(response.content)
    except ValidationError:
        return Rejection(reason=f"HTTP {response.status}")
