"""The `going-twice` command."""

import argparse
import sys
from typing import TypeVar

import uvloop
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from going_twice.clock import SystemClock
from going_twice.garbage_collection import configure_garbage_collection
from going_twice.http_server import create_server_config, serve_until_stopped
from going_twice.logs import configure_logging
from going_twice.main import create_app
from going_twice.migrations.runner import upgrade_database
from going_twice.service_factory import open_services
from going_twice.settings import DatabaseSettings, Settings
from going_twice.worker_processes import run_worker

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def create_argument_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="going-twice",
        description="The Going Twice server. Settings are environment variables.",
    )
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the database at DATABASE_URL")
    commands.add_parser("worker", help="run syncs, alerts and feedback mail")
    api_parser = commands.add_parser(
        "api",
        help="serve the HTTP API",
        epilog="Behind a proxy on another host, set FORWARDED_ALLOW_IPS to the proxy's address "
        "or network. Otherwise all clients share one rate limit.",
    )
    api_parser.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    api_parser.add_argument("--port", default=8000, type=int, help="default: %(default)s")
    return parser


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            ": ".join([*(str(name).upper() for name in details["loc"]), details["msg"]])
            for details in error.errors()
        ]
        sys.exit("\n  ".join(["Invalid settings:", *lines]))


def run_migrations(settings: DatabaseSettings) -> None:
    try:
        upgrade_database(settings.database_url.get_secret_value())
    except OperationalError as error:
        sys.exit(f"Cannot migrate the PostgreSQL database at DATABASE_URL: {error.orig}")


async def run_api(settings: Settings, host: str, port: int) -> None:
    async with open_services(settings, SystemClock()) as services:
        await serve_until_stopped(create_server_config(create_app(services), host, port))


def main() -> None:
    arguments = create_argument_parser().parse_args()
    configure_logging()
    configure_garbage_collection()
    match arguments.command:
        case "migrate":
            run_migrations(load_settings(DatabaseSettings))
        case "api":
            uvloop.run(run_api(load_settings(Settings), arguments.host, arguments.port))
        case "worker":
            run_worker(load_settings(Settings))
