import asyncio
from datetime import timedelta

import httpx
import pytest

from dev.live_server import serve_on_loopback
from going_twice.accounts.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit

RATE_LIMIT = RateLimit("test", max_requests=2, window=timedelta(minutes=1))


@pytest.fixture
def attempt_request(session_factory, clock):
    async def get_outcome():
        try:
            await enforce_rate_limit(session_factory, RATE_LIMIT, "a", clock.get_current_time())
        except RateLimitedError as error:
            return f"retry after {error.headers['Retry-After']}"
        return "allowed"

    return get_outcome


async def test_concurrent_requests_share_one_count(attempt_request):
    outcomes = await asyncio.gather(*(attempt_request() for _ in range(6)))

    assert outcomes.count("allowed") == 2


async def test_count_restarts_when_window_ends(attempt_request, clock):
    outcomes = []
    for _ in range(6):
        outcomes.append(await attempt_request())
        clock.advance_time(timedelta(seconds=20))

    assert outcomes == ["allowed", "allowed", "retry after 20"] * 2


@pytest.mark.parametrize(
    ("seconds", "expected_text"),
    [(1, "1 minute"), (61, "2 minutes"), (3600, "60 minutes"), (3601, "2 hours")],
)
def test_message_rounds_delay_up(seconds, expected_text):
    error = RateLimitedError(timedelta(seconds=seconds))

    assert error.message == f"Too many attempts. Try again in {expected_text}."


@pytest.mark.parametrize(
    ("path", "max_requests"),
    [
        ("/auth/signup", 30),
        ("/auth/signin", 100),
        ("/auth/forgot", 30),
        ("/auth/reset", 60),
        ("/auth/reset/verify", 60),
    ],
)
async def test_anonymous_route_is_limited_per_client_address(client, path, max_requests):
    statuses = [(await client.post(path, json={})).status_code for _ in range(max_requests + 1)]

    assert statuses[-2:] == [422, 429]


@pytest.mark.parametrize(
    ("trusted_proxy", "expected_status"), [("127.0.0.1", 422), ("127.0.0.2", 429)]
)
async def test_forwarded_address_counts_only_from_trusted_proxy(
    app, monkeypatch, trusted_proxy, expected_status
):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", trusted_proxy)

    async with serve_on_loopback(app) as address, httpx.AsyncClient(trust_env=False) as client:
        for index in range(31):
            headers = {"X-Forwarded-For": f"127.0.1.{index}"}
            response = await client.post(f"http://{address}/auth/signup", json={}, headers=headers)

    assert response.status_code == expected_status
