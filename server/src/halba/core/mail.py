"""Outgoing plain-text email."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

import aiosmtplib
import structlog
from email_validator import validate_email

from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.core.localization import Message
from halba.core.settings import Settings
from halba.core.text import normalize_text

SEND_TIMEOUT_SECONDS = 4
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}
# Header parsers decode what follows it (RFC 2047), which could change an address or add a line.
ENCODED_WORD_PREFIX = "=?"

MAIL_UNAVAILABLE = Message(
    en="We can't send email right now. Try again in a moment.",
    ro="Nu putem trimite e-mailuri acum. Încearcă din nou în câteva momente.",
)
ADDRESS_REFUSED = Message(
    en="We can't send email to this address.", ro="Nu putem trimite e-mailuri la această adresă."
)

logger = structlog.get_logger()


async def send_mail(settings: Settings, *, recipient: str, subject: str, body: str) -> None:
    message = EmailMessage()
    message["From"] = str(settings.mail_from)
    message["To"] = _encode_address(recipient)
    message["Subject"] = normalize_text(subject).replace(ENCODED_WORD_PREFIX, "= ?")
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=settings.mail_from.email.rpartition("@")[2])
    message.set_content(body)

    url = settings.smtp_url
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                message,
                hostname=(url.host or "").strip("[]"),
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=url.scheme == "smtps",
                start_tls=url.scheme == "smtp" and url.host not in LOOPBACK_HOSTS,
            )
    except (aiosmtplib.SMTPRecipientsRefused, aiosmtplib.SMTPNotSupported) as error:
        raise FieldError("email", ADDRESS_REFUSED) from error
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.error("smtp_failed", error_type=type(error).__name__)
        raise DomainError(ErrorCode.SERVICE_UNAVAILABLE, MAIL_UNAVAILABLE) from error


def _encode_address(address: str) -> str:
    """Prefer the ASCII form of `address`, which every SMTP server accepts."""
    if ENCODED_WORD_PREFIX in address:
        raise FieldError("email", ADDRESS_REFUSED)
    return validate_email(address, check_deliverability=False).ascii_email or address
