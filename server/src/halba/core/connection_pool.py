"""A connection pool that serves waiting requests in their order of arrival."""

import asyncio
from functools import cached_property

from sqlalchemy.pool import AsyncAdaptedQueuePool, ConnectionPoolEntry
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """In the default pool new requests overtake waiting ones, which then time out under load.

    The semaphore limits the connections to `pool_size`, so `max_overflow` can be unlimited.
    """

    @cached_property
    def _semaphore(self) -> asyncio.Semaphore:
        return asyncio.Semaphore(self.size())

    async def _acquire_semaphore(self) -> None:
        async with asyncio.timeout(self.timeout()):
            await self._semaphore.acquire()

    def _do_get(self) -> ConnectionPoolEntry:
        await_(self._acquire_semaphore())
        try:
            return super()._do_get()
        except BaseException:
            self._semaphore.release()
            raise

    def _do_return_conn(self, record: ConnectionPoolEntry) -> None:
        super()._do_return_conn(record)
        self._semaphore.release()
