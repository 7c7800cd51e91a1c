import pytest

from going_twice.feedback.models import Feedback
from tests.support.database import load_rows
from tests.support.feedback import create_image, list_uploads, post_feedback

FIVE_MEGABYTES = 5 * 1024 * 1024


async def test_feedback_requires_session(client):
    response = await post_feedback(client)

    assert response.status_code == 401


async def test_feedback_is_stored_for_its_author(user, other_user, session_factory):
    response = await post_feedback(user.client, category="idea", message="Add <b>lots</b> 🃏")

    [feedback] = await load_rows(session_factory, Feedback)
    assert (response.status_code, response.json()) == (201, {"id": str(feedback.id)})
    assert feedback.model_dump(include={"user_id", "category", "message", "app_version"}) == {
        "user_id": user.id,
        "category": "idea",
        "message": "Add <b>lots</b> 🃏",
        "app_version": "1.0.0 (7)",
    }


@pytest.mark.parametrize(
    "message", ["x" * 10, "🃏" * 2000, "x\r\n" * 999 + "xx"], ids=["shortest", "longest", "crlf"]
)
async def test_message_at_length_limit_is_accepted(user, message):
    response = await post_feedback(user.client, message=message)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("message", "  123456789  ", "Write at least 10 characters."),
        pytest.param("message", "x" * 2001, "Write at most 2,000 characters.", id="too-long"),
        ("message", "0123456789\x00", "This contains a character that can’t be saved."),
        ("category", "praise", "Input should be 'bug', 'idea' or 'other'."),
        ("appVersion", "1" * 65, "String should have at most 64 characters."),
    ],
)
async def test_invalid_field_is_named(user, field_name, value, expected_message):
    response = await post_feedback(user.client, **{field_name: value})

    assert response.json()["fieldErrors"] == {field_name: expected_message}


@pytest.mark.parametrize(("image_format", "expected_suffix"), [("PNG", ".png"), ("JPEG", ".jpeg")])
async def test_screenshot_is_stored_by_its_content(user, settings, image_format, expected_suffix):
    image = create_image(image_format)

    await post_feedback(user.client, image)

    [path] = list_uploads(settings)
    assert (path.suffix, path.read_bytes()) == (expected_suffix, image)


async def test_server_names_screenshot_file(user, settings):
    await post_feedback(user.client, create_image("PNG"), file_name="../chosen.html")

    [path] = list_uploads(settings)
    assert path.parent == settings.upload_directory / str(user.id)
    assert "chosen" not in path.name


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", create_image("GIF")], ids=["empty", "svg", "gif"]
)
async def test_other_content_declared_as_png_is_rejected(user, content):
    response = await post_feedback(user.client, content)

    assert response.json()["fieldErrors"] == {"screenshot": "Choose a PNG or JPEG image."}


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(FIVE_MEGABYTES, 201), (FIVE_MEGABYTES + 1, 422), (2 * FIVE_MEGABYTES, 413)],
)
async def test_screenshot_is_limited_to_five_megabytes(user, byte_count, expected_status):
    response = await post_feedback(user.client, create_image("PNG").ljust(byte_count, b"\0"))

    assert response.status_code == expected_status


async def test_feedback_is_limited_to_ten_an_hour_per_user(user, other_user):
    statuses = [(await post_feedback(user.client)).status_code for _ in range(11)]

    assert statuses == [201] * 10 + [429]
    assert (await post_feedback(other_user.client)).status_code == 201
