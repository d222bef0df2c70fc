import asyncio
from datetime import timedelta

import pytest

from halba.core.errors import DomainError
from halba.models.rate_limit import RateLimitCounter
from halba.rate_limits.service import RateLimit, count_attempt, discount_attempt
from halba.rate_limits.tasks import JOBS

LIMIT = RateLimit("test", 3, timedelta(minutes=1))


@pytest.fixture
def count_allowed(factory):
    """Make concurrent attempts, each in its own transaction, and return how many were allowed."""

    async def try_attempt(subject):
        try:
            async with factory.open_session.begin() as db:
                await count_attempt(db, LIMIT, subject)
        except DomainError:
            return False
        return True

    async def make_attempts(attempt_count, subject="ana"):
        return sum(await asyncio.gather(*(try_attempt(subject) for _ in range(attempt_count))))

    return make_attempts


async def test_limit_holds_under_concurrent_attempts(count_allowed):
    assert await count_allowed(10) == 3


async def test_subjects_are_counted_separately(count_allowed):
    await count_allowed(3)

    assert await count_allowed(3, "radu") == 3


async def test_later_attempts_do_not_extend_the_window(count_allowed, clock):
    await count_allowed(1)
    clock.shift(timedelta(seconds=59))
    await count_allowed(5)
    clock.shift(timedelta(seconds=1))

    assert await count_allowed(5) == 3


async def test_discounts_never_raise_the_limit(count_allowed, factory):
    await count_allowed(1)
    async with factory.open_session.begin() as db:
        await discount_attempt(db, LIMIT, "ana")
        await discount_attempt(db, LIMIT, "ana")

    assert await count_allowed(5) == 3


async def test_job_purges_only_expired_counters(count_allowed, factory, clock):
    await count_allowed(1)
    clock.shift(LIMIT.window)
    await count_allowed(2, "radu")

    await factory.run_jobs(JOBS)

    assert [counter.attempt_count for counter in await factory.fetch_all(RateLimitCounter)] == [2]
