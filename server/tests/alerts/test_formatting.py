from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from going_twice.alerts.formatting import format_duration, format_local_time, format_price

SUNDAY_EVENING_IN_CHICAGO = datetime(2027, 1, 11, 3, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    ("duration", "expected"),
    [
        (timedelta(milliseconds=200), "1 second"),
        (timedelta(seconds=29), "29 seconds"),
        (timedelta(seconds=30), "1 minute"),
        (timedelta(seconds=89), "1 minute"),
        (timedelta(seconds=119), "2 minutes"),
        (timedelta(minutes=52), "52 minutes"),
        (timedelta(minutes=90), "1 hour 30 minutes"),
        (timedelta(hours=3, seconds=-1), "3 hours"),
        (timedelta(hours=25), "1 day 1 hour"),
        (timedelta(hours=48), "2 days"),
    ],
)
def test_duration_rounds_to_nearest_minute(duration, expected):
    assert format_duration(duration) == expected


@pytest.mark.parametrize(
    ("currency", "locale", "expected"),
    [
        ("USD", "en-US", "$1,226.00"),
        ("CAD", "en-US", "CA$1,226.00"),
        ("AUD", "en-US", "A$1,226.00"),
        ("GBP", "en-US", "£1,226.00"),
        ("EUR", "en-US", "€1,226.00"),
        ("JPY", "en-US", "¥1,226"),
        ("CAD", "en-CA", "$1,226.00"),
        ("USD", "en-CA", "US$1,226.00"),
        ("USD", "en-AU", "USD\N{NO-BREAK SPACE}1,226.00"),
        ("EUR", "de-DE", "1.226,00\N{NO-BREAK SPACE}€"),
    ],
)
def test_price_shows_its_own_currency_in_users_locale(currency, locale, expected):
    assert format_price(Decimal("1226.00"), currency, locale) == expected


@pytest.mark.parametrize(("locale", "expected"), [("en-US", "9:30 PM"), ("de-DE", "21:30")])
def test_local_time_follows_users_zone_and_locale(locale, expected):
    current_time = SUNDAY_EVENING_IN_CHICAGO - timedelta(hours=4)

    text = format_local_time(SUNDAY_EVENING_IN_CHICAGO, current_time, "America/Chicago", locale)

    assert text == expected


def test_local_time_on_another_day_names_the_day():
    current_time = SUNDAY_EVENING_IN_CHICAGO - timedelta(hours=24)

    text = format_local_time(SUNDAY_EVENING_IN_CHICAGO, current_time, "America/Chicago", "en-US")

    assert text == "9:30 PM Sunday"
