import asyncio
from functools import partial

import httpx

from tests.support.faults import create_due_alerts, list_pushed_alert_ids, wait_for_sent_alerts
from tests.support.tcp_proxy import open_tcp_proxy


async def test_pushes_lost_with_their_connection_are_sent_on_a_new_one(
    deployment, phone, apns_blocker
):
    await create_due_alerts(deployment, phone, alert_count=40)
    apns_blocker.block_replies()
    url = httpx.URL(deployment.settings.apns_production_url)
    async with open_tcp_proxy(partial(asyncio.open_connection, url.host, url.port)) as proxy:
        await deployment.start_worker(apns_production_url=str(url.copy_with(port=proxy.port)))
        await apns_blocker.wait_for_requests(40)

        proxy.cut_connections()
        apns_blocker.allow_later_replies()
        proxy.restore_connections()

        alerts = await wait_for_sent_alerts(phone, 40)
    assert sorted(list_pushed_alert_ids(deployment)) == sorted(alert["id"] for alert in alerts)
