import pytest

from going_twice.watchlist.models import ItemState


async def list_titles(user):
    response = await user.client.get("/live-activities")
    return [item["title"] for item in response.json()["items"]]


async def test_selected_item_has_formatted_content(driver, user):
    item = await driver.add_auction(minutes_left=20, title="Base set", bid_count=1)

    response = await user.client.get("/live-activities")

    assert response.json()["items"] == [
        {
            "watchItemId": str(item.id),
            "title": "Base set",
            "priceText": "$40.00",
            "bidCountText": "1 bid",
            "endTime": "2027-01-10T18:20:00Z",
        }
    ]


@pytest.mark.parametrize(("maximum", "expected"), [(1, ["First"]), (2, ["First", "Second"])])
async def test_soonest_auctions_are_selected_up_to_maximum(driver, user, maximum, expected):
    await driver.add_auction(minutes_left=30, title="Third")
    await driver.add_auction(minutes_left=10, title="First")
    await driver.add_auction(minutes_left=20, title="Second")

    await driver.edit_prefs(maxLiveActivities=maximum)

    assert await list_titles(user) == expected


@pytest.mark.parametrize(("minutes_left", "expected"), [(480, ["Pinned"]), (481, ["Soonest"])])
async def test_pinned_item_replaces_others_from_eight_hours(driver, user, minutes_left, expected):
    await driver.edit_prefs(maxLiveActivities=3)
    await driver.add_auction(minutes_left=10, title="Soonest")

    await driver.add_auction(minutes_left, title="Pinned", pinned=True)

    assert await list_titles(user) == expected


async def test_pinned_item_is_selected_with_alerts_off(driver, user):
    await driver.edit_prefs(enabled=False)

    await driver.add_auction(title="Pinned", pinned=True, alerts_enabled=False)

    assert await list_titles(user) == ["Pinned"]


@pytest.mark.parametrize(
    "columns",
    [
        {"alerts_enabled": False},
        {"state": ItemState.ENDED},
        {"end_time": None},
        {"minutes_left": 0},
        {"minutes_left": 481},
    ],
)
async def test_ineligible_item_is_not_selected(driver, user, columns):
    await driver.add_auction(**columns)

    assert await list_titles(user) == []


async def test_unpinned_auction_is_not_selected_while_all_alerts_are_off(driver, user):
    await driver.add_auction()

    await driver.edit_prefs(enabled=False)

    assert await list_titles(user) == []


async def test_selection_excludes_other_users_items(driver, other_user):
    await driver.add_auction()

    assert await list_titles(other_user) == []
