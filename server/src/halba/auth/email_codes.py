"""Sign-in with a six-digit code that is sent by email."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from halba.accounts.users import get_or_create_user
from halba.auth.auth_sessions import start_auth_session
from halba.auth.schemas import SignInResult
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Language, Message
from halba.core.settings import Settings
from halba.models.auth import SignInCode
from halba.rate_limits.mail import send_limited_mail
from halba.rate_limits.service import RateLimit, count_attempt, discount_attempt

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5

CODES_PER_EMAIL = RateLimit("sign_in_codes_per_email", 10, timedelta(hours=1))
# All guests of a bar share its IP address.
CODES_PER_IP_ADDRESS = RateLimit("sign_in_codes_per_ip_address", 1000, timedelta(hours=1))
FAILURES_PER_EMAIL = RateLimit("sign_in_failures_per_email", 20, timedelta(days=1))

# Autofill looks for a six-digit number, so the code must be the only one in the email.
EMAIL_SUBJECT = Message(en="Your Halba sign-in code", ro="Codul tău de autentificare Halba")
EMAIL_BODY = Message(
    en="Your Halba sign-in code is {code}\n\n"
    "It works once, for {minutes} minutes. Don't share it: staff will never ask for it.\n\n"
    "If you didn't ask for a code, you can ignore this email.\n",
    ro="Codul tău de autentificare Halba este {code}\n\n"
    "Poate fi folosit o singură dată, timp de {minutes} minute. Nu îl da nimănui: "
    "personalul nu ți-l va cere niciodată.\n\n"
    "Dacă nu ai cerut un cod, poți ignora acest e-mail.\n",
)
CODE_EXHAUSTED = Message(
    en="Too many wrong tries. Ask for a new code.",
    ro="Prea multe încercări greșite. Cere un cod nou.",
)


async def send_code(
    db: AsyncSession, settings: Settings, *, email: str, ip_address: str, language: Language
) -> None:
    """Email a new code, which replaces the previous one. A failed delivery changes nothing."""
    code = f"{secrets.randbelow(10**6):06}"
    body = EMAIL_BODY.format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
    await send_limited_mail(
        db,
        settings,
        [(CODES_PER_EMAIL, email), (CODES_PER_IP_ADDRESS, ip_address)],
        recipient=email,
        subject=EMAIL_SUBJECT.translate(language),
        body=body.translate(language),
    )
    await _store_code(db, settings, email, code)


async def sign_in_with_code(
    db: AsyncSession, settings: Settings, *, email: str, code: str, language: Language
) -> SignInResult:
    await count_attempt(db, FAILURES_PER_EMAIL, email)
    try:
        await _consume_code(db, settings, email, code)
    except DomainError:
        # Keeps both failure counts, which the refusal would otherwise roll back.
        await db.commit()
        raise
    await discount_attempt(db, FAILURES_PER_EMAIL, email)
    return await start_auth_session(db, settings, await get_or_create_user(db, email, language))


async def _store_code(db: AsyncSession, settings: Settings, email: str, code: str) -> None:
    values = {
        "code_hmac": _compute_hmac(settings, email, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    await db.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


async def _consume_code(db: AsyncSession, settings: Settings, email: str, code: str) -> None:
    stored_code = await db.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        raise DomainError(ErrorCode.SIGN_IN_CODE_INVALID)
    if stored_code.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise DomainError(ErrorCode.SIGN_IN_CODE_INVALID, CODE_EXHAUSTED)
    if not hmac.compare_digest(stored_code.code_hmac, _compute_hmac(settings, email, code)):
        stored_code.failed_attempt_count += 1
        raise DomainError(ErrorCode.SIGN_IN_CODE_INVALID)
    await db.delete(stored_code)


def _compute_hmac(settings: Settings, email: str, code: str) -> bytes:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{email}:{code}".encode(), "sha256")
