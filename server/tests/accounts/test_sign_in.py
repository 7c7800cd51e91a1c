import pytest
from sqlmodel import update

from going_twice.accounts import credentials
from going_twice.accounts.models import User
from tests.support.users import PASSWORD, get_account, post_sign_in


async def fail_sign_ins(client, email, attempt_count):
    for _ in range(attempt_count):
        await post_sign_in(client, email, "wrong-password")


@pytest.mark.parametrize("email", ["user@example.com", " User@EXAMPLE.com "])
async def test_sign_in_returns_token_of_matching_account(client, user, other_user, email):
    response = await post_sign_in(client, email)

    account = await get_account(client, response.json()["token"])
    assert account.json()["id"] == str(user.id)


@pytest.mark.parametrize("email", ["user@example.com", "unknown@example.com"])
async def test_wrong_password_and_unknown_email_get_same_response(client, user, email):
    response = await post_sign_in(client, email, "wrong-password")

    assert response.status_code == 400
    assert response.json() == {
        "code": "invalid_credentials",
        "message": "Wrong email or password.",
    }


async def test_sign_in_does_not_trim_password(client, user):
    response = await post_sign_in(client, user.email, f"{PASSWORD} ")

    assert response.status_code == 400


async def test_sign_in_accepts_decomposed_form_of_accented_password(client):
    await client.post("/auth/signup", json={"email": "new@example.com", "password": "pokémon-1"})

    response = await post_sign_in(client, "new@example.com", "poke\N{COMBINING ACUTE ACCENT}mon-1")

    assert response.status_code == 200


async def test_sign_in_fails_when_password_changes_during_verification(
    client, user, session_factory, monkeypatch
):
    async def verify_during_password_change(password, password_hash):
        async with session_factory.begin() as session:
            await session.exec(update(User).values(password_hash="new-hash"))
        return True

    monkeypatch.setattr(credentials, "verify_password", verify_during_password_change)

    response = await post_sign_in(client, user.email)

    assert response.status_code == 400


async def test_ten_failures_block_correct_password(client, user):
    await fail_sign_ins(client, user.email, 10)

    response = await post_sign_in(client, user.email)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_failures_do_not_block_another_user(client, user, other_user):
    await fail_sign_ins(client, user.email, 10)

    response = await post_sign_in(client, other_user.email)

    assert response.status_code == 200


async def test_successful_sign_in_resets_failure_count(client, user):
    await fail_sign_ins(client, user.email, 9)
    await post_sign_in(client, user.email)

    response = await post_sign_in(client, user.email)

    assert response.status_code == 200
