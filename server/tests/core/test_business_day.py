from datetime import UTC, date, datetime, timedelta
from types import SimpleNamespace

import pytest
from hypothesis import given, settings, strategies

from halba.core.business_day import get_business_date, get_business_day_end, get_business_day_start


def create_calendar(timezone="Europe/Bucharest", start_hour=5):
    return SimpleNamespace(timezone=timezone, business_day_start_hour=start_hour)


@pytest.mark.parametrize(
    ("moment", "expected_date"),
    [
        ("2027-07-10T21:30:00Z", date(2027, 7, 10)),
        ("2027-07-11T04:59:59+03:00", date(2027, 7, 10)),
        ("2027-07-11T05:00:00+03:00", date(2027, 7, 11)),
        ("2028-01-01T01:00:00+02:00", date(2027, 12, 31)),
    ],
)
def test_business_date_changes_at_the_local_start_hour(moment, expected_date):
    assert get_business_date(create_calendar(), datetime.fromisoformat(moment)) == expected_date


def test_start_hour_0_gives_the_local_calendar_date():
    moment = datetime(2027, 7, 10, 21, tzinfo=UTC)

    assert get_business_date(create_calendar(start_hour=0), moment) == date(2027, 7, 11)


@pytest.mark.parametrize(
    ("business_date", "hour_count"),
    [(date(2027, 3, 27), 23), (date(2027, 7, 10), 24), (date(2027, 10, 30), 25)],
)
def test_day_length_follows_daylight_saving_time(business_date, hour_count):
    start = get_business_day_start(create_calendar(), business_date)

    end = get_business_day_end(create_calendar(), business_date)

    assert end - start == timedelta(hours=hour_count)


@settings(derandomize=True, database=None, deadline=None, max_examples=500)
@given(
    timezone=strategies.sampled_from(["Europe/Bucharest", "Europe/Lisbon", "Atlantic/Azores"]),
    start_hour=strategies.integers(0, 5),
    transition=strategies.sampled_from(["2027-03-28T01:00Z", "2027-10-31T01:00Z"]),
    offset_minutes=strategies.integers(-360, 360),
)
def test_moment_near_a_transition_lies_within_its_business_day(
    timezone, start_hour, transition, offset_minutes
):
    calendar = create_calendar(timezone, start_hour)
    moment = datetime.fromisoformat(transition) + timedelta(minutes=offset_minutes)

    business_date = get_business_date(calendar, moment)

    assert get_business_day_start(calendar, business_date) <= moment
    assert moment < get_business_day_end(calendar, business_date)
