"""Serves an ASGI application with uvicorn."""

import signal
from socket import socket
from types import FrameType

import uvicorn
from starlette.types import ASGIApp

from going_twice.shutdown import SHUTDOWN_TIMEOUT_SECONDS, capture_stop_signals

# The app's only WebSocket message is its session token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


class GracefulServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # uvicorn aborts on a second SIGINT, which a parent process causes by forwarding Ctrl-C.
        super().handle_exit(signal.SIGTERM, frame)


def create_server_config(app: ASGIApp, host: str, port: int) -> uvicorn.Config:
    """uvicorn trusts X-Forwarded-For from FORWARDED_ALLOW_IPS, which defaults to loopback."""
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        log_config=None,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


async def serve_until_stopped(config: uvicorn.Config, sockets: list[socket] | None = None) -> None:
    # uvicorn raises the stop signal again after its shutdown, which would skip the caller's.
    capture_stop_signals()
    await GracefulServer(config).serve(sockets)
