from datetime import timedelta
from decimal import Decimal

import pytest

from going_twice.marketplace.listings import BidStatus
from going_twice.watchlist.models import ItemState


async def add_group(driver, count, first_minutes_left):
    return [await driver.add_auction(first_minutes_left + index) for index in range(count)]


def get_sounding_indexes(pushes):
    return [index for index, push in enumerate(pushes) if not push.is_silent]


async def test_first_push_of_group_announces_the_others(driver, user):
    await user.client.patch("/account", json={"timezone": "America/Chicago"})
    await add_group(driver, 5, first_minutes_left=26)

    await driver.dispatch_alerts(minutes=11)

    assert driver.pushes[0].body.endswith("$40.00 — 15 minutes left, and 4 more by 12:30 PM")


@pytest.mark.parametrize("path", ["/alerts?status=pending", "/alerts/local-schedule"])
async def test_lists_carry_sound_and_thread(driver, user, path):
    await driver.edit_prefs(offsetsMinutes=[15])
    items = await add_group(driver, 5, first_minutes_left=20)

    alerts = (await user.client.get(path)).json()["alerts"]

    assert [alert["isSilent"] for alert in alerts] == [False, True, True, True, True]
    assert {alert["threadId"] for alert in alerts} == {f"group-{items[0].id}"}


@pytest.mark.parametrize(
    ("prefs", "expected_indexes"),
    [
        ({"offsetsMinutes": [6]}, [0]),
        ({"offsetsMinutes": [2], "finalAlertLimitEnabled": True}, [0, 5, 10]),
    ],
)
@pytest.mark.parametrize("final_state", [ItemState.ENDED, ItemState.REMOVED])
async def test_group_keeps_sounds_and_thread_while_its_first_auctions_end(
    driver, clock, prefs, expected_indexes, final_state
):
    await driver.edit_prefs(**prefs)
    items = await add_group(driver, 12, first_minutes_left=7)
    items_by_end_time = {item.end_time: item for item in items}

    for _ in range(17):
        await driver.dispatch_alerts(minutes=1)
        if item := items_by_end_time.get(clock.get_current_time()):
            await driver.sync_item(item, state=final_state, deactivated_at=item.end_time)

    assert [push.thread_id for push in driver.pushes] == [f"group-{items[0].id}"] * 12
    assert get_sounding_indexes(driver.pushes) == expected_indexes


async def test_next_auction_sounds_when_first_is_turned_off(driver):
    items = await add_group(driver, 6, first_minutes_left=20)

    await driver.edit_item(items[0], alertsEnabled=False)
    await driver.dispatch_alerts(minutes=6)

    [push] = driver.pushes
    assert (push.watch_item_id, push.is_silent) == (items[1].id, False)


async def test_group_sounds_again_after_all_its_auctions_are_extended(driver):
    await driver.edit_prefs(offsetsMinutes=[15])
    items = await add_group(driver, 5, first_minutes_left=16)
    await driver.dispatch_alerts(minutes=5)

    for item in items:
        await driver.sync_item(item, end_time=item.end_time + timedelta(days=1))

    alerts = await driver.list_alerts("pending")
    assert [alert["isSilent"] for alert in alerts] == [False, True, True, True, True]


@pytest.mark.parametrize(
    "columns",
    [
        {"pinned": True},
        {"target_price": Decimal("10.00"), "target_currency": "USD"},
        {"bid_status": BidStatus.WINNING},
        {"bid_status": BidStatus.OUTBID},
    ],
)
async def test_final_limit_exempts_item_with_pin_target_or_bid(driver, columns):
    await driver.edit_prefs(offsetsMinutes=[2], finalAlertLimitEnabled=True)
    await add_group(driver, 4, first_minutes_left=20)

    await driver.add_auction(minutes_left=24, **columns)

    alerts = await driver.list_alerts("pending")
    assert [alert["isSilent"] for alert in alerts] == [False, True, True, True, False]
