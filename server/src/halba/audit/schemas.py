from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from halba.core.schemas import Response
from halba.models.audit import AuditAction

AuditValue = bool | int | float | str | list[int] | list[str] | None


class AuditCategory(StrEnum):
    PRICES = auto()
    EQUIPMENT = auto()
    CARDS = auto()
    PEOPLE = auto()
    SETTINGS = auto()


class AuditChange(Response):
    field: str = Field(description="The field's name in the API.")
    old_value: AuditValue
    new_value: AuditValue


class AuditEntryResponse(Response):
    id: UUID
    action: AuditAction
    category: AuditCategory
    by_name: str | None = Field(description="Null if the account has no name or was erased.")
    subject_label: str | None
    subject_name: str | None = Field(description="The person whom the change concerns.")
    changes: list[AuditChange]
    at: datetime
