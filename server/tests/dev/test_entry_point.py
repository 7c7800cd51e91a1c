import sys
from contextlib import asynccontextmanager
from datetime import datetime, timedelta

import httpx
import pytest

from dev.databases import create_temporary_database
from dev.processes import start_process, wait_for_output
from tests.support.users import create_bearer_headers, post_sign_in

DEV_COMMAND = [sys.executable, "-m", "dev"]
PREVIEW_ORIGIN = "http://localhost:8082"


@asynccontextmanager
async def start_dev_server(database_url, *arguments):
    environment = {"DATABASE_URL": database_url, "DEV_HOST": "127.0.0.1", "DEV_API_PORT": "0"}
    async with start_process([*DEV_COMMAND, *arguments], environment) as process:
        api_url = (await wait_for_output(process, r"^API +(\S+)")).group(1)
        async with httpx.AsyncClient(base_url=api_url, timeout=30, trust_env=False) as client:
            yield client
        process.terminate()
        await process.wait()


async def sign_in_collector(client):
    response = await post_sign_in(client, "collector@example.com", "going-twice-dev")
    return create_bearer_headers(response.json()["token"])


async def get_server_time(client):
    return datetime.fromisoformat((await client.get("/health")).headers["X-Server-Time"])


@pytest.fixture(scope="module")
async def dev_client():
    with create_temporary_database() as database_url:
        async with start_dev_server(database_url, "--reset-database") as client:
            yield client


async def test_collector_login_has_watchlist(dev_client):
    response = await dev_client.get("/watchlist", headers=await sign_in_collector(dev_client))

    assert len(response.json()["items"]) > 30


async def test_clock_route_advances_server_time(dev_client):
    start_time = await get_server_time(dev_client)

    await dev_client.post("/dev/clock/advance", json={"seconds": 60})

    assert await get_server_time(dev_client) - start_time >= timedelta(seconds=60)


async def test_preview_can_read_api_headers(dev_client):
    response = await dev_client.get("/health", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers["Access-Control-Expose-Headers"] == "X-Server-Time, ETag, Retry-After"


@pytest.mark.parametrize(
    ("origin", "expected_status"), [(PREVIEW_ORIGIN, 200), ("http://localhost.example.com", 400)]
)
async def test_only_local_origin_passes_preflight(dev_client, origin, expected_status):
    response = await dev_client.options(
        "/auth/signup",
        headers={
            "Origin": origin,
            "Access-Control-Request-Method": "POST",
            "Access-Control-Request-Headers": "authorization, x-forwarded-for",
        },
    )

    assert response.status_code == expected_status


async def test_session_and_link_survive_restart():
    with create_temporary_database() as database_url:
        async with start_dev_server(database_url) as client:
            headers = await sign_in_collector(client)

        async with start_dev_server(database_url) as client:
            response = await client.post("/sync", headers=headers)

    assert (response.status_code, response.json()["status"]) == (200, "active")


async def test_unreachable_postgresql_is_named_in_one_line(tmp_path):
    environment = {"DATABASE_URL": f"postgresql:///app?host={tmp_path}", "DEV_API_PORT": "0"}

    async with start_process(DEV_COMMAND, environment) as process:
        output, _ = await process.communicate()

    [line] = output.decode().splitlines()
    assert line.startswith("PostgreSQL must be running at DATABASE_URL")
