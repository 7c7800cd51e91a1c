import asyncio

import pytest

DEFAULT_PREFS = {
    "enabled": True,
    "newItemAlertsEnabled": True,
    "offsetsMinutes": [180, 15, 2],
    "quietStart": None,
    "quietEnd": None,
    "maxLiveActivities": 1,
    "alertGroupingEnabled": True,
    "finalAlertLimitEnabled": False,
}
CUSTOM_PREFS = {
    "enabled": False,
    "newItemAlertsEnabled": False,
    "offsetsMinutes": [2880, 60, 30, 5, 1],
    "quietStart": "22:30",
    "quietEnd": "00:00",
    "maxLiveActivities": 3,
    "alertGroupingEnabled": False,
    "finalAlertLimitEnabled": True,
}


async def get_prefs(user):
    return (await user.client.get("/prefs")).json()


@pytest.mark.parametrize("method", ["GET", "PUT"])
async def test_anonymous_request_is_rejected(client, method):
    response = await client.request(method, "/prefs", json={})

    assert response.status_code == 401


async def test_new_user_has_default_prefs(user):
    assert await get_prefs(user) == DEFAULT_PREFS


async def test_every_field_is_stored(user):
    await user.client.put("/prefs", json=CUSTOM_PREFS)

    assert await get_prefs(user) == CUSTOM_PREFS


async def test_omitted_fields_keep_their_values(user):
    await user.client.put("/prefs", json=CUSTOM_PREFS)

    response = await user.client.put("/prefs", json={"quietEnd": "07:00"})

    assert response.json() == CUSTOM_PREFS | {"quietEnd": "07:00"}


async def test_time_of_day_can_include_zero_seconds(driver):
    prefs = await driver.edit_prefs(quietStart="22:30:00", quietEnd="07:00:00")

    assert (prefs["quietStart"], prefs["quietEnd"]) == ("22:30", "07:00")


async def test_edit_does_not_affect_another_user(user, other_user):
    await user.client.put("/prefs", json=CUSTOM_PREFS)

    assert await get_prefs(other_user) == DEFAULT_PREFS


async def test_concurrent_first_edits_are_both_stored(user):
    await asyncio.gather(
        user.client.put("/prefs", json={"enabled": False}),
        user.client.put("/prefs", json={"maxLiveActivities": 2}),
    )

    assert await get_prefs(user) == DEFAULT_PREFS | {"enabled": False, "maxLiveActivities": 2}


@pytest.mark.parametrize(
    ("body", "expected_errors"),
    [
        (
            {"quietStart": "22:00", "quietEnd": "22:00"},
            {"quietEnd": "Quiet hours can’t start and end at the same time."},
        ),
        ({"quietStart": "22:00"}, {"quietEnd": "Choose when quiet hours end."}),
        ({"quietEnd": "07:00"}, {"quietStart": "Choose when quiet hours start."}),
        ({"quietStart": "24:00"}, {"quietStart": "Use a 24-hour time such as 22:30."}),
        (
            {"maxLiveActivities": 0},
            {"maxLiveActivities": "Choose between 1 and 3 live activities."},
        ),
        (
            {"maxLiveActivities": 4},
            {"maxLiveActivities": "Choose between 1 and 3 live activities."},
        ),
        ({"offsetsMinutes": [1, 2, 3, 4, 5, 6]}, {"offsetsMinutes": "Choose at most 5 reminders."}),
    ],
)
async def test_invalid_edit_names_the_cause_and_saves_nothing(user, body, expected_errors):
    response = await user.client.put("/prefs", json={"enabled": False} | body)

    assert response.json()["fieldErrors"] == expected_errors
    assert await get_prefs(user) == DEFAULT_PREFS


async def test_default_offsets_apply_only_to_items_without_their_own(driver):
    await driver.add_auction(minutes_left=20)
    await driver.add_auction(minutes_left=30, offsets_minutes=[1])

    await driver.edit_prefs(offsetsMinutes=[10])

    assert await driver.list_fire_times() == [(10, "18:10"), (1, "18:29")]


async def test_turning_alerts_off_cancels_pending_alerts(driver):
    await driver.add_auction()

    await driver.edit_prefs(enabled=False)

    assert await driver.list_fire_times() == []


async def test_new_item_default_leaves_existing_alerts(driver):
    await driver.add_auction(minutes_left=10)

    await driver.edit_prefs(newItemAlertsEnabled=False)

    assert await driver.list_fire_times() == [(2, "18:08")]
