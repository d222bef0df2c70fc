"""A loopback TCP proxy that can act like a stopped or a frozen server."""

import asyncio
from contextlib import asynccontextmanager, suppress

from tests.support.ports import find_free_port


class Proxy:
    def __init__(self, upstream_host, upstream_port):
        self.upstream = (upstream_host, upstream_port)
        self.port = find_free_port()
        self._server = None
        self._writers = []
        self._is_forwarding = asyncio.Event()

    async def start(self):
        """Accept connections and forward their data, also after `stop` or `freeze`."""
        self._is_forwarding.set()
        if self._server is None:
            self._server = await asyncio.start_server(self._connect, "127.0.0.1", self.port)

    async def stop(self):
        """Close every connection and refuse new ones."""
        if self._server is not None:
            self._server.close()
            self._server = None
        writers, self._writers = self._writers, []
        for writer in writers:
            writer.close()
        self._is_forwarding.set()
        await asyncio.gather(*(writer.wait_closed() for writer in writers), return_exceptions=True)

    async def freeze(self):
        """Keep accepting connections, and forward nothing."""
        self._is_forwarding.clear()

    async def _connect(self, client_reader, client_writer):
        upstream_reader, upstream_writer = await asyncio.open_connection(*self.upstream)
        self._writers += [client_writer, upstream_writer]
        await asyncio.gather(
            self._forward(client_reader, upstream_writer),
            self._forward(upstream_reader, client_writer),
        )

    async def _forward(self, reader, writer):
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                await self._is_forwarding.wait()
                if not writer.is_closing():
                    writer.write(data)
        writer.close()


@asynccontextmanager
async def run_proxy(upstream_host, upstream_port):
    proxy = Proxy(upstream_host, upstream_port)
    await proxy.start()
    yield proxy
    await proxy.stop()
