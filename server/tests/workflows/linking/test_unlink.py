from datetime import timedelta
from functools import partial

import pytest

from going_twice.marketplace.models import TokenRevocation
from going_twice.marketplace.revocations import revoke_due_tokens
from going_twice.watchlist.models import WatchItem
from tests.support.database import load_rows
from tests.support.ebay import fetch_items, fetch_link, link_account, load_alerts


@pytest.fixture
def revoke_tokens(services, session_factory, marketplace_client, clock):
    return partial(
        revoke_due_tokens, session_factory, marketplace_client, services.token_cipher, clock
    )


@pytest.fixture
async def failed_revocation(linked_user, fake_ebay, revoke_tokens):
    fake_ebay.set_error_response("http_503", endpoint="revoke")
    await linked_user.client.delete("/marketplace/link")
    await revoke_tokens()


async def test_unlink_requires_a_session(client):
    assert (await client.delete("/marketplace/link")).status_code == 401


async def test_unlink_without_a_link_succeeds(user):
    assert (await user.client.delete("/marketplace/link")).status_code == 204


async def test_unlink_deletes_the_link_its_items_and_their_alerts(linked_user, session_factory):
    await linked_user.client.delete("/marketplace/link")

    assert await fetch_link(linked_user) is None
    assert await load_rows(session_factory, WatchItem) == []
    assert await load_alerts(session_factory) == []


async def test_unlink_invalidates_the_etag(linked_user):
    etag = (await linked_user.client.get("/watchlist")).headers["ETag"]

    await linked_user.client.delete("/marketplace/link")

    assert (await linked_user.client.get("/watchlist")).headers["ETag"] != etag


async def test_unlink_leaves_another_users_items(linked_user, other_user, fake_ebay):
    await link_account(other_user, fake_ebay)

    await other_user.client.delete("/marketplace/link")

    assert len(await fetch_items(linked_user)) == 1


async def test_worker_revokes_the_token(linked_user, fake_ebay, revoke_tokens, session_factory):
    await linked_user.client.delete("/marketplace/link")

    await revoke_tokens()

    assert fake_ebay.revoked_usernames == ["test_collector"]
    assert await load_rows(session_factory, TokenRevocation) == []


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_usernames"), [(59, []), (60, ["test_collector"])]
)
async def test_failed_revocation_is_retried_after_a_minute(
    failed_revocation, fake_ebay, revoke_tokens, clock, elapsed_seconds, expected_usernames
):
    fake_ebay.set_error_response(None, endpoint="revoke")
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    await revoke_tokens()

    assert fake_ebay.revoked_usernames == expected_usernames


async def test_failed_revocation_is_deleted_after_24_hours(
    failed_revocation, revoke_tokens, session_factory, clock
):
    clock.advance_time(timedelta(hours=24))

    await revoke_tokens()

    assert await load_rows(session_factory, TokenRevocation) == []
