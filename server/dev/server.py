"""Runs the API, the worker and the stand-ins in one process, on one clock."""

from dataclasses import replace
from pathlib import Path
from socket import socket

from dev.app import FAKE_EBAY_PATH, create_dev_app
from dev.clock import AdvanceableClock
from dev.clock import create_router as create_clock_router
from dev.fake_ebay import FakeEbay
from dev.fake_ebay.seed import seed_marketplace
from dev.fake_push import FakePushDelivery
from dev.fake_push import create_router as create_push_router
from dev.mail_routes import create_router as create_mail_router
from dev.mail_sink import open_mail_sink
from dev.seed import seed_app_logins
from dev.settings import create_dev_settings
from going_twice.http_server import create_server_config, serve_until_stopped
from going_twice.service_factory import open_services
from going_twice.settings import Settings
from going_twice.worker import create_scheduler, run_scheduler

UPLOAD_DIRECTORY = Path(__file__).parents[1] / "uploads"
# Under the default limit, the many users of end-to-end tests would lengthen the sync intervals.
EBAY_DAILY_CALL_LIMIT = 1_000_000


def create_server_settings(database_url: str, public_url: str, smtp_port: int) -> Settings:
    ebay_url = public_url + FAKE_EBAY_PATH
    settings = create_dev_settings(
        database_url=database_url,
        public_url=public_url,
        ebay_url=ebay_url,
        smtp_port=smtp_port,
        upload_directory=UPLOAD_DIRECTORY,
    )
    return settings.model_copy(
        update={"ebay_listing_url": ebay_url, "ebay_daily_call_limit": EBAY_DAILY_CALL_LIMIT}
    )


def print_addresses(public_url: str) -> None:
    print(
        f"API        {public_url}",
        f"Fake eBay  {public_url}{FAKE_EBAY_PATH}/",
        f"Mail       {public_url}/dev/mail",
        "Logins     dev/logins.json",
        sep="\n",
        flush=True,
    )


async def run_dev_server(database_url: str, host: str, sockets: list[socket]) -> None:
    port = sockets[0].getsockname()[1]
    public_url = f"http://{host}:{port}"
    clock = AdvanceableClock()
    push_delivery = FakePushDelivery(clock)

    async with open_mail_sink() as mail_sink:
        settings = create_server_settings(database_url, public_url, mail_sink.port)
        fake_ebay = FakeEbay(clock, settings)
        dev_routers = [
            create_clock_router(clock),
            create_mail_router(mail_sink),
            create_push_router(push_delivery),
        ]
        async with open_services(settings, clock) as production_services:
            services = replace(production_services, push_delivery=push_delivery)
            await seed_app_logins(services.session_factory, clock.get_current_time())
            await seed_marketplace(services, fake_ebay)

            app = create_dev_app(services, fake_ebay, dev_routers)
            async with run_scheduler(create_scheduler(services)):
                print_addresses(public_url)
                await serve_until_stopped(create_server_config(app, host, port), sockets)
