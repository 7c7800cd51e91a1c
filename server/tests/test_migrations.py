from dataclasses import replace
from io import StringIO

import psycopg
import pytest
from alembic import command

from dev.databases import create_temporary_database
from going_twice.database import open_session_factory
from going_twice.main import create_app
from going_twice.migrations.runner import create_alembic_config, upgrade_database
from tests.support.clock import START_TIME
from tests.support.users import PASSWORD_HASH, create_api_client


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


def run_alembic_check(database_url):
    config = create_alembic_config(database_url)
    config.stdout = StringIO()
    command.check(config)
    return config.stdout.getvalue().strip()


def populate_first_revision(database_url, user):
    upgrade_database(database_url, "0001")
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "INSERT INTO users VALUES (%s, 'early@example.com', %s, %s, 'Asia/Tokyo', 'ja-JP', 3)",
            [user.id, PASSWORD_HASH, START_TIME],
        )
        connection.execute(
            "INSERT INTO user_sessions VALUES (%s, %s, %s, %s)",
            [user.session_id, user.id, START_TIME, START_TIME],
        )


@pytest.fixture
async def upgraded_client(empty_database_url, services, user):
    """A client that signed in at the first revision of a database that is now at the head."""
    populate_first_revision(empty_database_url, user)
    upgrade_database(empty_database_url)
    async with open_session_factory(empty_database_url) as session_factory:
        app = create_app(replace(services, session_factory=session_factory))
        yield create_api_client(app, user.token)


def test_migrations_match_models(migrated_database_url):
    assert run_alembic_check(migrated_database_url) == "No new upgrade operations detected."


def test_migrations_apply_again_after_full_downgrade(empty_database_url):
    upgrade_database(empty_database_url)
    command.downgrade(create_alembic_config(empty_database_url), "base")

    upgrade_database(empty_database_url)

    assert run_alembic_check(empty_database_url) == "No new upgrade operations detected."


async def test_upgrade_from_first_revision_keeps_account_and_session(upgraded_client):
    account = (await upgraded_client.get("/account")).json()

    assert (account["email"], account["timezone"]) == ("early@example.com", "Asia/Tokyo")


async def test_upgrade_from_first_revision_gives_default_prefs(upgraded_client):
    response = await upgraded_client.get("/prefs")

    assert response.json()["offsetsMinutes"] == [180, 15, 2]
