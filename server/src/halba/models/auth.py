from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import Base, CreationTime, Entity


class SignInCode(Base):
    """The one valid emailed code of an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hmac: Mapped[bytes]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AuthSession(Entity):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Incremented by each refresh. Only the refresh token with this number is current.
    refresh_count: Mapped[int] = mapped_column(default=0)
    refreshed_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]
