"""The part of a balance that unreported authorisations hold."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, func, select

from halba.core.clock import TimeExpression
from halba.models.card import Card
from halba.models.pour import PourAuthorisation

RESERVATION_LIFETIME = timedelta(hours=24)


def build_is_reserved(now: TimeExpression) -> ColumnElement[bool]:
    """True for an authorisation that still holds its maximum cost."""
    return and_(
        PourAuthorisation.settled_at.is_(None),
        PourAuthorisation.released_at.is_(None),
        PourAuthorisation.created_at > now - RESERVATION_LIFETIME,
    )


def build_reserved_minor(now: TimeExpression) -> ColumnElement[int]:
    """The reserved amount of the enclosing query's card."""
    return (
        select(func.coalesce(func.sum(PourAuthorisation.max_cost_minor), 0))
        .where(
            PourAuthorisation.card_id == Card.id,
            PourAuthorisation.card_generation == Card.generation,
            build_is_reserved(now),
        )
        .correlate(Card)
        .scalar_subquery()
    )
