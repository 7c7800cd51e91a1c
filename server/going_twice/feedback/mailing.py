"""Mails stored feedback to support, and retries until the SMTP server accepts it."""

import logging
from datetime import datetime, timedelta
from email.message import EmailMessage
from pathlib import Path

from sqlmodel import col, select, update

from going_twice.accounts.models import User
from going_twice.clock import Clock
from going_twice.database import SessionFactory
from going_twice.feedback.models import Feedback
from going_twice.feedback.screenshots import load_screenshot
from going_twice.mail import MailDeliveryError, MailSender
from going_twice.settings import Settings

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(minutes=2)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(hours=1)


async def claim_due_feedback(
    session_factory: SessionFactory, current_time: datetime
) -> tuple[Feedback, str] | None:
    """Return a due row and its author's address. Its next attempt time serves as the lease."""
    async with session_factory.begin() as session:
        rows = await session.exec(
            select(Feedback, User.email)
            .join(User)
            .where(col(Feedback.next_mail_attempt_at) <= current_time)
            .order_by(col(Feedback.next_mail_attempt_at))
            .limit(1)
            .with_for_update(of=Feedback, skip_locked=True)
        )
        row = rows.first()
        if row is None:
            return None
        feedback, author_email = row
        feedback.mail_attempt_count += 1
        feedback.next_mail_attempt_at = current_time + LEASE_DURATION
        return feedback, author_email


async def create_feedback_message(
    feedback: Feedback, author_email: str, upload_directory: Path
) -> EmailMessage:
    message = EmailMessage()
    message["Subject"] = f"Going Twice feedback: {feedback.category}"
    message["Reply-To"] = author_email
    message.set_content(
        f"{feedback.message}\n\n"
        f"Sent by: {author_email}\n"
        f"Sent at: {feedback.created_at:%Y-%m-%d %H:%M} UTC\n"
        f"App version: {feedback.app_version}\n"
        f"Feedback id: {feedback.id}\n"
    )
    if feedback.screenshot_path is None:
        return message

    try:
        screenshot = await load_screenshot(upload_directory, feedback.screenshot_path)
    except FileNotFoundError:
        logger.error("UPLOAD_DIRECTORY lacks the screenshot of feedback %s", feedback.id)
        return message
    message.add_attachment(
        screenshot.content,
        maintype="image",
        subtype=screenshot.image_format,
        filename=f"screenshot.{screenshot.image_format}",
    )
    return message


async def mail_due_feedback(
    settings: Settings, session_factory: SessionFactory, mail_sender: MailSender, clock: Clock
) -> None:
    while claim := await claim_due_feedback(session_factory, clock.get_current_time()):
        feedback, author_email = claim
        message = await create_feedback_message(feedback, author_email, settings.upload_directory)
        next_attempt_at = None
        try:
            await mail_sender.send_message(settings.support_email, message)
        except MailDeliveryError as error:
            logger.warning("Mailing feedback %s failed and will be retried: %s", feedback.id, error)
            retry_delay = min(FIRST_RETRY_DELAY * feedback.mail_attempt_count**2, MAX_RETRY_DELAY)
            next_attempt_at = clock.get_current_time() + retry_delay
        async with session_factory.begin() as session:
            await session.exec(
                update(Feedback)
                .where(col(Feedback.id) == feedback.id)
                .values(next_mail_attempt_at=next_attempt_at)
            )
