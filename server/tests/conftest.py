"""Fixtures for the whole suite: the real application on PostgreSQL, with fake remote services."""

from itertools import count

import httpx
import pytest
from sqlalchemy import MetaData

from dev.databases import create_temporary_database
from dev.fake_ebay import FakeEbay
from dev.fake_ebay import create_app as create_fake_ebay_app
from dev.fake_push import FakePushDelivery
from dev.mail_sink import open_mail_sink
from dev.settings import create_dev_settings
from going_twice.accounts.models import User
from going_twice.accounts.sessions import start_session
from going_twice.accounts.tokens import encode_token
from going_twice.database import open_session_factory
from going_twice.mail import SmtpMailSender
from going_twice.main import create_app
from going_twice.marketplace.ebay.client import EbayClient
from going_twice.marketplace.encryption import TokenCipher
from going_twice.migrations.runner import upgrade_database
from going_twice.workflows.services import Services
from tests.support.clock import FrozenClock
from tests.support.users import API_URL, PASSWORD_HASH, SignedInUser, create_api_client


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        yield database_url


@pytest.fixture(scope="session")
async def shared_session_factory(migrated_database_url):
    async with open_session_factory(migrated_database_url) as session_factory:
        yield session_factory


@pytest.fixture(scope="session")
async def tables(shared_session_factory):
    """Every table that the migrations created, each before the tables that refer to it."""
    metadata = MetaData()
    async with shared_session_factory.begin() as session:
        connection = await session.connection()
        await connection.run_sync(metadata.reflect)
    return [table for table in metadata.sorted_tables if table.name != "alembic_version"]


@pytest.fixture
async def session_factory(shared_session_factory, tables):
    async with shared_session_factory.begin() as session:
        for table in reversed(tables):
            await session.exec(table.delete())
    return shared_session_factory


@pytest.fixture
def database_url(migrated_database_url, session_factory):
    """The URL of the database that `session_factory` has emptied."""
    return migrated_database_url


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
async def mail_sink():
    async with open_mail_sink() as mail_sink:
        yield mail_sink


@pytest.fixture
def settings(migrated_database_url, mail_sink, tmp_path):
    return create_dev_settings(
        database_url=migrated_database_url,
        public_url=API_URL,
        ebay_url="https://ebay.example.com",
        smtp_port=mail_sink.port,
        upload_directory=tmp_path / "uploads",
    )


@pytest.fixture
def fake_ebay(clock, settings):
    return FakeEbay(clock, settings)


@pytest.fixture
def marketplace_client(settings, fake_ebay, clock):
    transport = httpx.ASGITransport(create_fake_ebay_app(fake_ebay))
    return EbayClient(settings, httpx.AsyncClient(transport=transport), clock)


@pytest.fixture
def push_delivery(clock):
    return FakePushDelivery(clock)


@pytest.fixture
def services(settings, session_factory, clock, marketplace_client, push_delivery):
    return Services(
        settings=settings,
        session_factory=session_factory,
        clock=clock,
        mail_sender=SmtpMailSender(settings),
        marketplace_client=marketplace_client,
        token_cipher=TokenCipher(settings.token_encryption_key.get_secret_value()),
        push_delivery=push_delivery,
    )


@pytest.fixture
def app(services):
    return create_app(services)


@pytest.fixture
def client(app):
    return create_api_client(app)


@pytest.fixture
def sign_up_user(app, settings, session_factory, clock):
    """Return a factory that inserts a user and a session. Its arguments are `User` columns."""
    user_numbers = count(1)

    async def create_signed_in_user(email=None, **columns):
        current_time = clock.get_current_time()
        email = email or f"user{next(user_numbers)}@example.com"
        user = User(email=email, password_hash=PASSWORD_HASH, created_at=current_time, **columns)
        async with session_factory.begin() as session:
            session.add(user)
            await session.flush()
            user_session = start_session(session, user.id, current_time)
        token = encode_token(user_session, settings.jwt_secret)
        return SignedInUser(user.id, email, user_session.id, token, create_api_client(app, token))

    return create_signed_in_user


@pytest.fixture
async def user(sign_up_user):
    return await sign_up_user("user@example.com")


@pytest.fixture
async def other_user(sign_up_user):
    return await sign_up_user("other@example.com")
