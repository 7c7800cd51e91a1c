import asyncio

import pytest

from going_twice.devices.models import Device
from tests.support.alerts import PUSH_TOKEN
from tests.support.database import load_rows


async def push_test_alert(driver, client):
    await client.post("/alerts/test")
    await driver.dispatch_alerts()
    return driver.pushed_tokens


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_anonymous_request_is_rejected(client, method):
    response = await client.request(method, "/device", json={"platform": "ios"})

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("platform", "web"),
        ("pushToken", ""),
        ("pushToken", "a1/b2"),
        ("pushToken", "a" * 513),
        ("pushEnvironment", "staging"),
        ("runningActivities", [{"watchItemId": "1", "pushToken": None}]),
    ],
)
async def test_invalid_field_is_rejected(user, field_name, value):
    response = await user.client.put("/device", json={"platform": "ios", field_name: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field_name])


async def test_new_token_replaces_the_phones_previous_token(driver, user):
    await driver.report_device(pushToken="b2b2")

    assert await push_test_alert(driver, user.client) == ["b2b2"]


async def test_phone_gets_no_alert_of_its_previous_user(driver, user, other_user):
    await driver.report_device(other_user.client, pushToken=PUSH_TOKEN)

    assert await push_test_alert(driver, user.client) == []


async def test_signing_in_again_on_one_phone_does_not_double_alerts(driver, user):
    await driver.add_phone(PUSH_TOKEN)

    assert await push_test_alert(driver, user.client) == [PUSH_TOKEN]


@pytest.mark.parametrize(("method", "path"), [("DELETE", "/device"), ("POST", "/auth/signout")])
async def test_unregistering_keeps_the_other_phone(driver, user, method, path):
    other_phone = await driver.add_phone("b2b2")

    await user.client.request(method, path)

    assert await push_test_alert(driver, other_phone) == ["b2b2"]


async def test_concurrent_registrations_of_one_token_leave_one_device(
    driver, sign_up_user, session_factory
):
    users = [await sign_up_user() for _ in range(4)]

    await asyncio.gather(*(driver.report_device(user.client, pushToken="b2b2") for user in users))

    devices = await load_rows(session_factory, Device)
    assert sorted(device.push_token for device in devices) == ["a1a1", "b2b2"]
