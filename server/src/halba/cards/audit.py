from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import Change, record_audit_entry
from halba.models.audit import AuditAction, AuditEntry
from halba.models.card import Card
from halba.models.user import User
from halba.venues.access import Staff


def record_staff_action(
    db: AsyncSession, staff: Staff, action: AuditAction, card: Card, *changes: Change
) -> None:
    record_audit_entry(
        db,
        staff,
        action,
        subject_label=card.number_last4,
        subject_user_id=card.owner_id or card.service_user_id,
        changes=list(changes),
    )


def record_owner_action(db: AsyncSession, owner: User, action: AuditAction, card: Card) -> None:
    db.add(
        AuditEntry(
            venue_id=card.venue_id,
            by_user_id=owner.id,
            action=action,
            subject_label=card.number_last4,
            subject_user_id=owner.id,
            changes=[],
        )
    )
