"""Starts the server's commands as child processes, for tests and benchmarks."""

import asyncio
import os
import re
import signal
import sys
from asyncio.subprocess import Process
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import psutil
from pydantic import SecretStr

from going_twice.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
CONSOLE_SCRIPT = str(Path(sys.executable).with_name("going-twice"))
API_COMMAND = [CONSOLE_SCRIPT, "api", "--port", "0"]
API_READY_PATTERN = r"running on (http://\S+)"
WORKER_COMMAND = [CONSOLE_SCRIPT, "worker"]
WORKER_READY_PATTERN = "Worker started: job_group=alerts"
OUTPUT_TIMEOUT_SECONDS = 60


def convert_to_environment(settings: Settings) -> dict[str, str]:
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }


@asynccontextmanager
async def start_process(
    command: Sequence[str], environment: Mapping[str, str]
) -> AsyncIterator[Process]:
    process = await asyncio.create_subprocess_exec(
        *command,
        cwd=SERVER_DIRECTORY,
        # Without cached bytecode, each start compiles every dependency for several seconds.
        env={**os.environ, "PYTHONDONTWRITEBYTECODE": "", **environment},
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    try:
        yield process
    finally:
        if process.returncode is None:
            signal_process_tree(process, signal.SIGKILL)
        await process.communicate()


def signal_process_tree(process: Process, signal_number: signal.Signals) -> None:
    """Signal `process` and its children, as the failure of their host would affect them."""
    members = []
    with suppress(psutil.NoSuchProcess):
        parent = psutil.Process(process.pid)
        members = [parent, *parent.children()]
    for member in members:
        with suppress(psutil.NoSuchProcess):
            member.send_signal(signal_number)


async def wait_for_output(process: Process, pattern: str) -> re.Match[str]:
    """Read the output of `process` until a line matches `pattern`, and return the match."""
    assert process.stdout is not None
    lines = []
    async with asyncio.timeout(OUTPUT_TIMEOUT_SECONDS):
        async for line in process.stdout:
            lines.append(line.decode())
            if match := re.search(pattern, lines[-1]):
                return match
    raise AssertionError(f"The process exited without printing {pattern!r}:\n{''.join(lines)}")


@asynccontextmanager
async def forward_warnings(process: Process) -> AsyncIterator[None]:
    """Print the log of `process` above INFO. A process blocks once its unread pipe is full."""

    async def print_lines() -> None:
        assert process.stdout is not None
        async for line in process.stdout:
            if b" INFO " not in line:
                print(f"[pid {process.pid}] {line.decode()}", end="", file=sys.stderr)

    printing_task = asyncio.create_task(print_lines())
    try:
        yield
    finally:
        printing_task.cancel()
        await asyncio.wait([printing_task])
