"""Email that counts against rate limits."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.errors import DomainError, ErrorCode
from halba.core.mail import send_mail
from halba.core.settings import Settings
from halba.rate_limits.service import RateLimit, count_attempt, discount_attempt


async def send_limited_mail(
    db: AsyncSession,
    settings: Settings,
    limits: Sequence[tuple[RateLimit, str]],
    *,
    recipient: str,
    subject: str,
    body: str,
) -> None:
    """Count one attempt for each limit and its subject, and send. An SMTP outage counts none.

    Commits `db` first, so that no row lock or connection is held during the SMTP exchange.
    """
    for limit, limit_subject in limits:
        await count_attempt(db, limit, limit_subject)
    await db.commit()
    try:
        await send_mail(settings, recipient=recipient, subject=subject, body=body)
    except DomainError as error:
        if error.code == ErrorCode.SERVICE_UNAVAILABLE:
            for limit, limit_subject in limits:
                await discount_attempt(db, limit, limit_subject)
            await db.commit()
        raise
