from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.clock import START_TIME


async def test_countdown_alert_has_title_price_and_time_left_at_sending(driver):
    item = await driver.add_auction(minutes_left=3, title="1986 Rookie #57")
    await driver.sync_item(item, current_price=Decimal("412.00"))

    await driver.dispatch_alerts(seconds=61)

    [push] = driver.pushes
    assert push.title == "2 minutes left · $412.00"
    assert push.body == "1986 Rookie #57 — $412.00 — 2 minutes left"


async def test_price_follows_users_locale(driver, user):
    await user.client.patch("/account", json={"locale": "de-DE"})
    await driver.add_auction(minutes_left=2, current_price=Decimal("1226.50"), currency="EUR")

    await driver.dispatch_alerts()

    assert driver.pushes[0].title == "2 minutes left · 1.226,50\N{NO-BREAK SPACE}€"


@pytest.mark.parametrize(
    ("offset_minutes", "price_age_seconds", "expected_title"),
    [
        (15, 120, "15 minutes left · $40.00"),
        (15, 121, "15 minutes left · last seen $40.00"),
        (16, 900, "16 minutes left · $40.00"),
        (16, 901, "16 minutes left · last seen $40.00"),
    ],
)
async def test_title_marks_stale_price(driver, offset_minutes, price_age_seconds, expected_title):
    await driver.add_auction(
        minutes_left=offset_minutes,
        offsets_minutes=[offset_minutes],
        price_last_seen_at=START_TIME - timedelta(seconds=price_age_seconds),
    )

    await driver.dispatch_alerts()

    assert driver.pushes[0].title == expected_title


async def test_alert_is_on_time_with_stored_price_while_no_sync_succeeds(
    driver, clock, push_delivery
):
    await driver.add_auction(minutes_left=5)
    clock.advance_time(timedelta(minutes=3))

    await driver.create_dispatcher(push_delivery).dispatch_due_alerts()

    assert [push.title for push in driver.pushes] == ["2 minutes left · last seen $40.00"]


@pytest.mark.parametrize("title", ["Tom & Jerry <b>", '🔥 "PSA" 10 \\ {0} %s', "כרטיס", "X" * 80])
async def test_listing_title_stays_literal_in_history(driver, title):
    await driver.add_auction(minutes_left=2, title=title)

    await driver.dispatch_alerts()

    [alert] = await driver.list_alerts("sent")
    assert alert["body"] == f"{title} — $40.00 — 2 minutes left"


async def test_body_names_the_variation(driver):
    item = await driver.add_fixed_price_item(title="Base set", variation="Grade: 9")
    await driver.edit_item(item, targetPrice="50")

    await driver.dispatch_alerts()

    assert driver.pushes[0].body == "Base set (Grade: 9) — $40.00"


async def test_oversized_title_is_truncated(driver):
    await driver.add_auction(minutes_left=2, title="X" * 5000)

    await driver.dispatch_alerts()

    assert driver.pushes[0].body == "X" * 199 + "… — $40.00 — 2 minutes left"
