"""The daily call limit, from the stored rows to the syncs that it permits."""

from datetime import UTC, datetime, timedelta

import pytest

from going_twice.marketplace.models import CallQuota
from going_twice.marketplace.quota import update_quota
from going_twice.workflows.sync.budget import update_call_plan
from tests.support.database import load_rows
from tests.support.ebay import fetch_link, link_account, watch_items

RESET_TIME = datetime(2027, 1, 11, 8, tzinfo=UTC)
LIMIT_MESSAGE = "eBay is limiting updates for now. Your countdown alerts will still arrive."


async def plan_with_remaining_calls(services, remaining_call_count):
    async with services.session_factory.begin() as session:
        current_time = services.clock.get_current_time()
        await update_quota(session, current_time, call_count=5000 - remaining_call_count)
    await update_call_plan(services)


@pytest.fixture
async def paused_calls(fake_ebay, sync_watchlist):
    fake_ebay.set_error_response("call_limit")
    await sync_watchlist()
    fake_ebay.set_error_response(None)
    fake_ebay.call_counts.clear()


async def test_each_page_is_counted(fake_ebay, sync_watchlist, session_factory):
    watch_items(fake_ebay, 201)

    await sync_watchlist()

    assert [quota.call_count for quota in await load_rows(session_factory, CallQuota)] == [2]


async def test_error_518_keeps_the_link_active(paused_calls, user):
    link = await fetch_link(user)

    assert (link["status"], link["lastSyncError"]) == ("active", LIMIT_MESSAGE)


async def test_error_518_pauses_all_users(paused_calls, fake_ebay, other_user, poller, clock):
    await link_account(other_user, fake_ebay, "second_account")
    clock.set_time(RESET_TIME - timedelta(seconds=1))

    await poller.run_due_syncs()
    await other_user.client.post("/sync")

    assert fake_ebay.call_counts["watchlist"] == 0


async def test_syncs_resume_at_the_reset(paused_calls, user, poller, clock):
    clock.set_time(RESET_TIME)

    await poller.run_due_syncs()

    assert (await fetch_link(user))["lastSyncAt"] == "2027-01-11T08:00:00Z"


async def test_requested_sync_cannot_use_reserved_calls(listing, services, user):
    await plan_with_remaining_calls(services, 3)

    response = await user.client.post("/sync")

    assert (response.status_code, response.json()["message"]) == (502, LIMIT_MESSAGE)


async def test_requested_sync_uses_the_last_spare_call(listing, services, user):
    await plan_with_remaining_calls(services, 4)

    assert (await user.client.post("/sync")).status_code == 200


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_call_count"),
    [
        pytest.param(60, 0, id="refresh"),
        pytest.param(290, 1, id="pre-alert"),
        pytest.param(600, 0, id="routine"),
        pytest.param(1210, 1, id="end confirmation"),
    ],
)
async def test_only_urgent_syncs_use_reserved_calls(
    listing, fake_ebay, services, poller, clock, elapsed_seconds, expected_call_count
):
    await plan_with_remaining_calls(services, 3)
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    await poller.run_due_syncs()

    assert fake_ebay.call_counts["watchlist"] == expected_call_count


async def test_start_of_throttling_logs_one_warning(user, services, caplog):
    await plan_with_remaining_calls(services, 42)
    await update_call_plan(services)

    [message] = caplog.messages
    assert "routine_interval=0:20:00" in message


async def test_planning_deletes_the_rows_of_past_days(listing, services, session_factory, clock):
    clock.advance_time(timedelta(days=2))

    await update_call_plan(services)

    [quota] = await load_rows(session_factory, CallQuota)
    assert quota.resets_at == datetime(2027, 1, 13, 8, tzinfo=UTC)
