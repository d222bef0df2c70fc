"""The ledger rows of staff operations. The caller has locked the cards and checked the rules."""

from collections.abc import Callable
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from halba.cards.ledger import LedgerEntry, get_complimentary_share, post_entry
from halba.core.business_day import get_business_date
from halba.core.clock import get_current_time
from halba.models.card import Card
from halba.models.ledger import PaymentMethod, TransactionType
from halba.venues.access import Staff


async def post_load(
    db: AsyncSession, staff: Staff, card: Card, amount_minor: int, payment_method: PaymentMethod
) -> None:
    entry = _prepare_entry(staff, TransactionType.LOAD)(
        card_id=card.id,
        amount_minor=amount_minor,
        complimentary_minor=amount_minor if payment_method == PaymentMethod.COMPLIMENTARY else 0,
        payment_method=payment_method,
    )
    await post_entry(db, card, entry)


async def post_adjustment(
    db: AsyncSession, staff: Staff, card: Card, amount_minor: int, reason: str
) -> None:
    """A positive `amount_minor` is complimentary, and a negative one takes such credit first."""
    complimentary_minor = (
        amount_minor
        if amount_minor > 0
        else -get_complimentary_share(-amount_minor, card.complimentary_minor)
    )
    entry = _prepare_entry(staff, TransactionType.ADJUST)(
        card_id=card.id,
        amount_minor=amount_minor,
        complimentary_minor=complimentary_minor,
        reason=reason,
    )
    await post_entry(db, card, entry)


async def post_refund(
    db: AsyncSession, staff: Staff, card: Card, amount_minor: int, payment_method: PaymentMethod
) -> None:
    entry = _prepare_entry(staff, TransactionType.REFUND)(
        card_id=card.id,
        amount_minor=-amount_minor,
        complimentary_minor=0,
        payment_method=payment_method,
    )
    await post_entry(db, card, entry)


async def post_transfer(
    db: AsyncSession, staff: Staff, source: Card, target: Card, amount_minor: int
) -> None:
    build_entry = _prepare_entry(staff, TransactionType.TRANSFER)
    complimentary_minor = get_complimentary_share(amount_minor, source.complimentary_minor)
    for card, counterpart, sign in [(source, target, -1), (target, source, 1)]:
        entry = build_entry(
            card_id=card.id,
            amount_minor=sign * amount_minor,
            complimentary_minor=sign * complimentary_minor,
            counterpart_card_id=counterpart.id,
        )
        await post_entry(db, card, entry)


def _prepare_entry(staff: Staff, transaction_type: TransactionType) -> Callable[..., LedgerEntry]:
    """Fix the author and time, so that both rows of a transfer fall in one business day."""
    now = get_current_time()
    return partial(
        LedgerEntry,
        type=transaction_type,
        by_user_id=staff.user.id,
        business_date=get_business_date(staff.venue, now),
        at=now,
    )
