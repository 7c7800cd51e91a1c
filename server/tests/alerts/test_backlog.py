from datetime import timedelta

import pytest

from going_twice.alerts.backlog import get_oldest_due_alert_age
from tests.support.clock import START_TIME


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(4, None), (19, timedelta(minutes=14))])
async def test_age_is_that_of_oldest_due_alert(driver, session_factory, elapsed_minutes, expected):
    await driver.add_auction(minutes_left=20)
    current_time = START_TIME + timedelta(minutes=elapsed_minutes)

    async with session_factory.begin() as session:
        assert await get_oldest_due_alert_age(session, current_time) == expected
