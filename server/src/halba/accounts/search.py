"""Finding a person by what staff type."""

from sqlalchemy import ColumnElement, or_

from halba.core.text import build_search_key
from halba.models.user import User


def build_matches_user(query: str) -> ColumnElement[bool]:
    """True if the user's name or email address contains `query`, ignoring case and diacritics."""
    search_key = build_search_key(query)
    return or_(
        User.name_search_key.contains(search_key, autoescape=True),
        User.email.contains(search_key, autoescape=True),
    )
