from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import CreationTime, Entity, VenueEntity


class Station(VenueEntity):
    __tablename__ = "stations"
    __table_args__ = (Index(None, "venue_id"),)

    name: Mapped[str]
    api_key_hash: Mapped[bytes] = mapped_column(unique=True)
    last_seen_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    # A retired station keeps its key, because it may still report authorised pours.
    retired_at: Mapped[datetime | None]


class Tap(Entity):
    __tablename__ = "taps"
    __table_args__ = (
        UniqueConstraint("station_id", "number"),
        CheckConstraint("number > 0", "number"),
    )

    station_id: Mapped[UUID] = mapped_column(ForeignKey("stations.id"))
    number: Mapped[int]
    enabled: Mapped[bool] = mapped_column(default=True)
    last_cleaned_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
