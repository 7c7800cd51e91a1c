from datetime import timedelta

import pytest

from going_twice.marketplace.models import MarketplaceLink, TokenRevocation
from tests.support.database import load_rows
from tests.support.ebay import (
    USERNAME,
    create_link_request,
    fetch_item_values,
    fetch_items,
    fetch_link,
    link_account,
    load_alerts,
    run_sync,
)


@pytest.fixture
async def link_request(user, fake_ebay):
    return await create_link_request(user, fake_ebay)


@pytest.fixture
async def revoked_user(linked_user, fake_ebay, services):
    fake_ebay.revoke_token(USERNAME)
    await run_sync(services, linked_user)
    return linked_user


async def post_link(client, body):
    """Return the status and the error code."""
    response = await client.post("/marketplace/link", json=body)
    return response.status_code, response.json().get("code")


async def test_link_requires_a_session(client, link_request):
    assert await post_link(client, link_request) == (401, "invalid_session")


@pytest.mark.parametrize("fields", [{"code": ""}, {"code": "x" * 1025}, {"state": "a\x00"}])
async def test_malformed_request_is_rejected(user, link_request, fields):
    assert await post_link(user.client, link_request | fields) == (422, "validation_error")


async def test_link_returns_the_account(user, link_request):
    response = await user.client.post("/marketplace/link", json=link_request)

    assert response.json() == {
        "status": "active",
        "username": "test_collector",
        "lastSyncAt": None,
        "lastSyncError": None,
    }


async def test_tokens_are_stored_encrypted(linked_user, services, session_factory):
    [link] = await load_rows(session_factory, MarketplaceLink)

    refresh_token = services.token_cipher.decrypt_token(link.refresh_token_encrypted)
    assert refresh_token.startswith("v^1.1#")
    assert "v^1.1#" not in link.model_dump_json()


async def test_state_of_another_user_is_rejected(other_user, link_request):
    assert await post_link(other_user.client, link_request) == (400, "invalid_state")


async def test_state_is_single_use(user, link_request):
    await post_link(user.client, link_request)

    assert await post_link(user.client, link_request) == (400, "invalid_state")


async def test_expired_state_is_rejected(user, link_request, clock):
    clock.advance_time(timedelta(minutes=30))

    assert await post_link(user.client, link_request) == (400, "invalid_state")


async def test_code_that_ebay_refuses_is_reported(user, link_request):
    body = link_request | {"code": "unknown"}

    assert await post_link(user.client, body) == (400, "authorization_refused")


@pytest.mark.parametrize("endpoint", ["token", "identity"])
async def test_outage_leaves_the_previous_link(linked_user, fake_ebay, endpoint):
    body = await create_link_request(linked_user, fake_ebay, "second_account")
    fake_ebay.set_error_response("http_503", endpoint)

    assert await post_link(linked_user.client, body) == (502, "marketplace_unavailable")
    assert (await fetch_link(linked_user))["username"] == "test_collector"


async def test_reconnecting_restores_the_link(revoked_user, fake_ebay):
    await link_account(revoked_user, fake_ebay)

    link = await fetch_link(revoked_user)
    assert (link["status"], link["lastSyncError"]) == ("active", None)
    assert link["lastSyncAt"] == "2027-01-10T18:00:00Z"


async def test_reconnecting_withdraws_the_notice(revoked_user, fake_ebay, session_factory):
    await link_account(revoked_user, fake_ebay)

    assert await load_alerts(session_factory, kind="reconnect") == []


async def test_reconnecting_a_renamed_account_keeps_item_settings(revoked_user, fake_ebay):
    fake_ebay.create_account("new_name").user_id = fake_ebay.accounts[USERNAME].user_id

    await link_account(revoked_user, fake_ebay, "new_name")

    assert await fetch_item_values(revoked_user, "targetPrice") == ["35.00"]


async def test_linking_another_account_deletes_the_items(revoked_user, fake_ebay):
    await link_account(revoked_user, fake_ebay, "second_account")

    assert await fetch_items(revoked_user) == []


@pytest.mark.parametrize(("username", "expected_count"), [(USERNAME, 0), ("second_account", 1)])
async def test_previous_token_is_revoked_only_for_another_account(
    linked_user, fake_ebay, session_factory, username, expected_count
):
    await link_account(linked_user, fake_ebay, username)

    assert len(await load_rows(session_factory, TokenRevocation)) == expected_count
