"""Route dependencies that read what `create_app` stored on the application.

They are coroutines because FastAPI runs a synchronous dependency in a thread.
"""

from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from going_twice.clock import Clock
from going_twice.database import SessionFactory
from going_twice.mail import MailSender
from going_twice.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.services.settings
    return settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.services.session_factory
    return session_factory


async def get_mail_sender(connection: HTTPConnection) -> MailSender:
    mail_sender: MailSender = connection.app.state.services.mail_sender
    return mail_sender


async def get_current_time(connection: HTTPConnection) -> datetime:
    clock: Clock = connection.app.state.services.clock
    return clock.get_current_time()


SettingsDependency = Annotated[Settings, Depends(get_settings)]
SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]
MailSenderDependency = Annotated[MailSender, Depends(get_mail_sender)]
CurrentTimeDependency = Annotated[datetime, Depends(get_current_time)]
