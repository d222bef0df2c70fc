from dataclasses import dataclass

import pytest
from sqlalchemy import text

from halba.models.base import Base
from halba.models.membership import Role
from tests.api.records import create_records


@dataclass
class Scenario:
    values: dict
    clients: dict


@pytest.fixture
async def scenario(factory, bar, client):
    """A bar with a record of every kind, and a client for each kind of caller."""
    values, applicant_client = await create_records(factory, bar)
    other_venue = await factory.create_venue()
    other_manager = await factory.create_staff(other_venue, Role.MANAGER)
    other_station, other_station_client = await factory.create_station(other_venue)
    await factory.create_tap(other_station, 1)
    clients = {
        "anonymous": client,
        "customer": bar.customer_client,
        "applicant": applicant_client,
        "operator": bar.operator_client,
        "manager": bar.manager_client,
        "other_manager": await factory.sign_in(other_manager),
        "station": bar.station_client,
        "other_station": other_station_client,
    }
    return Scenario(values, clients)


@pytest.fixture
def read_database(factory):
    """Return a function that reads every row, except what a refusal is meant to update."""
    table_names = Base.metadata.tables.keys() - {"rate_limit_counters"}
    query = " UNION ALL ".join(
        f"SELECT (to_jsonb(t) - 'last_seen_at')::text FROM {name} t" for name in table_names
    )

    async def read_rows():
        async with factory.open_session() as db:
            return set(await db.scalars(text(query)))

    return read_rows
