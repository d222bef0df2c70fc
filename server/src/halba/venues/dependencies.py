"""The acting staff member of a route under `/venues/{venue_id}`."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database
from halba.models.membership import Role
from halba.venues.access import Staff, require_staff


async def _require_operator(db: Database, user: CurrentUser, venue_id: UUID) -> Staff:
    return await require_staff(db, user, venue_id, Role.OPERATOR)


async def _require_manager(db: Database, user: CurrentUser, venue_id: UUID) -> Staff:
    return await require_staff(db, user, venue_id, Role.MANAGER)


VenueStaff = Annotated[Staff, Depends(_require_operator)]
VenueManager = Annotated[Staff, Depends(_require_manager)]
