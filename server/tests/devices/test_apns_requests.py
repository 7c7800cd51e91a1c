"""What the fake APNs receives over HTTP/2. The clock starts at Unix time 1799604000."""

from datetime import timedelta
from uuid import UUID

import pytest

from going_twice.devices.delivery import ActivityEvent, ActivityPush
from tests.support.clock import START_TIME
from tests.support.push import ADDRESS, ALERT_ID, ITEM_ID, create_alert_push

CONTENT = {
    "title": "Base set",
    "priceText": "$40.00",
    "bidCountText": "3 bids",
    "endTimeEpochSeconds": 1799605200,
}


@pytest.fixture
def send_push(apns, fake_apns):
    async def send_and_read_request(push):
        await apns.send_push(ADDRESS, push)
        [accepted_push] = fake_apns.accepted_pushes
        return accepted_push

    return send_and_read_request


def create_activity_push(event, minutes_left=20):
    return ActivityPush(event, UUID(ITEM_ID), CONTENT, START_TIME + timedelta(minutes=minutes_left))


def get_apns_headers(request):
    return {name: value for name, value in request.headers.items() if name.startswith("apns-")}


async def test_alert_headers_carry_collapse_id_and_expiration(send_push):
    request = await send_push(create_alert_push())

    assert get_apns_headers(request) == {
        "apns-push-type": "alert",
        "apns-topic": "com.goingtwice.app",
        "apns-priority": "10",
        "apns-collapse-id": ALERT_ID,
        "apns-expiration": "1799604060",
    }


async def test_alert_payload_is_time_sensitive_and_mutable(send_push):
    request = await send_push(create_alert_push(thread_id="group-1", cancelled_alert_ids=["c"]))

    assert request.payload == {
        "aps": {
            "alert": {
                "title": "2 minutes left · $412.00",
                "body": "Base set — $412.00 — 2 minutes left",
            },
            "sound": "default",
            "thread-id": "group-1",
            "interruption-level": "time-sensitive",
            "mutable-content": 1,
        },
        "alertId": ALERT_ID,
        "watchItemId": ITEM_ID,
        "kind": "countdown",
        "fireAtEpochSeconds": 1799604000,
        "cancelledAlertIds": ["c"],
    }


async def test_silent_alert_is_passive_and_has_no_sound(send_push):
    aps = (await send_push(create_alert_push(is_silent=True))).payload["aps"]

    assert "sound" not in aps
    assert aps["interruption-level"] == "passive"


async def test_alert_without_item_omits_item_id(send_push):
    request = await send_push(create_alert_push(watch_item_id=None))

    assert "watchItemId" not in request.payload


async def test_largest_dispatched_alert_fits_payload_limit(driver, apns, fake_apns):
    for _ in range(12):
        item = await driver.add_auction(offsets_minutes=[5, 4, 3, 2, 1])
        await driver.sync_item(item, alerts_enabled=False)
    await driver.add_auction(minutes_left=2, title="🔥" * 2000)

    await driver.create_dispatcher(apns).dispatch_due_alerts()

    assert len(fake_apns.accepted_pushes) == 1


@pytest.mark.parametrize("environment", ["sandbox", "production"])
async def test_alert_goes_to_environment_of_phone(driver, apns, fake_apns, environment):
    await driver.report_device(pushToken="b2b2", pushEnvironment=environment)
    await driver.add_auction(minutes_left=2)

    await driver.create_dispatcher(apns).dispatch_due_alerts()

    [request] = fake_apns.accepted_pushes
    assert (request.environment, request.device_token) == (environment, "b2b2")


async def test_start_payload_has_attributes_and_alert(send_push):
    request = await send_push(create_activity_push(ActivityEvent.START))

    assert request.payload["aps"] == {
        "timestamp": 1799604000,
        "event": "start",
        "content-state": CONTENT,
        "stale-date": 1799605200,
        "attributes-type": "AuctionActivityAttributes",
        "attributes": {"watchItemId": ITEM_ID},
        "input-push-token": 1,
        "alert": {"title": "Ending soon", "body": "Base set"},
    }


async def test_update_payload_becomes_stale_at_end_time(send_push):
    request = await send_push(create_activity_push(ActivityEvent.UPDATE))

    assert request.payload["aps"] == {
        "timestamp": 1799604000,
        "event": "update",
        "content-state": CONTENT,
        "stale-date": 1799605200,
    }


@pytest.mark.parametrize(("minutes_left", "expected_priority"), [(6, "5"), (5, "10")])
async def test_update_is_immediate_in_last_five_minutes(send_push, minutes_left, expected_priority):
    request = await send_push(create_activity_push(ActivityEvent.UPDATE, minutes_left))

    assert request.headers["apns-priority"] == expected_priority


async def test_end_payload_dismisses_at_once(send_push):
    request = await send_push(create_activity_push(ActivityEvent.END, minutes_left=0))

    assert request.payload["aps"] == {
        "timestamp": 1799604000,
        "event": "end",
        "content-state": CONTENT,
        "dismissal-date": 1799604000,
    }
