"""Finding a person by what staff type."""

from sqlalchemy import ColumnElement, and_, or_, true

from halba.core.text import build_search_key
from halba.models.user import User

# The trigram index finds a shorter text only at the start of a word.
MIN_INFIX_LENGTH = 3
WORD_SEPARATORS = " -"


def build_matches_user(query: str) -> ColumnElement[bool]:
    """True if each word of `query` is in the name or address, ignoring case and diacritics.

    One or two letters match only at the start of a word, since most addresses contain them.
    """
    return and_(true(), *map(_build_contains_word, build_search_key(query).split()))


def _build_contains_word(word: str) -> ColumnElement[bool]:
    is_initial = len(word) < MIN_INFIX_LENGTH and word[0].isalnum()
    texts = [separator + word for separator in WORD_SEPARATORS] if is_initial else [word]
    return or_(*(User.search_text.contains(text, autoescape=True) for text in texts))
