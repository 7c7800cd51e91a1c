"""One attempt to push to one token."""

import asyncio
import logging
from datetime import timedelta
from enum import Enum, auto

from going_twice.database import SessionFactory
from going_twice.devices.delivery import (
    ActivityPush,
    AlertPush,
    InvalidPushTokenError,
    PushAddress,
    PushDelivery,
    PushDeliveryError,
)
from going_twice.devices.tokens import delete_invalid_token

logger = logging.getLogger(__name__)

PUSH_TIMEOUT = timedelta(seconds=10)
# Covers a push and the transaction that records its result.
PUSH_LEASE_DURATION = PUSH_TIMEOUT + timedelta(seconds=5)


class PushResult(Enum):
    DELIVERED = auto()
    FAILED = auto()
    INVALID_TOKEN = auto()


class PushSender:
    def __init__(
        self,
        push_delivery: PushDelivery,
        session_factory: SessionFactory,
        timeout: timedelta = PUSH_TIMEOUT,
    ) -> None:
        self._push_delivery = push_delivery
        self._session_factory = session_factory
        self._timeout_seconds = timeout.total_seconds()

    async def attempt_push(
        self, address: PushAddress, push: AlertPush | ActivityPush
    ) -> PushResult:
        """Send `push` within the timeout, and delete a token that the gateway rejects."""
        try:
            async with asyncio.timeout(self._timeout_seconds):
                await self._push_delivery.send_push(address, push)
        except InvalidPushTokenError as error:
            logger.warning("The gateway rejected a %s push token: %s", address.environment, error)
            async with self._session_factory.begin() as session:
                await delete_invalid_token(session, address.token, error.invalidated_at)
            return PushResult.INVALID_TOKEN
        except (PushDeliveryError, TimeoutError) as error:
            logger.warning("Push failed: %r", error)
            return PushResult.FAILED
        return PushResult.DELIVERED
