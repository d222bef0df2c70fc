"""Whether a session is open, evaluated at read time."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_

from halba.core.clock import TimeExpression
from halba.models.pour_session import PourSession

IDLE_TIMEOUT = timedelta(minutes=30)


def build_is_open(now: TimeExpression) -> ColumnElement[bool]:
    return and_(PourSession.closed_at.is_(None), PourSession.last_activity_at > now - IDLE_TIMEOUT)


def build_is_idle(now: TimeExpression) -> ColumnElement[bool]:
    """True for a session that has timed out and whose `closed_at` is not written yet."""
    return and_(PourSession.closed_at.is_(None), PourSession.last_activity_at <= now - IDLE_TIMEOUT)


def get_closing_time(session: PourSession, now: datetime) -> datetime | None:
    """Return when `session` was closed or timed out, or None while it is open."""
    timeout_at = session.last_activity_at + IDLE_TIMEOUT
    return session.closed_at or (timeout_at if timeout_at <= now else None)
