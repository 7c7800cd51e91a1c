import pytest

from going_twice.alerts.models import ScheduledAlert
from tests.support.faults import (
    block_writes,
    create_due_alerts,
    list_pushed_titles,
    make_sync_due,
    sync_new_auctions,
    wait_for_price,
    wait_for_sent_alerts,
    wait_until,
)


async def wait_for_sync_error(phone):
    return await wait_until(phone.fetch_link, lambda link: link["lastSyncError"])


@pytest.mark.parametrize("error", ["http_500", "truncated_xml"])
async def test_failing_second_page_removes_no_item(deployment, phone, error):
    await sync_new_auctions(deployment, phone, auction_count=300)
    deployment.fake_ebay.set_error_response(error, page_number=2)
    await make_sync_due(deployment)

    await deployment.start_worker()

    await wait_for_sync_error(phone)
    assert len(await phone.fetch_items()) == 300


async def test_slow_response_is_applied(deployment, phone, outdated_item):
    deployment.fake_ebay.set_latency(3)

    await deployment.start_worker()

    await wait_for_price(phone, "55.00")
    assert (await phone.fetch_link())["lastSyncError"] is None


async def test_sync_recovers_after_call_has_timed_out(
    deployment, phone, outdated_item, ebay_blocker
):
    ebay_blocker.block_replies()
    await deployment.start_worker()
    await wait_for_sync_error(phone)

    ebay_blocker.release_replies()
    await make_sync_due(deployment)

    await wait_for_price(phone, "55.00")
    assert (await phone.fetch_link())["lastSyncError"] is None


async def test_alert_is_sent_with_stored_price_while_ebay_hangs(deployment, phone, ebay_blocker):
    await create_due_alerts(deployment, phone)
    await make_sync_due(deployment)
    ebay_blocker.block_replies()

    async with block_writes(deployment, ScheduledAlert):
        await deployment.start_worker()
        await ebay_blocker.wait_for_requests()

    await wait_for_sent_alerts(phone, 1)
    [title] = list_pushed_titles(deployment)
    assert title.endswith("minutes left · last seen $40.00")
