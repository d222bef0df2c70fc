"""What changes when a card gains or loses its holder. The caller holds the card's row lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from halba.age_verifications.early_expiry import end_guest_verification
from halba.age_verifications.status import build_is_holder_verified
from halba.cards.reservations import build_is_reserved
from halba.core.clock import get_current_time
from halba.models.age_verification import AgeVerification
from halba.models.card import Card, FormerCardOwner
from halba.models.drink_limit import DrinkLimitExtension
from halba.models.pour import Pour, PourAuthorisation
from halba.models.pour_session import PourSession
from halba.sessions.closing import close_card_session


async def assign_owner(db: AsyncSession, card: Card, owner_id: UUID) -> None:
    """Link the unowned `card`, and give the records of its walk-in guest to `owner_id`."""
    await end_guest_verification(db, card)
    card.owner_id = owner_id

    # Settled authorisations have no index on the card, so they are reached through their pours.
    authorisation_ids = union_all(
        select(Pour.authorisation_id).where(_build_is_of_guest(Pour, card)),
        select(PourAuthorisation.id).where(
            _build_is_of_guest(PourAuthorisation, card), PourAuthorisation.settled_at.is_(None)
        ),
    )
    await db.execute(
        update(PourAuthorisation)
        .where(PourAuthorisation.id.in_(authorisation_ids))
        .values(holder_id=owner_id)
    )
    for model in (PourSession, Pour, DrinkLimitExtension):
        await db.execute(
            update(model).where(_build_is_of_guest(model, card)).values(holder_id=owner_id)
        )


async def move_holder_records(db: AsyncSession, source: Card, target: Card) -> None:
    """Attach the records of `source`'s holder to `target`, for drink limits, voids and erasure.

    A walk-in guest's verification ends, because a lost card does not prove who held it. Ledger
    rows stay on `source`, and so do authorisations, whose reports lock the card that they name.
    """
    await end_guest_verification(db, source)
    values = {"card_id": target.id, "card_generation": target.generation}
    session_ids = select(PourSession.id).where(_build_is_of_holder(PourSession, source))
    await db.execute(update(Pour).where(Pour.session_id.in_(session_ids)).values(values))
    for model in (PourSession, DrinkLimitExtension, AgeVerification):
        await db.execute(update(model).where(_build_is_of_holder(model, source)).values(values))


async def release_card(db: AsyncSession, card: Card) -> None:
    """Detach `card` from its owner or guest, whose records stay behind. The balance is kept."""
    await close_card_session(db, card.id)
    await release_reservations(db, card)
    await end_guest_verification(db, card)
    if card.owner_id is not None:
        db.add(
            FormerCardOwner(card_id=card.id, card_generation=card.generation, user_id=card.owner_id)
        )
    card.owner_id = None
    card.generation += 1


async def release_reservations(db: AsyncSession, card: Card) -> int:
    """Free the amounts that unreported authorisations hold, and return their count."""
    now = get_current_time()
    released_ids = await db.scalars(
        update(PourAuthorisation)
        .where(PourAuthorisation.card_id == card.id, build_is_reserved(now))
        .values(released_at=now)
        .returning(PourAuthorisation.id)
    )
    return len(released_ids.all())


async def has_verified_guest(db: AsyncSession, card: Card) -> bool:
    """True while the walk-in guest of the unowned `card` has a valid verification."""
    is_verified = build_is_holder_verified(get_current_time())
    return bool(await db.scalar(select(is_verified).select_from(Card).where(Card.id == card.id)))


def _build_is_of_holder(
    model: type[PourSession | Pour | PourAuthorisation | DrinkLimitExtension | AgeVerification],
    card: Card,
) -> ColumnElement[bool]:
    return and_(
        model.venue_id == card.venue_id,
        model.card_id == card.id,
        model.card_generation == card.generation,
    )


def _build_is_of_guest(
    model: type[PourSession | Pour | PourAuthorisation | DrinkLimitExtension], card: Card
) -> ColumnElement[bool]:
    return and_(_build_is_of_holder(model, card), model.holder_id.is_(None))
