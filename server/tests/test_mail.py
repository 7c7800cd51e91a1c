import socket
from email.message import EmailMessage

import pytest

from going_twice.mail import MailDeliveryError, SmtpMailSender


async def send_empty_message(settings, **setting_overrides):
    mail_sender = SmtpMailSender(settings.model_copy(update=setting_overrides))
    await mail_sender.send_message("user@example.com", EmailMessage())


async def test_message_has_headers_that_mail_providers_require(settings, mail_sink):
    await send_empty_message(settings)

    assert mail_sink.messages[0].keys() == ["From", "To", "Date", "Message-ID"]


async def test_refused_connection_raises_delivery_error(settings):
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))

        with pytest.raises(MailDeliveryError, match="SMTPConnectError"):
            await send_empty_message(settings, smtp_port=non_listening_socket.getsockname()[1])


async def test_server_without_tls_receives_no_credentials(settings):
    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        await send_empty_message(settings, smtp_username="username")
