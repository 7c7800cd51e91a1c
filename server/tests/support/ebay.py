"""Drives linking and syncing through the API and the fake eBay."""

import asyncio
from contextlib import asynccontextmanager
from unittest.mock import patch

from going_twice.alerts.models import ScheduledAlert
from going_twice.workflows.sync.lease import claim_links
from going_twice.workflows.sync.runner import SyncRunner
from tests.support.database import load_rows

USERNAME = "test_collector"


async def create_link_request(user, fake_ebay, username=USERNAME):
    """Return the body of POST /marketplace/link after `username` has consented."""
    if username not in fake_ebay.accounts:
        fake_ebay.create_account(username)
    response = await user.client.post("/marketplace/authorization")
    code = fake_ebay.tokens.issue_token("code", username)
    return {"code": code, "state": response.json()["state"]}


async def link_account(user, fake_ebay, username=USERNAME):
    body = await create_link_request(user, fake_ebay, username)
    response = await user.client.post("/marketplace/link", json=body)
    response.raise_for_status()


def watch_items(fake_ebay, item_count):
    return [
        fake_ebay.watch_item(USERNAME, ends_in_seconds=86_400 + index * 300)
        for index in range(item_count)
    ]


async def claim_link(services, user):
    async with services.session_factory.begin() as session:
        [leased_link] = await claim_links(session, [user.id], services.clock.get_current_time())
    return leased_link


async def run_sync(services, user):
    """Sync regardless of the schedule and the cooldown."""
    return await SyncRunner(services).run_sync(await claim_link(services, user))


async def fetch_items(user, state="active"):
    return (await user.client.get("/watchlist", params={"state": state})).json()["items"]


async def fetch_item_values(user, field_name, state="active"):
    return [item[field_name] for item in await fetch_items(user, state)]


async def edit_first_item(user, **changes):
    item_id = (await fetch_items(user))[0]["id"]
    response = await user.client.patch(f"/items/{item_id}", json=changes)
    response.raise_for_status()


async def fetch_link(user):
    return (await user.client.get("/account")).json()["marketplaceLink"]


async def load_alerts(session_factory, **columns):
    """Return the alerts that have the values of `columns`, in firing order."""
    alerts = sorted(await load_rows(session_factory, ScheduledAlert), key=lambda row: row.fire_at)
    return [
        alert
        for alert in alerts
        if all(getattr(alert, name) == value for name, value in columns.items())
    ]


@asynccontextmanager
async def suspend_after_fetch(marketplace_client, coroutine):
    """Run `coroutine` as a task that receives its first watchlist page only after the block."""
    page_fetched, block_exited = asyncio.Event(), asyncio.Event()
    fetch_page = marketplace_client.fetch_watchlist_page

    async def fetch_page_and_wait(*arguments):
        try:
            return await fetch_page(*arguments)
        finally:
            page_fetched.set()
            await block_exited.wait()

    with patch.object(marketplace_client, "fetch_watchlist_page", fetch_page_and_wait):
        task = asyncio.create_task(coroutine)
        await asyncio.wait_for(page_fetched.wait(), timeout=30)
    try:
        yield task
    finally:
        block_exited.set()
        await task
