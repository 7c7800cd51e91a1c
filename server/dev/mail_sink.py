"""An SMTP server that keeps each message in memory instead of delivering it."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session


class MailSink:
    def __init__(self) -> None:
        self.port = 0
        self.messages: list[EmailMessage] = []
        self.is_available = True

    # aiosmtpd finds its hook by this name.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if not self.is_available:
            return "451 Service unavailable"
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, EmailMessage, policy=policy.default))
        return "250 OK"


def get_message_text(message: EmailMessage) -> str:
    body = message.get_body(preferencelist=["plain"])
    return str(body.get_content()).replace("\r\n", "\n") if body else ""


@asynccontextmanager
async def open_mail_sink() -> AsyncIterator[MailSink]:
    """Listen on a free loopback port."""
    mail_sink = MailSink()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mail_sink, hostname="localhost"), host="127.0.0.1", port=0
    )
    async with server:
        mail_sink.port = server.sockets[0].getsockname()[1]
        yield mail_sink
