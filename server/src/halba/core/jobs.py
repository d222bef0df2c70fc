"""The definition of a scheduled job."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.settings import Settings


@dataclass(frozen=True)
class Job:
    """An idempotent sweep over database state, so a lost or repeated run changes no answer."""

    run: Callable[[AsyncSession, Settings], Awaitable[None]]
    interval: timedelta
