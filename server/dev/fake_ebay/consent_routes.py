"""The consent page, with one button per account in place of a sign-in form."""

from html import escape
from typing import Annotated, Literal
from urllib.parse import urlencode

from fastapi import APIRouter, Form, HTTPException, Query
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import BaseModel, Field

from dev.fake_ebay.calls import FakeEbayDependency
from dev.fake_ebay.page import render_page
from dev.fake_ebay.tokens import LIFETIME_SECONDS

LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1|\[::1\])(:[0-9]+)?$"

router = APIRouter(prefix="/oauth2/authorize")


class ConsentQuery(BaseModel):
    client_id: str
    redirect_uri: str
    response_type: Literal["code"]
    scope: str
    state: str
    # Not in eBay's protocol: the browser preview cannot receive the app's URL scheme.
    preview_origin: str | None = Field(default=None, pattern=LOOPBACK_ORIGIN_PATTERN)


@router.get("")
async def show_consent_page(
    query: Annotated[ConsentQuery, Query()], fake_ebay: FakeEbayDependency
) -> HTMLResponse:
    settings = fake_ebay.settings
    if (query.client_id, query.redirect_uri) != (settings.ebay_client_id, settings.ebay_ru_name):
        raise HTTPException(400, "client_id or redirect_uri does not match the keyset")
    account_buttons = "".join(
        f'<button name="username" value="{username}">Continue as {username}</button>'
        for username in map(escape, fake_ebay.accounts)
    )
    return render_page(
        "Give Going Twice access?",
        "<p>The app will see your username, your watchlist and your bids.</p>"
        f'<form method="post">{account_buttons}<button class="secondary">Decline</button></form>',
    )


@router.post("")
async def submit_consent(
    query: Annotated[ConsentQuery, Query()],
    fake_ebay: FakeEbayDependency,
    username: Annotated[str | None, Form()] = None,
) -> RedirectResponse:
    if username in fake_ebay.accounts:
        code = fake_ebay.tokens.issue_token("code", username)
        result = {"code": code, "state": query.state, "expires_in": LIFETIME_SECONDS["code"]}
    else:
        result = {"error": "access_denied"}

    if query.preview_origin:
        redirect_url = f"{query.preview_origin}/authorization-result"
    else:
        redirect_url = f"{fake_ebay.settings.public_url}/marketplace/callback"
    return RedirectResponse(f"{redirect_url}?{urlencode(result)}", status_code=303)
