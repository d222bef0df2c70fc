from datetime import time

from halba.models.happy_hour import HappyHour


async def create_happy_hour(factory, venue, **values):
    """Create a 25% discount that is running at `START_TIME` and ends an hour later."""
    defaults = {
        "name": "After work",
        "discount_percent": 25,
        "weekdays": [5],
        "start_time": time(18),
        "end_time": time(21),
    }
    return await factory.save(HappyHour(venue_id=venue.id, **defaults | values))
