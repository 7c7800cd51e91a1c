"""Assembles the HTTP API."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from going_twice.accounts.routes import router as auth_router
from going_twice.accounts.update_listener import UpdateListener
from going_twice.accounts.update_socket import router as update_router
from going_twice.alerts.routes import router as alert_router
from going_twice.devices.routes import router as device_router
from going_twice.error_handlers import EXCEPTION_HANDLERS
from going_twice.errors import (
    InvalidRequestError,
    InvalidSessionError,
    RequestTooLargeError,
    ServiceUnavailableError,
    describe_errors,
)
from going_twice.feedback.routes import router as feedback_router
from going_twice.feedback.screenshots import MAX_SCREENSHOT_BYTES
from going_twice.health import router as health_router
from going_twice.middleware import BodyLimitMiddleware, CommonHeadersMiddleware
from going_twice.watchlist.routes import router as watchlist_router
from going_twice.workflows.account.routes import router as account_router
from going_twice.workflows.edits.routes import router as edit_router
from going_twice.workflows.linking.routes import router as linking_router
from going_twice.workflows.services import Services
from going_twice.workflows.sync.routes import router as sync_router

ROUTERS = (
    auth_router,
    account_router,
    linking_router,
    sync_router,
    watchlist_router,
    edit_router,
    alert_router,
    device_router,
    feedback_router,
    update_router,
    health_router,
)

# The largest JSON body is a bulk edit, which takes 39 bytes per item.
MAX_BODY_BYTES = 1024 * 1024
# A smaller response compresses in less time than its transfer to a thread takes.
MAX_INLINE_GZIP_BYTES = 512 * 1024


@asynccontextmanager
async def run_update_listener(app: FastAPI) -> AsyncIterator[None]:
    async with asyncio.TaskGroup() as tasks:
        listener_task = tasks.create_task(app.state.update_listener.listen_until_cancelled())
        yield
        listener_task.cancel()


def define_api() -> FastAPI:
    """Return the routes without their services, which suffices for the OpenAPI document."""
    app = FastAPI(
        title="Going Twice",
        version=version("going-twice"),
        lifespan=run_update_listener,
        exception_handlers=EXCEPTION_HANDLERS,
        responses=describe_errors(
            InvalidSessionError, RequestTooLargeError, InvalidRequestError, ServiceUnavailableError
        ),
        generate_unique_id_function=lambda route: route.name,
        redirect_slashes=False,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(services: Services) -> FastAPI:
    app = define_api()
    app.state.services = services
    app.state.push_delivery = services.push_delivery
    app.state.update_listener = UpdateListener(services.settings.database_url.get_secret_value())

    app.add_middleware(
        BodyLimitMiddleware,
        default_max_bytes=MAX_BODY_BYTES,
        max_bytes_by_path={"/feedback": MAX_BODY_BYTES + MAX_SCREENSHOT_BYTES},
    )
    app.add_middleware(GZipMiddleware, compresslevel=1, thread_minimum_size=MAX_INLINE_GZIP_BYTES)
    app.add_middleware(CommonHeadersMiddleware, clock=services.clock)
    return app
