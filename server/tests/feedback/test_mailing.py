import asyncio
from datetime import timedelta
from functools import partial

import pytest

from dev.mail_sink import get_message_text
from going_twice.feedback.mailing import mail_due_feedback
from tests.support.feedback import create_image, list_uploads, post_feedback


@pytest.fixture
def run_mail_job(settings, session_factory, services, clock):
    return partial(mail_due_feedback, settings, session_factory, services.mail_sender, clock)


async def test_feedback_goes_to_support_with_author_as_reply_to(user, run_mail_job, mail_sink):
    await post_feedback(user.client)

    await run_mail_job()

    [message] = mail_sink.messages
    assert (message["To"], message["Reply-To"]) == ("support@example.com", "user@example.com")


async def test_user_input_stays_plain_text_in_body(user, run_mail_job, mail_sink):
    response = await post_feedback(user.client, message="<b>Größe</b>\n.\nBcc: other@example.com")

    await run_mail_job()

    assert get_message_text(mail_sink.messages[0]).splitlines() == [
        "<b>Größe</b>",
        ".",
        "Bcc: other@example.com",
        "",
        "Sent by: user@example.com",
        "Sent at: 2027-01-10 18:00 UTC",
        "App version: 1.0.0 (7)",
        f"Feedback id: {response.json()['id']}",
    ]


async def test_screenshot_is_attached(user, run_mail_job, mail_sink):
    image = create_image("JPEG")
    await post_feedback(user.client, image)

    await run_mail_job()

    [attachment] = mail_sink.messages[0].iter_attachments()
    assert (attachment.get_content_type(), attachment.get_content()) == ("image/jpeg", image)


async def test_text_is_mailed_when_screenshot_is_missing(user, settings, run_mail_job, mail_sink):
    await post_feedback(user.client, create_image("PNG"))
    list_uploads(settings)[0].unlink()

    await run_mail_job()

    assert get_message_text(mail_sink.messages[0]).startswith("The countdown stopped.")


async def test_mailed_feedback_is_not_mailed_again(user, clock, run_mail_job, mail_sink):
    await post_feedback(user.client)
    await run_mail_job()
    clock.advance_time(timedelta(days=1))

    await run_mail_job()

    assert len(mail_sink.messages) == 1


async def test_two_workers_mail_each_feedback_once(user, run_mail_job, mail_sink):
    for _ in range(5):
        await post_feedback(user.client)

    await asyncio.gather(run_mail_job(), run_mail_job())

    assert len(mail_sink.messages) == 5


@pytest.mark.parametrize(("delay_seconds", "expected_message_count"), [(4, 0), (5, 1)])
async def test_smtp_failure_is_retried_after_five_seconds(
    user, clock, run_mail_job, mail_sink, delay_seconds, expected_message_count
):
    await post_feedback(user.client)
    mail_sink.is_available = False
    await run_mail_job()
    mail_sink.is_available = True
    clock.advance_time(timedelta(seconds=delay_seconds))

    await run_mail_job()

    assert len(mail_sink.messages) == expected_message_count


@pytest.mark.parametrize(("delay_seconds", "expected_message_count"), [(19, 0), (20, 1)])
async def test_retry_delay_grows_with_each_failure(
    user, clock, run_mail_job, mail_sink, delay_seconds, expected_message_count
):
    await post_feedback(user.client)
    mail_sink.is_available = False
    for _ in range(2):
        await run_mail_job()
        clock.advance_time(timedelta(seconds=delay_seconds))
    mail_sink.is_available = True

    await run_mail_job()

    assert len(mail_sink.messages) == expected_message_count
