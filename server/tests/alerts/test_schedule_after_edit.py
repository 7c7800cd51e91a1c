"""An item edit replans only the related items, and must give the result of replanning all."""

import random

import pytest

EDITS = [
    {"alertsEnabled": False},
    {"alertsEnabled": True},
    {"offsetsMinutes": [240, 5]},
    {"offsetsMinutes": None},
    {"targetPrice": "50.00"},
    {"targetPrice": None},
]
# Two groups, which an edit can split, and single auctions around the end of quiet hours.
MINUTES_LEFT = [*range(60, 74, 2), 130, 150, 200, 340, *range(600, 610, 2)]


@pytest.mark.parametrize(
    "prefs",
    [
        pytest.param({"finalAlertLimitEnabled": True}, id="final alert limit"),
        pytest.param({"quietStart": "17:00", "quietEnd": "20:00"}, id="quiet hours"),
    ],
)
async def test_full_reschedule_changes_nothing_after_item_edit(driver, prefs):
    generator = random.Random(1)
    await driver.edit_prefs(**prefs)
    items = [await driver.add_auction(minutes_left) for minutes_left in MINUTES_LEFT]

    for _ in range(40):
        await driver.edit_item(generator.choice(items), **generator.choice(EDITS))
        alerts_after_edit = await driver.list_alerts()
        await driver.sync_alerts()

        assert await driver.list_alerts() == alerts_after_edit
