"""Normalisation of text that people type."""

import unicodedata

from anyascii import anyascii


def normalize_text(text: str) -> str:
    """Compose diacritics, trim, and collapse each run of whitespace or line breaks to a space."""
    return " ".join(unicodedata.normalize("NFC", text).split())


def build_search_key(text: str) -> str:
    """Return `text` without case or diacritics. Apply it to stored text and to queries alike."""
    return anyascii(normalize_text(text)).lower()
