import asyncio

import pytest

from going_twice.accounts.models import User
from tests.support.database import load_rows
from tests.support.users import PASSWORD, get_account


async def post_sign_up(client, email="new@example.com", password=PASSWORD):
    return await client.post("/auth/signup", json={"email": email, "password": password})


async def test_sign_up_returns_token_of_new_account(client):
    response = await post_sign_up(client)

    account = await get_account(client, response.json()["token"])
    assert response.status_code == 201
    assert account.json()["email"] == "new@example.com"


async def test_sign_up_stores_argon2_hash(client, session_factory):
    await post_sign_up(client)

    [stored_user] = await load_rows(session_factory, User)
    assert stored_user.password_hash.startswith("$argon2id$")


@pytest.mark.parametrize(
    ("email", "expected_email"),
    [
        ("  New@Example.COM\n", "new@example.com"),
        ("new@example.com\N{NO-BREAK SPACE}", "new@example.com"),
        ("o'new+cards@example.co.uk", "o'new+cards@example.co.uk"),
        ("new@bücher.example.com", "new@xn--bcher-kva.example.com"),
    ],
)
async def test_sign_up_normalizes_email(client, session_factory, email, expected_email):
    await post_sign_up(client, email)

    [stored_user] = await load_rows(session_factory, User)
    assert stored_user.email == expected_email


@pytest.mark.parametrize(
    "email",
    ["", "new", "new@example", "a b@example.com", "new@example.com\r\nBcc: other@example.com"],
)
async def test_sign_up_rejects_invalid_email(client, email):
    response = await post_sign_up(client, email)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"email": "Enter a valid email address."}


@pytest.mark.parametrize("length", [8, 128])
async def test_sign_up_accepts_password_at_length_limit(client, length):
    response = await post_sign_up(client, password="🔑" * length)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("length", "expected_message"),
    [(7, "Use at least 8 characters."), (129, "Use at most 128 characters.")],
)
async def test_sign_up_rejects_password_beyond_length_limit(client, length, expected_message):
    response = await post_sign_up(client, password="x" * length)

    assert response.json()["fieldErrors"] == {"password": expected_message}


async def test_sign_up_rejects_taken_email_in_any_case(client, user):
    response = await post_sign_up(client, "USER@example.com")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


async def test_concurrent_sign_ups_create_one_account(client):
    responses = await asyncio.gather(post_sign_up(client), post_sign_up(client))

    assert sorted(response.status_code for response in responses) == [201, 409]
