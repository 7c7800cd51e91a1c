"""A signed-in app that calls the API of a `Deployment`."""

import json
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

import httpx
from websockets.asyncio.client import ClientConnection, connect

from dev.deployment import Deployment
from going_twice.accounts.models import User
from going_twice.accounts.sessions import start_session
from going_twice.accounts.tokens import encode_token


@dataclass(frozen=True)
class Phone:
    http_client: httpx.AsyncClient
    api_url: str
    user_id: UUID
    email: str
    session_token: str
    ebay_username: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.session_token}"}

    async def send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        url = self.api_url + path
        return await self.http_client.request(method, url, headers=self.headers, **options)

    async def call_api(self, method: str, path: str, **body: object) -> Any:
        """Return the decoded body of the response, or raise unless it is successful."""
        response = await self.send_request(method, path, json=body or None)
        return response.json() if response.raise_for_status().content else None

    async def sync_watchlist(self) -> None:
        await self.call_api("POST", "/sync")

    async def fetch_items(self) -> Any:
        return (await self.call_api("GET", "/watchlist"))["items"]

    async def fetch_alerts(self, status: str) -> Any:
        return (await self.call_api("GET", f"/alerts?status={status}&limit=5000"))["alerts"]

    async def fetch_link(self) -> Any:
        return (await self.call_api("GET", "/account"))["marketplaceLink"]

    @asynccontextmanager
    async def open_update_socket(self) -> AsyncIterator[ClientConnection]:
        """Yield the socket after its first message, which lists every topic."""
        url = self.api_url.replace("http://", "ws://") + "/updates"
        async with connect(url, proxy=None) as websocket:
            await websocket.send(json.dumps({"token": self.session_token}))
            await websocket.recv()
            yield websocket


async def create_linked_phone(deployment: Deployment, api_url: str) -> Phone:
    """Create a user with a push token and a linked eBay account that watches nothing."""
    phone = await _create_signed_in_phone(deployment, api_url)
    authorization = await phone.call_api("POST", "/marketplace/authorization")
    code = deployment.fake_ebay.tokens.issue_token("code", phone.ebay_username)
    await phone.call_api("POST", "/marketplace/link", code=code, state=authorization["state"])
    await phone.call_api("PUT", "/device", platform="ios", pushToken=secrets.token_hex(32))
    return phone


async def _create_signed_in_phone(deployment: Deployment, api_url: str) -> Phone:
    # POST /auth/signup is rate limited, and slow by design.
    current_time = datetime.now(UTC)
    username = deployment.fake_ebay.create_account().username
    user = User(email=f"{username}@example.com", password_hash="", created_at=current_time)
    async with deployment.session_factory.begin() as session:
        session.add(user)
        await session.flush()
        user_session = start_session(session, user.id, current_time)
    session_token = encode_token(user_session, deployment.settings.jwt_secret)
    return Phone(deployment.http_client, api_url, user.id, user.email, session_token, username)
