"""Distributes published updates to this process's sockets over one LISTEN connection."""

import asyncio
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from psycopg.conninfo import make_conninfo

from going_twice.accounts.updates import UPDATE_CHANNEL, Update, UpdateTopic
from going_twice.database import CONNECTION_PARAMETERS

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class Subscription:
    """The topics that one socket has yet to send. Repeats merge, so a slow phone has no backlog."""

    def __init__(self) -> None:
        self._topics: set[UpdateTopic] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: Iterable[UpdateTopic]) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def wait_for_topics(self) -> set[UpdateTopic]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return topics


class UpdateListener:
    def __init__(self, database_url: str) -> None:
        self._connection_info = make_conninfo(database_url, **CONNECTION_PARAMETERS)
        self._subscriptions_by_user: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, user_id: UUID) -> Iterator[Subscription]:
        """A subscription starts with every topic, because earlier updates were missed."""
        subscription = Subscription()
        subscription.add_topics(UpdateTopic)
        subscriptions = self._subscriptions_by_user.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user[user_id]

    async def listen_until_cancelled(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("The update listener failed and will reconnect: %r", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._connection_info, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {UPDATE_CHANNEL}")
            # PostgreSQL does not replay the updates that were published while disconnected.
            for user_id in self._subscriptions_by_user:
                self._distribute_update(Update(user_id=user_id, topics=tuple(UpdateTopic)))
            async for notification in connection.notifies():
                self._distribute_update(Update.model_validate_json(notification.payload))

    def _distribute_update(self, update: Update) -> None:
        for subscription in self._subscriptions_by_user.get(update.user_id, ()):
            subscription.add_topics(update.topics)
