"""Outgoing e-mail."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import urlsplit

import aiosmtplib

from going_twice.settings import Settings

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 20


class MailDeliveryError(Exception):
    """The SMTP server was unreachable or refused the message."""


class MailSender(Protocol):
    async def send_message(self, recipient: str, message: EmailMessage) -> None:
        """Send `message` to `recipient`, or raise `MailDeliveryError`."""


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, recipient: str, message: EmailMessage) -> None:
        settings = self._settings
        message["From"] = settings.mail_from
        message["To"] = recipient
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)

        uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        # Credentials are never sent in clear text. Without them, STARTTLS is used if offered.
        requires_start_tls = settings.smtp_username is not None and not uses_implicit_tls
        try:
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value(),
                use_tls=uses_implicit_tls,
                start_tls=True if requires_start_tls else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(repr(error)) from error
