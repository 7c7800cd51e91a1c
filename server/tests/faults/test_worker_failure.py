import signal

import psutil
import pytest

from dev.processes import (
    WORKER_COMMAND,
    convert_to_environment,
    signal_process_tree,
    start_process,
    wait_for_output,
)
from going_twice.alerts.models import ScheduledAlert
from going_twice.watchlist.models import WatchItem
from tests.support.faults import (
    block_writes,
    create_due_alerts,
    list_pushed_titles,
    wait_for_blocked_statements,
    wait_for_price,
    wait_for_sent_alerts,
    wait_until,
)


async def test_alerts_of_worker_killed_during_dispatch_are_delivered_with_their_ids(
    deployment, phone, apns_blocker
):
    await create_due_alerts(deployment, phone, alert_count=40)
    apns_blocker.block_replies(after_reply_count=15)
    worker = await deployment.start_worker()
    await apns_blocker.wait_for_requests(40)

    signal_process_tree(worker, signal.SIGKILL)
    await worker.wait()
    apns_blocker.allow_later_replies()
    await deployment.start_worker()

    alerts = await wait_for_sent_alerts(phone, 40)
    assert {
        (push.headers["apns-collapse-id"], push.payload["watchItemId"])
        for push in deployment.fake_apns.accepted_pushes
    } == {(alert["id"], alert["watchItemId"]) for alert in alerts}
    assert len(alerts) == 40


async def test_sync_of_worker_killed_during_fetch_is_repeated(
    deployment, phone, outdated_item, ebay_blocker
):
    ebay_blocker.block_replies()
    worker = await deployment.start_worker()
    await ebay_blocker.wait_for_requests()

    signal_process_tree(worker, signal.SIGKILL)
    await worker.wait()
    ebay_blocker.release_replies()
    await deployment.start_worker()

    [item] = await wait_for_price(phone, "55.00")
    assert item["id"] == outdated_item["id"]


# A stopped process keeps its connections and their locks, as one on an unreachable host does.
@pytest.mark.parametrize("stop_signal", [signal.SIGKILL, signal.SIGSTOP], ids=["kill", "stop"])
async def test_worker_lost_in_sync_transaction_causes_one_target_alert(
    deployment, phone, outdated_item, stop_signal
):
    await phone.call_api("PATCH", f"/items/{outdated_item['id']}", targetPrice="30.00")
    deployment.fake_ebay.set_price(outdated_item["listingId"], "25.00")

    async with block_writes(deployment, WatchItem):
        worker = await deployment.start_worker()
        await wait_for_blocked_statements(deployment, "INSERT INTO watch_items%")
        signal_process_tree(worker, stop_signal)
    await deployment.start_worker()

    await wait_for_sent_alerts(phone, 1)
    assert list_pushed_titles(deployment) == ["At or under your target · $25.00"]


async def test_alert_locked_by_stopped_worker_is_delivered_by_another(deployment, phone):
    await create_due_alerts(deployment, phone)

    async with block_writes(deployment, ScheduledAlert):
        worker = await deployment.start_worker()
        await wait_for_blocked_statements(deployment, "%UPDATE scheduled_alerts%")
        signal_process_tree(worker, signal.SIGSTOP)
    await deployment.start_worker()

    await wait_for_sent_alerts(phone, 1)
    assert len(deployment.fake_apns.accepted_pushes) == 1


async def test_worker_exits_with_error_when_its_background_process_is_killed(deployment):
    worker = await deployment.start_worker()
    [background_process] = psutil.Process(worker.pid).children()

    background_process.kill()

    await wait_until(lambda: worker.returncode is not None)
    assert worker.returncode == 1


async def test_background_process_stops_when_its_worker_is_killed(deployment):
    async with start_process(WORKER_COMMAND, convert_to_environment(deployment.settings)) as worker:
        await wait_for_output(worker, "Worker started: job_group=background")

        worker.kill()

        match = await wait_for_output(worker, r"Worker stopped: job_group=(\w+)")
    assert match[1] == "background"
