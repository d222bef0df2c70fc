"""What a reader or a person presents to identify a card, and its canonical form."""

import base64
import re
import secrets
from dataclasses import dataclass
from enum import Enum, StrEnum, auto
from typing import Annotated

from pydantic import AfterValidator, Field
from sqlalchemy import ColumnElement, false
from stdnum import luhn

from halba.core.errors import DomainError, ErrorCode
from halba.core.hashing import hash_secret
from halba.core.localization import Message
from halba.core.schemas import Normalized, Request, Text
from halba.models.card import Card

# 26 uppercase characters fit a 25 by 25 QR code in alphanumeric mode.
TOKEN_PREFIX = "HB"
TOKEN_BYTE_COUNT = 15
TOKEN_PATTERN = re.compile(rf"{TOKEN_PREFIX}[A-Z2-7]{{24}}")
CARD_NUMBER_PATTERN = re.compile(r"[0-9]{16}")
TAG_UID_PATTERN = re.compile(r"(?:[0-9A-F]{2}){4,10}")
SEPARATOR_PATTERN = re.compile(r"[\s:\u2010-\u2015-]")
ISO_15693_BYTE_COUNT = 8
ISO_15693_FIRST_BYTE = 0xE0

UNKNOWN_CODE = Message(en="This isn't a Halba code", ro="Acesta nu este un cod Halba")
UNREADABLE_TAG = Message(en="This tag couldn't be read", ro="Eticheta nu a putut fi citită")
INVALID_NUMBER = Message(
    en="This card number isn't valid. Check its 16 digits.",
    ro="Numărul cardului nu este valid. Verifică cele 16 cifre.",
)


class CredentialType(StrEnum):
    QR = auto()
    NFC = auto()
    NUMBER = auto()


class Credential(Request):
    type: CredentialType
    value: Annotated[Text, Field(min_length=1, max_length=4000), Normalized]


class IdentifierKind(Enum):
    TOKEN = auto()
    NUMBER = auto()
    TAG_UID = auto()


@dataclass(frozen=True, repr=False)
class Identifier:
    """A credential in canonical form. A token identifies a user; the other kinds, a card."""

    kind: IdentifierKind
    value: str

    @property
    def token_hash(self) -> bytes:
        return hash_secret(self.value)


def parse_credential(credential: Credential) -> Identifier:
    """Raise `card_not_found`, with the cause, for a value that no card or token can have."""
    if credential.type == CredentialType.NFC:
        try:
            return Identifier(IdentifierKind.TAG_UID, normalize_tag_uid(credential.value))
        except ValueError as error:
            raise DomainError(ErrorCode.CARD_NOT_FOUND, UNREADABLE_TAG) from error

    value = _remove_separators(credential.value)
    is_qr_code = credential.type == CredentialType.QR
    if is_qr_code and TOKEN_PATTERN.fullmatch(value):
        return Identifier(IdentifierKind.TOKEN, value)
    if CARD_NUMBER_PATTERN.fullmatch(value) and luhn.is_valid(value):
        return Identifier(IdentifierKind.NUMBER, value)
    raise DomainError(ErrorCode.CARD_NOT_FOUND, UNKNOWN_CODE if is_qr_code else INVALID_NUMBER)


def build_is_identified_card(identifier: Identifier) -> ColumnElement[bool]:
    """True for the card, at any venue, with this number or tag. A token matches no card."""
    match identifier.kind:
        case IdentifierKind.NUMBER:
            return Card.number == identifier.value
        case IdentifierKind.TAG_UID:
            return Card.tag_uid == identifier.value
        case IdentifierKind.TOKEN:
            return false()


def normalize_tag_uid(value: str) -> str:
    """Return uppercase hex. An ISO 15693 UID, read in either byte order, starts with `E0`."""
    digits = _remove_separators(value)
    if not TAG_UID_PATTERN.fullmatch(digits):
        raise ValueError("a tag UID must be 4 to 10 bytes in hexadecimal")
    uid = bytes.fromhex(digits)
    if len(uid) == ISO_15693_BYTE_COUNT:
        # With `E0` at both ends, `min` picks the same order for both readings.
        byte_orders = [order for order in (uid, uid[::-1]) if order[0] == ISO_15693_FIRST_BYTE]
        uid = min(byte_orders, default=uid)
    return uid.hex().upper()


TagUid = Annotated[str, Field(max_length=100), AfterValidator(normalize_tag_uid)]


def generate_token() -> str:
    return TOKEN_PREFIX + base64.b32encode(secrets.token_bytes(TOKEN_BYTE_COUNT)).decode()


def _remove_separators(value: str) -> str:
    return SEPARATOR_PATTERN.sub("", value).upper()
