"""Everything that is stored about a user, without secrets or other people's data."""

from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute

from halba.accounts.card_records import build_is_transaction_of, build_is_verification_of
from halba.models.age_verification import AgeVerification
from halba.models.audit import AuditEntry
from halba.models.auth import AuthSession
from halba.models.base import VenueEntity
from halba.models.card import Card
from halba.models.drink_limit import DrinkLimitExtension
from halba.models.keg import KegCorrection
from halba.models.ledger import CardTransaction
from halba.models.pour import Pour
from halba.models.pour_session import PourSession
from halba.models.product import Product
from halba.models.user import SocialIdentity, User
from halba.models.venue import Venue

Statement = Select[*tuple[Any, ...]]


def select_sections(user: User) -> dict[str, Statement]:
    """Return the statement of each list in `AccountExport`, by field name."""
    return _select_sign_ins(user) | _select_customer_records(user) | _select_staff_records(user)


def _select_sign_ins(user: User) -> dict[str, Statement]:
    return {
        "identities": select(SocialIdentity.provider, SocialIdentity.subject).where(
            SocialIdentity.user_id == user.id
        ),
        "sign_ins": select(AuthSession.created_at, AuthSession.refreshed_at)
        .where(AuthSession.user_id == user.id)
        .order_by(AuthSession.id),
    }


def _select_customer_records(user: User) -> dict[str, Statement]:
    return {
        "cards": _select_with_venue(
            Card,
            Card.kind,
            Card.status,
            Card.number_last4,
            Card.balance_minor,
            Card.complimentary_minor,
            Venue.currency,
            Card.created_at,
        ).where(Card.owner_id == user.id),
        "transactions": _select_with_venue(
            CardTransaction,
            CardTransaction.card_id,
            CardTransaction.type,
            CardTransaction.amount_minor,
            Venue.currency,
            CardTransaction.payment_method,
            CardTransaction.reason,
            CardTransaction.pour_id,
            CardTransaction.at,
        ).where(build_is_transaction_of(user)),
        "sessions": _select_with_venue(
            PourSession,
            PourSession.card_id,
            PourSession.total_ml,
            PourSession.total_minor,
            Venue.currency,
            PourSession.opened_at,
            PourSession.closed_at,
        ).where(PourSession.holder_id == user.id),
        "pours": _select_with_venue(
            Pour,
            Pour.session_id,
            Pour.card_id,
            Pour.volume_ml,
            Pour.unbilled_ml,
            Pour.alcohol_ul,
            Pour.price_per_100ml_minor,
            Pour.cost_minor,
            Venue.currency,
            Pour.at,
            Pour.voided_at,
        )
        .add_columns(Product.name.label("product_name"))
        .join(Product, Product.id == Pour.product_id)
        .where(Pour.holder_id == user.id),
        "age_verifications": _select_with_venue(
            AgeVerification,
            AgeVerification.status,
            AgeVerification.doc_type,
            AgeVerification.birth_year,
            AgeVerification.document_uploaded_at,
            AgeVerification.created_at,
            AgeVerification.verified_at,
            AgeVerification.expires_at,
            AgeVerification.revoked_at,
            AgeVerification.revoked_reason,
        ).where(build_is_verification_of(user)),
        "drink_limit_extensions": _select_with_venue(
            DrinkLimitExtension, DrinkLimitExtension.drink_count, DrinkLimitExtension.at
        ).where(DrinkLimitExtension.holder_id == user.id),
        "audit_entries": _select_with_venue(AuditEntry, AuditEntry.action, AuditEntry.at).where(
            AuditEntry.subject_user_id == user.id
        ),
    }


def _select_staff_records(user: User) -> dict[str, Statement]:
    """Say what `user` did and when. The rest of each record belongs to a guest or to the venue."""
    return {
        "staff_transactions": _select_with_venue(
            CardTransaction, CardTransaction.type, CardTransaction.at
        ).where(CardTransaction.by_user_id == user.id),
        "staff_age_verifications": _select_with_venue(
            AgeVerification, AgeVerification.verified_at
        ).where(AgeVerification.verified_by == user.id),
        "staff_age_revocations": _select_with_venue(
            AgeVerification, AgeVerification.revoked_at
        ).where(AgeVerification.revoked_by == user.id),
        "staff_audit_entries": _select_with_venue(
            AuditEntry, AuditEntry.action, AuditEntry.at
        ).where(AuditEntry.by_user_id == user.id),
        "staff_keg_corrections": select(KegCorrection.id, KegCorrection.at)
        .where(KegCorrection.by_user_id == user.id)
        .order_by(KegCorrection.id),
        "staff_service_cards": _select_with_venue(
            Card, Card.number_last4, Card.service_purpose, Card.created_at
        ).where(Card.service_user_id == user.id),
        "staff_service_pours": _select_with_venue(
            Pour, Pour.service_purpose, Pour.volume_ml, Pour.at
        )
        .join(Card, Card.id == Pour.card_id)
        .where(Card.service_user_id == user.id, Pour.service_purpose.is_not(None)),
    }


def _select_with_venue(model: type[VenueEntity], *columns: InstrumentedAttribute[Any]) -> Statement:
    return (
        select(model.id, Venue.name.label("venue_name"))
        .add_columns(*columns)
        .join_from(model, Venue)
        .order_by(model.id)
    )
