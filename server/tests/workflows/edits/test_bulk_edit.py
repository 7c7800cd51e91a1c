from uuid import UUID, uuid4

import pytest


async def edit_items(client, item_ids, **body):
    return await client.patch("/items", json={"itemIds": list(map(str, item_ids)), **body})


async def list_alerting_item_ids(driver):
    return {UUID(alert["watchItemId"]) for alert in await driver.list_alerts("pending")}


async def test_anonymous_edit_is_rejected(client):
    response = await edit_items(client, [], alertsEnabled=False)

    assert response.status_code == 401


async def test_turning_off_cancels_alerts_of_listed_items_only(driver, user):
    first, second, third = [await driver.add_auction() for _ in range(3)]

    await edit_items(user.client, [first.id, second.id], alertsEnabled=False)

    assert await list_alerting_item_ids(driver) == {third.id}


async def test_missing_and_repeated_ids_are_skipped(driver, user):
    item = await driver.add_auction(alerts_enabled=False)

    await edit_items(user.client, [uuid4(), item.id, item.id], alertsEnabled=True)

    assert await list_alerting_item_ids(driver) == {item.id}


async def test_item_of_another_user_is_unchanged(driver, user, other_user):
    item = await driver.add_auction()

    await edit_items(other_user.client, [item.id], alertsEnabled=False)

    assert (await user.client.get("/watchlist")).json()["items"][0]["alertsEnabled"] is True


async def test_item_with_later_edit_keeps_its_value(driver, user):
    edited_item, other_item = [await driver.add_auction() for _ in range(2)]
    await driver.edit_item(edited_item, alertsEnabled=True)
    item_ids = [edited_item.id, other_item.id]

    await edit_items(user.client, item_ids, alertsEnabled=False, editedAt="2027-01-10T17:00:00Z")

    assert await list_alerting_item_ids(driver) == {edited_item.id}


@pytest.mark.parametrize(
    ("item_count", "expected_status"), [(0, 204), (20_000, 204), (20_001, 422)]
)
async def test_at_most_20000_items_are_accepted(user, item_count, expected_status):
    item_ids = [UUID(int=index) for index in range(item_count)]

    response = await edit_items(user.client, item_ids, alertsEnabled=False)

    assert response.status_code == expected_status
