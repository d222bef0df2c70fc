"""Account deletion: the request, and the erasure that follows the grace period."""

from datetime import timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from halba.accounts.card_records import build_is_transaction_of, build_is_verification_of
from halba.accounts.schemas import AccountDeletion
from halba.accounts.users import DELETION_GRACE_PERIOD
from halba.age_verifications.documents import delete_document
from halba.auth.social.refresh_tokens import delete_identities
from halba.cards.ownership import release_card
from halba.core.clock import get_current_time
from halba.core.settings import Settings
from halba.models.age_verification import AgeVerification
from halba.models.auth import AuthSession, SignInCode
from halba.models.base import Base
from halba.models.card import Card, CardStatus
from halba.models.card_token import CardToken
from halba.models.ledger import CardTransaction
from halba.models.membership import Invitation
from halba.models.user import User
from halba.people.memberships import end_user_memberships

# Counted from erasure, so that the token too is gone within 30 days of the request.
TOKEN_REVOCATION_PERIOD = timedelta(days=14)


async def request_deletion(db: AsyncSession, user: User) -> AccountDeletion:
    """End `user`'s memberships and sign-ins, and start the grace period."""
    await db.refresh(user, with_for_update={"key_share": True})
    await end_user_memberships(db, user)
    await db.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    await db.execute(delete(CardToken).where(CardToken.user_id == user.id))
    now = get_current_time()
    user.deletion_requested_at = now
    return AccountDeletion(cancellable_until=now + DELETION_GRACE_PERIOD)


async def erase_account(db: AsyncSession, settings: Settings, user: User) -> None:
    """Remove everything that identifies the locked `user`. No amount or volume changes."""
    now = get_current_time()
    await _block_cards(db, user)
    await _delete_age_verifications(db, settings, user)
    await delete_identities(db, user, now + TOKEN_REVOCATION_PERIOD)
    if user.email is not None:
        await db.execute(delete(Invitation).where(Invitation.email == user.email))
        await db.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await _remove_references(db, user)
    user.email = None
    user.display_name = ""
    user.erased_at = now


async def _block_cards(db: AsyncSession, user: User) -> None:
    """Unlink and block `user`'s cards, and clear the reasons that staff wrote on them."""
    cards = await db.scalars(
        select(Card)
        .where(Card.owner_id == user.id)
        .order_by(Card.id)
        .with_for_update(key_share=True)
    )
    await db.execute(
        update(CardTransaction)
        .where(build_is_transaction_of(user), CardTransaction.reason.is_not(None))
        .values(reason=None)
    )
    for card in cards:
        await release_card(db, card)
        card.status = CardStatus.BLOCKED


async def _delete_age_verifications(db: AsyncSession, settings: Settings, user: User) -> None:
    verifications = await db.scalars(
        select(AgeVerification).where(build_is_verification_of(user)).with_for_update()
    )
    for verification in verifications:
        await delete_document(settings, verification)
        await db.delete(verification)


async def _remove_references(db: AsyncSession, user: User) -> None:
    """Clear each optional reference to `user` in any table, and delete rows that require one."""
    await db.flush()
    columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is User.__table__
    ]
    for column in columns:
        if column.nullable:
            await db.execute(update(column.table).where(column == user.id).values({column: None}))
        else:
            await db.execute(delete(column.table).where(column == user.id))
