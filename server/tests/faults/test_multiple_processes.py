import asyncio
import json
from dataclasses import replace

from going_twice.alerts.dispatch.dispatcher import MAX_CONCURRENT_CLAIMS
from going_twice.alerts.models import ScheduledAlert
from going_twice.marketplace.models import MarketplaceLink
from tests.support.faults import (
    WAIT_TIMEOUT_SECONDS,
    block_writes,
    create_due_alerts,
    list_pushed_alert_ids,
    list_pushed_titles,
    wait_for_blocked_statements,
    wait_for_listeners,
    wait_for_sent_alerts,
)


async def start_two_workers(deployment):
    await asyncio.gather(deployment.start_worker(), deployment.start_worker())


async def receive_changed_topics(websocket):
    """Skip the message with all four topics, which a listener sends when it has connected."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while len(topics := json.loads(await websocket.recv())["topics"]) == 4:
            pass
    return topics


async def test_two_workers_claiming_at_once_push_each_alert_once(deployment, phone):
    await create_due_alerts(deployment, phone, alert_count=40)

    async with block_writes(deployment, ScheduledAlert):
        await start_two_workers(deployment)
        await wait_for_blocked_statements(
            deployment, "%UPDATE scheduled_alerts%", 2 * MAX_CONCURRENT_CLAIMS
        )

    alerts = await wait_for_sent_alerts(phone, 40)
    assert sorted(list_pushed_alert_ids(deployment)) == sorted(alert["id"] for alert in alerts)


async def test_two_workers_syncing_at_once_send_one_target_alert(deployment, phone, outdated_item):
    await phone.call_api("PATCH", f"/items/{outdated_item['id']}", targetPrice="30.00")
    deployment.fake_ebay.set_price(outdated_item["listingId"], "25.00")

    async with block_writes(deployment, MarketplaceLink):
        await start_two_workers(deployment)
        await wait_for_blocked_statements(deployment, "UPDATE marketplace_links%", 2)

    await wait_for_sent_alerts(phone, 1)
    assert list_pushed_titles(deployment) == ["At or under your target · $25.00"]


async def test_workers_update_reaches_sockets_on_two_api_processes(
    deployment, phone, outdated_item
):
    second_phone = replace(phone, api_url=await deployment.start_api())
    await wait_for_listeners(deployment, 2)

    async with (
        phone.open_update_socket() as first_socket,
        second_phone.open_update_socket() as second_socket,
    ):
        await deployment.start_worker()

        assert "watchlist" in await receive_changed_topics(first_socket)
        assert "watchlist" in await receive_changed_topics(second_socket)
