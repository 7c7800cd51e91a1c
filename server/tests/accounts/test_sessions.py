from datetime import timedelta

import jwt
import pytest

from dev.statements import record_statements
from going_twice.accounts.sessions import verify_session
from tests.support.users import get_account, post_sign_in


@pytest.mark.parametrize(
    "authorization", [b"", b"Bearer", b"Bearer a.b.c", b"Bearer \xe9", b"Basic YTpi"]
)
async def test_malformed_authorization_is_rejected(client, authorization):
    response = await client.get("/account", headers={"Authorization": authorization})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_session")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
async def test_token_without_server_signature_is_rejected(client, user, key, algorithm):
    token = jwt.encode({"sub": str(user.id), "sid": str(user.session_id)}, key, algorithm)

    response = await get_account(client, token)

    assert response.status_code == 401


@pytest.mark.parametrize(("idle_days", "expected_status"), [(89, 200), (90, 401)])
async def test_session_expires_after_90_days_unused(user, clock, idle_days, expected_status):
    clock.advance_time(timedelta(days=idle_days))

    response = await user.client.get("/account")

    assert response.status_code == expected_status


async def test_use_extends_session(user, clock):
    clock.advance_time(timedelta(days=89))
    await user.client.get("/account")
    clock.advance_time(timedelta(days=89))

    response = await user.client.get("/account")

    assert response.status_code == 200


async def test_recently_used_session_is_verified_with_one_read(user, session_factory, clock):
    clock.advance_time(timedelta(minutes=59))

    with record_statements(session_factory) as statements:
        await verify_session(session_factory, user.session_id, clock.get_current_time())

    assert [statement.split()[0] for statement in statements] == ["SELECT"]


async def test_sign_out_ends_session(user):
    response = await user.client.post("/auth/signout")

    assert response.status_code == 204
    assert (await user.client.get("/account")).status_code == 401


async def test_sign_out_keeps_session_of_second_phone(client, user):
    second_token = (await post_sign_in(client, user.email)).json()["token"]

    await user.client.post("/auth/signout")

    assert (await get_account(client, second_token)).status_code == 200


async def test_sign_out_requires_session(client):
    response = await client.post("/auth/signout")

    assert response.status_code == 401
