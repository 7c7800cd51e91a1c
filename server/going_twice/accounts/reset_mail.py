"""The e-mail that carries a password reset code."""

import logging
from email.message import EmailMessage

from going_twice.accounts.password_reset import RESET_CODE_LIFETIME_MINUTES
from going_twice.mail import MailDeliveryError, MailSender

logger = logging.getLogger(__name__)


async def send_reset_code(mail_sender: MailSender, email: str, code: str) -> None:
    message = EmailMessage()
    message["Subject"] = "Reset your Going Twice password"
    message.set_content(
        f"Your Going Twice code is {code}\n\n"
        "Enter it in the app to choose a new password.\n"
        f"It works once and expires in {RESET_CODE_LIFETIME_MINUTES} minutes.\n\n"
        "If you didn’t ask for it, ignore this email. Your password stays the same.\n"
    )
    try:
        await mail_sender.send_message(email, message)
    except MailDeliveryError as error:
        logger.error("Sending a password reset code failed: %s", error)
