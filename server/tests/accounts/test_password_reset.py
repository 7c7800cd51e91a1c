import asyncio
import re
from datetime import timedelta

import pytest

from dev.mail_sink import get_message_text
from going_twice.accounts.models import PasswordResetCode
from tests.support.database import load_rows
from tests.support.users import PASSWORD, get_account, post_sign_in

EMAIL = "user@example.com"
NEW_PASSWORD = "new-password"


async def post_forgot(client, email=EMAIL):
    return await client.post("/auth/forgot", json={"email": email})


async def post_verify(client, code):
    return await client.post("/auth/reset/verify", json={"email": EMAIL, "code": code})


async def post_reset(client, code, email=EMAIL, password=NEW_PASSWORD):
    return await client.post(
        "/auth/reset", json={"email": email, "code": code, "password": password}
    )


@pytest.fixture
async def code(client, user, mail_sink):
    await post_forgot(client)
    return re.search(r"\b\d{6}\b", get_message_text(mail_sink.messages[0])).group()


@pytest.fixture
def wrong_code(code):
    return "111111" if code == "000000" else "000000"


async def test_forgot_mails_only_existing_account(client, user, mail_sink):
    await post_forgot(client, " User@Example.com")
    await post_forgot(client, "unknown@example.com")

    assert [(message["To"], message["Subject"]) for message in mail_sink.messages] == [
        ("user@example.com", "Reset your Going Twice password")
    ]


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
async def test_forgot_allows_five_requests_an_hour_for_any_email(client, user, email):
    statuses = [(await post_forgot(client, email)).status_code for _ in range(6)]

    assert statuses == [204, 204, 204, 204, 204, 429]


async def test_forgot_allows_ten_requests_a_day(client, clock):
    for _ in range(10):
        await post_forgot(client)
        clock.advance_time(timedelta(hours=1))

    response = await post_forgot(client)

    assert response.json()["message"] == "Too many attempts. Try again in 14 hours."


async def test_smtp_failure_does_not_reveal_account(client, user, mail_sink):
    mail_sink.is_available = False

    response = await post_forgot(client)

    assert response.status_code == 204


async def test_code_is_stored_as_digest(code, session_factory):
    [stored_code] = await load_rows(session_factory, PasswordResetCode)

    assert re.fullmatch(r"[0-9a-f]{64}", stored_code.code_hash)


async def test_reset_replaces_password(client, code):
    await post_reset(client, code)

    assert (await post_sign_in(client, EMAIL, PASSWORD)).status_code == 400
    assert (await post_sign_in(client, EMAIL, NEW_PASSWORD)).status_code == 200


async def test_reset_starts_session(client, code):
    response = await post_reset(client, code)

    assert (await get_account(client, response.json()["token"])).json()["email"] == EMAIL


async def test_reset_ends_earlier_sessions_of_that_user_only(client, user, other_user, code):
    await post_reset(client, code)

    assert (await user.client.get("/account")).status_code == 401
    assert (await other_user.client.get("/account")).status_code == 200


async def test_reset_unblocks_sign_in(client, code):
    for _ in range(10):
        await post_sign_in(client, EMAIL, "wrong-password")

    await post_reset(client, code)

    assert (await post_sign_in(client, EMAIL, NEW_PASSWORD)).status_code == 200


async def test_code_works_once_under_concurrent_resets(client, code):
    responses = await asyncio.gather(post_reset(client, code), post_reset(client, code))

    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_verification_does_not_consume_code(client, code):
    for _ in range(5):
        await post_verify(client, code)

    assert (await post_reset(client, code)).status_code == 200


async def test_reset_rejects_short_password(client, code):
    response = await post_reset(client, code, password="short")

    assert response.json()["fieldErrors"] == {"password": "Use at least 8 characters."}


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 204), (900, 400)])
async def test_code_expires_after_15_minutes(client, clock, code, age_seconds, expected_status):
    clock.advance_time(timedelta(seconds=age_seconds))

    assert (await post_verify(client, code)).status_code == expected_status


@pytest.mark.parametrize("post_attempt", [post_verify, post_reset])
@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 400)])
async def test_code_allows_five_attempts(
    client, code, wrong_code, post_attempt, failure_count, expected_status
):
    await asyncio.gather(*(post_attempt(client, wrong_code) for _ in range(failure_count)))

    assert (await post_verify(client, code)).status_code == expected_status


async def test_new_code_replaces_previous_code(client, code, wrong_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: int(wrong_code))

    await post_forgot(client)

    assert (await post_verify(client, code)).status_code == 400
    assert (await post_verify(client, wrong_code)).status_code == 204


@pytest.mark.parametrize("email", ["other@example.com", "unknown@example.com"])
async def test_code_does_not_reset_another_account(client, other_user, code, email):
    response = await post_reset(client, code, email)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_reset_code")


@pytest.mark.parametrize("template", [" {}{}\n", "{} {}", "{}-{}"])
async def test_code_is_accepted_with_separators(client, code, template):
    response = await post_verify(client, template.format(code[:3], code[3:]))

    assert response.status_code == 204


@pytest.mark.parametrize("zero", ["\N{FULLWIDTH DIGIT ZERO}", "\N{ARABIC-INDIC DIGIT ZERO}"])
async def test_code_is_accepted_in_digits_of_another_script(client, code, zero):
    typed_code = "".join(chr(ord(zero) + int(digit)) for digit in code)

    assert (await post_verify(client, typed_code)).status_code == 204


@pytest.mark.parametrize("malformed_code", ["", "12345", "1234567", "12345a"])
async def test_malformed_code_gets_field_error(client, malformed_code):
    response = await post_verify(client, malformed_code)

    assert response.json()["fieldErrors"] == {"code": "Enter the 6-digit code from the email."}
