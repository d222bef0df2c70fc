from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import CreationTime, VenueEntity


class VerificationStatus(StrEnum):
    PENDING = auto()
    VERIFIED = auto()
    REVOKED = auto()
    EXPIRED = auto()


OPEN_STATUSES = (VerificationStatus.PENDING, VerificationStatus.VERIFIED)
_IS_OPEN = text("status IN ('pending', 'verified')")


class DocumentType(StrEnum):
    NATIONAL_ID = auto()
    PASSPORT = auto()
    DRIVING_LICENCE = auto()
    RESIDENCE_PERMIT = auto()


class AgeVerification(VenueEntity):
    """An age check of a user, or of the walk-in guest who holds an unowned card."""

    __tablename__ = "age_verifications"
    __table_args__ = (
        CheckConstraint("user_id IS NULL OR card_id IS NULL", "subject"),
        CheckConstraint("status <> 'verified' OR expires_at IS NOT NULL", "expires_at"),
        # A person has one open verification at a venue, so revoking it leaves no valid one.
        Index(
            "uq_age_verifications_open_user",
            "venue_id",
            "user_id",
            unique=True,
            postgresql_where=_IS_OPEN,
        ),
        Index(
            "uq_age_verifications_open_card",
            "card_id",
            "card_generation",
            unique=True,
            postgresql_where=_IS_OPEN,
        ),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "card_id", "card_generation"),
        Index(None, "venue_id", "user_id"),
        Index(None, "verified_by"),
        Index(None, "revoked_by"),
        Index(None, "venue_id", "created_at", "id"),
        Index(
            "ix_age_verifications_pending",
            "venue_id",
            "created_at",
            "id",
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "expires_at", postgresql_where=text("status = 'verified'")),
        Index(
            None, "document_uploaded_at", postgresql_where=text("document_uploaded_at IS NOT NULL")
        ),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    card_id: Mapped[UUID | None] = mapped_column(ForeignKey("cards.id"))
    card_generation: Mapped[int | None]
    # Stays `verified` after `expires_at` until the worker runs; see `age_verifications.status`.
    status: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.PENDING)
    doc_type: Mapped[DocumentType | None]
    birth_year: Mapped[int | None]
    verified_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    verified_at: Mapped[datetime | None]
    revoked_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    revoked_reason: Mapped[str | None]
    revoked_at: Mapped[datetime | None]
    document_uploaded_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime | None]
