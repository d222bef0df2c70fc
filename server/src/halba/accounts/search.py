"""Finding a person by what staff type."""

from sqlalchemy import ColumnElement, and_, or_, true

from halba.core.text import build_search_key
from halba.models.user import User


def build_matches_user(query: str) -> ColumnElement[bool]:
    """True if each word of `query` is in the name or address, ignoring case and diacritics."""
    return and_(true(), *map(_build_contains_word, build_search_key(query).split()))


def _build_contains_word(word: str) -> ColumnElement[bool]:
    return or_(
        User.name_search_key.contains(word, autoescape=True),
        User.email.contains(word, autoescape=True),
    )
