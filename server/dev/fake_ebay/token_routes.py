"""eBay's OAuth token and revocation endpoints."""

from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Form, Response
from fastapi.responses import JSONResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from pydantic import BaseModel

from dev.fake_ebay.calls import FakeEbayDependency, simulate_transport
from dev.fake_ebay.faults import CallScope
from dev.fake_ebay.models import Account
from dev.fake_ebay.state import FakeEbay
from dev.fake_ebay.tokens import APPLICATION_TOKEN, LIFETIME_SECONDS

ClientCredentials = Annotated[HTTPBasicCredentials, Depends(HTTPBasic())]

router = APIRouter(prefix="/identity/v1/oauth2/token")


class TokenForm(BaseModel):
    grant_type: Literal["authorization_code", "refresh_token", "client_credentials"]
    code: str = ""
    redirect_uri: str = ""
    refresh_token: str = ""


@router.post("")
async def issue_tokens(
    form: Annotated[TokenForm, Form()],
    credentials: ClientCredentials,
    fake_ebay: FakeEbayDependency,
) -> Response:
    if not _is_known_client(fake_ebay, credentials):
        return JSONResponse({"error": "invalid_client"}, 401)

    body: dict[str, str | int] = {"expires_in": LIFETIME_SECONDS["access"]}
    if form.grant_type == "client_credentials":
        body |= {"access_token": APPLICATION_TOKEN, "token_type": "Application Access Token"}
        return JSONResponse(body)

    account = _find_granting_account(fake_ebay, form)
    await simulate_transport(fake_ebay, CallScope("token", account.username if account else None))
    if account is None:
        return JSONResponse({"error": "invalid_grant"}, 400)

    body["access_token"] = fake_ebay.tokens.issue_token("access", account.username)
    body["token_type"] = "User Access Token"
    if form.grant_type == "authorization_code":
        fake_ebay.tokens.invalidate_token(form.code)
        body["refresh_token"] = fake_ebay.tokens.issue_token("refresh", account.username)
        body["refresh_token_expires_in"] = LIFETIME_SECONDS["refresh"]
    return JSONResponse(body)


@router.post("/revoke")
async def revoke_token(
    token: Annotated[str, Form()], credentials: ClientCredentials, fake_ebay: FakeEbayDependency
) -> Response:
    if not _is_known_client(fake_ebay, credentials):
        return JSONResponse({"error": "invalid_client"}, 401)
    account = fake_ebay.tokens.find_account("refresh", token)
    await simulate_transport(fake_ebay, CallScope("revoke", account.username if account else None))
    if account is not None:
        fake_ebay.tokens.invalidate_token(token)
        fake_ebay.revoked_usernames.append(account.username)
    return Response()


def _is_known_client(fake_ebay: FakeEbay, credentials: HTTPBasicCredentials) -> bool:
    return (
        credentials.username == fake_ebay.settings.ebay_client_id
        and credentials.password == fake_ebay.settings.ebay_client_secret.get_secret_value()
    )


def _find_granting_account(fake_ebay: FakeEbay, form: TokenForm) -> Account | None:
    if form.grant_type == "refresh_token":
        return fake_ebay.tokens.find_account("refresh", form.refresh_token)
    if form.redirect_uri != fake_ebay.settings.ebay_ru_name:
        return None
    return fake_ebay.tokens.find_account("code", form.code)
