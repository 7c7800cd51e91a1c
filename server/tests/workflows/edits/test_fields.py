from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from going_twice.workflows.edits.fields import parse_target_price

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=200)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("12.5", "12.50"), (" 1226 ", "1226.00"), ("0.01", "0.01"), ("999999.99", "999999.99")],
)
def test_target_price_is_normalized_to_two_decimals(text, expected):
    assert str(parse_target_price(text)) == expected


@seeded
@given(st.integers(min_value=1, max_value=99_999_999))
def test_every_amount_in_range_is_parsed_exactly(cents):
    assert parse_target_price(f"{cents // 100}.{cents % 100:02}") * 100 == cents


@seeded
@given(st.text() | st.text("0123456789.,-e_ ") | st.decimals().map(str))
def test_any_text_is_rejected_or_parsed_to_its_own_valid_amount(text):
    try:
        amount = parse_target_price(text)
    except ValueError:
        return

    assert amount == Decimal(text)
    assert Decimal("0.01") <= amount <= Decimal("999999.99")


@pytest.mark.parametrize(("number", "expected"), [(50, "50.00"), (19.99, "19.99")])
def test_target_price_can_be_a_json_number(number, expected):
    assert str(parse_target_price(number)) == expected
