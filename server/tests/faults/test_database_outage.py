from contextlib import asynccontextmanager

import pytest

from dev.phone import create_linked_phone
from tests.support.faults import (
    create_due_alerts,
    sync_new_auctions,
    wait_for_price,
    wait_for_sent_alerts,
    wait_until,
)
from tests.support.tcp_proxy import create_proxied_database_url, open_database_proxy


@pytest.fixture
async def proxy(database_url):
    async with open_database_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture
def proxied_url(database_url, proxy):
    return create_proxied_database_url(database_url, proxy)


@asynccontextmanager
async def interrupt_worker_database(proxy):
    """Cut the connections for the block, and until several of the worker's polls have failed."""
    proxy.cut_connections()
    yield
    refused_connection_count = proxy.refused_connection_count
    await wait_until(lambda: proxy.refused_connection_count >= refused_connection_count + 10)
    proxy.restore_connections()


async def test_edit_refused_during_outage_succeeds_when_repeated(deployment, proxy, proxied_url):
    api_url = await deployment.start_api(database_url=proxied_url)
    phone = await create_linked_phone(deployment, api_url)
    await sync_new_auctions(deployment, phone)
    [item] = await phone.fetch_items()
    path, body = f"/items/{item['id']}", {"targetPrice": "30.00"}

    proxy.cut_connections()
    first_response = await phone.send_request("PATCH", path, json=body)
    proxy.restore_connections()
    second_response = await phone.send_request("PATCH", path, json=body)

    assert first_response.status_code == 503
    assert second_response.json()["targetPrice"] == "30.00"


async def test_alert_due_during_outage_is_delivered_after_it(deployment, phone, proxy, proxied_url):
    async with interrupt_worker_database(proxy):
        await deployment.start_worker(database_url=proxied_url)
        await create_due_alerts(deployment, phone)

    await wait_for_sent_alerts(phone, 1)
    assert len(deployment.fake_apns.accepted_pushes) == 1


async def test_push_accepted_during_outage_is_not_repeated(
    deployment, phone, proxy, proxied_url, apns_blocker
):
    await create_due_alerts(deployment, phone)
    apns_blocker.block_replies()
    await deployment.start_worker(database_url=proxied_url)
    await apns_blocker.wait_for_requests()

    async with interrupt_worker_database(proxy):
        apns_blocker.release_replies()

    await wait_for_sent_alerts(phone, 1)
    assert len(deployment.fake_apns.accepted_pushes) == 1


async def test_sync_fetched_during_outage_is_repeated_after_it(
    deployment, phone, outdated_item, proxy, proxied_url, ebay_blocker
):
    ebay_blocker.block_replies()
    await deployment.start_worker(database_url=proxied_url)
    await ebay_blocker.wait_for_requests()

    async with interrupt_worker_database(proxy):
        ebay_blocker.release_replies()

    [item] = await wait_for_price(phone, "55.00")
    assert item["id"] == outdated_item["id"]
