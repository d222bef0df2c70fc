"""The part of a venue that other features' responses embed."""

from uuid import UUID

from halba.core.schemas import Response


class VenueSummary(Response):
    id: UUID
    name: str
    city: str
    currency: str
    timezone: str
    business_day_start_hour: int
