"""Whether a station is online, evaluated at read time."""

from datetime import datetime, timedelta

OFFLINE_TIMEOUT = timedelta(minutes=2)


def is_station_online(last_seen_at: datetime | None, now: datetime) -> bool:
    return last_seen_at is not None and now - last_seen_at <= OFFLINE_TIMEOUT
