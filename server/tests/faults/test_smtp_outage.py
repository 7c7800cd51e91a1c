import asyncio
from functools import partial

import pytest

from dev.mail_sink import get_message_text
from dev.phone import create_linked_phone
from tests.support.faults import wait_until
from tests.support.tcp_proxy import open_tcp_proxy

FEEDBACK_FIELDS = {"category": "bug", "message": "The countdown stopped.", "appVersion": "1.0.0"}


@pytest.fixture
async def proxy(deployment):
    """The route to the SMTP server, which starts cut."""
    connect_upstream = partial(asyncio.open_connection, "127.0.0.1", deployment.mail_sink.port)
    async with open_tcp_proxy(connect_upstream) as proxy:
        proxy.cut_connections()
        yield proxy


async def test_feedback_sent_during_outage_is_mailed_after_it(deployment, phone, proxy):
    await deployment.start_worker(smtp_port=proxy.port)
    await phone.send_request("POST", "/feedback", data=FEEDBACK_FIELDS)
    await wait_until(lambda: proxy.refused_connection_count)

    proxy.restore_connections()

    [message] = await wait_until(lambda: deployment.mail_sink.messages)
    assert get_message_text(message).startswith("The countdown stopped.")


async def test_reset_code_can_be_requested_again_after_outage(deployment, proxy):
    phone = await create_linked_phone(deployment, await deployment.start_api(smtp_port=proxy.port))
    await phone.call_api("POST", "/auth/forgot", email=phone.email)
    await wait_until(lambda: proxy.refused_connection_count)

    proxy.restore_connections()
    await phone.call_api("POST", "/auth/forgot", email=phone.email)

    [message] = await wait_until(lambda: deployment.mail_sink.messages)
    assert message["Subject"] == "Reset your Going Twice password"
