"""The script that Alembic runs for each command."""

from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select
from sqlmodel import SQLModel

from going_twice.database import create_engine_url
from going_twice.settings import DatabaseSettings

MODEL_PACKAGES = ("accounts", "marketplace", "watchlist", "devices", "alerts", "feedback")
MIGRATION_LOCK_KEY = 1

for package_name in MODEL_PACKAGES:
    import_module(f"going_twice.{package_name}.models")

database_url = (
    context.config.attributes.get("database_url")
    or DatabaseSettings().database_url.get_secret_value()
)

with create_engine(create_engine_url(database_url), poolclass=NullPool).begin() as connection:
    # Serializes instances that migrate at the same time during a deployment.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    context.run_migrations()
