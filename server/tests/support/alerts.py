"""Drives one user's alerts through the API, the calls that a sync makes, and the worker's jobs."""

from datetime import timedelta

import pytest
from sqlmodel import update

from going_twice.accounts.locking import lock_user
from going_twice.alerts.dispatch.dispatcher import AlertDispatcher
from going_twice.alerts.schedule import reschedule_alerts
from going_twice.alerts.targets import update_target_alerts
from going_twice.devices.pushing import PushSender
from going_twice.marketplace.listings import ListingType
from going_twice.marketplace.models import MarketplaceLink
from going_twice.watchlist.models import WatchItem
from tests.support.users import create_api_client, post_sign_in
from tests.support.watchlist import create_item, create_link

PUSH_TOKEN = "a1a1"


class AlertDriver:
    def __init__(self, app, services, user):
        self._app = app
        self._session_factory = services.session_factory
        self._clock = services.clock
        self._push_delivery = services.push_delivery
        self._user = user

    @property
    def pushes(self):
        return [delivery.push for delivery in self._push_delivery.alert_deliveries]

    @property
    def pushed_tokens(self):
        return [delivery.push_token for delivery in self._push_delivery.alert_deliveries]

    async def add_auction(self, minutes_left=20, **columns):
        end_time = self._clock.get_current_time() + timedelta(minutes=minutes_left)
        return await self._add_item(**{"end_time": end_time} | columns)

    async def add_fixed_price_item(self, **columns):
        return await self._add_item(listing_type=ListingType.FIXED, end_time=None, **columns)

    async def sync_item(self, item, **columns):
        async with self._session_factory.begin() as session:
            await session.exec(update(WatchItem).where(WatchItem.id == item.id).values(columns))
        await self.sync_alerts()

    async def sync_alerts(self):
        await self.call_with_locked_user(reschedule_alerts)
        await self.call_with_locked_user(update_target_alerts)

    async def call_with_locked_user(self, function, *arguments):
        async with self._session_factory.begin() as session:
            user = await lock_user(session, self._user.id)
            await function(session, user, *arguments, self._clock.get_current_time())

    async def edit_item(self, item, **body):
        response = await self._user.client.patch(f"/items/{item.id}", json=body)
        return response.raise_for_status().json()

    async def edit_prefs(self, **body):
        return (await self._user.client.put("/prefs", json=body)).raise_for_status().json()

    async def report_device(self, client=None, **body):
        response = await (client or self._user.client).put(
            "/device", json={"platform": "ios"} | body
        )
        response.raise_for_status()

    async def add_phone(self, push_token):
        """Sign the user in on another phone, and return that phone's API client."""
        response = await post_sign_in(self._user.client, self._user.email)
        client = create_api_client(self._app, response.json()["token"])
        await self.report_device(client, pushToken=push_token)
        return client

    async def list_alerts(self, *statuses):
        response = await self._user.client.get("/alerts", params={"status": statuses})
        return response.raise_for_status().json()["alerts"]

    async def list_fire_times(self, status="pending"):
        """Return the offset and the UTC time, as "HH:MM", of each alert that has `status`."""
        alerts = await self.list_alerts(status)
        return [(alert["offsetMinutes"], alert["fireAt"][11:16]) for alert in alerts]

    async def list_alert_ids(self, status="pending"):
        return [alert["id"] for alert in await self.list_alerts(status)]

    async def dispatch_alerts(self, **elapsed_time):
        """Advance the clock by `elapsed_time`, confirm the prices and send the due alerts."""
        self._clock.advance_time(timedelta(**elapsed_time))
        async with self._session_factory.begin() as session:
            sync_time = self._clock.get_current_time()
            await session.exec(update(MarketplaceLink).values(last_sync_at=sync_time))
        await self.create_dispatcher(self._push_delivery).dispatch_due_alerts()

    def create_dispatcher(self, push_delivery, **sender_options):
        push_sender = PushSender(push_delivery, self._session_factory, **sender_options)
        return AlertDispatcher(self._session_factory, push_sender, self._clock)

    async def _add_item(self, **columns):
        current_time = self._clock.get_current_time()
        item = await create_item(self._session_factory, self._user.id, current_time, **columns)
        await self.sync_alerts()
        return item


@pytest.fixture
async def driver(app, services, user):
    """An `AlertDriver` for `user`, who has a link and a phone with `PUSH_TOKEN`."""
    await create_link(services.session_factory, user.id, services.clock.get_current_time())
    driver = AlertDriver(app, services, user)
    await driver.report_device(pushToken=PUSH_TOKEN)
    return driver
