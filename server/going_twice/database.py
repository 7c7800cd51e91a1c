"""The PostgreSQL connection pool."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import AsyncConnection, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

SessionFactory = async_sessionmaker[AsyncSession]

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10

SESSION_SETTINGS = {
    "timezone": "UTC",
    # Releases the row locks of a frozen or unreachable process. Dispatch skips locked alerts.
    "idle_in_transaction_session_timeout": "15s",
    # On large tables, compiling a poll's query takes far longer than running it.
    "jit": "off",
}
# The keepalive parameters turn a connection that was cut silently into an error within 25 s.
CONNECTION_PARAMETERS = {
    "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
    "connect_timeout": "5",
    "keepalives_idle": "10",
    "keepalives_interval": "5",
    "keepalives_count": "3",
    "tcp_user_timeout": "25000",
}

# Failures that a retry can resolve: an outage, a cut connection, an exhausted pool.
TRANSIENT_DATABASE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def create_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def open_session_factory(database_url: str) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        create_engine_url(database_url),
        connect_args=CONNECTION_PARAMETERS,
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_autocommit_connection(
    session_factory: SessionFactory,
) -> AsyncIterator[AsyncConnection]:
    """Yield a connection without a transaction, which saves two round trips on a frequent path."""
    async with session_factory() as session:
        yield await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
