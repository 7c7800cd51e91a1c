"""Runs a worker as two processes, so that the computation of syncs cannot delay an alert.

Each process stops when the other one exits.
"""

import asyncio
import logging
import multiprocessing
import signal
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from multiprocessing.process import BaseProcess

import uvloop

from going_twice.clock import SystemClock
from going_twice.service_factory import open_services
from going_twice.settings import Settings
from going_twice.shutdown import capture_stop_signals
from going_twice.worker import JobGroup, create_scheduler, run_scheduler

logger = logging.getLogger(__name__)


def run_worker(settings: Settings) -> None:
    # Forking is safe here, because no thread, event loop or connection exists yet.
    background_process = multiprocessing.get_context("fork").Process(
        target=lambda: uvloop.run(_run_background_process(settings)), daemon=True
    )
    background_process.start()
    uvloop.run(_run_alert_process(settings, background_process))
    background_process.join()
    if background_process.exitcode not in (0, -signal.SIGTERM):
        sys.exit(f"The background process exited with code {background_process.exitcode}")


async def _run_alert_process(settings: Settings, background_process: BaseProcess) -> None:
    stop_event = _create_stop_event(background_process)
    async with _run_jobs(settings, JobGroup.ALERTS):
        await stop_event.wait()
        background_process.terminate()


async def _run_background_process(settings: Settings) -> None:
    alert_process = multiprocessing.parent_process()
    assert alert_process is not None
    stop_event = _create_stop_event(alert_process)
    async with _run_jobs(settings, JobGroup.BACKGROUND):
        await stop_event.wait()


def _create_stop_event(other_process: BaseProcess) -> asyncio.Event:
    """Return an event that a stop signal or the exit of `other_process` sets."""
    stop_event, loop = capture_stop_signals(), asyncio.get_running_loop()

    def handle_exit() -> None:
        loop.remove_reader(other_process.sentinel)
        stop_event.set()

    loop.add_reader(other_process.sentinel, handle_exit)
    return stop_event


@asynccontextmanager
async def _run_jobs(settings: Settings, job_group: JobGroup) -> AsyncIterator[None]:
    async with (
        open_services(settings, SystemClock()) as services,
        run_scheduler(create_scheduler(services, [job_group])),
    ):
        logger.info("Worker started: job_group=%s", job_group)
        yield
    logger.info("Worker stopped: job_group=%s", job_group)
