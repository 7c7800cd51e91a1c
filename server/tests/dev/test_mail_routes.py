from email.message import EmailMessage

import pytest

from dev.mail_routes import create_router


@pytest.fixture(autouse=True)
async def receive_message(app, services, mail_sink):
    app.include_router(create_router(mail_sink))
    message = EmailMessage()
    message["Subject"] = "Subject"
    message.set_content("<b>Text</b>")
    await services.mail_sender.send_message("user@example.com", message)


async def test_message_list_has_recipient_and_text(client):
    [message] = (await client.get("/dev/mail/messages")).json()["messages"]

    assert (message["to"], message["text"]) == ("user@example.com", "<b>Text</b>\n")


async def test_page_escapes_message_text(client):
    response = await client.get("/dev/mail")

    assert "&lt;b&gt;Text&lt;/b&gt;" in response.text
