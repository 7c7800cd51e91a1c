import asyncio
from contextlib import asynccontextmanager, suppress
from functools import partial

from sqlalchemy import make_url

from dev.databases import connect_to_server

CHUNK_BYTES = 65_536


class TcpProxy:
    """Forwards loopback connections to one server, so that a test can cut only its own."""

    def __init__(self, connect_upstream):
        self.port = 0
        self.refused_connection_count = 0
        self._connect_upstream = connect_upstream
        self._is_cut = False
        self._client_writers = set()

    def cut_connections(self):
        """Abort the open connections, and each new one until `restore_connections`."""
        self._is_cut = True
        for writer in self._client_writers:
            writer.transport.abort()

    def restore_connections(self):
        self._is_cut = False

    async def handle_connection(self, client_reader, client_writer):
        if self._is_cut:
            self.refused_connection_count += 1
            client_writer.transport.abort()
            return
        self._client_writers.add(client_writer)
        upstream_reader, upstream_writer = await self._connect_upstream()
        await asyncio.gather(
            _copy_stream(client_reader, upstream_writer),
            _copy_stream(upstream_reader, client_writer),
        )
        self._client_writers.remove(client_writer)


async def _copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()
    writer.close()


@asynccontextmanager
async def open_tcp_proxy(connect_upstream):
    proxy = TcpProxy(connect_upstream)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        proxy.port = server.sockets[0].getsockname()[1]
        try:
            yield proxy
        finally:
            proxy.cut_connections()


def open_database_proxy(database_url):
    with connect_to_server(database_url) as connection:
        host, port = connection.info.host, connection.info.port
    if host.startswith("/"):
        return open_tcp_proxy(partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}"))
    return open_tcp_proxy(partial(asyncio.open_connection, host, port))


def create_proxied_database_url(database_url, proxy):
    url = make_url(database_url).difference_update_query(["host", "port"])
    return url.set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False)
