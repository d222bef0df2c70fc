"""Applies an operation on a card once, however often its request arrives."""

from collections.abc import Awaitable, Callable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from halba.cards.detail import fetch_staff_card
from halba.cards.schemas import StaffCard
from halba.core.errors import DomainError, ErrorCode
from halba.core.hashing import hash_secret
from halba.core.schemas import Request
from halba.models.ledger import IdempotencyKey
from halba.models.user import User
from halba.venues.access import Staff

Body = TypeVar("Body", bound=Request)


async def apply_idempotent_operation(
    operation: Callable[[AsyncSession, Staff, UUID, Body], Awaitable[None]],
    db: AsyncSession,
    staff: Staff,
    card_id: UUID,
    body: Body,
    key: str,
) -> StaffCard:
    """Run `operation` unless `key` has been used for it, and return the card as it is now."""
    if await _claim_key(db, staff.user, key, card_id, body):
        await operation(db, staff, card_id, body)
    return await fetch_staff_card(db, staff, card_id)


async def _claim_key(db: AsyncSession, user: User, key: str, card_id: UUID, body: Request) -> bool:
    """Store `key` in the current transaction. Return False if the request was already applied.

    A concurrent duplicate waits at the insert until the first transaction ends. A refusal rolls
    the key back, so the same request can be tried again.
    """
    request_hash = hash_secret(f"{type(body).__name__}:{card_id}:{body.model_dump_json()}")
    inserted_key = await db.scalar(
        insert(IdempotencyKey)
        .values(user_id=user.id, key=key, request_hash=request_hash)
        .on_conflict_do_nothing()
        .returning(IdempotencyKey.key)
    )
    if inserted_key is not None:
        return True
    stored_hash = await db.scalar(
        select(IdempotencyKey.request_hash).where(
            IdempotencyKey.user_id == user.id, IdempotencyKey.key == key
        )
    )
    if stored_hash != request_hash:
        raise DomainError(ErrorCode.IDEMPOTENCY_CONFLICT)
    return False
