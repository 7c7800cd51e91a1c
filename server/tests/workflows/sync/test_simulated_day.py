from datetime import timedelta

import pytest

from dev.quota_simulation import ALL_DAY_END_SECONDS, DAY_SECONDS, simulate_day


@pytest.fixture(
    scope="module",
    params=[
        pytest.param(ALL_DAY_END_SECONDS, id="ends all day"),
        pytest.param(range(23 * 3600, DAY_SECONDS - 60), id="ends in the last hour"),
    ],
)
def day(request):
    return simulate_day(request.param, daily_call_limit=5000)


def test_calls_are_used_but_never_exceed_the_limit(day):
    assert 4900 <= day.call_count <= 5000


def test_every_countdown_alert_has_a_price_at_most_30_seconds_old(day):
    assert len(day.price_ages) == 1050
    assert max(day.price_ages) <= timedelta(seconds=30)


def test_every_end_is_confirmed_within_20_seconds(day):
    assert len(day.confirmation_delays) == 350
    assert max(day.confirmation_delays) <= timedelta(seconds=20)


def test_every_user_is_synced_at_least_every_40_minutes(day):
    assert max(day.sync_gaps) <= timedelta(minutes=40)
