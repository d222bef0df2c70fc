"""Writing to the audit log, in the transaction of the change itself."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.schemas import convert_to_camel_case
from halba.models.audit import AuditAction, AuditEntry
from halba.venues.access import Staff


@dataclass(frozen=True)
class Change:
    field_name: str
    old_value: object
    new_value: object


def apply_changes(record: object, values: Mapping[str, object]) -> list[Change]:
    """Set `values` on `record`, and return those that differed."""
    changes = [
        Change(field_name, getattr(record, field_name), value)
        for field_name, value in values.items()
        if getattr(record, field_name) != value
    ]
    for change in changes:
        setattr(record, change.field_name, change.new_value)
    return changes


def record_audit_entry(
    db: AsyncSession,
    staff: Staff,
    action: AuditAction,
    *,
    subject_label: str | None = None,
    subject_user_id: UUID | None = None,
    changes: list[Change] | None = None,
) -> None:
    """`subject_label` and `changes` must hold no personal data, because erasure skips them."""
    db.add(
        AuditEntry(
            venue_id=staff.venue.id,
            by_user_id=staff.user.id,
            action=action,
            subject_label=subject_label,
            subject_user_id=subject_user_id,
            changes=[
                {
                    "field": convert_to_camel_case(change.field_name),
                    "oldValue": to_jsonable_python(change.old_value),
                    "newValue": to_jsonable_python(change.new_value),
                }
                for change in changes or []
            ],
        )
    )
