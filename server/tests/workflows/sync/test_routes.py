import asyncio
from datetime import timedelta

import pytest

from going_twice.workflows.sync import requested
from going_twice.workflows.sync.lease import claim_links
from tests.support.ebay import (
    USERNAME,
    claim_link,
    fetch_item_values,
    link_account,
    suspend_after_fetch,
)


async def test_sync_requires_a_session(client):
    assert (await client.post("/sync")).status_code == 401


async def test_sync_does_not_use_another_users_link(user, other_user):
    response = await other_user.client.post("/sync")

    assert (response.status_code, response.json()["code"]) == (404, "not_linked")


async def test_sync_returns_once_the_items_are_stored(user, fake_ebay):
    fake_ebay.watch_item(USERNAME, title="Rookie Card")

    response = await user.client.post("/sync")

    assert (response.status_code, response.json()["lastSyncAt"]) == (200, "2027-01-10T18:00:00Z")
    assert await fetch_item_values(user, "title") == ["Rookie Card"]


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_status", "expected_retry_after"),
    [(0, 409, "30"), (29.5, 409, "1"), (30, 200, None)],
)
async def test_requests_are_30_seconds_apart(
    user, clock, elapsed_seconds, expected_status, expected_retry_after
):
    await user.client.post("/sync")
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    response = await user.client.post("/sync")

    assert response.status_code == expected_status
    assert response.headers.get("Retry-After") == expected_retry_after


async def test_one_of_two_simultaneous_requests_is_accepted(user):
    responses = await asyncio.gather(user.client.post("/sync"), user.client.post("/sync"))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_background_sync_does_not_start_the_cooldown(user, poller):
    await poller.run_due_syncs()

    assert (await user.client.post("/sync")).status_code == 200


async def test_reconnecting_ends_the_cooldown(user, fake_ebay):
    await user.client.post("/sync")
    await link_account(user, fake_ebay)

    assert (await user.client.post("/sync")).status_code == 200


async def test_marketplace_failure_gives_502(user, fake_ebay):
    fake_ebay.set_error_response("http_503")

    response = await user.client.post("/sync")

    assert (response.status_code, response.json()["code"]) == (502, "marketplace_unavailable")


async def test_revoked_token_gives_200_with_the_status(user, fake_ebay):
    fake_ebay.revoke_token(USERNAME)

    response = await user.client.post("/sync")

    assert (response.status_code, response.json()["status"]) == (200, "revoked")


async def test_request_waits_for_a_running_sync_and_fetches_again(
    user, fake_ebay, marketplace_client, poller, monkeypatch
):
    claim_attempted = asyncio.Event()

    async def claim_and_signal(*arguments):
        leased_links = await claim_links(*arguments)
        claim_attempted.set()
        return leased_links

    monkeypatch.setattr(requested, "claim_links", claim_and_signal)

    async with suspend_after_fetch(marketplace_client, poller.run_due_syncs()):
        fake_ebay.watch_item(USERNAME, title="Watched meanwhile")
        request = asyncio.create_task(user.client.post("/sync"))
        await asyncio.wait_for(claim_attempted.wait(), timeout=30)

    assert (await request).status_code == 200
    assert await fetch_item_values(user, "title") == ["Watched meanwhile"]


async def test_request_fails_when_the_lease_is_not_released(user, services, monkeypatch):
    monkeypatch.setattr(requested, "LEASE_WAIT_TIMEOUT_SECONDS", 0)
    await claim_link(services, user)

    assert (await user.client.post("/sync")).status_code == 502
