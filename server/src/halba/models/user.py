from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from halba.core.localization import Language
from halba.core.text import build_search_key
from halba.models.base import Base, CreationTime, Entity


class User(Entity):
    """An account. Erasure clears its personal fields and keeps the row."""

    __tablename__ = "users"
    __table_args__ = (
        Index(
            None,
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL AND erased_at IS NULL"),
        ),
        # Finds a part of a name or an address. The operator class comes from `pg_trgm`.
        Index(
            "ix_users_search",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    name_search_key: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(
        Computed("' ' || name_search_key || ' ' || coalesce(email, '')", persisted=True),
        deferred=True,
    )
    name_prompt_pending: Mapped[bool] = mapped_column(default=True)
    locale: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    created_at: Mapped[CreationTime]
    deletion_requested_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]

    @validates("display_name")
    def _update_search_key(self, _key: str, display_name: str) -> str:
        self.name_search_key = build_search_key(display_name)
        return display_name


class SocialProvider(StrEnum):
    GOOGLE = auto()
    APPLE = auto()


class SocialIdentity(Base):
    __tablename__ = "social_identities"

    provider: Mapped[SocialProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Apple's token, kept so that account erasure can revoke it.
    encrypted_refresh_token: Mapped[bytes | None]


class TokenRevocation(Entity):
    """An erased account's provider token, kept until it is revoked or `expires_at` passes."""

    __tablename__ = "token_revocations"

    provider: Mapped[SocialProvider]
    encrypted_refresh_token: Mapped[bytes]
    expires_at: Mapped[datetime]
