"""Brings real processes to a known step, so that no fault test depends on timing."""

import asyncio
import inspect
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from sqlalchemy import text
from sqlmodel import update

from going_twice.marketplace.models import MarketplaceLink
from going_twice.workflows.sync.call_plan import ROUTINE_INTERVAL

WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.2


async def wait_until(get_value, is_expected=bool):
    """Poll `get_value`, a function or a coroutine function, and return the first expected value."""
    loop = asyncio.get_running_loop()
    deadline = loop.time() + WAIT_TIMEOUT_SECONDS
    while True:
        result = get_value()
        value = await result if inspect.isawaitable(result) else result
        if is_expected(value):
            return value
        assert loop.time() < deadline, f"Timed out; the last value was {value!r}"
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_sent_alerts(phone, alert_count):
    return await wait_until(
        lambda: phone.fetch_alerts("sent"), lambda alerts: len(alerts) >= alert_count
    )


async def wait_for_price(phone, price):
    """Return the items once the first has `price`."""
    return await wait_until(phone.fetch_items, lambda items: items[0]["currentPrice"] == price)


def list_pushed_alert_ids(deployment):
    return [push.headers["apns-collapse-id"] for push in deployment.fake_apns.accepted_pushes]


def list_pushed_titles(deployment):
    return [push.payload["aps"]["alert"]["title"] for push in deployment.fake_apns.accepted_pushes]


async def sync_new_auctions(deployment, phone, auction_count=1):
    """Watch and sync USD 40.00 auctions that end in 2 hours, and return their listings."""
    listings = [
        deployment.fake_ebay.watch_item(phone.ebay_username, ends_in_seconds=7200)
        for _ in range(auction_count)
    ]
    await phone.sync_watchlist()
    return listings


async def create_due_alerts(deployment, phone, alert_count=1):
    """Sync auctions that end in the same second, and whose 15-minute alerts are due at once."""
    listings = await sync_new_auctions(deployment, phone, alert_count)
    end_time = datetime.now(UTC) + timedelta(minutes=15)
    for listing in listings:
        listing.end_time = end_time
    await phone.sync_watchlist()


async def make_sync_due(deployment):
    """Move the latest sync and failure into the past, instead of waiting for their intervals."""
    async with deployment.session_factory.begin() as session:
        await session.exec(
            update(MarketplaceLink).values(
                last_sync_at=MarketplaceLink.last_sync_at - ROUTINE_INTERVAL,
                last_sync_failed_at=MarketplaceLink.last_sync_failed_at - ROUTINE_INTERVAL,
            )
        )


class ReplyBlocker:
    """Withholds the replies of the fake eBay or the fake APNs."""

    def __init__(self, fake_server):
        self._fake_server = fake_server
        self._release_event = asyncio.Event()
        self._request_count = 0

    def block_replies(self, after_reply_count=0):
        async def delay_reply():
            self._request_count += 1
            if self._request_count > after_reply_count:
                await self._release_event.wait()

        self._fake_server.delay_reply = delay_reply

    async def wait_for_requests(self, request_count=1):
        await wait_until(lambda: self._request_count >= request_count)

    def allow_later_replies(self):
        """The withheld requests stay unprocessed, as if the network had lost them."""
        self._fake_server.delay_reply = None

    def release_replies(self):
        self._release_event.set()


@asynccontextmanager
async def block_writes(deployment, model):
    """Make every transaction that writes or locks a row of `model` wait for the block's exit."""
    async with deployment.session_factory.begin() as session:
        await session.exec(text("SET LOCAL idle_in_transaction_session_timeout = 0"))
        await session.exec(text(f"LOCK TABLE {model.__tablename__} IN EXCLUSIVE MODE"))
        yield


async def wait_for_blocked_statements(deployment, sql_pattern, statement_count=1):
    await _wait_for_connections(deployment, "Lock", sql_pattern, statement_count)


async def wait_for_listeners(deployment, listener_count):
    await _wait_for_connections(deployment, "Client", "LISTEN %", listener_count)


async def _wait_for_connections(deployment, wait_event_type, sql_pattern, connection_count):
    query = text(
        "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()"
        " AND wait_event_type = :wait_event_type AND query LIKE :sql_pattern"
    ).bindparams(wait_event_type=wait_event_type, sql_pattern=sql_pattern)

    async def count_connections():
        async with deployment.session_factory.begin() as session:
            return await session.scalar(query)

    await wait_until(count_connections, lambda count: count >= connection_count)
