"""Creates the app logins that the repository's dev/logins.json lists."""

import json
from contextlib import suppress
from datetime import datetime
from pathlib import Path

from going_twice.accounts.credentials import EmailTakenError, sign_up_user
from going_twice.database import SessionFactory

LOGINS_PATH = Path(__file__).parents[2] / "dev" / "logins.json"


async def seed_app_logins(session_factory: SessionFactory, current_time: datetime) -> None:
    for login in json.loads(LOGINS_PATH.read_text())["appLogins"]:
        with suppress(EmailTakenError):
            await sign_up_user(session_factory, login["email"], login["password"], current_time)
