from datetime import timedelta

import pytest

EARLIER = "2027-01-10T17:00:00Z"
LATER = "2027-01-10T17:30:00Z"


@pytest.fixture
async def item(driver):
    return await driver.add_auction()


@pytest.mark.parametrize(
    ("edited_at", "expected_target"),
    [
        pytest.param(EARLIER, "10.00", id="earlier"),
        pytest.param("2027-01-11T02:00:00+09:00", "10.00", id="earlier in another zone"),
        pytest.param("0001-01-01T00:00:00+23:00", "10.00", id="earliest possible"),
        pytest.param(LATER, "20.00", id="simultaneous"),
        pytest.param("2027-01-10T17:30:00.001Z", "20.00", id="later"),
    ],
)
async def test_second_request_wins_unless_edited_earlier(driver, item, edited_at, expected_target):
    await driver.edit_item(item, targetPrice="10", editedAt=LATER)

    edited_item = await driver.edit_item(item, targetPrice="20", editedAt=edited_at)

    assert edited_item["targetPrice"] == expected_target


async def test_earlier_item_edit_still_sets_other_fields(driver, item):
    await driver.edit_item(item, alertsEnabled=False, editedAt=LATER)

    edited_item = await driver.edit_item(item, alertsEnabled=True, pinned=True, editedAt=EARLIER)

    assert (edited_item["alertsEnabled"], edited_item["pinned"]) == (False, True)


async def test_earlier_prefs_edit_still_sets_other_fields(driver):
    await driver.edit_prefs(enabled=False, editedAt=LATER)

    prefs = await driver.edit_prefs(enabled=True, maxLiveActivities=3, editedAt=EARLIER)

    assert (prefs["enabled"], prefs["maxLiveActivities"]) == (False, 3)


async def test_earlier_target_does_not_undo_turning_alerts_off(driver, item):
    await driver.edit_item(item, alertsEnabled=False, editedAt=LATER)

    edited_item = await driver.edit_item(item, targetPrice="10", editedAt=EARLIER)

    assert (edited_item["alertsEnabled"], edited_item["targetPrice"]) == (False, "10.00")


async def test_edit_time_in_the_future_does_not_block_later_edits(driver, item, clock):
    await driver.edit_item(item, alertsEnabled=False, editedAt="2099-01-01T00:00:00Z")
    clock.advance_time(timedelta(seconds=1))

    edited_item = await driver.edit_item(item, alertsEnabled=True, editedAt="2027-01-10T18:00:01Z")

    assert edited_item["alertsEnabled"] is True
