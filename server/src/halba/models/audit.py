from enum import StrEnum, auto
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import CreationTime, VenueEntity


class AuditAction(StrEnum):
    PRODUCT_CREATED = auto()
    PRODUCT_CHANGED = auto()
    HAPPY_HOUR_CREATED = auto()
    HAPPY_HOUR_CHANGED = auto()
    HAPPY_HOUR_DELETED = auto()
    KEG_CORRECTED = auto()
    KEG_EMPTIED = auto()
    TAP_CHANGED = auto()
    STATION_CREATED = auto()
    STATION_CHANGED = auto()
    STATION_KEY_ROTATED = auto()
    STATION_RETIRED = auto()
    CARD_BLOCKED = auto()
    CARD_UNBLOCKED = auto()
    CARD_LINKED = auto()
    CARD_UNLINKED = auto()
    CARD_REPLACED = auto()
    CARD_RETURNED = auto()
    CARD_TAG_ATTACHED = auto()
    CARDS_EXPORTED = auto()
    SERVICE_CARD_ISSUED = auto()
    RESERVATIONS_RELEASED = auto()
    POUR_VOIDED = auto()
    DRINK_LIMIT_EXTENDED = auto()
    MEMBER_INVITED = auto()
    MEMBER_JOINED = auto()
    MEMBER_REMOVED = auto()
    ROLE_CHANGED = auto()
    VENUE_CHANGED = auto()


class AuditEntry(VenueEntity):
    """Who changed what. People are referenced by id only, so erasure leaves no name here."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "venue_id", "at", "id"),
        Index(None, "venue_id", "action", "at", "id"),
        Index(None, "by_user_id"),
        Index(None, "subject_user_id"),
    )

    action: Mapped[AuditAction]
    by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # A product's or station's name, a tap's number or a card's last 4 digits.
    subject_label: Mapped[str | None]
    subject_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Items are `{field, oldValue, newValue}`, with the API's field names.
    changes: Mapped[list[dict[str, JsonValue]]] = mapped_column(JSONB)
    at: Mapped[CreationTime]
