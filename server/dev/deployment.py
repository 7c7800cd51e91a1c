"""Real API and worker processes in real time, with fake remote services on loopback."""

from asyncio.subprocess import Process
from collections.abc import AsyncIterator, Sequence
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from re import Match
from tempfile import TemporaryDirectory

import httpx
from starlette.applications import Starlette

from dev.fake_apns import FakeApns, open_fake_apns
from dev.fake_ebay import FakeEbay
from dev.fake_ebay import create_app as create_fake_ebay_app
from dev.live_server import serve_on_loopback
from dev.mail_sink import MailSink, open_mail_sink
from dev.processes import (
    API_COMMAND,
    API_READY_PATTERN,
    WORKER_COMMAND,
    WORKER_READY_PATTERN,
    convert_to_environment,
    forward_warnings,
    start_process,
    wait_for_output,
)
from dev.settings import create_dev_settings
from going_twice.clock import SystemClock
from going_twice.database import SessionFactory, open_session_factory
from going_twice.settings import Settings

REQUEST_TIMEOUT_SECONDS = 60
UNLIMITED_SYNC_SETTINGS = {"sync_cooldown_seconds": 0, "ebay_daily_call_limit": 100_000_000}


@dataclass
class Deployment:
    settings: Settings
    session_factory: SessionFactory
    fake_ebay: FakeEbay
    fake_apns: FakeApns
    mail_sink: MailSink
    http_client: httpx.AsyncClient
    exit_stack: AsyncExitStack

    async def start_api(self, **setting_overrides: object) -> str:
        """Start `going-twice api` and return its URL."""
        _, match = await self._start_command(API_COMMAND, API_READY_PATTERN, setting_overrides)
        return match[1]

    async def start_worker(self, **setting_overrides: object) -> Process:
        process, _ = await self._start_command(
            WORKER_COMMAND, WORKER_READY_PATTERN, setting_overrides
        )
        return process

    async def _start_command(
        self, command: Sequence[str], ready_pattern: str, setting_overrides: dict[str, object]
    ) -> tuple[Process, Match[str]]:
        environment = convert_to_environment(self.settings.model_copy(update=setting_overrides))
        process = await self.exit_stack.enter_async_context(start_process(command, environment))
        match = await wait_for_output(process, ready_pattern)
        await self.exit_stack.enter_async_context(forward_warnings(process))
        return process, match


@asynccontextmanager
async def open_deployment(database_url: str) -> AsyncIterator[Deployment]:
    """Serve the fakes. On exit, the deployment's processes are killed."""
    clock = SystemClock()
    async with AsyncExitStack() as stack:
        # The fake eBay needs its own address, so it is mounted once the server listens.
        ebay_root_app = Starlette()
        ebay_address = await stack.enter_async_context(serve_on_loopback(ebay_root_app))
        fake_apns = await stack.enter_async_context(open_fake_apns(clock))
        mail_sink = await stack.enter_async_context(open_mail_sink())
        dev_settings = create_dev_settings(
            database_url=database_url,
            public_url="http://localhost",
            ebay_url=f"http://{ebay_address}",
            smtp_port=mail_sink.port,
            upload_directory=Path(stack.enter_context(TemporaryDirectory())),
        ).model_copy(update=UNLIMITED_SYNC_SETTINGS)
        fake_ebay = FakeEbay(clock, dev_settings)
        ebay_root_app.mount("/", create_fake_ebay_app(fake_ebay))
        http_client = httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)

        yield Deployment(
            settings=fake_apns.configure_settings(dev_settings),
            session_factory=await stack.enter_async_context(open_session_factory(database_url)),
            fake_ebay=fake_ebay,
            fake_apns=fake_apns,
            mail_sink=mail_sink,
            http_client=await stack.enter_async_context(http_client),
            exit_stack=stack,
        )
