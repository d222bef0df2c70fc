"""The status of an age verification, evaluated at read time."""

from datetime import datetime

from sqlalchemy import ColumnElement, Update, and_, exists, or_, update

from halba.core.clock import TimeExpression
from halba.models.age_verification import AgeVerification, VerificationStatus
from halba.models.card import Card


def get_status(verification: AgeVerification, now: datetime) -> VerificationStatus:
    is_expired = verification.expires_at is not None and verification.expires_at <= now
    if verification.status == VerificationStatus.VERIFIED and is_expired:
        return VerificationStatus.EXPIRED
    return verification.status


def build_is_valid(now: TimeExpression) -> ColumnElement[bool]:
    return and_(
        AgeVerification.status == VerificationStatus.VERIFIED, AgeVerification.expires_at > now
    )


def build_is_of_card_holder() -> ColumnElement[bool]:
    """True for a verification of the card's owner or, without one, of its walk-in guest."""
    is_of_owner = and_(
        AgeVerification.user_id == Card.owner_id, AgeVerification.venue_id == Card.venue_id
    )
    is_of_guest = and_(
        Card.owner_id.is_(None),
        AgeVerification.card_id == Card.id,
        AgeVerification.card_generation == Card.generation,
    )
    return or_(is_of_owner, is_of_guest)


def build_is_holder_verified(now: TimeExpression) -> ColumnElement[bool]:
    """True if the holder of the enclosing query's card has a valid verification."""
    return exists().where(build_is_of_card_holder(), build_is_valid(now)).correlate(Card)


def build_expiry_update(now: datetime) -> Update:
    """Return the statement that persists the status `expired`, which `get_status` derives."""
    return (
        update(AgeVerification)
        .where(
            AgeVerification.status == VerificationStatus.VERIFIED, AgeVerification.expires_at <= now
        )
        .values(status=VerificationStatus.EXPIRED)
    )
