from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import CreationTime, VenueEntity
from halba.models.card import ServicePurpose


class PourTerms(VenueEntity):
    """What an authorisation fixes and its pour inherits."""

    __abstract__ = True

    session_id: Mapped[UUID] = mapped_column(ForeignKey("pour_sessions.id"))
    card_id: Mapped[UUID] = mapped_column(ForeignKey("cards.id"))
    card_generation: Mapped[int]
    # The card's owner; None for a walk-in guest, a service card or an erased account.
    holder_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    tap_id: Mapped[UUID] = mapped_column(ForeignKey("taps.id"))
    keg_id: Mapped[UUID] = mapped_column(ForeignKey("kegs.id"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    price_per_100ml_minor: Mapped[int]
    service_purpose: Mapped[ServicePurpose | None]


class PourAuthorisation(PourTerms):
    __tablename__ = "pour_authorisations"
    __table_args__ = (
        UniqueConstraint("station_id", "request_id"),
        Index(None, "card_id", postgresql_where=text("settled_at IS NULL")),
    )

    station_id: Mapped[UUID] = mapped_column(ForeignKey("stations.id"))
    request_id: Mapped[str]
    request_hash: Mapped[bytes]
    max_volume_ml: Mapped[int]
    max_cost_minor: Mapped[int]
    # Hundredths of a percent; 0 if the pour does not count towards a drink limit.
    abv_basis_points: Mapped[int] = mapped_column(default=0)
    # These three are kept so that a repeated request or report gets its first response.
    product_name: Mapped[str] = mapped_column(default="")
    opening_balance_minor: Mapped[int] = mapped_column(BigInteger, default=0)
    closing_balance_minor: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
    released_at: Mapped[datetime | None]
    settled_at: Mapped[datetime | None]


class Pour(PourTerms):
    """The metered volume is `volume_ml` plus `unbilled_ml`. A service pour costs 0."""

    __tablename__ = "pours"
    __table_args__ = (
        CheckConstraint("volume_ml >= 0 AND unbilled_ml >= 0 AND cost_minor >= 0", "amounts"),
        # Reports sum from the included columns, because a venue's rows lie scattered in the table.
        Index(
            None,
            "venue_id",
            "at",
            "id",
            postgresql_include=[
                "business_date",
                "product_id",
                "volume_ml",
                "cost_minor",
                "service_purpose",
                "voided_at",
            ],
        ),
        Index(None, "holder_id", "at", "id"),
        Index(
            None,
            "holder_id",
            "venue_id",
            "at",
            "id",
            postgresql_where=text("holder_id IS NOT NULL"),
        ),
        Index(None, "session_id"),
        Index(None, "keg_id"),
        Index("ix_pours_walk_in", "card_id", "at", postgresql_where=text("holder_id IS NULL")),
        Index(
            "ix_pours_unbilled", "venue_id", "at", "id", postgresql_where=text("unbilled_ml > 0")
        ),
        Index(
            "ix_pours_service",
            "venue_id",
            "at",
            "id",
            postgresql_where=text("service_purpose IS NOT NULL"),
        ),
    )

    authorisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("pour_authorisations.id"), unique=True
    )
    volume_ml: Mapped[int]
    unbilled_ml: Mapped[int]
    cost_minor: Mapped[int]
    # Pure alcohol in microlitres, for the drink limit.
    alcohol_ul: Mapped[int]
    at: Mapped[datetime]
    business_date: Mapped[date]
    voided_at: Mapped[datetime | None]
