from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import Base, CreationTime, VenueEntity


class CardKind(StrEnum):
    VIRTUAL = auto()
    PHYSICAL = auto()
    SERVICE = auto()


class CardStatus(StrEnum):
    ACTIVE = auto()
    BLOCKED = auto()


class ServicePurpose(StrEnum):
    TASTING = auto()
    WASTE = auto()
    CLEANING = auto()


class CardBatch(VenueEntity):
    """The cards of one issue request, which a manager can export again for printing."""

    __tablename__ = "card_batches"
    __table_args__ = (Index(None, "venue_id", "id"),)

    card_count: Mapped[int]
    created_at: Mapped[CreationTime]


class Card(VenueEntity):
    __tablename__ = "cards"
    __table_args__ = (
        CheckConstraint("balance_minor >= 0", "balance_minor"),
        CheckConstraint("complimentary_minor BETWEEN 0 AND balance_minor", "complimentary_minor"),
        CheckConstraint("(kind = 'virtual') = (number IS NULL)", "number"),
        CheckConstraint("(kind = 'service') = (service_purpose IS NOT NULL)", "service_purpose"),
        CheckConstraint(
            "kind <> 'service' OR (owner_id IS NULL AND balance_minor = 0)", "service_card"
        ),
        Index(None, "owner_id", "venue_id", unique=True, postgresql_where=text("kind = 'virtual'")),
        Index(None, "batch_id", "id"),
        Index(None, "venue_id", "id"),
        Index(None, "venue_id", "number_last4"),
        Index(None, "venue_id", "owner_id"),
        Index(None, "venue_id", "status", "id"),
        Index(None, "venue_id", "kind", "id"),
        Index("ix_cards_holder", "venue_id", text("coalesce(owner_id, service_user_id)")),
        Index(None, "service_user_id", postgresql_where=text("service_user_id IS NOT NULL")),
    )

    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[CardKind]
    status: Mapped[CardStatus] = mapped_column(default=CardStatus.ACTIVE)
    # A bearer secret. A virtual card has only `number_last4`, so it cannot be typed or printed.
    number: Mapped[str | None] = mapped_column(unique=True)
    number_last4: Mapped[str]
    tag_uid: Mapped[str | None] = mapped_column(unique=True)
    batch_id: Mapped[UUID | None] = mapped_column(ForeignKey("card_batches.id"))
    balance_minor: Mapped[int] = mapped_column(BigInteger, default=0)
    complimentary_minor: Mapped[int] = mapped_column(BigInteger, default=0)
    # Incremented when the card is unlinked or returned. Records store it as `card_generation`,
    # which separates those of the current holder from those of earlier ones.
    generation: Mapped[int] = mapped_column(default=0)
    service_purpose: Mapped[ServicePurpose | None]
    service_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Becomes NULL when the person leaves the venue, which stops the service card for good.
    service_membership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]


class FormerCardOwner(Base):
    """Who owned a past generation of a card, so that export and erasure find its ledger rows."""

    __tablename__ = "former_card_owners"

    card_id: Mapped[UUID] = mapped_column(ForeignKey("cards.id"), primary_key=True)
    card_generation: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
