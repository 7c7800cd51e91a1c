"""The collaborators that an entry point constructs and passes to the API and the worker."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from going_twice.clock import Clock
from going_twice.database import SessionFactory
from going_twice.devices.delivery import PushDelivery
from going_twice.mail import MailSender
from going_twice.marketplace.client import MarketplaceClient
from going_twice.marketplace.encryption import TokenCipher
from going_twice.settings import Settings


@dataclass(frozen=True)
class Services:
    settings: Settings
    session_factory: SessionFactory
    clock: Clock
    mail_sender: MailSender
    marketplace_client: MarketplaceClient
    token_cipher: TokenCipher
    # None where APNs is not configured.
    push_delivery: PushDelivery | None


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]
