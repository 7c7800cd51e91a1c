from datetime import timedelta
from decimal import Decimal

import pytest


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/alerts"),
        ("GET", "/alerts/local-schedule"),
        ("POST", "/alerts/test"),
        ("GET", "/live-activities"),
    ],
)
async def test_anonymous_request_is_rejected(client, method, path):
    response = await client.request(method, path)

    assert response.status_code == 401


@pytest.mark.parametrize(("name", "value"), [("status", "late"), ("limit", 0), ("limit", 5001)])
async def test_list_rejects_invalid_parameter(user, name, value):
    response = await user.client.get("/alerts", params={name: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [name])


async def test_list_excludes_other_users_alerts(driver, other_user):
    await driver.add_auction()

    response = await other_user.client.get("/alerts")

    assert response.json() == {"alerts": []}


async def test_limit_keeps_soonest_pending_alert(driver, user):
    await driver.add_auction(minutes_left=240)

    response = await user.client.get("/alerts?status=pending&limit=1")

    assert [alert["offsetMinutes"] for alert in response.json()["alerts"]] == [180]


async def test_history_is_newest_first(driver):
    await driver.add_auction(minutes_left=20)
    await driver.dispatch_alerts(minutes=5)
    await driver.dispatch_alerts(minutes=13, seconds=1)

    alerts = await driver.list_alerts("sent", "failed")

    assert [alert["sentAt"] for alert in alerts] == ["2027-01-10T18:18:01Z", "2027-01-10T18:05:00Z"]


async def test_history_keeps_the_price_that_was_sent(driver):
    item = await driver.add_auction(minutes_left=2)
    await driver.dispatch_alerts()

    await driver.sync_item(item, current_price=Decimal(99))

    assert [alert["title"] for alert in await driver.list_alerts()] == ["2 minutes left · $40.00"]


@pytest.mark.parametrize(("elapsed_minutes", "expected_statuses"), [(4, []), (5, ["dropped"])])
async def test_history_lists_dropped_alert_once_its_time_has_passed(
    driver, clock, elapsed_minutes, expected_statuses
):
    await driver.edit_prefs(quietStart="17:00", quietEnd="19:00")
    await driver.add_auction(minutes_left=20)
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    alerts = await driver.list_alerts("sent", "failed", "dropped")

    assert [alert["status"] for alert in alerts] == expected_statuses


async def test_test_alert_is_pushed_whatever_the_preferences(driver, user):
    await driver.edit_prefs(enabled=False, quietStart="17:00", quietEnd="19:00")

    response = await user.client.post("/alerts/test")
    await driver.dispatch_alerts()

    assert (response.status_code, response.json()["title"]) == (201, "Test alert")
    assert [str(push.alert_id) for push in driver.pushes] == [response.json()["id"]]


async def test_test_alert_reaches_no_other_user(driver, other_user):
    await other_user.client.post("/alerts/test")

    await driver.dispatch_alerts()

    assert driver.pushes == []


async def test_eleventh_test_alert_in_a_minute_is_rejected(user):
    status_codes = [(await user.client.post("/alerts/test")).status_code for _ in range(11)]

    assert status_codes == [201] * 10 + [429]
