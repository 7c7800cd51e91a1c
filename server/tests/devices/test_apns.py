import asyncio
import socket
from datetime import timedelta
from functools import partial

import httpx
import pytest

from dev.fake_apns import ErrorReply
from going_twice.devices.delivery import InvalidPushTokenError, PushAddress, PushDeliveryError
from tests.support.clock import START_TIME, FrozenClock
from tests.support.push import ADDRESS, create_alert_push
from tests.support.tcp_proxy import open_tcp_proxy

PUSH = create_alert_push()


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(39, 1), (61, 2)])
async def test_provider_token_is_reused_until_it_is_old(
    apns, fake_apns, clock, elapsed_minutes, expected_token_count
):
    await apns.send_push(ADDRESS, PUSH)
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    await apns.send_push(ADDRESS, PUSH)

    tokens = {request.headers["authorization"] for request in fake_apns.accepted_pushes}
    assert len(tokens) == expected_token_count


async def test_provider_token_that_apns_reports_expired_is_renewed(create_apns, fake_apns):
    slow_clock = FrozenClock(START_TIME - timedelta(minutes=70))
    apns = create_apns(slow_clock)
    slow_clock.advance_time(timedelta(minutes=30))
    with pytest.raises(PushDeliveryError, match="ExpiredProviderToken"):
        await apns.send_push(ADDRESS, PUSH)

    await apns.send_push(ADDRESS, PUSH)

    assert len(fake_apns.accepted_pushes) == 1


async def test_unregistered_token_reports_invalidation_time(apns, fake_apns):
    fake_apns.unregistered_tokens[ADDRESS.token] = START_TIME - timedelta(days=1)

    with pytest.raises(InvalidPushTokenError) as error_info:
        await apns.send_push(ADDRESS, PUSH)

    assert error_info.value.invalidated_at == START_TIME - timedelta(days=1)


async def test_malformed_token_is_invalid(apns):
    with pytest.raises(InvalidPushTokenError, match="BadDeviceToken"):
        await apns.send_push(PushAddress("not-hexadecimal", ADDRESS.environment), PUSH)


@pytest.mark.parametrize(
    "error_reply",
    [
        ErrorReply(429, "TooManyRequests"),
        ErrorReply(500, "InternalServerError"),
        ErrorReply(503, "ServiceUnavailable"),
    ],
)
async def test_transient_error_does_not_invalidate_token(apns, fake_apns, error_reply):
    fake_apns.error_reply = error_reply

    with pytest.raises(PushDeliveryError, match=error_reply.reason) as error_info:
        await apns.send_push(ADDRESS, PUSH)

    assert error_info.type is PushDeliveryError


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"apns_key_id": "OTHERKEY12"}, "InvalidProviderToken"),
        ({"apns_team_id": "OTHERTEAM1"}, "InvalidProviderToken"),
        ({"apns_topic": "com.example.other"}, "TopicDisallowed"),
    ],
)
async def test_configuration_error_names_its_reason(create_apns, overrides, expected_reason):
    with pytest.raises(PushDeliveryError, match=expected_reason):
        await create_apns(**overrides).send_push(ADDRESS, PUSH)


async def test_oversized_payload_is_a_delivery_error(apns):
    with pytest.raises(PushDeliveryError, match="PayloadTooLarge"):
        await apns.send_push(ADDRESS, create_alert_push(body="X" * 4096))


async def test_refused_connection_is_a_delivery_error(create_apns):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        apns = create_apns(apns_production_url=f"http://127.0.0.1:{closed_socket.getsockname()[1]}")

        with pytest.raises(PushDeliveryError, match="Connect"):
            await apns.send_push(ADDRESS, PUSH)


async def test_pushes_are_accepted_after_idle_connection_was_closed(
    create_apns, fake_apns, settings
):
    url = httpx.URL(fake_apns.configure_settings(settings).apns_production_url)
    async with open_tcp_proxy(partial(asyncio.open_connection, url.host, url.port)) as proxy:
        apns = create_apns(apns_production_url=str(url.copy_with(port=proxy.port)))
        await apns.send_push(ADDRESS, PUSH)
        proxy.cut_connections()
        proxy.restore_connections()

        await asyncio.gather(*(apns.send_push(ADDRESS, PUSH) for _ in range(40)))

    assert len(fake_apns.accepted_pushes) == 41


async def test_more_pushes_than_streams_are_all_accepted(apns, fake_apns):
    large_push = create_alert_push(body="X" * 3000)

    await asyncio.gather(*(apns.send_push(ADDRESS, large_push) for _ in range(250)))

    assert len(fake_apns.accepted_pushes) == 250


async def test_cancelled_pushes_do_not_break_the_connection(apns, fake_apns):
    await apns.send_push(ADDRESS, PUSH)
    arrival_barrier, reply_event = asyncio.Barrier(101), asyncio.Event()
    fake_apns.delay_reply = lambda: asyncio.gather(arrival_barrier.wait(), reply_event.wait())
    cancelled_pushes = asyncio.gather(*(apns.send_push(ADDRESS, PUSH) for _ in range(100)))
    queued_push = asyncio.create_task(
        apns.send_push(PushAddress("b2b2", ADDRESS.environment), PUSH)
    )
    await arrival_barrier.wait()
    fake_apns.delay_reply = None

    cancelled_pushes.cancel()
    with pytest.raises(asyncio.CancelledError):
        await cancelled_pushes
    reply_event.set()
    await queued_push

    assert "b2b2" in [request.device_token for request in fake_apns.accepted_pushes]
