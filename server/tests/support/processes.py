import asyncio
import os
import re
import sys
from contextlib import asynccontextmanager
from pathlib import Path

from pydantic import SecretStr

SERVER_DIRECTORY = Path(__file__).parents[2]
CONSOLE_SCRIPT = Path(sys.executable).with_name("going-twice")
OUTPUT_TIMEOUT_SECONDS = 60


def convert_to_environment(settings):
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }


@asynccontextmanager
async def start_process(command, environment):
    process = await asyncio.create_subprocess_exec(
        *command,
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    try:
        yield process
    finally:
        if process.returncode is None:
            process.kill()
        await process.communicate()


async def wait_for_output(process, pattern):
    """Read the output of `process` until a line matches `pattern`, and return the match."""
    lines = []
    async with asyncio.timeout(OUTPUT_TIMEOUT_SECONDS):
        async for line in process.stdout:
            lines.append(line.decode())
            if match := re.search(pattern, lines[-1]):
                return match
    raise AssertionError(f"The process exited without printing {pattern!r}:\n{''.join(lines)}")
