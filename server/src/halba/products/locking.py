"""The lock that orders managers' changes to a venue's products, kegs, stations and taps."""

from sqlalchemy.ext.asyncio import AsyncSession

from halba.venues.access import Staff, lock_venue


async def lock_inventory(db: AsyncSession, staff: Staff) -> None:
    """Lock the venue's row. Call it before reading the records that the change depends on.

    Moving a keg involves two taps, two kegs and a product, and one lock for all of them cannot
    deadlock. Pours do not take it, so a change of a keg's level also locks the keg.
    """
    await lock_venue(db, staff.venue.id)
