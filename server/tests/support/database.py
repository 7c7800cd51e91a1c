from contextlib import contextmanager

from psycopg import sql
from sqlalchemy import func
from sqlmodel import select

from dev.databases import connect_to_server, get_database_name


async def load_rows(session_factory, model):
    async with session_factory.begin() as session:
        return (await session.exec(select(model))).all()


async def count_rows_by_table(session_factory, tables):
    """Return the row count of each table that is not empty."""
    async with session_factory.begin() as session:
        row_counts = {
            table.name: await session.scalar(select(func.count()).select_from(table))
            for table in tables
        }
    return {name: row_count for name, row_count in row_counts.items() if row_count}


def terminate_connections(database_url):
    with connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [get_database_name(database_url)],
        )


@contextmanager
def refuse_connections(database_url):
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    database_name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(database_name, False))
        try:
            terminate_connections(database_url)
            yield
        finally:
            connection.execute(statement.format(database_name, True))
