from datetime import timedelta
from decimal import Decimal
from functools import partial

import pytest

from going_twice.database import open_autocommit_connection, open_session_factory
from going_twice.watchlist.schemas import WatchItemResponse
from going_twice.watchlist.serialization import load_watchlist_json
from tests.support.clock import START_TIME
from tests.support.ebay import edit_first_item, fetch_item_values, fetch_items
from tests.support.watchlist import create_item

HOUR = timedelta(hours=1)


@pytest.fixture
def add_item(session_factory, user):
    return partial(create_item, session_factory, user.id, START_TIME)


async def fetch_conditional_headers(user):
    return {"If-None-Match": (await user.client.get("/watchlist")).headers["ETag"]}


async def test_watchlist_requires_a_session(client):
    assert (await client.get("/watchlist")).status_code == 401


async def test_removed_state_cannot_be_listed(user):
    assert (await user.client.get("/watchlist?state=removed")).status_code == 422


async def test_items_of_another_user_are_not_listed(add_item, other_user):
    await add_item()

    assert await fetch_items(other_user) == []


async def test_active_items_are_sorted_by_end_time_with_fixed_price_last(add_item, user):
    await add_item(title="Fixed", listing_type="fixed", end_time=None)
    await add_item(title="Later", end_time=START_TIME + 2 * HOUR)
    await add_item(title="Sooner", end_time=START_TIME + HOUR)
    await add_item(title="Ended", state="ended")
    await add_item(title="Removed", state="removed")

    assert await fetch_item_values(user, "title") == ["Sooner", "Later", "Fixed"]


async def test_ended_items_are_sorted_most_recent_first(add_item, user):
    await add_item(title="Older", state="ended", deactivated_at=START_TIME - 2 * HOUR)
    await add_item(title="Newer", state="ended", deactivated_at=START_TIME - HOUR)
    await add_item(title="Active")

    assert await fetch_item_values(user, "title", "ended") == ["Newer", "Older"]


async def test_item_json_equals_that_of_the_response_model(add_item, user):
    item = await add_item(
        title='"Rookie" \\ 🏀',
        shipping_cost=Decimal("0.00"),
        bid_status="outbid",
        offsets_minutes=[15],
        end_time=START_TIME + timedelta(milliseconds=250),
    )

    expected_item = WatchItemResponse.model_validate(item).model_dump(mode="json", by_alias=True)
    assert await fetch_items(user) == [expected_item]


async def test_matching_etag_gives_304_without_a_body(add_item, user):
    await add_item()

    response = await user.client.get("/watchlist", headers=await fetch_conditional_headers(user))

    assert (response.status_code, response.content) == (304, b"")


async def test_edit_invalidates_the_etag(add_item, user):
    await add_item()
    headers = await fetch_conditional_headers(user)

    await edit_first_item(user, alertsEnabled=False)

    assert (await user.client.get("/watchlist", headers=headers)).status_code == 200


async def test_etag_does_not_match_for_another_user(user, other_user):
    headers = await fetch_conditional_headers(user)

    assert (await other_user.client.get("/watchlist", headers=headers)).status_code == 200


async def test_etag_does_not_match_for_another_state(user):
    headers = await fetch_conditional_headers(user)

    assert (await user.client.get("/watchlist?state=ended", headers=headers)).status_code == 200


async def test_times_are_utc_in_any_connection_time_zone(add_item, user, database_url, monkeypatch):
    await add_item(end_time=START_TIME + HOUR)
    monkeypatch.setenv("PGTZ", "America/Chicago")

    async with (
        open_session_factory(database_url) as session_factory,
        open_autocommit_connection(session_factory) as connection,
    ):
        watchlist_json = await load_watchlist_json(connection, user.id, "active")

    assert '"endTime":"2027-01-10T19:00:00Z"' in watchlist_json
