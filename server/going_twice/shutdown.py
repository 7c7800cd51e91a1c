"""Graceful shutdown of the API and the worker."""

import asyncio
import signal

# Below the 10 s after which container runtimes send SIGKILL.
SHUTDOWN_TIMEOUT_SECONDS = 8


def capture_stop_signals() -> asyncio.Event:
    """Make SIGINT and SIGTERM set the returned event instead of ending the process."""
    stop_event = asyncio.Event()
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(stop_signal, stop_event.set)
    return stop_event
