from datetime import UTC, datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from halba.happy_hours.pricing import HappyHourTerms, get_running_end_time
from tests.pours.helpers import create_happy_hour

BUCHAREST = ZoneInfo("Europe/Bucharest")


async def fetch_price(bar):
    return (await bar.authorise()).json()["pricePer100mlMinor"]


@pytest.mark.parametrize(
    ("day", "local_time", "expected_price"),
    [
        (8, time(1), 1200),
        (8, time(21, 59), 1200),
        (8, time(22), 600),
        (9, time(1, 59), 600),
        (9, time(2), 1200),
        (9, time(22), 1200),
    ],
)
async def test_friday_discount_runs_past_midnight_in_local_time(
    bar, factory, clock, day, local_time, expected_price
):
    await create_happy_hour(factory, bar, start_time=time(22), end_time=time(2))
    clock.move_to(
        datetime.combine(datetime(2027, 1, day, tzinfo=UTC), local_time, BUCHAREST).astimezone(UTC)
    )

    assert await fetch_price(bar) == expected_price


async def test_larger_of_two_discounts_applies(bar, factory):
    await create_happy_hour(factory, bar, discount_percent=30, product_ids=[bar.product.id])
    await create_happy_hour(factory, bar, discount_percent=10)

    assert await fetch_price(bar) == 840


async def test_discount_of_other_products_does_not_apply(bar, factory):
    await create_happy_hour(factory, bar, product_ids=[uuid4()])

    assert await fetch_price(bar) == 1200


async def test_discounted_price_is_at_least_1(bar, factory):
    await factory.update(bar.product, price_per_100ml_minor=10)
    await create_happy_hour(factory, bar, discount_percent=99)

    assert await fetch_price(bar) == 1


async def test_authorisation_fixes_the_discounted_price(bar, factory, clock):
    await create_happy_hour(factory, bar, end_time=time(20, 1))
    authorisation = await bar.authorise()
    clock.shift(timedelta(seconds=90))

    assert (await bar.report(authorisation, 100)).json()["costMinor"] == 600


def test_end_time_follows_a_daylight_saving_change():
    saturday_night = HappyHourTerms(50, [6], time(22), time(5), None)
    now = datetime(2027, 10, 30, 20, tzinfo=UTC)

    ends_at = get_running_end_time(saturday_night, "Europe/Bucharest", now)

    assert ends_at == datetime(2027, 10, 31, 3, tzinfo=UTC)
