"""Whether a tap's line is due for cleaning, evaluated at read time."""

from datetime import datetime, timedelta

from halba.models.station import Tap

CLEANING_INTERVAL = timedelta(days=14)


def is_cleaning_due(tap: Tap, now: datetime) -> bool:
    """A tap that has never been cleaned counts from its creation."""
    return now - (tap.last_cleaned_at or tap.created_at) > CLEANING_INTERVAL
