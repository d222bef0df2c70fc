from contextlib import contextmanager

from sqlalchemy import event

from tests.api.records import create_records
from tests.api.routes import ROUTES, build_request

READ_ROUTES = [name for name in ROUTES if name.startswith("GET ")]


@contextmanager
def record_statements(app):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engine = app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


async def count_statements_by_route(app, scenario):
    counts = {}
    for route_name in READ_ROUTES:
        callers = ROUTES[route_name].callers
        client = scenario.clients["customer" if "customer" in callers else "manager"]
        with record_statements(app) as statements:
            await client.request(**build_request(route_name, scenario.values))
        counts[route_name] = len(statements)
    return counts


async def test_statement_count_of_each_read_is_independent_of_the_row_count(
    app, factory, bar, scenario
):
    counts_before = await count_statements_by_route(app, scenario)

    for _ in range(3):
        await create_records(factory, bar)

    assert await count_statements_by_route(app, scenario) == counts_before
