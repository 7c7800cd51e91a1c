"""Constructs the production services."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx

from going_twice.clock import Clock
from going_twice.database import open_session_factory
from going_twice.devices.apns import ApnsDelivery, create_apns_connection_pool
from going_twice.mail import SmtpMailSender
from going_twice.marketplace.ebay.client import EbayClient
from going_twice.marketplace.encryption import TokenCipher
from going_twice.settings import Settings
from going_twice.workflows.services import Services


@asynccontextmanager
async def open_services(settings: Settings, clock: Clock) -> AsyncIterator[Services]:
    async with (
        open_session_factory(settings.database_url.get_secret_value()) as session_factory,
        httpx.AsyncClient() as ebay_http_client,
        create_apns_connection_pool() as apns_connection_pool,
    ):
        yield Services(
            settings=settings,
            session_factory=session_factory,
            clock=clock,
            mail_sender=SmtpMailSender(settings),
            marketplace_client=EbayClient(settings, ebay_http_client, clock),
            token_cipher=TokenCipher(settings.token_encryption_key.get_secret_value()),
            push_delivery=(
                ApnsDelivery(settings, apns_connection_pool, clock)
                if settings.is_apns_configured
                else None
            ),
        )
