from datetime import timedelta
from uuid import UUID

import pytest

from going_twice.alerts.local_schedule import Candidate, select_local_alerts
from tests.support.clock import START_TIME


async def get_schedule(client):
    return (await client.get("/alerts/local-schedule")).json()


def create_candidates(item_count):
    """Three alerts for each item. An alert's id is 1000 times its offset plus its item's index."""
    return [
        Candidate(
            UUID(int=offset * 1000 + index), UUID(int=index), START_TIME + timedelta(seconds=index)
        )
        for offset in (180, 15, 2)
        for index in range(item_count)
    ]


def test_selection_keeps_last_alert_of_32_soonest_items_then_soonest_others():
    selection = select_local_alerts(create_candidates(60))

    alert_ids = [candidate.alert_id.int for candidate in selection]
    assert alert_ids == [*range(180_000, 180_016), *range(2000, 2032)]


def test_selection_keeps_all_of_48_alerts():
    candidates = create_candidates(16)

    assert select_local_alerts(candidates) == candidates


async def test_phone_with_push_gets_fallback_30_seconds_later(driver, user):
    item = await driver.add_auction(minutes_left=10, title="Base set")
    [alert_id] = await driver.list_alert_ids()

    assert await get_schedule(user.client) == {
        "isPushEnabled": True,
        "alerts": [
            {
                "id": alert_id,
                "watchItemId": str(item.id),
                "kind": "countdown",
                "offsetMinutes": 2,
                "fireAt": "2027-01-10T18:08:00Z",
                "triggerAt": "2027-01-10T18:08:30Z",
                "endTime": "2027-01-10T18:10:00Z",
                "status": "pending",
                "title": "2 minutes left · last seen $40.00",
                "body": "Base set — $40.00 — 2 minutes left",
                "isSilent": False,
                "threadId": None,
                "sentAt": None,
            }
        ],
    }


async def test_phone_without_push_token_gets_no_delay(driver):
    await driver.add_auction(minutes_left=10)

    schedule = await get_schedule(await driver.add_phone(push_token=None))

    assert schedule["isPushEnabled"] is False
    assert schedule["alerts"][0]["triggerAt"] == "2027-01-10T18:08:00Z"


@pytest.mark.parametrize("push_delivery", [None])
async def test_server_without_push_gives_no_delay(driver, user):
    await driver.add_auction(minutes_left=10)

    schedule = await get_schedule(user.client)

    assert schedule["isPushEnabled"] is False
    assert schedule["alerts"][0]["triggerAt"] == "2027-01-10T18:08:00Z"


@pytest.mark.parametrize(("elapsed_seconds", "expected_statuses"), [(29, ["sent"]), (30, [])])
async def test_sent_alert_is_listed_until_its_trigger(
    driver, user, elapsed_seconds, expected_statuses
):
    await driver.add_auction(minutes_left=2)
    await driver.dispatch_alerts(seconds=elapsed_seconds)

    schedule = await get_schedule(user.client)

    assert [alert["status"] for alert in schedule["alerts"]] == expected_statuses


async def test_fallback_of_item_that_was_turned_off_is_not_listed(driver, user):
    item = await driver.add_auction(minutes_left=2)
    await driver.dispatch_alerts()

    await driver.edit_item(item, alertsEnabled=False)

    assert (await get_schedule(user.client))["alerts"] == []


async def test_fallback_precedes_end_of_auction(driver, user):
    await driver.edit_prefs(quietStart="17:00", quietEnd="19:00")
    end_time = START_TIME + timedelta(hours=1, seconds=20)
    await driver.add_auction(end_time=end_time, offsets_minutes=[15])

    schedule = await get_schedule(user.client)

    assert schedule["alerts"][0]["triggerAt"] == "2027-01-10T19:00:19Z"


async def test_schedule_excludes_other_users_alerts(driver, other_user):
    await driver.add_auction()

    assert (await get_schedule(other_user.client))["alerts"] == []
