import pytest


@pytest.fixture
def get_dashboard(bar):
    async def request_dashboard():
        response = await bar.operator_client.get(f"/venues/{bar.venue.id}/dashboard")
        return response.raise_for_status().json()

    return request_dashboard
