"""A tap controller's side of the station protocol."""

import asyncio
from uuid import UUID, uuid4

import httpx


def get_seeded_station_key(station_id: UUID | str) -> str:
    """Return the key that the seed gives a station, so that the simulator can act as it."""
    return f"dev-station-{station_id}"


def build_station_headers(station_id: UUID | str) -> dict[str, str]:
    return {"Authorization": f"Bearer {get_seeded_station_key(station_id)}"}


async def pour_at_tap(
    api: httpx.AsyncClient,
    *,
    station_id: UUID | str,
    tap_number: int,
    code: str,
    volume_ml: int,
    duration_seconds: float = 0,
    overrun_ml: int = 0,
) -> httpx.Response:
    """Authorise and report one pour. Return the report's response, or the refusal.

    `overrun_ml` is metered beyond the authorised volume, as by a valve that closes late.
    """
    headers = build_station_headers(station_id)
    authorisation = await api.post(
        "/station/authorise",
        headers=headers,
        json={
            "requestId": str(uuid4()),
            "tapNumber": tap_number,
            "credential": {"type": "qr", "value": code},
            "requestedMl": volume_ml,
        },
    )
    if authorisation.is_error:
        return authorisation
    await asyncio.sleep(duration_seconds)
    return await api.post(
        "/station/pours",
        headers=headers,
        json={
            "authorisationId": authorisation.json()["authorisationId"],
            "volumeMl": authorisation.json()["maxVolumeMl"] + overrun_ml,
        },
    )
