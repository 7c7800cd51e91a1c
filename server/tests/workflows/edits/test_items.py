from datetime import timedelta
from uuid import uuid4

import pytest

from going_twice.watchlist.models import WatchItem
from tests.support.database import load_rows

FORMAT_MESSAGE = "Enter the target as a number, such as 12.50."
OFFSET_RANGE_MESSAGE = "A reminder must be between 1 minute and 48 hours before the end."


@pytest.fixture
async def item(driver):
    return await driver.add_auction(minutes_left=20)


async def test_anonymous_edit_is_rejected(client, item):
    response = await client.patch(f"/items/{item.id}", json={"pinned": True})

    assert response.status_code == 401


async def test_item_of_another_user_is_not_found(other_user, item):
    response = await other_user.client.patch(f"/items/{item.id}", json={"pinned": True})

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_unknown_item_is_not_found(user):
    response = await user.client.patch(f"/items/{uuid4()}", json={"pinned": True})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("targetPrice", "-5", "The target must be greater than 0."),
        ("targetPrice", "0", "The target must be greater than 0."),
        ("targetPrice", "1000000", "The target must be below 1,000,000."),
        ("targetPrice", "1.226", "The target can have at most 2 decimals."),
        ("targetPrice", "1.000", "The target can have at most 2 decimals."),
        ("targetPrice", "1e3", FORMAT_MESSAGE),
        ("targetPrice", "abc", FORMAT_MESSAGE),
        ("targetPrice", "NaN", FORMAT_MESSAGE),
        ("targetPrice", True, FORMAT_MESSAGE),
        ("targetPrice", -5, "The target must be greater than 0."),
        ("offsetsMinutes", [0], OFFSET_RANGE_MESSAGE),
        ("offsetsMinutes", [2881], OFFSET_RANGE_MESSAGE),
        ("offsetsMinutes", [1, 2, 3, 4, 5, 6], "Choose at most 5 reminders."),
        ("alertsEnabled", None, "Input should be a valid boolean."),
        ("editedAt", "2027-01-10T18:00:00", "Input should have timezone info."),
    ],
)
async def test_invalid_field_names_the_cause(user, item, field_name, value, expected_message):
    response = await user.client.patch(f"/items/{item.id}", json={field_name: value})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {field_name: expected_message}


async def test_invalid_edit_saves_no_field(user, item, session_factory):
    await user.client.patch(f"/items/{item.id}", json={"pinned": True, "targetPrice": "-5"})

    [stored_item] = await load_rows(session_factory, WatchItem)
    assert (stored_item.pinned, stored_item.target_price) == (False, None)


async def test_edit_invalidates_cached_watchlist(driver, user, item):
    etag = (await user.client.get("/watchlist")).headers["ETag"]

    edited_item = await driver.edit_item(item, targetPrice="50")

    response = await user.client.get("/watchlist", headers={"If-None-Match": etag})
    assert response.json() == {"items": [edited_item]}


@pytest.mark.parametrize(
    ("offsets_minutes", "expected"),
    [([1, 10, 10], [(10, "18:10"), (1, "18:19")]), ([], []), (None, [(15, "18:05"), (2, "18:18")])],
)
async def test_offsets_replace_pending_alerts(driver, item, offsets_minutes, expected):
    await driver.edit_item(item, offsetsMinutes=[5])

    await driver.edit_item(item, offsetsMinutes=offsets_minutes)

    assert await driver.list_fire_times() == expected


async def test_target_is_stored_with_items_currency(driver):
    item = await driver.add_auction(currency="GBP")

    edited_item = await driver.edit_item(item, targetPrice="12.5")

    assert (edited_item["targetPrice"], edited_item["targetCurrency"]) == ("12.50", "GBP")


async def test_edit_sets_update_time(driver, item, clock):
    clock.advance_time(timedelta(minutes=1))

    assert (await driver.edit_item(item, pinned=True))["updatedAt"] == "2027-01-10T18:01:00Z"


async def test_null_clears_target(driver, item):
    await driver.edit_item(item, targetPrice="50")

    edited_item = await driver.edit_item(item, targetPrice=None)

    field_names = ["targetPrice", "targetCurrency", "targetNotifiedAt"]
    assert [edited_item[name] for name in field_names] == [None, None, None]


@pytest.mark.parametrize(("target", "expected"), [("25", True), ("30.00", False), (None, False)])
async def test_only_new_target_turns_alerts_on(driver, item, target, expected):
    await driver.edit_item(item, targetPrice="30", alertsEnabled=False)

    edited_item = await driver.edit_item(item, targetPrice=target)

    assert edited_item["alertsEnabled"] is expected


async def test_pin_beyond_maximum_is_rejected(driver, user, item):
    await driver.add_auction(pinned=True)

    response = await user.client.patch(f"/items/{item.id}", json={"pinned": True})

    assert response.status_code == 409
    assert response.json() == {"code": "pin_limit_reached", "message": "Limit reached"}


async def test_higher_maximum_allows_another_pin(driver, item):
    await driver.add_auction(pinned=True)
    await driver.edit_prefs(maxLiveActivities=2)

    assert (await driver.edit_item(item, pinned=True))["pinned"] is True


async def test_pin_of_finished_auction_does_not_count(driver, item, clock):
    await driver.add_auction(minutes_left=1, pinned=True)
    clock.advance_time(timedelta(minutes=1))

    assert (await driver.edit_item(item, pinned=True))["pinned"] is True


async def test_replayed_pin_is_accepted_at_maximum(driver, item):
    await driver.edit_item(item, pinned=True)

    assert (await driver.edit_item(item, pinned=True))["pinned"] is True


async def test_fixed_price_item_cannot_be_pinned(driver, user):
    item = await driver.add_fixed_price_item()

    response = await user.client.patch(f"/items/{item.id}", json={"pinned": True})

    assert response.json()["fieldErrors"] == {
        "pinned": "Only auctions can be pinned to the lock screen."
    }
