from io import BytesIO

from PIL import Image


def create_image(image_format):
    buffer = BytesIO()
    Image.new("RGB", (4, 4)).save(buffer, image_format)
    return buffer.getvalue()


async def post_feedback(client, screenshot=None, file_name="screenshot.png", **field_overrides):
    fields = {"category": "bug", "message": "The countdown stopped.", "appVersion": "1.0.0 (7)"}
    parts = {name: (None, value) for name, value in (fields | field_overrides).items()}
    if screenshot is not None:
        parts["screenshot"] = (file_name, screenshot, "image/png")
    return await client.post("/feedback", files=parts)


def list_uploads(settings):
    return [path for path in settings.upload_directory.rglob("*") if path.is_file()]
