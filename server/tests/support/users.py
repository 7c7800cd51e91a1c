from dataclasses import dataclass
from uuid import UUID

import httpx
from passlib.hash import argon2

API_URL = "https://api.example.com"
PASSWORD = "correct-password"
# The lowest cost that Argon2 allows, so that signing in takes no noticeable time.
PASSWORD_HASH = argon2.using(memory_cost=8, rounds=1, parallelism=1).hash(PASSWORD)


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    email: str
    session_id: UUID
    token: str
    client: httpx.AsyncClient


def create_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def create_api_client(app, token=None):
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url=API_URL,
        headers=create_bearer_headers(token) if token else None,
    )


async def post_sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/signin", json={"email": email, "password": password})


async def get_account(client, token):
    return await client.get("/account", headers=create_bearer_headers(token))
