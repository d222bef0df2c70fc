from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from halba.core.errors import ErrorCode
from halba.models.base import Entity


class CardToken(Entity):
    """A single-use code that identifies a user. It gets its card when it is redeemed."""

    __tablename__ = "card_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    card_id: Mapped[UUID | None] = mapped_column(ForeignKey("cards.id"))
    authorisation_id: Mapped[UUID | None] = mapped_column(ForeignKey("pour_authorisations.id"))
    # The latest refusal by a station, which leaves the token usable.
    refusal_code: Mapped[ErrorCode | None]
    refused_at: Mapped[datetime | None]
