"""The field types of edit requests. Each error message is shown to the user."""

import re
from datetime import time
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, StrictInt, WithJsonSchema

MAX_OFFSET_COUNT = 5
MAX_OFFSET_MINUTES = 48 * 60
MAX_LIVE_ACTIVITY_COUNT = 3
TARGET_PRICE_LIMIT = 1_000_000
DECIMAL_PATTERN = re.compile(r"-?[0-9]+(?:\.(?P<fraction>[0-9]+))?")
TIME_OF_DAY_PATTERN = re.compile(r"^([01][0-9]|2[0-3]):[0-5][0-9](:00)?$")


def parse_target_price(value: object) -> Decimal:
    """Parse a decimal string or a number. The app converts the formats of the user's locale."""
    match = DECIMAL_PATTERN.fullmatch(str(value).strip())
    if match is None:
        raise ValueError("Enter the target as a number, such as 12.50.")
    amount = Decimal(match[0])
    if amount <= 0:
        raise ValueError("The target must be greater than 0.")
    if amount >= TARGET_PRICE_LIMIT:
        raise ValueError(f"The target must be below {TARGET_PRICE_LIMIT:,}.")
    if len(match["fraction"] or "") > 2:
        raise ValueError("The target can have at most 2 decimals.")
    return amount.quantize(Decimal("0.01"))


def normalize_offsets(offsets_minutes: list[int]) -> list[int]:
    distinct_offsets = sorted(set(offsets_minutes), reverse=True)
    if len(distinct_offsets) > MAX_OFFSET_COUNT:
        raise ValueError(f"Choose at most {MAX_OFFSET_COUNT} reminders.")
    if not all(1 <= offset <= MAX_OFFSET_MINUTES for offset in distinct_offsets):
        raise ValueError("A reminder must be between 1 minute and 48 hours before the end.")
    return distinct_offsets


def parse_time_of_day(value: object) -> time:
    if not isinstance(value, str) or not TIME_OF_DAY_PATTERN.fullmatch(value):
        raise ValueError("Use a 24-hour time such as 22:30.")
    return time.fromisoformat(value)


def validate_live_activity_count(count: int) -> int:
    if not 1 <= count <= MAX_LIVE_ACTIVITY_COUNT:
        raise ValueError(f"Choose between 1 and {MAX_LIVE_ACTIVITY_COUNT} live activities.")
    return count


TargetPrice = Annotated[
    Decimal,
    BeforeValidator(parse_target_price),
    WithJsonSchema({"type": "string", "pattern": r"^\s*[0-9]+(\.[0-9]{1,2})?\s*$"}),
]
OffsetMinutes = Annotated[
    StrictInt, Field(json_schema_extra={"minimum": 1, "maximum": MAX_OFFSET_MINUTES})
]
Offsets = Annotated[list[OffsetMinutes], AfterValidator(normalize_offsets)]
TimeOfDay = Annotated[
    time,
    BeforeValidator(parse_time_of_day),
    WithJsonSchema({"type": "string", "pattern": TIME_OF_DAY_PATTERN.pattern}),
]
LiveActivityCount = Annotated[
    StrictInt,
    AfterValidator(validate_live_activity_count),
    WithJsonSchema({"type": "integer", "minimum": 1, "maximum": MAX_LIVE_ACTIVITY_COUNT}),
]
