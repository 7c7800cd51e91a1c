"""The production API, plus the fake eBay, the dev routes and CORS for the browser preview."""

import re
from urllib.parse import urlsplit

from fastapi import APIRouter
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.fake_ebay import FakeEbay
from dev.fake_ebay import create_app as create_fake_ebay_app
from going_twice.main import create_app
from going_twice.middleware import SERVER_TIME_HEADER
from going_twice.workflows.services import Services

FAKE_EBAY_PATH = "/dev/ebay"


def create_dev_app(
    services: Services, fake_ebay: FakeEbay, dev_routers: list[APIRouter]
) -> ASGIApp:
    app = create_app(services)
    app.mount(FAKE_EBAY_PATH, create_fake_ebay_app(fake_ebay))
    for router in dev_routers:
        app.include_router(router, include_in_schema=False)

    public_host = re.escape(str(urlsplit(services.settings.public_url).hostname))
    # Wrapping the application, unlike `add_middleware`, also covers its 500 responses.
    return CORSMiddleware(
        app,
        allow_origin_regex=rf"http://(localhost|127\.0\.0\.1|{public_host})(:\d+)?",
        allow_methods=["*"],
        # Includes X-Forwarded-For, with which each end-to-end test gets its own rate limits.
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER, "ETag", "Retry-After"],
    )
