"""How much alcohol a card's holder has had at its venue, across all of their cards."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Select, and_, func, or_, select
from sqlalchemy.orm import QueryableAttribute, aliased

from halba.cards.reservations import build_is_reserved
from halba.core.clock import TimeExpression
from halba.drink_limits.alcohol import STANDARD_DRINK_UL
from halba.models.card import Card
from halba.models.drink_limit import DrinkLimitExtension
from halba.models.pour import Pour, PourAuthorisation

Amount = ColumnElement[int] | QueryableAttribute[int]
HolderCard = aliased(Card, name="holder_cards")


@dataclass(frozen=True)
class DrinkUsage:
    card_id: UUID
    poured_ul: int
    # The most that unreported authorisations can still pour.
    reserved_ul: int
    extension_drink_count: int

    def get_left_ul(self, drink_limit: int) -> int:
        limit_ul = (drink_limit + self.extension_drink_count) * STANDARD_DRINK_UL
        return max(limit_ul - self.poured_ul - self.reserved_ul, 0)


def select_usage(day_start: TimeExpression, now: TimeExpression) -> Select[UUID, int, int, int]:
    """Select the fields of `DrinkUsage` for each card."""
    poured_ul = _build_holder_sum(
        Pour, Pour.alcohol_ul, Pour.at >= day_start, Pour.voided_at.is_(None)
    )
    reserved_ul = _build_card_sum(
        PourAuthorisation,
        PourAuthorisation.max_volume_ml * PourAuthorisation.abv_basis_points // 10,
        build_is_reserved(now),
        PourAuthorisation.expires_at >= day_start,
    )
    extension_drink_count = _build_holder_sum(
        DrinkLimitExtension, DrinkLimitExtension.drink_count, DrinkLimitExtension.at >= day_start
    )
    return select(Card.id, poured_ul, reserved_ul, extension_drink_count)


def _build_holder_sum(
    model: type[Pour | DrinkLimitExtension], amount: Amount, *conditions: ColumnElement[bool]
) -> ColumnElement[int]:
    """Sum the owner's records, and those made on the holder's cards before they were linked."""
    owner_sum = (
        select(func.coalesce(func.sum(amount), 0))
        .where(model.holder_id == Card.owner_id, model.venue_id == Card.venue_id, *conditions)
        .correlate(Card)
        .scalar_subquery()
    )
    return owner_sum + _build_card_sum(model, amount, model.holder_id.is_(None), *conditions)


def _build_card_sum(
    model: type[Pour | PourAuthorisation | DrinkLimitExtension],
    amount: Amount,
    *conditions: ColumnElement[bool],
) -> ScalarSelect[int]:
    """Sum the records of the current generation of each card that the holder has."""
    return (
        select(func.coalesce(func.sum(amount), 0))
        .where(
            or_(
                HolderCard.id == Card.id,
                and_(HolderCard.owner_id == Card.owner_id, HolderCard.venue_id == Card.venue_id),
            ),
            model.card_id == HolderCard.id,
            model.card_generation == HolderCard.generation,
            model.venue_id == Card.venue_id,
            *conditions,
        )
        .correlate(Card)
        .scalar_subquery()
    )
