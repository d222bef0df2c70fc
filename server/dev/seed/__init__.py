"""Sample data, created through the real API while a simulated clock runs up to now."""

import random
from datetime import timedelta
from itertools import product

import httpx
import structlog
import time_machine

from dev.inbox import Inbox, run_inbox
from dev.logins import LOGINS
from dev.seed import catalog
from dev.seed.history import HISTORY_DAY_COUNT, pour_history
from dev.seed.incidents import run_incidents, set_up_offers
from dev.seed.venue import open_venue
from dev.seed.world import World
from halba.app import create_app
from halba.core.clock import get_current_time
from halba.core.settings import Settings

# The incidents fill the time between the last ordinary pour and now.
INCIDENT_PERIOD = timedelta(minutes=3)


async def seed_database(settings: Settings) -> None:
    app = create_app(settings)
    end_time = get_current_time()
    start_time = end_time - timedelta(days=HISTORY_DAY_COUNT + 1)
    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://seed") as api,
    ):
        structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("error"))
        with (
            run_inbox(Inbox(), settings.smtp_url.port or 25),
            time_machine.travel(start_time) as clock,
        ):
            open_session = app.state.session_factory
            await _seed_world(World(settings, api, open_session, clock, random.Random(9), end_time))


async def _seed_world(world: World) -> None:
    names = [" ".join(parts) for parts in product(catalog.FIRST_NAMES, catalog.LAST_NAMES)]
    world.random.shuffle(names)
    plans = [catalog.MAIN_VENUE, catalog.SECOND_VENUE, *catalog.OTHER_VENUES, catalog.NEW_VENUE]
    venues = [await open_venue(world, plan) for plan in plans]
    main_venue, second_venue, third_venue, *_ = venues
    await main_venue.add_operator(await world.create_person(LOGINS["operator"].display_name))
    await set_up_offers(main_venue)

    for venue, plan in zip(venues, plans, strict=True):
        for _ in range(plan.guest_count):
            venue.guests.append(await venue.admit_with_card(await world.create_person(names.pop())))
    await world.create_person(LOGINS["newCustomer"].display_name)
    regular = await world.create_person(LOGINS["regular"].display_name)
    main_venue.guests.append(await main_venue.admit_with_phone(regular))
    second_venue.guests.append(await second_venue.admit_with_card(regular))

    await pour_history(world, venues, world.end_time - INCIDENT_PERIOD)

    world.clock.move_to(world.end_time - INCIDENT_PERIOD)
    await run_incidents(main_venue)
    await main_venue.load_card(main_venue.guests[-1], 5000, "cash")
    await main_venue.serve_guest(main_venue.guests[-1], main_venue.taps[3], 330)
    await regular.post(f"{third_venue.path}/age-verifications")
    await second_venue.manager.post(
        f"{second_venue.path}/invitations", email=main_venue.manager.email, role="manager"
    )
