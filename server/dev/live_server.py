"""Serves an application on a free loopback port, for tests and benchmarks."""

import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from starlette.types import ASGIApp

from going_twice.http_server import create_server_config


@asynccontextmanager
async def serve_on_loopback(app: ASGIApp) -> AsyncIterator[str]:
    """Serve `app` with the production uvicorn configuration, and yield its "host:port"."""
    listening_socket = socket.create_server(("127.0.0.1", 0))
    host, port = listening_socket.getsockname()
    server = uvicorn.Server(create_server_config(app, host, port))
    server_task = asyncio.create_task(server.serve([listening_socket]))
    try:
        yield f"{host}:{port}"
    finally:
        server.should_exit = True
        await server_task
