"""Uploaded screenshots, stored in one directory per user."""

import asyncio
import shutil
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile

from going_twice.errors import FieldValidationError

MAX_SCREENSHOT_MEGABYTES = 5
MAX_SCREENSHOT_BYTES = MAX_SCREENSHOT_MEGABYTES * 1024 * 1024
SIGNATURES_BY_FORMAT = {"png": b"\x89PNG\r\n\x1a\n", "jpeg": b"\xff\xd8\xff"}


@dataclass(frozen=True)
class Screenshot:
    content: bytes
    # Both the file extension and the MIME subtype.
    image_format: str


async def parse_screenshot(upload: UploadFile) -> Screenshot:
    """Identify `upload` by its content. Its file name and content type are ignored."""
    content = await upload.read()
    if len(content) > MAX_SCREENSHOT_BYTES:
        raise FieldValidationError(
            "screenshot", f"Choose an image of at most {MAX_SCREENSHOT_MEGABYTES} MB."
        )
    for image_format, signature in SIGNATURES_BY_FORMAT.items():
        if content.startswith(signature):
            return Screenshot(content, image_format)
    raise FieldValidationError("screenshot", "Choose a PNG or JPEG image.")


async def save_screenshot(upload_directory: Path, user_id: UUID, screenshot: Screenshot) -> str:
    """Return the new file's path, relative to `upload_directory`."""
    relative_path = f"{user_id}/{uuid4()}.{screenshot.image_format}"
    path = upload_directory / relative_path
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(screenshot.content)
    return relative_path


async def load_screenshot(upload_directory: Path, relative_path: str) -> Screenshot:
    path = upload_directory / relative_path
    async with aiofiles.open(path, "rb") as file:
        return Screenshot(await file.read(), image_format=path.suffix.removeprefix("."))


async def delete_user_screenshots(upload_directory: Path, user_id: UUID) -> None:
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, upload_directory / str(user_id))
