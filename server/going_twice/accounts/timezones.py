"""IANA time zone names, as phones report them."""

from functools import cache
from zoneinfo import available_timezones


@cache
def load_timezone_names() -> dict[str, str]:
    """Map each lower-case name to its IANA spelling. Legacy names (Asia/Calcutta) are included."""
    return {name.lower(): name for name in available_timezones()}


def normalize_timezone_name(name: str) -> str:
    iana_name = load_timezone_names().get(name.strip().lower())
    if iana_name is None:
        raise ValueError("Use a time zone name such as America/Chicago.")
    return iana_name
