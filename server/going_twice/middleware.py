"""ASGI middleware of the API."""

from collections.abc import Mapping

from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from going_twice.clock import Clock

SERVER_TIME_HEADER = "X-Server-Time"


def create_common_headers(clock: Clock) -> dict[str, str]:
    server_time = clock.get_current_time().isoformat(timespec="milliseconds")
    return {
        # The app corrects its clock from this.
        SERVER_TIME_HEADER: server_time.replace("+00:00", "Z"),
        # The phone's HTTP cache would keep a user's data after sign-out.
        "Cache-Control": "no-store",
    }


class CommonHeadersMiddleware:
    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(create_common_headers(self._clock))
            await send(message)

        await self._app(scope, receive, send_with_headers)


class BodyLimitMiddleware:
    """Stops reading a request body, chunked or not, once it exceeds the limit of its path.

    FastAPI's own `max_body_size` replies in plain text, not in the API's error format.
    """

    def __init__(
        self, app: ASGIApp, default_max_bytes: int, max_bytes_by_path: Mapping[str, int]
    ) -> None:
        self._app = app
        self._default_max_bytes = default_max_bytes
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        remaining_bytes = self._max_bytes_by_path.get(scope["path"], self._default_max_bytes)

        async def receive_within_limit() -> Message:
            nonlocal remaining_bytes
            message = await receive()
            remaining_bytes -= len(message.get("body", b""))
            if remaining_bytes < 0:
                # FastAPI's body parser propagates no other exception type.
                raise HTTPException(status_code=413)
            return message

        await self._app(scope, receive_within_limit, send)
