"""The email that announces an invitation."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.localization import Language, Message
from halba.core.settings import Settings
from halba.models.membership import Role
from halba.models.user import User
from halba.rate_limits.mail import send_limited_mail
from halba.rate_limits.service import RateLimit
from halba.venues.access import Staff

VENUE_LIMIT = RateLimit("invitation_by_venue", 100, timedelta(days=1))
RECIPIENT_LIMIT = RateLimit("invitation_by_venue_and_recipient", 5, timedelta(days=1))

SUBJECT = Message(
    en="Join the team at {venue_name} on Halba", ro="Alătură-te echipei {venue_name} în Halba"
)
BODY = Message(
    en=(
        "{sender_name} invited you to join {venue_name} ({city}) as {role}.\n\n"
        "To accept, open the Halba app, sign in as {email}, and choose the invitation under "
        "Account.\n\n"
        "The invitation is valid for 7 days. If you weren't expecting it, ignore this email.\n"
    ),
    ro=(
        "{sender_name} te invită în echipa {venue_name} ({city}), ca {role}.\n\n"
        "Ca să accepți, deschide aplicația Halba, autentifică-te cu adresa {email} și alege "
        "invitația din Cont.\n\n"
        "Invitația este valabilă 7 zile. Dacă nu o așteptai, ignoră acest e-mail.\n"
    ),
)
ROLE_NAMES = {
    Role.OPERATOR: Message(en="an operator", ro="operator"),
    Role.MANAGER: Message(en="a manager", ro="manager"),
}


async def send_invitation_mail(
    db: AsyncSession,
    settings: Settings,
    sender: Staff,
    email: str,
    role: Role,
    fallback_language: Language,
) -> None:
    """Write in the recipient's language, or in `fallback_language` if they have no account."""
    account_language = await db.scalar(select(User.locale).where(User.email == email))
    language = account_language or fallback_language
    body = BODY.format(
        sender_name=sender.user.display_name or sender.user.email,
        venue_name=sender.venue.name,
        city=sender.venue.city,
        role=ROLE_NAMES[role].translate(language),
        email=email,
    )
    await send_limited_mail(
        db,
        settings,
        [(VENUE_LIMIT, str(sender.venue.id)), (RECIPIENT_LIMIT, f"{sender.venue.id}:{email}")],
        recipient=email,
        subject=SUBJECT.format(venue_name=sender.venue.name).translate(language),
        body=body.translate(language),
    )
