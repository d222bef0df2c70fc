import asyncio

from halba.core.database import POOL_SIZE


async def test_new_request_does_not_overtake_one_that_waits_for_a_connection(app):
    engine = app.state.engine
    connections = [await engine.connect() for _ in range(POOL_SIZE)]
    served_names = []

    async def use_connection(name):
        async with engine.connect():
            served_names.append(name)

    waiting_request = asyncio.create_task(use_connection("waiting"))
    await connections[0].exec_driver_sql("SELECT 1")
    # Unlike `close`, this returns the connection without yielding to the waiting task.
    await connections.pop().run_sync(lambda connection: connection.close())
    await use_connection("new")
    await asyncio.gather(waiting_request, *(connection.close() for connection in connections))

    assert served_names == ["waiting", "new"]
