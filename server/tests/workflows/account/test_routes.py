from datetime import UTC, datetime

import pytest

from tests.support.clock import START_TIME
from tests.support.watchlist import create_item, create_link


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_account_requires_session(client, method):
    response = await client.request(method, "/account", json={})

    assert response.status_code == 401


async def test_new_account_has_defaults_and_no_link(user, other_user, session_factory):
    await create_link(session_factory, other_user.id, START_TIME)

    response = await user.client.get("/account")

    assert response.json() == {
        "id": str(user.id),
        "email": "user@example.com",
        "createdAt": "2027-01-10T18:00:00Z",
        "timezone": "UTC",
        "locale": "en-US",
        "marketplaceLink": None,
    }


async def test_account_includes_link_without_its_tokens(user, session_factory):
    await create_link(session_factory, user.id, START_TIME, username="collector", last_sync_at=None)

    response = await user.client.get("/account")

    assert response.json()["marketplaceLink"] == {
        "status": "active",
        "username": "collector",
        "lastSyncAt": None,
        "lastSyncError": None,
    }


@pytest.mark.parametrize(
    ("field_name", "value", "expected_value"),
    [
        ("timezone", "America/Chicago", "America/Chicago"),
        ("timezone", " europe/berlin ", "Europe/Berlin"),
        ("timezone", "Asia/Calcutta", "Asia/Calcutta"),
        ("timezone", "Europe/Kiev", "Europe/Kiev"),
        ("timezone", "US/Eastern", "US/Eastern"),
        ("timezone", "GMT", "GMT"),
        ("locale", "de-DE", "de-DE"),
        ("locale", "en-DE-u-ca-gregory", "en-DE-u-ca-gregory"),
        ("locale", "zh-Hans-US", "zh-Hans-US"),
        ("locale", "en_GB@rg=dezzzz", "en-GB"),
    ],
)
async def test_update_stores_value_that_phones_report(user, field_name, value, expected_value):
    await user.client.patch("/account", json={field_name: value})

    assert (await user.client.get("/account")).json()[field_name] == expected_value


@pytest.mark.parametrize("value", ["", "America", "../UTC", "en US", "x" * 500])
async def test_update_names_each_invalid_field(user, value):
    response = await user.client.patch("/account", json={"timezone": value, "locale": value})

    assert response.json()["fieldErrors"] == {
        "timezone": "Use a time zone name such as America/Chicago.",
        "locale": "Use a language tag such as en-US.",
    }


async def test_update_keeps_omitted_field(sign_up_user):
    user = await sign_up_user(locale="de-DE")

    response = await user.client.patch("/account", json={"timezone": "Asia/Tokyo"})

    assert response.json()["locale"] == "de-DE"


async def test_update_does_not_affect_another_user(user, other_user):
    await user.client.patch("/account", json={"timezone": "Asia/Tokyo"})

    assert (await other_user.client.get("/account")).json()["timezone"] == "UTC"


async def test_changed_timezone_moves_alert_out_of_quiet_hours(user, session_factory):
    # The 3-hour alert is due at 21:00 UTC, which is 06:00 in Tokyo.
    await create_link(session_factory, user.id, START_TIME)
    await create_item(
        session_factory, user.id, START_TIME, end_time=datetime(2027, 1, 11, tzinfo=UTC)
    )
    await user.client.put(
        "/prefs", json={"offsetsMinutes": [180], "quietStart": "23:00", "quietEnd": "07:00"}
    )

    await user.client.patch("/account", json={"timezone": "Asia/Tokyo"})

    alerts = (await user.client.get("/alerts?status=pending")).json()["alerts"]
    assert [alert["fireAt"] for alert in alerts] == ["2027-01-10T22:00:00Z"]
