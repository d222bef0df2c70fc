"""Weeks of ordinary evenings."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.seed.venue import Guest, SeededVenue
from dev.seed.world import World
from halba.core.business_day import get_business_date, get_business_day_start

HISTORY_DAY_COUNT = 21
# The share of a venue's guests who come, from Monday to Sunday.
ATTENDANCE_BY_WEEKDAY = [0.1, 0.12, 0.15, 0.25, 0.45, 0.5, 0.2]
VOLUMES_ML = [150, 200, 250, 250, 330, 330, 400, 500]
TONIGHT_HOURS = 7


@dataclass(frozen=True)
class PlannedPour:
    at: datetime
    venue: SeededVenue
    guest: Guest


async def pour_history(world: World, venues: list[SeededVenue], end_time: datetime) -> None:
    planned_pours = [
        PlannedPour(at, venue, guest)
        for venue in venues
        for guest in venue.guests
        for arrival in _plan_arrivals(world, venue, guest)
        for at in _plan_visit(world, arrival)
        if at < end_time
    ]
    for planned in sorted(planned_pours, key=lambda pour: pour.at):
        world.clock.move_to(planned.at)
        taps = planned.venue.taps
        # The first taps are the most popular ones.
        [tap] = world.random.choices(taps, [1 / (tap.number + 2) for tap in taps])
        await planned.venue.serve_guest(planned.guest, tap, world.random.choice(VOLUMES_ML))


def _plan_arrivals(world: World, venue: SeededVenue, guest: Guest) -> list[datetime]:
    today = get_business_date(venue.record, world.end_time)
    arrivals = [
        get_business_day_start(venue.record, day) + timedelta(hours=world.random.triangular(11, 18))
        for day in (today - timedelta(days=age) for age in range(1, HISTORY_DAY_COUNT))
        if world.random.random() < ATTENDANCE_BY_WEEKDAY[day.weekday()]
    ]
    if guest.card_number is None:
        # The test login's phone must not start the night at its drink limit.
        return arrivals
    # Whatever the real hour is, the last few are busy, so that the dashboard has something to show.
    hours_ago = world.random.triangular(0.2, TONIGHT_HOURS, 1)
    return [*arrivals, world.end_time - timedelta(hours=hours_ago)]


def _plan_visit(world: World, arrival: datetime) -> list[datetime]:
    interval = timedelta(minutes=world.random.uniform(16, 28))
    return [arrival + interval * index for index in range(world.random.randint(2, 4))]
