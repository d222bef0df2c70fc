"""What the server's administrator does to venues from the command line."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from halba.accounts.users import get_or_create_user
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Language
from halba.models.membership import Invitation, Membership, Role
from halba.models.station import Station
from halba.models.venue import Venue
from halba.venues.schemas import VenueCreate


async def create_venue(db: AsyncSession, details: VenueCreate) -> Venue:
    venue = Venue(**details.model_dump(exclude={"manager_email"}))
    manager = await get_or_create_user(db, details.manager_email, Language.ENGLISH)
    # Erasing a pending account would leave the new venue without a manager.
    manager.deletion_requested_at = None
    db.add_all([venue, Membership(venue=venue, user_id=manager.id, role=Role.MANAGER)])
    await db.flush()
    return venue


async def close_venue(db: AsyncSession, venue_id: UUID) -> None:
    """Hide the venue, retire its stations and end its memberships. Its records stay."""
    venue = await db.get(Venue, venue_id, with_for_update={"key_share": True})
    if venue is None:
        raise DomainError(ErrorCode.NOT_FOUND)
    venue.closed_at = venue.closed_at or get_current_time()
    await db.execute(
        update(Station)
        .where(Station.venue_id == venue_id, Station.retired_at.is_(None))
        .values(retired_at=venue.closed_at)
    )
    await db.execute(delete(Invitation).where(Invitation.venue_id == venue_id))
    await db.execute(delete(Membership).where(Membership.venue_id == venue_id))
