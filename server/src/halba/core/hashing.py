"""Digests of secrets that the database must not hold in plain text."""

import hashlib


def hash_secret(secret: str) -> bytes:
    """Hash a random high-entropy value such as a token or a key. Short codes need an HMAC."""
    return hashlib.sha256(secret.encode()).digest()
