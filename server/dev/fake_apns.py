"""An HTTP/2 server that validates requests and reports errors as Apple's push service does."""

import asyncio
import json
import re
import socket
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from hypercorn.asyncio import serve
from hypercorn.config import Config
from pydantic import SecretStr
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from going_twice.clock import Clock
from going_twice.settings import Settings

KEY_ID = "FAKEKEY123"
TEAM_ID = "FAKETEAM12"
BUNDLE_ID = "com.goingtwice.app"
TOPICS_BY_PUSH_TYPE = {"alert": BUNDLE_ID, "liveactivity": f"{BUNDLE_ID}.push-type.liveactivity"}
DEVICE_TOKEN_PATTERN = re.compile(r"([0-9a-f]{2})+")
MAX_PAYLOAD_BYTES = 4096
MAX_COLLAPSE_ID_BYTES = 64
MAX_PROVIDER_TOKEN_AGE_SECONDS = 3600


class ErrorReply(NamedTuple):
    status_code: int
    reason: str


@dataclass(slots=True)
class AcceptedPush:
    environment: str
    device_token: str
    headers: Mapping[str, str]
    payload: Any
    accepted_at: datetime


class FakeApns:
    def __init__(self, clock: Clock, url: str) -> None:
        self._clock = clock
        self._url = url
        self._private_key = ec.generate_private_key(ec.SECP256R1())
        self._issue_times_by_provider_token: dict[str, int] = {}
        self.accepted_pushes: list[AcceptedPush] = []
        # Maps a device token to the time at which it became invalid.
        self.unregistered_tokens: dict[str, datetime] = {}
        self.error_reply: ErrorReply | None = None
        # Awaited before each reply, for example to add latency.
        self.delay_reply: Callable[[], Awaitable[object]] | None = None

    def configure_settings(self, settings: Settings) -> Settings:
        """Return a copy of `settings` with this server's addresses and credentials."""
        pem = self._private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        return settings.model_copy(
            update={
                "apns_key_id": KEY_ID,
                "apns_team_id": TEAM_ID,
                "apns_private_key": SecretStr(pem.decode()),
                "apns_production_url": f"{self._url}/production",
                "apns_sandbox_url": f"{self._url}/sandbox",
            }
        )

    async def handle_push(self, request: Request) -> Response:
        if request.scope["http_version"] != "2":
            return Response(status_code=505)
        body, headers = await request.body(), dict(request.headers)
        device_token = request.path_params["device_token"]
        if self.delay_reply is not None:
            await self.delay_reply()

        error_reply = (
            self.error_reply
            or self._validate_authorization(headers.get("authorization", ""))
            or _validate_request(device_token, headers, body)
        )
        if error_reply is not None:
            return JSONResponse({"reason": error_reply.reason}, error_reply.status_code)
        if device_token in self.unregistered_tokens:
            milliseconds = int(self.unregistered_tokens[device_token].timestamp() * 1000)
            return JSONResponse({"reason": "Unregistered", "timestamp": milliseconds}, 410)
        environment = request.path_params["environment"]
        self.accepted_pushes.append(
            AcceptedPush(
                environment, device_token, headers, json.loads(body), self._clock.get_current_time()
            )
        )
        return Response()

    def _validate_authorization(self, authorization: str) -> ErrorReply | None:
        scheme, _, token = authorization.partition(" ")
        if scheme != "bearer":
            return ErrorReply(403, "MissingProviderToken")
        if token not in self._issue_times_by_provider_token:
            try:
                claims = jwt.decode(
                    token,
                    jwt.Key.load(self._private_key.public_key(), "ES256"),
                    algorithms=["ES256"],
                    issuer=TEAM_ID,
                    # PyJWT would compare `iat` with the system time, not with the clock.
                    options={"require": ["iat"], "verify_iat": False},
                )
            except jwt.InvalidTokenError:
                return ErrorReply(403, "InvalidProviderToken")
            if jwt.get_unverified_header(token).get("kid") != KEY_ID:
                return ErrorReply(403, "InvalidProviderToken")
            self._issue_times_by_provider_token[token] = claims["iat"]
        expiry = self._issue_times_by_provider_token[token] + MAX_PROVIDER_TOKEN_AGE_SECONDS
        if self._clock.get_current_time().timestamp() > expiry:
            return ErrorReply(403, "ExpiredProviderToken")
        return None


def _validate_request(
    device_token: str, headers: Mapping[str, str], body: bytes
) -> ErrorReply | None:
    push_type = headers.get("apns-push-type", "")
    checks_by_reason = {
        "BadDeviceToken": DEVICE_TOKEN_PATTERN.fullmatch(device_token) is not None,
        "InvalidPushType": push_type in TOPICS_BY_PUSH_TYPE,
        "MissingTopic": "apns-topic" in headers,
        "TopicDisallowed": headers.get("apns-topic") == TOPICS_BY_PUSH_TYPE.get(push_type),
        "BadPriority": headers.get("apns-priority", "10") in {"1", "5", "10"},
        "BadExpirationDate": headers.get("apns-expiration", "0").isdecimal(),
        "BadCollapseId": len(headers.get("apns-collapse-id", "")) <= MAX_COLLAPSE_ID_BYTES,
        "PayloadEmpty": len(body) > 0,
    }
    for reason, is_valid in checks_by_reason.items():
        if not is_valid:
            return ErrorReply(400, reason)
    return ErrorReply(413, "PayloadTooLarge") if len(body) > MAX_PAYLOAD_BYTES else None


@asynccontextmanager
async def open_fake_apns(clock: Clock) -> AsyncIterator[FakeApns]:
    """Serve a `FakeApns` over cleartext HTTP/2 on a free loopback port."""
    listening_socket = socket.create_server(("127.0.0.1", 0))
    host, port = listening_socket.getsockname()
    fake_apns = FakeApns(clock, f"http://{host}:{port}")
    route = Route("/{environment}/3/device/{device_token}", fake_apns.handle_push, methods=["POST"])
    # Hypercorn and Starlette annotate the ASGI interface with incompatible types.
    app: Any = Starlette(routes=[route])
    config = Config.from_mapping(
        bind=f"fd://{listening_socket.detach()}",
        errorlog=None,
        keep_alive_max_requests=2**30,
    )
    shutdown_event = asyncio.Event()
    server_task = asyncio.create_task(serve(app, config, shutdown_trigger=shutdown_event.wait))
    try:
        yield fake_apns
    finally:
        shutdown_event.set()
        await server_task
