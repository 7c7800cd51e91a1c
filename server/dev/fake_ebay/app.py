from fastapi import FastAPI

from dev.fake_ebay import (
    consent_routes,
    control_routes,
    listing_routes,
    rest_routes,
    token_routes,
    trading_routes,
)
from dev.fake_ebay.state import FakeEbay


def create_app(fake_ebay: FakeEbay) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.fake_ebay = fake_ebay
    app.include_router(consent_routes.router)
    app.include_router(token_routes.router)
    app.include_router(rest_routes.router)
    app.include_router(trading_routes.router)
    app.include_router(listing_routes.router)
    app.include_router(control_routes.router)
    return app
