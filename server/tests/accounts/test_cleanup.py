from datetime import timedelta

import pytest

from going_twice.accounts.cleanup import delete_expired_account_rows
from going_twice.accounts.models import PasswordResetCode, RateLimitCounter, UserSession
from tests.support.database import load_rows


@pytest.mark.parametrize(
    ("model", "age", "expected_row_count"),
    [
        (PasswordResetCode, timedelta(minutes=14), 1),
        (PasswordResetCode, timedelta(minutes=15), 0),
        (RateLimitCounter, timedelta(hours=23), 1),
        (RateLimitCounter, timedelta(hours=24), 0),
        (UserSession, timedelta(days=89), 1),
        (UserSession, timedelta(days=90), 0),
    ],
)
async def test_cleanup_deletes_row_once_expired(
    client, user, session_factory, clock, model, age, expected_row_count
):
    await client.post("/auth/forgot", json={"email": user.email})
    clock.advance_time(age)

    await delete_expired_account_rows(session_factory, clock)

    assert len(await load_rows(session_factory, model)) == expected_row_count
