"""Closing sessions."""

from uuid import UUID

from sqlalchemy import ColumnElement, Update, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import TimeExpression, get_current_time
from halba.models.pour_session import PourSession
from halba.sessions.status import IDLE_TIMEOUT


def build_closing_statement(now: TimeExpression, *conditions: ColumnElement[bool]) -> Update:
    """Close the matching sessions at `now`, or at their idle timeout if that came first."""
    return (
        update(PourSession)
        .where(PourSession.closed_at.is_(None), *conditions)
        .values(closed_at=func.least(now, PourSession.last_activity_at + IDLE_TIMEOUT))
    )


async def close_card_session(db: AsyncSession, card_id: UUID) -> None:
    """Close the card's session, if it has one. The caller holds the card's row lock."""
    await db.execute(build_closing_statement(get_current_time(), PourSession.card_id == card_id))
