"""Formats the values in alert text. Words are English; prices and times follow the locale."""

import re
from datetime import datetime, timedelta
from decimal import Decimal
from functools import lru_cache
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_time
from babel.numbers import format_currency

from going_twice.accounts.locales import resolve_locale
from going_twice.plurals import format_count

CURRENCY_CODE_END_PATTERN = re.compile(r"(?<=[A-Z])(?=[0-9])")


@lru_cache(maxsize=4096)
def format_price(amount: Decimal, currency: str, locale: str) -> str:
    text = format_currency(amount, currency, locale=resolve_locale(locale))
    # Babel omits the space that the phone's own formatter puts in "USD 412.00".
    return CURRENCY_CODE_END_PATTERN.sub("\N{NO-BREAK SPACE}", text)


def format_duration(duration: timedelta) -> str:
    """Return `duration` to the nearest minute ("1 hour 30 minutes"), or in seconds below 30 s."""
    total_minutes = (duration + timedelta(seconds=30)) // timedelta(minutes=1)
    if total_minutes <= 0:
        return format_count(max(1, int(duration.total_seconds())), "second")
    total_hours, minutes = divmod(total_minutes, 60)
    days, hours = divmod(total_hours, 24)
    counts_by_unit = {"day": days, "hour": hours, "minute": minutes}
    return " ".join(format_count(count, unit) for unit, count in counts_by_unit.items() if count)


def format_local_time(instant: datetime, current_time: datetime, timezone: str, locale: str) -> str:
    """Return "9:30 PM", or "9:30 PM Sunday" if `instant` is not on the day of `current_time`."""
    zone = ZoneInfo(timezone)
    local_instant = instant.astimezone(zone)
    time_text = format_time(local_instant.time(), "short", locale=resolve_locale(locale))
    time_text = time_text.replace("\N{NARROW NO-BREAK SPACE}", " ")
    if local_instant.date() == current_time.astimezone(zone).date():
        return time_text
    return f"{time_text} {format_date(local_instant.date(), 'EEEE', locale='en')}"
