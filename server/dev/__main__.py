"""The development entry point: `python -m dev`."""

import argparse
import logging
import os
import socket
import sys

import psycopg
import uvloop

from dev.databases import create_database_if_missing, drop_database, get_dev_database_url
from dev.server import run_dev_server
from going_twice.logs import configure_logging
from going_twice.migrations.runner import upgrade_database

LOOPBACK_ADDRESS = "127.0.0.1"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        prog="python -m dev",
        description="Run the API and the worker with a fake eBay, a mail sink and fake pushes.",
        epilog="Environment: DATABASE_URL, DEV_API_PORT (8000; 0 selects a free port) and "
        "DEV_HOST (localhost; this computer's LAN address lets a phone connect).",
    )
    parser.add_argument("--reset-database", action="store_true", help="drop the database first")
    return parser.parse_args()


def open_listening_sockets(host: str, port: int) -> list[socket.socket]:
    """Listen before the worker starts, because its first sync calls this process's fake eBay."""
    try:
        sockets = [socket.create_server((LOOPBACK_ADDRESS, port))]
        if host not in ("localhost", LOOPBACK_ADDRESS):
            sockets.append(socket.create_server((host, sockets[0].getsockname()[1])))
    except OSError as error:
        sys.exit(f"Cannot listen on DEV_HOST={host}, DEV_API_PORT={port}: {error.strerror}")
    return sockets


def prepare_database(database_url: str, *, should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL must be running at DATABASE_URL, with a CREATEDB role: {reason}")
    upgrade_database(database_url)


def main() -> None:
    arguments = parse_arguments()
    configure_logging(logging.WARNING)
    host = os.environ.get("DEV_HOST") or "localhost"
    sockets = open_listening_sockets(host, int(os.environ.get("DEV_API_PORT") or 8000))
    database_url = get_dev_database_url()
    prepare_database(database_url, should_reset=arguments.reset_database)
    uvloop.run(run_dev_server(database_url, host, sockets))


if __name__ == "__main__":
    main()
