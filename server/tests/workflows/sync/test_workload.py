from datetime import timedelta

import pytest

from going_twice.workflows.sync.call_plan import Workload
from going_twice.workflows.sync.workload import load_workload
from tests.support.clock import START_TIME
from tests.support.ebay import USERNAME, watch_items

RESET_TIME = START_TIME + timedelta(hours=14)


async def measure_workload(session_factory):
    async with session_factory.begin() as session:
        return await load_workload(session, RESET_TIME, START_TIME)


@pytest.mark.parametrize(
    ("end_minutes", "expected_urgent_call_count", "expected_refresh_minutes"),
    [
        pytest.param([], 0, 0, id="no auction"),
        pytest.param([300], 4, 60, id="three alerts and an end"),
        pytest.param([20], 3, 20, id="inside the last hour"),
        pytest.param([300, 300], 4, 60, id="simultaneous"),
        pytest.param([300, 330], 8, 90, id="overlapping last hours"),
        pytest.param([870], 1, 30, id="ends after the reset"),
    ],
)
async def test_workload_counts_the_syncs_before_the_reset(
    fake_ebay,
    sync_watchlist,
    session_factory,
    end_minutes,
    expected_urgent_call_count,
    expected_refresh_minutes,
):
    for minutes in end_minutes:
        fake_ebay.watch_item(USERNAME, ends_in_seconds=minutes * 60)
    await sync_watchlist()

    assert await measure_workload(session_factory) == Workload(
        1, expected_urgent_call_count, timedelta(minutes=expected_refresh_minutes)
    )


async def test_workload_grows_with_the_page_count(
    listing, fake_ebay, sync_watchlist, session_factory
):
    watch_items(fake_ebay, 200)
    await sync_watchlist()

    assert await measure_workload(session_factory) == Workload(2, 6, timedelta(minutes=40))


async def test_revoked_link_has_no_workload(listing, fake_ebay, sync_watchlist, session_factory):
    fake_ebay.revoke_token(USERNAME)
    await sync_watchlist()

    assert await measure_workload(session_factory) == Workload(0, 0, timedelta())
