import logging

import pytest
from sqlalchemy.exc import IntegrityError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from going_twice.logs import RedactingFormatter, omit_database_outage_traceback


def format_record(**attributes):
    return RedactingFormatter().format(logging.makeLogRecord(attributes))


@pytest.mark.parametrize(
    ("message", "expected_text"),
    [
        (
            '"GET /marketplace/callback?code=v%5E1&state=abc HTTP/1.1" 302',
            '"GET /marketplace/callback?[redacted] HTTP/1.1" 302',
        ),
        (
            "Error for url 'https://apns.example.com/3/device/0a1b2c'",
            "Error for url 'https://apns.example.com/3/device/[redacted]'",
        ),
        ("Illegal header value b'Bearer v^1.1#i'", "Illegal header value b'Bearer [redacted]'"),
        ("550 <first.last@example.com> unknown", "550 <[redacted]@example.com> unknown"),
        ('"GET /watchlist HTTP/1.1" 200', '"GET /watchlist HTTP/1.1" 200'),
    ],
)
def test_formatter_redacts_only_secrets(message, expected_text):
    assert format_record(msg=message) == expected_text


async def test_database_error_is_logged_without_column_values(user, sign_up_user):
    with pytest.raises(IntegrityError) as failure:
        await sign_up_user(user.email)

    text = format_record(exc_info=(failure.type, failure.value, failure.tb))

    assert "uq_users_email" in text
    assert "example.com" not in text
    assert "$argon2" not in text


@pytest.mark.parametrize(
    ("error_class", "expected_second_line"),
    [(PoolTimeoutError, "reason"), (RuntimeError, "Traceback")],
)
def test_only_database_outage_is_logged_without_traceback(error_class, expected_second_line):
    with pytest.raises(error_class) as failure:
        raise error_class("reason")
    exc_info = (failure.type, failure.value, failure.tb)
    record = logging.makeLogRecord({"msg": "Job failed", "exc_info": exc_info})

    omit_database_outage_traceback(record)

    assert RedactingFormatter().format(record).splitlines()[1].startswith(expected_second_line)
