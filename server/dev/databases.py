"""Creates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from going_twice.settings import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql:///going_twice_dev"


def get_dev_database_url() -> str:
    settings = DatabaseSettings(database_url=os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return settings.database_url.get_secret_value()


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("DATABASE_URL must name a database")
    return database_name


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server that `database_url` names."""
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the development server, then drop the database."""
    url = make_url(get_dev_database_url()).set(database=f"going_twice_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
