import pytest

from dev.fake_apns import open_fake_apns
from going_twice.devices.apns import ApnsDelivery, create_apns_connection_pool
from tests.support.alerts import driver

__all__ = ["driver"]


@pytest.fixture
async def fake_apns(clock):
    async with open_fake_apns(clock) as fake_apns:
        yield fake_apns


@pytest.fixture
async def create_apns(fake_apns, settings, clock):
    """Return a factory of production APNs clients. Its arguments override their settings."""
    apns_settings = fake_apns.configure_settings(settings)
    async with create_apns_connection_pool() as connection_pool:

        def create_delivery(delivery_clock=clock, **overrides):
            delivery_settings = apns_settings.model_copy(update=overrides)
            return ApnsDelivery(delivery_settings, connection_pool, delivery_clock)

        yield create_delivery


@pytest.fixture
def apns(create_apns):
    return create_apns()
