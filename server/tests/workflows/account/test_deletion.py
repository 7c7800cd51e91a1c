import asyncio

import pytest

from going_twice.marketplace.models import TokenRevocation
from tests.support.clock import START_TIME
from tests.support.database import count_rows_by_table, load_rows
from tests.support.feedback import create_image, list_uploads, post_feedback
from tests.support.users import PASSWORD, post_sign_in
from tests.support.watchlist import create_item, create_link

# Their rows name no user: digests and encrypted tokens that expire within a day, and a total.
ANONYMOUS_TABLE_NAMES = {"rate_limit_counters", "token_revocations", "call_quotas"}


@pytest.fixture
def user_tables(tables):
    return [table for table in tables if table.name not in ANONYMOUS_TABLE_NAMES]


async def populate_account(session_factory, user):
    await create_link(session_factory, user.id, START_TIME)
    item = await create_item(session_factory, user.id, START_TIME)
    await user.client.post("/marketplace/authorization")
    await user.client.put("/prefs", json={"offsetsMinutes": [15]})
    await user.client.put(
        "/device",
        json={"platform": "ios", "pushToken": user.id.hex, "dismissedItemIds": [str(item.id)]},
    )
    await user.client.post("/auth/forgot", json={"email": user.email})
    await post_feedback(user.client, create_image("PNG"))


async def test_deletion_leaves_no_row_in_any_table(user, session_factory, user_tables):
    await populate_account(session_factory, user)
    populated_table_names = set(await count_rows_by_table(session_factory, user_tables))
    assert populated_table_names == {table.name for table in user_tables}

    await user.client.delete("/account")

    assert await count_rows_by_table(session_factory, user_tables) == {}


async def test_deletion_keeps_rows_of_another_user(user, other_user, session_factory, user_tables):
    await populate_account(session_factory, other_user)
    expected_row_counts = await count_rows_by_table(session_factory, user_tables)
    expected_row_counts |= {"users": 1, "user_sessions": 1}
    await populate_account(session_factory, user)

    await user.client.delete("/account")

    assert await count_rows_by_table(session_factory, user_tables) == expected_row_counts


async def test_deletion_removes_only_own_uploads(user, other_user, settings):
    await post_feedback(user.client, create_image("PNG"))
    await post_feedback(other_user.client, create_image("PNG"))

    await user.client.delete("/account")

    assert [path.parent.name for path in list_uploads(settings)] == [str(other_user.id)]


async def test_deletion_during_uploads_leaves_no_file(user, settings):
    uploads = [post_feedback(user.client, create_image("PNG")) for _ in range(5)]

    await asyncio.gather(*uploads, user.client.delete("/account"))

    assert list_uploads(settings) == []


async def test_deletion_queues_marketplace_token_for_revocation(user, session_factory):
    await create_link(session_factory, user.id, START_TIME, refresh_token_encrypted="ciphertext")

    await user.client.delete("/account")

    [revocation] = await load_rows(session_factory, TokenRevocation)
    assert revocation.refresh_token_encrypted == "ciphertext"


async def test_deletion_signs_user_out(user):
    response = await user.client.delete("/account")

    assert response.status_code == 204
    assert (await user.client.get("/account")).status_code == 401


async def test_deleted_user_cannot_sign_in(client, user):
    await user.client.delete("/account")

    response = await post_sign_in(client, user.email)

    assert response.json()["code"] == "invalid_credentials"


async def test_deleted_users_email_can_sign_up_again(client, user):
    await user.client.delete("/account")

    response = await client.post("/auth/signup", json={"email": user.email, "password": PASSWORD})

    assert response.status_code == 201
