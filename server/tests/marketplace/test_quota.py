import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from going_twice.marketplace.client import CallLimitError
from going_twice.marketplace.quota import count_call, get_reset_time, pause_calls
from tests.support.clock import START_TIME

RESET_TIME = datetime(2027, 1, 11, 8, tzinfo=UTC)


async def try_call(session_factory, current_time, daily_call_limit=5):
    try:
        async with session_factory.begin() as session:
            await count_call(session, daily_call_limit, current_time)
    except CallLimitError:
        return False
    return True


@pytest.mark.parametrize(
    ("current_time", "expected_time"),
    [
        ("2027-01-11T07:59:59Z", "2027-01-11T08:00:00+00:00"),
        ("2027-01-11T08:00:00Z", "2027-01-12T08:00:00+00:00"),
        ("2027-03-14T08:00:00Z", "2027-03-15T07:00:00+00:00"),
    ],
)
def test_quota_resets_at_midnight_pacific_time(current_time, expected_time):
    assert get_reset_time(datetime.fromisoformat(current_time)).isoformat() == expected_time


async def test_concurrent_connections_cannot_exceed_the_limit(session_factory):
    results = await asyncio.gather(*(try_call(session_factory, START_TIME) for _ in range(8)))

    assert results.count(True) == 5


async def test_count_restarts_at_the_reset(session_factory):
    await try_call(session_factory, START_TIME, daily_call_limit=1)

    assert await try_call(session_factory, RESET_TIME, daily_call_limit=1) is True


@pytest.mark.parametrize(
    ("refused_call_time", "expected_resume_time"),
    [
        (START_TIME, RESET_TIME),
        (RESET_TIME + timedelta(seconds=3), RESET_TIME + timedelta(minutes=5)),
    ],
)
async def test_pause_lasts_until_the_reset_unless_the_reset_has_just_passed(
    session_factory, refused_call_time, expected_resume_time
):
    async with session_factory.begin() as session:
        await pause_calls(session, refused_call_time)

    assert await try_call(session_factory, expected_resume_time - timedelta(seconds=1)) is False
    assert await try_call(session_factory, expected_resume_time) is True
