"""A loopback proxy that can lose a response after its request has taken effect."""

import asyncio
from contextlib import asynccontextmanager, suppress

from dev.server_process import LOOPBACK_HOST

CHUNK_BYTES = 64 * 1024


class TcpProxy:
    def __init__(self, upstream_port):
        self._upstream_port = upstream_port
        self._drop_pattern = None

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._handle_connection, LOOPBACK_HOST, 0)
        self.address = f"{LOOPBACK_HOST}:{self._server.sockets[0].getsockname()[1]}"
        return self

    async def __aexit__(self, *exception_info):
        self._server.close()

    @asynccontextmanager
    async def drop_responses(self, pattern=b""):
        """Close each connection instead of forwarding a response that contains pattern."""
        self._drop_pattern = pattern
        try:
            yield
        finally:
            self._drop_pattern = None

    async def _handle_connection(self, client_reader, client_writer):
        try:
            upstream_reader, upstream_writer = await asyncio.open_connection(
                LOOPBACK_HOST, self._upstream_port
            )
        except ConnectionError:
            client_writer.close()
            return
        await asyncio.gather(
            _forward_stream(client_reader, upstream_writer, should_drop=lambda chunk: False),
            _forward_stream(upstream_reader, client_writer, self._should_drop_response),
        )

    def _should_drop_response(self, chunk):
        return self._drop_pattern is not None and self._drop_pattern in chunk


async def _forward_stream(reader, writer, should_drop):
    with suppress(ConnectionError):
        while (chunk := await reader.read(CHUNK_BYTES)) and not should_drop(chunk):
            writer.write(chunk)
            await writer.drain()
    writer.close()
