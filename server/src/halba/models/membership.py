from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from halba.models.base import CreationTime, VenueEntity
from halba.models.venue import Venue


class Role(StrEnum):
    OPERATOR = auto()
    MANAGER = auto()


class Membership(VenueEntity):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("venue_id", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    role: Mapped[Role]
    created_at: Mapped[CreationTime]

    venue: Mapped[Venue] = relationship(lazy="raise")


class Invitation(VenueEntity):
    """An offer of a role to an email address. Accepting or cancelling deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("venue_id", "email"),)

    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
