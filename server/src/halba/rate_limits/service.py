"""Rate limits, counted in the database so that they hold across processes."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.hashing import hash_secret
from halba.models.rate_limit import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    """At most `max_attempt_count` attempts in the `window` that starts with the first of them."""

    name: str
    max_attempt_count: int
    window: timedelta


async def count_attempt(db: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`, or raise `rate_limited`.

    The counter stays locked until the transaction ends, so concurrent attempts cannot exceed
    `limit`. An attempt that then fails counts only if the caller commits before it raises.
    """
    now = get_current_time()
    expires_at = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    result = await db.execute(
        insert(RateLimitCounter)
        .values(key_hash=_hash_key(limit, subject), attempt_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, expires_at), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count)
    )
    if result.scalar_one() > limit.max_attempt_count:
        raise DomainError(ErrorCode.RATE_LIMITED)


async def discount_attempt(db: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Undo `count_attempt` for an attempt that turned out not to count against `limit`."""
    await db.execute(
        update(RateLimitCounter)
        .where(
            RateLimitCounter.key_hash == _hash_key(limit, subject),
            RateLimitCounter.attempt_count > 0,
        )
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


def _hash_key(limit: RateLimit, subject: str) -> bytes:
    return hash_secret(f"{limit.name}:{subject}")
