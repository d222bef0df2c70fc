"""Which ledger rows concern a user."""

from sqlalchemy import ColumnElement, select, tuple_, union

from halba.models.card import Card, FormerCardOwner
from halba.models.ledger import CardTransaction
from halba.models.user import User


def build_is_transaction_of(user: User) -> ColumnElement[bool]:
    """True for a row that was posted to a card while `user` held it."""
    held_cards = union(
        select(Card.id, Card.generation).where(Card.owner_id == user.id),
        select(FormerCardOwner.card_id, FormerCardOwner.card_generation).where(
            FormerCardOwner.user_id == user.id
        ),
    )
    return tuple_(CardTransaction.card_id, CardTransaction.card_generation).in_(held_cards)
