"""Which records concern a user through the cards that they hold or held."""

from sqlalchemy import ColumnElement, select, tuple_, union, union_all

from halba.models.age_verification import AgeVerification
from halba.models.card import Card, FormerCardOwner
from halba.models.ledger import CardTransaction
from halba.models.user import User


def build_is_transaction_of(user: User) -> ColumnElement[bool]:
    """True for a row that was posted to a card while `user` held it."""
    return _build_is_on_held_card(CardTransaction, user)


def build_is_verification_of(user: User) -> ColumnElement[bool]:
    """True for a verification of `user`, also as the walk-in guest of a card they then linked."""
    return AgeVerification.id.in_(
        union_all(
            select(AgeVerification.id).where(AgeVerification.user_id == user.id),
            select(AgeVerification.id).where(_build_is_on_held_card(AgeVerification, user)),
        )
    )


def _build_is_on_held_card(
    model: type[CardTransaction | AgeVerification], user: User
) -> ColumnElement[bool]:
    held_cards = union(
        select(Card.id, Card.generation).where(Card.owner_id == user.id),
        select(FormerCardOwner.card_id, FormerCardOwner.card_generation).where(
            FormerCardOwner.user_id == user.id
        ),
    )
    return tuple_(model.card_id, model.card_generation).in_(held_cards)
