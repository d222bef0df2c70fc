from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import Base, CreationTime, VenueEntity


class TransactionType(StrEnum):
    LOAD = auto()
    POUR = auto()
    ADJUST = auto()
    REFUND = auto()
    TRANSFER = auto()
    VOID = auto()


class PaymentMethod(StrEnum):
    CASH = auto()
    BANK_CARD = auto()
    COMPLIMENTARY = auto()


class CardTransaction(VenueEntity):
    """A ledger row. A trigger refuses deletes, and updates other than erasure."""

    __tablename__ = "card_transactions"
    __table_args__ = (
        CheckConstraint(
            "CASE WHEN type IN ('load', 'void') THEN amount_minor > 0"
            " WHEN type IN ('pour', 'refund') THEN amount_minor < 0"
            " ELSE amount_minor <> 0 END",
            "amount_sign",
        ),
        CheckConstraint(
            "(type IN ('load', 'refund')) = (payment_method IS NOT NULL)", "payment_method"
        ),
        CheckConstraint("(type IN ('pour', 'void')) = (pour_id IS NOT NULL)", "pour_id"),
        Index(None, "card_id", "card_generation", "at", "id"),
        # These two include columns, because a venue's rows lie scattered in the table.
        Index(None, "venue_id", "business_date", "id", postgresql_include=["type", "amount_minor"]),
        Index(
            "ix_card_transactions_staff",
            "venue_id",
            "business_date",
            postgresql_include=["type", "by_user_id", "payment_method", "amount_minor"],
            postgresql_where=text("type <> 'pour'"),
        ),
        Index(
            "ix_card_transactions_void",
            "venue_id",
            "business_date",
            postgresql_where=text("type = 'void'"),
        ),
        Index(None, "pour_id", "type", unique=True),
        Index(None, "by_user_id", postgresql_where=text("by_user_id IS NOT NULL")),
    )

    card_id: Mapped[UUID] = mapped_column(ForeignKey("cards.id"))
    card_generation: Mapped[int]
    type: Mapped[TransactionType]
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    # The part of `amount_minor` that is complimentary credit, with the same sign.
    complimentary_minor: Mapped[int] = mapped_column(BigInteger)
    payment_method: Mapped[PaymentMethod | None]
    reason: Mapped[str | None]
    by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    pour_id: Mapped[UUID | None] = mapped_column(ForeignKey("pours.id"))
    counterpart_card_id: Mapped[UUID | None] = mapped_column(ForeignKey("cards.id"))
    business_date: Mapped[date]
    at: Mapped[datetime]


class LedgerSubtotal(Base):
    """A sum of ledger rows. A trigger adds each new row, in the row's own transaction."""

    __tablename__ = "ledger_subtotals"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), primary_key=True)
    business_date: Mapped[date] = mapped_column(primary_key=True)
    type: Mapped[TransactionType] = mapped_column(primary_key=True)
    # Each database connection adds to its own rows, so no posting waits for another's lock.
    backend_pid: Mapped[int] = mapped_column(primary_key=True)
    amount_minor: Mapped[int] = mapped_column(BigInteger)


class IdempotencyKey(Base):
    """Records that a balance operation has been applied, in that operation's transaction."""

    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    created_at: Mapped[CreationTime]
