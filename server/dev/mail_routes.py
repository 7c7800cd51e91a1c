"""Shows the mail sink's messages: as a page for developers, and as JSON for tests."""

from base64 import b64encode
from email.message import EmailMessage
from html import escape

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.mail_sink import MailSink, get_message_text
from going_twice.schemas import ResponseModel

PAGE_HEAD = """<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Going Twice development mail</title>
<style>
  :root { color-scheme: dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; }
  article { margin: 1rem 0; padding: 1rem 1.25rem; border-radius: 12px; background: #222; }
  h2 { margin: 0; font-size: 1.1rem; }
  p { margin: 0; color: #aaa; }
  pre { margin: 1rem 0 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
  img { max-width: 100%; max-height: 24rem; margin-top: 1rem; }
</style>
<h1>Development mail</h1>
<p>Reset codes and feedback arrive here, newest first. Reload to see new messages.</p>
"""


class MailMessageResponse(ResponseModel):
    to: str
    reply_to: str | None
    subject: str
    date: str
    text: str
    # Data URLs.
    attachments: list[str]


class MailListResponse(ResponseModel):
    messages: list[MailMessageResponse]


def convert_message(message: EmailMessage) -> MailMessageResponse:
    return MailMessageResponse(
        to=message["To"],
        reply_to=message["Reply-To"],
        subject=message["Subject"],
        date=message["Date"],
        text=get_message_text(message),
        attachments=[
            f"data:{part.get_content_type()};base64,{b64encode(part.get_content()).decode()}"
            for part in message.iter_attachments()
        ],
    )


def render_message(message: MailMessageResponse) -> str:
    images = "".join(f'<img alt="Attachment" src="{escape(url)}">' for url in message.attachments)
    return (
        f"<article><h2>{escape(message.subject)}</h2>"
        f"<p>To {escape(message.to)} · {escape(message.date)}</p>"
        f"<pre>{escape(message.text)}</pre>{images}</article>"
    )


def create_router(mail_sink: MailSink) -> APIRouter:
    router = APIRouter(prefix="/dev/mail")

    @router.get("")
    async def show_mail_page() -> HTMLResponse:
        articles = [render_message(convert_message(message)) for message in mail_sink.messages]
        content = "".join(reversed(articles)) or "<article>No messages yet.</article>"
        return HTMLResponse(PAGE_HEAD + content)

    @router.get("/messages")
    async def list_mail_messages() -> MailListResponse:
        """List the messages, oldest first."""
        return MailListResponse(
            messages=[convert_message(message) for message in mail_sink.messages]
        )

    return router
