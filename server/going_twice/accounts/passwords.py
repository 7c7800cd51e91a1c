"""Argon2 password hashing, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Each hash allocates 64 MiB, so the number of threads bounds the memory of a sign-in burst.
HASHING_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password-hashing")
CRYPT_CONTEXT = CryptContext(schemes=["argon2"])


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they type an accented letter as one code point or as two."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        HASHING_EXECUTOR, CRYPT_CONTEXT.hash, normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None gives False in the same time as a wrong `password` does."""
    return await asyncio.get_running_loop().run_in_executor(
        HASHING_EXECUTOR, CRYPT_CONTEXT.verify, normalize_password(password), password_hash
    )
