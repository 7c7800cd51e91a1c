import httpx
import pytest

from dev.databases import create_temporary_database
from dev.processes import (
    API_COMMAND,
    API_READY_PATTERN,
    CONSOLE_SCRIPT,
    WORKER_COMMAND,
    WORKER_READY_PATTERN,
    convert_to_environment,
    start_process,
    wait_for_output,
)
from tests.support.database import refuse_connections


@pytest.fixture
def environment(settings, session_factory):
    return convert_to_environment(settings)


async def run_migrate(database_url):
    async with start_process(
        [CONSOLE_SCRIPT, "migrate"], {"DATABASE_URL": database_url}
    ) as process:
        output, _ = await process.communicate()
    return output.decode()


async def test_migrate_needs_only_database_url():
    with create_temporary_database() as database_url:
        output = await run_migrate(database_url)

    assert "Running upgrade 0003 -> 0004" in output


async def test_migrate_names_unreachable_database(database_url):
    with refuse_connections(database_url):
        output = await run_migrate(database_url)

    assert output.startswith("Cannot migrate the PostgreSQL database at DATABASE_URL")


@pytest.mark.parametrize(
    ("command", "ready_pattern"),
    [(API_COMMAND, API_READY_PATTERN), (WORKER_COMMAND, WORKER_READY_PATTERN)],
    ids=["api", "worker"],
)
async def test_process_exits_cleanly_on_sigterm(environment, command, ready_pattern):
    async with start_process(command, environment) as process:
        await wait_for_output(process, ready_pattern)

        process.terminate()

        assert await process.wait() == 0


async def test_access_log_omits_authorization_code(environment):
    async with (
        start_process(API_COMMAND, environment) as process,
        httpx.AsyncClient(trust_env=False) as client,
    ):
        api_url = (await wait_for_output(process, API_READY_PATTERN)).group(1)

        await client.get(f"{api_url}/marketplace/callback?code=secret&state=secret")

        logged_target = (await wait_for_output(process, r"GET (\S+)")).group(1)
    assert logged_target == "/marketplace/callback?[redacted]"
